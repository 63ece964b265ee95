import { z } from "zod";
import { paging, toPage } from "./paging.js";
import { output } from "./schemas.js";

/**
 * Lists what waits for an operator, oldest first. `select` gives the fields of `schema`, an `id` among them.
 * `filters` are further query parameters, of which `where` makes a condition.
 */
export const queueRoute = (
  { db },
  { path, summary, roles, schema, select, filters, where = () => "true" },
) => ({
  method: "GET",
  path,
  summary,
  access: "operator",
  roles,
  query: z.object({ ...filters, ...paging({ start: 0 }) }),
  response: output.list(schema),
  async handler({ query: { cursor, limit, ...chosen } }) {
    const rows = await db.rows(
      `SELECT * FROM (${select}) AS waiting WHERE ${where(chosen)} AND id > $1 ORDER BY id LIMIT $2`,
      [cursor, limit + 1],
    );
    return toPage(rows, limit);
  },
});
