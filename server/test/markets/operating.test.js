import assert from "node:assert/strict";
import { test } from "node:test";
import { runAdmin } from "../support/index.js";
import {
  SPOT,
  assertHas,
  orderOf,
  place,
  startTrading,
} from "../support/trading.js";

async function admin(exchange, line) {
  const { stdout, stderr } = await runAdmin(
    exchange,
    "--json",
    ...line.split(" "),
  );

  return stdout ? JSON.parse(stdout) : stderr.trim();
}

test("an operator lists a market once, and changes only the terms given", async (t) => {
  const { exchange } = await startTrading(t);
  const add =
    "instruments add perp_eth_usdt --tick-size 0.1 --lot-size 0.01 --min-notional 5 --max-leverage 10 --max-position-size 50";

  const listed = await admin(exchange, add);
  assertHas(listed, {
    symbol: "PERP_ETH_USDT",
    type: "perp",
    base: "ETH",
    maxLeverage: 10,
    maxPositionSize: "50",
  });
  assert.match(await admin(exchange, add), /PERP_ETH_USDT is already listed/);

  await admin(
    exchange,
    "instruments change PERP_ETH_USDT --min-notional 20 --max-position-size none",
  );
  await exchange.restart();

  const changed = { ...listed, minNotional: "20", maxPositionSize: null };
  assert.deepEqual(
    await admin(exchange, "instruments show PERP_ETH_USDT"),
    changed,
  );
  assert.deepEqual((await exchange.api.get("/instruments")).items[0], changed);
});

test("a halted market takes cancels but no orders until it is resumed", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const { id } = await place(ana, "buy", "1", "99");

  assertHas(await admin(exchange, `instruments halt ${SPOT}`), {
    status: "halted",
  });
  assertHas(await ana.refused.post("/orders", orderOf(ana, "buy", "1", "99")), {
    code: "market_halted",
  });
  assertHas(await ana.delete(`/orders/${id}`), { status: "cancelled" });

  await admin(exchange, `instruments resume ${SPOT}`);
  assertHas(await place(ana, "buy", "1", "99"), { status: "new" });
});

test("a rule setting applies at once, stays within its limits and is kept", async (t) => {
  const { exchange, ana } = await startTrading(t);

  assertHas(await admin(exchange, "settings set spotBandRate 0.01"), {
    value: "0.01",
  });
  assertHas(
    await ana.refused.post("/orders", orderOf(ana, "buy", "1", "102")),
    { code: "price_out_of_band" },
  );
  assert.match(
    await admin(exchange, "settings set stakingApr 5"),
    /stakingApr must be between 0 and 1/,
  );

  await exchange.restart();
  assertHas(await exchange.api.get("/settings"), {
    spotBandRate: "0.01",
    stakingApr: "0.05",
  });
});
