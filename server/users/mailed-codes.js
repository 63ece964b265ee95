// A mailed code is `{ email, purpose, code, about?, field? }`. With `about`, it proves nothing about anything else.

import { CODE_LENGTH, MINUTE_MS, Refusal } from "@tare/rules";
import { randomCode } from "../secrets.js";
import { findLogin } from "./users.js";

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;

// One answer for wrong, expired, used and never sent, so that it says nothing about the address.
export const codeInvalid = (field = "code") =>
  new Refusal("code_invalid", {}, field);

const digestOf = (vault, { email, code, about }) =>
  vault.digest(`${email}:${code}${about ? `:${about}` : ""}`);

/** Replaces any earlier code for that address and purpose. */
async function issueCode({ clock, vault }, tx, wanted) {
  const code = randomCode(CODE_LENGTH, "0123456789");

  await tx.query(
    `INSERT INTO mailed_codes (email, purpose, code_digest, tries, expires_at) VALUES ($1, $2, $3, 0, $4)
     ON CONFLICT (email, purpose) DO UPDATE SET code_digest = $3, tries = 0, expires_at = $4`,
    [
      wanted.email,
      wanted.purpose,
      digestOf(vault, { ...wanted, code }),
      new Date(clock.now() + LIFETIME_MINUTES * MINUTE_MS),
    ],
  );
  return code;
}

/** The purpose is also the kind of the mail, whose text may use `params`. */
export async function mailCode(context, tx, { params, ...wanted }) {
  const code = await issueCode(context, tx, wanted);

  await context.notices.mailTo(
    {
      to: wanted.email,
      language: wanted.language,
      kind: wanted.purpose,
      params: { ...params, code, minutes: LIFETIME_MINUTES },
    },
    tx,
  );
}

/** An address that has an account goes through the same steps. Only the mail differs, and only its owner sees that. */
export async function mailCodeToNewAddress(context, tx, wanted) {
  if (!(await findLogin(tx, wanted.email)))
    return mailCode(context, tx, wanted);

  await issueCode(context, tx, wanted);
  return context.notices.mailTo(
    { to: wanted.email, kind: "address_in_use" },
    tx,
  );
}

export async function hasLiveCode({ db, clock }, { email, purpose }) {
  const { rowCount } = await db.query(
    "SELECT FROM mailed_codes WHERE email = $1 AND purpose = $2 AND expires_at > $3 AND tries < $4",
    [email, purpose, new Date(clock.now()), MAX_TRIES],
  );
  return rowCount > 0;
}

/** A wrong code uses up a try. A right one stays good until `consumeCode`, since a later step may refuse. */
export async function checkCode({ db, clock, vault }, mailed) {
  const attempt = await db.row(
    `UPDATE mailed_codes SET tries = tries + (code_digest <> $3)::int
     WHERE email = $1 AND purpose = $2 AND expires_at > $4 AND tries < $5
     RETURNING code_digest = $3 AS is_right`,
    [
      mailed.email,
      mailed.purpose,
      digestOf(vault, mailed),
      new Date(clock.now()),
      MAX_TRIES,
    ],
  );
  if (!attempt?.isRight) throw codeInvalid(mailed.field);
}

export async function consumeCode({ vault }, tx, mailed) {
  const { rowCount } = await tx.query(
    "DELETE FROM mailed_codes WHERE email = $1 AND purpose = $2 AND code_digest = $3",
    [mailed.email, mailed.purpose, digestOf(vault, mailed)],
  );
  if (rowCount === 0) throw codeInvalid(mailed.field);
}
