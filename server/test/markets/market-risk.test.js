import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@tare/rules";
import { audit } from "../../audit/index.js";
import { OPERATOR_EMAIL, runAdmin, waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  PERP,
  SPOT,
  assertHas,
  fund,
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
  const { db, clock, context } = exchange;
  await exchange.runDueWork();
  await db.query("ALTER TABLE fundings ADD CONSTRAINT stand_in CHECK (false)");

  clock.moveTo("2027-01-06T16:00:00Z");
  await exchange.runDueWork();
  await waitFor(
    async () =>
      context.engine.isActive() && (await perpOf(exchange)).status === "halted",
    "the halt",
  );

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
