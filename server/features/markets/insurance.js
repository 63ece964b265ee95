import { DAY_MS, utcDay } from "@tare/rules";
import { z } from "zod";
import { output } from "../../http/index.js";
import { TABLES } from "../../records/index.js";

const HISTORY_DAYS = 365;

const Insurance = z
  .object({
    balance: output.decimal.describe("In USDT"),
    history: z
      .array(TABLES.insuranceDays.schema)
      .describe(
        `The balance at the end of each of the last ${HISTORY_DAYS} days, oldest first, today included`,
      ),
  })
  .meta({ id: "Insurance" });

/** A day without a row ended as the one before it. */
const selectHistory = (db, nowMs) =>
  db.rows(
    `SELECT date + later AS date, balance
     FROM (
       SELECT date, balance, lead(date, 1, greatest(date, $2::date) + 1) OVER (ORDER BY date) AS next_date
       FROM insurance_days
       WHERE date >= coalesce((SELECT max(date) FROM insurance_days WHERE date <= $1), $1)
     ) days, generate_series(greatest(0, $1::date - date), next_date - date - 1) AS later
     ORDER BY 1`,
    [utcDay(nowMs - (HISTORY_DAYS - 1) * DAY_MS), utcDay(nowMs)],
  );

export const insuranceRoutes = ({ db, clock }) => [
  {
    method: "GET",
    path: "/insurance",
    summary: "Show the insurance fund's balance and its daily history",
    access: "public",
    response: Insurance,
    async handler() {
      const history = await selectHistory(db, clock.now());

      return { balance: history.at(-1)?.balance ?? 0n, history };
    },
  },
];
