import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  inParallel,
  outcomeOf,
  PASSWORD,
  startExchange,
} from "../support/index.js";

const RENEWAL = "/auth/2fa/recovery-codes";

const exchange = await startExchange();
after(() => exchange.stop());

const signIn = ({ email }, twoFactorCode) =>
  exchange.api.request("POST", "/auth/login", {
    email,
    password: PASSWORD,
    twoFactorCode,
  });
const renew = (client, twoFactorCode) =>
  client.request("POST", RENEWAL, { twoFactorCode });

test("new recovery codes end the old ones, and the owner hears of it", async () => {
  const ana = await exchange.createUser({ twoFactor: true });

  const { recoveryCodes } = await ana.post(RENEWAL, {
    twoFactorCode: ana.currentCode(),
  });
  const [mail] = await exchange.mailTo(ana.email);

  assert.equal(new Set(recoveryCodes).size, 10);
  assert.equal(mail.subject, "You have new recovery codes");
  assert.equal(await outcomeOf(signIn(ana, recoveryCodes[0])), "200");
  assert.equal(
    await outcomeOf(signIn(ana, ana.recoveryCodes[0])),
    "422 two_factor_invalid",
  );
});

test("a refused renewal leaves the old codes working", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const key = await exchange.createApiKey(ana);
  await signIn(ana, ana.currentCode());

  assert.equal(await outcomeOf(renew(ana)), "422 two_factor_required");
  for (const code of ["WRONG-WRONG", ana.currentCode()])
    assert.equal(await outcomeOf(renew(ana, code)), "422 two_factor_invalid");
  assert.equal(await outcomeOf(renew(key, ana.nextCode())), "403 forbidden");

  assert.equal(await outcomeOf(signIn(ana, ana.recoveryCodes[0])), "200");
});

test("there are no recovery codes without 2FA", async () => {
  const ana = await exchange.createUser();

  assert.equal(
    await outcomeOf(renew(ana, "123456")),
    "422 two_factor_required",
  );
});

test("of renewals at the same moment, one set of codes is left", async () => {
  const ana = await exchange.createUser({ twoFactor: true });

  const answers = await Promise.all(
    ana.recoveryCodes.slice(0, 3).map((code) => renew(ana, code)),
  );
  const firstCodes = answers
    .filter(({ status }) => status === 200)
    .map(({ body }) => body.recoveryCodes[0]);
  const outcomes = await inParallel(firstCodes.length, (index) =>
    signIn(ana, firstCodes[index]),
  );

  assert.equal(outcomes[200], 1);
});
