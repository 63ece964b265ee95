import { notFound, photoType, Refusal } from "@tare/rules";
import { z } from "zod";
import { input, output, paging, toPage } from "../../http/index.js";
import { findUserId, UserPath } from "../../users/index.js";

const Status = z.enum(["pending", "approved", "rejected"]);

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
  })
  .meta({ id: "KycSubmission" });

const OpenedSubmission = Submission.extend({
  legalName: z.string(),
  dateOfBirth: output.day,
  photos: z.array(
    z.object({ kind: z.string(), type: z.string(), base64: z.string() }),
  ),
});

const SELECT_SUBMISSIONS = `
  SELECT kyc.id, user_id, email, country, document_type, status,
         rejection_reason, submitted_at, reviewed_by, reviewed_at
  FROM kyc_submissions kyc JOIN users ON users.id = user_id`;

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

async function openSubmission({ db, vault }, submissionId) {
  const { userId, person } = await db.row(
    "SELECT user_id, person FROM kyc_submissions WHERE id = $1",
    [submissionId],
  );
  const stored = await db.rows(
    "SELECT kind, image FROM kyc_photos WHERE submission_id = $1 ORDER BY kind",
    [submissionId],
  );

  const photos = stored.map(({ kind, image }) => {
    const base64 = vault.decrypt(image, userId).toString("base64");
    return { kind, type: photoType(base64), base64 };
  });
  return { ...JSON.parse(vault.decrypt(person, userId)), photos };
}

async function review(
  { db, clock, notices },
  user,
  { operator, status, reason },
) {
  const { id, userId } = await latestSubmission(db, user);

  await db.transaction(async (tx) => {
    const { rowCount } = await tx.query(
      `UPDATE kyc_submissions SET status = $2, rejection_reason = $3, reviewed_by = $4, reviewed_at = $5
       WHERE id = $1 AND status = 'pending'`,
      [id, status, reason, operator, new Date(clock.now())],
    );
    if (rowCount === 0) throw new Refusal("kyc_already_reviewed");

    await tx.query("UPDATE users SET kyc_status = $2 WHERE id = $1", [
      userId,
      status,
    ]);
    await notices.send(
      {
        userId,
        kind: `identity_${status}`,
        topic: "security",
        screen: "Identity",
        params: { explanation: reason },
      },
      tx,
    );
  });
  return latestSubmission(db, userId);
}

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
    method: "POST",
    path: "/admin/kyc/{user}/approve",
    summary: "Approve a user's identity",
    access: "operator",
    roles: ["compliance"],
    params: UserPath,
    response: Submission,
    handler: ({ caller, params }) =>
      review(context, params.user, { ...caller, status: "approved" }),
  },
  {
    method: "POST",
    path: "/admin/kyc/{user}/reject",
    summary: "Reject a user's identity, with a reason that they will read",
    access: "operator",
    roles: ["compliance"],
    params: UserPath,
    body: z.object({ reason: input.text(500).trim().min(1) }),
    response: Submission,
    handler: ({ caller, params, body }) =>
      review(context, params.user, { ...caller, ...body, status: "rejected" }),
  },
];
