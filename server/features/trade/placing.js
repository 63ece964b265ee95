import { z } from "zod";
import { idParams } from "../../http/index.js";
import { orderEnded } from "./cancelling.js";
import { ifNotLive, submitTrade } from "./commands.js";
import { loadOwn } from "./ownership.js";
import { NewOrder, Order, rootedFields, triggerFields } from "./schemas.js";

// A literal that starts with a spread and then adds a field is ten times slower to make.
export const orderRequest = (order, { idempotencyKey }) => ({
  clientOrderId: idempotencyKey,
  ...order,
  twoFactorCode: undefined,
});

function placeOrder(context, call) {
  const order = orderRequest(call.body, call);

  return submitTrade(context, call, "placeOrder", { order });
}

function editStop(context, call) {
  const { triggerPrice, trailDelta } = call.body;
  const orderId = call.params.id;

  async function refuseEnded() {
    throw orderEnded(await loadOwn(context, call.caller, "order", orderId));
  }

  return submitTrade(context, call, "editStop", {
    orderId,
    triggerPrice,
    trailDelta,
  }).catch(ifNotLive(refuseEnded));
}

export const placeRoutes = (context) => [
  {
    method: "POST",
    path: "/orders",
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
    summary: "Change a waiting stop's trigger or trail",
    access: "trade",
    params: idParams,
    body: z.strictObject({ ...triggerFields, ...rootedFields }),
    response: Order,
    handler: (call) => editStop(context, call),
  },
];
