import assert from "node:assert/strict";
import { test } from "node:test";
import { connectPlainSocket } from "../support/plain-socket.js";
import { PERP, place, startTrading } from "../support/trading.js";

test("the index and a liquidation's receipt name each source and its venues, and mark one that also quotes", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const terms = { mode: "perp", leverage: 20 };
  await place(ben, "sell", "1", "100", terms);
  await place(ana, "buy", "1", "100", terms);
  const open = await ana.get(`/positions?subaccountId=${ana.subaccountId}`);

  exchange.clock.advance(11_000);
  for (const [provider, sourceName, scopes, venues] of [
    [ana, "North", ["index"]],
    [ben, "South", ["index", "quote"], { SOL: ["East", "West"] }],
  ]) {
    const key = await exchange.createApiKey(provider, { grant: scopes });
    await exchange.operator.post(`/admin/api-keys/${key.id}/scopes`, {
      scopes,
      sourceName,
    });
    const socket = await connectPlainSocket(exchange, key);
    const publish = (named) =>
      socket.ask("index", { prices: { SOL: "90" }, venues: named });

    const refused = await publish({ SOL: ["https://example.com"] });
    assert.equal(refused.code, "invalid_request");
    assert.ok((await publish(venues)).ok);
  }
  await exchange.context.engine.submit({ type: "finishWork" });

  const sources = [
    { price: "90", name: "North", venues: [], alsoQuotes: false },
    { price: "90", name: "South", venues: ["East", "West"], alsoQuotes: true },
  ];
  const publishedAt = new Date(exchange.clock.now()).toISOString();
  const receipt = await ana.get(`/positions/${open.items[0].id}/liquidation`);

  assert.deepEqual((await exchange.api.get(`/index/${PERP}`)).sources, sources);
  assert.deepEqual(
    receipt.indexSources,
    sources.map((source) => ({ ...source, publishedAt })),
  );
});
