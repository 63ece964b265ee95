// A commit's event as it travels. The ledger stays behind, since only SQL reads it. The tables that every order changes
// go in a parcel of their own, which a process opens only if one of its listeners asks for them.

import { TABLES } from "../records/index.js";
import { deserialize, serialize } from "./codec.js";

const BULKY = ["orders", "balances", "positions"];
const SLIGHT = Object.keys(TABLES).filter(
  (name) => name !== "ledger" && !BULKY.includes(name),
);
const NONE = Object.freeze([]);

/** Null if these tables are all empty. */
function pick(records, names) {
  let picked = null;
  for (const name of names) {
    if (records[name]?.length > 0) (picked ??= {})[name] = records[name];
  }

  return picked;
}

export function packEvent(event) {
  const bulky = pick(event.records, BULKY);
  const slight = pick(event.records, SLIGHT);

  return { ...event, records: { slight, bytes: bulky && serialize(bulky) } };
}

class CarriedRecords {
  #packed;
  #bulky;

  constructor(packed) {
    this.#packed = packed;
  }

  #tablesWith(name) {
    const { slight, bytes } = this.#packed;

    return BULKY.includes(name)
      ? (this.#bulky ??= bytes && deserialize(bytes))
      : slight;
  }

  static {
    for (const name of [...SLIGHT, ...BULKY]) {
      Object.defineProperty(this.prototype, name, {
        get() {
          return this.#tablesWith(name)?.[name] ?? NONE;
        },
      });
    }
  }
}

export const unpackEvent = (event) => ({
  ...event,
  records: new CarriedRecords(event.records),
});
