import assert from "node:assert/strict";
import { test } from "node:test";
import { utcDay } from "@tare/rules";
import { assertHas } from "../support/assertions.js";
import { PASSWORD } from "../support/index.js";
import {
  balanceOf,
  depositAddress,
  openExchange,
  syncCustody,
} from "../wallet/support.js";

const exchange = await openExchange();
const PROOF = { password: PASSWORD };

test("an account does not close while a deposit confirms, whatever is given up", async () => {
  const ana = await exchange.createUser();
  const incoming = { asset: "USDT", amount: "250" };
  exchange.custodian.deposit({
    ...(await depositAddress(ana, "USDT")),
    ...incoming,
    blocksToConfirm: 1,
  });
  await syncCustody(exchange);

  assertHas(await ana.get("/me/incoming"), { confirmingDeposits: [incoming] });
  assertHas(
    await ana.refused.delete("/me", {
      ...PROOF,
      forfeitDust: true,
      forfeitRewards: true,
    }),
    {
      code: "deposit_confirming",
      params: incoming,
    },
  );

  exchange.custodian.mineBlock();
  await syncCustody(exchange);
  assert.deepEqual(await balanceOf(ana, "USDT"), ["250", "0"]);
});

test("unpaid rebates, today's from friends included, are named before they are given up", async () => {
  const ana = await exchange.createUser({ twoFactor: true });
  const friend = await exchange.createUser({ referralCode: ana.referralCode });
  const today = utcDay(exchange.clock.now());
  await exchange.db.query(
    "INSERT INTO rewards (user_id, kind, date, asset, amount, status) VALUES ($1, 'trade_rebate', $2::date - 9, 'TARE', 812.5, 'under_review')",
    [ana.id, today],
  );
  await exchange.db.query(
    `INSERT INTO fill_totals (user_id, date, maker_notional, taker_notional, spot_notional, rebates, referred_fees)
     VALUES ($1, $2, 0, 20000, 20000, 0, 10)`,
    [friend.id, today],
  );
  const proof = { ...PROOF, twoFactorCode: ana.currentCode() };

  assertHas(await ana.refused.delete("/me", proof), {
    code: "rewards_unpaid",
    field: "forfeitRewards",
    params: {
      case: "two_assets",
      asset: "TARE",
      amount: "812.5",
      otherAsset: "USDT",
      otherAmount: "2",
    },
  });
  await ana.delete("/me", { ...proof, forfeitRewards: true });

  assertHas(
    await exchange.api.refused.post("/auth/refresh", {
      refreshToken: ana.refreshToken,
    }),
    { status: 401, code: "account_closed" },
  );
});
