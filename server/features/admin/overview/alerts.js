import { notFound } from "@tare/rules";
import { z } from "zod";
import {
  idParams,
  output,
  paging,
  ROLES,
  toPage,
} from "../../../http/index.js";

const OperatorAlert = z
  .object({
    id: output.id,
    kind: z.string(),
    subject: z.string(),
    text: z.string(),
    count: z.int().describe("A lasting condition counts once a minute"),
    firstAt: output.time,
    lastAt: output.time,
    closedAt: output.time.nullable(),
    closedBy: z.string().nullable(),
  })
  .meta({ id: "OperatorAlert" });

async function listAlerts(db, { state, cursor, limit }) {
  const alerts = await db.rows(
    `SELECT * FROM operator_alerts WHERE closed_at IS ${state === "open" ? "NULL" : "NOT NULL"} AND id < $1
     ORDER BY id DESC LIMIT $2`,
    [cursor, limit + 1],
  );
  return toPage(alerts, limit);
}

/** Whoever closed it first stays named. */
async function closeAlert({ clock }, tx, id, { operator }) {
  const alert = await tx.row(
    `UPDATE operator_alerts SET closed_at = coalesce(closed_at, $2), closed_by = coalesce(closed_by, $3)
     WHERE id = $1 RETURNING *`,
    [id, new Date(clock.now()), operator],
  );
  if (!alert) throw notFound("operator alert");

  return alert;
}

export const alertRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/alerts",
    summary: "List the open alerts, or the closed ones, newest first",
    access: "operator",
    roles: ROLES,
    polled: true,
    query: z.object({
      state: z.enum(["open", "closed"]).default("open"),
      ...paging(),
    }),
    response: output.list(OperatorAlert),
    handler: ({ query }) => listAlerts(context.db, query),
  },
  {
    method: "POST",
    path: "/admin/alerts/{id}/close",
    summary: "Close an alert; a condition that lasts opens a new one",
    access: "operator",
    roles: ROLES,
    params: idParams,
    response: OperatorAlert,
    handler: ({ caller, params, commit }) =>
      commit((tx) => closeAlert(context, tx, params.id, caller)),
  },
];
