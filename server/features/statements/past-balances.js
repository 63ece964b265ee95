// The ledger stores no running balance, which would slow every trade. A past balance is today's, less all since.

import { walkLongSpans } from "../../journal/index.js";

const MAX_BOOKMARKS = 1000;

export const balanceKey = ({ subaccountId, asset }) =>
  `${subaccountId} ${asset}`;

/** Both entries of the ledger's rows in a span: the debit of row n has the id 2n, and its credit 2n + 1. */
export const ENTRIES = `
  SELECT *, 2 * id AS entry_id, from_account_id AS subaccount_id, to_account_id AS other_id, -amount AS change
  FROM ledger WHERE from_account_id = ANY($1) AND id BETWEEN $2 AND $3
  UNION ALL
  SELECT *, 2 * id + 1, to_account_id, from_account_id, amount
  FROM ledger WHERE to_account_id = ANY($1) AND id BETWEEN $2 AND $3`;

/** One statement sees one moment. A bookmark is `{ beforeId, balances }`. */
async function bookmarkOfNow(db, subaccountIds) {
  const rows = await db.rows(
    `SELECT next_id, account_id AS subaccount_id, asset, available + locked AS total
     FROM engine_state LEFT JOIN balances ON account_id = ANY($1)`,
    [subaccountIds],
  );

  return {
    beforeId: rows[0].nextId,
    balances: new Map(rows.map((row) => [balanceKey(row), row.total])),
  };
}

async function rewind(db, { subaccountIds, beforeId, signal }, bookmark) {
  const later =
    bookmark?.beforeId >= beforeId
      ? bookmark
      : await bookmarkOfNow(db, subaccountIds);
  const balances = new Map(later.balances);

  for await (const { firstId, lastId } of walkLongSpans(db, subaccountIds, {
    afterId: beforeId - 1,
    beforeId: later.beforeId,
  })) {
    signal?.throwIfAborted();

    const sums = await db.rows(
      `SELECT subaccount_id, asset, sum(change) FROM (${ENTRIES}) AS entries GROUP BY 1, 2`,
      [subaccountIds, firstId, lastId],
    );
    for (const row of sums)
      balances.set(balanceKey(row), balances.get(balanceKey(row)) - row.sum);
  }

  return { beforeId, balances };
}

/**
 * Gives `balancesBefore({ subaccountIds, beforeId, signal })`. It starts from its last answer about those
 * subaccounts, so a page costs the same however deep it lies, and one reader's requests take turns.
 */
export function createPastBalances(db) {
  const bookmarks = new Map();

  return async (wanted) => {
    const key = String(wanted.subaccountIds);
    const found = Promise.resolve(bookmarks.get(key)).then((bookmark) =>
      rewind(db, wanted, bookmark),
    );

    bookmarks.delete(key);
    bookmarks.set(
      key,
      found.catch(() => undefined),
    );
    const [oldestKey] = bookmarks.keys();
    if (bookmarks.size > MAX_BOOKMARKS) bookmarks.delete(oldestKey);

    return new Map((await found).balances);
  };
}
