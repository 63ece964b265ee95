import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { Market } from "../../engine/markets/market.js";
import { Takeovers } from "../../engine/risk/takeovers.js";
import { OPERATOR_EMAIL, runAdmin, waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  PERP,
  SPOT,
  assertHas,
  fund,
  orderOf,
  place,
  setIndex,
  startTrading,
} from "../support/trading.js";

const AT_20X = { mode: "perp", leverage: 20 };

const assertSound = async ({ db }) =>
  assert.deepEqual((await audit(db)).problems, []);

async function perpOf({ api }) {
  const { items } = await api.get("/instruments");

  return items.find(({ symbol }) => symbol === PERP);
}

const whenHalted = (exchange) =>
  waitFor(async () => (await perpOf(exchange)).status === "halted", "the halt");

/** Ana is long 1 at 100 against Ben. */
async function withPositions(t) {
  const scene = await startTrading(t);
  await place(scene.ben, "sell", "1", "100", AT_20X);
  await place(scene.ana, "buy", "1", "100", AT_20X);

  const { items } = await scene.ana.get(
    `/positions?subaccountId=${scene.ana.subaccountId}`,
  );
  return {
    ...scene,
    position: () => scene.ana.get(`/positions/${items[0].id}`),
  };
}

test("funding that cannot be written halts its market alone, alerts, and is paid once it is resumed", async (t) => {
  const { exchange, ana, position } = await withPositions(t);
  const { db, clock } = exchange;
  await exchange.runDueWork();
  await db.query("ALTER TABLE fundings ADD CONSTRAINT stand_in CHECK (false)");

  clock.moveTo("2027-01-06T16:00:00Z");
  await exchange.runDueWork();
  await whenHalted(exchange);

  assertHas(await place(ana, "buy", "1", "99"), {
    symbol: SPOT,
    status: "new",
  });
  await exchange.runDueWork();
  const alerts = await exchange.mailTo(OPERATOR_EMAIL);
  assert.equal(
    alerts.filter(
      ({ text }) => text.includes(PERP) && text.includes("stand_in"),
    ).length,
    1,
  );

  await db.query("ALTER TABLE fundings DROP CONSTRAINT stand_in");
  await exchange.operator.post(`/admin/instruments/${PERP}/resume`);
  assertHas(await position(), { fundingPaid: "0.01" });
  await assertSound(exchange);
});

test("a bug in fixing the hour's funding halts its market alone, also when a loading engine meets it", async (t) => {
  const { exchange, ana, position } = await withPositions(t);
  await exchange.runDueWork();
  const bug = t.mock.method(Market.prototype, "forgetPremiums", () => {
    throw new Error("A planted bug");
  });

  await exchange.context.engine.stop();
  exchange.clock.moveTo("2027-01-06T16:00:00Z");
  await exchange.restart();
  await whenHalted(exchange);
  assertHas(await place(ana, "buy", "1", "99"), { status: "new" });

  bug.mock.restore();
  await exchange.operator.post(`/admin/instruments/${PERP}/resume`);
  assertHas(await position(), { fundingPaid: "0.01" });
});

test("a liquidation that throws halts its market after one reload, and the index goes on", async (t) => {
  const { exchange, ana, position } = await withPositions(t);
  const bug = t.mock.method(Takeovers.prototype, "set", () => {
    throw new Error("A planted bug");
  });

  await assert.rejects(setIndex(exchange, { SOL: "95.5" }), {
    code: "unavailable",
  });
  await whenHalted(exchange);
  await setIndex(exchange, { SOL: "95.5" });

  assertHas(
    await place(ana, "buy", "1", "95", { mode: "margin", leverage: 2 }),
    { status: "new" },
  );
  assertHas(await position(), { status: "open" });
  assertHas(await exchange.db.row("SELECT epoch FROM engine_state"), {
    epoch: 2,
  });

  bug.mock.restore();
  await exchange.operator.post(`/admin/instruments/${PERP}/resume`);
  assertHas(await position(), { status: "liquidated" });
});

test("an operator delists a market, and clients see each state as it comes", async (t) => {
  const { exchange, position } = await withPositions(t);
  const client = await connectSocket(exchange);
  await client.subscribe("ticker", "instruments");
  const shows = (status) =>
    client.next("ticker", ({ items }) =>
      items.some((each) => each.symbol === PERP && each.status === status),
    );

  await runAdmin(
    exchange,
    "instruments",
    "delist",
    PERP,
    "--at",
    "2027-01-07T09:00:00+01:00",
  );
  await shows("closing");
  assertHas(await perpOf(exchange), {
    delistAt: "2027-01-07T08:00:00.000Z",
  });

  await setIndex(exchange, { SOL: "102" });
  await runAdmin(exchange, "instruments", "delist", PERP, "--now");
  await shows("delisted");
  await client.next(
    "instruments",
    ({ items }) => items[0].settlementPrice === "102",
  );

  assertHas(await position(), {
    status: "closed",
    exitPrice: "102",
    realizedPnl: "2",
  });
  await assertSound(exchange);
});

test("anyone can read the insurance fund's balance on each day", async (t) => {
  const { exchange } = await startTrading(t);
  exchange.clock.advance(2 * DAY_MS);
  await fund(exchange, "insurance", { USDT: "0.5" });
  exchange.clock.advance(DAY_MS);

  assert.deepEqual(await exchange.api.get("/insurance"), {
    balance: "10000.5",
    history: [
      { date: "2027-01-06", balance: "10000" },
      { date: "2027-01-07", balance: "10000" },
      { date: "2027-01-08", balance: "10000.5" },
      { date: "2027-01-09", balance: "10000.5" },
    ],
  });

  exchange.clock.advance(400 * DAY_MS);
  const { balance, history } = await exchange.api.get("/insurance");
  assert.deepEqual([balance, history.length], ["10000.5", 365]);
});

test("an operator raises one provider's position cap", async (t) => {
  const { exchange, ana } = await startTrading(t);
  await exchange.operator.put("/admin/settings/positionCapUsd", {
    value: "100",
  });
  const order = orderOf(ana, "buy", "2", "99", AT_20X);
  assertHas(await ana.refused.post("/orders", order), {
    code: "position_too_large",
  });

  await runAdmin(exchange, "caps", "raise", ana.email, "200");

  assertHas(await ana.post("/orders", order), { status: "new" });
  assert.deepEqual(
    (await exchange.operator.get("/admin/position-caps")).items,
    [{ userId: ana.id, cap: "200", email: ana.email }],
  );
});

test("the audit finds a market whose state does not match its orders, its funding or the fund", async (t) => {
  const { exchange, ana } = await withPositions(t);
  const { db, context, operator } = exchange;
  const { id } = await place(ana, "buy", "1", "99.5");
  await operator.post(`/admin/instruments/${PERP}/halt`);
  await context.jobs.stop();

  await db.query(`
    UPDATE market_risks SET funding_in_clearing = 2;
    UPDATE instruments SET status = 'delisted' WHERE type = 'perp';
    UPDATE instruments SET tick_size = 1;
    UPDATE insurance_days SET balance = 5`);

  assert.deepEqual((await audit(db)).problems.slice(1), [
    `${PERP} has no funding under way, but 2 USDT of it in clearing.`,
    `${PERP} is delisted, but still has orders or positions.`,
    `Order ${id} does not fit the tick and lot of ${SPOT}.`,
    "The insurance fund has 10000 USDT, but 5 is published.",
  ]);
});
