import assert from "node:assert/strict";
import { test } from "node:test";
import { waitFor } from "../support/index.js";
import { connectSocket } from "../support/sockets.js";
import { SPOT, assertHas, place, startTrading } from "../support/trading.js";

const quoteOf = (bid, ask) => ({
  symbol: SPOT,
  ttlMs: 5000,
  bids: [[bid, "2"]],
  asks: [[ask, "2"]],
});

async function startProviders(t) {
  const scene = await startTrading(t);
  const { exchange, ana, ben } = scene;
  const connect = async (user) =>
    connectSocket(
      exchange,
      await exchange.createApiKey(user, { grant: ["quote", "index"] }),
    );
  const asks = async () =>
    (await exchange.api.get(`/book/${SPOT}`)).asks.map(String);

  return {
    ...scene,
    asks,
    first: await connect(ana),
    second: await connect(ben),
  };
}

test("providers share one book, and their quotes are firm", async (t) => {
  const { ana, ben, first, second, asks } = await startProviders(t);

  assert.deepEqual(await first.ask("quote", quoteOf("99", "100.5")), {
    ok: true,
    expiresAt: "2027-01-06T12:00:05.000Z",
  });
  await second.ask("quote", quoteOf("99.5", "101"));
  await place(ben, "buy", "0.5");

  const { items } = await ana.get(
    `/orders?subaccountId=${ana.subaccountId}&state=closed`,
  );
  assertHas(items[0], { origin: "quote", status: "filled", filledQty: "0.5" });
  assert.deepEqual(await asks(), ["100.5,1.5", "101,2"]);
});

test("quotes end on disconnect and on expiry", async (t) => {
  const { exchange, first, second, asks } = await startProviders(t);
  await first.ask("quote", quoteOf("99", "101"));
  await second.ask("quote", quoteOf("98", "102"));

  first.socket.disconnect();
  await waitFor(async () => (await asks()).length === 1);
  assert.deepEqual(await asks(), ["102,2"]);

  exchange.clock.advance(5000);
  await exchange.runDueWork();
  assert.deepEqual(await asks(), []);
});

test("the old ladder goes even if the new one is refused or malformed", async (t) => {
  const { first, asks } = await startProviders(t);

  for (const [ask, code] of [
    ["98", "crossed_quote"],
    ["NaN", "invalid_request"],
  ]) {
    await first.ask("quote", quoteOf("99", "101"));

    assertHas(await first.ask("quote", quoteOf("99", ask)), {
      ok: false,
      code,
    });
    assert.deepEqual(await asks(), []);
  }
});

test("two providers' prices make the index", async (t) => {
  const { exchange, first, second } = await startProviders(t);
  exchange.clock.advance(60_000);

  assert.deepEqual(await first.ask("index", { prices: { SOL: "120" } }), {
    ok: true,
  });
  await second.ask("index", { prices: { SOL: "121" } });

  assertHas((await exchange.api.get("/tickers")).items[0], {
    indexPrice: "120.5",
    indexFresh: true,
  });
});
