import { randomUUID } from "node:crypto";

export async function readCursor(db, name) {
  const row = await db.row("SELECT value FROM cursors WHERE name = $1", [name]);

  return row?.value ?? null;
}

/**
 * Optimistic locking for rows that the engine does not keep in memory. Take a guard, read the rows, and send the guard
 * as the command's `cursor`: the engine refuses the command if another has used a guard of that name meanwhile.
 */
export const takeGuard = async (db, name) => ({
  name,
  from: await readCursor(db, name),
  to: randomUUID(),
});

/** Catches the refusal which says that another process has just done the same work. */
export function yieldToOtherProcess(error) {
  if (error.code !== "cursor_moved") throw error;
}
