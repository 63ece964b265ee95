// Runs what the docs tell their readers to run.

import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { findPostgres } from "../../../dev/postgres.js";
import { ROOT } from "../../../dev/scripts/run.js";
import { EMPTY_FOLDER } from "../support/index.js";

export const run = promisify(execFile);

export const readProjectFile = (file) =>
  readFileSync(path.join(ROOT, file), "utf8");

/** All the code in one section of a page. */
export function codeUnder(page, heading) {
  const section = readProjectFile(`docs/${page}`)
    .split(/^## /m)
    .find((text) => text.startsWith(heading));

  return [...section.matchAll(/^```\w+\n(.*?)^```/gms)]
    .map(([, code]) => code)
    .join("");
}

/** Gives what the script printed, and fails if any of its commands does. */
export async function runShell(script, { env, cwd = EMPTY_FOLDER }) {
  const PATH = [
    path.join(ROOT, "node_modules/.bin"),
    findPostgres(),
    process.env.PATH,
  ].join(path.delimiter);

  const options = { env: { ...env, PATH }, cwd };
  return (await run("sh", ["-ec", script], options)).stdout;
}
