import assert from "node:assert/strict";
import { after, test } from "node:test";
import readQrCode from "jsqr";
import { PNG } from "pngjs";
import { openAsNewUser, openPage, startSandbox } from "../support/index.js";
import { button, field, line, text } from "../support/steps/controls.js";
import { openWallet } from "../support/steps/wallet.js";

const sandbox = await startSandbox();
after(() => sandbox.stop());

const addressOf = (user, asset, network) =>
  user.post("/deposit-addresses", {
    subaccountId: user.subaccountId,
    asset,
    network,
  });

async function scanQrCode(page) {
  const picture = await page
    .getByRole("img", { name: "QR code of the deposit address" })
    .screenshot();
  const { data, width, height } = PNG.sync.read(picture);

  return readQrCode(data, width, height).data;
}

async function copy(page, name) {
  await button(page, name).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test("acceptance 12: the deposit QR code and address match, and copy puts the address on the clipboard", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox);

  await openWallet(page, "Deposit");
  await button(page, /^Tron/).click();
  const scanned = await scanQrCode(page);

  const { address } = await addressOf(user, "USDT", "tron");
  assert.equal(scanned, address);
  await text(page, address).waitFor();
  assert.equal(await copy(page, "Copy address"), address);
});

test("an XRP deposit shows its destination tag as required", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox);
  const { memo } = await addressOf(user, "XRP", "xrp");

  await openWallet(page, "Deposit");
  await button(page, "Asset, USDT").click();
  await page.getByRole("searchbox").fill("xrp");
  await page.getByRole("radio", { name: /^XRP/ }).click();

  await text(page, /needs its destination tag too/).waitFor();
  assert.equal(await copy(page, "Copy destination tag"), memo);
});

test("an empty wallet leads to Deposit, and the coins show without a reload", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox);
  await openWallet(page, "Deposit crypto");

  await sandbox.control.post("/deposits", {
    ...(await addressOf(user, "USDT", "tron")),
    amount: "250.5",
  });

  await button(page, /^USDT \+250\.5 .* Completed$/).waitFor();
  await button(page, "Back").click();
  await page.getByLabel("Total value: $250.50").waitFor();
});

test("the total and the allocation follow the price", async (t) => {
  await sandbox.setPrices({ SOL: "100" });
  const { page } = await openAsNewUser(t, sandbox, { USDT: "100", SOL: "1" });

  await page.getByRole("tab", { name: "Wallet" }).click();
  await page.getByLabel("Total value: $200.00").waitFor();

  await sandbox.setPrices({ SOL: "300" });
  await page.getByLabel("Total value: $400.00").waitFor();
  await line(page, "SOL: 75.0%").waitFor();
});

test("a transfer of dust reads in full in the form, the history and the exported statement", async (t) => {
  const user = await sandbox.createUser({ balances: { BTC: "0.00000012" } });
  await user.post("/subaccounts", { name: "Poupança" });
  const page = await openPage(t, sandbox, { user });

  await openWallet(page, /^BTC 0\.00000012/);
  await button(page.getByRole("dialog"), "Transfer").click();
  await button(page, "MAX").click();
  assert.equal(await field(page, "Amount").inputValue(), "0.00000012");

  await button(page, "Confirm transfer").click();
  await button(page, /^BTC to Poupança.* 0\.00000012 From Main/).waitFor();

  await button(page, "Back").click();
  await button(page, "Statement").click();
  await text(page, "Transfer out").waitFor();
  await button(page, "Export as CSV").click();
  await button(page, "Share file").click();

  const shared = await page.waitForFunction(() => window.phone.shares[0]);
  const file = await fetch((await shared.jsonValue()).url);
  assert.match(await file.text(), /,Poupança,BTC,0\.00000012,transfer,/);
});
