import { randomUUID } from "node:crypto";
import {
  apiKeyNameProblem,
  keyAddressProblem,
  MAX_API_KEYS,
  MAX_KEY_ADDRESSES,
  normalizeKeyAddress,
  normalizeName,
  Refusal,
  SECOND_MS,
} from "@tare/rules";
import { createDecoder } from "fast-jwt";
import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { hashToken, randomToken } from "../../secrets.js";
import {
  ApiKey,
  changeAccount,
  deleteApiKey,
  fields,
  findLiveSubaccounts,
  KEY_COLUMNS,
  listApiKeys,
  OWNER_SCOPES,
  reportSecurityEvent,
  requireListedAddress,
  spendTwoFactorCode,
} from "../../users/index.js";

async function requireRoomForKey(db, userId, subaccountId) {
  await findLiveSubaccounts(db, userId, subaccountId);

  const keys = await listApiKeys(db, userId);
  if (keys.length >= MAX_API_KEYS) {
    throw new Refusal("api_key_limit", { max: MAX_API_KEYS });
  }
}

async function createApiKey(context, call) {
  const { userId } = call.caller;
  const { subaccountId, name, scopes, addresses, twoFactorCode } = call.body;

  // Checked first so that a refusal costs no code, and again under the lock.
  await requireRoomForKey(context.db, userId, subaccountId);
  await spendTwoFactorCode(context, { ...call.caller, code: twoFactorCode });

  return changeAccount(call, async (tx, actor) => {
    await requireRoomForKey(tx, userId, subaccountId);

    const secret = randomToken();
    const key = await tx.row(
      `INSERT INTO api_keys (id, user_id, subaccount_id, name, scopes, addresses, secret_hash, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       RETURNING ${KEY_COLUMNS}`,
      [
        randomUUID(),
        userId,
        subaccountId,
        name,
        [...new Set(scopes)].sort(),
        [...new Set(addresses)],
        hashToken(secret),
        new Date(context.clock.now()),
      ],
    );

    await reportSecurityEvent(context, tx, actor, "api_key_created", {
      name,
      subaccountId: String(subaccountId),
    });
    return { ...key, secret };
  });
}

const readClaims = createDecoder();

async function issueKeyToken({ db, clock, tokens }, { body, address }) {
  const caller = await db.row(
    `SELECT user_id, id AS key_id, subaccount_id, scopes, addresses FROM api_keys
     WHERE id = $1 AND secret_hash = $2 AND ended_at IS NULL
       AND EXISTS (SELECT FROM subaccounts WHERE id = api_keys.subaccount_id AND deleted_at IS NULL)`,
    [body.keyId, hashToken(body.secret)],
  );
  if (!caller) throw new Refusal("invalid_credentials", { case: "api_key" });
  requireListedAddress(caller, () => address);

  await db.query("UPDATE api_keys SET last_used_at = $2 WHERE id = $1", [
    body.keyId,
    new Date(clock.now()),
  ]);

  const accessToken = tokens.issue(caller);
  const { iat, exp } = readClaims(accessToken);
  return {
    ...caller,
    accessToken,
    expiresAt: exp * SECOND_MS,
    expiresIn: exp - iat,
  };
}

export const apiKeyRoutes = (context) => [
  {
    method: "POST",
    path: "/auth/token",
    summary: "Swap an API key for an access token",
    access: "public",
    body: z.object({ keyId: input.uuid, secret: fields.token }),
    response: z.object({
      accessToken: z.string(),
      expiresAt: output.time,
      expiresIn: z.int().describe("In seconds"),
      subaccountId: output.id,
      scopes: ApiKey.shape.scopes,
    }),
    handler: (call) => issueKeyToken(context, call),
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
    keepsAnswer: true,
    body: z.object({
      subaccountId: input.id,
      name: input.ruled(apiKeyNameProblem, normalizeName),
      scopes: z.array(z.enum(OWNER_SCOPES)).min(1),
      addresses: z
        .array(input.ruled(keyAddressProblem, normalizeKeyAddress))
        .max(MAX_KEY_ADDRESSES)
        .default([])
        .describe(
          "The IP addresses and CIDR ranges from which the key works; with none, any",
        ),
      twoFactorCode: input.optionalCode,
    }),
    response: ApiKey.extend({ secret: z.string() }),
    handler: (call) => createApiKey(context, call),
  },
  {
    method: "DELETE",
    path: "/api-keys/{id}",
    summary: "Delete an API key",
    access: "session",
    keepsAnswer: true,
    params: z.object({ id: input.uuid }),
    response: output.nothing,
    handler: (call) =>
      changeAccount(call, (tx, actor) =>
        deleteApiKey(context, tx, actor, call.params.id),
      ),
  },
];
