import { z } from "zod";
import { idParams, input } from "../../http/index.js";
import {
  ClientOrderId,
  Order,
  confirmedFields,
  ifNotLive,
  loadOwn,
  rootedFields,
  submitTrade,
  triggerFields,
  upToDate,
} from "../../trading/index.js";
import { orderEnded } from "./cancelling.js";

// Strict, because a misspelt `reduceOnly` would otherwise open a position.
export const NewOrder = z.strictObject({
  subaccountId: input.id,
  symbol: input.symbol,
  mode: Order.shape.mode,
  side: Order.shape.side,
  type: Order.shape.type,
  quantity: input.positiveDecimal,
  price: input.positiveDecimal.nullish(),
  ...triggerFields,
  ...confirmedFields,
  takeProfit: input.positiveDecimal.nullish().describe("A trigger price"),
  stopLoss: input.positiveDecimal.nullish().describe("A trigger price"),
  leverage: z.int().min(1).optional(),
  reduceOnly: z.boolean().optional(),
  timeInForce: Order.shape.timeInForce.optional(),
  clientOrderId: ClientOrderId.optional().describe(
    "Unique among the subaccount's open orders. If left out, the Idempotency-Key",
  ),
});

// A literal that starts with a spread and then adds a field is ten times slower to make.
export const orderRequest = (order, { idempotencyKey }) => ({
  clientOrderId: idempotencyKey,
  ...order,
  hasOwnId: order.clientOrderId && true,
  twoFactorCode: undefined,
});

async function placeOrder(context, call) {
  const order = orderRequest(call.body, call);

  return upToDate(
    context,
    await submitTrade(context, call, "placeOrder", { order }),
  );
}

function amendOrder(context, call) {
  const { twoFactorCode, ...changes } = call.body;
  const orderId = call.params.id;

  async function refuseEnded() {
    throw orderEnded(await loadOwn(context, call.caller, "order", orderId));
  }

  return submitTrade(context, call, "amendOrder", {
    orderId,
    ...changes,
  }).catch(ifNotLive(refuseEnded));
}

export const placeRoutes = (context) => [
  {
    method: "POST",
    path: "/orders",
    op: "place",
    summary: "Place an order, and show it after matching",
    access: "trade",
    idempotent: true,
    body: z.compile(NewOrder.extend(rootedFields), { strict: true }),
    response: Order,
    handler: (call) => placeOrder(context, call),
  },
  {
    method: "PATCH",
    path: "/orders/{id}",
    op: "amend",
    summary: "Change an open order's price, quantity, trigger or trail",
    access: "trade",
    idempotent: true,
    params: idParams,
    body: z.strictObject({
      price: input.positiveDecimal.nullish(),
      quantity: input.positiveDecimal
        .nullish()
        .describe("The new total, with what is filled"),
      ...triggerFields,
      ...rootedFields,
    }),
    response: Order,
    handler: (call) => amendOrder(context, call),
  },
];
