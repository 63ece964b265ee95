import { notFound } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import {
  ApiKey,
  fields,
  listApiKeys,
  loadUser,
  lockAccount,
  replaceEmail,
  turnOffTwoFactor,
  unlockAccount,
  User,
} from "../../users/index.js";

export const UserPath = z.object({
  user: z
    .union([input.uuid, fields.email])
    .meta({ description: "A user's id or email" }),
});

const UserDetail = User.extend({
  acceptedTerms: z
    .object({
      termsUrl: z.string().nullable(),
      privacyUrl: z.string().nullable(),
      address: z.string(),
      acceptedAt: z.iso.datetime(),
    })
    .nullable(),
  lockedAt: output.time.nullable(),
  closedAt: output.time.nullable(),
  subaccounts: z.array(z.object({ id: output.id, name: z.string() })),
  apiKeys: z.array(ApiKey),
});

/** An address may also have had accounts that are now closed; it names the newest. */
export async function findUserId(db, idOrEmail) {
  const column = idOrEmail.includes("@") ? "email" : "id";
  const user = await db.row(
    `SELECT id FROM users WHERE ${column} = $1 ORDER BY closed_at DESC NULLS FIRST LIMIT 1`,
    [idOrEmail],
  );

  if (!user) throw notFound("user");
  return user.id;
}

async function describeUser(context, userId) {
  const { db } = context;
  const subaccounts = await db.rows(
    "SELECT id, name FROM subaccounts WHERE user_id = $1 AND deleted_at IS NULL ORDER BY id",
    [userId],
  );

  return {
    ...(await loadUser(context, userId)),
    subaccounts,
    apiKeys: await listApiKeys(db, userId),
  };
}

export function userRoutes(context) {
  const onUser = (act) => ({
    access: "operator",
    params: UserPath,
    response: UserDetail,
    async handler({ params, body }) {
      const userId = await findUserId(context.db, params.user);
      await act?.(userId, body);
      return describeUser(context, userId);
    },
  });

  const setFrozen = (frozen) => (userId) =>
    context.engine.submit({ type: "freezeUser", userId, frozen });

  const changeAsOperator = (change) => (userId, body) =>
    context.db.transaction((tx) =>
      change(context, tx, { userId, byOperator: true }, body),
    );

  return [
    {
      method: "GET",
      path: "/admin/users/{user}",
      summary: "Show a user",
      ...onUser(),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/freeze",
      summary: "Stop a user from trading and moving funds",
      ...onUser(setFrozen(true)),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/unfreeze",
      summary: "Lift a freeze",
      ...onUser(setFrozen(false)),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/reset-2fa",
      summary:
        "Turn a user's 2FA off, end their sessions and hold their withdrawals",
      ...onUser(changeAsOperator(turnOffTwoFactor)),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/change-email",
      summary:
        "Give a user who has lost their mailbox another address, end their sessions and hold their withdrawals",
      body: z.object({ newEmail: fields.email }),
      ...onUser(changeAsOperator(replaceEmail)),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/lock",
      summary: "Lock an account for a user who cannot get in to do it",
      ...onUser(changeAsOperator(lockAccount)),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/unlock",
      summary: "Let a locked user sign in again, with their withdrawals held",
      ...onUser(changeAsOperator(unlockAccount)),
    },
  ];
}
