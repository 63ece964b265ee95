// A call that needs a second operator is stored, and its route's handler runs once it is approved or has waited.
// It goes from "waiting" to "approved", where nothing can call it off, and then to "done" or "failed".

import { DAY_MS, Refusal, SECOND_MS, toPlainParams } from "@tare/rules";
import { z } from "zod";
import { createCallParser } from "../http/calls.js";
import { output } from "../http/index.js";
import { closeEngineKey } from "../sequencer/index.js";
import { appendToLog } from "./log.js";

export const Approval = z
  .object({
    id: output.id,
    kind: z.string(),
    summary: z.string(),
    params: z.record(z.string(), z.unknown()),
    userId: output.uuid.nullable(),
    requestedBy: z.string(),
    createdAt: output.time,
    dueAt: output.time,
    status: z.enum([
      "waiting",
      "approved",
      "done",
      "failed",
      "rejected",
      "withdrawn",
      "void",
    ]),
    decidedBy: z.string().nullable(),
    decidedAt: output.time.nullable(),
    failure: z.string().nullable(),
    mayApprove: z.boolean(),
  })
  .meta({ id: "Approval" });

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** Ends the requests whose maker has lost the right to make them, and those about an operator who is gone. */
export const voidOrphans = ({ clock }, tx) =>
  tx.query(
    `UPDATE approvals SET status = 'void', decided_at = $1
     WHERE status = 'waiting' AND (
       NOT EXISTS (
         SELECT FROM operators maker
         WHERE maker.id = approvals.maker_id AND maker.roles && array_append(approvals.roles, 'owner')
           AND invitation_hash IS NULL AND (expires_at <= $1) IS NOT TRUE
       )
       OR kind IN ('role_grant', 'sign_in_reset') AND params ->> 'operator' NOT IN (SELECT name FROM operators)
     )`,
    [new Date(clock.now())],
  );

/** The wait counts from the alert, also if a crash has delayed that. */
async function announce(
  { db, clock, alertOperator },
  { id, requestedBy, summary },
) {
  const dueAt = new Date(clock.now() + DAY_MS);

  await alertOperator({
    kind: "approval_waiting",
    subject: `Request ${id} waits for a second operator`,
    text: `${requestedBy} asks: ${summary}.\nUnless it is rejected, this takes effect at ${dueAt.toISOString()}.\nSee \`tare admin approvals list\`.`,
  });
  await db.query(
    "UPDATE approvals SET is_announced = true, due_at = $2 WHERE id = $1",
    [id, dueAt],
  );
}

/** `input` is the call's `{ params, body }` as they were sent. */
export async function fileRequest(
  context,
  tx,
  { route, caller, input, kind, summary, params, userId },
) {
  const nowMs = context.clock.now();
  const approval = await tx.row(
    `INSERT INTO approvals (route, roles, input, kind, summary, params, user_id, maker_id, requested_by, party, created_at, due_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) ON CONFLICT DO NOTHING RETURNING *`,
    [
      nameOf(route),
      route.roles,
      input,
      kind,
      summary,
      toPlainParams(params),
      userId,
      caller.operatorId,
      caller.operator,
      caller.party,
      new Date(nowMs),
      new Date(nowMs + DAY_MS),
    ],
  );
  if (!approval) throw new Refusal("already_requested");

  tx.afterCommit(() => announce(context, approval));
  return { ...approval, mayApprove: false };
}

/** Whether it was this call that ended it. */
async function conclude(context, tx, approval, refusal) {
  const { id, requestedBy, decidedBy, route, params, userId } = approval;
  const { rowCount } = await tx.query(
    "UPDATE approvals SET status = $2, failure = $3 WHERE id = $1 AND status = 'approved'",
    [id, refusal ? "failed" : "done", refusal?.reason],
  );
  if (rowCount === 0) return false;

  await appendToLog(context, tx, {
    operator: requestedBy,
    action: route,
    input: { ...params, request: String(id), approvedBy: decidedBy },
    outcome: refusal?.code ?? "done",
    userId,
  });
  return true;
}

/**
 * Safe to repeat, also side by side: a handler's transaction commits only if it ends the request, and an engine
 * command has the request's own idempotency key. After an outage the request stays approved, for the job to go on.
 */
export async function carryOut(context, approval) {
  const { db, operators } = context;
  const route = operators.routes.get(approval.route);
  const caller = {
    operator: approval.requestedBy,
    operatorId: approval.makerId,
  };
  let refusal;

  const commit = (work) =>
    db.transaction(async (tx) => {
      if (!(await conclude(context, tx, approval)))
        throw new Refusal("approval_ended");
      return work(tx);
    });

  try {
    const call = createCallParser(route)(caller, approval.input);
    await route.handler({
      ...call,
      approval,
      commit,
      idempotencyKey: approval.engineKey,
    });
  } catch (error) {
    const mayPass = ["unavailable", "checkpoint_moved"].includes(error.code);
    if (!(error instanceof Refusal) || mayPass) throw error;

    const wasApplied =
      route.idempotent &&
      (await closeEngineKey(context, undefined, approval.engineKey));
    if (!wasApplied) refusal = error;
  }
  await db.transaction((tx) => conclude(context, tx, approval, refusal));
}

/** An approved action that a crash cut short is repeated under its key, however long that takes. */
export async function keysOfUnfinished(db) {
  const unfinished = await db.rows(
    "SELECT engine_key FROM approvals WHERE status = 'approved'",
  );

  return unfinished.map(({ engineKey }) => engineKey);
}

async function advanceRequests(context) {
  const { db, clock, log } = context;
  const select = (where) =>
    db.rows(`SELECT * FROM approvals WHERE ${where} ORDER BY id`);

  await voidOrphans(context, db);
  for (const approval of await select(
    "status = 'waiting' AND NOT is_announced",
  ))
    await announce(context, approval);

  await db.query(
    "UPDATE approvals SET status = 'approved', decided_at = $1 WHERE status = 'waiting' AND is_announced AND due_at <= $1",
    [new Date(clock.now())],
  );
  for (const approval of await select("status = 'approved'"))
    await carryOut(context, approval).catch((err) =>
      log.warn({ err, request: approval.id }, "Request not carried out yet"),
    );
}

export const approvalsJob = (context) => ({
  name: "approvals",
  everyMs: 10 * SECOND_MS,
  besideEngine: true,
  run: () => advanceRequests(context),
});
