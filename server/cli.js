#!/usr/bin/env node

import { Command } from "commander";
import { loadEnvironmentFile } from "./environment/file.js";

/** Loading is most of a command's time, so only the one that is named gets its code. */
const COMMANDS = {
  serve: {
    description: "run the exchange, configured by the environment",
    load: () => import("./cli/serve.js"),
  },
  migrate: {
    description: "bring the tables at DATABASE_URL up to date",
    load: () => import("./cli/migrate.js"),
  },
  audit: {
    description:
      "check the ledger, holds, positions and the operators' log at DATABASE_URL; exits with 1 on any problem",
    load: () => import("./cli/audit.js"),
  },
  custody: {
    description: "try a custody bridge",
    load: () => import("./cli/custody.js"),
  },
  operators: {
    description:
      "manage who may use the console and `tare admin`; needs DATABASE_URL",
    load: () => import("./cli/operators.js"),
  },
  admin: {
    description:
      "operate a running exchange; every action is logged with who did it",
    load: () => import("./cli/admin/index.js"),
  },
  "abandon-key": {
    description:
      "go on with a new ENCRYPTION_KEY, when the database's own is lost",
    load: () => import("./cli/abandon-key.js"),
  },
};

const program = new Command("tare")
  .description("Run and operate a Tare exchange")
  .configureHelp({ showGlobalOptions: true });
const named = process.argv.find((word) => Object.hasOwn(COMMANDS, word));

for (const [name, { description, load }] of Object.entries(COMMANDS)) {
  const command = program.command(name).description(description);

  if (name === named) (await load()).defineCommand(command);
}

try {
  loadEnvironmentFile(process.env);
  await program.parseAsync();
} catch (error) {
  // Failing to reach any of a host's addresses gives an error with a code and no message.
  program.error(error.message || error.code);
}
