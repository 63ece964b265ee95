import { Refusal } from "@tare/rules";

/** SQL for whether the code in a column or parameter is that of a blocked country. */
export const isBlockedCountry = (country) =>
  `EXISTS (SELECT FROM compliance WHERE blocked_countries ? ${country})`;

export async function requireServedCountry(db, country) {
  if (await db.row(`SELECT WHERE ${isBlockedCountry("$1")}`, [country]))
    throw new Refusal("country_blocked", { case: "sign_up" }, "country");
}
