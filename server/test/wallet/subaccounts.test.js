import assert from "node:assert/strict";
import { test } from "node:test";
import {
  balanceOf,
  createHolder,
  listed,
  openExchange,
  race,
  times,
} from "./support.js";

const exchange = await openExchange();

async function withSecondSubaccount(amounts, options) {
  const user = await createHolder(exchange, amounts, options);
  const { id } = await user.post("/subaccounts", { name: "Second" });

  return {
    user,
    id,
    route: { fromSubaccountId: user.subaccountId, toSubaccountId: id },
  };
}

test("of 20 parallel requests for the tenth subaccount, one wins, and a delete frees its slot", async () => {
  const ana = await exchange.createUser();
  await race(
    ana,
    "/subaccounts",
    times(8, (index) => ({ name: `Bot ${index}` })),
  );

  assert.deepEqual(
    await race(
      ana,
      "/subaccounts",
      times(20, (index) => ({ name: `Tenth ${index}` })),
    ),
    { 200: 1, "422 subaccount_limit": 19 },
  );

  const { items } = await ana.get("/subaccounts");
  assert.deepEqual([items.length, items[0].isMain], [10, true]);
  await ana.delete(`/subaccounts/${items[1].id}`);
  assert.equal(
    (await ana.post("/subaccounts", { name: "Again" })).name,
    "Again",
  );
});

test("a name is trimmed, has up to 24 characters and is the user's only one", async () => {
  const { user, id } = await withSecondSubaccount({});
  const path = `/subaccounts/${id}`;

  assert.equal(
    (await user.patch(path, { name: ` ${"🚀".repeat(24)} ` })).name,
    "🚀".repeat(24),
  );
  assert.equal(
    (await user.refused.patch(path, { name: "a".repeat(25) })).field,
    "name",
  );
  assert.equal(
    (await user.refused.patch(path, { name: "MAIN" })).code,
    "name_taken",
  );
});

test("only an empty subaccount other than main is deleted; it keeps its history and loses its keys", async () => {
  const { user, id, route } = await withSecondSubaccount(
    { USDT: "5" },
    { twoFactor: true },
  );
  const key = await exchange.createApiKey(user, { subaccountId: id });
  await user.post("/transfers", { ...route, asset: "USDT", amount: "5" });

  assert.equal(
    (await user.refused.delete(`/subaccounts/${id}`)).code,
    "subaccount_not_empty",
  );
  assert.equal(
    (await user.refused.delete(`/subaccounts/${user.subaccountId}`)).code,
    "main_subaccount",
  );

  await user.post("/transfers", {
    fromSubaccountId: id,
    toSubaccountId: user.subaccountId,
    asset: "USDT",
    amount: "5",
  });
  await user.delete(`/subaccounts/${id}`);

  assert.deepEqual(await listed(user, `/ledger?subaccountId=${id}`, "amount"), [
    ["-5"],
    ["5"],
  ]);
  assert.equal((await key.refused.get("/balances")).status, 401);
});

test("a tiny amount reads the same in the answer, the balance and the histories", async () => {
  const amount = "0.00000012";
  const { user, id, route } = await withSecondSubaccount({ BTC: amount });

  assert.equal(
    (
      await user.refused.post("/transfers", {
        ...route,
        asset: "BTC",
        amount: "1.2e-7",
      })
    ).status,
    400,
  );
  assert.equal(
    (await user.post("/transfers", { ...route, asset: "BTC", amount })).amount,
    amount,
  );
  assert.deepEqual(await balanceOf(user, "BTC", id), [amount, "0"]);
  assert.deepEqual(await listed(user, "/transfers", "amount"), [[amount]]);
  assert.deepEqual(await listed(user, "/ledger", "amount"), [
    [amount],
    [`-${amount}`],
    [amount],
  ]);
});

test("of 20 parallel transfers of one balance, one wins", async () => {
  const { user, id, route } = await withSecondSubaccount({ USDT: "100" });
  const bodies = times(20, () => ({ ...route, asset: "USDT", amount: "100" }));

  assert.deepEqual(await race(user, "/transfers", bodies), {
    200: 1,
    "422 insufficient_funds": 19,
  });
  assert.deepEqual(await balanceOf(user, "USDT", id), ["100", "0"]);
});

test("a transfer that is repeated under its key moves the money once", async () => {
  const { user, id, route } = await withSecondSubaccount({ USDT: "100" });
  const send = () =>
    user.post(
      "/transfers",
      { ...route, asset: "USDT", amount: "10" },
      { idempotencyKey: "move" },
    );

  assert.deepEqual(await send(), await send());
  assert.deepEqual(await balanceOf(user, "USDT", id), ["10", "0"]);
});

test("another user's subaccount cannot be read, paid from or paid to", async () => {
  const { user: ana, route } = await withSecondSubaccount({ USDT: "100" });
  const ben = await createHolder(exchange, { USDT: "100" });

  for (const path of [
    "balances",
    "ledger",
    "ledger/export",
    "fills/export",
    "deposits",
    "withdrawals",
    "transfers",
  ]) {
    assert.equal(
      (await ben.refused.get(`/${path}?subaccountId=${ana.subaccountId}`))
        .status,
      404,
      path,
    );
  }
  for (const side of Object.keys(route)) {
    const body = {
      ...route,
      [side]: ben.subaccountId,
      asset: "USDT",
      amount: "1",
    };
    assert.equal(
      (await ben.refused.post("/transfers", body)).status,
      404,
      side,
    );
  }
});

test("an API key sees only its own subaccount, and cannot transfer", async () => {
  const { user, id, route } = await withSecondSubaccount(
    { USDT: "100" },
    { twoFactor: true },
  );
  const key = await exchange.createApiKey(user, { subaccountId: id });
  const transfer = { ...route, asset: "USDT", amount: "30" };
  await user.post("/transfers", transfer);

  assert.deepEqual(await listed(key, "/balances", "available"), [["30"]]);
  assert.deepEqual(await listed(key, "/ledger", "amount"), [["30"]]);
  assert.deepEqual(await listed(key, "/subaccounts", "id"), [[id]]);
  assert.deepEqual(await listed(key, "/deposits"), []);
  assert.equal((await key.get("/portfolio")).totalUsd, "30");
  assert.equal((await key.refused.post("/transfers", transfer)).status, 403);
});
