import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, parseUnits, utcDay } from "@tare/rules";
import {
  assertHas,
  PERP,
  place,
  setIndex,
  SPOT,
} from "../../support/trading.js";
import { listed, syncCustody, withdraw } from "../../wallet/support.js";
import { clock, context, createTrader, exchange, operator } from "./scene.js";

test("figures add each fill up once, by day and market", async () => {
  const [ana, ben] = [await createTrader(), await createTrader()];
  await setIndex(exchange, { SOL: "100" });
  for (const terms of [{}, {}, { mode: "perp", leverage: 2 }]) {
    await place(ben, "sell", "10", "100", terms);
    await place(ana, "buy", "10", "100", terms);
    await context.jobs.runNow("day-figures");
  }
  await withdraw(ana, "20");
  await syncCustody(exchange);
  await context.jobs.runNow("day-figures");

  const { items } = await operator.get("/admin/figures");
  assert.equal(items.length, 30);
  assertHas(items[0], { volume: "0", traders: 0, users: 0 });
  assert.deepEqual(items.at(-1), {
    date: utcDay(clock.now()),
    volume: "3000",
    trades: 3,
    tradingFees: "2.4",
    interest: "0",
    rebates: "0",
    withdrawalFees: "1",
    revenue: "3.4",
    traders: 2,
    signUps: 2,
    users: 2,
  });
  assertHas(
    (await operator.get(`/admin/figures?symbol=${PERP}`)).items.at(-1),
    { volume: "1000", revenue: "0.8", traders: 2, users: null },
  );
  assert.deepEqual(
    await listed(
      operator,
      "/admin/figures/markets",
      "symbol",
      "volume",
      "revenue",
    ),
    [
      [SPOT, "2000", "1.6"],
      [PERP, "1000", "0.8"],
    ],
  );

  const tomorrow = utcDay(clock.now() + DAY_MS);
  assert.deepEqual(
    await listed(
      operator,
      `/admin/figures?from=${tomorrow}&to=${tomorrow}`,
      "users",
    ),
    [[2]],
  );
});

test("margin interest is revenue of its market", async () => {
  const [borrower, ben] = [await createTrader(), await createTrader()];
  await setIndex(exchange, { SOL: "100" });
  await place(ben, "sell", "10", "100");
  await place(borrower, "buy", "10", "100", { mode: "margin", leverage: 5 });

  clock.advance(3 * HOUR_MS);
  await setIndex(exchange, { SOL: "100" });
  await context.engine.submit({ type: "tick" });
  await context.jobs.runNow("day-figures");

  const [[paid]] = await listed(
    operator,
    `/admin/users/${borrower.id}/positions`,
    "interestPaid",
  );
  const [spot, perp] = (await operator.get("/admin/figures/markets")).items;
  assert.notEqual(paid, "0");
  assertHas(spot, { symbol: SPOT, interest: paid, tradingFees: "2.4" });
  assert.equal(parseUnits(spot.revenue), parseUnits("2.4") + parseUnits(paid));
  assertHas(perp, { interest: "0" });
});
