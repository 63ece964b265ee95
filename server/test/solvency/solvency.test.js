import assert from "node:assert/strict";
import { test } from "node:test";
import { checkSolvency, DAY_MS, HOUR_MS } from "@tare/rules";
import { fund, listSolMarkets, place, setIndex } from "../support/trading.js";
import {
  createHolder,
  createWithdrawer,
  deposit,
  depositAddress,
  listed,
  openExchange,
  syncCustody,
  withdraw,
} from "../wallet/support.js";
import { checkExport } from "./checker.js";

const exchange = await openExchange();
const { api, clock, context, custodian, db } = exchange;

/** As if the last one were an hour older, since moving the clock would end the users' tokens. */
async function publish() {
  await db.query(
    "UPDATE solvency_snapshots SET taken_at = taken_at - interval '1 hour'",
  );
  await context.jobs.runNow("solvency");
}

/** What the app finds. `onRead(path)` is awaited before each of its requests. */
async function flawsFor(user, onRead) {
  const { flaws, gap } = await checkSolvency({
    snapshot: await api.get("/solvency"),
    email: user.email,
    async read(path, query = {}) {
      const given = Object.entries(query).filter(([, value]) => value);
      await onRead?.(path);

      return user.get(`${path}?${new URLSearchParams(given)}`);
    },
  });

  return gap ?? flaws.map(({ asset, flaw }) => `${asset} ${flaw}`);
}

const ownAmounts = (user) =>
  listed(user, "/solvency/proof", "asset", "amount", "inPositions");

const totalOf = async (asset) =>
  (await api.get("/solvency")).items.find((total) => total.asset === asset);

const exportOf = async (user) => ({
  email: user.email,
  snapshot: await api.get("/solvency"),
  proof: await user.get("/solvency/proof"),
});

const ana = await createWithdrawer(
  exchange,
  { USDT: "1000" },
  { staked: "300" },
);
const ben = await createWithdrawer(exchange, { USDT: "1000", SOL: "10" });

test("held, staked and unstaking funds and positions' equity are owed, and the house's money is not", async () => {
  await listSolMarkets(exchange);
  await fund(exchange, "lending", { USDT: "80" });
  await fund(exchange, "insurance", { USDT: "5000" });
  await setIndex(exchange, { SOL: "100" });

  await ana.post("/unstake", { amount: "100" });
  await place(ben, "sell", "1", "100");
  await place(ana, "buy", "1", "100", { mode: "margin", leverage: 5 });
  await place(ben, "sell", "1", "100", { mode: "perp", leverage: 10 });
  await place(ana, "buy", "1", "100", { mode: "perp", leverage: 10 });
  await place(ana, "buy", "1", "97");
  await setIndex(exchange, { SOL: "101" });
  await publish();

  // Each has paid two fees. Ana's coin is hers but for 80 USDT of it.
  assert.deepEqual(await ownAmounts(ana), [
    ["SOL", "0.20792079", "0.20792079"],
    ["TARE", "300", "0"],
    ["USDT", "980.9", "11"],
  ]);
  assert.deepEqual(await ownAmounts(ben), [
    ["SOL", "9", "0"],
    ["USDT", "1098.94", "9"],
  ]);
  assert.deepEqual(
    await listed(api, "/solvency", "asset", "liabilities", "reserves"),
    [
      ["BTC", "0", "0"],
      ["SOL", "9.20792079", "10"],
      ["TARE", "300", "300"],
      ["USDT", "2079.84", "7080"],
      ["XRP", "0", "0"],
    ],
  );
  assert.deepEqual([await flawsFor(ana), await flawsFor(ben)], [[], []]);
  assert.deepEqual(checkExport(await exportOf(ana)), ["SOL", "TARE", "USDT"]);
});

test("what a user does after the snapshot, or during the check, raises no alarm", async () => {
  await deposit(exchange, ana, { USDT: "50", TARE: "70", BTC: "1" });
  await ana.post("/stake", { amount: "70" });
  await place(ben, "sell", "1", "101", { mode: "perp", leverage: 10 });
  await place(ana, "buy", "1", "101", { mode: "perp", leverage: 10 });
  await place(ben, "sell", "1", "97");

  const { id } = await ana.post("/subaccounts", { name: "Brief" });
  for (const [fromSubaccountId, toSubaccountId] of [
    [ana.subaccountId, id],
    [id, ana.subaccountId],
  ]) {
    await ana.post("/transfers", {
      fromSubaccountId,
      toSubaccountId,
      asset: "USDT",
      amount: "5",
    });
  }
  await ana.delete(`/subaccounts/${id}`);

  assert.deepEqual([await flawsFor(ana), await flawsFor(ben)], [[], []]);
  assert.deepEqual(
    await flawsFor(ana, () => deposit(exchange, ana, { USDT: "1" })),
    [],
  );
});

test("a user who joined since is not missed, but one who is left out or lowered by a unit is", async () => {
  const cleo = await createHolder(exchange, { SOL: "2" });
  assert.deepEqual([await ownAmounts(cleo), await flawsFor(cleo)], [[], []]);

  const setBalance = (amount) =>
    db.query("UPDATE balances SET available = $2 WHERE account_id = $1", [
      cleo.subaccountId,
      amount,
    ]);

  for (const [amount, flaw] of [
    ["0", "SOL leftOut"],
    ["1.99999999", "SOL lowered"],
  ]) {
    await setBalance(amount);
    await publish();
    await setBalance("2");
    assert.deepEqual(await flawsFor(cleo), [flaw]);
  }
});

test("a position that is counted for too little is caught", async () => {
  const addMargin = (amount) =>
    db.query("UPDATE positions SET margin = margin + $1 WHERE mode = 'perp'", [
      amount,
    ]);

  await addMargin(-1n);
  await publish();
  await addMargin(1n);
  assert.deepEqual(await flawsFor(ben), ["USDT lowered"]);
});

test("reserves and liabilities are of one moment, and a withdrawal under way is named", async () => {
  custodian.setWithdrawalMode("hang");
  const { id } = await withdraw(ana, "0.25", { asset: "BTC" });
  await context.engine.submit({
    type: "releaseWithdrawal",
    withdrawalId: Number(id),
  });
  await syncCustody(exchange);
  custodian.deposit({ ...(await depositAddress(ben, "BTC")), amount: "2" });
  await publish();

  const { liabilities, reserves, inFlight } = await totalOf("BTC");
  assert.deepEqual([liabilities, reserves, inFlight], ["3", "2.75", "0.25"]);
});

test("each snapshot splits and salts an unchanged balance anew", async () => {
  const leavesOfBtc = async () =>
    (await ben.get("/solvency/proof")).items[0].leaves;
  const before = await leavesOfBtc();
  await publish();
  const leaves = [...before, ...(await leavesOfBtc())];

  assert.equal(new Set(leaves.map(({ salt }) => salt)).size, 4);
  assert.equal(new Set(["2", ...leaves.map(({ amount }) => amount)]).size, 5);
});

test("a tree of several batches and tiers proves its leaves", async () => {
  await db.query(`
    WITH crowd AS (
      INSERT INTO subaccounts (id, user_id, name, is_main, created_at)
      SELECT id, gen_random_uuid(), 'Main', true, now() FROM generate_series(1000001, 1002100) AS id RETURNING id
    )
    INSERT INTO balances SELECT id, 'BTC', 1, 0 FROM crowd`);
  await publish();
  await db.query(`
    DELETE FROM balances WHERE account_id > 1000000;
    DELETE FROM subaccounts WHERE id > 1000000`);

  assert.equal((await totalOf("BTC")).liabilities, "2103");
  assert.deepEqual(checkExport(await exportOf(ben)), ["BTC", "SOL", "USDT"]);
  assert.deepEqual(await flawsFor(ana), []);
});

test("a change of address is said, and passes for no check", async () => {
  await db.query("UPDATE users SET email = 'x' || email WHERE email = $1", [
    ben.email,
  ]);

  assert.equal(await flawsFor(ben), "emailChanged");

  await publish();
  assert.equal(await flawsFor(ben), "otherEmail");
  assert.deepEqual(await flawsFor({ ...ben, email: `x${ben.email}` }), []);
});

test("any leap of the clock makes one snapshot; only it keeps trees, and totals stay 90 days", async () => {
  const kept = () =>
    db.row(`
      SELECT count(*) AS snapshots, count(secret) AS secrets,
        (SELECT count(DISTINCT snapshot_id) FROM solvency_holdings) AS holdings,
        (SELECT count(DISTINCT snapshot_id) FROM solvency_tiles) AS trees
      FROM solvency_snapshots`);
  const newestOnly = { secrets: 1, holdings: 1, trees: 1 };
  const before = await kept();

  for (const [leapMs, snapshots] of [
    [HOUR_MS - 1, before.snapshots],
    [2 * DAY_MS, before.snapshots + 1],
    [89 * DAY_MS, 2],
  ]) {
    clock.advance(leapMs);
    await context.jobs.runNow("solvency");
    assert.deepEqual(await kept(), { snapshots, ...newestOnly });
  }

  const history = await api.get("/solvency/history?asset=btc");
  assert.equal(history.items.length, 2);
  assert.deepEqual(history.items[0], await totalOf("BTC"));
});
