import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS } from "@tare/rules";
import { openAsNewUser, startSandbox, waitFor } from "../support/index.js";
import {
  button,
  control,
  field,
  line,
  text,
} from "../support/steps/controls.js";
import { marketRow } from "../support/steps/trading.js";

const sandbox = await startSandbox();
after(() => sandbox.stop());

const stars = (page) => control(page, "checkbox", /^Favourite /);

/** The list reuses its rows, so their order on screen is not their order in the page. */
const topMarket = (page) =>
  stars(page).evaluateAll((all) => {
    const topOf = (star) => star.getBoundingClientRect().top;
    return all.sort((a, b) => topOf(a) - topOf(b))[0].ariaLabel;
  });

test("acceptance 10: airplane mode brings the stale banner and disables Trade's submit", async (t) => {
  await sandbox.setPrices({ BTC: "64000" });
  const { page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  await control(page, "tab", "Trade").click();
  await field(page, "Price (USDT)").fill("63000");
  await field(page, "Quantity (BTC)").fill("0.001");
  await button(page, "Buy BTC").click({ trial: true });
  await control(page, "tab", "Markets").click();
  await marketRow(page, "BTC").getByText("64,000.0").waitFor();

  await page.context().setOffline(true);

  await text(page, "No connection. You can’t trade.").first().waitFor();
  await text(page, "Offline, prices stale")
    .first()
    .waitFor({ timeout: MINUTE_MS });
  assert.match(await marketRow(page, "BTC").innerText(), /64,000\.0/);

  await control(page, "tab", "Trade").click();
  assert.equal(await button(page, "Buy BTC").isDisabled(), true);
});

test("a column sorts one way, and the other way at a second tap", async (t) => {
  const { page } = await openAsNewUser(t, sandbox);

  await button(page, "Sort by Name").click();
  await waitFor(async () => (await topMarket(page)) === "Favourite AAVE/USDT");

  await button(page, "Sort by Name, now ascending").click();
  await waitFor(async () => (await topMarket(page)) === "Favourite XRP/USDT");
});

test("suggested favourites, stars and a dismissed checklist are kept on the server", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox);
  const favouriteCountIs = (count) =>
    waitFor(async () => (await user.get("/favourites")).items.length === count);

  await button(page, "Dismiss checklist").click();
  await control(page, "tab", "Favourites").click();
  await control(page, "checkbox", "BTC/USDT").click();
  await button(page, "Add to favourites").click();
  await favouriteCountIs(5);
  await control(page, "checkbox", "Favourite ETH/USDT").click();
  await favouriteCountIs(4);

  await page.reload();
  await control(page, "tab", "Favourites").click();
  await waitFor(async () => (await stars(page).count()) === 4);
  assert.equal((await user.get("/me")).onboardingDone, true);
});

test("Market Detail shows 15 levels a side, the spread, trades and a chart with a crosshair", async (t) => {
  const symbol = "SPOT_SOL_USDT";
  const maker = await sandbox.createUser({
    balances: { USDT: "5000", SOL: "50" },
  });
  for (let away = 1; away <= 16; away += 1) {
    await maker.order({
      symbol,
      side: "buy",
      quantity: "1",
      price: String(99 - away),
    });
    await maker.order({
      symbol,
      side: "sell",
      quantity: "2",
      price: String(99 + away),
    });
  }
  const { user, page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  await user.order({ symbol, side: "buy", quantity: "0.5" });

  await control(page, "searchbox", "Search markets").fill("solana");
  await marketRow(page, "SOL").click();
  await text(page, "2.00 (2.0000%)").waitFor();
  assert.equal(await line(page, /^Bid /).count(), 15);
  assert.equal(await line(page, /^Ask /).count(), 15);

  await control(page, "tab", "1H").click();
  await control(page, "img", "1H price chart, from 100.00 to 100.00").click();
  await line(page, "Volume: 0.500").waitFor();

  await user.order({ symbol, side: "buy", quantity: "0.25" });
  await line(page, "Ask 1.250 at 100.00").waitFor();
  await control(page, "tab", "Recent trades").click();
  await line(page, /^Bought 0.250 at 100.00/).waitFor();
});
