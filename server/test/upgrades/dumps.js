import { execFile } from "node:child_process";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { gunzipSync, gzipSync } from "node:zlib";
import pg from "pg";
import { findPostgres } from "../../../dev/postgres.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { startExchange } from "../support/index.js";

const MAX_DUMP_BYTES = 20 * 1024 * 1024;
const PSQL_COMMAND = /^\\(un)?restrict .*$/gm;

/** The path of a file that was kept of a data format, such as "format-1". */
export const keptFile = (format, ...names) =>
  path.join(import.meta.dirname, format, ...names);

export const FORMATS = readdirSync(import.meta.dirname).filter((name) =>
  name.startsWith("format-"),
);

export const readFacts = (format, name) =>
  JSON.parse(readFileSync(keptFile(format, `${name}.json`), "utf8"));

/** Plain statements, so that restoring needs neither psql nor the PostgreSQL version that made them. */
export async function saveDump(format, name, databaseUrl, options = []) {
  const { stdout } = await promisify(execFile)(
    "pg_dump",
    ["--no-owner", "--rows-per-insert=1000", ...options, databaseUrl],
    {
      maxBuffer: MAX_DUMP_BYTES,
      env: { PATH: findPostgres() + path.delimiter + process.env.PATH },
    },
  );

  await writeFile(
    keptFile(format, `${name}.sql.gz`),
    gzipSync(stdout.replace(PSQL_COMMAND, "")),
  );
}

export async function restoreDump(format, name, databaseUrl) {
  const dump = gunzipSync(readFileSync(keptFile(format, `${name}.sql.gz`)));
  const client = new pg.Client(databaseUrl);

  await client.connect();
  await client.query(dump.toString()).finally(() => client.end());
}

/** Today's server on a restored database, with the secrets, the time and the custodian that it was left with. */
export function serveKept(format, database, env) {
  const { now, secrets, operatorToken } = readFacts(format, "exchange");
  const custodyFolder = temporaryFolder("custodian");
  cpSync(keptFile(format, "custodian"), custodyFolder, { recursive: true });

  return startExchange({
    now,
    env: { ...secrets, ...env },
    stored: { database, custodyFolder, operatorToken },
  });
}
