import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MINUTE_MS, parseUnits } from "@tare/rules";
import {
  assertHas,
  PERP,
  place,
  SPOT,
  startTrading,
} from "../support/trading.js";

const { exchange, ana, ben } = await startTrading({ after });

const ticker = async (wanted) =>
  (await exchange.api.get("/tickers")).items.find(
    ({ symbol }) => symbol === wanted,
  );

test("one market's ticker can be read alone", async () => {
  assert.deepEqual((await exchange.api.get(`/tickers?symbol=${SPOT}`)).items, [
    await ticker(SPOT),
  ]);
  assertHas(await exchange.api.refused.get("/tickers?symbol=SPOT_NONE_USDT"), {
    code: "not_found",
  });
});

test("a ticker has the best bid and ask at once, and the day's open", async () => {
  assertHas(await ticker(SPOT), { bid: null, ask: null, open24h: "100" });

  await place(ana, "buy", "1", "99");
  await place(ben, "sell", "1", "101");
  assertHas(await ticker(SPOT), { bid: "99", ask: "101" });

  await place(ben, "sell", "1", "99");
  await place(ana, "buy", "0.5", "101");
  assertHas(await ticker(SPOT), {
    bid: null,
    ask: "101",
    open24h: "99",
    openInterest: null,
  });
});

test("the index shows its reports, and never their senders' ids", async () => {
  await exchange.context.engine.submit({
    type: "publishIndex",
    userId: randomUUID(),
    prices: { SOL: parseUnits("99.5") },
  });

  assert.deepEqual(await exchange.api.get(`/index/${PERP}`), {
    price: "100",
    fresh: true,
    updatedAt: new Date(exchange.clock.now()).toISOString(),
    sources: ["99.5", "100", "100"].map((price) => ({
      price,
      name: null,
      venues: [],
      alsoQuotes: false,
    })),
  });
});

test("open interest counts one side, through a reversal and a restart", async () => {
  const terms = { mode: "perp", leverage: 2 };
  const seen = [];

  for (const [buyer, seller, quantity] of [
    [ana, ben, "3"],
    [ben, ana, "1"],
    [ben, ana, "2.5"],
  ]) {
    await place(seller, "sell", quantity, "100", terms);
    await place(buyer, "buy", quantity, "100", terms);
    seen.push((await ticker(PERP)).openInterest);
  }
  assert.deepEqual(seen, ["3", "2", "0.5"]);

  exchange.clock.advance(MINUTE_MS);
  await exchange.restart();
  assertHas(await ticker(PERP), { openInterest: "0.5" });
});
