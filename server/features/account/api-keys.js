import { randomUUID } from "node:crypto";
import {
  apiKeyNameProblem,
  normalizeName,
  notFound,
  Refusal,
} from "@tare/rules";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { hashToken, randomToken } from "../../secrets.js";
import {
  endApiKeys,
  fields,
  findLiveSubaccounts,
  sendSecurityMail,
  spendTwoFactorCode,
} from "../../users/index.js";

const MAX_KEYS = 20;
const OWNER_SCOPES = ["read", "trade"];
export const PROVIDER_SCOPES = ["quote", "index"];

const KEY_COLUMNS = "id, subaccount_id, name, scopes, created_at, last_used_at";

export const ApiKey = z
  .object({
    id: output.uuid,
    subaccountId: output.id,
    name: z.string(),
    scopes: z.array(z.enum([...OWNER_SCOPES, ...PROVIDER_SCOPES])),
    createdAt: output.time,
    lastUsedAt: output.time.nullable(),
  })
  .meta({ id: "ApiKey" });

export const listApiKeys = (db, userId) =>
  db.rows(
    `SELECT ${KEY_COLUMNS} FROM api_keys WHERE user_id = $1 AND ended_at IS NULL ORDER BY created_at DESC`,
    [userId],
  );

/** The key's next token carries the new scopes. */
export async function grantScopes(db, keyId, scopes) {
  const key = await db.row(
    `UPDATE api_keys SET scopes = ARRAY(SELECT DISTINCT unnest(scopes || $2::text[]) ORDER BY 1)
     WHERE id = $1 AND ended_at IS NULL
     RETURNING ${KEY_COLUMNS}`,
    [keyId, scopes],
  );
  if (!key) throw notFound("API key");
  return key;
}

export async function deleteApiKey(context, { userId, keyId }) {
  const endedCount = await endApiKeys(context, context.db, { userId, keyId });
  if (endedCount === 0) throw notFound("API key");
}

async function requireRoomForKey(db, userId, subaccountId) {
  await findLiveSubaccounts(db, userId, subaccountId);

  const keys = await listApiKeys(db, userId);
  if (keys.length >= MAX_KEYS) {
    throw new Refusal("api_key_limit", { max: MAX_KEYS });
  }
}

async function createApiKey(
  context,
  userId,
  { subaccountId, name, scopes, twoFactorCode },
) {
  // Checked first so that a refusal costs no code, and again under the lock.
  await requireRoomForKey(context.db, userId, subaccountId);
  await spendTwoFactorCode(context, { userId, code: twoFactorCode });

  return context.db.transaction(async (tx) => {
    await tx.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [
      userId,
    ]);
    await requireRoomForKey(tx, userId, subaccountId);

    const secret = randomToken();
    const key = await tx.row(
      `INSERT INTO api_keys (id, user_id, subaccount_id, name, scopes, secret_hash, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING ${KEY_COLUMNS}`,
      [
        randomUUID(),
        userId,
        subaccountId,
        name,
        [...new Set(scopes)].sort(),
        hashToken(secret),
        new Date(context.clock.now()),
      ],
    );

    await sendSecurityMail(context, tx, {
      userId,
      subject: "A new API key was created",
      text: `The key "${name}" can ${key.scopes.join(" and ")} in one subaccount. It cannot withdraw. You can delete it in the app.`,
    });
    return { ...key, secret };
  });
}

async function issueKeyToken({ db, clock, tokens }, { keyId, secret }) {
  const caller = await db.row(
    `UPDATE api_keys SET last_used_at = $3
     WHERE id = $1 AND secret_hash = $2 AND ended_at IS NULL
       AND EXISTS (SELECT FROM subaccounts WHERE id = api_keys.subaccount_id AND deleted_at IS NULL)
     RETURNING user_id, id AS key_id, subaccount_id, scopes`,
    [keyId, hashToken(secret), new Date(clock.now())],
  );
  if (!caller) throw new Refusal("invalid_credentials", { case: "api_key" });

  return { accessToken: tokens.issue(caller) };
}

export const apiKeyRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/token",
    summary: "Swap an API key for an access token",
    access: "public",
    body: z.object({ keyId: input.uuid, secret: fields.token }),
    response: z.object({ accessToken: z.string() }),
    handler: ({ body }) => issueKeyToken(context, body),
  },
  {
    method: "GET",
    path: "/api-keys",
    summary: "List API keys",
    access: "session",
    response: output.list(ApiKey),
    handler: async ({ caller }) =>
      toList(await listApiKeys(context.db, caller.userId)),
  },
  {
    method: "POST",
    path: "/api-keys",
    summary: "Create an API key; its secret is shown only once",
    access: "session",
    body: z.object({
      subaccountId: input.id,
      name: input.ruled(apiKeyNameProblem, normalizeName),
      scopes: z.array(z.enum(OWNER_SCOPES)).min(1),
      twoFactorCode: input.optionalCode,
    }),
    response: ApiKey.extend({ secret: z.string() }),
    handler: ({ caller, body }) => createApiKey(context, caller.userId, body),
  },
  {
    method: "DELETE",
    path: "/api-keys/{id}",
    summary: "Delete an API key",
    access: "session",
    params: z.object({ id: input.uuid }),
    response: output.nothing,
    handler: ({ caller, params }) =>
      deleteApiKey(context, { userId: caller.userId, keyId: params.id }),
  },
];
