import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

export const CLI_PATH = fileURLToPath(new URL("../../cli.js", import.meta.url));

/** Runs `tare` with nothing but `env` in its environment. */
export const runTare = (options, env) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI_PATH, ...options],
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

export const runAdmin = (exchange, ...options) =>
  runTare(["admin", ...options], {
    TARE_URL: exchange.url,
    TARE_OPERATOR_TOKEN: exchange.operatorToken,
  });
