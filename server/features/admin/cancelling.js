import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { Order } from "../../trading/index.js";
import {
  findLiveSubaccounts,
  findUserId,
  UserPath,
} from "../../users/index.js";

async function cancelOrders({ db, engine }, userId, request) {
  const { orderId, subaccountId, ...filters } = request;
  if (orderId)
    return [await engine.submit({ type: "cancelOrder", userId, orderId })];

  // One after another, so that no batch has more to do than a user's own cancel-all.
  const orders = [];
  for (const { id } of await findLiveSubaccounts(db, userId, subaccountId)) {
    const command = { type: "cancelAllOrders", userId, subaccountId: id };
    orders.push(...(await engine.submit({ ...command, ...filters })));
  }
  return orders;
}

export const cancelRoute = (context) => ({
  method: "POST",
  path: "/admin/users/{user}/cancel-orders",
  summary: "Cancel one of a user's orders, or all that match, and tell them",
  access: "operator",
  roles: ["support", "compliance"],
  params: UserPath,
  body: z.strictObject({
    orderId: input.id.optional().describe("Only this one"),
    subaccountId: input.id.optional(),
    symbol: input.symbol.optional(),
    keepStops: z
      .boolean()
      .default(true)
      .describe("Spares the stops that protect a holding or a position"),
  }),
  response: output.list(Order),
  async handler({ params, body, commit }) {
    const userId = await findUserId(context.db, params.user);
    const orders = await cancelOrders(context, userId, body);

    return commit(async (tx) => {
      const notice = {
        userId,
        kind: "orders_cancelled_by_operator",
        topic: "risk",
        params: { orderCount: orders.length },
      };
      if (orders.length > 0) await context.notices.send(notice, tx);

      return toList(orders);
    });
  },
});
