import assert from "node:assert/strict";
import { test } from "node:test";
import { openPage, startSandbox, waitFor } from "../support/index.js";
import { button, openTab, text } from "../support/steps/controls.js";
import { availableUsdt } from "../support/steps/positions.js";
import { signInAs } from "../support/users.js";

test("after the panel's crash a trader loses one position's margin, insurance pays the gap, and ETH trades on", async (t) => {
  const sandbox = await startSandbox({
    lively: true,
    now: "2027-01-06T12:10:00Z",
  });
  t.after(() => sandbox.stop());

  const trader = await signInAs(sandbox, "trader");
  const openPositions = async () =>
    (await trader.get(`/positions?subaccountId=${trader.subaccountId}`)).items;
  const before = await openPositions();
  const long = before.find(({ symbol }) => symbol === "PERP_BTC_USDT");

  // The crash would fill this low bid.
  await trader.delete(
    `/orders?subaccountId=${trader.subaccountId}&symbol=SPOT_BTC_USDT`,
  );
  const usdt = await availableUsdt(trader);

  const page = await openPage(t, sandbox, { user: trader });
  await openTab(page, "Positions");
  await text(page, "BTC/USDT Perp").waitFor();

  const panel = await page.context().browser().newPage();
  await panel.goto(sandbox.urls.control);
  await panel.getByLabel("Asset").selectOption("BTC");
  await button(panel, "Crash 20%").click();
  await panel
    .getByText(/BTC crashed to .* liquidated\. Insurance paid \d/)
    .waitFor();
  await panel.close();

  await text(page, "Your BTC/USDT Perp long was liquidated").waitFor();
  await text(page, "BTC/USDT Perp").waitFor({ state: "hidden" });

  const receipt = await trader.get(`/positions/${long.id}/liquidation`);
  const sizes = (positions) => positions.map(({ id, size }) => [id, size]);
  assert.equal(receipt.margin, long.margin);
  assert.equal(await availableUsdt(trader), usdt);
  assert.deepEqual(
    sizes(await openPositions()),
    sizes(before.filter((position) => position !== long)),
  );

  const order = await trader.order({
    symbol: "SPOT_ETH_USDT",
    side: "buy",
    quantity: "0.01",
  });
  assert.equal(order.status, "filled");

  await waitFor(async () => {
    const { items } = await sandbox.control.get(
      "/mail?to=operator@example.com",
    );

    return items.some(({ subject }) => /insurance/i.test(subject));
  });
  assert.deepEqual(await sandbox.control.get("/audit"), {
    ok: true,
    problems: [],
  });
});
