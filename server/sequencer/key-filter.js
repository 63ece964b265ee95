// A Bloom filter of the stored idempotency keys, so that a new key needs no look-up. Only the active engine stores the
// keys of commands, so a filter is true for one epoch. Ids are hashes already, and their parts serve as its bits.

import { DAY_MS } from "@tare/rules";

const BITS = 2 ** 27;
const PART_STARTS = [0, 8, 16, 24];
const PART_DIGITS = 7;

/** With this many keys, one new key in 200 is taken for a stored one. */
const CAPACITY = 10_000_000;
const KEYS_PER_READ = 1000;

const bitOf = (id, start) =>
  parseInt(id.slice(start, start + PART_DIGITS), 16) % BITS;

/** Until it has read the stored keys, or if it cannot, it may have any. */
function startFilter({ db, log }) {
  const bytes = new Uint8Array(BITS / 8);
  const isSet = (bit) => bytes[bit >> 3] & (1 << (bit & 7));
  let isComplete = false;
  let isEnded = false;

  function add(id) {
    for (const start of PART_STARTS) {
      const bit = bitOf(id, start);
      bytes[bit >> 3] |= 1 << (bit & 7);
    }
  }

  async function readStored() {
    let after = "0".repeat(32);

    for (
      let read = 0;
      read < CAPACITY && !isComplete && !isEnded;
      read += KEYS_PER_READ
    ) {
      const rows = await db.rows(
        "SELECT replace(id::text, '-', '') AS digest FROM idempotency_keys WHERE id > $1 ORDER BY id LIMIT $2",
        [after, KEYS_PER_READ],
      );

      for (const { digest } of rows) add(digest);
      after = rows.at(-1)?.digest;
      isComplete = rows.length < KEYS_PER_READ;
    }
  }

  readStored().catch((err) => log.warn({ err }, "Every key will be looked up"));

  return {
    add,
    mayHave: (id) =>
      !isComplete || PART_STARTS.every((start) => isSet(bitOf(id, start))),
    end: () => (isEnded = true),
  };
}

/** One epoch's filter. Call `renewDaily` between batches, so that it forgets the keys that were pruned. */
export function createKeyFilter(context) {
  let filter = startFilter(context);
  let startedAtMs = context.clock.now();

  return {
    add: (id) => filter.add(id),
    mayHave: (id) => filter.mayHave(id),
    end: () => filter.end(),

    renewDaily(nowMs) {
      if (nowMs - startedAtMs < DAY_MS) return;

      filter.end();
      filter = startFilter(context);
      startedAtMs = nowMs;
    },
  };
}
