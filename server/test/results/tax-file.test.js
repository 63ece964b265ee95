import assert from "node:assert/strict";
import { test } from "node:test";
import { listSolMarkets, place, setIndex, SPOT } from "../support/trading.js";
import {
  createHolder,
  createWithdrawer,
  depositAddress,
  fundHouse,
  listed,
  openExchange,
  syncCustody,
  withdraw,
} from "../wallet/support.js";
import { assertResultsAddUp, readCsv } from "./support.js";

const exchange = await openExchange();
await listSolMarkets(exchange);
await fundHouse(exchange, "lending", { USDT: "800" });
await fundHouse(exchange, "insurance", { USDT: "1000" });
await setIndex(exchange, { SOL: "100" });
const dealer = await createHolder(exchange, { USDT: "10000", SOL: "100" });

/** Each row as "sent | received | fee | label". */
async function rowsOf(user, query = "") {
  const rows = readCsv(await user.get(`/tax/export${query}`));

  return rows.map((row) =>
    ["Sent", "Received", "Fee"]
      .map((part) => `${row[`${part} Amount`]}${row[`${part} Currency`]}`)
      .concat(row.Label)
      .join("|"),
  );
}

async function withdrawTo(user, recipient, amount) {
  const { address } = await depositAddress(recipient, "USDT");

  await withdraw(user, amount, { address });
  await syncCustody(exchange);
}

test("the file follows Koinly's universal template, oldest first, with hashes", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "300" });
  await place(dealer, "sell", "1.5", "100");
  await place(ana, "buy", "1.5", "100");
  await withdraw(ana, "20");
  await syncCustody(exchange);

  const [[depositHash]] = await listed(ana, "/deposits", "txHash");
  const [[withdrawalHash]] = await listed(ana, "/withdrawals", "txHash");
  const file = await ana.get("/tax/export");

  assert.deepEqual(file.replace(/ #\d+/g, "").split("\n"), [
    "Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency,Net Worth Amount,Net Worth Currency,Label,Description,TxHash",
    `2027-01-06 12:00:00,,,300.00,USDT,,,,,,deposit in Main,${depositHash}`,
    "2027-01-06 12:00:00,150.00,USDT,1.5,SOL,0.075,USDT,,,,trade SPOT_SOL_USDT in Main,",
    `2027-01-06 12:00:00,20.00,USDT,,,,,,,,withdrawal in Main,${withdrawalHash}`,
    "2027-01-06 12:00:00,1.00,USDT,,,,,,,cost,withdrawal fee in Main,",
    "",
  ]);
});

test("a deleted subaccount's trades are in it, and no move among one's own accounts", async () => {
  const ana = await createWithdrawer(
    exchange,
    { USDT: "100" },
    { staked: "2000" },
  );
  const { id } = await ana.post("/subaccounts", { name: "Gone" });
  const gone = { ...ana, subaccountId: id };
  await withdrawTo(ana, gone, "100");
  await place(dealer, "sell", "1", "100");
  await place(gone, "buy", "1", "100");
  await ana.post("/transfers", {
    fromSubaccountId: id,
    toSubaccountId: ana.subaccountId,
    asset: "SOL",
    amount: "1",
  });
  await ana.delete(`/subaccounts/${id}`);

  assert.deepEqual(await rowsOf(ana), [
    "|100.00USDT||",
    "|2000.00TARE||",
    "100.00USDT|1.00SOL||",
  ]);
  assert.deepEqual(await rowsOf(ana, `?subaccountId=${id}`), [
    "|100.00USDT||",
    "100.00USDT|1.00SOL||",
    "1.00SOL|||",
  ]);
  await assertResultsAddUp(ana);
});

test("a payment to another user is the one's withdrawal and the other's deposit", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const ben = await exchange.createUser();
  await withdrawTo(ana, ben, "40");

  assert.deepEqual(await rowsOf(ana), ["|100.00USDT||", "40.00USDT|||"]);
  assert.deepEqual(await rowsOf(ben), ["|40.00USDT||"]);
});

test("a position has rows for its fees and its gain, and none for its margin", async () => {
  const ana = await createHolder(exchange, { USDT: "300" });
  const perp = { mode: "perp", leverage: 10 };
  await place(dealer, "sell", "10", "100", perp);
  await place(ana, "buy", "10", "100", perp);
  await place(dealer, "buy", "10", "102", perp);
  await place(ana, "sell", "10", "102", perp);

  assert.deepEqual(await rowsOf(ana), [
    "|300.00USDT||",
    "0.5USDT|||margin fee",
    "|20.00USDT||realized gain",
    "0.51USDT|||margin fee",
  ]);
  assert.deepEqual(await rowsOf(ana, "?from=2027-01-07"), []);
});

test("coins that a delisting pays in place of USDT are a purchase", async () => {
  const ana = await createHolder(exchange, { USDT: "300" });
  await place(dealer, "sell", "10", "100");
  await place(ana, "buy", "10", "100", { mode: "margin", leverage: 5 });
  await exchange.operator.post(`/admin/instruments/${SPOT}/delist`, {
    now: true,
  });
  await exchange.context.engine.submit({ type: "finishWork" });

  assert.equal((await rowsOf(ana)).at(-1), "200.00USDT|2.00SOL||");
  await assertResultsAddUp(ana);
});
