import { z } from "zod";
import { paging, toPage } from "./paging.js";
import { output } from "./schemas.js";

/** Lists what waits for an operator, oldest first. `select` gives the fields of `schema`, an `id` among them. */
export const queueRoute = (
  { db },
  { path, summary, roles, schema, select },
) => ({
  method: "GET",
  path,
  summary,
  access: "operator",
  roles,
  query: z.object(paging({ start: 0 })),
  response: output.list(schema),
  async handler({ query: { cursor, limit } }) {
    const rows = await db.rows(
      `SELECT * FROM (${select}) AS waiting WHERE id > $1 ORDER BY id LIMIT $2`,
      [cursor, limit + 1],
    );
    return toPage(rows, limit);
  },
});
