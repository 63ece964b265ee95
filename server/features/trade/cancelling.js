import { MINUTE_MS, Refusal, SECOND_MS } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import { TABLES } from "../../records/index.js";
import {
  ClientOrderId,
  Order,
  ifNotLive,
  loadOwn,
  submitAsCaller,
} from "../../trading/index.js";

const MIN_TIMEOUT_MS = SECOND_MS;
const MAX_TIMEOUT_MS = 10 * MINUTE_MS;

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
    op: "cancel",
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
    op: "cancelAll",
    summary:
      "Cancel all of a subaccount's orders, or those of one market or client id",
    access: "trade",
    idempotent: true,
    query: z.strictObject({
      subaccountId: input.id,
      symbol: input.symbol.optional(),
      clientOrderId: ClientOrderId.optional(),
      keepStops: z
        .union([z.boolean(), z.stringbool()], "boolean")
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
  {
    method: "POST",
    path: "/orders/cancel-after",
    op: "cancelAfter",
    summary:
      "Arm the dead man's switch: cancel all but protective stops unless called again in time",
    access: "trade",
    idempotent: true,
    body: z.strictObject({
      subaccountId: input.id,
      timeoutMs: z
        .int()
        .min(0)
        .max(MAX_TIMEOUT_MS)
        .refine((ms) => ms === 0 || ms >= MIN_TIMEOUT_MS, {
          error: "at_least",
          params: { bound: MIN_TIMEOUT_MS },
        })
        .describe(`At least ${MIN_TIMEOUT_MS}, or 0 to disarm`),
    }),
    response: TABLES.cancelTimers.schema,
    handler: (call) => submitAsCaller(context, call, "cancelAfter", call.body),
  },
];
