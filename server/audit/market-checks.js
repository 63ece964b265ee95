import { COLLATERAL } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../engine/accounts/house.js";

export const MARKET_CHECKS = [
  {
    sql: `SELECT symbol, funding_in_clearing FROM market_risks
          WHERE funding_in_clearing <> 0 AND charges = '[]'`,
    describe: ({ symbol, fundingInClearing }) =>
      `${symbol} has no funding under way, but ${fundingInClearing} ${COLLATERAL} of it in clearing.`,
  },
  {
    sql: `SELECT DISTINCT symbol
          FROM (
            SELECT symbol FROM orders WHERE is_open
            UNION ALL SELECT symbol FROM positions WHERE closing_sequence IS NULL
          ) still_open
          JOIN instruments USING (symbol) LEFT JOIN market_risks USING (symbol)
          WHERE status = 'delisted' AND is_winding_up IS NOT TRUE`,
    describe: ({ symbol }) =>
      `${symbol} is delisted, but still has orders or positions.`,
  },
  {
    sql: `SELECT id, symbol
          FROM orders JOIN instruments USING (symbol) LEFT JOIN market_risks USING (symbol)
          WHERE is_open AND former_tick_size IS NULL
            AND (price % tick_size <> 0 OR (quantity - filled_qty) % lot_size <> 0)`,
    describe: ({ id, symbol }) =>
      `Order ${id} does not fit the tick and lot of ${symbol}.`,
  },
  {
    sql: `SELECT * FROM
            (SELECT coalesce(sum(available), 0) AS balance FROM balances WHERE account_id = $1 AND asset = $2) fund,
            coalesce((SELECT balance FROM insurance_days ORDER BY date DESC LIMIT 1), 0) AS published
          WHERE balance <> published`,
    values: [HOUSE_ACCOUNT_IDS.insurance, COLLATERAL],
    describe: ({ balance, published }) =>
      `The insurance fund has ${balance} ${COLLATERAL}, but ${published} is published.`,
  },
];
