import assert from "node:assert/strict";
import { after, test } from "node:test";
import { endSubaccountKeys } from "../../users/index.js";
import { startExchange } from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const createOwner = () => exchange.createUser({ twoFactor: true });
const keyForm = (user, form) => ({
  subaccountId: user.subaccountId,
  name: "Bot",
  scopes: ["read"],
  ...form,
});

test("a key's secret is shown once, and buys a token for its subaccount and scopes", async () => {
  const ana = await createOwner();
  const form = keyForm(ana, {
    name: "  Grid  bot ",
    scopes: ["trade", "read", "trade"],
    twoFactorCode: ana.currentCode(),
  });
  const { id, secret } = await ana.post("/api-keys", form);

  const { accessToken } = await exchange.api.post("/auth/token", {
    keyId: id,
    secret,
  });
  assert.deepEqual(exchange.context.tokens.verify(accessToken), {
    userId: ana.id,
    keyId: id,
    subaccountId: Number(ana.subaccountId),
    scopes: ["read", "trade"],
    addresses: [],
  });

  const now = new Date(exchange.clock.now()).toISOString();
  assert.deepEqual((await ana.get("/api-keys")).items, [
    {
      id,
      subaccountId: ana.subaccountId,
      name: "Grid bot",
      scopes: ["read", "trade"],
      createdAt: now,
      addresses: [],
      lastUsedAt: now,
    },
  ]);
  assert.equal(
    (
      await exchange.api.refused.post("/auth/token", {
        keyId: id,
        secret: "wrong",
      })
    ).status,
    401,
  );
});

test("a key needs 2FA, the user's own subaccount and no provider scope, and a refusal costs no code", async () => {
  const [ana, bo] = [await createOwner(), await exchange.createUser()];
  const twoFactorCode = ana.currentCode();

  assert.equal(
    (await bo.refused.post("/api-keys", keyForm(bo))).code,
    "two_factor_required",
  );
  assert.equal(
    (await ana.refused.post("/api-keys", keyForm(ana))).code,
    "two_factor_required",
  );
  assert.equal(
    (await ana.refused.post("/api-keys", keyForm(bo, { twoFactorCode })))
      .status,
    404,
  );
  assert.equal(
    (
      await ana.refused.post(
        "/api-keys",
        keyForm(ana, { twoFactorCode, scopes: ["index"] }),
      )
    ).status,
    400,
  );
  await ana.post("/api-keys", keyForm(ana, { twoFactorCode }));
});

test("a user has at most 20 keys", async () => {
  const ana = await createOwner();
  const nextForm = () => keyForm(ana, { twoFactorCode: ana.nextCode() });

  for (let count = 0; count < 20; count += 1)
    await ana.post("/api-keys", nextForm());
  assert.equal(
    (await ana.refused.post("/api-keys", nextForm())).code,
    "api_key_limit",
  );
});

test("a deleted key's token stops at once and stays stopped after a restart", async () => {
  const [ana, bo] = [await createOwner(), await exchange.createUser()];
  const key = await exchange.createApiKey(ana);
  assert.equal((await bo.refused.delete(`/api-keys/${key.id}`)).status, 404);
  assert.equal((await key.refused.get("/me")).status, 403);

  await ana.delete(`/api-keys/${key.id}`);
  assert.equal((await key.refused.get("/me")).status, 401);

  await exchange.restart();
  assert.equal((await key.refused.get("/me")).status, 401);
  assert.equal(
    (
      await exchange.api.refused.post("/auth/token", {
        keyId: key.id,
        secret: key.secret,
      })
    ).status,
    401,
  );
});

test("ending a subaccount's keys leaves those of the others", async () => {
  const ana = await createOwner();
  const second = await exchange.context.engine.submit({
    type: "createSubaccount",
    userId: ana.id,
    name: "Bots",
  });
  const kept = await exchange.createApiKey(ana);
  const ended = await exchange.createApiKey(ana, {
    subaccountId: String(second.id),
  });

  await endSubaccountKeys(exchange.context, {
    userId: ana.id,
    subaccountId: second.id,
  });
  assert.equal((await ended.refused.get("/me")).status, 401);
  assert.deepEqual(
    (await ana.get("/api-keys")).items.map(({ id }) => id),
    [kept.id],
  );
});
