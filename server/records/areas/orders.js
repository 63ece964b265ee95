import {
  FORCED_ORIGINS,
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
const origin = oneOf([
  "user",
  "close",
  "conversion",
  "quote",
  ...FORCED_ORIGINS,
]);

const reasonOf = ({ reasonCode: code, reasonParams: params }) =>
  code && renderRefusal({ code, params, reason: code });

export const orders = describeTable("orders", {
  title: "Order",
  key: ["id"],
  shown: {
    id,
    clientOrderId: text
      .nullable()
      .describe("As it was placed with, or else its Idempotency-Key"),
    subaccountId: id,
    positionId: id
      .nullable()
      .describe("The position that it was made to close"),
    entryId: id
      .nullable()
      .describe("The order whose take-profit or stop-loss it is"),
    symbol: text,
    mode,
    side,
    type: oneOf(Object.keys(ORDER_TYPES)),
    timeInForce: oneOf(Object.keys(TIMES_IN_FORCE)),
    price: amount.nullable(),
    worstPrice: amount
      .nullable()
      .describe("The limit that it traded within, where that is not its price"),
    triggerPrice: amount.nullable(),
    triggerDirection: oneOf(TRIGGER_DIRECTIONS).nullable(),
    trailDelta: amount.nullable().describe("In percent"),
    peakPrice: amount
      .nullable()
      .describe("The best price that a trailing stop has seen"),
    takeProfit: amount.nullable(),
    stopLoss: amount.nullable(),
    quantity: amount,
    originalQuantity: amount
      .nullable()
      .describe("What it was placed for, if it has been cut down since"),
    filledQty: amount,
    filledNotional: amount.describe(
      "What its fills came to in USDT, before fees",
    ),
    fee: amount,
    leverage: integer,
    reduceOnly: flag,
    status: oneOf(ORDER_STATUSES),
    stage: oneOf(["queued", "trading", "fired", "retrying"])
      .nullable()
      .describe("Set while it waits outside the book for a turn to trade"),
    reasonCode: word.nullable(),
    reasonParams: json(z.record(z.string(), z.unknown())).nullable(),
    origin,
    createdAt: time,
    updatedAt: time,
    triggeredAt: time.nullable(),
  },
  kept: {
    priority: integer,
    hold: amount,
    loanHold: amount,
    armedPositionId: id,
  },
  derived: {
    averagePrice: averagePrice("filledNotional", "filledQty"),
    reason: derive(text.nullable(), reasonOf),
  },
});

export const cancelTimers = describeTable("cancelTimers", {
  title: "CancelTimer",
  key: ["subaccountId"],
  live: "cancel_at IS NOT NULL",
  shown: {
    subaccountId: id,
    cancelAt: time.nullable().describe("Null if it is disarmed"),
  },
});

export const trailingPeaks = describeTable("trailingPeaks", {
  key: ["symbol", "watch", "side", "depth"],
  live: "true",
  kept: {
    symbol: text,
    watch: word,
    side,
    depth: integer,
    sequence: integer,
    price: amount,
  },
});

export const pendingPrices = describeTable("pendingPrices", {
  key: ["symbol", "watch", "place"],
  live: "price IS NOT NULL",
  kept: {
    symbol: text,
    watch: word,
    place: integer,
    sequence: integer,
    price: amount,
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
    liquidity: oneOf([
      "maker",
      "taker",
      "takeover",
      "deleverage",
      "settlement",
    ]),
    origin: origin.describe("That of its order"),
    price: amount,
    qty: amount,
    fee: amount,
    feeAsset: text,
    rebate: amount.describe("Its value in USDT"),
    realizedPnl: amount,
    ts: time,
  },
  // Stored only with the order, from which the engine and readers add it.
  derived: {
    clientOrderId: derive(
      text.nullable(),
      (fill) => fill.clientOrderId ?? null,
    ),
  },
});
