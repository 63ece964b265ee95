import assert from "node:assert/strict";
import { test } from "node:test";
import { Tare } from "@tare/ccxt";
import { assertHas } from "../../server/test/support/assertions.js";
import { deposit, withdraw } from "../../server/test/wallet/support.js";
import { fieldOf, openScenes } from "./support/scene.js";

const MINUTE_MS = 60_000;

const { exchange, scene } = await openScenes();
const { clock } = exchange;

test("markets, currencies and fees", async (t) => {
  const { bot } = await scene(t, { coin: "SOL" });
  const markets = await bot.loadMarkets();

  assertHas(markets["SOL/USDT"], {
    id: "SPOT_SOL_USDT",
    type: "spot",
    margin: true,
    contract: false,
    active: true,
    maker: 0.0003,
    taker: 0.0005,
    settle: undefined,
  });
  assertHas(markets["SOL/USDT:USDT"], {
    type: "swap",
    subType: "linear",
    settle: "USDT",
    contractSize: 1,
  });
  assertHas(markets["SOL/USDT"].precision, { amount: 0.001, price: 0.01 });
  assertHas(markets["SOL/USDT:USDT"].limits.leverage, { min: 1, max: 20 });
  assertHas(bot.currencies.USDT.networks.TRC20, { id: "tron", fee: 1 });
  assertHas(await bot.fetchTradingFee("SOL/USDT"), { maker: 0.0003 });
  assert.equal(await bot.fetchTime(), clock.now());
});

test("a ticker, a book, trades and candles", async (t) => {
  const { bot, spot, other } = await scene(t);
  const startMs = clock.now();
  await other("sell", "1", "100");
  await other("sell", "3", "101");
  await other("buy", "2", "99");
  await bot.createOrder(spot, "limit", "buy", 2, 101);

  assertHas(await bot.fetchOrderBook(spot), {
    symbol: spot,
    bids: [[99, 2]],
    asks: [[101, 2]],
    timestamp: startMs,
  });
  assertHas(await bot.fetchTicker(spot), {
    bid: 99,
    ask: 101,
    open: 100,
    last: 101,
    change: 1,
    percentage: 1,
    baseVolume: 2,
    quoteVolume: 201,
    vwap: 100.5,
    indexPrice: 100,
  });
  assert.deepEqual(fieldOf(await bot.fetchTrades(spot), "price"), [100, 101]);

  clock.advance(1100 * MINUTE_MS);
  const minutes = async (...span) =>
    (await bot.fetchOHLCV(spot, "1m", ...span)).map(
      ([time]) => (time - startMs) / MINUTE_MS,
    );
  const count = (length, first) => Array.from({ length }, (_, n) => first + n);

  assert.deepEqual(await bot.fetchOHLCV(spot, "1m", 0, 1), [
    [startMs, 100, 101, 100, 101, 2],
  ]);
  assert.deepEqual(await minutes(startMs, 1050), count(1050, 0));
  assert.deepEqual(await minutes(undefined, 1050), count(1050, 51));
  assert.deepEqual(await minutes(null, 5, { until: startMs + 60_000 }), [0, 1]);
});

test("an order is placed, filled in part, edited and cancelled", async (t) => {
  const { bot, spot, coin, other } = await scene(t);
  const params = { clientOrderId: "bid-1", postOnly: true };
  const { id } = await bot.createOrder(spot, "limit", "buy", 2, 99, params);
  await other("sell", "0.5", "99");

  assertHas(await bot.fetchOrderWithClientOrderId("bid-1"), {
    id,
    symbol: spot,
    status: "open",
    type: "limit",
    side: "buy",
    price: 99,
    amount: 2,
    filled: 0.5,
    remaining: 1.5,
    cost: 49.5,
    average: 99,
    timeInForce: "PO",
    postOnly: true,
    reduceOnly: false,
    fee: { cost: 0.01485, currency: "USDT" },
    timestamp: clock.now(),
  });
  assertHas((await bot.fetchOrderTrades(id))[0], {
    order: id,
    takerOrMaker: "maker",
    amount: 0.5,
    cost: 49.5,
    fee: { cost: 0.01485, currency: "USDT" },
  });
  assertHas(await bot.fetchBalance(), {
    USDT: { free: 9801.9109, used: 148.57425, total: 9950.48515 },
    [coin]: { free: 100.5, used: 0, total: 100.5 },
  });

  const edited = await bot.editOrder(id, spot, "limit", "buy", 1, 98);
  assertHas(edited, { id, price: 98, remaining: 0.5, clientOrderId: "bid-1" });
  assertHas(await bot.cancelOrder(id), { status: "canceled", filled: 0.5 });
});

test("with `number: String` every digit is kept", async (t) => {
  const terms = { tickSize: "1", lotSize: "0.00000001", minNotional: "0" };
  const { bot, spot, coin, other } = await scene(t, { number: String, terms });
  await other("sell", "1", "100");

  assertHas(await bot.createMarketBuyOrder(spot, 1e-8), {
    filled: "0.00000001",
    cost: "0.000001",
    price: "100",
    fee: { cost: "0.00000001", currency: "USDT" },
  });
  assertHas((await bot.fetchBalance()).total, {
    [coin]: "100.00000001",
    USDT: "9999.99999899",
  });
  assertHas((await bot.fetchMyTrades())[0], { amount: "0.00000001" });
  assertHas(await bot.fetchTicker(spot), { last: "100", bid: undefined });
});

test("a batch answers for each order, and histories keep their order", async (t) => {
  const { bot, spot, other } = await scene(t);
  const bid = (amount) => ({
    symbol: spot,
    type: "limit",
    side: "buy",
    amount,
    price: 99,
  });

  const [filled, refused] = await bot.createOrders([bid(1), bid(1000)]);
  assertHas(refused, { id: undefined, status: "rejected", amount: 1000 });
  assert.equal(refused.info.error.code, "insufficient_funds");
  await other("sell", "1", "99");

  const since = clock.now() + 1;
  const ids = [];
  for (let batch = 0; batch < 12; batch += 1) {
    clock.advance(1);
    const orders = await bot.createOrders(Array(20).fill(bid(0.2)));
    ids.push(...fieldOf(orders, "id"));
  }

  const [late, ...rest] = await bot.cancelOrders([filled.id, ...ids.slice(1)]);
  assert.equal(late.info.error.code, "order_not_open");
  assert.deepEqual(new Set(fieldOf(rest, "status")), new Set(["canceled"]));

  for (const [orders, expected] of [
    [bot.fetchOpenOrders(), [ids[0]]],
    [bot.fetchClosedOrders(spot), [filled.id]],
    [bot.fetchCanceledOrders(), ids.slice(-200)],
    [bot.fetchOrders(spot, since, 3), ids.slice(0, 3)],
    [bot.fetchOrders(spot, null, 3, { until: since }), ids.slice(17, 20)],
    [bot.fetchOrders(spot, since, null, { paginate: true }), ids],
  ])
    assert.deepEqual(fieldOf(await orders, "id"), expected);
  clock.advance(MINUTE_MS - 12);
});

test("a client id finds one order of a batch, or none", async (t) => {
  const { bot, spot, key, ids } = await scene(t);
  const bids = [97, 98, 99].map((price) => ({
    symbol: spot,
    type: "limit",
    side: "buy",
    amount: 1,
    price,
  }));
  const send = () =>
    bot.createOrders(bids, { idempotencyKey: "k".repeat(128) });

  const orders = await send();
  assert.deepEqual(await send(), orders);

  const [first, ...rest] = fieldOf(orders, "clientOrderId");
  assertHas(await bot.cancelOrderWithClientOrderId(first), { price: 97 });
  assert.deepEqual(
    fieldOf(await bot.cancelOrdersWithClientOrderIds(rest), "price"),
    [98, 99],
  );

  const bid = {
    symbol: ids.spot,
    mode: "spot",
    side: "buy",
    type: "limit",
    quantity: "1",
    price: "99",
  };
  await key.post(
    "/orders/batch",
    { place: [bid, bid] },
    { idempotencyKey: "pair" },
  );
  await assert.rejects(
    bot.cancelOrderWithClientOrderId("pair"),
    /several open orders/,
  );
});

test("an order's cost is exact, though its average price is rounded", async (t) => {
  const { bot, spot, other } = await scene(t, { number: String });
  await other("sell", "1", "100");
  await other("sell", "2", "100.01");

  assertHas(await bot.createMarketBuyOrder(spot, 3), { cost: "300.02" });
});

test("a margin mode may come with a leverage", async (t) => {
  const { bot, swap } = await scene(t);
  await bot.setMarginMode("isolated", swap, { leverage: 3 });

  assertHas(await bot.createLimitBuyOrder(swap, 1, 99), { leverage: 3 });
});

test("a market buy spends at most its cost", async (t) => {
  const { bot, spot, swap, other } = await scene(t);
  await other("sell", "5", "100");

  const order = await bot.createMarketBuyOrderWithCost(spot, 50);
  const bought = { status: "closed", amount: 0.499, cost: 49.9, average: 100 };
  assertHas(order, bought);
  assertHas(await bot.fetchOrder(order.id), { ...bought, fee: order.fee });

  await assert.rejects(bot.createMarketBuyOrderWithCost(swap, 50), {
    name: "NotSupported",
  });
});

test("refusals are ccxt's errors, and change nothing", async (t) => {
  const { bot, spot, swap, other, login, user } = await scene(t);
  const buy = (...terms) => bot.createOrder(spot, "limit", "buy", ...terms);
  const readKey = await exchange.createApiKey(user, { scopes: ["read"] });
  const reader = { ...login, apiKey: readKey.id, secret: readKey.secret };
  await other("sell", "1", "100");
  await buy(1, 90, { clientOrderId: "taken" });

  for (const [name, call] of [
    ["InsufficientFunds", () => buy(1000, 90)],
    ["InvalidOrder", () => buy(0.001, 90)],
    ["DuplicateOrderId", () => buy(1, 90, { clientOrderId: "taken" })],
    ["OrderImmediatelyFillable", () => buy(1, 100, { postOnly: true })],
    ["OrderNotFillable", () => buy(2, 100, { timeInForce: "FOK" })],
    ["BadRequest", () => buy(1, 90, { trailingAmount: 1 })],
    ["BadRequest", () => bot.cancelAllOrders(spot, { trigger: true })],
    ["BadRequest", () => bot.fetchMyTrades(spot, "yesterday")],
    ["BadRequest", () => bot.fetchOHLCV(spot, "3m")],
    ["BadRequest", () => bot.setLeverage(21, swap)],
    ["BadSymbol", () => bot.cancelAllOrders("")],
    ["BadSymbol", () => bot.fetchOpenInterest(spot)],
    ["OrderNotFound", () => bot.cancelOrder("999999")],
    ["OrderNotFound", () => bot.cancelOrder(".")],
    ["ArgumentsRequired", () => bot.cancelOrder("")],
    ["ArgumentsRequired", () => bot.fetchDepositAddress("USDT")],
    ["PermissionDenied", () => new Tare(reader).cancelAllOrders()],
    ["AuthenticationError", () => new Tare({ url: login.url }).fetchBalance()],
    [
      "AuthenticationError",
      () => new Tare({ ...login, secret: reader.secret }).cancelAllOrders(),
    ],
  ])
    await assert.rejects(call, { name }, String(call));

  assert.equal((await bot.fetchOpenOrders()).length, 1);
});

test("a perpetual's position, margin, stops and funding", async (t) => {
  const { bot, swap, other, setPrice } = await scene(t);
  await other("sell", "2", "100", "perp");
  await bot.setLeverage(20, swap);
  await bot.createMarketBuyOrder(swap, 2, { stopLoss: { triggerPrice: 97 } });
  await setPrice("101");

  assertHas(await bot.fetchPosition(swap), {
    side: "long",
    contracts: 2,
    entryPrice: 100,
    markPrice: 101,
    notional: 202,
    leverage: 20,
    liquidationPrice: 95.5,
    initialMargin: 10,
    collateral: 12,
    maintenanceMargin: 1,
    unrealizedPnl: 2,
    percentage: 20,
    marginMode: "isolated",
  });
  assertHas((await bot.fetchOpenOrders(swap, null, 1, { trigger: true }))[0], {
    type: "market",
    side: "sell",
    reduceOnly: true,
    triggerPrice: 97,
    stopLossPrice: 97,
    takeProfitPrice: undefined,
  });
  assertHas(await bot.addMargin(swap, 0.1 + 0.2), { amount: 0.3, total: 10.3 });
  assertHas(await bot.reduceMargin(swap, 0.3), { type: "reduce", total: 10 });
  assertHas(await bot.fetchOpenInterest(swap), {
    openInterestAmount: 2,
    openInterestValue: 202,
  });

  const { fundingTimestamp: timestamp } = await bot.fetchFundingRate(swap);
  for (const leftMs of [2 * MINUTE_MS, MINUTE_MS + 1, MINUTE_MS, 0]) {
    clock.advance(timestamp - leftMs - clock.now());
    await setPrice("100");
    await exchange.runDueWork();
  }
  assertHas((await bot.fetchFundingRateHistory(swap, timestamp))[0], {
    symbol: swap,
    fundingRate: 0.0001,
    timestamp,
  });
  assertHas((await bot.fetchFundingHistory(swap))[0], {
    symbol: swap,
    code: "USDT",
    amount: -0.02,
    timestamp,
  });

  await other("buy", "2", "101", "perp");
  await assert.rejects(bot.closePosition(swap, "short"), /no such position/);
  assertHas(await bot.closePosition(swap), { status: "closed", filled: 2 });
  assertHas(await bot.fetchPosition(swap), { contracts: 0 });
  assertHas((await bot.fetchPositionHistory(swap))[0], {
    realizedPnl: 2,
    exitPrice: 101,
  });
});

test("only `marginMode` makes a spot order borrow", async (t) => {
  const { bot, spot, other } = await scene(t);
  await other("sell", "2", "100");
  await bot.setLeverage(5, spot);

  await bot.createMarketBuyOrder(spot, 1);
  assert.deepEqual(await bot.fetchPositions(), []);

  await bot.createMarketBuyOrder(spot, 1, { marginMode: "isolated" });
  assertHas(await bot.fetchPosition(spot), { leverage: 5, initialMargin: 20 });
});

test("deposits, withdrawals and the ledger", async (t) => {
  const { bot, user } = await scene(t);
  clock.advance(MINUTE_MS);
  const since = clock.now();

  const to = await bot.fetchDepositAddress("USDT", { network: "trc20" });
  await deposit(exchange, user, { USDT: "25" });
  const { id } = await withdraw(user, "40");

  assertHas((await bot.fetchDeposits("USDT", since))[0], {
    type: "deposit",
    status: "ok",
    amount: 25,
    currency: "USDT",
    network: "TRC20",
    address: to.address,
  });
  assertHas((await bot.fetchWithdrawals())[0], {
    id,
    type: "withdrawal",
    amount: 40,
    fee: { cost: 1, currency: "USDT" },
  });

  const savings = await user.post("/subaccounts", { name: "Savings" });
  await deposit(exchange, user, { BTC: "3" });
  await user.post("/transfers", {
    fromSubaccountId: user.subaccountId,
    toSubaccountId: savings.id,
    asset: "BTC",
    amount: "1",
  });

  const [credit, debit] = await bot.fetchLedger("BTC", since);
  assertHas(credit, { type: "transaction", direction: "in", before: 0 });
  assertHas(debit, { direction: "out", amount: 1, before: 3, after: 2 });
  assertHas((await bot.fetchTransfers())[0], { toAccount: savings.id });
});
