import { z } from "zod";
import { output } from "../../http/index.js";
import { Fill } from "../trade/index.js";

const { decimal, id, time } = output;

const sharedFields = {
  symbol: z.string(),
  mode: z.enum(["margin", "perp"]),
  side: z.enum(["long", "short"]),
  size: decimal,
  entryPrice: decimal,
  margin: decimal,
  liquidationPrice: decimal.nullable(),
  createdAt: time,
};

export const Position = z
  .object({
    id,
    subaccountId: id,
    ...sharedFields,
    cost: decimal,
    postedMargin: decimal,
    leverage: z.int(),
    loan: decimal.describe(
      "USDT for a margin long, the base asset for a short",
    ),
    markPrice: decimal.nullable(),
    unrealizedPnl: decimal,
    realizedPnl: decimal,
    closedSize: decimal,
    exitPrice: decimal.nullable(),
    feesPaid: decimal,
    fundingPaid: decimal.describe("Negative if more was received"),
    interestPaid: decimal,
    status: z.enum(["open", "closed", "liquidated"]),
    updatedAt: time,
  })
  .meta({ id: "Position" });

export const Liquidation = z
  .object({
    positionId: id,
    orderId: id,
    ...sharedFields,
    markPrice: decimal,
    indexPrice: decimal,
    indexSources: z.array(z.object({ price: decimal, publishedAt: time })),
    tradingLoss: decimal,
    toInsurance: decimal.describe("Negative if insurance paid a shortfall"),
    takenOverSize: decimal,
    takenOverMargin: decimal,
    fills: z.array(Fill),
  })
  .meta({
    id: "Liquidation",
    description: "margin = tradingLoss + toInsurance + takenOverMargin",
  });
