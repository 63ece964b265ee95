import { runner } from "node-pg-migrate";
import { ENGINE_LOCK, findPendingMigrations, MIGRATIONS } from "./version.js";

const TURN_LOCK = ENGINE_LOCK + 1;

async function keepEnginesOut(dbClient) {
  const { rows } = await dbClient.query(
    "SELECT pg_try_advisory_lock($1) AS held",
    [ENGINE_LOCK],
  );

  if (!rows[0].held) {
    throw new Error(
      "An older release is still running on the database at DATABASE_URL. Stop all its processes first.",
    );
  }
}

/** Applies the pending migrations and gives their names. Processes that start together take turns. */
export async function migrate(db, log) {
  const dbClient = await db.pool.connect();
  const note = (message) => log.debug(message);

  try {
    await dbClient.query("SET statement_timeout = 0; SET lock_timeout = 0");
    await dbClient.query("SELECT pg_advisory_lock($1)", [TURN_LOCK]);

    const pending = await findPendingMigrations(dbClient);
    if (pending.length === 0) return pending;

    await keepEnginesOut(dbClient);
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      logger: { info: note, warn: note, error: note },
    });
    return pending;
  } finally {
    await dbClient
      .query(
        "SELECT pg_advisory_unlock_all(); RESET statement_timeout; RESET lock_timeout",
      )
      .then(() => dbClient.release(), dbClient.release);
  }
}
