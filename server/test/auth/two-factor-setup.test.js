import assert from "node:assert/strict";
import { after, test } from "node:test";
import { authenticatorCode } from "../../../dev/support/customer.js";
import { assertHas } from "../support/assertions.js";
import { mailedCode, PASSWORD, startExchange } from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const begin = (client) =>
  client.post("/auth/2fa/setup", { password: PASSWORD });

const codesFor = async ({ email }, secret) => ({
  code: authenticatorCode(secret, exchange.clock.now()),
  emailCode: await mailedCode(exchange, email),
});

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function signIn({ email }, deviceToken) {
  const { accessToken } = await exchange.api.post("/auth/login", {
    email,
    password: PASSWORD,
    deviceToken,
  });
  return exchange.client(accessToken);
}

test("2FA is on only with the password, the mailed code and a code from the new secret", async () => {
  const ana = await exchange.createUser({ email: "ana@example.com" });
  const refusalOf = (codes) => ana.refused.post("/auth/2fa/verify", codes);

  assertHas(await refusalOf({ code: "123456", emailCode: "123456" }), {
    code: "two_factor_not_started",
  });
  assertHas(await ana.refused.post("/auth/2fa/setup", { password: "guess" }), {
    code: "password_wrong",
  });

  const { secret, uri } = await begin(ana);
  assert.equal(
    uri,
    `otpauth://totp/Tare:ana%40example.com?issuer=Tare&secret=${secret}&algorithm=SHA1&digits=6&period=30`,
  );

  const codes = await codesFor(ana, secret);
  assertHas(
    await refusalOf({ ...codes, emailCode: otherThan(codes.emailCode) }),
    { code: "code_invalid", field: "emailCode" },
  );
  assertHas(await refusalOf({ ...codes, code: otherThan(codes.code) }), {
    code: "two_factor_invalid",
    field: "code",
  });
  assert.equal((await ana.get("/me")).twoFactorEnabled, false);

  const { recoveryCodes } = await ana.post("/auth/2fa/verify", codes);
  assert.equal(new Set(recoveryCodes).size, 10);
  assert.equal((await ana.get("/me")).twoFactorEnabled, true);
  assertHas(await ana.refused.post("/auth/2fa/setup", { password: PASSWORD }), {
    code: "two_factor_already_on",
  });
});

test("a device is shown the same secret again, also after a new sign-in, and no other device is", async () => {
  const ana = await exchange.createUser();
  const { secret } = await begin(ana);
  assert.equal((await begin(ana)).secret, secret);
  assert.notEqual((await begin(await signIn(ana))).secret, secret);

  await ana.post("/auth/logout");
  const returned = await signIn(ana, ana.deviceToken);
  assert.equal((await begin(returned)).secret, secret);
  await returned.post("/auth/2fa/verify", await codesFor(ana, secret));
});

test("strangers who ask for reset codes cannot keep a user from setting 2FA up", async () => {
  const ana = await exchange.createUser();
  const forgot = () =>
    exchange.api.request("POST", "/auth/password/forgot", { email: ana.email });
  while ((await forgot()).status !== 429);

  const { secret } = await begin(ana);
  await ana.post("/auth/2fa/verify", await codesFor(ana, secret));
  assert.equal((await ana.get("/me")).twoFactorEnabled, true);
});
