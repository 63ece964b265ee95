import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startBadLink } from "../dev/support/bad-link.js";
import { openPage, startSandbox } from "./support/index.js";
import {
  button,
  control,
  field,
  fill,
  openTab,
  shown,
  tap,
} from "./support/steps/controls.js";
import { choose, openTrade } from "./support/steps/trading.js";
import { fillWithdrawal, openWallet } from "./support/steps/wallet.js";

const SPOT = "SPOT_SOL_USDT";
const PERP = "PERP_SOL_USDT";

const sandbox = await startSandbox({ now: "2027-01-06T12:00:00Z" });
after(() => sandbox.stop());
await sandbox.setPrices({ SOL: "100" });
const maker = await sandbox.createUser({
  balances: { USDT: "9000", SOL: "10" },
});

async function openBehindLink(t, user) {
  const link = await startBadLink(sandbox.urls.api);
  const page = await openPage(t, sandbox, { user, apiUrl: link.url });
  t.after(link.stop);

  return { link, page };
}

async function endSessionAndReturn(page, user) {
  const { items } = await user.get("/sessions");
  const others = items.filter(({ current }) => !current);
  for (const { id } of others) await user.delete(`/sessions/${id}`);
  await user.post("/auth/logout");

  await page.getByLabel("Password", { exact: true }).fill(user.password);
  await tap(page, "Sign in");
}

test("a withdrawal whose answer is lost cannot be sent again, even after a relaunch", async (t) => {
  const user = await sandbox.createUser({
    balances: { USDT: "500" },
    kyc: true,
    twoFactor: true,
  });
  const code = await user.currentCode();
  const { link, page } = await openBehindLink(t, user);
  await openWallet(page, "Withdraw");
  await fillWithdrawal(page, "100");
  await tap(page, "Review withdrawal");
  await tap(page, "Confirm");

  link.loseReply(/^POST \/withdrawals /);
  await fill(page, "2FA code", code);
  await page.getByText(/^Checking whether/).waitFor();
  assert.equal(await button(page, "Send withdrawal").isDisabled(), true);

  await page.reload();
  link.mend();
  await page.getByText(/went through\s+Withdraw 100 USDT/).waitFor();
  assert.equal((await user.get("/withdrawals")).items.length, 1);
});

test("a silent cut stops trading, and the next order is priced from the book as it is by then", async (t) => {
  const ask = { symbol: SPOT, side: "sell", quantity: "1" };
  const { id } = await maker.order({ ...ask, price: "100" });
  const user = await sandbox.createUser({ balances: { USDT: "500" } });
  const { link, page } = await openBehindLink(t, user);
  await openTrade(page, "SOL");
  await choose(page, "Order type", "Market");
  await fill(page, "Quantity (SOL)", "1");

  link.silence();
  await maker.delete(`/orders/${id}`);
  await maker.order({ ...ask, price: "103" });
  await shown(page, "Waiting for live prices").waitFor();
  assert.equal(await button(page, "Buy SOL").isDisabled(), true);

  link.mend();
  await tap(page, "Buy SOL");
  await control(page, "group", "Price limit (highest): 104.03").waitFor();
  await tap(page, "Confirm order");
  await shown(page, "Review order").waitFor({ state: "detached" });

  const { items } = await user.get(
    `/orders?subaccountId=${user.subaccountId}&state=closed`,
  );
  assert.deepEqual(
    items.map(({ worstPrice }) => worstPrice),
    ["104.03"],
  );
});

async function closeSheet(page) {
  const sheet = page.getByRole("dialog");

  await sheet
    .getByRole("button", { name: "Close", exact: true })
    .first()
    .click();
  await sheet.waitFor({ state: "detached" });
}

test("sheets come back open and whole after the session ends, and empty once they were closed", async (t) => {
  const user = await sandbox.createUser({
    balances: { USDT: "500", TARE: "2000" },
  });
  const savings = await user.post("/subaccounts", { name: "Savings" });
  await user.post("/transfers", {
    fromSubaccountId: user.subaccountId,
    toSubaccountId: savings.id,
    asset: "TARE",
    amount: "1900",
  });
  const order = { symbol: PERP, quantity: "1", price: "100", leverage: 5 };
  await maker.order({ ...order, side: "sell" });
  await user.order({ ...order, side: "buy" });
  const page = await openPage(t, sandbox, { user });

  await openTab(page, "Positions");
  await tap(page, "Close");
  await fill(page, "Quantity to close", "0.4");
  await endSessionAndReturn(page, user);
  assert.equal(await field(page, "Quantity to close").inputValue(), "0.4");

  await closeSheet(page);
  await tap(page, "Close");
  assert.equal(await field(page, "Quantity to close").inputValue(), "1");
  await closeSheet(page);

  await openWallet(page, "Staking");
  await tap(page, "Stake");
  await tap(page, /^From,/);
  await control(page, "radio", /^Savings/).click();
  await fill(page, "Amount", "1800");
  await endSessionAndReturn(page, user);
  await tap(page, "Confirm stake");
  await page.getByRole("dialog").waitFor({ state: "detached" });

  const { items } = await user.get(`/balances?subaccountId=${savings.id}`);
  assert.deepEqual(
    items.map(({ available }) => available),
    ["100"],
  );
});
