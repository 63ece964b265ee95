import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { assertHas } from "../support/assertions.js";
import {
  mailedCode,
  newEmail,
  outcomeOf,
  PASSWORD,
  runAdmin,
  startExchange,
} from "../support/index.js";

const exchange = await startExchange({ env: { DATABASE_POOL_SIZE: "1" } });
after(() => exchange.stop());

const signIn = (email) =>
  exchange.api.request("POST", "/auth/login", { email, password: PASSWORD });
const newestMail = async (email) => (await exchange.mailTo(email))[0];

async function request(user, wanted = newEmail()) {
  await user.post("/auth/email/request", {
    newEmail: wanted,
    password: PASSWORD,
  });
  return { newEmail: wanted, code: await mailedCode(exchange, wanted) };
}

test("a change tells both addresses, holds withdrawals and signs other devices out", async () => {
  const ana = await exchange.createUser();
  const { body: tablet } = await signIn(ana.email);
  await exchange.mailTo(ana.email);
  const change = await request(ana);
  const currentEmailCode = await mailedCode(exchange, ana.email);

  assertHas(
    await ana.post("/auth/email/change", { ...change, currentEmailCode }),
    {
      email: change.newEmail,
      withdrawalsHeldUntil: new Date(
        exchange.clock.now() + DAY_MS,
      ).toISOString(),
    },
  );

  assert.ok(
    (await newestMail(ana.email)).text.includes(
      `It signs in as ${change.newEmail}`,
    ),
  );
  assert.equal(
    (await newestMail(change.newEmail)).subject,
    "Your email was changed",
  );
  assert.equal(
    (await exchange.client(tablet.accessToken).refused.get("/me")).status,
    401,
  );
  assert.equal(await outcomeOf(signIn(ana.email)), "401 invalid_credentials");
  assert.equal(await outcomeOf(signIn(change.newEmail)), "200");
});

test("with 2FA the old mailbox is not needed, and its reset code dies with the change", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  await exchange.mailTo(ana.email);
  await exchange.api.post("/auth/password/forgot", { email: ana.email });
  const code = await mailedCode(exchange, ana.email);

  const change = await request(ana);
  await ana.post("/auth/email/change", {
    ...change,
    twoFactorCode: ana.currentCode(),
  });

  for (const email of [ana.email, change.newEmail]) {
    const reset = {
      email,
      code,
      newPassword: "a new one 123",
      twoFactorCode: ana.recoveryCodes[0],
    };
    assertHas(await exchange.api.refused.post("/auth/password/reset", reset), {
      code: "code_invalid",
    });
  }
});

test("the codes of one change serve no other address, and no other user", async () => {
  const [ana, bo] = [
    await exchange.createUser(),
    await exchange.createUser({ twoFactor: true }),
  ];
  const intruders = await request(ana);
  await request(ana);
  const currentEmailCode = await mailedCode(exchange, ana.email);

  assertHas(
    await ana.refused.post("/auth/email/change", {
      ...intruders,
      currentEmailCode,
    }),
    { code: "code_invalid", field: "currentEmailCode" },
  );
  assertHas(
    await bo.refused.post("/auth/email/change", {
      ...intruders,
      twoFactorCode: bo.currentCode(),
    }),
    { code: "code_invalid", field: "code" },
  );
});

test("asking for someone else's address looks like asking for any other, and brings no code", async () => {
  const [ana, bo] = [await exchange.createUser(), await exchange.createUser()];
  const form = (email) => ({ newEmail: email, password: PASSWORD });

  assert.deepEqual(await ana.post("/auth/email/request", form(bo.email)), {});
  const { subject, text } = await newestMail(bo.email);
  assert.equal(subject, "You already have a Tare account");
  assert.doesNotMatch(text, /\b\d{6}\b/);

  assertHas(
    await ana.refused.post(
      "/auth/email/request",
      form(ana.email.toUpperCase()),
    ),
    { code: "email_unchanged" },
  );
});

test("an operator replaces a lost mailbox, but not with an address in use", async () => {
  const [ana, bo] = [await exchange.createUser(), await exchange.createUser()];
  const path = `/admin/users/${ana.id}/change-email`;
  assertHas(
    await exchange.approve(
      await exchange.operator.post(path, { newEmail: bo.email }),
    ),
    { status: "failed" },
  );

  const { stdout } = await runAdmin(
    exchange,
    "users",
    "change-email",
    ana.email,
    "Ana@Bücher.example",
    "--json",
  );
  await exchange.approve(JSON.parse(stdout));

  assert.equal((await ana.refused.get("/me")).status, 401);
  const { body } = await signIn("ana@xn--bcher-kva.example");
  assert.equal(body.user.id, ana.id);
  assert.notEqual(body.user.withdrawalsHeldUntil, null);
});
