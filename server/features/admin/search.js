import { z } from "zod";
import { isBlockedCountry } from "../../compliance/index.js";
import { input, output, paging, toList, toPage } from "../../http/index.js";
import { marksOfSearch } from "../../identity/index.js";
import { User, SEE_CUSTOMERS } from "../../users/index.js";
import { readTerms } from "./search-terms.js";

const END_OF_TIME = Date.UTC(9999, 0);
const LAST_UUID = "f".repeat(32);

const byId = (sql) => ({
  sql: `${sql} WHERE found.id = $2`,
  valuesOf: ({ recordId }) => recordId && [recordId],
});
const ownerOf = (table) =>
  `SELECT user_id FROM ${table} AS found JOIN subaccounts ON subaccounts.id = subaccount_id`;

const byRun = (sql) => ({
  sql: `SELECT user_id FROM unnest($2::text[]) AS run, LATERAL (${sql} LIMIT $1) AS found`,
  valuesOf: ({ runs }) => runs && [runs],
});

// Any two words of a name may be very common together, so the search starts from the pair that fewest have.
const RAREST_MARK = `
  SELECT sought FROM unnest($2::uuid[]) AS sought
  ORDER BY (SELECT count(*) FROM (SELECT FROM identity_marks WHERE mark = sought ORDER BY user_id LIMIT 1000) AS bearers)
  LIMIT 1`;

/** The ways to find a user, surest first. Each follows an index, and stops once it has found `$1`. */
const LOOKUPS = {
  id: {
    sql: "SELECT id AS user_id FROM users WHERE id BETWEEN $2 AND $3 AND id::text LIKE '%' || $4",
    valuesOf: ({ idRange }) => idRange,
  },
  subaccount: byId("SELECT user_id FROM subaccounts AS found"),
  order: byId(ownerOf("orders")),
  position: byId(ownerOf("positions")),
  deposit: byId("SELECT user_id FROM deposits AS found"),
  withdrawal: byId("SELECT user_id FROM withdrawals AS found"),
  referral_code: {
    sql: "SELECT id AS user_id FROM users WHERE referral_code = $2",
    valuesOf: ({ referralCode }) => referralCode && [referralCode],
  },
  deposit_address: byRun(
    `SELECT (SELECT user_id FROM subaccounts WHERE id = account_id) FROM deposit_addresses
     WHERE lower(address) = run ORDER BY account_id`,
  ),
  withdrawal_address: byRun(
    "SELECT DISTINCT user_id FROM withdrawals WHERE lower(address) = run ORDER BY user_id",
  ),
  transaction: byRun(
    `SELECT user_id FROM deposits WHERE lower(tx_hash) = run
     UNION ALL SELECT user_id FROM withdrawals WHERE lower(tx_hash) = run`,
  ),
  email: {
    sql: `SELECT id AS user_id FROM users WHERE email ~>=~ $2 AND email ~<~ ($2 || chr(1114111))
          ORDER BY email USING ~<~`,
    valuesOf: ({ emailStart }) => emailStart && [emailStart],
  },
  name: {
    sql: `SELECT DISTINCT user_id FROM identity_marks AS found
          WHERE mark = (${RAREST_MARK})
            AND NOT EXISTS (
              SELECT unnest($2) EXCEPT SELECT mark FROM identity_marks WHERE submission_id = found.submission_id
            )
          ORDER BY user_id`,
    valuesOf: ({ name }, vault) => name && [marksOfSearch(vault, name)],
  },
};

const FoundUser = User.pick({
  id: true,
  email: true,
  country: true,
  kycStatus: true,
  frozen: true,
  countryBlocked: true,
  createdAt: true,
}).extend({
  lockedAt: output.time.nullable(),
  closedAt: output.time.nullable(),
  matched: z.enum(Object.keys(LOOKUPS)).nullable(),
});

const SELECT_USERS = `
  SELECT id, email, country, kyc_status, created_at, locked_at, closed_at, NULL AS matched,
    coalesce((SELECT frozen FROM traders WHERE user_id = users.id), false) AS frozen,
    ${isBlockedCountry("country")} AS country_blocked
  FROM users`;

async function search({ db, vault }, { q, limit }) {
  const terms = readTerms(q);
  const matches = new Map();

  for (const [matched, { sql, valuesOf }] of Object.entries(LOOKUPS)) {
    const values = valuesOf(terms, vault);
    if (!values || matches.size >= limit) continue;

    const found = await db.rows(`${sql} LIMIT $1`, [limit, ...values]);
    for (const { userId } of found) {
      if (userId && !matches.has(userId)) matches.set(userId, matched);
    }
  }

  const users = await db.rows(
    `${SELECT_USERS} WHERE id = ANY($1::uuid[]) ORDER BY array_position($1, id) LIMIT $2`,
    [[...matches.keys()], limit],
  );
  return toList(
    users.map((user) => ({ ...user, matched: matches.get(user.id) })),
  );
}

async function listNewest({ db }, { cursor: [timeMs, id], limit }) {
  const users = await db.rows(
    `${SELECT_USERS} WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
    [new Date(timeMs), id, limit + 1],
  );
  return toPage(users, limit, (user) => [user.createdAt, user.id]);
}

export const searchRoute = (context) => ({
  method: "GET",
  path: "/admin/users",
  summary: "Find users, or list the newest",
  access: "operator",
  roles: SEE_CUSTOMERS,
  query: z.object({
    q: input
      .text(400)
      .trim()
      .optional()
      .describe(
        "An email or its start, an id, words of a name, a referral code, an address or a transaction hash. " +
          "What it finds comes in one page",
      ),
    ...paging({
      position: z.tuple([z.int().min(0).max(END_OF_TIME), z.guid()]),
      start: [END_OF_TIME, LAST_UUID],
    }),
  }),
  response: output.list(FoundUser),
  handler: ({ query }) => (query.q ? search : listNewest)(context, query),
});
