import { existsSync, rmSync } from "node:fs";
import path from "node:path";
import { openDatabase } from "@tare/server/database/pool.js";
import { hashToken } from "@tare/server/secrets.js";
import { findPostgres, startPostgres } from "../postgres.js";

export async function startPglite(directory) {
  const { PGlite } = await import("@electric-sql/pglite");
  const { PGLiteSocketServer } = await import("@electric-sql/pglite-socket");

  const db = await PGlite.create(directory);
  // The pool may open its next connection before the server has seen the last one close.
  const server = new PGLiteSocketServer({
    db,
    host: "127.0.0.1",
    port: 0,
    maxConnections: 2,
  });
  await server.start();

  return {
    // PGlite is a single session: connections that worked at once would share their transactions.
    environment: {
      DATABASE_URL: `postgres://postgres@${server.getServerConn()}/postgres`,
      DATABASE_POOL_SIZE: "1",
    },

    async stop() {
      await server.stop();
      await db.close();
    },
  };
}

async function startCluster(directory) {
  // We hold the folder's lock, so this file is a leftover, and its process id may be another program's by now.
  rmSync(path.join(directory, "postmaster.pid"), { force: true });

  const { url, stop } = await startPostgres({ directory });
  return { environment: { DATABASE_URL: url }, stop };
}

async function selectOperators(db) {
  const { hasTables } = await db.row(
    "SELECT to_regclass('operators') IS NOT NULL AS has_tables",
  );

  return hasTables ? db.rows("SELECT token_hash FROM operators") : [];
}

/** Asked before the server starts, which would migrate a database that is not the sandbox's. */
export async function requireOwnDatabase({ database, memory }) {
  const { operatorToken } = memory.saved;
  const { DATABASE_URL } = { ...process.env, ...database.environment };
  const db = openDatabase({ DATABASE_URL }, console);
  const operators = await selectOperators(db).finally(db.close);
  const isOwn = ({ tokenHash }) => tokenHash?.equals(hashToken(operatorToken));

  if (!operatorToken && operators.length > 0) {
    throw new Error(
      "DATABASE_URL names a database that this data folder did not set up. Use that database's own folder, or an empty database.",
    );
  }
  if (operatorToken && !operators.some(isOwn)) {
    throw new Error(
      "This data folder was set up with another database. Set DATABASE_URL as it was then, or name a new folder with --data.",
    );
  }
}

/** `DATABASE_URL` if it is set, else a private PostgreSQL cluster, else PGlite. A folder stays with the kind it began with. */
export async function startDatabase(directory) {
  if (process.env.DATABASE_URL) return { environment: {}, stop() {} };

  const cluster = path.join(directory, "postgres");
  const pglite = path.join(directory, "pglite");
  if (existsSync(cluster)) return startCluster(cluster);

  const usesPglite =
    existsSync(pglite) ||
    process.env.SANDBOX_DATABASE === "pglite" ||
    !findPostgres();
  return usesPglite ? startPglite(pglite) : startCluster(cluster);
}
