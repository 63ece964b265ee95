// What the public is told of the providers behind an index.

import { z } from "zod";
import { output } from "../http/index.js";

export const IndexSource = z.object({
  price: output.decimal,
  name: z.string().nullable().describe("Null if the operator has given none"),
  venues: z
    .array(z.string())
    .describe("Where the provider says that the price comes from"),
  alsoQuotes: z
    .boolean()
    .describe("Whether the provider had been allowed to quote here too"),
});

export const saveProvider = (db, { userId, name, quotesSince }) =>
  db.query(
    `INSERT INTO providers AS known (user_id, name, quotes_since) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE
     SET name = coalesce($2, known.name), quotes_since = coalesce(known.quotes_since, $3)`,
    [userId, name, quotesSince],
  );

export async function nameSources(db, sources) {
  const providers = await db.rows(
    "SELECT * FROM providers WHERE user_id::text = ANY($1)",
    [sources.map(({ providerId }) => providerId ?? null)],
  );

  return sources.map((source) => {
    const known = providers.find(({ userId }) => userId === source.providerId);

    return {
      ...source,
      name: known?.name ?? null,
      venues: source.venues ?? [],
      alsoQuotes: source.publishedAt >= (known?.quotesSince ?? Infinity),
    };
  });
}
