import assert from "node:assert/strict";
import { test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import { copyWith, openFromAccount } from "../support/steps/account.js";
import { shown, tap } from "../support/steps/controls.js";

test("a referrer shares their code, and earns a fifth of an invitee's fees", async (t) => {
  const sandbox = await startSandbox({ now: "2027-01-06T23:55:00Z" });
  t.after(() => sandbox.stop());
  await sandbox.setPrices({ SOL: "100" });

  const user = await sandbox.createUser();
  const { referralCode } = user;
  const invitee = await sandbox.createUser({
    referralCode,
    balances: { USDT: "2000" },
  });
  const maker = await sandbox.createUser({ balances: { SOL: "10" } });

  // The invitee pays 0.05% of 1,000 USDT.
  const trade = { symbol: "SPOT_SOL_USDT", quantity: "10", price: "100" };
  await maker.order({ ...trade, side: "sell" });
  await invitee.order({ ...trade, side: "buy" });
  await sandbox.moveClock("2027-01-07T00:05:00Z");

  const page = await openPage(t, sandbox, { user });
  await openFromAccount(page, "Referral");

  assert.equal(await copyWith(page, "Copy referral code"), referralCode);

  await tap(page, "Share your code");
  const [shared] = await page.evaluate(() => window.phone.shares);
  assert.match(shared.message, new RegExp(`referral code ${referralCode}$`));

  await page.getByLabel("Friends joined: 1", { exact: true }).waitFor();
  await page.getByLabel("Last 30 days: 0.1 USDT").waitFor();
  await shown(page, "Rebate history").scrollIntoViewIfNeeded();
  await shown(page, "+0.1").waitFor();
  await shown(page, "6 Jan 2027").waitFor();
});
