import punycode from "punycode.js";
import { asciiDigits } from "../input/digits.js";
import { Refusal } from "../refusal.js";

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 10;

const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN = /^([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/i;
const DIGIT_CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`);
const RECOVERY_CODE = new RegExp(`^[A-Z\\d]{${RECOVERY_CODE_LENGTH}}$`);

const INTERNATIONAL_DOMAIN = /@[\p{L}\p{M}\p{N}.。-]{1,253}$/u;
// Copying brings these along unseen, above all from right-to-left text.
const UNSEEN = /\p{Cf}/gu;

/** A domain such as `bücher.example` takes the ASCII form in which mail is sent to it. */
export const normalizeEmail = (text) =>
  text
    .replace(UNSEEN, "")
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(INTERNATIONAL_DOMAIN, (domain) => punycode.toASCII(domain));

export function emailProblem(email) {
  const [mailbox, domain = "", ...rest] = email.split("@");
  const isValid =
    email.length <= MAX_EMAIL_LENGTH &&
    rest.length === 0 &&
    MAILBOX.test(mailbox) &&
    DOMAIN.test(domain);

  return isValid ? null : new Refusal("email_invalid");
}

/** Which parts of the password rule are met, for a live checklist. Passwords are never trimmed. */
export const passwordChecks = (password) => ({
  length: [...password].length >= MIN_PASSWORD_LENGTH,
  letter: /\p{L}/u.test(password),
  digit: /\p{Nd}/u.test(password),
});

export function passwordProblem(password) {
  if ([...password].length > MAX_PASSWORD_LENGTH)
    return new Refusal("password_too_long", { max: MAX_PASSWORD_LENGTH });

  const { length, letter, digit } = passwordChecks(password);
  if (!length)
    return new Refusal("password_too_short", { min: MIN_PASSWORD_LENGTH });
  if (!letter) return new Refusal("password_needs_letter");
  if (!digit) return new Refusal("password_needs_digit");
  return null;
}

export function passwordChangeProblem({ currentPassword, newPassword }) {
  if (newPassword.normalize() !== currentPassword.normalize()) return null;
  return new Refusal("password_unchanged", {}, "newPassword");
}

/** Mailed, authenticator, recovery and referral codes all ignore spaces, hyphens and letter case. */
export const normalizeCode = (text) =>
  asciiDigits(text)
    .replace(UNSEEN, "")
    .replace(/[\s\p{Pd}]/gu, "")
    .toUpperCase();

export function codeProblem(code) {
  if (DIGIT_CODE.test(code)) return null;
  return new Refusal("code_malformed", { digits: CODE_LENGTH });
}

export function twoFactorCodeProblem(code) {
  if (DIGIT_CODE.test(code) || RECOVERY_CODE.test(code)) return null;
  return new Refusal("two_factor_code_malformed", { digits: CODE_LENGTH });
}
