// Follows the engine's records by id and adds them up by day and market. An order pays nothing for it, and no
// operator's page reads the fills.

import { COLLATERAL, SECOND_MS } from "@tare/rules";
import { deleteInSteps } from "../../../database/pruning.js";
import { HOUSE_ACCOUNT_IDS } from "../../../engine/index.js";

const IDS_PER_STEP = 50_000;

const SUMS = [
  "volume",
  "trades",
  "trading_fees",
  "rebates",
  "interest",
  "withdrawal_fees",
  "traders",
];

// A trade has two fills, so volume counts its taker's. The house's own fills have no subaccount, and so no trader.
const ADD_RECORDS = `
  WITH new_fills AS (SELECT *, ts::date AS date FROM fills WHERE id > $1 AND id <= $2),
  income AS (
    SELECT *, created_at::date AS date FROM ledger
    WHERE to_account_id = ANY($3) AND id > $1 AND id <= $2 AND cause IN ('interest', 'withdrawal_fee')
  ),
  new_traders AS (
    INSERT INTO day_traders (date, symbol, user_id)
    SELECT DISTINCT date, unnest(ARRAY[symbol, '']), user_id
    FROM (SELECT DISTINCT date, symbol, subaccount_id FROM new_fills) AS traded,
      LATERAL (SELECT user_id FROM subaccounts WHERE id = subaccount_id OFFSET 0) AS owner
    ON CONFLICT DO NOTHING
    RETURNING date, symbol
  ),
  parts (date, symbol, ${SUMS}) AS (
    SELECT date, symbol, trunc(price * qty, 8), 1, 0::numeric, 0::numeric, 0::numeric, 0::numeric, 0
    FROM new_fills WHERE liquidity = 'taker'
    UNION ALL
    SELECT date, symbol, 0, 0, fee, rebate, 0, 0, 0 FROM new_fills
    UNION ALL
    SELECT date, (SELECT symbol FROM positions WHERE id = from_account_id), 0, 0, 0, 0, amount, 0, 0
    FROM income WHERE cause = 'interest'
    UNION ALL
    SELECT date, '', 0, 0, 0, 0, 0,
      CASE asset
        WHEN $4 THEN amount
        ELSE coalesce((SELECT multiply_down(amount, price) FROM ledger_prices WHERE id = income.id), 0)
      END,
      0
    FROM income WHERE cause = 'withdrawal_fee'
    UNION ALL
    SELECT date, symbol, 0, 0, 0, 0, 0, 0, 1 FROM new_traders
  )
  INSERT INTO day_figures AS known (date, symbol, ${SUMS})
  SELECT date, symbol, ${SUMS.map((name) => `sum(${name})`)} FROM parts GROUP BY date, symbol
  ON CONFLICT (date, symbol) DO UPDATE SET ${SUMS.map((name) => `${name} = known.${name} + excluded.${name}`)}`;

// Users have no order of commits, so the last days are counted anew.
const COUNT_SIGN_UPS = `
  INSERT INTO day_figures AS known (date, symbol, sign_ups)
  SELECT created_at::date, '', count(*) FROM users WHERE created_at >= $1::date - 1 GROUP BY 1
  ON CONFLICT (date, symbol) DO UPDATE SET sign_ups = excluded.sign_ups WHERE known.sign_ups <> excluded.sign_ups`;

async function countSignUps(db) {
  const { date } = await db.row(
    "SELECT coalesce(max(date), 'epoch') AS date FROM day_figures WHERE symbol = '' AND sign_ups > 0",
  );
  await db.query(COUNT_SIGN_UPS, [date]);
}

/** Every record below the engine's next id is committed. Says whether more are left. */
const addNextRecords = (db) =>
  db.transaction(async (tx) => {
    const { lastId, nextId } = await tx.row(
      "SELECT last_id, next_id FROM figures_progress, engine_state FOR UPDATE OF figures_progress",
    );
    const upToId = Math.min(lastId + IDS_PER_STEP, nextId - 1);
    if (upToId <= lastId) return false;

    const { fees, lending } = HOUSE_ACCOUNT_IDS;
    await tx.query(ADD_RECORDS, [lastId, upToId, [fees, lending], COLLATERAL]);
    await tx.query("UPDATE figures_progress SET last_id = $1", [upToId]);

    return upToId < nextId - 1;
  });

export const addingUpJob = ({ db }) => ({
  name: "day-figures",
  everyMs: 30 * SECOND_MS,
  besideEngine: true,
  async run(signal) {
    await countSignUps(db);
    while (await addNextRecords(db)) signal.throwIfAborted();
    await deleteInSteps(db, {
      table: "day_traders",
      where: "date < (SELECT max(date) FROM day_traders)",
      signal,
    });
  },
});
