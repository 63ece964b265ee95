import { randomUUID } from "node:crypto";

export async function readCursor(db, name) {
  const row = await db.row("SELECT value FROM cursors WHERE name = $1", [name]);

  return row?.value ?? null;
}

/**
 * The `cursor` for a command that is made from rows read after this call. The engine refuses that command if another
 * one with a guard of this name came first, and may have changed those rows.
 */
export const takeGuard = async (db, name) => ({
  name,
  from: await readCursor(db, name),
  to: randomUUID(),
});

/** For work that any process may do: a moved cursor means that another one is doing it. */
export function yieldToOtherProcess(error) {
  if (error.code !== "cursor_moved") throw error;
}
