const MOST_DUPLICATES = 20;

const OTHER_USERS = `
  SELECT DISTINCT user_id FROM identity_marks WHERE mark = own.mark AND user_id <> own.user_id ORDER BY user_id`;

/** SQL for whether another user has one of a submission's marks of this kind. */
export const sharesMarks = (submissionId, kind) => `EXISTS (
  SELECT FROM identity_marks AS own, LATERAL (${OTHER_USERS} LIMIT 1) AS other
  WHERE own.submission_id = ${submissionId} AND own.kind = '${kind}' OFFSET 0
)`;

/** The other accounts that have shown a submission's person, or one of its photos. */
export const findDuplicates = (db, submissionId) =>
  db.rows(
    `SELECT shared.*, email, kyc_status, closed_at
     FROM (
       SELECT other.user_id, bool_or(kind = 'person') AS same_person, bool_or(kind = 'photo') AS same_photo
       FROM identity_marks AS own, LATERAL (${OTHER_USERS} LIMIT $2) AS other
       WHERE submission_id = $1 AND kind <> 'name'
       GROUP BY other.user_id
     ) AS shared
     JOIN users ON id = user_id
     ORDER BY created_at, id LIMIT $2`,
    [submissionId, MOST_DUPLICATES],
  );
