// What standbys follow. While there is one, each batch also stores the keys of its rows, in its own statement. So the
// keys are there exactly if the batch is, whatever becomes of its engine.

import { selectRecords, TABLES } from "../records/index.js";

/** They must outlast a standby's load: this is over three minutes at a thousand a second. */
const KEPT_BATCHES = 200_000;
const BATCHES_PER_PAGE = 500;

/** A standby that is further behind loads afresh, which needs less memory. */
const MAX_CHANGED_ROWS = 1_000_000;

// Not only the followed ones, since a standby of another release may follow others.
const LOADED_TABLES = Object.values(TABLES).filter(
  (table) => table.live || table === TABLES.orders,
);

const keyOf = ({ key }, record) => key.map((field) => record[field]);

/** The record of a batch's keys. */
export function batchKeysOf(records, leaseId, sequence) {
  const keys = {};

  for (const table of LOADED_TABLES) {
    if (records[table.name]?.length > 0)
      keys[table.name] = records[table.name].map((each) => keyOf(table, each));
  }

  return {
    slot: sequence % KEPT_BATCHES,
    sequence,
    leaseId,
    keys: JSON.stringify(keys),
  };
}

/** The keys that some batches wrote, each once, in the order in which they first came. */
export class ChangedKeys {
  #byTable = new Map(LOADED_TABLES.map(({ name }) => [name, new Set()]));

  get size() {
    return [...this.#byTable.values()].reduce((sum, { size }) => sum + size, 0);
  }

  add(batch) {
    for (const [name, keys] of Object.entries(JSON.parse(batch.keys))) {
      for (const key of keys) this.#byTable.get(name)?.add(JSON.stringify(key));
    }
  }

  /** Those of a table, each as a record of its key's fields alone, less those of the records in `except`. */
  of(name, except = []) {
    const table = TABLES[name];
    const left = new Set(this.#byTable.get(name));
    for (const record of except)
      left.delete(JSON.stringify(keyOf(table, record)));

    return [...left].map((text) =>
      Object.fromEntries(
        JSON.parse(text).map((value, at) => [table.key[at], value]),
      ),
    );
  }
}

/** The `{ sequence, leaseId }` of the last batch, or undefined if it stored no keys. */
export async function selectLastBatch(db) {
  const [batch] = await selectRecords(
    db,
    "batchKeys",
    `WHERE slot = (SELECT sequence % $1 FROM engine_state) AND sequence = (SELECT sequence FROM engine_state)`,
    [KEPT_BATCHES],
  );

  return batch;
}

/** The keys written after batch `from` up to batch `to`, or null if they are not all known, or too many. */
export async function selectChangedKeys(db, from, to) {
  if (to.sequence < from.sequence) return null;

  const changed = new ChangedKeys();

  for (let at = from.sequence; at <= to.sequence; at += BATCHES_PER_PAGE) {
    const last = Math.min(at + BATCHES_PER_PAGE - 1, to.sequence);
    const batches = await selectRecords(
      db,
      "batchKeys",
      `WHERE slot = ANY(ARRAY(SELECT generate_series($1::bigint, $2::bigint) % $3)) AND sequence BETWEEN $1 AND $2
       ORDER BY sequence`,
      [at, last, KEPT_BATCHES],
    );
    if (batches.length !== last - at + 1) return null;

    // A restored backup, or a replica that was behind, gives the same numbers to other batches.
    if (at === from.sequence && batches.shift().leaseId !== from.leaseId)
      return null;

    for (const batch of batches) changed.add(batch);
    if (changed.size > MAX_CHANGED_ROWS) return null;
  }

  return changed;
}
