// On the smallest phone, where the order button must stay in sight. Each tap is counted; typing is not.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import {
  button,
  control,
  field,
  fill,
  line,
  openTab,
  tap,
  tapsOf,
  text,
} from "../support/steps/controls.js";
import { choose, openTrade, placeOrder } from "../support/steps/trading.js";

const SMALL_PHONE = { width: 320, height: 568 };

const sandbox = await startSandbox({ now: "2027-01-06T12:00:00Z" });
after(() => sandbox.stop());

await sandbox.setPrices({ SOL: "100", AAVE: "100" });
const maker = await sandbox.createUser({
  balances: { USDT: "90000", SOL: "100" },
});

for (const symbol of ["SPOT_SOL_USDT", "PERP_SOL_USDT"]) {
  await maker.order({ symbol, side: "buy", quantity: "100", price: "99.9" });
  await maker.order({ symbol, side: "sell", quantity: "100", price: "100.1" });
}

async function openForm(t, filter, prepare) {
  const user = await sandbox.createUser({
    balances: { USDT: "1000", SOL: "2" },
  });
  await prepare?.(user);
  const page = await openPage(t, sandbox, { user, viewport: SMALL_PHONE });
  await openTrade(page, "SOL", filter);

  return { user, page };
}

async function tapAndType(page, label, words) {
  await field(page, label).click();
  await fill(page, label, words);
}

const sheetGone = (page) =>
  page.getByRole("dialog").waitFor({ state: "detached" });

async function assertInSight(page, name) {
  const { y, height } = await button(page, name).boundingBox();
  const tabBar = await control(page, "tab", "Wallet").boundingBox();

  assert.ok(y >= 0 && y + height <= tabBar.y, `${name} is at ${y}`);
}

async function openOrders(user, ...fields) {
  const { items } = await user.get(`/orders?subaccountId=${user.subaccountId}`);
  return items.map((order) => fields.map((name) => order[name])).sort();
}

test("a market long with both stops as percents takes 6 taps, and its review shows the loss, the gain and their ratio", async (t) => {
  const { user, page } = await openForm(t, "Perp");
  await choose(page, "Order type", "Market");
  await fill(page, "Quantity (SOL)", "10");
  await assertInSight(page, "Long SOL");

  await tap(page, "Long SOL");
  await line(page, "SOL falls 2.0%: −20.02 USDT").waitFor();
  await line(page, "SOL falls 32.8%: −333.67 USDT").waitFor();
  await tap(page, "I understand");
  await text(page, "Review order").waitFor();
  await tap(page, "Close");
  await sheetGone(page);

  const taps = await tapsOf(page, async () => {
    await control(page, "checkbox", "TP/SL").click();
    await control(page, "tab", "%").click();
    await tapAndType(page, "Take-profit move (%)", "6");
    await tapAndType(page, "Stop-loss move (%)", "3");
    await assertInSight(page, "Long SOL");
    await tap(page, "Long SOL");
    await line(page, "Take-profit at 106.11: +59.07 USDT").waitFor();
    await line(page, "Stop-loss at 97.10: −30.99 USDT").waitFor();
    await line(page, "Gain to loss: 1.91 : 1").waitFor();
    await tap(page, "Confirm order");
  });

  await text(page, "Open orders (2)").waitFor();
  assert.equal(taps, 6);
  assert.deepEqual(await openOrders(user, "triggerPrice"), [
    ["106.11"],
    ["97.1"],
  ]);
});

test("a resting order is marked in the book, shows its stops, and takes a new price and size in 3 taps", async (t) => {
  const { user, page } = await openForm(t, "Spot", ({ order }) =>
    order({
      symbol: "SPOT_SOL_USDT",
      side: "buy",
      quantity: "1",
      price: "99",
      stopLoss: "95",
    }),
  );
  await button(page, "Bid 1.000 at 99.00, with your order").waitFor();
  await line(page, "Stop-loss: 95.00").waitFor();

  const taps = await tapsOf(page, async () => {
    await tap(page, "Edit");
    await field(page, "New price").and(page.locator(":focus")).fill("98");
    await tapAndType(page, "New quantity", "2");
    await tap(page, "Save order");
  });

  await button(page, "Bid 2.000 at 98.00, with your order").waitFor();
  assert.equal(taps, 3);
  assert.deepEqual(await openOrders(user, "price", "quantity", "stopLoss"), [
    ["98", "2", "95"],
  ]);
});

test("Cancel all keeps to this market and spares the stop of a one-cancels-the-other, unless it is widened", async (t) => {
  const { user, page } = await openForm(t, "Spot", ({ order }) =>
    order({
      symbol: "SPOT_AAVE_USDT",
      side: "buy",
      quantity: "1",
      price: "99",
    }),
  );
  await control(page, "radio", "Sell").click();
  await fill(page, "Price (USDT)", "110");
  await fill(page, "Quantity (SOL)", "2");
  await control(page, "checkbox", "Stop-loss (OCO)").click();
  await fill(page, "Stop-loss price", "95");
  await placeOrder(page, "Sell SOL");
  await text(page, "Open orders (3)").waitFor();

  const dialog = page.getByRole("alertdialog");
  await tap(page, "Cancel all");
  await text(
    page,
    /^This cancels 1 order on SOL\/USDT .* Your protective stop stays/,
  ).waitFor();
  await tap(dialog, "Cancel all");
  await dialog.waitFor({ state: "detached" });
  assert.deepEqual(await openOrders(user, "symbol", "type"), [
    ["SPOT_AAVE_USDT", "limit"],
    ["SPOT_SOL_USDT", "stop"],
  ]);

  await tap(page, "Cancel all");
  await control(page, "checkbox", "All markets").click();
  await control(page, "checkbox", "Protective stops too").click();
  await tap(dialog, "Cancel all");
  await text(page, "No open orders").waitFor();
});

test("size by risk fills in the quantity and the stop, and says what a gap can cost", async (t) => {
  const { user, page } = await openForm(t, "Perp");
  await fill(page, "Price (USDT)", "100.1");
  await choose(page, "Time in force", "Fill or kill");

  await tap(page, "Size by risk");
  await fill(page, "Lose at most", "50");
  await fill(page, "I’m wrong below", "101");
  await text(page, "The stop-loss must be below 100.00.").waitFor();
  await fill(page, "I’m wrong below", "97");
  await line(page, "Quantity: 15.158 SOL").waitFor();
  await text(
    page,
    /^A gap in the price can cost more .* at most 506.54 USDT/,
  ).waitFor();
  await tap(page, "Use this size");
  await assertInSight(page, "Long SOL");
  await placeOrder(page, "Long SOL", { isFirstLeveraged: true });

  assert.deepEqual(await openOrders(user, "triggerPrice", "quantity"), [
    ["97", "15.158"],
  ]);
});

test("limits tighten at once and bind the form, and a loosening waits and can be called off", async (t) => {
  const { user, page } = await openForm(t, "Perp");
  const limits = () => user.get(`/subaccounts/${user.subaccountId}/limits`);

  async function openLimits() {
    await tap(page, /^Trading limits/);
    await sheetGone(page);
  }

  async function save() {
    await tap(page, "Save limits");
    await tap(page, "Confirm limits");
    await sheetGone(page);
  }

  await tap(page, "Leverage, 3x");
  await openLimits();
  await fill(page, "Daily loss limit", "40");
  await choose(page, "Leverage ceiling", "2x");
  await save();
  await tap(page, "Back");

  await text(page, "40 USDT left to lose today").waitFor();
  await tap(page, "Leverage, 2x");
  assert.equal(await button(page, "More leverage").isDisabled(), true);
  await tap(page, "Use 2x");

  await openTab(page, "Account");
  await tap(page, /^Subaccounts/);
  await tap(page, "Manage Main");
  await openLimits();
  await fill(page, "Daily loss limit", "");
  await save();
  await text(page, /^Loosens on 7 Jan 2027, 12:/).waitFor();
  await line(page, "Daily loss limit: 40 USDT → No limit").waitFor();

  await tap(page, "Call it off");
  await button(page, "Call it off").waitFor({ state: "detached" });
  const { dailyLoss, maxLeverage, pending } = await limits();
  assert.deepEqual([dailyLoss, maxLeverage, pending], ["40", 2, null]);
});
