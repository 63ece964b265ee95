// A commit's event as it travels: without its empty tables, and without the ledger, which is large and read only by SQL.

import { TABLES } from "../records/index.js";

const CARRIED = Object.keys(TABLES).filter((name) => name !== "ledger");
const NO_RECORDS = Object.fromEntries(CARRIED.map((name) => [name, []]));

export function packEvent(event) {
  const records = {};
  for (const name of CARRIED) {
    if (event.records[name]?.length > 0) records[name] = event.records[name];
  }

  return { ...event, records };
}

export const unpackEvent = (event) => ({
  ...event,
  records: { ...NO_RECORDS, ...event.records },
});
