import { formatJson } from "../formats.js";
import { LEDGER_CHECKS } from "./ledger-checks.js";
import { logChecks } from "./log-checks.js";
import { MARKET_CHECKS } from "./market-checks.js";
import { POSITION_CHECKS } from "./position-checks.js";

/** Each check's `sql` selects what is wrong, and `describe(row)` says it, given amounts as decimal strings. */
const CHECKS = [...LEDGER_CHECKS, ...POSITION_CHECKS, ...MARKET_CHECKS];
const MAX_PROBLEMS_PER_CHECK = 100;

/** Checks the tables against each other. They are read in one snapshot, so trading may go on meanwhile. */
export const audit = (db, { seal } = {}) =>
  db.transaction(async (tx) => {
    await tx.query(
      "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY",
    );

    const problems = [];
    for (const { sql, values, describe } of [...CHECKS, ...logChecks(seal)]) {
      const rows = await tx.rows(
        `${sql} LIMIT ${MAX_PROBLEMS_PER_CHECK + 1}`,
        values,
      );
      const readable = JSON.parse(
        formatJson(rows.slice(0, MAX_PROBLEMS_PER_CHECK)),
      );
      problems.push(...readable.map(describe));
      if (rows.length > MAX_PROBLEMS_PER_CHECK)
        problems.push("There are more problems of that kind.");
    }

    return { ok: problems.length === 0, problems };
  });
