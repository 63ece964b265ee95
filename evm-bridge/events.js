import { toJson } from "./database/index.js";

const EVENTS_PER_PAGE = 200;

/** Writers take turns until they commit, so no event appears before one that a reader has seen. */
export async function addEvents(tx, type, list) {
  if (list.length === 0) return;

  await tx.lock("events");
  await tx.rows(
    "INSERT INTO evm_bridge.events (type, data) SELECT $1, value FROM jsonb_array_elements($2)",
    [type, toJson(list)],
  );
}

/** An id from another bridge, or one that a restored backup has lost, gives the beginning. Tare applies nothing twice. */
export async function readEvents(db, after) {
  const rows = await db.rows(
    `SELECT id, type, data FROM evm_bridge.events
     WHERE position > coalesce((SELECT position FROM evm_bridge.events WHERE id = $1), 0)
     ORDER BY position LIMIT $2`,
    [after, EVENTS_PER_PAGE + 1],
  );

  const events = rows.slice(0, EVENTS_PER_PAGE);
  return { events, next: rows[EVENTS_PER_PAGE] ? events.at(-1).id : null };
}

export const NEWEST_EVENT_ID =
  "SELECT id FROM evm_bridge.events ORDER BY position DESC LIMIT 1";
