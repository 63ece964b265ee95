import { POSITION_MODES, fundingPayment, unrealizedPnl } from "@tare/rules";
import { describeTable } from "../table.js";
import {
  amount,
  averagePrice,
  derive,
  flag,
  id,
  integer,
  oneOf,
  text,
  time,
} from "../types.js";

const markOf = ({ symbol }, { markets }) => markets.prices(symbol).markPrice;

function pnlAtMark(position, context) {
  const markPrice = markOf(position, context);

  return markPrice === null ? 0n : unrealizedPnl(position, markPrice);
}

function nextFunding(position, { markets }) {
  const { markPrice, fundingRate } = markets.prices(position.symbol);
  if (position.size === 0n || markPrice === null || fundingRate === null)
    return null;

  return fundingPayment(position, markPrice, fundingRate);
}

export const positions = describeTable("positions", {
  title: "Position",
  key: ["id"],
  live: "closing_sequence IS NULL",
  shown: {
    id,
    subaccountId: id,
    symbol: text,
    mode: oneOf(POSITION_MODES),
    side: oneOf(["long", "short"]),
    size: amount,
    cost: amount,
    entryPrice: amount.describe(
      "Of what is open; once closed, of all its fills",
    ),
    margin: amount,
    postedMargin: amount.describe("What its fills posted of the margin"),
    leverage: integer.describe("cost ÷ postedMargin"),
    liquidationPrice: amount.nullable(),
    loan: amount.describe("USDT for a margin long, the base asset for a short"),
    closedSize: amount,
    realizedPnl: amount,
    feesPaid: amount,
    fundingPaid: amount.describe("Negative if more was received"),
    interestPaid: amount,
    status: oneOf(["open", "closed", "liquidated"]),
    createdAt: time,
    updatedAt: time,
  },
  kept: {
    openedCost: amount,
    closedNotional: amount,
    earlierResult: amount,
    warned: flag,
    closingSequence: integer,
    carriedTo: time,
    changedSequence: integer,
    afterGap: flag,
  },
  derived: {
    markPrice: derive(amount.nullable(), markOf),
    unrealizedPnl: derive(amount, pnlAtMark),
    nextFundingPayment: derive(
      amount
        .nullable()
        .describe("At the present rate. Negative if it will be received"),
      nextFunding,
    ),
    exitPrice: averagePrice("closedNotional", "closedSize"),
  },
});
