import { Refusal } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import {
  Order,
  ifNotLive,
  loadOwn,
  submitAsCaller,
} from "../../trading/index.js";

export const orderEnded = ({ status }) =>
  new Refusal("order_not_open", { case: status });

/** The engine forgets an order that has ended. Cancelling twice succeeds all the same. */
export async function loadCancelled(context, caller, orderId) {
  const order = await loadOwn(context, caller, "order", orderId);
  if (order.status !== "cancelled") throw orderEnded(order);

  return order;
}

export const cancelRoutes = (context) => [
  {
    method: "DELETE",
    path: "/orders/{id}",
    summary: "Cancel an order",
    access: "trade",
    idempotent: true,
    params: idParams,
    response: Order,
    handler: (call) =>
      submitAsCaller(context, call, "cancelOrder", {
        orderId: call.params.id,
      }).catch(
        ifNotLive(() => loadCancelled(context, call.caller, call.params.id)),
      ),
  },
  {
    method: "DELETE",
    path: "/orders",
    summary: "Cancel all of a subaccount's orders, or those in one market",
    access: "trade",
    idempotent: true,
    query: z.strictObject({
      subaccountId: input.id,
      symbol: input.symbol.optional(),
      keepStops: z
        .stringbool()
        .optional()
        .describe("Spares the stops that protect a holding or a position"),
    }),
    response: output.list(Order),
    async handler(call) {
      const orders = await submitAsCaller(
        context,
        call,
        "cancelAllOrders",
        call.query,
      );

      return toList(orders);
    },
  },
];
