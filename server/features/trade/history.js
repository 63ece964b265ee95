import { Refusal } from "@tare/rules";
import { z } from "zod";
import {
  idParams,
  input,
  output,
  paging,
  toList,
  toPage,
} from "../../http/index.js";
import { selectRecords } from "../../records/index.js";
import {
  Fill,
  Order,
  loadOwn,
  requireOwnSubaccount,
  stateQuery,
  withLatestPeaks,
} from "../../trading/index.js";

async function listOpenOrders(db, { subaccountId }) {
  const orders = await selectRecords(
    db,
    "orders",
    "WHERE subaccount_id = $1 AND is_open ORDER BY id DESC",
    [subaccountId],
  );

  return toList(await withLatestPeaks(db, orders));
}

// The cursor is the id of the last order shown.
async function listClosedOrders(db, { subaccountId, limit, cursor }) {
  const orders = await selectRecords(
    db,
    "orders",
    `WHERE NOT is_open AND subaccount_id = $1
       AND (updated_at, id) < (coalesce((SELECT updated_at FROM orders WHERE id = $2), 'infinity'), $2)
     ORDER BY updated_at DESC, id DESC LIMIT $3`,
    [subaccountId, cursor, limit + 1],
  );

  return toPage(orders, limit);
}

async function listFills(context, { caller, query }) {
  const { subaccountId, orderId, limit, cursor } = query;

  if (!subaccountId && !orderId)
    throw new Refusal(
      "invalid_request",
      { case: "whose_fills" },
      "subaccountId",
    );
  if (subaccountId) await requireOwnSubaccount(context, caller, subaccountId);
  if (orderId) await loadOwn(context, caller, "order", orderId);

  const fills = await selectRecords(
    context.db,
    "fills",
    `WHERE ${orderId ? "order_id" : "subaccount_id"} = $1 AND id < $2
     ORDER BY id DESC LIMIT $3`,
    [orderId ?? subaccountId, cursor, limit + 1],
  );

  return toPage(fills, limit);
}

export const historyRoutes = (context) => [
  {
    method: "GET",
    path: "/orders",
    summary:
      "List a subaccount's open orders, newest first, or its closed ones, the last to end first",
    access: "read",
    query: stateQuery,
    response: output.list(Order),
    async handler({ caller, query }) {
      await requireOwnSubaccount(context, caller, query.subaccountId);

      const list = query.state === "open" ? listOpenOrders : listClosedOrders;
      return list(context.db, query);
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
      ...paging(),
    }),
    response: output.list(Fill),
    handler: (call) => listFills(context, call),
  },
];
