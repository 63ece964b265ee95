import { button, field, line } from "./controls.js";

const TRON_ADDRESS = "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM";

/** Opens Wallet and, from there, a `shortcut` such as "Deposit". */
export async function openWallet(page, shortcut) {
  await page.getByRole("tab", { name: "Wallet" }).click();
  await button(page, shortcut).click();
}

/** Fills in Withdraw for USDT on Tron. */
export async function fillWithdrawal(page, amount) {
  await button(page, /^Tron/).click();
  await field(page, "Address").fill(TRON_ADDRESS);
  await field(page, "Amount").fill(amount);
}

/** Confirms a filled-in withdrawal, and ends on its status page. */
export async function sendWithdrawal(page, user, address = TRON_ADDRESS) {
  await button(page, "Review withdrawal").click();
  await line(page, `Address: ${address}`).waitFor();
  await button(page, "Confirm").click();
  await field(page, "2FA code").fill(await user.nextCode());
  await page.getByRole("heading", { name: "Withdrawal details" }).waitFor();
}
