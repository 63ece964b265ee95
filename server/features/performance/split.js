import { compare } from "@tare/rules";
import { z } from "zod";
import { groupBy } from "../../group-by.js";
import { output } from "../../http/index.js";
import { PeriodQuery } from "../../journal/index.js";
import { NO_MARKET } from "./booking.js";
import { selectResults } from "./valuing.js";

const { decimal } = output;

const Parts = z.object({
  pnlUsd: decimal.describe("The sum of the other five. A cost is negative"),
  tradingUsd: decimal.describe("From prices, realized or not"),
  feesUsd: decimal,
  fundingUsd: decimal,
  interestUsd: decimal,
  rewardsUsd: decimal,
});

const PART_NAMES = Object.keys(Parts.shape);

const PnlSplit = Parts.extend({
  markets: z.array(
    Parts.extend({
      symbol: z
        .string()
        .nullable()
        .describe("Null for rewards and withdrawal fees"),
    }),
  ),
  subaccounts: z.array(
    Parts.extend({
      subaccountId: output.id.nullable().describe("Null for the stake"),
    }),
  ),
}).meta({ id: "PnlSplit" });

const sumParts = (results) =>
  Object.fromEntries(
    PART_NAMES.map((name) => [
      name,
      results.reduce((sum, result) => sum + result[name], 0n),
    ]),
  );

/** The best first, and none that has nothing to show. */
const splitBy = (field, results) =>
  [...groupBy(results, (result) => result[field])]
    .map(([key, group]) => ({ [field]: key, ...sumParts(group) }))
    .filter((parts) => PART_NAMES.some((name) => parts[name] !== 0n))
    .sort((a, b) => compare(b.pnlUsd, a.pnlUsd) || compare(a[field], b[field]));

export const splitRoute = {
  path: "/portfolio/pnl",
  summary: "Split a period's PnL by source, by market and by subaccount",
  query: PeriodQuery,
  response: PnlSplit,

  async describe(context, books) {
    const subaccountIds = new Set(books.subaccountIds);
    const rows = await selectResults(context, books);

    const results = rows.map(({ accountId, symbol, ...parts }) => {
      const { pnlUsd, feesUsd, fundingUsd, interestUsd, rewardsUsd } = parts;

      return {
        tradingUsd: pnlUsd - feesUsd - fundingUsd - interestUsd - rewardsUsd,
        symbol: symbol === NO_MARKET ? null : symbol,
        subaccountId: subaccountIds.has(accountId) ? accountId : null,
        ...parts,
      };
    });

    return {
      ...sumParts(results),
      markets: splitBy("symbol", results),
      subaccounts: splitBy("subaccountId", results),
    };
  },
};
