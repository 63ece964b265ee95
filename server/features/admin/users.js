import { z } from "zod";
import { reviewStanding } from "../../compliance/index.js";
import { output } from "../../http/index.js";
import {
  ApiKey,
  fields,
  findUserId,
  listApiKeys,
  loadUser,
  lockAccount,
  replaceEmail,
  turnOffTwoFactor,
  unlockAccount,
  User,
  UserPath,
  SEE_CUSTOMERS,
} from "../../users/index.js";
import { addNote, findFreezeReason, noteText } from "./notes.js";

const UserDetail = User.extend({
  acceptedTerms: z
    .object({
      termsUrl: z.string().nullable(),
      privacyUrl: z.string().nullable(),
      address: z.string(),
      acceptedAt: z.iso.datetime(),
    })
    .nullable(),
  freezeReason: z.string().nullable().describe("Which the user does not see"),
  lockedAt: output.time.nullable(),
  closedAt: output.time.nullable(),
  subaccounts: z.array(z.object({ id: output.id, name: z.string() })),
  apiKeys: z.array(ApiKey),
});

const Reason = z.object({ reason: noteText.describe("Kept as a note") });

async function describeUser(context, userId) {
  const { db } = context;
  const subaccounts = await db.rows(
    "SELECT id, name FROM subaccounts WHERE user_id = $1 AND deleted_at IS NULL ORDER BY id",
    [userId],
  );

  const user = await loadUser(context, userId);

  return {
    ...user,
    freezeReason: user.frozen ? await findFreezeReason(db, userId) : null,
    subaccounts,
    apiKeys: await listApiKeys(db, userId),
  };
}

export function userRoutes(context) {
  const onUser = (act) => ({
    access: "operator",
    roles: ["support", "compliance"],
    params: UserPath,
    response: UserDetail,
    async handler({ caller, params, body, commit }) {
      const userId = await findUserId(context.db, params.user);
      if (!act) return describeUser(context, userId);

      // What a commit gives is the answer that its idempotency key keeps.
      const commitAndDescribe = (change) =>
        commit(async (tx) => {
          await change(tx);
          return describeUser({ ...context, db: tx }, userId);
        });
      return act(userId, body, commitAndDescribe, caller);
    },
  });

  const setFrozen =
    (frozen) =>
    async (userId, { reason: text = "" }, commit, { operator }) => {
      const kind = frozen ? "freeze" : "unfreeze";

      await context.engine.submit({ type: "freezeUser", userId, frozen });
      return commit((tx) =>
        addNote(context, tx, { userId, operator, kind, text }),
      );
    };

  const setCountry = (userId, { country, reason }, commit, { operator }) =>
    commit(async (tx) => {
      const former = await tx.row(
        "SELECT country FROM users WHERE id = $1 FOR NO KEY UPDATE",
        [userId],
      );
      const text = `${former.country} → ${country}: ${reason}`;

      await tx.query("UPDATE users SET country = $2 WHERE id = $1", [
        userId,
        country,
      ]);
      await addNote(context, tx, { userId, operator, kind: "country", text });
      await reviewStanding(context, tx, userId);
    });

  const changeAsOperator = (change) => (userId, body, commit) =>
    commit((tx) => change(context, tx, { userId, byOperator: true }, body));

  /** For a change that could hand the account to someone else. */
  const takeover =
    (kind, describe) =>
    async ({ params, body }) => {
      const { id, email } = await loadUser(
        context,
        await findUserId(context.db, params.user),
      );
      const details = { email, ...body };

      return { kind, params: details, summary: describe(details), userId: id };
    };

  return [
    {
      method: "GET",
      path: "/admin/users/{user}",
      summary: "Show a user",
      ...onUser(),
      roles: SEE_CUSTOMERS,
    },
    {
      method: "POST",
      path: "/admin/users/{user}/freeze",
      summary: "Stop a user from trading and moving funds",
      body: Reason.partial(),
      ...onUser(setFrozen(true)),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/unfreeze",
      summary: "Lift a freeze",
      body: Reason.partial(),
      ...onUser(setFrozen(false)),
    },
    {
      method: "PUT",
      path: "/admin/users/{user}/country",
      summary: "Correct a user's country, which may block or unblock them",
      body: Reason.extend({ country: fields.country }),
      ...onUser(setCountry),
      roles: ["compliance"],
      alerts: true,
    },
    {
      method: "POST",
      path: "/admin/users/{user}/reset-2fa",
      summary:
        "Turn a user's 2FA off, end their sessions and hold their withdrawals",
      ...onUser(changeAsOperator(turnOffTwoFactor)),
      secondOperator: takeover(
        "reset_2fa",
        ({ email }) => `Turn off the 2FA of ${email}`,
      ),
    },
    {
      method: "POST",
      path: "/admin/users/{user}/change-email",
      summary:
        "Give a user who has lost their mailbox another address, end their sessions and hold their withdrawals",
      body: z.object({ newEmail: fields.email }),
      ...onUser(changeAsOperator(replaceEmail)),
      secondOperator: takeover(
        "change_email",
        ({ email, newEmail }) => `Change the email of ${email} to ${newEmail}`,
      ),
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
