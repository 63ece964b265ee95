import { Refusal } from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import { selectRecords } from "../../records/index.js";
import {
  Fill,
  Order,
  historyQuery,
  loadOwn,
  matching,
  pageOfHistory,
  requireOwnSubaccount,
  stateQuery,
  withLatestPeaks,
} from "../../trading/index.js";

async function listOpenOrders(db, query) {
  const orders = await selectRecords(
    db,
    "orders",
    "WHERE subaccount_id = $1 AND is_open ORDER BY id DESC",
    [query.subaccountId],
  );

  return toList(await withLatestPeaks(db, orders.filter(matching(query))));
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

  return pageOfHistory(context.db, "fills", query);
}

export const historyRoutes = (context) => [
  {
    method: "GET",
    path: "/orders",
    summary:
      "List a subaccount's open orders, newest first, or its closed ones, the last to end first",
    access: "read",
    query: stateQuery("orders"),
    response: output.list(Order),
    async handler({ caller, query }) {
      await requireOwnSubaccount(context, caller, query.subaccountId);

      return query.state === "open"
        ? listOpenOrders(context.db, query)
        : pageOfHistory(context.db, "orders", query);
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
