import assert from "node:assert/strict";
import { test } from "node:test";
import {
  listMarket,
  listSolMarkets,
  place,
  setIndex,
} from "../support/trading.js";
import { createHolder, openExchange } from "./support.js";

const exchange = await openExchange();
await listSolMarkets(exchange);
await listMarket(exchange, "SPOT_TARE_USDT", { listingPrice: "0.25" });

test("a new user's portfolio is empty", async () => {
  const ana = await exchange.createUser();
  const { totalUsd, assets, subaccounts } = await ana.get("/portfolio");

  assert.deepEqual([totalUsd, assets, subaccounts[0].totalUsd], ["0", [], "0"]);
});

test("the value counts balances, holds, margin, unrealized PnL and tokens staked or in cooldown", async () => {
  await setIndex(exchange, { SOL: "100" });
  const ana = await createHolder(
    exchange,
    { USDT: "1000", SOL: "2" },
    { staked: "2000" },
  );
  const { id } = await ana.post("/subaccounts", { name: "Savings" });
  await ana.post("/transfers", {
    fromSubaccountId: ana.subaccountId,
    toSubaccountId: id,
    asset: "SOL",
    amount: "2",
  });
  await ana.post("/unstake", { amount: "200" });

  const perp = { mode: "perp", leverage: 5 };
  await place(
    await createHolder(exchange, { USDT: "100" }),
    "sell",
    "1",
    "100",
    perp,
  );
  await place(ana, "buy", "1", "100", perp);
  await place(ana, "buy", "1", "50");
  await setIndex(exchange, { SOL: "110" });

  const { totalUsd, assets, subaccounts, staking } =
    await ana.get("/portfolio");
  assert.equal(totalUsd, "1730");
  assert.deepEqual(assets.map(Object.values), [
    ["USDT", "930", "50", "30", "0", "1010", "1", "1010"],
    ["TARE", "0", "0", "0", "2000", "2000", "0.25", "500"],
    ["SOL", "2", "0", "0", "0", "2", "110", "220"],
  ]);
  assert.deepEqual(subaccounts.map(Object.values), [
    [ana.subaccountId, "Main", true, "980", "20", "10", "1010"],
    [id, "Savings", false, "220", "0", "0", "220"],
  ]);
  assert.deepEqual(staking, {
    staked: "1800",
    unstaking: "200",
    valueUsd: "500",
  });
});

test("an asset with no price is flagged, not counted as zero", async () => {
  const ana = await createHolder(exchange, { USDT: "10", BTC: "1" });
  const { totalUsd, unpricedAssets, assets } = await ana.get("/portfolio");

  assert.deepEqual([totalUsd, unpricedAssets], ["10", ["BTC"]]);
  assert.deepEqual([assets[1].total, assets[1].valueUsd], ["1", null]);
});

test("a position that a halt keeps open past its bankruptcy costs its margin, and no more", async () => {
  await listMarket(exchange, "PERP_LINK_USDT", { maxLeverage: 20 });
  await setIndex(exchange, { LINK: "14.6" });
  const ana = await createHolder(exchange, { USDT: "1000" });
  const ben = await createHolder(exchange, { USDT: "1000" });
  const perp = { symbol: "PERP_LINK_USDT", mode: "perp", leverage: 20 };
  await place(ben, "sell", "1000", "14.6", perp);
  await place(ana, "buy", "1000", "14.6", perp);

  await exchange.operator.post("/admin/instruments/PERP_LINK_USDT/halt");
  await setIndex(exchange, { LINK: "13.14" });

  assert.equal((await ana.get("/portfolio")).totalUsd, "262.7");
});
