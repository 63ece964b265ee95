// Copies what is owed, and what the custodian holds, as both were at one moment.

import {
  COLLATERAL,
  DAY_MS,
  formatUnits,
  ONE,
  SNAPSHOT_WITHIN_MS,
  TOKEN,
} from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../../engine/index.js";
import { randomToken } from "../../secrets.js";
import { pinToCustody } from "../../custody/reconciliation.js";

const LATELY_MS = 30 * DAY_MS;
const { insurance, suspense } = HOUSE_ACCOUNT_IDS;

/** Deposits that wait for their owner to be found are owed too. */
const NOBODY = "00000000-0000-0000-0000-000000000000";

const INSERT_SNAPSHOT = `
  INSERT INTO solvency_snapshots
    (taken_at, secret, next_id, marks, insurance_balance, insurance_paid, insurance_paid_lately)
  SELECT $1, $2, (SELECT next_id FROM engine_state), $4,
    (SELECT coalesce(sum(available), 0) FROM balances WHERE account_id = ${insurance} AND asset = '${COLLATERAL}'),
    coalesce(sum(amount), 0), coalesce(sum(amount) FILTER (WHERE created_at >= $3), 0)
  FROM ledger WHERE from_account_id = ${insurance} AND cause = 'liquidation' AND asset = '${COLLATERAL}'
  RETURNING id, taken_at, secret`;

// Equity is owed in what the position holds, after its loan, and is rounded down. Valued in USDT, a margin long would
// claim reserves that have gone to the seller, and leave its coins unclaimed. A position loses its margin at most.
const EQUITY = `
  SELECT user_id, part.asset, greatest(0, part.amount) AS amount
  FROM positions
  JOIN subaccounts ON subaccounts.id = subaccount_id
  JOIN instruments USING (symbol),
  LATERAL (SELECT ($2::jsonb ->> symbol)::numeric AS mark_price) AS mark,
  LATERAL (VALUES
    (quote, CASE
      WHEN side = 'short' THEN margin + cost + multiply_down(-size, mark_price)
      WHEN mode = 'perp' THEN margin - cost + multiply_down(size, mark_price)
      ELSE margin - cost
    END),
    (base, CASE WHEN mode = 'margin' AND side = 'long'
      THEN div((size * mark_price - loan) * ${ONE}, mark_price) * 0.00000001
    END)
  ) AS part (asset, amount)
  WHERE closing_sequence IS NULL`;

const INSERT_HOLDINGS = `
  INSERT INTO solvency_holdings (snapshot_id, user_id, asset, owner, amount, in_positions, even_place, odd_place)
  SELECT $1, user_id, asset, sha256(convert_to(coalesce(email, user_id::text), 'UTF8')), amount, in_positions,
    2 * row_number() OVER (PARTITION BY asset ORDER BY even_lot) - 2,
    2 * row_number() OVER (PARTITION BY asset ORDER BY odd_lot) - 1
  FROM (
    SELECT user_id, asset, sum(amount) AS amount, sum(in_positions) AS in_positions,
      gen_random_uuid() AS even_lot, gen_random_uuid() AS odd_lot
    FROM (
      SELECT user_id, asset, available + locked AS amount, 0::numeric AS in_positions
      FROM balances JOIN subaccounts ON id = account_id
      UNION ALL
      SELECT user_id, '${TOKEN}', staked + unstaking, 0 FROM traders WHERE staked + unstaking > 0
      UNION ALL
      SELECT user_id, asset, amount, amount FROM (${EQUITY}) AS equity
      UNION ALL
      SELECT '${NOBODY}', asset, available, 0 FROM balances WHERE account_id = ${suspense}
    ) AS parts
    GROUP BY user_id, asset HAVING sum(amount) > 0
  ) AS owed
  LEFT JOIN users ON users.id = user_id
  ORDER BY user_id`;

// An asset that nobody holds keeps the hash of nothing as its root.
const INSERT_TOTALS = `
  INSERT INTO solvency_totals (snapshot_id, asset, liabilities, root, reserves, in_flight)
  SELECT $1, asset, 0, encode(sha256(''), 'hex'), coalesce(($2::jsonb ->> asset)::numeric, 0), coalesce(sent, 0)
  FROM (SELECT asset FROM assets UNION SELECT asset FROM solvency_holdings WHERE snapshot_id = $1) AS listed
  LEFT JOIN (
    SELECT asset, sum(amount) AS sent FROM withdrawals WHERE status = 'processing' GROUP BY asset
  ) AS leaving USING (asset)`;

/** From memory, since the stored marks may be a minute old. */
function liveMarks({ markets }) {
  markets.requireLive();

  return Object.fromEntries(
    markets
      .all()
      .filter(({ prices }) => prices.markPrice)
      .map(({ prices }) => [prices.symbol, formatUnits(prices.markPrice)]),
  );
}

/** Gives the unpublished snapshot, or null if its minute ran out. */
export async function takeSnapshot(context, db) {
  const { clock, engine } = context;

  // Once the tick is answered, all that happened before this time is in the tables.
  const takenAt = clock.now();
  await engine.submit({ type: "tick" });

  // Funding that is half paid would be in nobody's margin.
  await engine.submit({ type: "finishWork" });

  return pinToCustody(context, db, async (tx, reserves) => {
    if (clock.now() - takenAt > SNAPSHOT_WITHIN_MS) return null;

    const marks = liveMarks(context);
    const snapshot = await tx.row(INSERT_SNAPSHOT, [
      new Date(takenAt),
      randomToken(),
      new Date(takenAt - LATELY_MS),
      marks,
    ]);
    await tx.query(INSERT_HOLDINGS, [snapshot.id, marks]);
    await tx.query(INSERT_TOTALS, [snapshot.id, reserves]);

    return snapshot;
  });
}
