import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { BRIEF_NODE } from "../../../dev/support/thrifty-node.js";

export const CLI_PATH = fileURLToPath(new URL("../../cli.js", import.meta.url));

/** Where `tare` finds no developer's .env. */
export const EMPTY_FOLDER = temporaryFolder("empty");

/** Runs `tare` with nothing but `env` in its environment. */
export const runTare = (options, env, cwd = EMPTY_FOLDER) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [...BRIEF_NODE, CLI_PATH, ...options],
      { env, cwd },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

export const runAdmin = (exchange, ...options) =>
  runTare(["admin", ...options], {
    TARE_URL: exchange.adminUrl,
    TARE_OPERATOR_TOKEN: exchange.operatorToken,
  });
