import assert from "node:assert/strict";
import { test } from "node:test";
import { button, text } from "./support/steps/controls.js";
import { PERP, startWithLong } from "./support/steps/positions.js";

test("a warning in another subaccount marks it and leads there, and a banner that was read stays away", async (t) => {
  const { sandbox, maker, user, page } = await startWithLong(t);
  await user.post("/subaccounts", { name: "Savings" });
  await button(page, "Subaccount, Main").click();
  await page.getByRole("radio", { name: /^Savings/ }).click();
  await text(page, "No open positions").waitFor();

  await sandbox.setPrices({ SOL: "97" });
  await button(page, "Subaccount, Savings").click();
  await page.getByRole("radio", { name: /^Main.+At risk/ }).waitFor();
  await page.getByRole("radio", { name: /^Savings/ }).click();

  await button(page, /^Inbox, \d+ unread/).click();
  const warning = button(page, /^Margin is running low.+Main$/);
  await warning.waitFor();

  // A covered list keeps its size: with none it would draw every row.
  const covered = page.getByText("No open positions");
  await covered.waitFor({ state: "hidden" });
  assert.ok(await covered.evaluate(({ clientHeight }) => clientHeight > 0));

  await warning.click();
  await button(page, "Subaccount, Main").waitFor();
  await button(page, "Margin").waitFor();

  await maker.order({
    symbol: PERP,
    side: "buy",
    quantity: "1",
    price: "95.2",
  });
  await sandbox.setPrices({ SOL: "95.4" });
  await button(page, "Receipt").click();
  await button(page, "Back").click();
  const banner = text(page, "Your SOL/USDT Perp long was liquidated");
  await text(page, "No open positions").waitFor();
  await banner.waitFor({ state: "hidden" });

  const { items } = await user.get("/notices?topic=risk");
  assert.deepEqual(
    items.map(({ kind, read }) => [kind, read]),
    [
      ["liquidation", true],
      ["margin_warning", true],
    ],
  );
});
