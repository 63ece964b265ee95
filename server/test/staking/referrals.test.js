import assert from "node:assert/strict";
import { test } from "node:test";
import { setIndex } from "../support/trading.js";
import { balanceOf, createHolder } from "../wallet/support.js";
import {
  openStakingExchange,
  rewardsOf,
  runCreditsAt,
  trade,
} from "./support.js";

const FUNDS = { USDT: "10000", SOL: "100" };

test("a referrer gets 20% of invitees' fees in all modes, and nothing for those who pay none", async () => {
  const exchange = await openStakingExchange();
  await setIndex(exchange, { SOL: "100" });
  const ana = await exchange.createUser();
  const { referralCode } = ana;
  const ben = await createHolder(exchange, FUNDS, { referralCode });
  const staker = await createHolder(exchange, FUNDS, {
    referralCode,
    staked: "1800",
  });

  await trade(staker, ben, "10", "100");
  await trade(ben, staker, "10", "100", { mode: "perp", leverage: 2 });
  await runCreditsAt(exchange, "2027-01-07T00:05:00Z");

  assert.deepEqual(await ana.get("/referral"), {
    code: referralCode,
    inviteeCount: 2,
    rebateTotal: "0.16",
    rebateLast30Days: "0.16",
  });
  assert.deepEqual(await balanceOf(ana, "USDT"), ["0.16", "0"]);
});

test("the share ends 365 days after the invitee signed up", async () => {
  const exchange = await openStakingExchange();
  const ana = await createHolder(exchange, FUNDS);
  const ben = await createHolder(exchange, FUNDS, {
    referralCode: ana.referralCode,
  });

  exchange.clock.moveTo("2028-01-06T11:59:59.999Z");
  await trade(ana, ben, "10", "100");
  exchange.clock.moveTo("2028-01-06T12:00:00Z");
  await trade(ana, ben, "50", "100");
  await runCreditsAt(exchange, "2028-01-07T00:05:00Z");

  assert.deepEqual(await rewardsOf(ana, "referral_rebate"), [
    ["2028-01-06", "0.1", "paid"],
  ]);
});
