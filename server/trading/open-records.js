import { selectRecords } from "../records/index.js";

const IS_OPEN = { orders: "is_open", positions: "closing_sequence IS NULL" };

/**
 * A subaccount's open orders or positions, newest first. The subquery hides its id from the planner, which takes one with
 * a long past to have many open, and would walk the whole table to have them in order.
 */
export const selectOpen = (db, table, subaccountId) =>
  selectRecords(
    db,
    table,
    `WHERE subaccount_id = (SELECT $1::bigint) AND ${IS_OPEN[table]} ORDER BY id DESC`,
    [subaccountId],
  );
