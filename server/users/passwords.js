import { Algorithm, hash, verify } from "@node-rs/argon2";
import { Refusal } from "@tare/rules";
import { limitGuesses } from "./attempts.js";
import { spendTwoFactorCodeIfOn } from "./two-factor-codes.js";

// Keyboards differ in whether they send "é" as one character or two, hence `normalize`.

export const hashPassword = (password) =>
  hash(password.normalize(), { algorithm: Algorithm.Argon2id });

export const passwordCounter = (email) => ({
  kind: "password",
  subject: email,
});

/** Without a hash it is a wrong guess that takes as long as any other. */
export const isRightPassword = (passwordHash, password) =>
  passwordHash
    ? verify(passwordHash, password.normalize())
    : hashPassword(password).then(() => false);

/** For a signed-in user. The refusal is no 401, which a client would take for an expired token. */
export async function confirmPassword(
  context,
  { userId, password },
  field = "password",
) {
  const user = await context.db.row(
    "SELECT email, password_hash FROM users WHERE id = $1",
    [userId],
  );

  const isRight = await isRightPassword(user.passwordHash, password);
  await limitGuesses(context, passwordCounter(user.email), () =>
    isRight ? "right" : "wrong",
  );
  if (!isRight) throw new Refusal("password_wrong", {}, field);
}

/** Makes a signed-in user prove who they are: the password, and a code if 2FA is on. */
export async function confirmOwner(
  context,
  { userId, sessionId, password, twoFactorCode },
  passwordField,
) {
  await confirmPassword(context, { userId, password }, passwordField);
  await spendTwoFactorCodeIfOn(context, {
    userId,
    sessionId,
    code: twoFactorCode,
  });
}
