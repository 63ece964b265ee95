import { COLLATERAL } from "@tare/rules";
import { z } from "zod";
import {
  createPlaces,
  input,
  output,
  paging,
  toList,
  toPage,
} from "../../http/index.js";
import {
  findAccounts,
  findIdsOfTimes,
  walkLongSpans,
} from "../../journal/index.js";
import { LedgerEntry, mayHaveMarket, STATEMENT } from "./statement.js";

/** A page that filters thin out ends here, however short it is. */
const MAX_ENTRIES_SIFTED = 2000;

/** The database then looks through a long span for where the next page should start. */
const LAST_WANTED = `
  SELECT max(id) AS id FROM (${STATEMENT}) AS statement
  WHERE ($5::text IS NULL OR ${mayHaveMarket("$5")} AND symbol = $5) AND ($6::text IS NULL OR asset = $6)`;

/** A search holds one of a few connections for long. A page that finds no place for one goes without. */
const searches = createPlaces({ each: 1, inAll: 2 });

/** Moves a cursor on, past entries that the filters leave out. */
async function skipUnwanted(db, { subaccountIds, afterId }, query, cursor) {
  const { value: span } = await walkLongSpans(db, subaccountIds, {
    afterId,
    beforeId: Math.ceil(cursor / 2),
  }).next();
  const { id } = await db.row(LAST_WANTED, [
    subaccountIds,
    span.firstId,
    span.lastId,
    COLLATERAL,
    query.symbol,
    query.asset,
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

    return pageOf(statement, query, (cursor) => {
      if (searches.isFullFor(caller.userId)) return cursor;

      const freePlace = searches.take(caller.userId);
      return skipUnwanted(db, { ...accounts, afterId }, query, cursor).finally(
        freePlace,
      );
    });
  },
});
