import { ENGINE_LOCK, findPendingMigrations, MIGRATIONS } from "./version.js";

const TURN_LOCK = ENGINE_LOCK + 1;

// Autovacuum must write as steadily as our sessions do. It takes its settings from the database, which only its owner
// may alter. This is no migration, since a restored dump has lost such settings.
const SHARE_STEADY_WRITING = `
  DO $$ BEGIN
    IF (SELECT reset_val FROM pg_settings WHERE name = 'backend_flush_after') = '0' THEN
      EXECUTE format('ALTER DATABASE %I SET backend_flush_after FROM CURRENT', current_database());
    END IF;
  EXCEPTION WHEN insufficient_privilege OR read_only_sql_transaction THEN NULL;
  END $$`;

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
    await dbClient.query(SHARE_STEADY_WRITING);
    if (pending.length === 0) return pending;

    // It takes longer to load than all the rest of a run that has nothing to do.
    const { runner } = await import("node-pg-migrate");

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
