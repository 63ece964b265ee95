import { z } from "zod";
import { describeTable } from "../table.js";
import { amount, id, json, time } from "../types.js";

export const liquidations = describeTable("liquidations", {
  shown: {
    positionId: id,
    orderId: id,
    size: amount,
    entryPrice: amount,
    margin: amount,
    liquidationPrice: amount.nullable(),
    markPrice: amount,
    indexPrice: amount,
    indexSources: json(z.array(z.object({ price: amount, publishedAt: time }))),
    tradingLoss: amount,
    toInsurance: amount.describe("Negative if insurance paid a shortfall"),
    takenOverSize: amount,
    takenOverMargin: amount,
    createdAt: time,
  },
});
