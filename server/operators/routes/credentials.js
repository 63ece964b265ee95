import { Refusal } from "@tare/rules";
import { TOTP } from "otpauth";
import { clearGuesses, countLock, limitGuesses } from "../../users/attempts.js";
import { isRightPassword, passwordCounter } from "../../users/passwords.js";
import {
  stepOffsetOf,
  twoFactorCounter,
} from "../../users/two-factor-codes.js";

// No customer's email has a space.
const counterOf = (name) => passwordCounter(`operator ${name.toLowerCase()}`);

/** A name that nobody has is counted, and takes as long, as any other. */
export async function tryPassword(context, { name, passwordHash }, password) {
  const isRight = await isRightPassword(passwordHash, password);
  await limitGuesses(context, counterOf(name), () =>
    isRight ? "right" : "wrong",
  );

  return isRight;
}

export async function forgetGuesses(tx, { id, name }) {
  await clearGuesses(tx, counterOf(name));
  await clearGuesses(tx, twoFactorCounter(id));
}

async function judgeCode({ clock, vault }, tx, person, code) {
  const timestamp = clock.now();
  const offset = stepOffsetOf(
    { vault, clock: { now: () => timestamp } },
    { userId: person.id, sealedSecret: person.twoFactorSecret, code },
  );
  if (offset === null) return "wrong";

  const { rowCount } = await tx.query(
    "UPDATE operators SET last_code_step = $2 WHERE id = $1 AND last_code_step < $2",
    [person.id, TOTP.counter({ timestamp }) + offset],
  );
  return rowCount === 1 ? "right" : "spent";
}

export async function spendCode(context, person, code) {
  const counter = twoFactorCounter(person.id);

  function beginLock(tx) {
    tx.afterCommit(() =>
      context.alertOperator({
        kind: "operator_locked",
        subject: `Someone has the password of ${person.name}, but not their 2FA`,
        text: "Five wrong codes have locked that sign-in. If it was not them, reset it.",
      }),
    );
    return countLock(context, tx, counter);
  }

  const verdict = await limitGuesses(
    context,
    counter,
    (tx) => judgeCode(context, tx, person, code),
    beginLock,
  );
  if (verdict !== "right")
    throw new Refusal("two_factor_invalid", { case: verdict }, "code");
}
