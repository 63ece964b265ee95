import assert from "node:assert/strict";
import { test } from "node:test";
import {
  button,
  field,
  line,
  openTab,
  text,
} from "../support/steps/controls.js";
import {
  availableUsdt,
  PERP,
  startWithLong,
} from "../support/steps/positions.js";

const openOrdersOf = async (user) =>
  (await user.get(`/orders?subaccountId=${user.subaccountId}`)).items;

test("acceptance 7: a 2% trailing stop on a long is listed under open orders with its type and delta", async (t) => {
  const { sandbox, user, page } = await startWithLong(t);

  await button(page, "Stops").click();
  await button(page, "Add a trailing stop").click();
  await field(page, "Trail").fill("2");
  await button(page, "Set trailing stop").click();
  await button(page, "Trailing stop: 2% · ≤ 98.00").waitFor();

  await button(page, "Open orders (1)").click();
  await page.getByRole("heading", { name: "Open orders" }).waitFor();
  await text(page, "Trailing stop").last().waitFor();
  await line(page, "Trail: 2%").waitFor();

  const [{ type, trailDelta, side, quantity }] = await openOrdersOf(user);
  assert.deepEqual(
    [type, trailDelta, side, quantity],
    ["trailing_stop", "2", "sell", "1"],
  );

  await sandbox.setPrices({ SOL: "110" });
  await line(page, "Trigger now: ≤ 107.80").waitFor();
});

test("a stop-loss is set, moved and removed", async (t) => {
  const { user, page } = await startWithLong(t);

  await button(page, "Stops").click();
  await field(page, "Stop-loss").fill("97");
  await button(page, "Set stop-loss").click();

  await button(page, "Stop-loss: ≤ 97.00").click();
  await field(page, "Stop-loss").fill("98,5");
  await button(page, "Save").click();

  await button(page, "Stop-loss: ≤ 98.50").click();
  await button(page, "Remove the stop-loss").click();
  await button(page, "Save").click();
  await text(page, "≤ 98.50").waitFor({ state: "detached" });
  assert.deepEqual(await openOrdersOf(user), []);
});

test("margin that is added and removed moves the liquidation price as previewed", async (t) => {
  const { user, page } = await startWithLong(t);

  await button(page, "Margin").click();
  await field(page, "Amount").fill("5");
  await line(page, "Liq. price: 95.50 → 90.50").waitFor();
  await button(page, "Add margin").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await line(page, "Liq. price: 90.50").waitFor();
  assert.equal(await availableUsdt(user), "489.95");

  await button(page, "Margin").click();
  await openTab(page, "Remove");
  await button(page, "MAX").click();
  await line(page, "Liq. price: 90.50 → 95.30").waitFor();
  await button(page, "Remove margin").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await line(page, "Liq. price: 95.30").waitFor();
  assert.equal(await availableUsdt(user), "494.75");
});

test("a position closed in two parts pays what was previewed, and shows in each history", async (t) => {
  const { maker, user, page } = await startWithLong(t);
  await maker.order({ symbol: PERP, side: "buy", quantity: "1", price: "102" });

  await button(page, "Close").click();
  await field(page, "Quantity to close").fill("0.4");
  await line(page, "Est. PnL: +0.80 USDT").waitFor();
  await line(page, "Back to your balance: 2.78 USDT").waitFor();
  await button(page, "Close this part").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await line(page, "Size (SOL): 0.600").waitFor();

  // 494.95, with 2 of margin and 0.8 of profit, less a fee of 0.0204
  assert.equal(await availableUsdt(user), "497.7296");

  await button(page, "Close").click();
  await button(page, "Close position").click();
  await text(page, "No open positions").waitFor();

  await openTab(page, "Closed");
  await line(page, "Net PnL (USDT): +1.90").waitFor();
  await line(page, "Fees: −0.1010").waitFor();

  await openTab(page, "Trade history");
  await text(page, "PnL +1.20").waitFor();
  await text(page, "PnL +0.80").waitFor();

  await openTab(page, "Order history");
  await line(page, "Filled: 0.400").click();
  await text(page, "0.4 SOL at 102.00").waitFor();
  await line(page, "Fee: 0.0204 USDT").waitFor();
});

test("positions follow the active subaccount", async (t) => {
  const { user, page } = await startWithLong(t);
  await line(page, "Size (SOL): 1.000").waitFor();
  await user.post("/subaccounts", { name: "Hedge" });

  await button(page, /^Subaccount/).click();
  await page.getByRole("radio", { name: /^Hedge/ }).click();
  await text(page, "No open positions").waitFor();
});
