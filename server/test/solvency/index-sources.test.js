import assert from "node:assert/strict";
import { test } from "node:test";
import { parseUnits } from "@tare/rules";
import { PERP, place, startTrading } from "../support/trading.js";

test("the index and a liquidation's receipt name each source, and mark one that also quotes", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const terms = { mode: "perp", leverage: 20 };
  await place(ben, "sell", "1", "100", terms);
  await place(ana, "buy", "1", "100", terms);
  const open = await ana.get(`/positions?subaccountId=${ana.subaccountId}`);

  exchange.clock.advance(11_000);
  for (const [provider, sourceName, scopes] of [
    [ana, "North", ["index"]],
    [ben, "South", ["index", "quote"]],
  ]) {
    const key = await exchange.createApiKey(provider);
    await exchange.operator.post(`/admin/api-keys/${key.id}/scopes`, {
      scopes,
      sourceName,
    });
    await exchange.context.engine.submit({
      type: "publishIndex",
      userId: (await provider.get("/me")).id,
      prices: { SOL: parseUnits("90") },
    });
  }
  await exchange.context.engine.submit({ type: "finishWork" });

  const sources = [
    { price: "90", name: "North", alsoQuotes: false },
    { price: "90", name: "South", alsoQuotes: true },
  ];
  const publishedAt = new Date(exchange.clock.now()).toISOString();
  const receipt = await ana.get(`/positions/${open.items[0].id}/liquidation`);

  assert.deepEqual((await exchange.api.get(`/index/${PERP}`)).sources, sources);
  assert.deepEqual(
    receipt.indexSources,
    sources.map((source) => ({ ...source, publishedAt })),
  );
});
