import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { authenticatorCode } from "../../../dev/support/customer.js";
import { confirmRootedTrade, spendTwoFactorCode } from "../../users/index.js";
import {
  inParallel,
  outcomeOf,
  PASSWORD,
  startExchange,
  TWO_FACTOR_STEP_MS,
} from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const createGuardedUser = (options) =>
  exchange.createUser({ twoFactor: true, ...options });
const signIn = ({ email }, form) =>
  exchange.api.request("POST", "/auth/login", {
    email,
    password: PASSWORD,
    ...form,
  });
const tryCode = (user, twoFactorCode) =>
  outcomeOf(signIn(user, { twoFactorCode }));
const codeAt = (secret, steps) =>
  authenticatorCode(secret, exchange.clock.now() + steps * TWO_FACTOR_STEP_MS);

test("the secret is encrypted at rest", async () => {
  const ana = await createGuardedUser();
  const { stored } = await exchange.db.row(
    "SELECT two_factor_secret AS stored FROM users WHERE id = $1",
    [ana.id],
  );

  assert.equal(stored.includes(ana.twoFactorSecret), false);
  assert.equal(
    exchange.context.vault.decrypt(stored, ana.id).toString(),
    ana.twoFactorSecret,
  );
  assert.throws(() => exchange.context.vault.decrypt(stored, "another user"));
});

test("a new device needs a code, and a known one does not, even after signing out", async () => {
  const [ana, bo] = [await createGuardedUser(), await createGuardedUser()];
  assert.equal(await outcomeOf(signIn(ana)), "422 two_factor_required");
  assert.equal(
    await outcomeOf(signIn(ana, { deviceToken: bo.deviceToken })),
    "422 two_factor_required",
  );

  const { body: tablet } = await signIn(ana, {
    twoFactorCode: ana.currentCode(),
  });
  await exchange.client(tablet.accessToken).post("/auth/logout");
  assert.equal(
    await outcomeOf(signIn(ana, { deviceToken: tablet.deviceToken })),
    "200",
  );
  assert.equal(
    await outcomeOf(signIn(ana, { deviceToken: ana.deviceToken })),
    "200",
  );
});

test("a device that was signed out from another needs a code again", async () => {
  const ana = await createGuardedUser();
  const { body: lost } = await signIn(ana, {
    twoFactorCode: ana.currentCode(),
  });

  const { items } = await ana.get("/sessions");
  await ana.delete(`/sessions/${items[1].id}`);
  assert.equal(
    await outcomeOf(signIn(ana, { deviceToken: lost.deviceToken })),
    "422 two_factor_required",
  );
});

test("a code is good one step either side of now", async () => {
  const ana = await createGuardedUser();
  exchange.clock.advance(5 * TWO_FACTOR_STEP_MS);

  const outcomes = [];
  for (const steps of [-2, -1, 0, 1, 2])
    outcomes.push(await tryCode(ana, codeAt(ana.twoFactorSecret, steps)));
  assert.deepEqual(outcomes, [
    "422 two_factor_invalid",
    "200",
    "200",
    "200",
    "422 two_factor_invalid",
  ]);
});

test("of 20 parallel uses of one code exactly one wins, and the losers start no lock", async () => {
  const ana = await createGuardedUser();

  for (const twoFactorCode of [
    ana.currentCode(),
    ana.recoveryCodes[0].toLowerCase(),
  ]) {
    const key = {
      subaccountId: ana.subaccountId,
      name: "Bot",
      scopes: ["read"],
      twoFactorCode,
    };
    assert.deepEqual(
      await inParallel(20, () => ana.request("POST", "/api-keys", key)),
      { 200: 1, "422 two_factor_invalid": 19 },
    );
  }
});

test("a recovery code stays used", async () => {
  const ana = await createGuardedUser();
  assert.equal(await tryCode(ana, ana.recoveryCodes[0]), "200");

  exchange.clock.advance(DAY_MS);
  assert.equal(
    await tryCode(ana, ana.recoveryCodes[0]),
    "422 two_factor_invalid",
  );
});

test("wrong codes are limited as passwords are", async () => {
  const ana = await createGuardedUser();
  assert.deepEqual(
    await inParallel(8, () => signIn(ana, { twoFactorCode: "éééééé" })),
    {
      "422 two_factor_invalid": 4,
      "423 two_factor_locked": 4,
    },
  );
  assert.equal(
    await tryCode(ana, ana.recoveryCodes[0]),
    "423 two_factor_locked",
  );

  exchange.clock.advance(15 * MINUTE_MS);
  assert.equal(await tryCode(ana, ana.recoveryCodes[0]), "200");
});

test("only the same request under the same idempotency key may repeat a code", async () => {
  const ana = await createGuardedUser();
  const use = {
    userId: ana.id,
    code: ana.currentCode(),
    idempotencyKey: "first",
    request: { amount: 5n },
  };
  await spendTwoFactorCode(exchange.context, use);

  for (const change of [
    { idempotencyKey: "second" },
    { idempotencyKey: undefined },
    { request: { amount: 6n } },
  ]) {
    await assert.rejects(
      spendTwoFactorCode(exchange.context, { ...use, ...change }),
      { code: "two_factor_invalid" },
    );
  }

  exchange.clock.advance(5 * MINUTE_MS);
  await spendTwoFactorCode(exchange.context, use);
});

test("on a rooted device a code confirms trades until its step ends, but nothing else", async () => {
  const ana = await createGuardedUser({ device: { rooted: true } });
  const { accessToken } = await exchange.api.post("/auth/refresh", {
    refreshToken: ana.refreshToken,
  });
  const trade = (code) =>
    confirmRootedTrade(
      exchange.context,
      exchange.context.tokens.verify(accessToken),
      code,
    );
  const code = ana.currentCode();

  await assert.rejects(trade(), { code: "two_factor_required" });
  await trade(code);
  await assert.rejects(
    spendTwoFactorCode(exchange.context, { userId: ana.id, code }),
    { code: "two_factor_invalid" },
  );

  exchange.clock.advance(TWO_FACTOR_STEP_MS - 1);
  await trade(code);
  exchange.clock.advance(1);
  await assert.rejects(trade(code), { code: "two_factor_invalid" });
});

test("a user without 2FA must set it up to trade on a rooted device, and only there", async () => {
  const { id: userId } = await exchange.createUser();

  await confirmRootedTrade(exchange.context, { userId, rooted: false });
  await assert.rejects(
    confirmRootedTrade(exchange.context, { userId, rooted: true }, "123456"),
    {
      reason: "Set up two-factor authentication first.",
    },
  );
});

test("turning 2FA off takes the password and a code, ends other sessions and holds withdrawals", async () => {
  const ana = await createGuardedUser();
  const { body: other } = await signIn(ana, { deviceToken: ana.deviceToken });
  const turnOff = (form) =>
    outcomeOf(ana.request("POST", "/auth/2fa/disable", form));
  const twoFactorCode = ana.currentCode();

  assert.equal(
    await turnOff({ password: "wrong", twoFactorCode }),
    "422 password_wrong",
  );
  assert.equal(
    await turnOff({ password: PASSWORD }),
    "422 two_factor_required",
  );
  assert.equal(await turnOff({ password: PASSWORD, twoFactorCode }), "200");

  assert.equal(
    (await exchange.client(other.accessToken).refused.get("/me")).status,
    401,
  );
  assert.equal(
    (await ana.get("/me")).withdrawalsHeldUntil,
    new Date(exchange.clock.now() + DAY_MS).toISOString(),
  );
  assert.equal(
    (await exchange.mailTo(ana.email))[0].subject,
    "Two-factor authentication was turned off",
  );
  assert.equal(await outcomeOf(signIn(ana)), "200");
});
