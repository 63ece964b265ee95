import { fill, shown, tap } from "./controls.js";

export async function openFromAccount(page, row) {
  await page.getByRole("tab", { name: "Account" }).click();
  await tap(page, new RegExp(`^${row}`));
}

export async function copyWith(page, buttonName) {
  await tap(page, buttonName);
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Fills in and sends the identity form. The phone needs `photos: "pick"`. */
export async function sendPassport(page) {
  await fill(page, "Legal name", "Ana Maria Costa");
  await page.getByLabel("Day of birth").click();
  await page.keyboard.type("03041990");
  await shown(page, "Born on 3 Apr 1990").waitFor();

  for (const photo of ["Photo page", "Selfie"]) {
    await tap(page, `Add photo: ${photo}`);
    await tap(page, "Take a photo");
  }

  await tap(page, "Send for review");
  await shown(page, "We’re checking your documents").waitFor();
}

export const codeOf = async (sandbox, secret) =>
  (await sandbox.control.post("/two-factor-code", { secret })).code;

/** Goes from the 2FA set-up page to its end. */
export async function setUpTwoFactor(page, sandbox, { email, password }) {
  await fill(page, "Password", password);
  await tap(page, "Continue");

  const secret = await copyWith(page, "Copy setup key");
  await fill(page, "Email code", await sandbox.mailedCode(email));
  await fill(page, "2FA code", await codeOf(sandbox, secret));

  const copied = await copyWith(page, "Copy");
  await page.getByRole("checkbox", { name: /saved/ }).click();
  await tap(page, "Done");

  const [, ...recoveryCodes] = copied.split("\n");
  return { secret, recoveryCodes };
}
