import { idParams, output, toList } from "../../http/index.js";
import {
  loadOwn,
  matching,
  pageOfHistory,
  requireOwnSubaccount,
  selectOpen,
  stateQuery,
} from "../../trading/index.js";
import { loadReceipt } from "./receipt.js";
import { Liquidation, Position } from "./schemas.js";

async function listOpen(db, query) {
  const positions = await selectOpen(db, "positions", query.subaccountId);

  return toList(positions.filter(matching(query)));
}

export const readRoutes = (context) => [
  {
    method: "GET",
    path: "/positions",
    summary:
      "List a subaccount's open positions, or its closed and liquidated ones",
    access: "read",
    query: stateQuery("positions"),
    response: output.list(Position),
    async handler({ caller, query }) {
      await requireOwnSubaccount(context, caller, query.subaccountId);

      return query.state === "closed"
        ? pageOfHistory(context.db, "positions", query)
        : listOpen(context.db, query);
    },
  },
  {
    method: "GET",
    path: "/positions/{id}",
    summary: "Show a position",
    access: "read",
    params: idParams,
    response: Position,
    handler: ({ caller, params }) =>
      loadOwn(context, caller, "position", params.id),
  },
  {
    method: "GET",
    path: "/positions/{id}/liquidation",
    summary: "Show why a position was liquidated and where its margin went",
    access: "read",
    params: idParams,
    response: Liquidation,
    async handler({ caller, params }) {
      const { id } = await loadOwn(context, caller, "position", params.id);

      return loadReceipt(context.db, id);
    },
  },
];
