import { z } from "zod";
import { TABLES } from "../../records/index.js";

export const Position = TABLES.positions.schema;

const { symbol, mode, side } = Position.shape;

export const Liquidation = TABLES.liquidations.schema
  .extend({ symbol, mode, side, fills: z.array(TABLES.fills.schema) })
  .meta({
    id: "Liquidation",
    description: "margin = tradingLoss + toInsurance + takenOverMargin",
  });
