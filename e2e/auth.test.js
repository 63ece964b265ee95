import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@tare/rules";
import { openPage, startSandbox, waitFor } from "./support/index.js";

// Days away from the browser's clock, as a phone's may be.
const sandbox = await startSandbox({
  now: new Date(Date.now() + 3 * DAY_MS).toISOString(),
});
after(() => sandbox.stop());

async function launch(t, options) {
  const page = await openPage(t, sandbox, options);

  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const tap = (name) =>
    control("button", name).or(control("link", name)).click();
  const type = (name, text) => control("textbox", name).fill(text);

  return {
    page,
    control,
    tap,
    type,
    see: (text) => page.getByText(text).waitFor(),
    seeTabs: () => control("tab", "Markets").waitFor(),

    async signIn({ email, password }) {
      await type("Email", email);
      await type("Password", password);
      await tap("Sign in");
    },
  };
}

test("the three cards show on the first launch only", async (t) => {
  const { page, control, tap, see } = await launch(t);

  await control("heading", "Stake 1,800 TARE, trade for free").waitFor();
  await tap("Next");
  await control("heading", "Earn daily rewards and trade rebates").waitFor();
  await tap("Next");
  await control("heading", "Your funds stay in safe custody").waitFor();
  await tap("Sign up");

  await page.reload();
  await see("Welcome back");
  assert.equal(await page.getByText("trade for free").count(), 0);
});

test("sign-up explains each refusal, keeps the form, and stays signed in", async (t) => {
  const friend = await sandbox.createUser();
  const account = { email: "ana@example.com", password: " senha segura 1 " };
  const { page, control, tap, type, see, seeTabs } = await launch(t);

  await tap("Sign up");
  await type("Email", " Ana@Example.COM ");
  await type("Password", "only letters");
  await tap("Create account");
  await see("A password needs at least one digit.");
  await see("Choose the country where you live.");
  await see("Tick this box to create an account.");
  await control("checkbox", /^I accept the terms/).click();

  await type("Password", account.password);
  await tap("Country, Where you live");
  await page.getByLabel("Search", { exact: true }).fill("portu");
  await control("radio", /Portugal/).click();
  await tap("Invited by a friend?");
  await type("Referral code", "NOBODY");
  await tap("Create account");
  await page
    .getByRole("alert")
    .getByText(/referral code/)
    .waitFor();

  await type("Referral code", ` ${friend.referralCode.toLowerCase()} `);
  await tap("Create account");
  await see("Check your email");

  const code = await sandbox.mailedCode(account.email);
  await type("Email code", `${code.slice(0, 3)} ${code.slice(3)}`);
  await tap("Explore markets");
  await page.reload();
  await seeTabs();

  const { user } = await sandbox.api.post("/auth/login", account);
  assert.equal(user.country, "PT");
  assert.equal(user.referredBy, friend.id);

  const { acceptedTerms } = await sandbox.operator.get(
    `/admin/users/${user.id}`,
  );
  assert.equal(acceptedTerms.termsUrl, "https://example.com/terms");
});

test("acceptance 2: after a relaunch, biometrics sign in with the saved password", async (t) => {
  const user = await sandbox.createUser();
  const { page, control, tap, see, seeTabs, signIn } = await launch(t);

  await tap("Sign in");
  await control("checkbox", "Save password").click();
  await signIn(user);

  await control("tab", "Account").click();
  await tap("Sign out");
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await see("Welcome back");

  const phoneSessions = async () => {
    const { items } = await user.get("/sessions");
    return items.filter(({ device }) => device.name === "Simulated phone");
  };
  await waitFor(
    async () => (await phoneSessions()).length === 0,
    "the sign-out",
  );

  await page.reload();
  await tap("Matching face");
  await seeTabs();
  assert.equal((await phoneSessions()).length, 1);
});

test("the fifth wrong password locks sign-in for 15 minutes", async (t) => {
  const user = await sandbox.createUser();
  const { page, control, tap, see, seeTabs, signIn } = await launch(t);
  const countdown = control("button", /Try again in (15:00|14:\d\d)/);

  await tap("Sign in");
  for (const password of ["one", "two", "three", "four"]) {
    await signIn({ ...user, password });
    await page.getByRole("alert").waitFor();
  }
  await signIn({ ...user, password: "five" });
  assert.equal(await countdown.isDisabled(), true);

  await page.reload();
  await signIn(user);
  await see("sign-in is locked");

  await sandbox.advanceClock(15 * MINUTE_MS);
  await page.reload();
  await signIn(user);
  await seeTabs();
});

test("a reset needs the mailed code and 2FA, and a new phone needs 2FA again", async (t) => {
  const user = await sandbox.createUser({ twoFactor: true });
  const password = "a new password 7";
  const { tap, type, see, seeTabs, signIn } = await launch(t);

  await tap("Sign in");
  await type("Email", user.email);
  await tap("Forgot password?");
  await tap("Send code");

  await type("New password", password);
  await type("Email code", await sandbox.mailedCode(user.email));
  await tap("Reset password");
  await type("2FA code", await user.currentCode());
  await tap("Reset password");
  await see("Your password was reset.");

  await signIn({ ...user, password });
  await type("2FA code", await user.nextCode());
  await seeTabs();

  await assert.rejects(
    sandbox.api.post("/auth/login", {
      email: user.email,
      password: user.password,
    }),
    {
      code: "invalid_credentials",
    },
  );
});

/** In socket.io's frames: the request, and then the answer with its number. */
const ACCOUNT_JOINED = /^42(\d+)\["subscribe","account"\].*^43\1\[/ms;

test("a session outlasts its access token, hears of deposits, and ends with a password change", async (t) => {
  const user = await sandbox.createUser();
  const { page, control, see, seeTabs } = await launch(t, { user });
  await seeTabs();

  await sandbox.advanceClock(20 * MINUTE_MS);
  const frames = [];
  const note = ({ payload }) => frames.push(payload);
  page.on("websocket", (socket) =>
    socket.on("framesent", note).on("framereceived", note),
  );
  await page.reload();
  await waitFor(
    () => ACCOUNT_JOINED.test(frames.join("\n")),
    "the account channel",
  );

  const coin = { asset: "USDT", network: "tron" };
  const { address } = await user.post("/deposit-addresses", {
    ...coin,
    subaccountId: user.subaccountId,
  });
  await sandbox.control.post("/deposits", { ...coin, address, amount: "25" });
  await see("25 USDT is ready to use");

  await user.post("/auth/password/change", {
    currentPassword: user.password,
    newPassword: "changed elsewhere 1",
  });
  await see("Your session has ended.");
  assert.equal(await control("textbox", "Email").inputValue(), user.email);
});
