import { texts } from "@tare/rules";
import { z } from "zod";
import {
  loadUser,
  NotificationChannels,
  NotificationTopic,
  User,
} from "../../users/index.js";

const updatePreferences = (db, userId, changes) =>
  db.transaction(async (tx) => {
    const { notifications } = await tx.row(
      "SELECT notifications FROM users WHERE id = $1 FOR NO KEY UPDATE",
      [userId],
    );
    for (const [topic, channels] of Object.entries(changes.notifications)) {
      notifications[topic] = { ...notifications[topic], ...channels };
    }

    await tx.query(
      `UPDATE users SET notifications = $2, onboarding_done = coalesce($3, onboarding_done),
         language = coalesce($4, language)
       WHERE id = $1`,
      [userId, notifications, changes.onboardingDone, changes.language],
    );
  });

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
      "Change notification settings or the language of mail, or dismiss the onboarding checklist",
    access: "session",
    body: z.strictObject({
      onboardingDone: z.boolean().optional(),
      language: z.enum(Object.keys(texts.store.data)).optional(),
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
];
