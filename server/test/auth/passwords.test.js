import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@tare/rules";
import { requireWithdrawalsAllowed } from "../../users/index.js";
import {
  inParallel,
  mailedCode,
  newEmail,
  outcomeOf,
  PASSWORD,
  startExchange,
} from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const newPassword = "a new password 7";
const post = (path, body) => exchange.api.request("POST", path, body);
const signIn = ({ email }, password) =>
  post("/auth/login", { email, password });

async function startReset({ email }) {
  await exchange.api.post("/auth/password/forgot", { email });
  const code = await mailedCode(exchange, email);
  return (form) =>
    post("/auth/password/reset", { email, code, newPassword, ...form });
}

test("a reset clears the lock, ends every session and mails the user", async () => {
  const ana = await exchange.createUser();
  await inParallel(5, () => signIn(ana, "wrong"));

  const reset = await startReset(ana);
  assert.deepEqual(await inParallel(5, () => reset()), {
    200: 1,
    "422 code_invalid": 4,
  });

  assert.equal((await ana.refused.get("/me")).status, 401);
  assert.equal(
    await outcomeOf(signIn(ana, PASSWORD)),
    "401 invalid_credentials",
  );
  assert.equal(
    (await exchange.mailTo(ana.email))[0].subject,
    "Your password was reset",
  );
  assert.equal(await outcomeOf(signIn(ana, newPassword)), "200");
});

test("a reset still asks for 2FA, and the mailed code survives the question", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const reset = await startReset(ana);

  assert.equal(await outcomeOf(reset()), "422 two_factor_required");
  assert.equal(
    await outcomeOf(reset({ twoFactorCode: ana.currentCode() })),
    "200",
  );
});

test("asking to reset an unknown address answers and is limited alike, but mails nothing", async () => {
  const email = newEmail();
  const outcomes = await inParallel(6, () =>
    post("/auth/password/forgot", { email }),
  );

  assert.deepEqual(outcomes, { 200: 5, "429 too_many_mails": 1 });
  assert.deepEqual(await exchange.mailTo(email), []);
});

test("a reset code cannot verify a sign-up", async () => {
  const { email } = await exchange.createUser();
  await startReset({ email });

  const code = await mailedCode(exchange, email);
  assert.equal(
    await outcomeOf(
      post("/auth/verify-email", { email, code, password: PASSWORD }),
    ),
    "422 code_invalid",
  );
});

test("a change ends the other sessions and holds withdrawals for 24 hours", async () => {
  const ana = await exchange.createUser({ kyc: true, twoFactor: true });
  const { body: other } = await post("/auth/login", {
    email: ana.email,
    password: PASSWORD,
    deviceToken: ana.deviceToken,
  });
  await requireWithdrawalsAllowed(exchange.context, ana.id);

  await ana.post("/auth/password/change", {
    currentPassword: PASSWORD,
    newPassword,
    twoFactorCode: ana.currentCode(),
  });
  assert.equal(
    (await exchange.client(other.accessToken).refused.get("/me")).status,
    401,
  );
  assert.equal(
    (await ana.get("/me")).withdrawalsHeldUntil,
    new Date(exchange.clock.now() + DAY_MS).toISOString(),
  );

  exchange.clock.advance(DAY_MS - 1);
  await assert.rejects(requireWithdrawalsAllowed(exchange.context, ana.id), {
    code: "withdrawals_held",
  });
  exchange.clock.advance(1);
  await requireWithdrawalsAllowed(exchange.context, ana.id);
});

test("withdrawing needs an approved identity and 2FA", async () => {
  const [unknown, unguarded] = [
    await exchange.createUser({ twoFactor: true }),
    await exchange.createUser({ kyc: true }),
  ];

  await assert.rejects(
    requireWithdrawalsAllowed(exchange.context, unknown.id),
    { code: "kyc_required" },
  );
  await assert.rejects(
    requireWithdrawalsAllowed(exchange.context, unguarded.id),
    { code: "two_factor_required" },
  );
});

test("a session cannot be used to guess the password without limit", async () => {
  const ana = await exchange.createUser();
  assert.deepEqual(
    await ana.post("/auth/password/check", { password: PASSWORD }),
    {},
  );

  assert.deepEqual(
    await ana.refused.post("/auth/password/change", {
      currentPassword: "wrong",
      newPassword,
    }),
    {
      status: 422,
      code: "password_wrong",
      params: {},
      reason: "That password is wrong.",
      field: "currentPassword",
    },
  );
  assert.deepEqual(
    await inParallel(6, () =>
      ana.request("POST", "/auth/password/check", { password: "wrong" }),
    ),
    {
      "422 password_wrong": 3,
      "423 sign_in_locked": 3,
    },
  );
});

test("the current password is no new one", async () => {
  const ana = await exchange.createUser();
  const { code, field } = await ana.refused.post("/auth/password/change", {
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
  });

  assert.deepEqual([code, field], ["password_unchanged", "newPassword"]);
  assert.equal((await ana.get("/me")).withdrawalsHeldUntil, null);
});

test("an address gets 15 codes a day, however patiently they are asked for", async () => {
  const forgot = () =>
    exchange.api.request("POST", "/auth/password/forgot", {
      email: "patient@example.com",
    });
  const hourly = [];

  while (hourly.length < 4) {
    hourly.push(await inParallel(5, forgot));
    exchange.clock.advance(HOUR_MS);
  }
  assert.deepEqual(hourly, [
    { 200: 5 },
    { 200: 5 },
    { 200: 5 },
    { "429 too_many_mails": 5 },
  ]);
});
