import {
  codeProblem,
  emailProblem,
  normalizeCode,
  normalizeEmail,
  passwordProblem,
  twoFactorCodeProblem,
} from "@tare/rules";
import i18next from "i18next";

// How `useAuthForm` reads and checks each kind of field.

const required = (textKey) => (value) =>
  value ? null : { reason: i18next.t(textKey) };

export const EMAIL = { read: normalizeEmail, problemOf: emailProblem };
export const PASSWORD = { problemOf: required("auth:password.missing") };
export const NEW_PASSWORD = { problemOf: passwordProblem };
export const COUNTRY = { problemOf: required("auth:country.missing") };
export const MAILED_CODE = { read: normalizeCode, problemOf: codeProblem };
export const TWO_FACTOR_CODE = {
  read: normalizeCode,
  problemOf: twoFactorCodeProblem,
};
export const OPTIONAL_CODE = {
  read: (text) => normalizeCode(text) || undefined,
};
export const TERMS = {
  read: Boolean,
  problemOf: required("auth:terms.missing"),
};
