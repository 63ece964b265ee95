import { readdirSync } from "node:fs";
import path from "node:path";

export const MIGRATIONS = path.join(import.meta.dirname, "migrations");

/** Held by the active engine, and by whoever changes the tables. It is "tare" in ASCII. */
export const ENGINE_LOCK = 0x74617265;

const KNOWN = readdirSync(MIGRATIONS).map((file) => path.parse(file).name);

async function selectApplied(connection) {
  const table = await connection.query(
    "SELECT to_regclass('migrations') AS id",
  );
  if (table.rows[0].id === null) return [];

  const { rows } = await connection.query("SELECT name FROM migrations");
  return rows.map(({ name }) => name);
}

/** The migrations that the database lacks. One that a later release has changed is refused. */
export async function findPendingMigrations(connection) {
  const applied = await selectApplied(connection);
  const unknown = applied.filter((name) => !KNOWN.includes(name));

  if (unknown.length > 0) {
    throw new Error(
      `A newer release has changed the database at DATABASE_URL, with the migration ${unknown[0]}. Run that release or a later one.`,
    );
  }
  return KNOWN.filter((name) => !applied.includes(name));
}

export async function requireCurrentTables(connection) {
  if ((await findPendingMigrations(connection)).length > 0)
    throw new Error(
      "The tables at DATABASE_URL are not up to date. Run `tare migrate` first.",
    );
}
