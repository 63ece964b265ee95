import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startSandbox, waitFor } from "./support/index.js";

const sandbox = await startSandbox({
  lively: true,
  now: "2027-01-06T12:00:00Z",
});
const { api } = sandbox;
after(() => sandbox.stop());

const itemsOf = async (client, path) => (await client.get(path)).items;
const gap = (price, other) => Math.abs(Number(price) / Number(other) - 1);
const symbols = (await itemsOf(api, "/instruments")).map(
  ({ symbol }) => symbol,
);

test("every market has a deep, tight book and a month of candles that ends at its price", async () => {
  for (const symbol of symbols) {
    const { bids, asks } = await api.get(`/book/${symbol}?depth=15`);
    const candles = await itemsOf(api, `/candles/${symbol}?range=1M`);

    assert.deepEqual([bids.length, asks.length], [15, 15], symbol);
    assert.ok(
      gap(asks[0][0], bids[0][0]) < 0.01,
      `${symbol} has a wide spread`,
    );
    assert.equal(
      candles.filter(({ volume }) => volume !== "0").length,
      90,
      symbol,
    );
    assert.ok(
      gap(candles.at(-1).close, bids[0][0]) < 0.01,
      `${symbol}'s chart ends elsewhere`,
    );
  }
});

test("every market keeps trading", async () => {
  const latestTrade = async (symbol) =>
    (await itemsOf(api, `/trades/${symbol}`))[0].id;
  const before = await Promise.all(symbols.map(latestTrade));

  for (const [index, symbol] of symbols.entries()) {
    await waitFor(
      async () => (await latestTrade(symbol)) !== before[index],
      `a trade in ${symbol}`,
    );
  }
});

test("the staker has a tier, invitees, rewards of each kind, a saved address and a weekly buy", async () => {
  const staker = await sandbox.signInAs("staker");
  const kinds = new Set(
    (await itemsOf(staker, "/rewards")).map(({ kind }) => kind),
  );

  assert.equal((await staker.get("/stake")).tier, 2);
  assert.equal((await staker.get("/referral")).inviteeCount, 2);
  assert.deepEqual(
    kinds,
    new Set(["staking", "trade_rebate", "referral_rebate"]),
  );

  const [saved] = await itemsOf(staker, "/address-book");
  const [buy] = await itemsOf(staker, "/recurring-buys");
  assert.equal(saved.name, "Hardware wallet");
  assert.deepEqual([buy.frequency, buy.lastOutcome], ["weekly", "made"]);
});

test("the trader has open and closed positions, orders with stops, and alerts", async () => {
  const trader = await sandbox.signInAs("trader");
  const count = async (path, state) =>
    (
      await itemsOf(
        trader,
        `${path}?state=${state}&subaccountId=${trader.subaccountId}`,
      )
    ).length;

  assert.equal(await count("/positions", "open"), 3);
  assert.equal(await count("/positions", "closed"), 1);
  assert.equal(await count("/orders", "open"), 5);

  const unread = await itemsOf(trader, "/notices?unread=true&topic=prices");
  assert.equal(unread.length, 1);
  assert.equal((await itemsOf(trader, "/alerts")).length, 2);
});

test("a 10% drop liquidates a 20x long at its bankruptcy price, takes only its margin, and leaves the audit clean", async () => {
  const user = await sandbox.createUser({ balances: { USDT: "100" } });
  await user.order({
    symbol: "PERP_SOL_USDT",
    side: "buy",
    quantity: "1",
    leverage: 20,
  });
  const balances = await user.get("/balances");

  await sandbox.setPrices({ SOL: "90" });

  const [position] = await itemsOf(
    user,
    `/positions?state=closed&subaccountId=${user.subaccountId}`,
  );
  const { asks } = await api.get("/book/PERP_SOL_USDT");
  assert.equal(position.status, "liquidated");
  assert.ok(
    gap(position.exitPrice, position.entryPrice * 0.95) < 0.001,
    `closed at ${position.exitPrice}`,
  );
  assert.ok(gap(asks[0][0], 90) < 0.01, `offered at ${asks[0][0]}`);
  assert.deepEqual(await user.get("/balances"), balances);
  assert.deepEqual(await sandbox.control.get("/audit"), {
    ok: true,
    problems: [],
  });
});
