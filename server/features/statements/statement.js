import { COLLATERAL } from "@tare/rules";
import { z } from "zod";
import { output } from "../../http/index.js";
import { walkSpans } from "../../journal/index.js";
import { balanceKey, createPastBalances, ENTRIES } from "./past-balances.js";

export const LedgerEntry = z
  .object({
    id: output.id,
    subaccountId: output.id,
    asset: z.string(),
    amount: output.decimal.describe("The change of the balance"),
    cause: z.string(),
    referenceId: output.id,
    createdAt: output.time,
    balance: output.decimal.describe("Available and locked, after this entry"),
    pnl: output.decimal
      .nullable()
      .describe("What a position's margin gained or lost; `amount` is then 0"),
    symbol: z.string().nullable(),
  })
  .meta({ id: "LedgerEntry" });

// The ledger files each leg of a trade under the order that paid it. Its owner's fill comes just before both.
export const STATEMENT = `
  SELECT entry_id AS id, subaccount_id, asset, change AS amount, NULL::numeric AS pnl, cause, created_at,
    coalesce(order_id, reference_id) AS reference_id,
    coalesce(symbol, (SELECT symbol FROM positions WHERE id = other_id)) AS symbol
  FROM (${ENTRIES}) AS entries
  LEFT JOIN LATERAL (
    SELECT order_id, symbol FROM fills
    WHERE cause IN ('trade', 'trading_fee') AND subaccount_id = entries.subaccount_id AND id < entries.id
    ORDER BY id DESC LIMIT 1
  ) AS fill ON true
  UNION ALL
  SELECT 2 * id, subaccount_id, $4, 0, realized_pnl,
    CASE origin WHEN 'liquidation' THEN origin ELSE 'realized_pnl' END, ts, order_id, symbol
  FROM fills WHERE subaccount_id = ANY($1) AND id BETWEEN $2 AND $3 AND realized_pnl <> 0
  UNION ALL
  SELECT 2 * id, subaccount_id, $4, 0, amount, cause, created_at, position_id, symbol
  FROM position_charges WHERE subaccount_id = ANY($1) AND id BETWEEN $2 AND $3
  ORDER BY id DESC`;

/** SQL that is true unless that span has no entry of this market. It spares each entry's look-ups. */
export const mayHaveMarket = (symbol) => `${symbol} IN (
  SELECT symbol FROM fills WHERE subaccount_id = ANY($1) AND id BETWEEN $2 AND $3
  UNION ALL
  SELECT (SELECT symbol FROM fills WHERE subaccount_id = own_id AND id < $2 ORDER BY id DESC LIMIT 1)
  FROM unnest($1::bigint[]) AS own_id
  UNION ALL
  SELECT symbol FROM position_charges WHERE subaccount_id = ANY($1) AND id BETWEEN $2 AND $3
  UNION ALL
  SELECT symbol FROM positions WHERE id IN (SELECT other_id FROM (${ENTRIES}) AS entries)
)`;

/** Gives `readStatement(subaccountIds, range)`, which yields the entries of a range of records, newest first. */
export function createStatements(db) {
  const balancesBefore = createPastBalances(db);

  return async function* (subaccountIds, { signal, ...range }) {
    const spans = walkSpans(db, subaccountIds, { ...range, newestFirst: true });
    let balances;

    for await (const { firstId, lastId } of spans) {
      const beforeId = lastId + 1;
      balances ??= await balancesBefore({ subaccountIds, beforeId, signal });

      const span = [subaccountIds, firstId, lastId, COLLATERAL];
      for (const entry of await db.rows(STATEMENT, span)) {
        const key = balanceKey(entry);
        entry.balance = balances.get(key);
        balances.set(key, entry.balance - entry.amount);
        yield entry;
      }
    }
  };
}
