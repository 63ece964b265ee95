import { notFound, photoType, Refusal } from "@tare/rules";
import { z } from "zod";
import { reviewStanding } from "../../compliance/index.js";
import { input, output, paging, toPage } from "../../http/index.js";
import {
  findDuplicates,
  isAllMarked,
  openDocuments,
  sharesMarks,
} from "../../identity/index.js";
import { findUserId, UserPath } from "../../users/index.js";

const Status = z.enum(["pending", "approved", "rejected", "revoked"]);

/** By the status that each gives a submission. To its user, a revoked identity is a rejected one. */
const DECISIONS = {
  approved: {
    from: "pending",
    userStatus: "approved",
    orElse: "kyc_already_reviewed",
  },
  rejected: {
    from: "pending",
    userStatus: "rejected",
    orElse: "kyc_already_reviewed",
  },
  revoked: {
    from: "approved",
    userStatus: "rejected",
    orElse: "kyc_not_approved",
  },
};

const Decision = z.object({
  submissionId: input.id
    .optional()
    .describe("The one that was looked at. A newer one is then not decided"),
});
const ExplainedDecision = Decision.extend({
  reason: input.text(500).trim().min(1),
});

const sameness = {
  samePerson: z
    .boolean()
    .describe("Another account has this name and date of birth"),
  samePhoto: z.boolean().describe("Another account has one of these files"),
};

const Submission = z
  .object({
    id: output.id,
    userId: output.uuid,
    email: z.string(),
    country: z.string(),
    documentType: z.string(),
    status: Status,
    rejectionReason: z.string().nullable(),
    submittedAt: output.time,
    reviewedBy: z.string().nullable(),
    reviewedAt: output.time.nullable(),
    ...sameness,
  })
  .meta({ id: "KycSubmission" });

const OpenedSubmission = Submission.extend({
  legalName: z.string(),
  dateOfBirth: output.day,
  photos: z.array(
    z.object({ kind: z.string(), type: z.string(), base64: z.string() }),
  ),
  duplicates: z.array(
    z.object({
      userId: output.uuid,
      email: z.string(),
      kycStatus: z.string(),
      closedAt: output.time.nullable(),
      ...sameness,
    }),
  ),
  allCompared: z
    .boolean()
    .describe("False while older documents are still being indexed"),
});

const SELECT_SUBMISSIONS = `
  SELECT kyc.id, user_id, email, country, document_type, status,
         rejection_reason, submitted_at, reviewed_by, reviewed_at,
         ${sharesMarks("kyc.id", "person")} AS same_person, ${sharesMarks("kyc.id", "photo")} AS same_photo
  FROM kyc_submissions kyc, LATERAL (SELECT email, country FROM users WHERE id = user_id OFFSET 0) AS owner`;

async function listSubmissions(db, { status, limit, cursor }) {
  const rows = await db.rows(
    `${SELECT_SUBMISSIONS} WHERE status = $1 AND kyc.id > $2 ORDER BY kyc.id LIMIT $3`,
    [status, cursor, limit + 1],
  );
  return toPage(rows, limit);
}

async function latestSubmission(db, user) {
  const userId = await findUserId(db, user);
  const submission = await db.row(
    `${SELECT_SUBMISSIONS} WHERE user_id = $1 ORDER BY kyc.id DESC LIMIT 1`,
    [userId],
  );

  if (!submission) throw notFound("identity submission");
  return submission;
}

async function openSubmission(context, submissionId) {
  const { photos, ...person } = await openDocuments(context, submissionId);

  return {
    ...person,
    photos: photos.map(({ kind, image }) => {
      const base64 = image.toString("base64");
      return { kind, type: photoType(base64), base64 };
    }),
    duplicates: await findDuplicates(context.db, submissionId),
    allCompared: await isAllMarked(context.db),
  };
}

async function decide(context, { caller, params, body, commit }, status) {
  const { db, clock, notices } = context;
  const { from, userStatus, orElse } = DECISIONS[status];
  const { id, userId } = await latestSubmission(db, params.user);
  if (id !== (body.submissionId ?? id)) throw new Refusal("kyc_replaced");

  return commit(async (tx) => {
    const { rowCount } = await tx.query(
      `UPDATE kyc_submissions SET status = $2, rejection_reason = $3, reviewed_by = $4, reviewed_at = $5
       WHERE id = $1 AND status = $6`,
      [id, status, body.reason, caller.operator, new Date(clock.now()), from],
    );
    if (rowCount === 0) throw new Refusal(orElse);

    await tx.query("UPDATE users SET kyc_status = $2 WHERE id = $1", [
      userId,
      userStatus,
    ]);
    await notices.send(
      {
        userId,
        kind: `identity_${status}`,
        topic: "security",
        screen: "Identity",
        params: { explanation: body.reason },
      },
      tx,
    );
    await reviewStanding(context, tx, userId);
    return latestSubmission(tx, userId);
  });
}

const decisionRoute = (context, status) => ({
  method: "POST",
  access: "operator",
  roles: ["compliance"],
  params: UserPath,
  response: Submission,
  handler: (call) => decide(context, call, status),
});

export const kycRoutes = (context) => [
  {
    method: "GET",
    path: "/admin/kyc",
    summary: "List identity submissions, oldest first",
    access: "operator",
    roles: ["compliance"],
    query: z.object({
      status: Status.default("pending"),
      ...paging({ start: 0 }),
    }),
    response: output.list(Submission),
    handler: ({ query }) => listSubmissions(context.db, query),
  },
  {
    method: "GET",
    path: "/admin/kyc/{user}",
    summary: "Show a user's latest identity submission, with its photos",
    access: "operator",
    roles: ["compliance"],
    params: UserPath,
    response: OpenedSubmission,
    async handler({ params }) {
      const submission = await latestSubmission(context.db, params.user);
      return {
        ...submission,
        ...(await openSubmission(context, submission.id)),
      };
    },
  },
  {
    ...decisionRoute(context, "approved"),
    path: "/admin/kyc/{user}/approve",
    summary: "Approve a user's identity",
    body: Decision,
  },
  {
    ...decisionRoute(context, "rejected"),
    path: "/admin/kyc/{user}/reject",
    summary: "Reject a user's identity, with a reason that they will read",
    body: ExplainedDecision,
  },
  {
    ...decisionRoute(context, "revoked"),
    path: "/admin/kyc/{user}/revoke",
    summary: "Take an approval back, with a reason that the user will read",
    body: ExplainedDecision,
  },
];
