import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import {
  button,
  field,
  line,
  openTab,
  text,
} from "../support/steps/controls.js";
import { openWallet } from "../support/steps/wallet.js";

const sandbox = await startSandbox({ now: "2027-01-06T12:00:00Z" });
after(() => sandbox.stop());

async function createStaker(staked, balances) {
  const user = await sandbox.createUser({ balances });
  await user.post("/stake", { amount: staked });

  return user;
}

async function readEntries(page, name) {
  const entries = page.getByRole("listitem").filter({ hasText: name });
  await entries.first().waitFor();

  return (await entries.allInnerTexts()).map((entry) => entry.split("\n"));
}

test("acceptance 11: after 00:05 UTC a tier 2 trader sees yesterday's staking reward and trade rebate", async (t) => {
  const user = await createStaker("10000", { TARE: "10000", USDT: "10000" });
  const maker = await sandbox.createUser({ balances: { SOL: "100" } });
  const order = { symbol: "SPOT_SOL_USDT", quantity: "100", price: "100" };
  await maker.order({ ...order, side: "sell" });
  await user.order({ ...order, side: "buy" });

  await sandbox.moveClock("2027-01-07T00:05:00Z");
  const page = await openPage(t, sandbox, { user });
  await openWallet(page, "Staking");

  // 10,000 × 5% ÷ 365
  assert.deepEqual(await readEntries(page, "Staking reward"), [
    ["Staking reward", "+1.36986301", "6 Jan 2027", "TARE"],
  ]);

  // 10,000 USDT × 0.004%, at 0.25 USDT a TARE
  await openTab(page, "Rebates");
  assert.deepEqual(await readEntries(page, "Trade rebate"), [
    ["Trade rebate", "+1.6", "6 Jan 2027", "TARE"],
  ]);

  // The taker fee of 5 USDT, and the rebate
  await openTab(page, "Tiers");
  await text(page, "Saves $5.40").waitFor();
});

test("acceptance 4: staking 800 on top of 1,000 gives tier 1 and a fee line of 0", async (t) => {
  const user = await createStaker("1000", { TARE: "1800" });
  const page = await openPage(t, sandbox, { user });
  await openTab(page, "Trade");
  await text(page, "0.05% taker / 0.03% maker").waitFor();

  await openWallet(page, "Staking");
  await button(page, "Stake").click();
  await field(page, "Amount").fill("800");
  await line(page, "Tier: Tier 0 → Tier 1").waitFor();
  await button(page, "Confirm stake").click();
  await line(page, "1,800 TARE staked, Tier 1").waitFor();

  await button(page, "Back").click();
  await openTab(page, "Trade");
  await text(page, "0% taker / 0% maker").waitFor();
  assert.equal((await user.get("/stake")).tier, 1);
});

test("unstaked tokens show in cooldown, and still count in the wallet's total", async (t) => {
  const user = await createStaker("2000", { TARE: "2000" });
  const page = await openPage(t, sandbox, { user });

  await openWallet(page, "Staking");
  await button(page, "Unstake").click();
  await field(page, "Amount").fill("500");
  await button(page, "Unstake and drop to Tier 0").click();

  await line(page, "1,500 TARE staked, Tier 0").waitFor();
  await text(page, "500 TARE unstaking").waitFor();
  assert.equal((await user.get("/stake")).unstaking, "500");

  await button(page, "Back").click();
  await page.getByLabel("Total value: $500.00").waitFor();
});

test("someone with no TARE is led to Convert", async (t) => {
  const user = await sandbox.createUser({});
  const page = await openPage(t, sandbox, { user });

  await openWallet(page, "Staking");
  await button(page, "Buy TARE").click();

  await button(page, "To, TARE").waitFor();
});

test("Buy TARE fills in the price of what a stake lacks", async (t) => {
  const maker = await sandbox.createUser({ balances: { TARE: "5000" } });
  const ask = { side: "sell", quantity: "5000", price: "0.25" };
  await maker.order({ symbol: "SPOT_TARE_USDT", ...ask });
  const user = await sandbox.createUser({
    balances: { TARE: "1000", USDT: "500" },
  });
  const page = await openPage(t, sandbox, { user });

  await openWallet(page, "Staking");
  await button(page, "Stake").click();
  await button(page, "Reach Tier 1").click();
  await button(page, "Buy TARE").click();

  await line(page, /^You get at least: 80[01](\.\d+)? TARE$/).waitFor();
});
