// Each of these steps uses up what allowed it, so without its key a repeat would be told that it is wrong.

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { authenticatorCode } from "../../../dev/support/customer.js";
import {
  IDENTITY,
  mailedCode,
  newEmail,
  outcomeOf,
  PASSWORD,
  startExchange,
} from "../support/index.js";

// With one connection, any code that waits for a second while it holds the first would hang.
const exchange = await startExchange({ env: { DATABASE_POOL_SIZE: "1" } });
after(() => exchange.stop());

async function twice(send, path, body) {
  const options = { idempotencyKey: randomUUID() };
  const answer = await send(path, body, options);

  assert.deepEqual(await send(path, body, options), answer, path);
  return answer;
}

test("from sign-up to a reset, a repeated step gets its first answer and acts once", async () => {
  const [email, laterEmail] = [newEmail(), newEmail()];
  const [password, second, third] = [
    "first pass 1",
    "second pass 2",
    "third pass 3",
  ];
  const { post } = exchange.api;

  await twice(post, "/auth/signup", { email, password, country: "PT" });
  const code = await mailedCode(exchange, email);
  const { accessToken } = await twice(post, "/auth/verify-email", {
    email,
    password,
    code,
  });
  const ana = exchange.client(accessToken);

  const { secret } = await twice(ana.post, "/auth/2fa/setup", { password });
  const first = await twice(ana.post, "/auth/2fa/verify", {
    code: authenticatorCode(secret, exchange.clock.now()),
    emailCode: await mailedCode(exchange, email),
  });
  const { recoveryCodes } = await twice(ana.post, "/auth/2fa/recovery-codes", {
    twoFactorCode: first.recoveryCodes[0],
  });
  const withCode = (body) => ({ ...body, twoFactorCode: recoveryCodes.pop() });

  const [main] = (await ana.get("/subaccounts")).items;
  await twice(ana.post, "/kyc", IDENTITY);
  await twice(post, "/auth/login", withCode({ email, password }));
  await twice(
    ana.post,
    "/api-keys",
    withCode({ subaccountId: main.id, name: "Bot", scopes: ["read"] }),
  );
  await twice(
    ana.put,
    "/me/anti-phishing-phrase",
    withCode({ password, phrase: "Blue kettle" }),
  );
  await twice(
    ana.post,
    "/auth/password/change",
    withCode({ currentPassword: password, newPassword: second }),
  );

  await twice(ana.post, "/auth/email/request", {
    newEmail: laterEmail,
    password: second,
  });
  await twice(
    ana.post,
    "/auth/email/change",
    withCode({
      newEmail: laterEmail,
      code: await mailedCode(exchange, laterEmail),
    }),
  );
  await twice(ana.post, "/auth/2fa/disable", withCode({ password: second }));

  await exchange.mailTo(laterEmail);
  await twice(post, "/auth/password/forgot", { email: laterEmail });
  await twice(post, "/auth/password/reset", {
    email: laterEmail,
    code: await mailedCode(exchange, laterEmail),
    newPassword: third,
  });

  const again = await post("/auth/login", {
    email: laterEmail,
    password: third,
  });
  const { items } = await exchange
    .client(again.accessToken)
    .get("/security-log?group=changes");
  assert.deepEqual(
    items
      .map(({ kind }) => kind)
      .filter((kind) => kind !== "recovery_code_used"),
    [
      "password_reset",
      "two_factor_off",
      "email_changed",
      "password_changed",
      "phrase_set",
      "api_key_created",
      "recovery_codes_renewed",
      "two_factor_on",
    ],
  );
});

test("the key of someone's sign-in buys five guesses at their password, and no more", async () => {
  const { email } = await exchange.createUser();
  const options = { idempotencyKey: randomUUID() };
  const signIn = (password) =>
    outcomeOf(
      exchange.api.request("POST", "/auth/login", { email, password }, options),
    );

  for (let guess = 0; guess < 5; guess += 1) {
    assert.equal(await signIn(PASSWORD), "200");
    assert.equal(await signIn(`guess ${guess}`), "409 idempotency_conflict");
  }

  assert.equal(await signIn(PASSWORD), "409 idempotency_conflict");
  assert.deepEqual(
    await exchange.api.post("/auth/outcomes", { key: options.idempotencyKey }),
    { applied: true },
  );
});
