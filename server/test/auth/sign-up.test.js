import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  DEFAULT_NOTIFICATIONS,
  HOUR_MS,
  MINUTE_MS,
  Refusal,
} from "@tare/rules";
import {
  addPseudoLanguage,
  PSEUDO,
} from "../../../dev/support/pseudo-language.js";
import {
  inParallel,
  mailedCode,
  newEmail,
  outcomeOf,
  PASSWORD,
  startExchange,
} from "../support/index.js";

const exchange = await startExchange({
  env: { TERMS_URL: "https://example.com/terms/2" },
});
after(() => exchange.stop());

const post = (path, body) => exchange.api.request("POST", path, body);
const signUp = (email, form) =>
  post("/auth/signup", { email, password: PASSWORD, country: "PT", ...form });
const verify = (email, code, password = PASSWORD) =>
  post("/auth/verify-email", { email, code, password });
const signIn = (email, password = PASSWORD) =>
  post("/auth/login", { email, password });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function startSignUp() {
  const email = newEmail();
  await signUp(email);
  return { email, code: await mailedCode(exchange, email) };
}

test("the code is mailed in the app's language, or in English if the exchange lacks it", async () => {
  addPseudoLanguage();

  for (const [language, isEnglish] of [
    [PSEUDO, false],
    ["pt-BR", true],
  ]) {
    const email = newEmail();
    await signUp(email, { language });
    const [{ subject }] = await exchange.mailTo(email);

    assert.equal(/[a-z]/.test(subject), isEnglish);
  }
});

test("signing up works with the email, country and codes as people type them", async () => {
  const referrer = await exchange.createUser();
  const referralCode = ` ${referrer.referralCode.toLowerCase().replace(/^..../, "$& ")}`;
  await signUp(" Ana@Example.COM ", { country: "pt", referralCode });

  const code = await mailedCode(exchange, "ana@example.com");
  const { body } = await verify("ANA@example.com", code.replace(/^.../, "$& "));

  assert.deepEqual(await exchange.client(body.accessToken).get("/me"), {
    id: body.user.id,
    email: "ana@example.com",
    emailVerified: true,
    country: "PT",
    kycStatus: "none",
    kycRejectionReason: null,
    twoFactorEnabled: false,
    referralCode: body.user.referralCode,
    referredBy: referrer.id,
    onboardingDone: false,
    notifications: DEFAULT_NOTIFICATIONS,
    frozen: false,
    countryBlocked: false,
    identityNeededFor: [],
    language: "en",
    hasAntiPhishingPhrase: false,
    withdrawalsHeldUntil: null,
    createdAt: new Date(exchange.clock.now()).toISOString(),
  });
  assert.deepEqual(
    await exchange.db.rows(
      "SELECT is_main FROM subaccounts WHERE user_id = $1",
      [body.user.id],
    ),
    [{ isMain: true }],
  );
});

test("a wrong field is named, and no mail is sent", async () => {
  const email = newEmail();
  const cases = [
    [{ email: "ana" }, 400, "Enter an email address such as name@example.com."],
    [{ password: "short 1" }, 400, "A password needs at least 10 characters."],
    [
      { password: "long enough 1\0" },
      400,
      "password contains a character that cannot be stored.",
    ],
    [
      { country: "ZZ" },
      400,
      "country must be a two-letter country code such as PT.",
    ],
    [
      { referralCode: "NOBODY" },
      422,
      "No account has this referral code. Check it, or leave it empty.",
    ],
  ];

  for (const [form, expectedStatus, reason] of cases) {
    const { status, body } = await signUp(email, form);
    assert.deepEqual(
      [status, body.field, body.reason],
      [expectedStatus, ...Object.keys(form), reason],
    );
  }
  assert.deepEqual(await exchange.mailTo(email), []);
});

test("an empty referral code is no referral code", async () => {
  assert.equal(
    await outcomeOf(signUp(newEmail(), { referralCode: " " })),
    "200",
  );
});

test("a code lasts ten minutes", async () => {
  const [early, late] = [await startSignUp(), await startSignUp()];

  exchange.clock.advance(10 * MINUTE_MS - 1);
  assert.equal(await outcomeOf(verify(early.email, early.code)), "200");
  exchange.clock.advance(1);
  assert.equal(
    await outcomeOf(verify(late.email, late.code)),
    "422 code_invalid",
  );
});

test("a code allows five tries, also in parallel", async () => {
  for (const [wrongTries, outcome] of [
    [4, "200"],
    [5, "422 code_invalid"],
  ]) {
    const { email, code } = await startSignUp();
    await inParallel(wrongTries, () => verify(email, otherThan(code)));
    assert.equal(await outcomeOf(verify(email, code)), outcome);
  }
});

test("a code works once, also in parallel", async () => {
  const { email, code } = await startSignUp();
  const outcomes = await inParallel(10, () => verify(email, code));
  assert.equal(outcomes[200], 1);
  assert.equal(await outcomeOf(verify(email, code)), "422 code_invalid");
});

test("a new code replaces the old one", async () => {
  const { email, code } = await startSignUp();
  await post("/auth/resend-code", { email });

  assert.equal(await outcomeOf(verify(email, code)), "422 code_invalid");
  assert.equal(
    await outcomeOf(verify(email, await mailedCode(exchange, email))),
    "200",
  );
});

test("signing up with someone else's address gains nothing, before or after its owner does", async () => {
  const email = newEmail();
  const stranger = { password: "a stranger's 1", country: "FR" };
  await signUp(email, stranger);
  await signUp(email);
  await signUp(email, stranger);

  const { body } = await verify(email, await mailedCode(exchange, email));
  assert.equal(body.user.country, "PT");
  assert.equal(
    await outcomeOf(signIn(email, stranger.password)),
    "401 invalid_credentials",
  );
  assert.equal(await outcomeOf(signIn(email)), "200");
});

test("no step of signing up shows whether an address has an account", async () => {
  const owner = await exchange.createUser();
  const password = "a stranger's 1";

  async function answersFor(email) {
    const steps = [
      await signUp(email, { password }),
      await signIn(email, password),
      await verify(email, "000000", password),
      await post("/auth/resend-code", { email }),
    ];
    return steps.map(({ status, body }) => ({ status, body }));
  }
  assert.deepEqual(await answersFor(owner.email), await answersFor(newEmail()));

  const [newest] = await exchange.mailTo(owner.email);
  assert.equal(newest.subject, "You already have a Tare account");
  assert.equal(await outcomeOf(signIn(owner.email)), "200");
});

test("signing in before verifying asks for the code, and mails another only if it has expired", async () => {
  const { email } = await startSignUp();
  assert.equal(await outcomeOf(signIn(email)), "422 email_not_verified");
  assert.equal((await exchange.mailTo(email)).length, 1);

  exchange.clock.advance(HOUR_MS);
  assert.equal(await outcomeOf(signIn(email)), "422 email_not_verified");
  assert.equal(
    await outcomeOf(verify(email, await mailedCode(exchange, email))),
    "200",
  );
});

test("an address gets five codes an hour", async () => {
  const { email } = await startSignUp();
  const resend = () => post("/auth/resend-code", { email });

  assert.deepEqual(await inParallel(10, resend), {
    200: 4,
    "429 too_many_mails": 6,
  });
  assert.equal((await resend()).headers.get("Retry-After"), "3600");
  assert.equal((await exchange.mailTo(email)).length, 5);

  exchange.clock.advance(HOUR_MS);
  assert.equal(await outcomeOf(resend()), "200");
});

test("a verification that finds the engine unavailable can be sent again", async (t) => {
  const { email, code } = await startSignUp();
  const submit = t.mock.method(exchange.context.engine, "submit", async () => {
    throw new Refusal("unavailable");
  });
  assert.equal(await outcomeOf(verify(email, code)), "503 unavailable");

  submit.mock.restore();
  assert.equal(await outcomeOf(verify(email, code)), "200");
});

test("the right password before the email code never locks sign-in", async () => {
  const form = { email: newEmail(), password: PASSWORD, country: "PT" };
  await exchange.api.post("/auth/signup", form);

  assert.deepEqual(
    await inParallel(7, () =>
      exchange.api.request("POST", "/auth/login", form),
    ),
    { "422 email_not_verified": 7 },
  );
});

test("an international domain and its punycode are one account, and its code may be in Persian digits", async () => {
  const [typed, ascii] = ["info@bücher.example", "info@xn--bcher-kva.example"];
  await exchange.api.post("/auth/signup", {
    email: typed,
    password: PASSWORD,
    country: "DE",
  });
  const code = (await mailedCode(exchange, ascii)).replace(
    /\d/g,
    (digit) => "۰۱۲۳۴۵۶۷۸۹"[digit],
  );

  const { user } = await exchange.api.post("/auth/verify-email", {
    email: ascii,
    password: PASSWORD,
    code,
  });
  const again = await exchange.api.post("/auth/login", {
    email: typed,
    password: PASSWORD,
  });
  assert.equal(again.user.id, user.id);
});

test("the acceptance of the operator's terms is recorded with the documents, the time and the address", async () => {
  const form = { email: newEmail(), password: PASSWORD, country: "PT" };
  const documents = {
    termsUrl: "https://example.com/terms/2",
    privacyUrl: null,
  };
  assert.deepEqual((await exchange.api.get("/exchange")).operator, {
    name: "Tare",
    supportEmail: "exchange@example.com",
    ...documents,
  });

  const declined = await exchange.api.refused.post("/auth/signup", {
    ...form,
    acceptTerms: false,
  });
  assert.equal(declined.code, "terms_not_accepted");

  await exchange.api.post("/auth/signup", { ...form, acceptTerms: true });
  await exchange.api.post("/auth/verify-email", {
    ...form,
    code: await mailedCode(exchange, form.email),
  });

  const { acceptedTerms } = await exchange.operator.get(
    `/admin/users/${form.email}`,
  );
  assert.deepEqual(acceptedTerms, {
    ...documents,
    address: "127.0.0.1",
    acceptedAt: new Date(exchange.clock.now()).toISOString(),
  });
});
