// What the kept database of format 1 has no example of is added to it here, in that format.

import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { renderRefusal } from "@tare/rules";
import pg from "pg";
import { migrate } from "../../database/migrate.js";
import { selectRecords } from "../../records/index.js";
import { toDecimals } from "../engine/support/decimals.js";
import { columns } from "../engine/support/index.js";
import { createTestDatabase } from "../support/database.js";
import { restoreDump } from "./dumps.js";

const SUBACCOUNT_ID = 999;

/** Every sentence that could end an order. */
const REASONS = [
  ["account_frozen", "The account was frozen."],
  ["below_min_notional", "An order must be worth at least 10 USDT."],
  ["below_min_notional", "The quantity must be at least 0.001 SOL."],
  [
    "beyond_bankruptcy",
    "At this price the position would lose more than its margin.",
  ],
  [
    "fee_not_covered",
    "After your tier dropped, your balance could not cover this order's fee.",
  ],
  [
    "insufficient_funds",
    "Not enough USDT: this needs 909.4545 and 549.775 is available.",
  ],
  ["invalid_mode", "This market does not trade in margin mode."],
  ["leverage_too_high", "Leverage can be 10x at most here."],
  ["liquidation", "The position was liquidated."],
  [
    "loan_unavailable",
    "There is not enough 1INCH to lend right now. Try a smaller amount.",
  ],
  ["no_liquidity", "Nobody is buying near the market price right now."],
  ["no_liquidity", "Nobody is selling near the market price right now."],
  ["no_liquidity", "The rest could not be filled within the price limit."],
  ["nothing_to_reduce", "Other orders already close the whole position."],
  ["nothing_to_reduce", "There is no position for this order to reduce."],
  ["order_too_large", "That price or quantity is too large for this market."],
  ["position_closed", "The position was closed."],
  ["position_too_large", "A position in this market can be 40.5 SOL at most."],
  [
    "price_out_of_band",
    "That price is too far from the market: a buy cannot be above 123.6 now.",
  ],
  [
    "price_out_of_band",
    "That price is too far from the market: a sell cannot be below 92 now.",
  ],
  ["self_trade", "It would have traded with another of your orders."],
  ["taken_over", "The insurance fund took over the rest of the position."],
  [
    "would_liquidate",
    "At this price the position would be liquidated at once.",
  ],
  ["would_trade", "This post-only order would trade at once."],
];

let database;
let pool;
let lastId = 1_000_000;

/** A copy of one of the table's rows, with these cells changed. */
async function addRow(table, cells) {
  const { fields } = await pool.query(`SELECT * FROM ${table} LIMIT 0`);
  const names = fields
    .map(({ name }) => name)
    .filter((name) => name !== "is_open");

  lastId += 1;
  await pool.query(
    `INSERT INTO ${table} (${names})
     SELECT ${names} FROM jsonb_populate_record((SELECT ${table} FROM ${table} LIMIT 1), $1)`,
    [{ id: lastId, subaccount_id: SUBACCOUNT_ID, ...cells }],
  );

  return lastId;
}

/** Long 20 at 100 and 20x, sell 10 at 101, add 0.2 at 3x, add 200 of margin. */
async function addOpenPosition() {
  const market = { symbol: "PERP_SOL_USDT", mode: "perp" };
  const id = await addRow("positions", {
    ...market,
    side: "long",
    size: 10.2,
    cost: 1020,
    entry_price: 100,
    margin: 256.66666667,
    leverage: 3,
    closed_size: 10,
    closed_notional: 1010,
    realized_pnl: 10,
    status: "open",
    closing_sequence: null,
  });

  for (const [side, qty, amount] of [
    ["buy", 20, 100],
    ["sell", 10],
    ["buy", 0.2, 6.66666667],
  ]) {
    if (amount)
      await addRow("ledger", {
        to_account_id: id,
        cause: "margin_posted",
        amount,
      });
    await addRow("fills", { ...market, side, qty });
  }
  await addRow("ledger", {
    to_account_id: id,
    cause: "margin_added",
    amount: 200,
  });

  return id;
}

before(async () => {
  database = await createTestDatabase();
  await restoreDump("format-1", "exchange", database.url);
  pool = new pg.Pool({ connectionString: database.url });

  for (const [code, reason] of REASONS)
    await addRow("orders", { status: "cancelled", reason_code: code, reason });

  await addRow("positions", {
    side: "long",
    size: 0,
    cost: 0,
    entry_price: 118,
    leverage: 5,
    closed_size: 19,
    closed_notional: 2180,
    realized_pnl: 100,
    status: "closed",
    closing_sequence: lastId,
  });
  const positionId = await addOpenPosition();

  for (const direction of ["falling", "rising"]) {
    await addRow("orders", {
      position_id: positionId,
      type: "stop",
      side: "sell",
      trigger_direction: direction,
      status: "triggered",
      triggered_at: new Date(1000),
    });
  }

  await migrate({ pool }, { debug() {} });
});

after(async () => {
  await pool.end();
  await database.drop();
});

const added = async (table, condition = "true") =>
  toDecimals(
    await selectRecords(
      pool,
      table,
      `WHERE subaccount_id = $1 AND ${condition} ORDER BY id`,
      [SUBACCOUNT_ID],
    ),
  );

test("each stored sentence comes back from its code and params", async () => {
  const reasons = columns(
    await added("orders", "NOT is_open"),
    "reasonCode",
    "reasonParams",
  );

  assert.deepEqual(
    reasons.map(([code, params]) => [code, renderRefusal({ code, params })]),
    REASONS,
  );
});

test("a position's leverage and entry are worked out from its history", async () => {
  assert.deepEqual(
    columns(
      await added("positions"),
      "leverage",
      "postedMargin",
      "openedCost",
      "entryPrice",
    ),
    [
      [5, "0", "2080", "109.47368421"],
      [18, "56.66666667", "2020", "100"],
    ],
  );
});

test("a position's fired stop-loss keeps trying, and its take-profit waits for the trigger again", async () => {
  assert.deepEqual(
    columns(await added("orders", "is_open"), "status", "stage", "triggeredAt"),
    [
      ["triggered", "retrying", 1000],
      ["new", "retrying", null],
    ],
  );
});
