import { z } from "zod";
import { input, output, paging } from "../../http/index.js";
import { Side, symbolInput } from "../markets/index.js";

const { decimal, id, time } = output;

const Mode = z.enum(["spot", "margin", "perp"]);
const OrderType = z.enum(["limit", "market", "stop", "trailing_stop"]);
const TimeInForce = z.enum(["gtc", "ioc", "post_only"]);

export const TriggerDirection = z.enum(["rising", "falling"]);

export const stateQuery = z.object({
  subaccountId: input.id,
  state: z
    .enum(["open", "closed"])
    .default("open")
    .describe("The open ones come in one page"),
  ...paging(),
});

export const rootedFields = { twoFactorCode: input.optionalCode };

export const triggerFields = {
  triggerPrice: input.positiveDecimal.nullish(),
  trailDelta: input.positiveDecimal.nullish(),
};

// Strict, because a misspelt `reduceOnly` would otherwise open a position.
export const NewOrder = z.strictObject({
  subaccountId: input.id,
  symbol: symbolInput,
  mode: Mode,
  side: Side,
  type: OrderType,
  quantity: input.positiveDecimal,
  price: input.positiveDecimal.nullish(),
  ...triggerFields,
  leverage: z.int().min(1).optional(),
  reduceOnly: z.boolean().optional(),
  timeInForce: TimeInForce.optional(),
});

export const Order = z
  .object({
    id,
    clientOrderId: z.string().nullable().describe("Its Idempotency-Key"),
    subaccountId: id,
    positionId: id
      .nullable()
      .describe("The position that it was made to close"),
    symbol: z.string(),
    mode: Mode,
    side: Side,
    type: OrderType,
    timeInForce: TimeInForce,
    price: decimal.nullable(),
    triggerPrice: decimal.nullable(),
    triggerDirection: TriggerDirection.nullable(),
    trailDelta: decimal.nullable().describe("In percent"),
    quantity: decimal,
    filledQty: decimal,
    averagePrice: decimal.nullable(),
    fee: decimal,
    leverage: z.int(),
    reduceOnly: z.boolean(),
    status: z.enum([
      "new",
      "triggered",
      "partially_filled",
      "filled",
      "cancelled",
      "rejected",
    ]),
    reasonCode: z.string().nullable(),
    reason: z.string().nullable(),
    origin: z.enum(["user", "close", "quote", "liquidation", "deleverage"]),
    createdAt: time,
    updatedAt: time,
    triggeredAt: time.nullable(),
  })
  .meta({ id: "Order" });

export const Fill = z
  .object({
    id,
    orderId: id,
    subaccountId: id,
    symbol: z.string(),
    mode: Mode,
    side: Side,
    liquidity: z.enum(["maker", "taker", "deleverage"]),
    price: decimal,
    qty: decimal,
    fee: decimal,
    feeAsset: z.string(),
    rebate: decimal.describe("Its value in USDT"),
    realizedPnl: decimal,
    ts: time,
  })
  .meta({ id: "Fill" });
