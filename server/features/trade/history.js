import { Refusal } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList, toPage } from "../../http/index.js";
import { selectRecords } from "../../records/index.js";
import {
  ClientOrderId,
  EndedStatus,
  Fill,
  Order,
  historyQuery,
  loadOwn,
  matching,
  pageOfHistory,
  requireOwnSubaccount,
  selectOpen,
  stateQuery,
  withLatestPeaks,
} from "../../trading/index.js";

async function listOpenOrders(db, query) {
  const orders = await selectOpen(db, "orders", query.subaccountId);

  return toList(await withLatestPeaks(db, orders.filter(matching(query))));
}

/** An id may have been used very often. The other filters thin a page out, so that none reads more than a page. */
async function listByClientId(db, query) {
  const { subaccountId, clientOrderId, state, limit, cursor } = query;
  const named = "subaccount_id = $1 AND client_order_id = $2 AND id < $3";

  const orders = await selectRecords(
    db,
    "orders",
    `WHERE id = ANY(ARRAY(
       SELECT id FROM orders WHERE $5 AND is_open AND ${named}
       UNION ALL
       (SELECT id FROM orders WHERE $6 AND NOT is_open AND ${named} ORDER BY id DESC LIMIT $4)
     ))
     ORDER BY id DESC LIMIT $4`,
    [
      subaccountId,
      clientOrderId,
      cursor[1],
      limit + 1,
      state !== "closed",
      state !== "open",
    ],
  );
  const { items, next } = toPage(orders, limit, ({ id }) => [0, id]);

  return {
    items: await withLatestPeaks(db, items.filter(matching(query))),
    next,
  };
}

async function withClientOrderIds(db, fills) {
  const orders = await db.rows(
    "SELECT id, client_order_id FROM orders WHERE id = ANY($1)",
    [fills.map(({ orderId }) => orderId)],
  );
  const byId = new Map(orders.map((order) => [order.id, order.clientOrderId]));

  return fills.map((fill) => ({
    ...fill,
    clientOrderId: byId.get(fill.orderId),
  }));
}

async function listFills(context, { caller, query }) {
  const { subaccountId, orderId } = query;

  if (!subaccountId && !orderId)
    throw new Refusal(
      "invalid_request",
      { case: "whose_fills" },
      "subaccountId",
    );
  if (subaccountId) await requireOwnSubaccount(context, caller, subaccountId);
  if (orderId) await loadOwn(context, caller, "order", orderId);

  const { items, next } = await pageOfHistory(context.db, "fills", query);

  return { items: await withClientOrderIds(context.db, items), next };
}

export const historyRoutes = (context) => [
  {
    method: "GET",
    path: "/orders",
    summary:
      "List a subaccount's open orders, newest first, or its closed ones, the last to end first",
    access: "read",
    query: stateQuery("orders").extend({
      clientOrderId: ClientOrderId.optional().describe(
        "Without a state, finds open and closed orders alike, newest first",
      ),
      status: EndedStatus.optional().describe(
        "Only the closed orders that ended this way",
      ),
    }),
    response: output.list(Order),
    async handler({ caller, query }) {
      await requireOwnSubaccount(context, caller, query.subaccountId);
      if (query.clientOrderId) return listByClientId(context.db, query);

      const { status, state = status ? "closed" : "open" } = query;
      return state === "closed"
        ? pageOfHistory(context.db, "orders", query)
        : listOpenOrders(context.db, query);
    },
  },
  {
    method: "GET",
    path: "/orders/{id}",
    summary: "Show an order",
    access: "read",
    params: idParams,
    response: Order,
    async handler({ caller, params }) {
      const order = await loadOwn(context, caller, "order", params.id);

      return (await withLatestPeaks(context.db, [order]))[0];
    },
  },
  {
    method: "GET",
    path: "/fills",
    summary: "List the fills of a subaccount or of one order, newest first",
    access: "read",
    query: z.object({
      subaccountId: input.id.optional(),
      orderId: input.id.optional(),
      ...historyQuery("fills"),
    }),
    response: output.list(Fill),
    handler: (call) => listFills(context, call),
  },
];
