import assert from "node:assert/strict";
import { test } from "node:test";
import { parseUnits } from "@tare/rules";
import { startPostgres } from "../../../dev/postgres.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { audit } from "../../audit/index.js";
import { createExchange } from "../../exchange.js";
import { ORDERS_PER_PAGE } from "../../sequencer/loading.js";
import { readConfig } from "../../config.js";
import { OPERATOR_EMAIL, waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import {
  SPOT,
  assertHas,
  fund,
  orderOf,
  place,
  startTrading,
} from "../support/trading.js";

const QUIET = { LOG_LEVEL: "silent" };

const engineIsBack = (exchange) =>
  waitFor(() => exchange.context.engine.isActive());
const epochOf = async ({ db }) =>
  (await db.row("SELECT epoch FROM engine_state")).epoch;

test("a restart keeps the queue's order", async (t) => {
  const { exchange, ana, ben } = await startTrading(t, {
    env: { DATABASE_POOL_SIZE: "1" },
  });
  const first = await place(ana, "sell", "2", "100");
  const second = await place(ana, "sell", "2", "100");
  await place(ben, "buy", "1");

  await exchange.restart();
  await place(ben, "buy", "1.5");

  assertHas(await ana.get(`/orders/${first.id}`), { filledQty: "2" });
  assertHas(await ana.get(`/orders/${second.id}`), { filledQty: "0.5" });
  assert.deepEqual(await audit(exchange.db), { ok: true, problems: [] });
});

test("a restart loads every page of open orders", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const cleo = await exchange.createUser();
  await fund(exchange, cleo, { SOL: "100" });

  const sellers = [ana, ben, cleo];
  const orderCount = ORDERS_PER_PAGE + 10;
  await Promise.all(
    Array.from({ length: orderCount }, (_, at) => {
      const { id, subaccountId } = sellers[at % sellers.length];
      const seller = { subaccountId: Number(subaccountId) };

      return exchange.context.engine.submit({
        type: "placeOrder",
        userId: id,
        order: orderOf(seller, "sell", parseUnits("0.1"), parseUnits("100")),
      });
    }),
  );

  await exchange.restart();

  assertHas(await exchange.api.get(`/book/${SPOT}`), {
    asks: [["100", String(orderCount / 10)]],
  });
});

test("a writer whose epoch has passed stores and announces nothing", async (t) => {
  const { exchange, ana } = await startTrading(t, { env: QUIET });
  await exchange.context.jobs.stop();
  const socket = await connectSocket(exchange, ana);
  await socket.subscribe("orders");
  await exchange.db.query("UPDATE engine_state SET epoch = epoch + 1");

  assertHas(await ana.refused.post("/orders", orderOf(ana, "buy", "1", "99")), {
    status: 503,
  });
  await socket.closed();

  assert.deepEqual(socket.messages("orders"), []);
  assert.deepEqual(await exchange.db.rows("SELECT id FROM orders"), []);
  assert.deepEqual(await exchange.api.get(`/book/${SPOT}`), {
    epoch: 3,
    seq: 0,
    ts: new Date(exchange.clock.now()).toISOString(),
    bids: [],
    asks: [],
  });
});

test("the exchange recovers unaided when PostgreSQL returns", async (t) => {
  const directory = temporaryFolder("recovery");
  let postgres = await startPostgres({ directory, durable: false });
  const { exchange, ana } = await startTrading(t, {
    env: { ...QUIET, DATABASE_URL: postgres.url },
  });
  t.after(() => postgres.stop());

  const send = () =>
    ana.request("POST", "/orders", orderOf(ana, "buy", "2", "98"), {
      idempotencyKey: "retried",
    });
  await place(ana, "buy", "1", "99");

  await postgres.stop({ immediate: true });
  assertHas(await send(), { status: 503 });

  postgres = await startPostgres({
    directory,
    port: postgres.port,
    durable: false,
  });
  await waitFor(async () => (await send()).status === 200);

  assertHas(await exchange.api.get(`/book/${SPOT}`), {
    bids: [
      ["99", "1"],
      ["98", "2"],
    ],
  });
});

test("a command that fails its batch is found and set aside", async (t) => {
  const { exchange, ana } = await startTrading(t, { env: QUIET });
  await exchange.db.query(
    "ALTER TABLE subaccounts ADD CHECK (name <> 'Poison')",
  );

  async function outcomes(...names) {
    const create = (name) =>
      exchange.context.engine
        .submit({ type: "createSubaccount", userId: ana.id, name })
        .then(
          () => "done",
          ({ code }) => code,
        );

    await engineIsBack(exchange);
    return Promise.all(names.map(create));
  }

  assert.deepEqual(await outcomes("Savings", "Poison"), [
    "unavailable",
    "unavailable",
  ]);
  assert.deepEqual(await outcomes("Savings", "Poison"), [
    "done",
    "internal_error",
  ]);
  assert.deepEqual(await outcomes("Poison", "Bots"), [
    "internal_error",
    "done",
  ]);
  assert.equal(await epochOf(exchange), 3);

  const isReport = ({ subject }) =>
    subject === "Tare alert: A createSubaccount command was set aside";
  await waitFor(() =>
    exchange.mailCatcher.messages(OPERATOR_EMAIL).some(isReport),
  );
});

test("a second process stands by, and takes over when the first stops", async (t) => {
  const { exchange, ana } = await startTrading(t, { env: QUIET });
  await place(ana, "buy", "1", "99");

  const standby = createExchange({
    config: readConfig(exchange.environment),
    clock: exchange.clock,
  });
  await standby.start();
  const formerUrl = exchange.url;
  exchange.url = standby.url;

  try {
    assertHas(
      await ana.refused.post("/orders", orderOf(ana, "buy", "2", "99")),
      { status: 503 },
    );
    assert.equal(await epochOf(exchange), 1);

    await exchange.context.engine.stop();
    await engineIsBack(standby);
    await place(ana, "buy", "2", "99");

    assertHas(await exchange.api.get(`/book/${SPOT}`), {
      epoch: 2,
      bids: [["99", "3"]],
    });

    const laterMs = performance.now() + 6000;
    t.mock.method(performance, "now", () => laterMs);
    for (const path of [`/book/${SPOT}`, "/tickers"])
      assertHas(await exchange.api.refused.get(formerUrl + path), {
        status: 503,
      });
    t.mock.restoreAll();
  } finally {
    await standby.stop();
  }
});
