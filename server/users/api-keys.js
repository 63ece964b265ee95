import { notFound } from "@tare/rules";
import { z } from "zod";
import { output } from "../http/index.js";
import { endApiKeys } from "./ending.js";
import { logSecurityEvent } from "./security-log.js";

export const OWNER_SCOPES = ["read", "trade"];
export const PROVIDER_SCOPES = ["quote", "index"];

export const KEY_COLUMNS =
  "id, subaccount_id, name, scopes, addresses, created_at, last_used_at";

export const ApiKey = z
  .object({
    id: output.uuid,
    subaccountId: output.id,
    name: z.string(),
    scopes: z.array(z.enum([...OWNER_SCOPES, ...PROVIDER_SCOPES])),
    addresses: z.array(z.string()),
    createdAt: output.time,
    lastUsedAt: output.time.nullable(),
  })
  .meta({ id: "ApiKey" });

export const listApiKeys = (db, ...userIds) =>
  db.rows(
    `SELECT user_id, ${KEY_COLUMNS} FROM api_keys WHERE user_id = ANY($1) AND ended_at IS NULL ORDER BY created_at DESC`,
    [userIds],
  );

export async function deleteApiKey(context, tx, actor, keyId) {
  const [key] = await endApiKeys(context, tx, { userId: actor.userId, keyId });
  if (!key) throw notFound("API key");

  await logSecurityEvent(context, tx, actor, "api_key_deleted", {
    name: key.name,
  });
}
