import assert from "node:assert/strict";
import { test } from "node:test";
import {
  alertSubjects,
  createWithdrawer,
  depositAddress,
  listed,
  openExchange,
  withdraw,
  withdrawalOf,
} from "./support.js";

async function reconcile({ context, operator }) {
  await context.jobs.runNow("withdrawals");
  await context.jobs.runNow("custody-reconciliation");

  return listed(
    operator,
    "/admin/custody/balances",
    "asset",
    "owed",
    "inFlight",
    "held",
    "shortfall",
  );
}

test("a shortfall of one unit pauses that asset's withdrawals until an operator resumes them", async () => {
  const exchange = await openExchange();
  const ana = await createWithdrawer(exchange, { USDT: "100", SOL: "5" });
  exchange.custodian.changeBalance("USDT", "-0.00000001");
  exchange.custodian.changeBalance("SOL", "1");

  assert.deepEqual(await reconcile(exchange), [
    ["SOL", "5", "0", "6", "0"],
    ["USDT", "100", "0", "99.99999999", "0.00000001"],
  ]);
  assert.deepEqual(await alertSubjects(exchange), ["Custody is short of USDT"]);
  assert.equal(
    (await ana.refused.post("/withdrawals", withdrawalOf(ana, "20"))).code,
    "withdrawals_paused",
  );
  assert.equal((await withdraw(ana, "1", { asset: "SOL" })).status, "pending");

  exchange.custodian.changeBalance("USDT", "0.00000001");
  await exchange.operator.patch("/admin/assets/USDT", {
    withdrawalsPaused: false,
  });
  await reconcile(exchange);
  assert.equal((await withdraw(ana, "20")).status, "pending");
});

test("a withdrawal in flight is no shortfall", async () => {
  const exchange = await openExchange();
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  exchange.custodian.setWithdrawalMode("hang");
  await withdraw(ana, "60");
  assert.deepEqual(await reconcile(exchange), [
    ["USDT", "100", "60", "40", "0"],
  ]);

  exchange.custodian.setWithdrawalMode("complete");
  assert.deepEqual(await reconcile(exchange), [["USDT", "40", "0", "40", "0"]]);
  assert.deepEqual(await alertSubjects(exchange), []);
});

test("a deposit that arrives just after the balances were read is left out of the comparison", async () => {
  const exchange = await openExchange();
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const address = await depositAddress(ana, "USDT");

  exchange.custodian.intercept((request, response, next) => {
    if (request.path === "/v1/balances")
      response.on("finish", () =>
        exchange.custodian.deposit({ ...address, amount: "50" }),
      );
    next();
  });
  exchange.custodian.deposit({ ...address, amount: "1" });

  assert.deepEqual(await reconcile(exchange), [
    ["USDT", "101", "0", "101", "0"],
  ]);
});

test("balances from before the feed's position are reported, not compared", async () => {
  const exchange = await openExchange({ env: { LOG_LEVEL: "silent" } });
  await createWithdrawer(exchange, { USDT: "100" });
  exchange.custodian.intercept((request, response, next) =>
    request.path === "/v1/balances"
      ? response.json({ balances: {}, cursor: null })
      : next(),
  );

  assert.deepEqual(await reconcile(exchange), []);
  assert.deepEqual(await alertSubjects(exchange), [
    "Custody could not be reconciled",
  ]);
});
