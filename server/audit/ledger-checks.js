import { TOKEN } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../engine/accounts/house.js";

export const LEDGER_CHECKS = [
  {
    sql: `SELECT asset, sum(available + locked) AS total FROM balances
          GROUP BY asset HAVING sum(available + locked) <> 0`,
    describe: ({ asset, total }) =>
      `The balances of ${asset} sum to ${total}, not to zero.`,
  },
  {
    sql: `SELECT account_id, asset, sum(balance) AS balance, sum(entry) AS entries
          FROM (
            SELECT account_id, asset, available + locked AS balance, 0::numeric AS entry FROM balances
            UNION ALL SELECT to_account_id, asset, 0, amount FROM ledger
            UNION ALL SELECT from_account_id, asset, 0, -amount FROM ledger
          ) parts
          GROUP BY account_id, asset HAVING sum(balance) <> sum(entry)`,
    describe: ({ accountId, asset, balance, entries }) =>
      `Account ${accountId} has ${balance} ${asset}, but its ledger entries sum to ${entries}.`,
  },
  {
    sql: `WITH open_orders AS (SELECT orders.*, base, quote FROM orders JOIN instruments USING (symbol) WHERE is_open)
          SELECT account_id, asset, sum(locked) AS locked, sum(hold) AS holds
          FROM (
            SELECT account_id, asset, locked, 0::numeric AS hold FROM balances
            UNION ALL
            SELECT subaccount_id, CASE WHEN mode = 'spot' AND side = 'sell' THEN base ELSE quote END, 0, hold
            FROM open_orders
            UNION ALL
            SELECT $1, CASE WHEN side = 'sell' THEN base ELSE quote END, 0, loan_hold FROM open_orders
            UNION ALL
            SELECT subaccount_id, asset, 0, amount + fee FROM withdrawals WHERE status IN ('pending', 'processing')
          ) parts
          GROUP BY account_id, asset HAVING sum(locked) <> sum(hold)`,
    values: [HOUSE_ACCOUNT_IDS.lending],
    describe: ({ accountId, asset, locked, holds }) =>
      `Account ${accountId} has ${locked} ${asset} locked, but its open holds sum to ${holds}.`,
  },
  {
    sql: `SELECT account_id, asset, available FROM balances JOIN subaccounts ON id = account_id
          WHERE available < 0`,
    describe: ({ accountId, asset, available }) =>
      `Subaccount ${accountId} is overdrawn: ${available} ${asset}.`,
  },
  {
    sql: `SELECT user_id, staked + unstaking AS owed, coalesce(available, 0) AS held
          FROM traders LEFT JOIN balances ON account_id = stake_account_id AND asset = $1
          WHERE staked + unstaking <> coalesce(available, 0)`,
    values: [TOKEN],
    describe: ({ userId, owed, held }) =>
      `User ${userId} has ${owed} ${TOKEN} staked or unstaking, but their stake account holds ${held}.`,
  },
  {
    sql: `SELECT id, filled_qty, coalesce(qty, 0) AS qty
          FROM orders LEFT JOIN (SELECT order_id AS id, sum(qty) AS qty FROM fills GROUP BY order_id) filled USING (id)
          WHERE filled_qty <> coalesce(qty, 0)`,
    describe: ({ id, filledQty, qty }) =>
      `Order ${id} has filled ${filledQty}, but its fills sum to ${qty}.`,
  },
];
