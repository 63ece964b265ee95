// A holding is what one account has in one market: its coins and its position. USDT is the holding of no market.
// It has a row for each day on which it changed, which holds `until` the next, so a quiet day stores nothing.

import { DAY_MS, utcDay } from "@tare/rules";
import { writeSql, writeValues } from "../../records/index.js";
import { describeTable } from "../../records/table.js";
import { amount, day, id, text } from "../../records/types.js";

/** At the end of the day. */
const NOTHING_HELD = {
  quantity: 0n,

  /** What the coins cost, but for the `uncosted` quantity that came at no known price. */
  cost: 0n,
  uncosted: 0n,

  /** The position. A short's size and cost are negative. */
  size: 0n,
  entryCost: 0n,
  margin: 0n,
};

/** During the day, in USD. */
const NO_FLOWS = {
  /** Net of withdrawals and with transfers; then what only came in, from outside and from the user's other accounts. */
  deposits: 0n,
  deposited: 0n,
  movedIn: 0n,

  /** The net quantity that came before the coin had a price. It counts as a deposit once there is one. */
  unpriced: 0n,

  /** What the account's USDT put into this holding. It sums to zero over an account. */
  paid: 0n,

  fees: 0n,
  funding: 0n,
  interest: 0n,
  rewards: 0n,
};

const FIGURES = Object.keys({ ...NOTHING_HELD, ...NO_FLOWS });

const TABLE = describeTable("holdingDays", {
  key: ["accountId", "symbol", "date"],
  kept: {
    accountId: id,
    symbol: text,
    date: day,
    until: day,
    ...Object.fromEntries(FIGURES.map((name) => [name, amount])),
  },
});

export const addDays = (date, count) =>
  utcDay(Date.parse(date) + count * DAY_MS);

const keyOf = (accountId, symbol) => `${accountId} ${symbol}`;

function endedOn(until, row) {
  const isEmpty = row.quantity === 0n && row.size === 0n && row.margin === 0n;

  return Object.assign(row, { until: isEmpty ? addDays(row.date, 1) : until });
}

/** The rows that are being written. Dates must not go back. */
export class HoldingDays {
  #stored;
  #open = new Map();
  #ended = [];

  static async load(db, accountIds, fromDate) {
    return new HoldingDays(
      await db.rows(
        "SELECT * FROM holding_days WHERE account_id = ANY($1) AND until > $2",
        [accountIds, fromDate],
      ),
    );
  }

  constructor(rows) {
    this.#stored = new Map(
      rows.map((row) => [keyOf(row.accountId, row.symbol), row]),
    );
  }

  /** The row to change. */
  rowOf(accountId, symbol, date) {
    const key = keyOf(accountId, symbol);
    let row = this.#open.get(key) ?? this.#stored.get(key);

    if (row?.date !== date) {
      if (row) this.#ended.push(endedOn(date, row));
      row = { accountId, symbol, ...NOTHING_HELD, ...row, ...NO_FLOWS, date };
    }
    this.#open.set(key, row);

    return row;
  }

  async store(db) {
    const open = [...this.#open.values()].map((row) =>
      endedOn("infinity", row),
    );

    await db.query(
      writeSql(TABLE),
      writeValues(TABLE, [...this.#ended, ...open]),
    );
  }
}
