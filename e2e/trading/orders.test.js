import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openAsNewUser, startSandbox } from "../support/index.js";
import {
  button,
  control,
  field,
  line,
  text,
} from "../support/steps/controls.js";
import {
  choose,
  dragPastEnd,
  openTrade,
  placeOrder,
} from "../support/steps/trading.js";

const sandbox = await startSandbox();
after(() => sandbox.stop());

await sandbox.setPrices({ SOL: "100" });
const maker = await sandbox.createUser({ balances: { USDT: "9000" } });

const itemsOf = async (user, path) =>
  (await user.get(`${path}?subaccountId=${user.subaccountId}`)).items;

test("acceptance 3: with 1,000 staked, a spot limit buy shows the tier 0 fees", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox, {
    USDT: "500",
    TARE: "1800",
  });
  await user.post("/stake", { amount: "1000" });

  await openTrade(page, "SOL");
  await field(page, "Quantity (SOL)").fill("1");

  await button(page, "Order type, Limit").waitFor();
  await text(page, "0.05% taker / 0.03% maker").waitFor();
  await line(page, "Est. cost: 100.03 USDT").waitFor();

  await user.post("/stake", { amount: "800" });
  await text(page, "0% taker / 0% maker").waitFor();
  await line(page, "Est. cost: 100.00 USDT").waitFor();
});

test("acceptance 5: in margin mode the leverage slider stops at 5x", async (t) => {
  const { page } = await openAsNewUser(t, sandbox);
  await openTrade(page, "SOL");
  await control(page, "tab", "Margin").click();
  await button(page, "Leverage, 3x").click();

  await dragPastEnd(page, "Leverage");

  await button(page, "Use 5x").waitFor();
  assert.equal(
    await control(page, "slider", "Leverage").getAttribute("aria-valuenow"),
    "5",
  );
  assert.equal(await button(page, "More leverage").isDisabled(), true);
});

test("acceptance 6: a 20x long at 100 shows liquidation at 95.5, and its position after the fill", async (t) => {
  await maker.order({
    symbol: "PERP_SOL_USDT",
    side: "sell",
    quantity: "1",
    price: "100",
  });
  const { user, page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  await openTrade(page, "SOL", "Perp");

  await button(page, "Leverage, 3x").click();
  await dragPastEnd(page, "Leverage");
  await button(page, "Use 20x").click();
  await button(page, "Ask 1.000 at 100.00").click();
  await line(page, "Liq. price: 95.50").waitFor();
  await line(page, "Est. cost: 5.05 USDT").waitFor();
  await placeOrder(page, "Long SOL", { isFirstLeveraged: true });

  await button(page, /^Long 1 SOL Entry 100.00 · Liq. 95.50/).waitFor();
  await control(page, "tab", "Positions").click();
  await line(page.getByRole("listitem"), "Liq. price: 95.50").waitFor();

  const [{ size, leverage, liquidationPrice }] = await itemsOf(
    user,
    "/positions",
  );
  assert.deepEqual([size, leverage, liquidationPrice], ["1", 20, "95.5"]);
});

test("selling 100% of 0.29 at a lot of 0.01 leaves exactly nothing", async (t) => {
  await maker.order({
    symbol: "SPOT_LINK_USDT",
    side: "buy",
    quantity: "1",
    price: "100",
  });
  const { user, page } = await openAsNewUser(t, sandbox, { LINK: "0.29" });
  await openTrade(page, "LINK");
  await control(page, "radio", "Sell").click();
  await choose(page, "Order type", "Market");

  await dragPastEnd(page, "Percent of available");
  await placeOrder(page, "Sell LINK");

  const { available, locked } = (await itemsOf(user, "/balances")).find(
    ({ asset }) => asset === "LINK",
  );
  assert.deepEqual([available, locked], ["0", "0"]);
});

test("stops show their triggers, follow the price, and can be edited and cancelled", async (t) => {
  await sandbox.setPrices({ AAVE: "100" });
  const { user, page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  await openTrade(page, "AAVE", "Perp");
  await control(page, "radio", "Short").click();

  await choose(page, "Order type", "Trailing stop");
  await field(page, "Trail (%)").fill("2");
  await field(page, "Quantity (AAVE)").fill("1");
  await placeOrder(page, "Short AAVE", { isFirstLeveraged: true });
  await line(page, "Trail: 2%").waitFor();
  await line(page, "Trigger now: ≤ 98.00").waitFor();

  await sandbox.setPrices({ AAVE: "110" });
  await line(page, "Trigger now: ≤ 107.80").waitFor();

  await button(page, "Edit").click();
  await field(page, "New trail").fill("11");
  await text(page, "The trail must be between 0.1% and 10%.").waitFor();
  await field(page, "New trail").fill("5");
  await button(page, "Save stop").click();
  await line(page, "Trigger now: ≤ 104.50").first().waitFor();

  await choose(page, "Order type", "Stop");
  await field(page, "Trigger (USDT)").fill("120");
  await field(page, "Limit (USDT)").fill("119,5");
  await field(page, "Quantity (AAVE)").fill("1");
  await placeOrder(page, "Short AAVE");
  await text(page, "Stop limit").waitFor();
  await line(page, "Trigger: ≥ 120.00").waitFor();
  await line(page, "Price: 119.50").waitFor();

  await button(page, "Cancel").first().click();
  await button(page, "Cancel order").click();
  await text(page, "Open orders (1)").waitFor();
  await button(page, "Cancel all").click();
  await button(page.getByRole("alertdialog"), "Cancel all").click();
  await text(page, "No open orders").waitFor();
  assert.deepEqual(await itemsOf(user, "/orders"), []);
});

test("an order goes to the subaccount that is active, with its time in force", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  const { id } = await user.post("/subaccounts", { name: "Swing" });
  await user.post("/transfers", {
    fromSubaccountId: user.subaccountId,
    toSubaccountId: id,
    asset: "USDT",
    amount: "200",
  });
  await openTrade(page, "SOL");

  await choose(page, "Subaccount", "Swing");
  await choose(page, "Time in force", "Post only");
  await button(page, /^Available: 200.00 USDT/).waitFor();
  await field(page, "Quantity (SOL)").fill("1");
  await placeOrder(page, "Buy SOL");

  const { items } = await user.get(`/orders?subaccountId=${id}`);
  assert.deepEqual(
    items.map(({ timeInForce }) => timeInForce),
    ["post_only"],
  );
});

test("a market that is halted under the form says so, and comes back by itself", async (t) => {
  const { page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  await openTrade(page, "TARE");
  await field(page, "Quantity (TARE)").fill("100");

  await sandbox.operator.post("/admin/instruments/SPOT_TARE_USDT/halt");
  await text(page, /^Trading in this market is paused/).waitFor();
  assert.equal(await button(page, "Buy TARE").isDisabled(), true);

  await sandbox.operator.post("/admin/instruments/SPOT_TARE_USDT/resume");
  await placeOrder(page, "Buy TARE");
  await text(page, "Open orders (1)").waitFor();
});
