import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import {
  alertSubjects,
  balanceOf,
  createWithdrawer,
  listed,
  openExchange,
  syncCustody,
  withdraw,
} from "./support.js";

const exchange = await openExchange({ env: { LOG_LEVEL: "silent" } });
const { clock, custodian, operator } = exchange;

afterEach(() => {
  custodian.intercept();
  custodian.setWithdrawalMode("complete");
});

async function statusAfterSync(user, { id }) {
  await syncCustody(exchange);
  return (await user.get(`/withdrawals/${id}`)).status;
}

const onWithdrawal = (misbehave) =>
  custodian.intercept((request, response, next) =>
    request.path.startsWith("/v1/withdrawals/")
      ? misbehave(response, next)
      : next(),
  );

test("a failed withdrawal returns the amount, the fee and the allowance", async () => {
  const ana = await createWithdrawer(
    exchange,
    { USDT: "100" },
    { staked: "1800" },
  );
  custodian.setWithdrawalMode("hang");
  await withdraw(ana, "20");
  await withdraw(ana, "30");
  assert.deepEqual(await balanceOf(ana, "USDT"), ["49", "51"]);

  custodian.setWithdrawalMode("fail");
  await syncCustody(exchange);

  assert.deepEqual(await listed(ana, "/withdrawals", "status"), [
    ["failed"],
    ["failed"],
  ]);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["100", "0"]);
  assert.equal((await ana.get("/stake")).freeWithdrawalsLeft, 1);
});

test("silence refunds nothing, not even by an operator's hand, and is reported", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  custodian.setWithdrawalMode("hang");
  const withdrawal = await withdraw(ana, "20");
  await syncCustody(exchange);

  await exchange.restart();
  clock.advance(HOUR_MS);
  await exchange.runDueWork();
  const rejection = await operator.refused.post(
    `/admin/withdrawals/${withdrawal.id}/reject`,
    { reason: "Too slow" },
  );

  assert.equal(rejection.code, "not_pending");
  assert.equal(await statusAfterSync(ana, withdrawal), "processing");
  assert.deepEqual(await balanceOf(ana, "USDT"), ["79", "21"]);
  assert.deepEqual(await alertSubjects(exchange), [
    "Withdrawals have been processing for over an hour",
  ]);
});

test("a custodian that is down is asked again until it answers", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  custodian.intercept((request, response) => response.sendStatus(503));
  const withdrawal = await withdraw(ana, "20");
  const address = await ana.refused.post("/deposit-addresses", {
    subaccountId: ana.subaccountId,
    asset: "BTC",
    network: "bitcoin",
  });

  assert.equal(address.status, 503);
  assert.equal(await statusAfterSync(ana, withdrawal), "processing");

  custodian.intercept();
  clock.advance(MINUTE_MS);
  assert.equal(await statusAfterSync(ana, withdrawal), "completed");
});

test("a withdrawal whose answer is lost is repeated under its id, and so paid once", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const countBefore = custodian.withdrawals().length;
  let requests = 0;
  custodian.setWithdrawalMode("hang");
  onWithdrawal((response, next) => {
    if (++requests === 1) response.json = () => response.destroy();
    next();
  });

  await withdraw(ana, "20");
  for (let round = 0; round < 3; round += 1) {
    await syncCustody(exchange);
    clock.advance(MINUTE_MS);
  }

  assert.equal(requests, 2);
  assert.equal(custodian.withdrawals().length, countBefore + 1);
});

test("a request that never ends does not keep the next withdrawal waiting", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  let stalled;
  onWithdrawal((response, next) => (stalled ? next() : (stalled = response)));

  const first = await withdraw(ana, "20");
  await syncCustody(exchange);
  const second = await withdraw(ana, "30");

  assert.equal(await statusAfterSync(ana, second), "completed");
  assert.equal(await statusAfterSync(ana, first), "processing");
  stalled.destroy();
});

test("only the feed refunds: an answer that says failed does not", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  onWithdrawal((response) => response.json({ status: "failed", txHash: null }));

  assert.equal(
    await statusAfterSync(ana, await withdraw(ana, "20")),
    "processing",
  );
  assert.deepEqual(await balanceOf(ana, "USDT"), ["79", "21"]);
});

test("a repeated ending changes nothing, and a contrary one is set aside", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const { id } = await withdraw(ana, "20");
  await syncCustody(exchange);

  for (const status of ["completed", "processing", "failed"])
    custodian.emit("withdrawal.updated", { id, status });

  assert.equal(await statusAfterSync(ana, { id }), "completed");
  assert.deepEqual(await balanceOf(ana, "USDT"), ["79", "0"]);
  assert.deepEqual(await listed(operator, "/admin/custody/events", "problem"), [
    [
      `The custodian reports withdrawal ${id} as failed, but here it is completed.`,
    ],
  ]);
});

test("above 50,000 USD, or with no price, a withdrawal waits for an operator", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "200000", BTC: "1" });
  const atLimit = await withdraw(ana, "50000");
  const aboveLimit = await withdraw(ana, "50000.000001");
  const unpriced = await withdraw(ana, "0.001", { asset: "BTC" });

  assert.equal(await statusAfterSync(ana, atLimit), "completed");
  assert.deepEqual(
    (
      await listed(
        operator,
        "/admin/withdrawals",
        "id",
        "status",
        "underReview",
        "email",
      )
    ).slice(-2),
    [
      [aboveLimit.id, "pending", true, ana.email],
      [unpriced.id, "pending", true, ana.email],
    ],
  );

  await operator.post(`/admin/withdrawals/${aboveLimit.id}/release`);
  await operator.post(`/admin/withdrawals/${unpriced.id}/reject`, {
    reason: "Please contact support.",
  });

  assert.equal(await statusAfterSync(ana, aboveLimit), "completed");
  assert.deepEqual(
    await listed(ana, "/withdrawals?asset=btc", "status", "reason"),
    [["failed", "Please contact support."]],
  );
  assert.deepEqual(await balanceOf(ana, "BTC"), ["1", "0"]);
});

test("a frozen user's withdrawal is not sent until the freeze ends", async () => {
  const ana = await createWithdrawer(exchange, { BTC: "1" });
  const withdrawal = await withdraw(ana, "0.001", { asset: "BTC" });

  await operator.post(`/admin/users/${ana.id}/freeze`);
  await operator.post(`/admin/withdrawals/${withdrawal.id}/release`);
  assert.equal(await statusAfterSync(ana, withdrawal), "pending");

  await operator.post(`/admin/users/${ana.id}/unfreeze`);
  assert.equal(await statusAfterSync(ana, withdrawal), "completed");
});
