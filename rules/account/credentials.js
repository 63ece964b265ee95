const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 10;

const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN = /^([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/i;
const DIGIT_CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`);
const RECOVERY_CODE = new RegExp(`^[A-Z\\d]{${RECOVERY_CODE_LENGTH}}$`);

export const normalizeEmail = (text) => text.trim().toLowerCase();

export function emailProblem(email) {
  const [mailbox, domain = "", ...rest] = email.split("@");
  const isValid =
    email.length <= MAX_EMAIL_LENGTH &&
    rest.length === 0 &&
    MAILBOX.test(mailbox) &&
    DOMAIN.test(domain);

  if (isValid) return null;
  return {
    code: "email_invalid",
    reason: "Enter an email address such as name@example.com.",
  };
}

/** Which parts of the password rule are met, for a live checklist. Passwords are never trimmed. */
export const passwordChecks = (password) => ({
  length: [...password].length >= MIN_PASSWORD_LENGTH,
  letter: /\p{L}/u.test(password),
  digit: /\p{Nd}/u.test(password),
});

export function passwordProblem(password) {
  if ([...password].length > MAX_PASSWORD_LENGTH) {
    return {
      code: "password_too_long",
      reason: `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`,
    };
  }

  const { length, letter, digit } = passwordChecks(password);
  if (!length) {
    return {
      code: "password_too_short",
      reason: `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
    };
  }
  if (!letter) {
    return {
      code: "password_needs_letter",
      reason: "A password needs at least one letter.",
    };
  }
  if (!digit) {
    return {
      code: "password_needs_digit",
      reason: "A password needs at least one digit.",
    };
  }
  return null;
}

/** Mailed, authenticator, recovery and referral codes all ignore spaces, hyphens and letter case. */
export const normalizeCode = (text) => text.replace(/[\s-]/g, "").toUpperCase();

export function codeProblem(code) {
  if (DIGIT_CODE.test(code)) return null;
  return {
    code: "code_malformed",
    reason: `Enter the ${CODE_LENGTH}-digit code.`,
  };
}

export function twoFactorCodeProblem(code) {
  if (DIGIT_CODE.test(code) || RECOVERY_CODE.test(code)) return null;
  return {
    code: "two_factor_code_malformed",
    reason: `Enter the ${CODE_LENGTH}-digit code from your authenticator app, or a recovery code.`,
  };
}
