import path from "node:path";
import { parseArgs } from "node:util";
import { parseInput } from "@tare/server/http/index.js";
import { z } from "zod";

const USUAL_PORTS = {
  api: 4000,
  control: 4001,
  app: 4002,
  admin: 4003,
  metro: 8081,
};

export const USAGE = `Usage: tare-sandbox [options]

Runs the exchange on this computer, with simulated custody, mail and markets.

  --data DIR   where it keeps its state (default: .sandbox)
  --port N     the API's port (default: ${USUAL_PORTS.api}); with 0 every port is a free one
  --now TIME   the clock starts there and runs on; it never goes back
  --no-app     no Metro and no browser build
  --empty      no test logins, quotes, traders or history; erases nothing
  --chain      coins live on a local Ethereum node, behind tare-evm-bridge
  --help       show this text`;

export const timeMs = z.iso
  .datetime({
    offset: true,
    error: "time",
  })
  .transform(Date.parse);

const port = z
  .string()
  .regex(/^\d+$/, "number")
  .transform(Number)
  .pipe(z.number().max(65_535));

function portsBeside(api) {
  if (api === USUAL_PORTS.api) return USUAL_PORTS;
  return {
    api,
    control: 0,
    app: 0,
    admin: 0,
    metro: api === 0 ? 0 : USUAL_PORTS.metro,
  };
}

export function readOptions(args) {
  const { values } = parseArgs({
    args,
    options: {
      data: { type: "string", default: ".sandbox" },
      port: { type: "string", default: String(USUAL_PORTS.api) },
      now: { type: "string" },
      "no-app": { type: "boolean", default: false },
      empty: { type: "boolean", default: false },
      chain: { type: "boolean", default: false },
      help: { type: "boolean", short: "h" },
    },
  });
  const checked = parseInput(
    z.object({ data: z.string().min(1), port, now: timeMs.optional() }),
    values,
  );

  return {
    directory: path.resolve(checked.data),
    ports: portsBeside(checked.port),
    startMs: checked.now,
    withApp: !values["no-app"],
    isLively: !values.empty,
    isOnChain: values.chain,
    help: values.help,
  };
}
