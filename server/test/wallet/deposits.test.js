import assert from "node:assert/strict";
import { test } from "node:test";
import { readAddress } from "@tare/rules";
import { followFeed } from "../../custody/feed.js";
import { waitFor } from "../support/index.js";
import {
  ADDRESSES,
  alertSubjects,
  balanceOf,
  deposit,
  depositAddress,
  houseBalance,
  listed,
  openExchange,
  race,
  syncCustody,
  times,
} from "./support.js";

const exchange = await openExchange();
const { custodian, operator } = exchange;

let transactionCount = 0;

/** Reports one transaction to the user's address, as often and with whatever changes a test likes. */
async function reporterFor(user, asset = "USDT") {
  const { network, address, memo } = await depositAddress(user, asset);
  const txHash = `abc${++transactionCount}`;
  const data = {
    asset,
    network,
    address,
    memo,
    txHash,
    outputIndex: 0,
    amount: "10",
    confirmations: 2,
    status: "confirmed",
  };

  return (changes) =>
    custodian.emit("deposit.updated", { ...data, ...changes });
}

test("each network gives a valid address, the same each time and to nobody else", async () => {
  const [ana, ben] = [await exchange.createUser(), await exchange.createUser()];

  for (const asset of ["BTC", "TARE", "USDT", "SOL", "XRP"]) {
    const [first, second] = await Promise.all(
      times(2, () => depositAddress(ana, asset)),
    );
    const other = await depositAddress(ben, asset);

    assert.deepEqual(readAddress(first.address, first), {
      address: first.address,
    });
    assert.deepEqual(second, first);
    assert.notDeepEqual(
      [other.address, other.memo],
      [first.address, first.memo],
    );
    assert.equal(first.memo !== null, asset === "XRP");
  }
});

test("an address is refused for what is not listed and for another user's subaccount", async () => {
  const [ana, ben] = [await exchange.createUser(), await exchange.createUser()];
  const codeFor = async (changes) =>
    (
      await ana.refused.post("/deposit-addresses", {
        subaccountId: ana.subaccountId,
        asset: "USDT",
        network: "tron",
        ...changes,
      })
    ).code;

  assert.equal(await codeFor({ asset: "DOGE" }), "unknown_asset");
  assert.equal(await codeFor({ network: "bitcoin" }), "unknown_network");
  assert.equal(await codeFor({ subaccountId: ben.subaccountId }), "not_found");
});

test("a deposit shows while it confirms, and is credited and mailed once it has", async () => {
  const ana = await exchange.createUser();
  custodian.deposit({
    ...(await depositAddress(ana, "BTC")),
    amount: "0.5",
    blocksToConfirm: 2,
  });
  custodian.mineBlock();
  await syncCustody(exchange);

  const [[id, ...progress]] = await listed(
    ana,
    "/deposits",
    "id",
    "status",
    "confirmations",
  );
  assert.deepEqual(progress, ["pending", 1]);
  assert.deepEqual(await balanceOf(ana, "BTC"), ["0", "0"]);

  custodian.mineBlock();
  await syncCustody(exchange);

  assert.equal((await ana.get(`/deposits/${id}`)).status, "completed");
  assert.deepEqual(await balanceOf(ana, "BTC"), ["0.5", "0"]);
  assert.equal(
    (await exchange.mailTo(ana.email))[0].subject,
    "Your deposit of 0.5 BTC has arrived",
  );
});

test("each output is credited once, however often it is reported, and never returns to pending", async () => {
  const ana = await exchange.createUser();
  const report = await reporterFor(ana);

  for (const status of ["pending", "confirmed", "confirmed", "pending"])
    report({ status });
  report({ txHash: `ABC${transactionCount}` });
  report({ outputIndex: 1, amount: "5" });
  await syncCustody(exchange);

  assert.deepEqual(await listed(ana, "/deposits", "amount", "status"), [
    ["5", "completed"],
    ["10", "completed"],
  ]);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["15", "0"]);
});

test("a dropped transaction credits nothing until it is mined after all, and a credit is final", async () => {
  const ana = await exchange.createUser();
  const report = await reporterFor(ana);

  for (const status of ["pending", "failed"]) report({ status });
  await syncCustody(exchange);
  assert.deepEqual(await listed(ana, "/deposits", "status"), [["failed"]]);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["0", "0"]);

  for (const status of ["confirmed", "failed"]) report({ status });
  await syncCustody(exchange);
  assert.deepEqual(await listed(ana, "/deposits", "status"), [["completed"]]);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["10", "0"]);
});

test("several readers of a long feed, and a restart, credit every deposit once", async () => {
  const ana = await exchange.createUser();
  const report = await reporterFor(ana);
  await ana.patch("/me", { notifications: { funds: { mail: false } } });

  times(150, (outputIndex) => report({ outputIndex, amount: "1" }));
  await Promise.all(times(4, () => followFeed(exchange.context)));
  await exchange.restart();
  await syncCustody(exchange);

  assert.deepEqual(await balanceOf(ana, "USDT"), ["150", "0"]);
});

test("an amount is rounded down to 8 decimals, and dust below that is no deposit", async () => {
  const ana = await exchange.createUser();
  await deposit(exchange, ana, { TARE: "1.999999999999999999" });
  await deposit(exchange, ana, { TARE: "0.000000009" });

  assert.deepEqual(await listed(ana, "/deposits", "amount"), [["1.99999999"]]);
});

test("a listed token sent to the user's address for another asset is credited, whatever its memo", async () => {
  const ana = await exchange.createUser();
  const { address } = await depositAddress(ana, "TARE");

  custodian.deposit({
    asset: "USDT",
    network: "ethereum",
    address: address.toLowerCase(),
    memo: "rent\0",
    amount: "25",
  });
  await syncCustody(exchange);

  assert.deepEqual(await balanceOf(ana, "USDT"), ["25", "0"]);
});

test("a late deposit to a deleted subaccount goes to main", async () => {
  const ana = await exchange.createUser();
  const { id } = await ana.post("/subaccounts", { name: "Old" });
  const report = await reporterFor({ ...ana, subaccountId: id });

  await ana.delete(`/subaccounts/${id}`);
  report();
  await syncCustody(exchange);

  assert.deepEqual(await balanceOf(ana, "USDT"), ["10", "0"]);
});

test("malformed events are set aside, and the next one is applied", async () => {
  const ana = await exchange.createUser();
  const report = await reporterFor(ana);

  for (const amount of ["-5", "1e3", "NaN", 5, "9".repeat(40)])
    report({ amount });
  report({ txHash: "a\0b" });
  report({ address: "\ud800" });
  report({ outputIndex: 2 ** 31 });
  custodian.emit("deposit.updated", null);
  custodian.emit("vault.created", {});
  report();
  await syncCustody(exchange);

  assert.deepEqual(await balanceOf(ana, "USDT"), ["10", "0"]);
  assert.equal((await operator.get("/admin/custody/events")).items.length, 10);
  assert.ok(
    (await alertSubjects(exchange)).includes(
      "A custody event could not be applied",
    ),
  );
});

test("a deposit that cannot be applied waits in suspense, and two operators credit it once", async () => {
  const ana = await exchange.createUser();
  const report = await reporterFor(ana, "XRP");

  report({ memo: null });
  report({ outputIndex: 1, memo: "7" });
  report({ outputIndex: 2, address: ADDRESSES.xrp });
  report({ outputIndex: 3, asset: "SCAM" });
  await syncCustody(exchange);

  const { items: held } = await operator.get("/admin/deposits");
  assert.deepEqual(
    held.map(({ reason }) => reason),
    ["missing_memo", "unknown_memo", "unknown_address", "unknown_asset"],
  );
  assert.deepEqual(await listed(ana, "/deposits"), []);

  const to = ana.subaccountId;
  const { 200: done } = await race(
    operator,
    `/admin/deposits/${held[0].id}/resolve`,
    times(10, () => ({ to })),
  );
  const unlisted = await operator.refused.post(
    `/admin/deposits/${held[3].id}/resolve`,
    { to },
  );

  assert.deepEqual([done, unlisted.code], [1, "unknown_asset"]);
  assert.deepEqual(await listed(ana, "/deposits"), []);

  const [approval] = (await operator.get("/admin/approvals")).items;
  await exchange.approve({ approval });
  assert.deepEqual(await listed(ana, "/deposits", "amount", "status"), [
    ["10", "completed"],
  ]);
  assert.deepEqual(await balanceOf(ana, "XRP"), ["10", "0"]);
  assert.equal(await houseBalance(exchange, "suspense", "XRP"), "20");
});

test("only a signed webhook nudges the exchange", async () => {
  let nudges = 0;
  const quiet = await openExchange();
  quiet.context.bus.subscribe("custody-nudged", () => (nudges += 1));

  const headers = {
    "webhook-id": "1",
    "webhook-timestamp": String(Math.floor(Date.now() / 1000)),
    "webhook-signature": "v1,AAAA",
  };
  assert.equal(
    (await quiet.api.refused.post("/webhooks/custody", {})).status,
    401,
  );
  assert.equal(
    (await quiet.api.refused.post("/webhooks/custody", {}, { headers })).status,
    401,
  );
  assert.equal(nudges, 0);

  quiet.custodian.deposit({
    asset: "BTC",
    network: "bitcoin",
    address: ADDRESSES.bitcoin,
    amount: "1",
  });
  await waitFor(() => nudges === 1);
});
