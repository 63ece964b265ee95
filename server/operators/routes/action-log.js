import { z } from "zod";
import { input, output, paging, toPage } from "../../http/index.js";
import { findUserId, UserPath } from "../../users/index.js";

const LAST_TIME_MS = Date.UTC(9999, 0);

const OperatorAction = z
  .object({
    id: output.id,
    operator: z.string(),
    action: z.string(),
    input: z.unknown(),
    outcome: z
      .string()
      .describe('"done", "waiting", a refusal\'s code, or "unknown"'),
    userId: output.uuid.nullable(),
    email: z.string().nullable(),
    address: z.string().nullable(),
    createdAt: output.time,
  })
  .meta({ id: "OperatorAction" });

/** A write's first entry is left out once one like it has the outcome. */
async function listActions(
  db,
  {
    operator,
    user,
    from = 0,
    to = LAST_TIME_MS,
    limit,
    cursor: [beforeMs, beforeId],
  },
) {
  const rows = await db.rows(
    `SELECT entry.*, (SELECT email FROM users WHERE users.id = user_id) FROM operator_actions entry
     WHERE ($1::text IS NULL OR operator = $1) AND ($2::uuid IS NULL OR user_id = $2)
       AND created_at >= $3 AND created_at < $4 AND (created_at, id) < ($5, $6)
       AND (outcome <> 'unknown' OR NOT EXISTS (
         SELECT FROM operator_actions WHERE concludes = entry.id AND (operator, action) = (entry.operator, entry.action)
       ))
     ORDER BY created_at DESC, id DESC LIMIT $7`,
    [
      operator,
      user && (await findUserId(db, user)),
      new Date(from),
      new Date(to),
      new Date(beforeMs),
      beforeId,
      limit + 1,
    ],
  );
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export const actionLogRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/admin/actions",
    summary: "List what operators have done and seen, newest first",
    access: "operator",
    roles: ["compliance"],
    query: z.object({
      operator: input.text(64).optional(),
      user: UserPath.shape.user.optional(),
      from: input.time.optional(),
      to: input.time.optional(),
      ...paging({
        position: z.tuple([z.int().min(0).max(LAST_TIME_MS), z.int()]),
        start: [LAST_TIME_MS, 0],
      }),
    }),
    response: output.list(OperatorAction),
    handler: ({ query }) => listActions(db, query),
  },
];
