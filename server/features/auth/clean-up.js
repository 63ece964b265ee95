import { REFRESH_LIFETIME_MS } from "./sessions.js";

const EXPIRING_TABLES = [
  "attempts",
  "mailed_codes",
  "signups",
  "spent_two_factor_codes",
  "trusted_devices",
  "two_factor_setups",
];

export async function deleteExpired({ db, clock }) {
  for (const table of EXPIRING_TABLES) {
    await db.query(`DELETE FROM ${table} WHERE expires_at < $1`, [
      new Date(clock.now()),
    ]);
  }
  await db.query("DELETE FROM sessions WHERE refreshed_at < $1", [
    new Date(clock.now() - REFRESH_LIFETIME_MS),
  ]);
}
