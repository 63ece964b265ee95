import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createApiClient } from "../support/api-client.js";
import { outcomeOf, waitFor } from "../support/index.js";
import { startCluster } from "../support/processes.js";
import { connectSocket } from "../support/sockets.js";
import { SPOT, assertHas, orderOf, place } from "../support/trading.js";

const BOOK = `book:${SPOT}`;

test("two gateways act as one exchange", async (t) => {
  const { exchange, ana, ben, provider, nats, gateways, activeEngine } =
    await startCluster(t, { RATE_LIMITS: "on" });

  // The users' own clients call the first gateway.
  const second = { ...gateways[1], routes: exchange.routes };
  const atSecond = (user) => createApiClient(second, user.freshToken);
  const bookAtFirst = () => exchange.api.get(`/book/${SPOT}`);

  async function twoTicks() {
    const engine = await activeEngine();
    const batches = async () => (await engine.metrics()).tare_batch_size_count;
    const before = await batches();

    await waitFor(async () => (await batches()) >= before + 2);
  }

  await t.test("a user's rate limit is spent at both", async () => {
    const exportAt = (client) =>
      outcomeOf(client.request("GET", "/ledger/export"));

    for (let count = 0; count < 20; count += 1)
      assert.equal(await exportAt(ana), "200");

    // Asking the second gateway whether it has heard would spend the limit there too.
    await twoTicks();

    assert.equal(await exportAt(atSecond(ana)), "429 rate_limited");
    assert.equal(await exportAt(atSecond(ben)), "200");
  });

  await t.test(
    "an order at one reaches the sockets of the other, under the same number",
    async () => {
      const socket = await connectSocket(second, ana);
      await socket.subscribe("orders", BOOK);

      const order = await place(ana, "buy", "1", "99");

      assert.deepEqual(await socket.next("orders"), {
        orders: [order],
        fills: [],
      });
      assert.deepEqual(
        await socket.next(BOOK, ({ type }) => type === "delta"),
        {
          type: "delta",
          ...(await bookAtFirst()),
        },
      );
    },
  );

  await t.test(
    "a notice made at one reaches the sockets of the other",
    async () => {
      const socket = await connectSocket(second, ben);
      await socket.subscribe("account");

      await exchange.createApiKey(ben);

      const { notices } = await socket.next("account", (each) => each.notices);
      assertHas(notices[0], { topic: "security", read: false });

      await ben.post("/notices/read");
      assert.deepEqual(
        await socket.next("account", (each) => each.unreadNotices),
        { unreadNotices: { count: 0 } },
      );
    },
  );

  await t.test("the engine's refusal arrives whole", async () => {
    assertHas(
      await ana.refused.post("/orders", orderOf(ana, "sell", "101", "100")),
      {
        status: 422,
        code: "insufficient_funds",
        reason: "Not enough SOL: this needs 101 and 100 is available.",
        field: "quantity",
      },
    );
  });

  await t.test(
    "a silent engine gives 503, and the retry places one order",
    async () => {
      const engine = await activeEngine();
      const send = (client) =>
        client.request("POST", "/orders", orderOf(ana, "buy", "1", "98"), {
          idempotencyKey: "late",
        });

      engine.signal("SIGSTOP");
      const outcome = await outcomeOf(send(ana));
      engine.signal("SIGCONT");

      assert.equal(outcome, "503 unavailable");
      assert.equal(await outcomeOf(send(atSecond(ana))), "200");
      assert.deepEqual((await bookAtFirst()).bids.at(-1), ["98", "1"]);
    },
  );

  await t.test(
    "what one says of a key's outcome holds at the other",
    async () => {
      const wasApplied = async (key) =>
        (await atSecond(ben).post("/outcomes", { key })).applied;
      const writes = [
        ["POST", "/orders", orderOf(ben, "sell", "1", "102")],
        ["PUT", "/allowlist", { enabled: true }],
      ];

      for (const write of writes) {
        const [sent, late] = [randomUUID(), randomUUID()];
        const send = (idempotencyKey) =>
          outcomeOf(ben.request(...write, { idempotencyKey }));

        assert.equal(await send(sent), "200");
        assert.equal(await wasApplied(sent), true);
        assert.equal(await wasApplied(late), false);
        assert.equal(await send(late), "409 key_closed");
      }
    },
  );

  await t.test(
    "a dead gateway's quotes end, and a live one's stay",
    async () => {
      async function quoteAt(gateway, symbol) {
        const socket = await connectSocket(gateway, provider);
        const ladder = {
          symbol,
          ttlMs: 60_000,
          bids: [["99.5", "1"]],
          asks: [],
        };

        assertHas(await socket.ask("quote", ladder), { ok: true });
      }

      async function isQuoted(symbol) {
        const { bids } = await exchange.api.get(`/book/${symbol}`);

        return bids.some(([price]) => price === "99.5");
      }

      const other = await exchange.operator.post("/admin/instruments", {
        symbol: "SPOT_ETH_USDT",
        tickSize: "0.01",
        lotSize: "0.001",
        minNotional: "10",
      });
      await quoteAt(exchange, other.symbol);
      await quoteAt(second, SPOT);
      await waitFor(() => isQuoted(SPOT));

      await second.stop("SIGKILL");

      await waitFor(async () => !(await isQuoted(SPOT)));
      assert.equal(await isQuoted(other.symbol), true);

      await second.start();
      await second.ready();
    },
  );

  await t.test(
    "a gateway that has missed an event closes its sockets",
    async () => {
      const socket = await connectSocket(second);
      const book = await bookAtFirst();

      await nats.stop();
      await twoTicks();
      assertHas(
        await ana.refused.post("/orders", orderOf(ana, "buy", "1", "97")),
        { status: 503 },
      );
      await nats.start();

      await socket.closed();
      assert.deepEqual(await atSecond(ana).get(`/book/${SPOT}`), book);
    },
  );

  await t.test("a sign-out holds at both, though NATS loses it", async () => {
    const socket = await connectSocket(second, ana);
    await nats.stop();
    await waitFor(async () => !(await second.isReady()));

    await ana.post("/auth/logout", {});
    await socket.closed();
    assertHas(await atSecond(ana).refused.get("/me"), { status: 401 });
  });
});
