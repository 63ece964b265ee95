import { DUST_LIMIT_USD, formatUnits } from "@tare/rules";
import { z } from "zod";
import { input } from "../../http/index.js";
import {
  confirmPassword,
  endApiKeys,
  endSessions,
  fields,
  loadUser,
  spendTwoFactorCodeIfOn,
  User,
} from "../../users/index.js";

const closeLogin = (context, userId) =>
  context.db.transaction(async (tx) => {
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

/** The 2FA code is spent last, so that it is still good when the user comes back to forfeit their dust. */
async function closeAccount(
  context,
  userId,
  { password, twoFactorCode, forfeitDust },
) {
  const { engine } = context;

  await confirmPassword(context, { userId, password });
  await engine.submit({ type: "checkClosing", userId, forfeitDust });
  await spendTwoFactorCodeIfOn(context, { userId, code: twoFactorCode });

  await engine.submit({ type: "closeAccount", userId, forfeitDust });
  await closeLogin(context, userId);
}

export const closingRoute = (context) => ({
  method: "DELETE",
  path: "/me",
  summary: "Close an account that is empty, or holds only dust",
  access: "session",
  rateLimit: "heavy",
  body: z.object({
    password: fields.password,
    twoFactorCode: input.optionalCode,
    forfeitDust: z
      .boolean()
      .default(false)
      .describe(
        `Gives the exchange the remaining balances, if all have a price and are worth less than ${formatUnits(DUST_LIMIT_USD)} USD together`,
      ),
  }),
  response: User,
  async handler({ caller: { userId }, body }) {
    await closeAccount(context, userId, body);
    return loadUser(context, userId);
  },
});
