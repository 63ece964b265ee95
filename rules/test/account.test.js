import assert from "node:assert/strict";
import { test } from "node:test";
import {
  codeProblem,
  dateOfBirthProblem,
  emailProblem,
  MAX_PHOTO_BYTES,
  normalizeCode,
  normalizeEmail,
  normalizeName,
  passwordChecks,
  passwordProblem,
  photoProblem,
  subaccountNameProblem,
  twoFactorCodeProblem,
} from "../index.js";

function assertCodes(findProblem, cases) {
  for (const [value, code] of cases) {
    assert.equal(findProblem(value)?.code ?? null, code, value.slice(0, 40));
  }
}

test("emails ignore letter case and outer spaces", () => {
  assert.equal(normalizeEmail(" Ana@Example.COM "), "ana@example.com");
});

test("an email is one mailbox at one domain", () => {
  assertCodes(emailProblem, [
    ["ana+tare@mail.example.co.uk", null],
    ["o'neil@example.com", null],
    ["ana", "email_invalid"],
    ["ana@example", "email_invalid"],
    ["ana..b@example.com", "email_invalid"],
    ["ana@example.com,bo@example.com", "email_invalid"],
    ["ana@example.com\nbcc: bo", "email_invalid"],
    [`${"a".repeat(243)}@example.com`, "email_invalid"],
  ]);
});

test("a password needs ten characters, a letter of any script and a digit", () => {
  assertCodes(passwordProblem, [
    ["abcdefghi1", null],
    ["пароль1234", null],
    ["a1        ", null],
    ["abcdefgh1", "password_too_short"],
    ["a1🔑🔑🔑🔑", "password_too_short"],
    ["1234567890", "password_needs_letter"],
    ["abcdefghij", "password_needs_digit"],
    ["a1".repeat(129), "password_too_long"],
  ]);
  assert.deepEqual(passwordChecks("abc"), {
    length: false,
    letter: true,
    digit: false,
  });
});

test("codes ignore spaces, hyphens and letter case", () => {
  assert.equal(normalizeCode(" 123 456\n"), "123456");
  assert.equal(normalizeCode("abcde-fg234"), "ABCDEFG234");
});

test("a 2FA field takes a recovery code, and a mailed code's field does not", () => {
  assertCodes(codeProblem, [
    ["012345", null],
    ["12345", "code_malformed"],
    ["ABCDEFG234", "code_malformed"],
  ]);
  assertCodes(twoFactorCodeProblem, [
    ["012345", null],
    ["ABCDEFG234", null],
    ["ABCDEF", "two_factor_code_malformed"],
  ]);
});

test("a subaccount's name has 1 to 24 printable characters", () => {
  assert.equal(normalizeName("  Long \t term "), "Long term");
  assertCodes(subaccountNameProblem, [
    ["🚀".repeat(24), null],
    ["", "name_missing"],
    ["x".repeat(25), "name_too_long"],
    ["a\0b", "name_unprintable"],
    ["a\ud800", "name_unprintable"],
  ]);
});

test("a user comes of age on their eighteenth birthday", () => {
  assertCodes(
    (date) => dateOfBirthProblem(date, Date.parse("2027-01-06T00:00:00Z")),
    [
      ["2009-01-06", null],
      ["2000-02-29", null],
      ["2009-01-07", "too_young"],
      ["2001-02-29", "date_of_birth_invalid"],
      ["17/05/1990", "date_of_birth_invalid"],
      ["1899-12-31", "date_of_birth_invalid"],
      ["2030-01-01", "date_of_birth_invalid"],
    ],
  );
});

test("a photo is a JPEG or PNG of at most 4 MB, judged by its content", () => {
  const jpegOf = (bytes) =>
    Buffer.alloc(bytes, "ffd8ff", "hex").toString("base64");

  assertCodes(photoProblem, [
    [jpegOf(MAX_PHOTO_BYTES), null],
    [jpegOf(MAX_PHOTO_BYTES + 3), "photo_too_large"],
    [Buffer.from("<svg/>").toString("base64"), "photo_invalid"],
    ["/9j/not base64!", "photo_invalid"],
  ]);
});
