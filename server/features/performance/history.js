import { max, min } from "@tare/rules";
import { z } from "zod";
import { output, pageSize, paging, toPage } from "../../http/index.js";
import { PeriodQuery } from "../../journal/index.js";
import { addDays } from "./holding-days.js";
import { selectDays } from "./valuing.js";

const MAX_DAYS = 5000;

const { decimal } = output;

const PortfolioDay = z
  .object({
    date: output.day,
    totalUsd: decimal.describe("At the day's end, or now"),
    netDepositsUsd: decimal.describe("Each at the price of its moment"),
    pnlUsd: decimal.describe("The change in value, less net deposits"),
    depositsUsd: decimal.describe("All that came in"),
    estimated: z
      .boolean()
      .describe("The exchange was down at its end, so the last prices stand"),
  })
  .meta({ id: "PortfolioDay" });

export const historyRoute = {
  path: "/portfolio/history",
  summary: "List each UTC day's value, net deposits and PnL, newest first",
  query: PeriodQuery.safeExtend({
    ...paging({ position: z.iso.date().regex(/^[1-9]/), start: "9999-12-31" }),
    limit: pageSize(MAX_DAYS).default(MAX_DAYS),
  }),
  response: output.list(PortfolioDay).extend({
    unknownBefore: output.day
      .nullable()
      .describe("If the account is older than the exchange's record of prices"),
  }),

  async describe(context, books, { cursor, limit }) {
    const to = min(books.to, addDays(cursor, -1));
    const from = max(books.from, addDays(to, -limit));
    const days = await selectDays(context, { ...books, from, to });
    const items = days.slice(1).map((day, dayBefore) => ({
      pnlUsd: day.totalUsd - days[dayBefore].totalUsd - day.netDepositsUsd,
      depositsUsd: day.deposited + (books.isWholeUser ? 0n : day.movedIn),
      ...day,
    }));

    return {
      ...toPage(items.reverse(), limit, ({ date }) => date),
      unknownBefore: books.unknownBefore,
    };
  },
};
