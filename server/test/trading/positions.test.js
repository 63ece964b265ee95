import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { OPERATOR_EMAIL } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  PERP,
  assertHas,
  place,
  setIndex,
  startTrading,
} from "../support/trading.js";

const positionsOf = async (user, state = "open") =>
  (
    await user.get(
      `/positions?subaccountId=${user.subaccountId}&state=${state}`,
    )
  ).items;

/** Ana is long 1 SOL at 100 and 20x, against Ben. */
async function startLong(t) {
  const scene = await startTrading(t);
  await place(scene.ben, "sell", "1", "100", { mode: "perp" });
  await place(scene.ana, "buy", "1", "100", { mode: "perp", leverage: 20 });
  const [{ id }] = await positionsOf(scene.ana);

  return { ...scene, id, path: `/positions/${id}` };
}

async function mailAbout(exchange, address, subject) {
  await exchange.runDueWork();

  return (await exchange.mailTo(address)).filter(
    (mail) => mail.subject === subject,
  );
}

test("a position shows its mark and profit, and follows its margin", async (t) => {
  const { exchange, ana, path } = await startLong(t);
  await setIndex(exchange, { SOL: "102" });

  assertHas(await ana.get(path), {
    cost: "100",
    margin: "5",
    liquidationPrice: "95.5",
    markPrice: "102",
    unrealizedPnl: "2",
    feesPaid: "0.05",
    exitPrice: null,
  });
  assertHas(await ana.post(`${path}/margin`, { amount: "5" }), {
    margin: "10",
    liquidationPrice: "90.5",
  });
  assertHas(await ana.post(`${path}/margin`, { amount: "-2" }), {
    margin: "8",
  });
});

test("a position closed in parts moves to the history with its exit price", async (t) => {
  const { ana, ben, id, path } = await startLong(t);
  await place(ben, "buy", "0.5", "102", { mode: "perp" });
  await place(ben, "buy", "0.5", "101", { mode: "perp" });

  assertHas(await ana.post(`${path}/close`, { quantity: "0.5" }), {
    origin: "close",
    positionId: id,
    averagePrice: "102",
  });
  const rest = await ana.post(`${path}/close`, {}, { idempotencyKey: "rest" });

  assert.deepEqual(await positionsOf(ana), []);
  assertHas((await positionsOf(ana, "closed"))[0], {
    id,
    closedSize: "1",
    exitPrice: "101.5",
    realizedPnl: "1.5",
  });
  assert.deepEqual(
    await ana.post(`${path}/close`, {}, { idempotencyKey: "rest" }),
    rest,
  );
  assertHas(await ana.refused.post(`${path}/close`), {
    status: 422,
    reason: "That position is already closed.",
  });
  assertHas(await ben.refused.post(`${path}/close`), { status: 404 });
});

test("a trailing stop keeps its peak through a restart, and its owner hears when it fires", async (t) => {
  const { exchange, ana, ben, path } = await startLong(t);
  const stop = await ana.post(`${path}/stops`, {
    type: "trailing_stop",
    trailDelta: "2",
  });
  await setIndex(exchange, { SOL: "110" });
  await place(ben, "buy", "1", "107", { mode: "perp" });

  await exchange.restart();
  assertHas(await ana.get(`/orders/${stop.id}`), {
    triggerPrice: "107.8",
    status: "new",
  });
  await setIndex(exchange, { SOL: "107.8" });

  const [mail] = await mailAbout(
    exchange,
    ana.email,
    "Your SOL/USDT Perp trailing stop was triggered and filled",
  );
  assert.match(mail.text, /sell 1 SOL on SOL\/USDT Perp filled at 107\./);
});

test("a liquidation is warned of, announced, recorded and mailed once", async (t) => {
  const { exchange, ana, ben, id, path } = await startLong(t);
  const socket = await connectSocket(exchange, ana);
  const nextNotice = async () =>
    (await socket.next("account", ({ notices }) => notices)).notices[0];
  await socket.subscribe("account");
  await place(ben, "buy", "1", "95.2", { mode: "perp" });
  assertHas(await ana.refused.get(`${path}/liquidation`), { status: 404 });

  await setIndex(exchange, { SOL: "97" });
  assertHas(await nextNotice(), {
    kind: "margin_warning",
    positionId: id,
    symbol: PERP,
    liquidationPrice: "95.5",
  });
  await setIndex(exchange, { SOL: "95.5" });
  assertHas(await nextNotice(), { kind: "liquidation", margin: "5" });

  const receipt = await ana.get(`${path}/liquidation`);
  assertHas(receipt, {
    markPrice: "95.5",
    margin: "5",
    tradingLoss: "5",
    toInsurance: "0",
  });
  assertHas(receipt.fills[0], {
    liquidity: "takeover",
    price: "95",
    qty: "1",
    fee: "0",
  });
  assertHas(await ben.refused.get(`${path}/liquidation`), { status: 404 });

  const mails = await mailAbout(
    exchange,
    ana.email,
    "Your SOL/USDT Perp long was liquidated",
  );
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /margin of 5 USDT.+Size: 1 SOL.+Mark: 95.5/s);
  assert.deepEqual(await audit(exchange.db), { ok: true, problems: [] });
});

test("with an empty book the other side is deleveraged and told", async (t) => {
  const { exchange, ben } = await startLong(t);
  await setIndex(exchange, { SOL: "90" });
  exchange.clock.advance(10_000);

  const [mail] = await mailAbout(
    exchange,
    ben.email,
    "Your SOL/USDT Perp short was reduced",
  );
  assert.match(mail.text, /1 SOL of your .+ was closed against it at 95,/);
});

test("the tick settles funding, which the history lists", async (t) => {
  const { exchange, ana, path } = await startLong(t);
  await exchange.runDueWork();
  exchange.clock.advance(4 * HOUR_MS);
  await exchange.runDueWork();

  const { items } = await exchange.api.get(`/funding/${PERP}`);
  assert.deepEqual(
    items.map(({ rate, fundedAt }) => [rate, fundedAt]),
    [["0.0001", "2027-01-06T16:00:00.000Z"]],
  );
  assertHas(await ana.get(path), { fundingPaid: "0.01", margin: "4.99" });
});

test("the operator is alerted to a stale index", async (t) => {
  const { exchange } = await startTrading(t);
  exchange.clock.advance(MINUTE_MS);

  const alerts = await mailAbout(
    exchange,
    OPERATOR_EMAIL,
    "Tare alert: The index is stale for SOL",
  );
  assert.equal(alerts.length, 1);
});

test("a stop-loss that the price has passed is refused, not made a take-profit", async (t) => {
  const { ana, path } = await startLong(t);
  const stopLoss = { type: "stop", triggerDirection: "falling" };

  assertHas(
    await ana.post(`${path}/stops`, { ...stopLoss, triggerPrice: "99" }),
    stopLoss,
  );
  assertHas(
    await ana.refused.post(`${path}/stops`, {
      ...stopLoss,
      triggerPrice: "101",
    }),
    { status: 422 },
  );
});
