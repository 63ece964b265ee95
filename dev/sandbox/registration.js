import { Refusal } from "@tare/rules";
import { startSession } from "@tare/server/features/auth/sessions.js";
import {
  ensureMainSubaccount,
  findReferrerId,
  insertUser,
} from "@tare/server/users/users.js";

/** Gives what `POST /auth/verify-email` does. It skips the mail and the rate limits, since a load test makes thousands. */
export async function registerUser(
  context,
  { email, passwordHash, referralCode, address },
) {
  const login = await insertUser(context, {
    email,
    country: "PT",
    referredBy: await findReferrerId(context.db, referralCode),
    passwordHash,
  });
  if (!login) throw new Refusal("email_taken", {}, "email");

  await ensureMainSubaccount(context, login.id);
  return context.db.transaction((tx) =>
    startSession(context, tx, login, { device: { rooted: false }, address }),
  );
}
