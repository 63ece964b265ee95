import assert from "node:assert/strict";
import { after, test } from "node:test";
import { IDENTITY } from "../server/test/support/users.js";
import { launchChromium } from "./support/browser.js";
import { startSandbox } from "./support/index.js";

const sandbox = await startSandbox({
  withApp: true,
  now: "2027-01-06T12:00:00Z",
});
const browser = await launchChromium();
after(() => Promise.all([browser.close(), sandbox.stop()]));

const page = await browser.newPage({ viewport: { width: 1280, height: 900 } });
await page.goto(sandbox.urls.control);

const form = (name) => page.getByRole("form", { name });
const press = (scope, name) => scope.getByRole("button", { name }).click();

test("the app runs beside the panel", async () => {
  const signUp = page
    .frameLocator("iframe")
    .getByRole("button", { name: "Sign up" });

  // The notice goes when the build ends, well or badly, and a first build on a slow machine takes minutes.
  await page
    .getByText("Building the app")
    .waitFor({ state: "hidden", timeout: 0 });
  await signUp.waitFor();
  assert.deepEqual(
    await page
      .locator("iframe")
      .evaluate((frame) => [frame.clientWidth, frame.clientHeight]),
    [390, 844],
  );
});

test("a deposit goes to the address that was opened last, in an amount typed with a comma", async () => {
  const user = await sandbox.createUser({ balances: { USDT: "20" } });
  const deposit = form("Send a deposit");
  await deposit.getByText(user.email).waitFor({ state: "attached" });

  const { address } = await user.post("/deposit-addresses", {
    subaccountId: user.subaccountId,
    asset: "BTC",
    network: "bitcoin",
  });
  await deposit.getByText(address).waitFor();
  await deposit.getByLabel("Amount").fill("0,5");
  await press(deposit, "Send");
  await deposit.getByText(`Sent 0.5 BTC to ${user.email}.`).waitFor();

  const { items } = await user.get("/balances");
  assert.equal(items.find(({ asset }) => asset === "BTC").available, "0.5");
});

test("markup in a mail is shown as text", async () => {
  const user = await sandbox.createUser({ twoFactor: true });
  await user.post("/api-keys", {
    subaccountId: user.subaccountId,
    name: "<b>Bot</b>",
    scopes: ["read"],
    twoFactorCode: await user.currentCode(),
  });

  await page.getByText("A new API key was created").first().click();
  await page.getByText("<b>Bot</b>").waitFor();
  assert.equal(await page.locator("#mail b").count(), 0);
});

test("the panel approves an identity", async () => {
  const user = await sandbox.createUser();
  await user.post("/kyc", IDENTITY);

  await press(page, `Approve ${user.email}`);
  await page.getByText(`Approved ${user.email}.`).waitFor();
  assert.equal((await user.get("/me")).kycStatus, "approved");
});

test("the panel moves a price and the clock, and sets how withdrawals end", async () => {
  const price = form("Move a price");
  await price.getByLabel("Asset").selectOption("SOL");
  await press(price, "−10%");
  await price.getByText("SOL has no price yet.").waitFor();

  await price.getByLabel("Price in USDT").fill("100");
  await press(price, "Set");
  await price.getByText("SOL moved to 100 USDT.").waitFor();
  await press(price, "−10%");
  await price.getByText("SOL moved to 90 USDT.").waitFor();

  await press(page, "+1 day");
  await page.getByText("All that fell due on the way is done.").waitFor();
  await press(page, "Hang");
  await page.getByRole("button", { name: "Hang", pressed: true }).waitFor();

  const { prices, now, withdrawals } = await sandbox.control.get("/overview");
  assert.deepEqual(
    [prices.SOL, now.slice(0, 10), withdrawals],
    ["90", "2027-01-07", "hang"],
  );
});
