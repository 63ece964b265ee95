import { COLLATERAL } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../engine/accounts/house.js";

export const POSITION_CHECKS = [
  {
    sql: `SELECT * FROM (
            SELECT symbol,
                   sum(CASE side WHEN 'long' THEN size ELSE 0 END) AS longs,
                   sum(CASE side WHEN 'short' THEN size ELSE 0 END) AS shorts
            FROM positions WHERE mode = 'perp' AND status = 'open' GROUP BY symbol
          ) sizes WHERE longs <> shorts`,
    describe: ({ symbol, longs, shorts }) =>
      `${symbol} has ${longs} long, but ${shorts} short.`,
  },
  {
    sql: `SELECT * FROM
            (SELECT coalesce(sum(available), 0) - (SELECT coalesce(sum(funding_in_clearing), 0) FROM market_risks) AS balance
             FROM balances WHERE account_id = $1) clearing,
            (SELECT coalesce(sum(CASE side WHEN 'short' THEN cost ELSE -cost END), 0) AS net_cost
             FROM positions WHERE mode = 'perp' AND status = 'open') costs
          WHERE balance <> net_cost`,
    values: [HOUSE_ACCOUNT_IDS.clearing],
    describe: ({ balance, netCost }) =>
      `The clearing account has ${balance} ${COLLATERAL}, but the shorts' cost less the longs' is ${netCost}.`,
  },
  {
    sql: `SELECT asset, sum(owed) AS owed, sum(lent) AS lent
          FROM (
            SELECT CASE side WHEN 'long' THEN quote ELSE base END AS asset, loan AS owed, 0::numeric AS lent
            FROM positions JOIN instruments USING (symbol)
            UNION ALL
            SELECT asset, 0, CASE cause WHEN 'loan' THEN amount ELSE -amount END
            FROM ledger WHERE cause IN ('loan', 'loan_repayment')
          ) parts
          GROUP BY asset HAVING sum(owed) <> sum(lent)`,
    describe: ({ asset, owed, lent }) =>
      `Positions owe ${owed} ${asset}, but ${lent} is out on loan.`,
  },
  {
    sql: `SELECT id, margin, coalesce(available, 0) AS held
          FROM positions LEFT JOIN balances ON account_id = id AND asset = $1
          WHERE mode = 'perp' AND status = 'open' AND margin <> coalesce(available, 0)`,
    values: [COLLATERAL],
    describe: ({ id, margin, held }) =>
      `Position ${id} has a margin of ${margin}, but its account holds ${held}.`,
  },
  {
    sql: `SELECT id, status FROM positions
          WHERE status <> 'open' AND (
            (size, margin, loan) <> (0, 0, 0)
            OR EXISTS (SELECT FROM balances WHERE account_id = id AND available <> 0)
          )`,
    describe: ({ id, status }) =>
      `Position ${id} is ${status}, but still has a size, margin, loan or funds.`,
  },
  {
    sql: `SELECT orders.id, position_id, positions.status
          FROM orders JOIN positions ON positions.id = position_id
          WHERE is_open AND positions.status <> 'open'`,
    describe: ({ id, positionId, status }) =>
      `Position ${positionId} is ${status}, but its stop ${id} is still open.`,
  },
];
