import { countries } from "countries-list";
import { z } from "zod";
import { STANDINGS_JOB } from "../../../compliance/index.js";
import { output, ROLES, toList } from "../../../http/index.js";
import { TABLES } from "../../../records/index.js";
import { fields } from "../../../users/index.js";

const MOST_COUNTED = 10_000;

const Compliance = TABLES.compliance.schema;

const blockedCountries = z
  .array(fields.country)
  .max(500)
  .transform((codes) => [...new Set(codes)].sort());

const selectPolicy = (db) => db.row("SELECT * FROM compliance");

// Asked for as a range, a rare country is read from the index too, and not looked for among all users.
async function countUsersIn(db, codes) {
  const counts = await db.rows(
    `SELECT code AS country, (
       SELECT count(*) FROM (
         SELECT FROM users WHERE country BETWEEN code AND code AND closed_at IS NULL ORDER BY country LIMIT $2
       ) AS counted
     )
     FROM unnest($1::text[]) AS code`,
    [codes, MOST_COUNTED + 1],
  );
  return counts.map(({ country, count }) => ({
    country,
    name: countries[country].name,
    users: Math.min(count, MOST_COUNTED),
    hasMore: count > MOST_COUNTED,
  }));
}

export const policyRoutes = ({ db, engine, jobs }) => [
  {
    method: "GET",
    path: "/admin/compliance",
    summary: "Show the blocked countries, and what needs a verified identity",
    access: "operator",
    roles: ROLES,
    response: Compliance,
    handler: () => selectPolicy(db),
  },
  {
    method: "PATCH",
    path: "/admin/compliance",
    summary:
      "Replace the blocked countries, or change what needs a verified identity, at once",
    access: "operator",
    roles: ["compliance"],
    alerts: true,
    body: z
      .strictObject({
        blockedCountries,
        identityBeforeDeposits: z.boolean(),
        identityBeforeLeverage: z.boolean(),
      })
      .partial(),
    response: Compliance,
    async handler({ body: changes, idempotencyKey }) {
      const policy = await engine.submit(
        { type: "setCompliance", changes },
        { idempotency: { key: idempotencyKey } },
      );

      await jobs.runNow(STANDINGS_JOB);
      return policy;
    },
  },
  {
    method: "POST",
    path: "/admin/compliance/preview",
    summary: "Count the users in some countries, without blocking them",
    access: "operator",
    roles: ["compliance"],
    body: z.object({ blockedCountries }),
    response: output.list(
      z.object({
        country: z.string(),
        name: z.string(),
        users: z.int().describe(`Counted up to ${MOST_COUNTED}`),
        hasMore: z.boolean(),
      }),
    ),
    handler: ({ body }) => countUsersIn(db, body.blockedCountries).then(toList),
  },
];
