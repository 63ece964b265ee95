// What PostgreSQL would make of a record, worked out from the table's own description.

import { compare, isOpenOrder } from "@tare/rules";
import { formatJson } from "../../../formats.js";
import { TABLES } from "../../../records/index.js";

const wordsIn = (sql) => [...sql.matchAll(/'(\w+)'/g)].map(([, word]) => word);

/** The forms of SQL that a `live` condition may put after a column. */
const CONDITIONS = [
  [/^$/, () => (value) => value === true],
  [/^IS NULL$/, () => (value) => value === null],
  [/^IS NOT NULL$/, () => (value) => value !== null],
  [/^<> 0$/, () => (value) => Boolean(value)],
  [/^(=|IN) \(?'/, (words) => (value) => words.includes(value)],
];

function toPredicate(table, sql) {
  if (sql === "true") return () => true;

  for (const [operator, quantifier] of [
    [" OR ", "some"],
    [" AND ", "every"],
  ]) {
    if (!sql.includes(operator)) continue;

    const parts = sql.split(operator).map((part) => toPredicate(table, part));
    return (row) => parts[quantifier]((holds) => holds(row));
  }

  const [, name, rest] = /^(\w+) ?(.*)$/.exec(sql);
  const column = table.columns.find(({ sqlName }) => sqlName === name);
  const [, create] = CONDITIONS.find(([form]) => form.test(rest)) ?? [];
  if (!column || !create) throw new Error(`Add a condition for: ${sql}`);

  const holds = create(wordsIn(rest));
  return (row) => holds(row[column.field] ?? null);
}

const ROUND_TRIPS = {
  numeric: BigInt,
  bigint: (value) => Number(BigInt(value)),
  boolean: Boolean,
  jsonb: (value) => JSON.parse(formatJson(value)),
};

/** Gives a record as it would be loaded: its described columns, and nothing else. */
function createReloader({ columns }) {
  const blank = Object.fromEntries(columns.map(({ field }) => [field, null]));

  return (record) => {
    const row = { ...blank };
    for (const { field, sentAs } of columns) {
      const value = record[field] ?? null;
      if (value !== null) row[field] = (ROUND_TRIPS[sentAs] ?? String)(value);
    }

    return row;
  };
}

function describeRows(table) {
  const { name, key, live } = table;
  const [firstField] = key;

  return {
    name,
    isLive: live ? toPredicate(table, live) : isOpenOrder,
    keyOf:
      key.length === 1
        ? (row) => row[firstField]
        : (row) => key.map((field) => row[field]).join(" "),
    inKeyOrder: (a, b) =>
      key.reduce((order, field) => order || compare(a[field], b[field]), 0),
    reload: createReloader(table),
  };
}

/** The tables that an engine is rebuilt from. */
export const LIVE_TABLES = Object.values(TABLES)
  .filter((table) => table.live || table === TABLES.orders)
  .map(describeRows);
