import { COLLATERAL } from "@tare/rules";
import { z } from "zod";
import { input, output, paging, toList, toPage } from "../../http/index.js";
import {
  findAccounts,
  findIdsOfTimes,
  walkSpans,
} from "../../journal/index.js";
import { balanceKey, createPastBalances, ENTRIES } from "./past-balances.js";

/** A page that filters thin out ends here, however short it is. */
const MAX_ENTRIES_SIFTED = 2000;

/** The database then looks through so many more for where the next page should start. */
const RECORDS_SEARCHED = 50_000;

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
const STATEMENT = `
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

const LAST_WANTED = `
  SELECT max(id) AS id FROM (${STATEMENT}) AS statement
  WHERE ($5::text IS NULL OR asset = $5) AND ($6::text IS NULL OR symbol = $6)`;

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

/** Moves a cursor on, past entries that the filters leave out. */
async function skipUnwanted(db, { subaccountIds, afterId }, query, cursor) {
  const { value: span } = await walkSpans(db, subaccountIds, {
    afterId,
    beforeId: Math.ceil(cursor / 2),
    newestFirst: true,
    size: RECORDS_SEARCHED,
  }).next();
  const { id } = await db.row(LAST_WANTED, [
    subaccountIds,
    span.firstId,
    span.lastId,
    COLLATERAL,
    query.asset,
    query.symbol,
  ]);

  return id ? Math.min(cursor, id + 1) : 2 * span.firstId;
}

async function pageOf(statement, { asset, symbol, cursor, limit }, skipFrom) {
  const isWanted = (entry) =>
    entry.asset === (asset ?? entry.asset) &&
    entry.symbol === (symbol ?? entry.symbol);
  const entries = [];
  let wantedCount = 0;

  for await (const entry of statement) {
    if (entry.id >= cursor) continue;

    entries.push(entry);
    if (isWanted(entry)) wantedCount += 1;

    if (wantedCount > limit || entries.length > MAX_ENTRIES_SIFTED) {
      const { id } = entries.at(-2);
      const position = wantedCount > limit ? id : await skipFrom(id);
      const { items, next } = toPage(
        entries,
        entries.length - 1,
        () => position,
      );

      return { items: items.filter(isWanted), next };
    }
  }

  return toList(entries.filter(isWanted));
}

export const statementRoute = ({ db }, readStatement) => ({
  method: "GET",
  path: "/ledger",
  summary:
    "List every change of your balances, and what your positions gained and lost, newest first",
  access: "read",
  query: z.object({
    subaccountId: input.id.optional(),
    asset: input.asset.optional(),
    symbol: input.symbol.optional(),
    ...input.period,
    ...paging(),
  }),
  response: output.list(LedgerEntry),
  async handler({ caller, query }) {
    const accounts = await findAccounts(db, caller.userId, query.subaccountId);
    const { afterId, beforeId } = await findIdsOfTimes(db, accounts, query);

    const statement = readStatement(accounts.subaccountIds, {
      afterId,
      beforeId: Math.min(beforeId, Math.ceil(query.cursor / 2)),
      // A fill is a record too, and mostly no entry.
      size: query.asset || query.symbol ? undefined : 2 * (query.limit + 1),
    });

    return pageOf(statement, query, (cursor) =>
      skipUnwanted(db, { ...accounts, afterId }, query, cursor),
    );
  },
});
