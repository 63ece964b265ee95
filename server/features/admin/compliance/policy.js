import { countries } from "countries-list";
import { z } from "zod";
import { STANDINGS_JOB } from "../../../compliance/index.js";
import { output, ROLES, toList } from "../../../http/index.js";
import { TABLES } from "../../../records/index.js";
import { fields } from "../../../users/index.js";

const Compliance = TABLES.compliance.schema;

const blockedCountries = z
  .array(fields.country)
  .max(500)
  .transform((codes) => [...new Set(codes)].sort());

const selectPolicy = (db) => db.row("SELECT * FROM compliance");

async function countUsersIn(db, codes) {
  const counts = await db.rows(
    `SELECT code AS country, (SELECT count(*) FROM users WHERE country = code AND closed_at IS NULL) AS users
     FROM unnest($1::text[]) AS code`,
    [codes],
  );
  return counts.map((row) => ({ ...row, name: countries[row.country].name }));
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
      z.object({ country: z.string(), name: z.string(), users: z.int() }),
    ),
    handler: ({ body }) => countUsersIn(db, body.blockedCountries).then(toList),
  },
];
