import { describeTable } from "../table.js";
import {
  amount,
  averagePrice,
  flag,
  id,
  integer,
  oneOf,
  text,
  time,
  word,
} from "../types.js";

const mode = oneOf(["spot", "margin", "perp"]);
const side = oneOf(["buy", "sell"]);

export const orders = describeTable("orders", {
  title: "Order",
  key: ["id"],
  shown: {
    id,
    clientOrderId: text.nullable().describe("Its Idempotency-Key"),
    subaccountId: id,
    positionId: id
      .nullable()
      .describe("The position that it was made to close"),
    symbol: text,
    mode,
    side,
    type: oneOf(["limit", "market", "stop", "trailing_stop"]),
    timeInForce: oneOf(["gtc", "ioc", "post_only"]),
    price: amount.nullable(),
    triggerPrice: amount.nullable(),
    triggerDirection: oneOf(["rising", "falling"]).nullable(),
    trailDelta: amount.nullable().describe("In percent"),
    quantity: amount,
    filledQty: amount,
    fee: amount,
    leverage: integer,
    reduceOnly: flag,
    status: oneOf([
      "new",
      "triggered",
      "partially_filled",
      "filled",
      "cancelled",
      "rejected",
    ]),
    reasonCode: word.nullable(),
    reason: text.nullable(),
    origin: oneOf(["user", "close", "quote", "liquidation", "deleverage"]),
    createdAt: time,
    updatedAt: time,
    triggeredAt: time.nullable(),
  },
  kept: {
    priority: integer,
    peakPrice: amount,
    filledNotional: amount,
    hold: amount,
    loanHold: amount,
  },
  derived: {
    averagePrice: averagePrice("filledNotional", "filledQty"),
  },
});

export const fills = describeTable("fills", {
  title: "Fill",
  shown: {
    id,
    orderId: id,
    subaccountId: id,
    symbol: text,
    mode,
    side,
    liquidity: oneOf(["maker", "taker", "deleverage"]),
    price: amount,
    qty: amount,
    fee: amount,
    feeAsset: text,
    rebate: amount.describe("Its value in USDT"),
    realizedPnl: amount,
    ts: time,
  },
});
