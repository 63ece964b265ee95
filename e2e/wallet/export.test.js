import assert from "node:assert/strict";
import { test } from "node:test";
import { button } from "../support/steps/controls.js";
import { startWithLong } from "../support/steps/positions.js";
import { openWallet } from "../support/steps/wallet.js";

test("the exported trades hold each fill with its price and fee", async (t) => {
  const { page } = await startWithLong(t);

  await openWallet(page, "Statement");
  await button(page, "Export as CSV").click();
  await page.getByRole("tab", { name: "Trades" }).click();
  await button(page, "Share file").click();

  const shared = await page.waitForFunction(() => window.phone.shares[0]);
  const { url, filename } = await shared.jsonValue();
  const file = await fetch(url);
  const csv = Buffer.from(await file.arrayBuffer()).toString();
  const [, ...fills] = csv.trim().split("\n");

  assert.equal(filename, "tare-trades-2027-01-06.csv");
  assert.ok(csv.startsWith("\ufefftime,"));
  assert.equal(fills.length, 1);
  assert.match(
    fills[0],
    /,Main,PERP_SOL_USDT,perp,buy,taker,100,1,0\.05,USDT,0,0,\d+,\d+,user,USDT$/,
  );
});
