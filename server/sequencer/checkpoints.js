import { randomUUID } from "node:crypto";

export async function readCheckpoint(db, name) {
  const row = await db.row("SELECT value FROM checkpoints WHERE name = $1", [
    name,
  ]);

  return row?.value ?? null;
}

/**
 * Optimistic locking for rows that the engine does not keep in memory. Take a guard, read the rows, and send the guard
 * as the command's `checkpoint`: the engine refuses the command if another has used a guard of that name meanwhile.
 */
export const takeGuard = async (db, name) => ({
  name,
  from: await readCheckpoint(db, name),
  to: randomUUID(),
});

/** Catches the refusal which says that another process has just done the same work. */
export function yieldToOtherProcess(error) {
  if (error.code !== "checkpoint_moved") throw error;
}
