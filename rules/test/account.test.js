import assert from "node:assert/strict";
import { test } from "node:test";
import {
  codeProblem,
  dateOfBirthProblem,
  emailProblem,
  keyAddressesProblem,
  keyAddressProblem,
  keyAddressTest,
  MAX_PHOTO_BYTES,
  normalizeCode,
  normalizeEmail,
  normalizeName,
  passwordChecks,
  passwordProblem,
  photoProblem,
  phraseProblem,
  readKeyAddresses,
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

test("an international domain is the same address as its punycode", () => {
  const spellings = [
    "info@bücher.example",
    "Info@BU\u0308CHER.example",
    "\u200Finfo＠bücher。example",
    "info@xn--bcher-kva.example",
  ];

  for (const typed of spellings)
    assert.equal(normalizeEmail(typed), "info@xn--bcher-kva.example");
  assert.equal(emailProblem(normalizeEmail("ivan@пример.рф")), null);
  assert.equal(
    emailProblem(normalizeEmail("a@b€.example")).code,
    "email_invalid",
  );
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

test("a code may be in the digits of any script", () => {
  for (const typed of ["١٢٣٤٥٦", "\u200F۱۲۳ ۴۵۶", "１２３－４５６"])
    assert.equal(normalizeCode(typed), "123456");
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

test("a name hides nothing, but keeps the joiners that its spelling needs", () => {
  const hiding = [
    "\u200B",
    "Main\u200B",
    "Ma\u200Din",
    "Main\uFE0F",
    "M\u00ADain",
    "\u2060",
    "\u3164",
    "\u2800",
    "\u202Eniam",
  ];
  const spelled = [
    "پس\u200Cانداز",
    "ශ්\u200Dරී",
    "👩🏽\u200D🚀",
    "❤\uFE0F\u200D🔥",
    "1\uFE0F\u20E3",
  ];

  assertCodes(subaccountNameProblem, [
    ...hiding.map((name) => [name, "name_unprintable"]),
    ...spelled.map((name) => [name, null]),
  ]);
  assert.equal(normalizeName("E\u0301pargne"), "Épargne");
});

test("an anti-phishing phrase has 4 to 32 printable characters", () => {
  assertCodes(phraseProblem, [
    ["Blue", null],
    ["Red", "phrase_length"],
    ["x".repeat(33), "phrase_length"],
    ["\u200B".repeat(4), "phrase_unprintable"],
  ]);
});

test("a key's addresses are read as people list them, and only in their plain forms", () => {
  assert.deepEqual(readKeyAddresses(" 10.0.0.1, 10.0.0.1;\n2001:DB8::/32 "), [
    "10.0.0.1",
    "2001:db8::/32",
  ]);
  assert.deepEqual(readKeyAddresses(" "), []);

  const wrong = [
    "10.1",
    "010.0.0.1",
    "10.0.0.256",
    "10.0.0.0/33",
    "0.0.0.0/0",
    "fe80::1%eth0",
    "example.com",
    "",
  ];
  assertCodes(
    keyAddressProblem,
    wrong.map((text) => [text, "ip_address_invalid"]),
  );
  assert.equal(
    keyAddressesProblem(Array(21).fill("::1")).code,
    "too_many_ip_addresses",
  );
});

test("a caller is on a key's list by address or range, also behind an IPv6 socket", () => {
  const isListed = keyAddressTest([
    "203.0.113.7",
    "10.2.0.0/16",
    "2001:db8::/32",
  ]);
  const listed = ["203.0.113.7", "::ffff:10.2.9.9", "2001:db8:1::5"];
  const others = [
    "203.0.113.8",
    "10.3.0.0",
    "2001:db9::",
    "nonsense",
    undefined,
  ];

  assert.deepEqual([...listed, ...others].filter(isListed), listed);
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
