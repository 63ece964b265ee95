import { HOUSE_ACCOUNT_IDS } from "../engine/index.js";

export const selectHouseBalances = (db) =>
  db.rows(
    `SELECT key AS account, asset, available, locked
     FROM jsonb_each_text($1) JOIN balances ON account_id = value::bigint
     ORDER BY account_id, asset`,
    [HOUSE_ACCOUNT_IDS],
  );
