// A Bloom filter of the stored idempotency keys, so that a new key needs no look-up. Only the active engine stores the
// keys of commands, so a filter is true for one epoch. Ids are hashes already, and their parts serve as its bits.
// It only saves time: the table's primary key fails the batch of a stored key that was taken for new.

import { DAY_MS } from "@tare/rules";

const BITS = 2 ** 27;
const ID_DIGITS = 32;
const PART_STARTS = [0, 8, 16, 24];
const PART_DIGITS = 7;

/** With this many keys, one new key in 200 is taken for a stored one. */
const CAPACITY = 10_000_000;
const KEYS_PER_READ = 1000;

// One text for a page, since a row for each key would cost the engine's thread several times as much.
const SELECT_PAGE = `
  SELECT encode(coalesce(string_agg(uuid_send(id), '' ORDER BY id), ''), 'hex') AS digits
  FROM (SELECT id FROM idempotency_keys WHERE id > $1 ORDER BY id LIMIT ${KEYS_PER_READ}) AS page`;

const SELECT_IF_OVERFULL = `SELECT FROM pg_class WHERE oid = 'idempotency_keys'::regclass AND reltuples > ${CAPACITY}`;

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
    if (await db.row(SELECT_IF_OVERFULL)) return;

    let after = "0".repeat(ID_DIGITS);
    while (!isComplete && !isEnded) {
      const { digits } = await db.row(SELECT_PAGE, [after]);

      for (let at = 0; at < digits.length; at += ID_DIGITS)
        add(digits.slice(at, at + ID_DIGITS));
      after = digits.slice(-ID_DIGITS);
      isComplete = digits.length < KEYS_PER_READ * ID_DIGITS;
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

/** One epoch's filter. `renewDaily` makes it forget pruned keys. Call that only while all added keys are committed. */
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
