// The exchange carries out every write here, and its first answer never reaches the phone.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import {
  copyWith,
  openFromAccount,
  setUpTwoFactor,
} from "../support/steps/account.js";
import { control, fill, shown, tap } from "../support/steps/controls.js";

const NEW_PASSWORD = "a newer secret 7";

const sandbox = await startSandbox();
after(() => sandbox.stop());

async function openOnLossyLink(t, user) {
  const page = await openPage(t, sandbox, { user });
  const lostKeys = new Set();

  await page.route(/\/(auth|me|api-keys)\b/, async (route) => {
    const key = route.request().headers()["idempotency-key"];
    if (!key || lostKeys.has(key)) return route.fallback();

    lostKeys.add(key);
    await route.fetch();
    return route.abort("connectionreset");
  });
  return page;
}

test("a new user signs up, turns 2FA on and gets the recovery codes", async (t) => {
  const account = { email: "ana@example.com", password: NEW_PASSWORD };
  const page = await openOnLossyLink(t);

  await tap(page, "Sign up");
  await fill(page, "Email", account.email);
  await fill(page, "Password", account.password);
  await tap(page, "Country, Where you live");
  await page.getByLabel("Search", { exact: true }).fill("turkey");
  await control(page, "radio", /Türkiye/).click();
  await control(page, "checkbox", /^I accept/).click();
  await tap(page, "Create account");

  await shown(page, "Check your email").waitFor();
  await fill(page, "Email code", await sandbox.mailedCode(account.email));
  await tap(page, "Explore markets");

  await openFromAccount(page, "Two-factor");
  const { recoveryCodes } = await setUpTwoFactor(page, sandbox, account);
  const { user } = await sandbox.api.post("/auth/login", {
    ...account,
    twoFactorCode: recoveryCodes[0],
  });
  assert.deepEqual([user.country, user.twoFactorEnabled], ["TR", true]);
});

test("a reset and a change of password both say that they worked", async (t) => {
  const { email } = await sandbox.createUser();
  const page = await openOnLossyLink(t);

  await tap(page, "Sign in");
  await fill(page, "Email", email);
  await tap(page, "Forgot password?");
  await tap(page, "Send code");
  await fill(page, "New password", NEW_PASSWORD);
  await fill(page, "Email code", await sandbox.mailedCode(email));
  await tap(page, "Reset password");
  await shown(page, /^Your password was reset/).waitFor();

  await fill(page, "Password", NEW_PASSWORD);
  await tap(page, "Sign in");
  await openFromAccount(page, "Change password");
  await fill(page, "Current password", NEW_PASSWORD);
  await fill(page, "New password", "the newest one 8");
  await tap(page, "Save new password");
  await shown(page, "Password changed").waitFor();

  await sandbox.api.post("/auth/login", {
    email,
    password: "the newest one 8",
  });
});

test("one key is made, and its secret is shown", async (t) => {
  const user = await sandbox.createUser({ twoFactor: true });
  const page = await openOnLossyLink(t, user);

  await openFromAccount(page, "API keys");
  await tap(page, "New API key");
  await fill(page, "Name", "Grid bot");
  await fill(page, "Allowed IP addresses", "127.0.0.0/8");
  await fill(page, "2FA code", await user.currentCode());
  await tap(page, "Create key");

  const secret = await copyWith(page, "Copy secret");
  const { items } = await user.get("/api-keys");
  assert.deepEqual(
    items.map(({ addresses }) => addresses),
    [["127.0.0.0/8"]],
  );
  await sandbox.api.post("/auth/token", { keyId: items[0].id, secret });
});

test("a user sets a phrase, changes their email, reads the log and locks the account", async (t) => {
  const user = await sandbox.createUser();
  const page = await openOnLossyLink(t, user);
  const email = "moved@example.com";

  await openFromAccount(page, "Anti-phishing");
  await fill(page, "Your phrase", "Green teapot");
  await tap(page, "Save phrase");
  await fill(page, "Password", user.password);
  await tap(page.getByRole("dialog").last(), "Save phrase");
  await shown(page, "Phrase saved").waitFor();

  await tap(page, "Change email");
  await fill(page, "New email", email);
  await fill(page, "Password", user.password);
  await tap(page, "Continue");
  await shown(page, /^We sent one code/).waitFor();
  await fill(
    page,
    "Code sent to your new email",
    await sandbox.mailedCode(email),
  );
  await fill(
    page,
    "Code sent to your current email",
    await sandbox.mailedCode(user.email),
  );
  await tap(page, "Save new email");
  await shown(page, "Email changed").waitFor();
  assert.match((await sandbox.mailTo(user.email))[0].text, /Green teapot/);

  await tap(page, "Security log");
  await control(page, "tab", "Changes").click();
  await shown(page, `Email changed to ${email}`).waitFor();
  await tap(page, "Back");

  await tap(page, "Lock my account");
  await shown(page, "Only support can unlock it").waitFor();
  await control(page, "button", "Lock my account").last().click();
  await tap(page, "Lock now");
  await shown(page, /^Your account is locked\. To get back in/).waitFor();
});

test("a closed account says so", async (t) => {
  const user = await sandbox.createUser();
  const page = await openOnLossyLink(t, user);

  await openFromAccount(page, "Close account");
  await tap(page, "Close my account");
  await fill(page, "Password", user.password);
  await tap(page, "Close for good");

  await shown(page, "Your account is closed.").waitFor();
  assert.equal(await page.getByText("carry on").count(), 0);
});
