import { notFound } from "@tare/rules";
import { z } from "zod";
import { input, output } from "../../http/index.js";
import { ApiKey, listApiKeys } from "../account/index.js";
import { fields, loadUser, turnOffTwoFactor, User } from "../../users/index.js";

export const UserPath = z.object({
  user: z
    .union([input.uuid, fields.email])
    .meta({ description: "A user's id or email" }),
});

const UserDetail = User.extend({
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
  const standing = await db.row("SELECT closed_at FROM users WHERE id = $1", [
    userId,
  ]);
  const subaccounts = await db.rows(
    "SELECT id, name FROM subaccounts WHERE user_id = $1 AND deleted_at IS NULL ORDER BY subaccounts.id",
    [userId],
  );

  return {
    ...(await loadUser(context, userId)),
    ...standing,
    subaccounts,
    apiKeys: await listApiKeys(db, userId),
  };
}

export function userRoutes(context) {
  const onUser = (act) => ({
    access: "operator",
    params: UserPath,
    response: UserDetail,
    async handler({ params }) {
      const userId = await findUserId(context.db, params.user);
      await act?.(userId);
      return describeUser(context, userId);
    },
  });

  const setFrozen = (frozen) => (userId) =>
    context.engine.submit({ type: "freezeUser", userId, frozen });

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
      ...onUser((userId) => turnOffTwoFactor(context, { userId })),
    },
  ];
}
