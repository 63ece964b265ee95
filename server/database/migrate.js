import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));

/** Applies the pending migrations and gives their names. Processes that start together take turns. */
export async function migrate(db, log) {
  const dbClient = await db.pool.connect();
  const note = (message) => log.debug(message);

  try {
    const applied = await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      logger: { info: note, warn: note, error: note },
    });
    return applied.map((migration) => migration.name);
  } finally {
    dbClient.release();
  }
}
