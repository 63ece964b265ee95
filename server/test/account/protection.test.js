import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { assertHas } from "../support/assertions.js";
import {
  mailedCode,
  newEmail,
  outcomeOf,
  PASSWORD,
  runAdmin,
} from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  balanceOf,
  createWithdrawer,
  listed,
  openExchange,
  syncCustody,
  withdraw,
  withdrawalOf,
} from "../wallet/support.js";

const exchange = await openExchange({
  env: { PROXY_HOPS: "1", SUPPORT_EMAIL: "help@example.com" },
});

const from = (address) => ({ headers: { "X-Forwarded-For": address } });
const signIn = ({ email }, form, options) =>
  exchange.api.request(
    "POST",
    "/auth/login",
    { email, password: PASSWORD, ...form },
    options,
  );
const newestMail = async (email) => (await exchange.mailTo(email))[0];
const tomorrow = () => new Date(exchange.clock.now() + DAY_MS).toISOString();

test("a lock ends sessions, keys and waiting withdrawals, and only an operator lifts it", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "900000" });
  const key = await exchange.createApiKey(ana);
  const socket = await connectSocket(exchange, ana);
  const underReview = await withdraw(ana, "800000");

  await ana.post("/me/lock");
  await socket.closed();
  await syncCustody(exchange);

  assert.equal((await ana.refused.get("/me")).status, 401);
  assert.equal((await key.refused.get("/balances")).status, 401);
  assertHas(
    await exchange.api.refused.post("/auth/refresh", {
      refreshToken: ana.refreshToken,
    }),
    {
      status: 401,
      code: "account_locked",
      params: { supportEmail: "help@example.com" },
    },
  );
  assert.equal(
    await outcomeOf(signIn(ana, { twoFactorCode: ana.currentCode() })),
    "401 account_locked",
  );
  assert.equal(
    await outcomeOf(signIn(ana, { password: "a guess" })),
    "401 invalid_credentials",
  );

  await runAdmin(exchange, "users", "unlock", ana.email);
  assert.equal(
    (await newestMail(ana.email)).subject,
    "Your account is unlocked",
  );
  assert.equal(
    await outcomeOf(signIn(ana, { deviceToken: ana.deviceToken })),
    "422 two_factor_required",
  );

  const { body } = await signIn(ana, { twoFactorCode: ana.currentCode() });
  const back = exchange.client(body.accessToken);
  assert.equal(
    (await back.get(`/withdrawals/${underReview.id}`)).status,
    "failed",
  );
  assert.deepEqual(await balanceOf(back, "USDT", ana.subaccountId), [
    "900000",
    "0",
  ]);
  assert.deepEqual((await back.get("/api-keys")).items, []);
  assertHas(await back.refused.post("/withdrawals", withdrawalOf(ana, "10")), {
    code: "withdrawals_held",
    retryAt: tomorrow(),
  });
  assert.deepEqual(
    await listed(
      back,
      "/security-log?group=changes&limit=2",
      "kind",
      "byOperator",
    ),
    [
      ["account_unlocked", true],
      ["account_locked", false],
    ],
  );
});

test("an operator can lock for a user, and a reset does not unlock", async () => {
  const ana = await exchange.createUser();
  const { email } = ana;
  assertHas(
    await exchange.operator.refused.post(`/admin/users/${ana.id}/unlock`),
    { code: "account_not_locked" },
  );
  await exchange.operator.post(`/admin/users/${ana.id}/lock`);
  assert.match((await newestMail(email)).text, /write to help@example\.com/);

  await exchange.api.post("/auth/password/forgot", { email });
  const code = await mailedCode(exchange, email);
  await exchange.api.post("/auth/password/reset", {
    email,
    code,
    newPassword: "a new one 123",
  });

  assert.equal(
    await outcomeOf(signIn(ana, { password: "a new one 123" })),
    "401 account_locked",
  );
});

test("a reset ends every API key, and says so", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const key = await exchange.createApiKey(ana);
  const { email } = ana;
  await exchange.mailTo(email);

  await exchange.api.post("/auth/password/forgot", { email });
  await exchange.api.post("/auth/password/reset", {
    email,
    code: await mailedCode(exchange, email),
    newPassword: "a new one 123",
    twoFactorCode: ana.currentCode(),
  });

  assert.equal((await key.refused.get("/balances")).status, 401);
  assertHas(
    await exchange.api.refused.post("/auth/token", {
      keyId: key.id,
      secret: key.secret,
    }),
    { status: 401 },
  );
  assert.match((await newestMail(email)).text, /all your API keys were ended/);
});

test("a key that is being made while the account locks does not outlive the lock", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const create = (twoFactorCode) =>
    ana.request("POST", "/api-keys", {
      subaccountId: ana.subaccountId,
      name: "Late",
      scopes: ["trade"],
      twoFactorCode,
    });

  await Promise.all([...ana.recoveryCodes.map(create), ana.post("/me/lock")]);

  assert.deepEqual(
    (await exchange.operator.get(`/admin/users/${ana.id}`)).apiKeys,
    [],
  );
});

test("a new device and a used recovery code bring a mail and a notice, and a known device brings none", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  await signIn(ana, { deviceToken: ana.deviceToken });
  await signIn(
    ana,
    { twoFactorCode: ana.recoveryCodes[0] },
    from("203.0.113.9"),
  );

  assert.deepEqual(await listed(ana, "/notices", "kind", "params"), [
    ["new_device", { address: "203.0.113.9" }],
    ["recovery_code_used", { codesLeft: 9 }],
    ["two_factor_on", {}],
  ]);
  const subjects = (await exchange.mailTo(ana.email)).map(
    ({ subject }) => subject,
  );
  assert.deepEqual(subjects.slice(0, 2), [
    "A new device signed in",
    "A recovery code was used",
  ]);

  const { body } = await signIn(ana, { twoFactorCode: ana.recoveryCodes[0] });
  assertHas(body, { code: "two_factor_invalid", params: { case: "recovery" } });
});

test("the security log says what happened, on which device and from where", async () => {
  const ana = await exchange.createUser({ device: { name: "Pixel 9" } });
  const stranger = { device: { name: "Tablet" } };

  await signIn(ana, { ...stranger, password: "a guess" }, from("203.0.113.9"));
  await signIn(ana, stranger, from("203.0.113.9"));
  await signIn(ana, { deviceToken: ana.deviceToken }, from("192.0.2.1"));
  await ana.post(
    "/auth/password/change",
    { currentPassword: PASSWORD, newPassword: "a new one 123" },
    from("192.0.2.2"),
  );

  assert.deepEqual(
    await listed(ana, "/security-log", "kind", "device", "address"),
    [
      ["password_changed", "Pixel 9", "192.0.2.2"],
      ["signed_in", null, "192.0.2.1"],
      ["new_device", "Tablet", "203.0.113.9"],
      ["wrong_password", "Tablet", "203.0.113.9"],
      ["signed_in", "Pixel 9", "127.0.0.1"],
    ],
  );

  const { next } = await ana.get("/security-log?group=sign_ins&limit=2");
  assert.deepEqual(
    await listed(ana, `/security-log?group=sign_ins&cursor=${next}`, "kind"),
    [["wrong_password"], ["signed_in"]],
  );
});

test("the anti-phishing phrase is in the owner's mail, codes too, and nowhere that an intruder can read", async () => {
  const ana = await exchange.createUser();
  const setPhrase = (phrase) =>
    ana.put("/me/anti-phishing-phrase", { phrase, password: PASSWORD });

  assert.equal(
    (await setPhrase("  Blue   kettle ")).hasAntiPhishingPhrase,
    true,
  );
  assert.match((await newestMail(ana.email)).text, /Blue kettle/);

  const wanted = newEmail();
  await ana.post("/auth/email/request", {
    newEmail: wanted,
    password: PASSWORD,
  });
  assert.match((await newestMail(ana.email)).text, /Blue kettle/);
  assert.doesNotMatch((await newestMail(wanted)).text, /kettle/);
  for (const path of ["/me", "/notices", "/security-log"])
    assert.doesNotMatch(JSON.stringify(await ana.get(path)), /kettle/);

  assert.equal((await setPhrase(null)).hasAntiPhishingPhrase, false);
  assert.doesNotMatch((await newestMail(ana.email)).text, /kettle/);
});

test("a key with a list of addresses works from those alone, and so do its tokens and sockets", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const form = {
    subaccountId: ana.subaccountId,
    name: "Bot",
    scopes: ["read"],
    twoFactorCode: ana.currentCode(),
  };
  const [inside, outside] = [from("203.0.113.77"), from("198.51.100.1")];
  const refusal = {
    code: "forbidden",
    params: { case: "key_address", address: "198.51.100.1" },
  };

  assertHas(
    await ana.refused.post("/api-keys", { ...form, addresses: ["203.0.113"] }),
    { status: 400, field: "addresses.0" },
  );
  const {
    id: keyId,
    secret,
    addresses,
  } = await ana.post("/api-keys", {
    ...form,
    addresses: [" 203.0.113.0/24", "2001:DB8::1"],
  });
  assert.deepEqual(addresses, ["203.0.113.0/24", "2001:db8::1"]);

  assertHas(
    await exchange.api.refused.post("/auth/token", { keyId, secret }, outside),
    refusal,
  );
  const { accessToken } = await exchange.api.post(
    "/auth/token",
    { keyId, secret },
    inside,
  );
  const bot = {
    ...exchange.client(accessToken),
    freshToken: () => accessToken,
  };

  assert.equal(
    await outcomeOf(bot.request("GET", "/balances", undefined, inside)),
    "200",
  );
  assertHas(
    (await bot.request("GET", "/balances", undefined, outside)).body,
    refusal,
  );

  const socket = await connectSocket(exchange, bot, inside);
  assert.deepEqual(await socket.ask("authenticate", accessToken), { ok: true });
  await assert.rejects(
    connectSocket(exchange, bot, outside),
    ({ data }) => data.code === "forbidden",
  );
});
