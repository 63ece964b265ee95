#!/usr/bin/env node

// The commands that need the server's code import it when they run, so that `tare admin` starts quickly.

import { Command } from "commander";
import { addAbandonKeyCommand } from "./cli/abandon-key.js";
import { addAdminCommands } from "./cli/admin/index.js";
import { addAuditCommand } from "./cli/audit.js";
import { addCustodyCheckCommand } from "./cli/custody.js";
import { addMigrateCommand } from "./cli/database.js";
import { addOperatorCommands } from "./cli/operators.js";
import { addServeCommand } from "./cli/serve.js";
import { loadEnvironmentFile } from "./environment/file.js";

const program = new Command("tare")
  .description("Run and operate a Tare exchange")
  .configureHelp({ showGlobalOptions: true });

addServeCommand(program);
addMigrateCommand(program);
addAuditCommand(program);
addCustodyCheckCommand(program);
addOperatorCommands(program);
addAdminCommands(program);
addAbandonKeyCommand(program);

try {
  loadEnvironmentFile(process.env);
  await program.parseAsync();
} catch (error) {
  // Failing to reach any of a host's addresses gives an error with a code and no message.
  program.error(error.message || error.code);
}
