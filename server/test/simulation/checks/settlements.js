import { ensure } from "./violation.js";

const RULE = "each reward, deposit and withdrawal settles once";

const KINDS = [
  {
    table: "deposits",
    key: "txHash",
    statuses: ["held", "completed"],
    causes: ["deposit"],
  },
  {
    table: "withdrawals",
    key: "id",
    statuses: ["completed"],
    causes: ["withdrawal"],
  },
  {
    table: "rewards",
    key: "id",
    statuses: ["paid"],
    causes: ["staking_reward", "trade_rebate", "referral_rebate"],
  },
];

/** A row that reaches a paying status has one ledger entry for its amount, and never reaches that status again. */
export function settlementsCheck(exchange, counts) {
  const settled = new Set();

  return ({ records }) => {
    for (const { table, key, statuses, causes } of KINDS) {
      const isPayment = ({ cause }) => causes.includes(cause);
      if (records[table].length === 0 && !records.ledger.some(isPayment))
        continue;

      const rows = records[table].filter(({ status }) =>
        statuses.includes(status),
      );
      const entries = records.ledger.filter(isPayment);
      ensure(entries.length === rows.length, RULE, { rows, entries });

      for (const row of rows) {
        const name = `${table} ${row[key]} ${row.status}`;
        const entry = entries.find(({ referenceId }) => referenceId === row.id);

        ensure(
          !settled.has(name) &&
            entry?.amount === row.amount &&
            entry.asset === row.asset,
          RULE,
          row,
        );
        settled.add(name);
        counts[table] += 1;
      }
    }
  };
}
