import {
  MODE_NAMES,
  ORDER_STATUSES,
  ORDER_TYPES,
  TIMES_IN_FORCE,
  TRIGGER_DIRECTIONS,
  renderRefusal,
} from "@tare/rules";
import { z } from "zod";
import { describeTable } from "../table.js";
import {
  amount,
  averagePrice,
  derive,
  flag,
  id,
  integer,
  json,
  oneOf,
  text,
  time,
  word,
} from "../types.js";

const mode = oneOf(MODE_NAMES);
const side = oneOf(["buy", "sell"]);
const origin = oneOf(["user", "close", "quote", "liquidation", "deleverage"]);

const reasonOf = ({ reasonCode: code, reasonParams: params }) =>
  code && renderRefusal({ code, params, reason: code });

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
    type: oneOf(Object.keys(ORDER_TYPES)),
    timeInForce: oneOf(Object.keys(TIMES_IN_FORCE)),
    price: amount.nullable(),
    triggerPrice: amount.nullable(),
    triggerDirection: oneOf(TRIGGER_DIRECTIONS).nullable(),
    trailDelta: amount.nullable().describe("In percent"),
    quantity: amount,
    filledQty: amount,
    fee: amount,
    leverage: integer,
    reduceOnly: flag,
    status: oneOf(ORDER_STATUSES),
    reasonCode: word.nullable(),
    reasonParams: json(z.record(z.string(), z.unknown())).nullable(),
    origin,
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
    reason: derive(text.nullable(), reasonOf),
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
    origin: origin.describe("That of its order"),
    price: amount,
    qty: amount,
    fee: amount,
    feeAsset: text,
    rebate: amount.describe("Its value in USDT"),
    realizedPnl: amount,
    ts: time,
  },
});
