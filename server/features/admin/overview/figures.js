import { DAY_MS, Refusal, utcDay } from "@tare/rules";
import { z } from "zod";
import { input, output, ROLES, toList } from "../../../http/index.js";

const USUAL_DAYS = 30;
const MOST_DAYS = 1000;

const { decimal } = output;

const trading = {
  volume: decimal.describe("In USDT, as are the other amounts"),
  trades: z.int(),
  tradingFees: decimal,
  interest: decimal,
  rebates: decimal.describe("Earned by stakers; not taken off the revenue"),
  revenue: decimal.describe("Fees and interest"),
};

const DayFigures = z.object({
  date: output.day,
  ...trading,
  withdrawalFees: decimal,
  traders: z.int().describe("Users with a fill"),
  signUps: z.int().nullable().describe("Null for one market"),
  users: z.int().nullable().describe("All who had signed up by then"),
});

const MarketFigures = z.object({
  symbol: z.string(),
  ...trading,
  peakTraders: z.int().describe("On the day with the most"),
});

const day = input.day.refine((date) => Date.parse(date) >= 0, "day");
const Period = z.object({
  from: day.optional().describe(`By default, ${USUAL_DAYS} days are shown`),
  to: day.optional().describe("Included; today by default"),
});

const sum = (figure) => `coalesce(sum(${figure}), 0)`;
const TRADING_SUMS = `
  ${sum("volume")} AS volume, ${sum("trades")}::bigint AS trades, ${sum("trading_fees")} AS trading_fees,
  ${sum("interest")} AS interest, ${sum("rebates")} AS rebates,
  ${sum("trading_fees + interest + withdrawal_fees")} AS revenue`;

function daysOf({ clock }, { from, to = utcDay(clock.now()) }) {
  const first = from ?? utcDay(Date.parse(to) - (USUAL_DAYS - 1) * DAY_MS);
  const refuse = (params) =>
    new Refusal("invalid_request", { ...params, field: "to" }, "to");

  if (first > to) throw refuse({ case: "before_first_day" });
  if (Date.parse(to) - Date.parse(first) >= MOST_DAYS * DAY_MS)
    throw refuse({ case: "too_many_days", limit: MOST_DAYS });

  return [first, to];
}

const selectDays = (db, days, symbol = null) =>
  db.rows(
    `SELECT days.date, ${TRADING_SUMS}, ${sum("withdrawal_fees")} AS withdrawal_fees,
       coalesce(sum(traders) FILTER (WHERE symbol = coalesce($3, '')), 0) AS traders,
       CASE WHEN $3 IS NULL THEN ${sum("sign_ups")} END AS sign_ups,
       CASE WHEN $3 IS NULL THEN
         (SELECT ${sum("sign_ups")} FROM day_figures WHERE symbol = '' AND date < $1)
           + (sum(${sum("sign_ups")}) OVER (ORDER BY days.date))::bigint
       END AS users
     FROM (SELECT $1::date + generate_series(0, $2::date - $1::date) AS date) AS days
     LEFT JOIN (SELECT * FROM day_figures WHERE date BETWEEN $1 AND $2 AND symbol = coalesce($3::text, symbol)) AS figures
       USING (date)
     GROUP BY days.date ORDER BY days.date`,
    [...days, symbol],
  );

const selectMarkets = (db, days) =>
  db.rows(
    `SELECT symbol, ${TRADING_SUMS}, max(traders) AS peak_traders FROM day_figures
     WHERE date BETWEEN $1 AND $2 AND symbol <> ''
     GROUP BY symbol ORDER BY sum(volume) DESC, symbol`,
    days,
  );

export const figureRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/figures",
    summary:
      "List volume, revenue and users by UTC day, of one market or of all",
    access: "operator",
    roles: ROLES,
    polled: true,
    query: Period.extend({ symbol: input.symbol.optional() }),
    response: output.list(DayFigures),
    async handler({ query }) {
      if (query.symbol) context.markets.find(query.symbol);

      const days = daysOf(context, query);
      return toList(await selectDays(context.db, days, query.symbol));
    },
  },
  {
    method: "GET",
    path: "/admin/figures/markets",
    summary: "List the markets' volume and revenue in a period, largest first",
    access: "operator",
    roles: ROLES,
    polled: true,
    query: Period,
    response: output.list(MarketFigures),
    handler: async ({ query }) =>
      toList(await selectMarkets(context.db, daysOf(context, query))),
  },
];
