import { existsSync, rmSync } from "node:fs";
import path from "node:path";
import { findPostgres, startPostgres } from "../postgres.js";

async function startPglite(directory) {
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
