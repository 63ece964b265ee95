import { z } from "zod";
import { output } from "../../http/index.js";
import { TABLES } from "../../records/index.js";
import { IndexSource } from "../../users/index.js";

export const Position = TABLES.positions.schema;

const { symbol, mode, side } = Position.shape;

export const Liquidation = TABLES.liquidations.schema
  .extend({
    symbol,
    mode,
    side,
    indexSources: z.array(IndexSource.extend({ publishedAt: output.time })),
    fills: z.array(TABLES.fills.schema),
  })
  .meta({
    id: "Liquidation",
    description: "margin = tradingLoss + toInsurance + takenOverMargin",
  });

export const FundingPayment = z
  .object({
    id: output.id,
    paid: output.decimal.describe("In USDT. Negative if it was received"),
    createdAt: output.time,
  })
  .meta({ id: "FundingPayment" });
