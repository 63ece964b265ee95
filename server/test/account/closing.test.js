import assert from "node:assert/strict";
import { after, test } from "node:test";
import { parseUnits } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { HOUSE_ACCOUNT_IDS } from "../../engine/index.js";
import { assertHas } from "../support/assertions.js";
import { PASSWORD, startExchange } from "../support/index.js";
import { fund, listSolMarkets, setIndex } from "../support/trading.js";

// With one connection, any code that waits for a second while it holds the first would hang.
const exchange = await startExchange({ env: { DATABASE_POOL_SIZE: "1" } });
after(() => exchange.stop());

test("closing an account ends its sessions and keys, and frees its address", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const key = await exchange.createApiKey(ana);
  const twoFactorCode = ana.currentCode();

  assert.equal(
    (await ana.refused.delete("/me", { password: "wrong", twoFactorCode }))
      .code,
    "password_wrong",
  );
  await ana.delete("/me", { password: PASSWORD, twoFactorCode });

  assert.equal((await ana.refused.get("/me")).status, 401);
  assert.equal((await key.refused.get("/me")).status, 401);
  assert.equal(
    (
      await exchange.api.refused.post("/auth/login", {
        email: ana.email,
        password: PASSWORD,
      })
    ).status,
    401,
  );

  const again = await exchange.createUser({ email: ana.email });
  assert.notEqual(again.id, ana.id);
});

test("an account with funds cannot be closed", async () => {
  const ana = await exchange.createUser();
  await fund(exchange, ana, { USDT: "0.00000001" });

  assert.equal(
    (await ana.refused.delete("/me", { password: PASSWORD })).code,
    "subaccount_not_empty",
  );
  assert.equal((await ana.get("/me")).id, ana.id);
});

test("the refusal offers to forfeit dust, and the same 2FA code then closes the account", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const proof = { password: PASSWORD, twoFactorCode: ana.currentCode() };
  await listSolMarkets(exchange);
  await setIndex(exchange, { SOL: "100" });
  await fund(exchange, ana, { USDT: "3.2", SOL: "0.0004" });

  assertHas(await ana.refused.delete("/me", proof), {
    status: 422,
    code: "subaccount_not_empty",
    field: "forfeitDust",
    reason:
      "You still have funds worth less than 10 USD. You can give them up to close the account.",
  });
  await ana.delete("/me", { ...proof, forfeitDust: true });

  assert.deepEqual(
    await exchange.db.rows(
      "SELECT to_account_id, asset, amount FROM ledger WHERE cause = 'dust_forfeited' ORDER BY id",
    ),
    [
      {
        toAccountId: HOUSE_ACCOUNT_IDS.fees,
        asset: "SOL",
        amount: parseUnits("0.0004"),
      },
      {
        toAccountId: HOUSE_ACCOUNT_IDS.fees,
        asset: "USDT",
        amount: parseUnits("3.2"),
      },
    ],
  );
  assert.deepEqual(await audit(exchange.db), { ok: true, problems: [] });

  await exchange.restart();
  assert.equal((await ana.refused.get("/me")).status, 401);
});

test("forfeiting dust takes the password, the 2FA code and a plain true", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  await fund(exchange, ana, { USDT: "1" });

  async function refusalWith(change) {
    const request = {
      password: PASSWORD,
      twoFactorCode: ana.currentCode(),
      forfeitDust: true,
      ...change,
    };
    return (await ana.refused.delete("/me", request)).code;
  }

  assert.equal(await refusalWith({ password: "wrong" }), "password_wrong");
  assert.equal(await refusalWith({ twoFactorCode: "" }), "two_factor_required");
  assert.equal(await refusalWith({ forfeitDust: "false" }), "invalid_request");
  assert.equal((await ana.get("/balances")).items[0].available, "1");
});
