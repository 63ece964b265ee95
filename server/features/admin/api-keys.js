import { notFound } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import {
  ApiKey,
  deleteApiKey,
  KEY_COLUMNS,
  PROVIDER_SCOPES,
  saveProvider,
} from "../../users/index.js";

/** The key's next token carries the new scopes. */
async function grantScopes(db, keyId, { scopes, sourceName }, nowMs) {
  const key = await db.row(
    `UPDATE api_keys SET scopes = ARRAY(SELECT DISTINCT unnest(scopes || $2::text[]) ORDER BY 1)
     WHERE id = $1 AND ended_at IS NULL
     RETURNING ${KEY_COLUMNS}, user_id AS provider_id`,
    [keyId, scopes],
  );
  if (!key) throw notFound("API key");

  await saveProvider(db, {
    userId: key.providerId,
    name: sourceName,
    quotesSince: scopes.includes("quote") ? new Date(nowMs) : null,
  });
  return key;
}

/** Whoever sets the index decides who is liquidated, and what the insurance fund pays. */
async function describeIndexGrant(db, { caller, params, body: { scopes } }) {
  if (caller.isHostToken || !scopes.includes("index")) return undefined;

  const owner = await db.row(
    "SELECT user_id, email FROM api_keys JOIN users ON users.id = user_id WHERE api_keys.id = $1",
    [params.id],
  );
  if (!owner) throw notFound("API key");

  return {
    kind: "index_grant",
    params: { email: owner.email, keyId: params.id, scopes },
    summary: `Let ${owner.email} publish index prices`,
    userId: owner.userId,
  };
}

async function revokeKey(context, keyId) {
  const key = await context.db.row(
    "SELECT user_id FROM api_keys WHERE id = $1",
    [keyId],
  );
  if (!key) throw notFound("API key");

  const actor = { userId: key.userId, byOperator: true };
  await context.db.transaction((tx) => deleteApiKey(context, tx, actor, keyId));
}

export const apiKeyRoutes = (context) => [
  {
    method: "POST",
    path: "/admin/api-keys/{id}/scopes",
    summary: "Grant a key the scopes of a liquidity provider",
    access: "operator",
    roles: ["markets"],
    alerts: true,
    secondOperator: (call) => describeIndexGrant(context.db, call),
    params: z.object({ id: input.uuid }),
    body: z.object({
      scopes: z.array(z.enum(PROVIDER_SCOPES)).min(1),
      sourceName: input
        .text(40)
        .min(1)
        .optional()
        .describe("The provider's public name, beside its index prices"),
    }),
    response: ApiKey,
    handler: ({ params, body, commit }) =>
      commit((tx) => grantScopes(tx, params.id, body, context.clock.now())),
  },
  {
    method: "DELETE",
    path: "/admin/api-keys/{id}",
    summary: "End a key, and with it its tokens and sockets",
    access: "operator",
    roles: ["support", "compliance", "markets"],
    params: z.object({ id: input.uuid }),
    response: output.nothing,
    handler: ({ params }) => revokeKey(context, params.id),
  },
];
