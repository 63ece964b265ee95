import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertHas,
  listMarket,
  listSolMarkets,
  orderOf,
  PERP,
  place,
  setIndex,
  SPOT,
} from "../support/trading.js";
import {
  createHolder,
  createWithdrawer,
  deposit,
  listed,
  openExchange,
  syncCustody,
  times,
  withdraw,
} from "../wallet/support.js";
import { assertResultsAddUp } from "./support.js";

const exchange = await openExchange();
await listSolMarkets(exchange);
await listMarket(exchange, "SPOT_TARE_USDT", { listingPrice: "0.25" });

const tick = () => exchange.context.engine.submit({ type: "tick" });

async function setSol(price) {
  await setIndex(exchange, { SOL: price });
  await tick();
}

/** The exchange runs through the end of `date` with SOL at `price`. */
async function endDay(date, price) {
  exchange.clock.moveTo(`${date}T23:59:59Z`);
  await setSol(price);
  exchange.clock.advance(1000);
  await tick();
}

/** Oldest first. */
async function daysOf(user, query = "") {
  const fields = ["date", "totalUsd", "netDepositsUsd", "pnlUsd"];
  const days = await listed(user, `/portfolio/history${query}`, ...fields);

  return days.reverse();
}

const costsOf = (user, query = "") =>
  listed(
    user,
    `/portfolio/costs${query}`,
    "asset",
    "unknownQuantity",
    "averageCostUsd",
    "gainUsd",
  );

async function moveToNewSubaccount(user, asset, amount) {
  const { id } = await user.post("/subaccounts", { name: "Savings" });
  const ends = { fromSubaccountId: user.subaccountId, toSubaccountId: id };

  await user.post("/transfers", { ...ends, asset, amount });
  return id;
}

test("deposits, withdrawals and transfers count at the price of their moment, and are no gain", async () => {
  await setSol("100");
  const ana = await createWithdrawer(exchange, { USDT: "1000", SOL: "10" });
  await endDay("2027-01-06", "104");

  await setSol("106");
  const savingsId = await moveToNewSubaccount(ana, "SOL", "4");
  await withdraw(ana, "1", { asset: "SOL" });
  await syncCustody(exchange);
  await setSol("105");

  assert.deepEqual(await daysOf(ana), [
    ["2027-01-06", "2040", "2000", "40"],
    ["2027-01-07", "1943.95", "-106", "9.95"],
  ]);
  assert.deepEqual(await daysOf(ana, `?subaccountId=${savingsId}`), [
    ["2027-01-07", "420", "424", "-4"],
  ]);

  const split = await ana.get("/portfolio/pnl?from=2027-01-07");
  assertHas(split, { pnlUsd: "9.95", tradingUsd: "11.01", feesUsd: "-1.06" });
  assert.deepEqual(
    split.subaccounts.map((each) => [each.subaccountId, each.pnlUsd]),
    [
      [ana.subaccountId, "13.95"],
      [savingsId, "-4"],
    ],
  );
  await assertResultsAddUp(ana);
});

test("days on which the server was down are filled in at the last prices, and say so", async () => {
  const ana = await createHolder(exchange, { SOL: "2" });
  const ben = await createHolder(exchange, { USDT: "200" });
  await place(ana, "sell", "1", "105");
  await place(ben, "buy", "1", "105");
  exchange.clock.moveTo("2027-01-07T10:00:00Z");
  await setSol("108");

  await exchange.restart();
  exchange.clock.moveTo("2027-01-10T09:00:00Z");
  await setSol("100");

  assert.deepEqual(
    await listed(ben, "/portfolio/history", "date", "pnlUsd", "estimated"),
    [
      ["2027-01-10", "-8", false],
      ["2027-01-09", "0", true],
      ["2027-01-08", "0", true],
      ["2027-01-07", "2.9475", true],
    ],
  );

  const first = await ben.get("/portfolio/history?limit=3");
  const rest = await ben.get(`/portfolio/history?cursor=${first.next}`);
  const { items: whole } = await ben.get("/portfolio/history");
  assert.deepEqual(
    [...first.items, ...rest.items, rest.next],
    [...whole, null],
  );
});

test("a period is cut to the days that the account has had", async () => {
  const ana = await createHolder(exchange, { USDT: "5" });

  assert.deepEqual(await daysOf(ana, "?from=0001-01-01&to=9999-12-31"), [
    ["2027-01-10", "5", "5", "0"],
  ]);
  assert.deepEqual(await daysOf(ana, "?to=2027-01-09"), []);
  assertHas(await ana.get("/portfolio/pnl?from=2028-01-01"), {
    pnlUsd: "0",
    markets: [],
  });
});

test("a coin's first price makes it a deposit and no gain, and its cost stays unknown", async () => {
  const ana = await createHolder(exchange, { BTC: "1" });
  await endDay("2027-01-10", "100");

  await listMarket(exchange, "SPOT_BTC_USDT");
  await setIndex(exchange, { BTC: "60000" });
  await deposit(exchange, ana, { BTC: "1" });
  await setIndex(exchange, { BTC: "60100" });

  assert.deepEqual(await daysOf(ana), [
    ["2027-01-10", "0", "0", "0"],
    ["2027-01-11", "120200", "120000", "200"],
  ]);
  assert.deepEqual(await costsOf(ana), [["BTC", "1", "60000", "100"]]);
});

test("a purchase moves the average cost, and a sale or a transfer does not", async () => {
  const ana = await createHolder(exchange, { USDT: "1000" });
  const ben = await createHolder(exchange, { SOL: "10" });
  for (const [seller, buyer, quantity, price] of [
    [ben, ana, "1", "98"],
    [ben, ana, "3", "102"],
    [ana, ben, "2", "103"],
  ]) {
    await place(seller, "sell", quantity, price);
    await place(buyer, "buy", quantity, price);
  }
  const savingsId = await moveToNewSubaccount(ana, "SOL", "0.5");

  assert.deepEqual(await costsOf(ana), [["SOL", "0", "101", "-2"]]);
  assert.deepEqual(await costsOf(ana, `?subaccountId=${savingsId}`), [
    ["SOL", "0", "101", "-0.5"],
  ]);
});

test("staking leaves a subaccount, but not its owner", async () => {
  const ana = await createHolder(exchange, {}, { staked: "2000" });

  assert.deepEqual(await daysOf(ana), [["2027-01-11", "500", "500", "0"]]);
  assert.deepEqual(await daysOf(ana, `?subaccountId=${ana.subaccountId}`), [
    ["2027-01-11", "0", "0", "0"],
  ]);
  assert.deepEqual(await costsOf(ana), [["TARE", "0", "0.25", "0"]]);
});

test("an open position counts at each day's mark, in its own market", async () => {
  const ana = await createHolder(exchange, { USDT: "1000", SOL: "1" });
  const ben = await createHolder(exchange, { USDT: "5000" });
  const perp = { mode: "perp", leverage: 5 };
  await place(ben, "sell", "10", "100", perp);
  await place(ana, "buy", "10", "100", perp);
  await endDay("2027-01-11", "103");

  await place(ben, "buy", "14", "102", perp);
  await place(ana, "sell", "14", "102", perp);
  await setSol("101");

  const tradingOn = async (date) => {
    const { markets } = await ana.get(`/portfolio/pnl?from=${date}&to=${date}`);
    return markets.map((each) => [each.symbol, each.tradingUsd, each.feesUsd]);
  };
  assert.deepEqual(await tradingOn("2027-01-11"), [
    [PERP, "30", "-0.5"],
    [SPOT, "3", "0"],
  ]);
  assert.deepEqual(await tradingOn("2027-01-12"), [
    [SPOT, "-2", "0"],
    [PERP, "-6", "-0.714"],
  ]);
  await assertResultsAddUp(ana);
});

test("many askings at once book a long past once", async () => {
  const ana = await createHolder(exchange, { USDT: "1" });
  const savingsId = await moveToNewSubaccount(ana, "USDT", "1");
  const transfer = {
    type: "transfer",
    userId: ana.id,
    fromSubaccountId: Number(savingsId),
    toSubaccountId: Number(ana.subaccountId),
    asset: "USDT",
    amount: 1n,
  };
  await Promise.all(
    times(1200, () => exchange.context.engine.submit(transfer)),
  );

  const answers = await Promise.all(
    times(5, () => daysOf(ana, `?subaccountId=${ana.subaccountId}`)),
  );
  for (const days of answers)
    assert.deepEqual(days, [["2027-01-12", "0.000012", "0.000012", "0"]]);
});

test("a busy trader is booked before they ask, and a quiet one is not", async () => {
  const ana = await createHolder(exchange, { USDT: "6000" });
  const ben = await createHolder(exchange, { SOL: "50" });
  const idle = await createHolder(exchange, { SOL: "1" });
  await place(ben, "sell", "50", "101");
  const batch = { place: times(20, () => orderOf(ana, "buy", "0.1", "101")) };
  await Promise.all(times(25, () => ana.post("/orders/batch", batch)));

  async function isBooked({ id }) {
    await exchange.context.jobs.runNow("book-holdings");
    const sql = "SELECT FROM holding_progress WHERE user_id = $1";
    return Boolean(await exchange.db.row(sql, [id]));
  }

  assert.deepEqual([await isBooked(idle), await isBooked(ana)], [false, true]);
  await assertResultsAddUp(ana);
});
