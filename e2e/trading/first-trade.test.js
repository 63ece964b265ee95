import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  openPage,
  openPhone,
  startSandbox,
  waitFor,
} from "../support/index.js";
import {
  button,
  control,
  field,
  line,
  text,
} from "../support/steps/controls.js";
import { choose, openTrade } from "../support/steps/trading.js";

const sandbox = await startSandbox();
after(() => sandbox.stop());

const PASSWORD = "first trade 2027";

/** From a fresh install to Markets. */
async function installAndSignUp(t, { email, referralCode }) {
  const page = await openPage(t, sandbox);

  await button(page, "Next").click();
  await button(page, "Next").click();
  await button(page, "Sign up").click();

  await field(page, "Email").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, /^Country/).click();
  await control(page, "searchbox", "Search").fill("Portugal");
  await control(page, "radio", /Portugal/).click();
  await button(page, "Invited by a friend?").click();
  await field(page, "Referral code").fill(referralCode);
  await page.getByRole("checkbox", { name: /^I accept/ }).click();
  await button(page, "Create account").click();

  await field(page, "Email code").waitFor();
  await field(page, "Email code").fill(await sandbox.mailedCode(email));
  await button(page, "Explore markets").click();

  return page;
}

test("acceptance 1: a fresh install signs up with a referral code and sees the checklist", async (t) => {
  const friend = await sandbox.createUser();
  const email = "invited@example.com";

  const page = await installAndSignUp(t, {
    email,
    referralCode: friend.referralCode,
  });

  for (const step of ["Verify identity", "Make a deposit", "Try trading"]) {
    await button(page, `${step}, To do`).waitFor();
  }
  const { user } = await sandbox.api.post("/auth/login", {
    email,
    password: PASSWORD,
  });
  assert.equal(user.referredBy, friend.id);
});

test("a new user deposits, buys some BTC, and finds it in Wallet after a restart", async (t) => {
  const maker = await sandbox.createUser({ balances: { BTC: "1" } });
  const email = "newcomer@example.com";
  const page = await installAndSignUp(t, {
    email,
    referralCode: maker.referralCode,
  });

  await button(page, "Make a deposit, To do").click();
  await button(page, /^Tron/).click();
  await button(page, "Copy address").click();
  const address = await page.evaluate(() => navigator.clipboard.readText());
  await sandbox.control.post("/deposits", {
    asset: "USDT",
    network: "tron",
    address,
    amount: "500",
  });
  await button(page, "Back").click();
  await button(page, "Make a deposit, Done").waitFor();

  await openTrade(page, "BTC");
  await maker.order({
    symbol: "SPOT_BTC_USDT",
    side: "sell",
    quantity: "1",
    price: "64000",
  });
  await button(page, "Ask 1.00000 at 64,000.0").waitFor();
  await choose(page, "Order type", "Market");
  await field(page, "Total (USDT)").fill("320");
  await button(page, "Buy BTC").click();
  await line(page, "Quantity: 0.005 BTC").waitFor();
  await line(page, "Price limit (highest): 64,640.0").waitFor();
  await button(page, "Confirm order").click();
  await button(page, /^Available: 179.84 USDT/).waitFor();

  await sandbox.restart();
  const grant = await sandbox.api.post("/auth/login", {
    email,
    password: PASSWORD,
  });
  const relaunched = await openPhone(sandbox, {
    user: { ...grant, ...grant.user },
  });
  t.after(relaunched.close);

  await button(relaunched.page, "Try trading, Done").waitFor();
  await control(relaunched.page, "tab", "Wallet").click();
  await button(relaunched.page, /^BTC.*0\.005/).waitFor();
  await relaunched.page.getByLabel("Total value: $499.84").waitFor();
});

test("the checklist ticks itself from real events, and leaves for good when all is done", async (t) => {
  const maker = await sandbox.createUser({ balances: { ETH: "1" } });
  const user = await sandbox.createUser({
    kyc: true,
    balances: { USDT: "100" },
  });
  const page = await openPage(t, sandbox, { user });
  await text(page, "2 of 3 done").waitFor();

  await maker.order({
    symbol: "SPOT_ETH_USDT",
    side: "sell",
    quantity: "1",
    price: "3000",
  });
  await user.order({ symbol: "SPOT_ETH_USDT", side: "buy", quantity: "0.01" });

  await text(page, "Get started").waitFor({ state: "detached" });
  await waitFor(async () => (await user.get("/me")).onboardingDone);
});
