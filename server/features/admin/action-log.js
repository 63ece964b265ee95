import { z } from "zod";
import { input, output, paging, toPage } from "../../http/index.js";

const OperatorAction = z
  .object({
    id: output.id,
    operator: z.string(),
    action: z.string(),
    input: z.unknown(),
    outcome: z
      .string()
      .meta({ description: '"done", a refusal\'s code, or "unknown"' }),
    createdAt: output.time,
  })
  .meta({ id: "OperatorAction" });

async function listActions(db, { operator, limit, cursor }) {
  const rows = await db.rows(
    `SELECT id, operator, action, input, outcome, created_at FROM operator_actions
     WHERE ($1::text IS NULL OR operator = $1) AND id < $2
     ORDER BY operator_actions.id DESC LIMIT $3`,
    [operator, cursor, limit + 1],
  );
  return toPage(rows, limit);
}

export const actionLogRoutes = ({ db }) => [
  {
    method: "GET",
    path: "/admin/actions",
    summary: "List what operators have done, newest first",
    access: "operator",
    query: z.object({ operator: input.text(64).optional(), ...paging() }),
    response: output.list(OperatorAction),
    handler: ({ query }) => listActions(db, query),
  },
];
