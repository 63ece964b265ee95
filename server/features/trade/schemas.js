import { z } from "zod";
import { input, paging } from "../../http/index.js";
import { TABLES } from "../../records/index.js";
import { symbolInput } from "../markets/index.js";

export const Order = TABLES.orders.schema;
export const Fill = TABLES.fills.schema;

export const TriggerDirection = Order.shape.triggerDirection.unwrap();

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
  mode: Order.shape.mode,
  side: Order.shape.side,
  type: Order.shape.type,
  quantity: input.positiveDecimal,
  price: input.positiveDecimal.nullish(),
  ...triggerFields,
  leverage: z.int().min(1).optional(),
  reduceOnly: z.boolean().optional(),
  timeInForce: Order.shape.timeInForce.optional(),
});
