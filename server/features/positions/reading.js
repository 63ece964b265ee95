import { idParams, output, toList, toPage } from "../../http/index.js";
import { selectRecords } from "../../records/index.js";
import {
  loadOwn,
  requireOwnSubaccount,
  stateQuery,
} from "../../trading/index.js";
import { loadReceipt } from "./receipt.js";
import { Liquidation, Position } from "./schemas.js";

async function listOpen(db, { subaccountId }) {
  const positions = await selectRecords(
    db,
    "positions",
    "WHERE subaccount_id = $1 AND closing_sequence IS NULL ORDER BY id DESC",
    [subaccountId],
  );

  return toList(positions);
}

async function listClosed(db, { subaccountId, limit, cursor }) {
  const positions = await selectRecords(
    db,
    "positions",
    `WHERE subaccount_id = $1 AND closing_sequence < $2
     ORDER BY closing_sequence DESC LIMIT $3`,
    [subaccountId, cursor, limit + 1],
  );

  return toPage(positions, limit, (position) => position.closingSequence);
}

export const readRoutes = (context) => [
  {
    method: "GET",
    path: "/positions",
    summary:
      "List a subaccount's open positions, or its closed and liquidated ones",
    access: "read",
    query: stateQuery,
    response: output.list(Position),
    async handler({ caller, query }) {
      await requireOwnSubaccount(context, caller, query.subaccountId);

      const list = query.state === "open" ? listOpen : listClosed;
      return list(context.db, query);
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
