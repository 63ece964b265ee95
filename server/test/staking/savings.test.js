import assert from "node:assert/strict";
import { test } from "node:test";
import { setIndex } from "../support/trading.js";
import {
  createHolder,
  createWithdrawer,
  depositAddress,
  withdraw,
} from "../wallet/support.js";
import { openStakingExchange, trade } from "./support.js";

test("savings set the user's own last 30 days against each tier", async () => {
  const exchange = await openStakingExchange();
  await setIndex(exchange, { SOL: "100" });
  const ana = await createWithdrawer(exchange, { USDT: "30000" });
  const ben = await createHolder(exchange, { USDT: "30000", SOL: "100" });

  await trade(ben, ana, "100", "100");
  await trade(ana, ben, "100", "100", { mode: "perp", leverage: 2 });

  // A payment inside the exchange uses no free withdrawal.
  const { address } = await depositAddress(ben, "USDT");
  await withdraw(ana, "10", { address });
  await withdraw(ana, "10");
  await withdraw(ana, "10", { network: "ethereum" });

  exchange.clock.moveTo("2027-02-04T23:59:59Z");
  const { tiers, ...activity } = await ana.get("/stake/savings");
  assert.deepEqual(activity, {
    days: 30,
    volumeUsd: "20000",
    withdrawalCount: 2,
    tokenPriceUsd: "0.25",
  });
  assert.deepEqual(tiers.map(Object.values), [
    // tier, stake, its cost, trading fees, withdrawal fees, rebates, saved
    [0, "0", "0", "8", "4", "0", "0"],
    [1, "1800", "450", "0", "3", "0.2", "9.2"],
    [2, "10000", "2500", "0", "0", "0.4", "12.4"],
    [3, "50000", "12500", "0", "0", "0.6", "12.6"],
  ]);

  exchange.clock.moveTo("2027-02-05T00:00:00Z");
  const later = await ana.get("/stake/savings");
  assert.deepEqual([later.volumeUsd, later.withdrawalCount], ["0", 0]);
});
