import { describeTable } from "../table.js";
import { amount, derive, id, text, time, uuid } from "../types.js";

export const conversions = describeTable("conversions", {
  title: "Conversion",
  shown: {
    id,
    subaccountId: id,
    spent: amount.describe("Of `from`"),
    received: amount.describe("Of `to`, after fees"),
    leftover: amount.describe("USDT from the sale that bought no whole lot"),
    fee: amount.describe("In USDT"),
    sellOrderId: id.nullable(),
    buyOrderId: id.nullable(),
    recurringBuyId: id.nullable(),
    createdAt: time,
  },
  kept: { userId: uuid, fromAsset: text, toAsset: text },
  derived: {
    from: derive(text, ({ fromAsset }) => fromAsset),
    to: derive(text, ({ toAsset }) => toAsset),
  },
});
