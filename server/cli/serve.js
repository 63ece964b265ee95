import { Option } from "commander";
import { createServer, runUntilStopped } from "../processes/index.js";

async function serve({ role }) {
  await runUntilStopped(await createServer({ environment: process.env, role }));
}

export function defineCommand(command) {
  command
    .addOption(
      new Option(
        "--role <role>",
        "with NATS_URL: serve HTTP and sockets, or be the engine or its standby",
      ).choices(["gateway", "engine"]),
    )
    .action(serve);
}
