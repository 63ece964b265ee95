import { z } from "zod";
import { input } from "../../http/index.js";
import {
  confirmOwner,
  endApiKeys,
  endSessions,
  fields,
  loadUser,
  NotificationChannels,
  NotificationTopic,
  User,
} from "../auth/index.js";

const updatePreferences = (db, userId, changes) =>
  db.transaction(async (tx) => {
    const { notifications } = await tx.row(
      "SELECT notifications FROM users WHERE id = $1 FOR NO KEY UPDATE",
      [userId],
    );
    for (const [topic, channels] of Object.entries(changes.notifications)) {
      Object.assign(notifications[topic], channels);
    }

    await tx.query(
      "UPDATE users SET notifications = $2, onboarding_done = coalesce($3, onboarding_done) WHERE id = $1",
      [userId, notifications, changes.onboardingDone],
    );
  });

async function closeAccount(context, userId) {
  // The engine refuses while anything is left in the account.
  await context.engine.submit({ type: "closeAccount", userId });

  await context.db.transaction(async (tx) => {
    await tx.query("UPDATE users SET closed_at = $2 WHERE id = $1", [
      userId,
      new Date(context.clock.now()),
    ]);
    await endSessions(context, tx, { userId });
    await endApiKeys(context, tx, { userId });
    await context.notifyUser(
      {
        userId,
        topic: "security",
        subject: "Your Tare account is closed",
        text: "Your account is closed. Send nothing more to its deposit addresses.\n\nIf you did not close it, reply to this mail.",
      },
      tx,
    );
  });
}

export const meRoutes = (context) => [
  {
    method: "GET",
    path: "/me",
    summary: "Show the signed-in user",
    access: "session",
    response: User,
    handler: ({ caller }) => loadUser(context, caller.userId),
  },
  {
    method: "PATCH",
    path: "/me",
    summary:
      "Change notification settings, or dismiss the onboarding checklist",
    access: "session",
    body: z.strictObject({
      onboardingDone: z.boolean().optional(),
      notifications: z
        .partialRecord(NotificationTopic, NotificationChannels.partial())
        .default({}),
    }),
    response: User,
    async handler({ caller: { userId }, body }) {
      await updatePreferences(context.db, userId, body);
      return loadUser(context, userId);
    },
  },
  {
    method: "DELETE",
    path: "/me",
    summary: "Close an empty account",
    access: "session",
    rateLimit: "heavy",
    body: z.object({
      password: fields.password,
      twoFactorCode: input.optionalCode,
    }),
    response: User,
    async handler({ caller: { userId }, body }) {
      await confirmOwner(context, { ...body, userId });
      await closeAccount(context, userId);
      return loadUser(context, userId);
    },
  },
];
