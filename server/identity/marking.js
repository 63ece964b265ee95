import { MINUTE_MS } from "@tare/rules";
import { UnreadableValue } from "../keys/index.js";
import { openDocuments } from "./documents.js";
import { markOf, marksOf } from "./marks.js";

export const saveMarks = (tx, { id, userId }, marks) =>
  tx.query(
    `INSERT INTO identity_marks (submission_id, user_id, kind, mark)
     SELECT DISTINCT $1::bigint, $2::uuid, kind, mark FROM json_to_recordset($3) AS given (kind text, mark uuid)`,
    [id, userId, JSON.stringify(marks)],
  );

const findUnmarked = (db) =>
  db.row(
    `SELECT id, user_id FROM kyc_submissions WHERE id < (SELECT below_id FROM marking_progress)
     ORDER BY id DESC LIMIT 1`,
  );

export const isAllMarked = async (db) => !(await findUnmarked(db));

/** What a lost key has sealed has none. */
async function storedMarksOf(context, submissionId) {
  try {
    const documents = await openDocuments(context, submissionId);
    return await marksOf(context.vault, documents);
  } catch (error) {
    if (error instanceof UnreadableValue) return [];
    throw error;
  }
}

async function markAnew(context, submission) {
  const { id } = submission;
  const marks = await storedMarksOf(context, id);

  await context.db.transaction(async (tx) => {
    await tx.query("UPDATE marking_progress SET below_id = $1", [id]);
    await tx.query("DELETE FROM identity_marks WHERE submission_id = $1", [id]);
    await saveMarks(tx, submission, marks);
  });
}

/** A new submission comes with its marks. This marks those from before there were any, or from before a new key. */
export const markingJob = (context) => ({
  name: "mark-identities",
  everyMs: MINUTE_MS,
  besideEngine: true,
  async run(signal) {
    const { db, vault } = context;
    if (!(await vault.isCurrent())) return;

    await db.query(
      `UPDATE marking_progress SET key_mark = $1, below_id = (SELECT coalesce(max(id) + 1, 0) FROM kyc_submissions)
       WHERE key_mark IS DISTINCT FROM $1`,
      [markOf(vault, "key")],
    );

    for (let next; (next = await findUnmarked(db)); signal.throwIfAborted())
      await markAnew(context, next);
  },
});
