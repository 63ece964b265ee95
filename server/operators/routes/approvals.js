import { notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import {
  holdsRole,
  idParams,
  output,
  paging,
  ROLES,
  toPage,
} from "../../http/index.js";
import { Approval, carryOut, voidOrphans } from "../approvals.js";

/** Two operators may be one person if either, or a third, may know the credentials of both. */
const isIndependent = (caller, { party }) =>
  !caller.party.some((name) => party.includes(name));

const shownTo = (caller) => (approval) => ({
  ...approval,
  mayApprove: approval.status === "waiting" && isIndependent(caller, approval),
});

async function listApprovals(db, { caller, query: { status, limit, cursor } }) {
  const rows = await db.rows(
    `SELECT * FROM approvals
     WHERE ($1::text IS NULL OR status = $1) AND array_append(roles, 'owner') && $2 AND id < $3
     ORDER BY id DESC LIMIT $4`,
    [status, caller.roles, cursor, limit + 1],
  );
  return toPage(rows.map(shownTo(caller)), limit);
}

async function findApproval(db, { caller, params }) {
  const approval = await db.row("SELECT * FROM approvals WHERE id = $1", [
    params.id,
  ]);
  if (!approval || !holdsRole(caller, approval.roles))
    throw notFound("approval");

  return shownTo(caller)(approval);
}

async function decide(context, { caller, params }, status) {
  const { db, clock } = context;
  await voidOrphans(context, db);

  const decided = await db.row(
    "UPDATE approvals SET status = $2, decided_by = $3, decided_at = $4 WHERE id = $1 AND status = 'waiting' RETURNING *",
    [params.id, status, caller.operator, new Date(clock.now())],
  );
  if (!decided) throw new Refusal("approval_ended");
  return decided;
}

export function approvalRoutes(context) {
  const { db } = context;

  const decision = (act) => ({
    method: "POST",
    access: "operator",
    roles: ROLES,
    params: idParams,
    response: Approval,
    async handler(call) {
      await act(call, await findApproval(db, call));
      return findApproval(db, call);
    },
  });

  return [
    {
      method: "GET",
      path: "/admin/approvals",
      summary:
        "List the requests for a second operator that your roles cover, newest first",
      access: "operator",
      roles: ROLES,
      polled: true,
      query: z.object({
        status: Approval.shape.status.optional(),
        ...paging(),
      }),
      response: output.list(Approval),
      handler: (call) => listApprovals(db, call),
    },
    {
      path: "/admin/approvals/{id}/approve",
      summary: "Approve another operator's request, and carry it out",
      ...decision(async (call, approval) => {
        if (!isIndependent(call.caller, approval))
          throw new Refusal("forbidden", { case: "own_request" });

        await carryOut(context, await decide(context, call, "approved"));
      }),
    },
    {
      path: "/admin/approvals/{id}/reject",
      summary: "Reject a request, or withdraw your own",
      ...decision((call, { makerId }) =>
        decide(
          context,
          call,
          makerId === call.caller.operatorId ? "withdrawn" : "rejected",
        ),
      ),
    },
  ];
}
