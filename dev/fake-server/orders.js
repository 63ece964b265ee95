import { ORDER } from "./fixtures/trading.js";
import { listOf } from "./fixtures/common.js";

/** Orders rest until they are cancelled; nothing matches. */
export function createOrderRoutes() {
  const orders = [];
  const find = (id) => orders.find((order) => order.id === id) ?? { ...ORDER };

  return {
    "POST /orders": ({ body, idempotencyKey = null }) => {
      const { twoFactorCode, ...terms } = body;
      const id = String(orders.length + 1);
      orders.unshift({ ...ORDER, ...terms, id, clientOrderId: idempotencyKey });
      return orders[0];
    },

    "GET /orders": ({ query }) => {
      const status = query.state === "closed" ? "cancelled" : "new";
      return listOf(...orders.filter((order) => order.status === status));
    },

    "GET /orders/:id": ({ params }) => find(params.id),
    "DELETE /orders/:id": ({ params }) =>
      Object.assign(find(params.id), { status: "cancelled" }),
  };
}
