/**
 * By table, what migrations have done with the data of this format:
 *
 * - `from`: where its rows are now, as a table or a subquery; null if they held nothing of anyone's and are gone
 * - `columns`: the expression that gives a column's old value back; null if it is no longer stored
 */
export const MOVED = {
  cursors: { from: "checkpoints" },
  // What waited for its mail is now a notice, as notices/upgrade.test.js shows.
  deposits: { columns: { is_mailed: null } },
  withdrawals: { columns: { is_mailed: null } },
  rewards: { columns: { is_mailed: null } },
  fill_digests: { from: null },
  mail_outbox: { columns: { bulk: "priority = 3" } },
  notices: {
    columns: {
      details: "params || jsonb_build_object('reasonCode', params -> 'cause')",
    },
  },
  idempotency_keys: {
    columns: { result: `replace(result, '"params":{},', '')` },
  },
  // It is made from its code. The test of the API's answers compares it.
  orders: { columns: { reason: null } },
};
