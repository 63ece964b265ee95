import assert from "node:assert/strict";
import { test } from "node:test";
import { PERP, SPOT, assertHas, startTrading } from "../support/trading.js";

test("stars are a user's own, can be set twice, and need a listed market", async (t) => {
  const { ana, ben } = await startTrading(t);

  for (const symbol of [SPOT, SPOT, PERP])
    await ana.put(`/favourites/${symbol}`);
  await ana.delete(`/favourites/${PERP}`);
  await ben.delete(`/favourites/${SPOT}`);

  assert.deepEqual((await ana.get("/favourites")).items, [
    { userId: ana.id, symbol: SPOT },
  ]);
  assert.deepEqual((await ben.get("/favourites")).items, []);
  assertHas(await ana.refused.put("/favourites/SPOT_DOGE_USDT"), {
    status: 404,
  });
});
