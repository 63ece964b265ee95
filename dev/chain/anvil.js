import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { tieToThisProcess } from "../support/child-lifetime.js";

const ANVIL = fileURLToPath(import.meta.resolve("@foundry-rs/anvil/bin.mjs"));
const READY_LINE = /^Listening on (\S+)/;

/** Runs anvil on a free loopback port. */
export async function startAnvil(options) {
  // Detached, so that Ctrl-C reaches only our process, which then stops things in order.
  const child = spawn(
    process.execPath,
    [ANVIL, "--host=127.0.0.1", "--port=0", "--no-cors", ...options],
    { detached: true, stdio: ["ignore", "pipe", "inherit"] },
  );
  const closed = once(tieToThisProcess(child, "TERM"), "close");

  let host;
  for await (const line of createInterface(child.stdout)) {
    [, host] = READY_LINE.exec(line) ?? [];
    if (host) break;
  }
  if (!host) throw new Error("The local node, anvil, did not start.");
  child.stdout.resume();

  return {
    url: `http://${host}`,

    async stop() {
      child.kill();
      await closed;
    },
  };
}
