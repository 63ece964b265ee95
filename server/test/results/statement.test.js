import assert from "node:assert/strict";
import { test } from "node:test";
import {
  mayHaveMarket,
  STATEMENT,
} from "../../features/statements/statement.js";
import { findAccounts, walkLongSpans } from "../../journal/index.js";
import {
  listSolMarkets,
  PERP,
  place,
  setIndex,
  SPOT,
} from "../support/trading.js";
import {
  createHolder,
  deposit,
  fundHouse,
  listed,
  openExchange,
  times,
} from "../wallet/support.js";
import { assertResultsAddUp, readCsv } from "./support.js";

const exchange = await openExchange();

const linesOf = (csv) => csv.trimEnd().split("\n");
const cellsOf = (csv, count) =>
  linesOf(csv).map((line) => line.split(",").slice(0, count).join());

async function createUserWithTransfers(count, name = "Second") {
  const user = await createHolder(exchange, { USDT: "100" });
  const { id } = await user.post("/subaccounts", { name });
  const transfer = {
    type: "transfer",
    userId: user.id,
    fromSubaccountId: Number(user.subaccountId),
    toSubaccountId: Number(id),
    asset: "USDT",
    amount: 1n,
  };

  await Promise.all(
    times(count, () => exchange.context.engine.submit(transfer)),
  );
  return user;
}

/** Even in a span of that one record. */
async function assertSearchSkipsNoEntry(user) {
  const { items } = await user.get("/ledger");

  for (const { id, symbol, cause } of items.filter((entry) => entry.symbol)) {
    const recordId = Math.floor(id / 2);
    const { isSearched } = await exchange.db.row(
      `SELECT ${mayHaveMarket("$4")} AS is_searched`,
      [[Number(user.subaccountId)], recordId, recordId, symbol],
    );
    assert.ok(isSearched, cause);
  }
}

test("pages of any size give every entry once, also when they split a transfer", async () => {
  const ana = await createUserWithTransfers(4);
  const { items: whole } = await ana.get("/ledger");
  assert.equal(whole.length, 9);

  for (const limit of [1, 2, 3]) {
    let page = await ana.get(`/ledger?limit=${limit}`);
    const entries = [...page.items];

    while (page.next) {
      page = await ana.get(`/ledger?limit=${limit}&cursor=${page.next}`);
      entries.push(...page.items);
    }
    assert.deepEqual(entries, whole);
  }
});

test("an export keeps amounts as numbers and names as text", async () => {
  const ana = await createUserWithTransfers(1, "=SUM(A1)");

  assert.deepEqual(cellsOf(await ana.get("/ledger/export"), 5), [
    "time,subaccount,asset,amount,cause",
    "2027-01-06T12:00:00.000Z,'=SUM(A1),USDT,0.00000001,transfer",
    "2027-01-06T12:00:00.000Z,Main,USDT,-0.00000001,transfer",
    "2027-01-06T12:00:00.000Z,Main,USDT,100,deposit",
  ]);
});

test("an export longer than its queries has every entry once", async () => {
  const ana = await createUserWithTransfers(1100);
  const [, ...lines] = linesOf(await ana.get("/ledger/export"));

  assert.deepEqual([lines.length, new Set(lines).size], [2201, 2201]);
  await assertResultsAddUp(ana);
});

test("a filter passes over a long stretch without a match, and its entries keep their balances", async () => {
  const ana = await createUserWithTransfers(1);
  const [, { id: secondId }] = (await ana.get("/subaccounts")).items;
  const move = (asset) =>
    exchange.context.engine.submit({
      type: "transfer",
      userId: ana.id,
      fromSubaccountId: Number(ana.subaccountId),
      toSubaccountId: Number(secondId),
      asset,
      amount: 1n,
    });

  await deposit(exchange, ana, { SOL: "1" });
  await move("SOL");
  await Promise.all(Array.from({ length: 3000 }, () => move("USDT")));
  await move("SOL");

  const first = await ana.get("/ledger?asset=SOL");
  const second = await ana.get(`/ledger?asset=SOL&cursor=${first.next}`);
  assert.deepEqual(
    [first, second].map(({ items }) => items.map(({ balance }) => balance)),
    [
      ["0.00000002", "0.99999998"],
      ["0.00000001", "0.99999999", "1"],
    ],
  );

  const { next } = await ana.get(`/ledger?symbol=${PERP}`);
  assert.deepEqual(await ana.get(`/ledger?symbol=${PERP}&cursor=${next}`), {
    items: [],
    next: null,
  });
});

test("long spans leave no gap, and stay within their size", async () => {
  const { db } = exchange;
  const { subaccountIds, beforeId } = await findAccounts(
    db,
    (await createUserWithTransfers(25)).id,
  );
  const range = { afterId: 0, beforeId, size: 10 };
  const counts = [];
  let end = beforeId;

  for await (const span of walkLongSpans(db, subaccountIds, range)) {
    assert.equal(span.lastId, end - 1);
    end = span.firstId;

    const values = [subaccountIds, span.firstId, span.lastId, "USDT"];
    counts.push((await db.rows(STATEMENT, values)).length);
  }

  // Two entries for a transfer, and one for the deposit.
  assert.deepEqual([end, counts], [1, [20, 20, 11]]);
});

test("a user has one search at a time, and their other pages do not wait for it", async (t) => {
  const ana = await createUserWithTransfers(1100);
  const { row } = exchange.db;
  let meanwhile;

  const { mock } = t.mock.method(exchange.db, "row", async (text, values) => {
    if (text.includes("AS statement"))
      meanwhile ??= await ana.get("/ledger?asset=SOL");
    return row(text, values);
  });
  const searched = await ana.get("/ledger?asset=SOL");
  mock.restore();

  assert.notEqual(meanwhile.next, searched.next);
  assert.deepEqual(
    await ana.get(`/ledger?asset=SOL&cursor=${meanwhile.next}`),
    { items: [], next: null },
  );
});

test("two users search at once, and a third's page does not wait for them", async (t) => {
  const users = await Promise.all(
    times(3, () => createUserWithTransfers(1100)),
  );
  const { row } = exchange.db;
  const readNextUser = () => users.pop().get("/ledger?asset=SOL");
  let searchCount = 0;

  t.mock.method(exchange.db, "row", async (text, values) => {
    if (text.includes("AS statement")) {
      searchCount += 1;
      await readNextUser();
    }
    return row(text, values);
  });
  await readNextUser();

  assert.deepEqual([searchCount, users.length], [2, 0]);
});

test("an export of days before all entries reads a few rows, not the history", async (t) => {
  const ana = await createUserWithTransfers(1100);
  const { mock } = t.mock.method(exchange.db.pool, "query");

  assert.equal(
    linesOf(await ana.get("/ledger/export?to=2020-01-01")).length,
    1,
  );

  const reads = mock.calls.filter((call) =>
    call.arguments[0].text?.includes("FROM ledger"),
  );
  const results = await Promise.all(reads.map(({ result }) => result));
  const count = results.reduce((sum, { rowCount }) => sum + rowCount, 0);
  assert.ok(count > 0 && count < 20, `${count} rows were read`);
});

test("fills are exported with their fees", async () => {
  await listSolMarkets(exchange);
  const ana = await createHolder(exchange, { USDT: "200" });
  await place(await createHolder(exchange, { SOL: "1" }), "sell", "1", "100");
  await place(ana, "buy", "1", "100");

  assert.deepEqual(cellsOf(await ana.get("/fills/export"), 10), [
    "time,subaccount,symbol,mode,side,liquidity,price,qty,fee,feeAsset",
    "2027-01-06T12:00:00.000Z,Main,SPOT_SOL_USDT,spot,buy,taker,100,1,0.05,USDT",
  ]);
});

test("a trade's two legs and its fee have one reference, which is the user's own order", async () => {
  const ana = await createHolder(exchange, { USDT: "200" });
  const ben = await createHolder(exchange, { SOL: "1" });
  const sale = await place(ben, "sell", "1", "100");
  const purchase = await place(ana, "buy", "1", "100");
  const tradeOf = (user) =>
    listed(
      user,
      "/ledger?limit=3",
      "amount",
      "balance",
      "referenceId",
      "symbol",
    );

  assert.deepEqual(await tradeOf(ana), [
    ["-0.05", "99.95", purchase.id, SPOT],
    ["-100", "100", purchase.id, SPOT],
    ["1", "1", purchase.id, SPOT],
  ]);
  assert.deepEqual(await tradeOf(ben), [
    ["-0.03", "99.97", sale.id, SPOT],
    ["100", "100", sale.id, SPOT],
    ["-1", "0", sale.id, SPOT],
  ]);
});

test("an export between two days includes both, whole", async () => {
  const ana = await exchange.createUser();
  const moments = [
    "2027-01-06T23:59:59.999Z",
    "2027-01-07T00:00:00.000Z",
    "2027-01-08T23:59:59.999Z",
    "2027-01-09T00:00:00.000Z",
  ];
  for (const moment of moments) {
    exchange.clock.moveTo(moment);
    await deposit(exchange, ana, { USDT: "1" });
  }

  const file = await ana.get("/ledger/export?from=2027-01-07&to=2027-01-08");
  assert.deepEqual(
    readCsv(file).map(({ time, balance }) => [time, balance]),
    [
      [moments[2], "3"],
      [moments[1], "2"],
    ],
  );
  assert.deepEqual(
    cellsOf(await ana.get("/ledger/export?from=2028-01-01"), 1),
    ["time"],
  );
  assert.equal(
    (await ana.refused.get("/ledger/export?from=2027-01-08&to=2027-01-07"))
      .field,
    "to",
  );
});

test("funding, interest and a liquidation have entries that leave the balance as it was", async () => {
  const { engine } = exchange.context;
  await fundHouse(exchange, "lending", { USDT: "1000" });
  await setIndex(exchange, { SOL: "100" });
  const ana = await createHolder(exchange, { USDT: "1000" });
  const ben = await createHolder(exchange, { USDT: "2000", SOL: "10" });
  await place(ben, "sell", "10", "100");
  await place(ana, "buy", "10", "100", { mode: "margin", leverage: 2 });
  await place(ben, "sell", "10", "100", { mode: "perp" });
  await place(ana, "buy", "10", "100", { mode: "perp", leverage: 20 });
  await engine.submit({ type: "tick" });

  exchange.clock.moveTo("2027-01-09T08:00:00Z");
  for (const price of ["100", "95.4"]) {
    await setIndex(exchange, { SOL: price });
    await engine.submit({ type: "finishWork" });
  }

  const fields = ["cause", "symbol", "amount", "pnl", "balance"];
  assert.deepEqual((await listed(ana, "/ledger?limit=3", ...fields)).sort(), [
    ["funding", PERP, "0", "-0.1", "449"],
    ["interest", SPOT, "0", "-0.04000146", "449"],
    ["liquidation", PERP, "0", "-49.9", "449"],
  ]);

  const [fill] = readCsv(await ana.get("/fills/export"));
  assert.deepEqual([fill.origin, fill.rebateAsset], ["liquidation", "USDT"]);
  await assertResultsAddUp(ana);
  await assertSearchSkipsNoEntry(ana);
});
