import { max, min, utcDay } from "@tare/rules";
import { findAccounts } from "../../journal/index.js";
import { createBookkeeper } from "./bookkeeper.js";
import { costsRoute } from "./costs.js";
import { historyRoute } from "./history.js";
import { splitRoute } from "./split.js";

export function performanceFeature(context) {
  const { db, clock } = context;
  const bookkeeper = createBookkeeper(context);

  /** The caller's accounts, booked up to now, and the part of the days asked for that is known. */
  async function openBooks({ caller: { userId }, query }) {
    const accounts = await findAccounts(db, userId, query.subaccountId);
    await bookkeeper.catchUp(userId, accounts.beforeId);

    const [oldest] = accounts.subaccounts;
    const start = await db.row(
      "SELECT first_date FROM performance_start WHERE first_id > $1",
      [oldest.id],
    );
    const firstDay = start?.firstDate ?? utcDay(oldest.createdAt);
    const today = utcDay(clock.now());

    return {
      ...accounts,
      from: max(query.from ?? firstDay, firstDay),
      to: min(query.to ?? today, today),
      unknownBefore: start?.firstDate ?? null,
    };
  }

  return {
    routes: [historyRoute, splitRoute, costsRoute].map(
      ({ describe, ...route }) => ({
        ...route,
        method: "GET",
        access: "read",
        handler: async (call) =>
          describe(context, await openBooks(call), call.query),
      }),
    ),
    jobs: [bookkeeper.job],
  };
}
