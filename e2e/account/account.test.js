import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { openPage, startSandbox, waitFor } from "../support/index.js";
import {
  copyWith,
  openFromAccount,
  sendPassport,
  setUpTwoFactor,
} from "../support/steps/account.js";
import { fill, shown, tap } from "../support/steps/controls.js";

let sandbox;

before(async () => {
  sandbox = await startSandbox();
});

after(() => sandbox.stop());

async function open(t, user, row) {
  const page = await openPage(t, sandbox, {
    user,
    phone: { photos: "pick" },
  });

  await openFromAccount(page, row);
  return page;
}

const signIn = ({ email, password }, device) =>
  sandbox.api.post("/auth/login", { email, password, device });

test("a rejected identity shows the reason, and can be sent again", async (t) => {
  const user = await sandbox.createUser();
  const page = await open(t, user, "Identity");

  await tap(page, "Start verification");
  await sendPassport(page);
  const sent = await sandbox.operator.get(`/admin/kyc/${user.id}`);
  assert.equal(sent.legalName, "Ana Maria Costa");
  assert.equal(sent.dateOfBirth, "1990-04-03");

  const reason = "The passport has expired.";
  await sandbox.operator.post(`/admin/kyc/${user.id}/reject`, { reason });
  await shown(page, reason).waitFor();

  await tap(page, "Try again");
  await sendPassport(page);
  assert.equal((await user.get("/me")).kycStatus, "pending");
});

test("2FA is turned on with the copied key, and off with a recovery code", async (t) => {
  const user = await sandbox.createUser();
  const page = await open(t, user, "Two-factor authentication");

  const { recoveryCodes } = await setUpTwoFactor(page, sandbox, user);
  assert.equal(new Set(recoveryCodes).size, 10);

  await tap(page, "Two-factor authentication On");
  await tap(page, "Turn off 2FA");
  await fill(page, "Password", user.password);
  await tap(page, "Use a recovery code");
  await fill(page, "Recovery code", recoveryCodes[0]);
  await tap(page, "Turn off");

  await shown(page, /withdrawals are on hold until/).waitFor();
  assert.equal((await user.get("/me")).twoFactorEnabled, false);
});

test("an API key works with the secret that was shown, until it is deleted", async (t) => {
  const user = await sandbox.createUser({ twoFactor: true });
  const bots = await user.post("/subaccounts", { name: "Bots" });
  const page = await open(t, user, "API keys");

  await tap(page, "New API key");
  await fill(page, "Name", "Grid bot");
  await tap(page, "Subaccount, Main");
  await page.getByRole("radio", { name: "Bots" }).click();
  await page.getByRole("switch", { name: "Trade" }).click();
  await fill(page, "2FA code", await user.currentCode());
  await tap(page, "Create key");

  const key = {
    keyId: await copyWith(page, "Copy key ID"),
    secret: await copyWith(page, "Copy secret"),
  };
  await sandbox.api.post("/auth/token", key);
  const [stored] = (await user.get("/api-keys")).items;
  assert.equal(stored.subaccountId, bots.id);
  assert.deepEqual(stored.scopes, ["read", "trade"]);

  await page.getByRole("checkbox", { name: /saved/ }).click();
  await tap(page, "Done");
  await page.getByText(key.secret).waitFor({ state: "detached" });

  await tap(page.getByRole("group", { name: "Grid bot" }), "Delete");
  await tap(page.getByRole("alertdialog"), "Delete");
  await shown(page, "No API keys yet").waitFor();
  await assert.rejects(sandbox.api.post("/auth/token", key), {
    code: "invalid_credentials",
  });
});

test("signing another device out ends its session", async (t) => {
  const user = await sandbox.createUser();
  const { refreshToken } = await signIn(user, {
    name: "Old phone",
    os: "Android 13",
    rooted: false,
  });
  const page = await open(t, user, "Devices");
  const oldPhone = page.getByRole("group", { name: "Old phone" });

  await tap(oldPhone, "Sign out");
  await tap(page.getByRole("alertdialog"), "Sign out");

  await shown(page, "Android 13").waitFor({ state: "detached" });
  await shown(page, "This phone").waitFor();
  await assert.rejects(sandbox.api.post("/auth/refresh", { refreshToken }), {
    status: 401,
  });
});

test("a new password replaces the old one and holds withdrawals", async (t) => {
  const user = await sandbox.createUser();
  const password = "a newer secret 7";
  const page = await open(t, user, "Change password");

  await fill(page, "Current password", "not the password 1");
  await fill(page, "New password", password);
  await tap(page, "Save new password");
  await shown(page, "That password is wrong.").waitFor();

  await fill(page, "Current password", user.password);
  await tap(page, "Save new password");

  await shown(page, /withdrawals are on hold until/).waitFor();
  await assert.rejects(signIn(user), { code: "invalid_credentials" });
  assert.equal((await signIn({ ...user, password })).user.id, user.id);
});

test("a notification switch changes only its own setting", async (t) => {
  const user = await sandbox.createUser();
  const settings = async () => (await user.get("/me")).notifications;
  const earlier = await settings();
  const page = await open(t, user, "Notifications");

  await page
    .getByRole("switch", { name: "Funds: Email", checked: true })
    .click();

  await waitFor(async () => !(await settings()).funds.mail);
  assert.deepEqual(await settings(), {
    ...earlier,
    funds: { mail: false, inApp: true },
  });
  await page
    .getByRole("switch", { name: "Funds: Email", checked: false })
    .waitFor();
});

test("an account that holds funds says which, and cannot be closed", async (t) => {
  const user = await sandbox.createUser({ balances: { USDT: "0.00000001" } });
  const page = await open(t, user, "Close account");

  await shown(page, "You still hold USDT").waitFor();
  assert.equal(
    await page.getByRole("button", { name: "Close my account" }).isDisabled(),
    true,
  );
});

test("closing an empty account signs out for good", async (t) => {
  const user = await sandbox.createUser({ twoFactor: true });
  const page = await open(t, user, "Close account");

  await tap(page, "Close my account");
  await fill(page, "Password", user.password);
  await fill(page, "2FA code", await user.currentCode());
  await tap(page, "Close for good");

  await shown(page, "Sign in to your Tare account.").waitFor();
  await assert.rejects(signIn(user), { code: "invalid_credentials" });
});

test("an account that holds only dust closes once its owner gives the dust up", async (t) => {
  const user = await sandbox.createUser({ balances: { USDT: "3.24" } });
  const page = await open(t, user, "Close account");

  await page
    .getByRole("checkbox", {
      name: "Give up my remaining 3.24 USDT (about $3.24)",
    })
    .click();
  await tap(page, "Close my account");
  await fill(page, "Password", user.password);
  await tap(page, "Close for good");

  await shown(page, "Sign in to your Tare account.").waitFor();
  await assert.rejects(signIn(user), { code: "invalid_credentials" });
});

test("new recovery codes are shown after a 2FA code, and sign in", async (t) => {
  const user = await sandbox.createUser({ twoFactor: true });
  const page = await open(t, user, "Two-factor");

  await tap(page, "New recovery codes");
  await fill(page, "2FA code", await user.currentCode());
  await tap(page, "Replace my codes");
  const [, ...codes] = (await copyWith(page, "Copy")).split("\n");

  const session = await sandbox.api.post("/auth/login", {
    email: user.email,
    password: user.password,
    twoFactorCode: codes[0],
  });
  assert.equal(codes.length, 10);
  assert.equal(session.user.id, user.id);
});
