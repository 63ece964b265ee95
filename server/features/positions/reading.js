import { z } from "zod";
import { idParams, output, paging, toList, toPage } from "../../http/index.js";
import { selectRecords } from "../../records/index.js";
import {
  loadOwn,
  matching,
  pageOfHistory,
  requireOwnSubaccount,
  stateQuery,
} from "../../trading/index.js";
import { loadReceipt } from "./receipt.js";
import { FundingPayment, Liquidation, Position } from "./schemas.js";

export const selectOpenPositions = (db, subaccountId) =>
  selectRecords(
    db,
    "positions",
    "WHERE subaccount_id = $1 AND closing_sequence IS NULL ORDER BY id DESC",
    [subaccountId],
  );

async function listOpen(db, query) {
  const positions = await selectOpenPositions(db, query.subaccountId);

  return toList(positions.filter(matching(query)));
}

async function listFunding(db, positionId, { limit, cursor }) {
  const payments = await db.rows(
    `SELECT id, created_at, CASE from_account_id WHEN $1 THEN amount ELSE -amount END AS paid FROM ledger
     WHERE cause = 'funding' AND reference_id = $1 AND id < $2
     ORDER BY id DESC LIMIT $3`,
    [positionId, cursor, limit + 1],
  );

  return toPage(payments, limit);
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
    path: "/positions/{id}/funding",
    summary: "List a position's funding payments, newest first",
    access: "read",
    params: idParams,
    query: z.object(paging()),
    response: output.list(FundingPayment),
    async handler({ caller, params, query }) {
      const { id } = await loadOwn(context, caller, "position", params.id);

      return listFunding(context.db, id, query);
    },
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
