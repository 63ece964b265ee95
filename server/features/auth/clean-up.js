import { deleteInSteps } from "../../database/pruning.js";
import { REFRESH_LIFETIME_MS } from "./sessions.js";

const EXPIRING_TABLES = [
  "attempts",
  "mailed_codes",
  "signups",
  "spent_two_factor_codes",
  "trusted_devices",
  "two_factor_setups",
];

export async function deleteExpired({ db, clock }, signal) {
  const deleteBefore = (table, column, timeMs) =>
    deleteInSteps(db, {
      table,
      where: `${column} < $1`,
      values: [new Date(timeMs)],
      signal,
    });

  for (const table of EXPIRING_TABLES)
    await deleteBefore(table, "expires_at", clock.now());
  await deleteBefore(
    "sessions",
    "refreshed_at",
    clock.now() - REFRESH_LIFETIME_MS,
  );
}
