const PASSWORD = "correct horse 42";

// A card stops half-way if the window is resized while it slides.
const SLIDE_MS = 1000;

export const authScenes = {
  "sign-up": {
    async play({ shot, tap, follow, pick, tick, type, see, page, sandbox }) {
      const email = "first.visit@example.com";

      await see("trade for free");
      await shot("fees");
      for (const card of ["staking", "security"]) {
        await tap("Next");
        await page.waitForTimeout(SLIDE_MS);
        await shot(card);
      }

      await tap("Sign up");
      await type("Email", email);
      await type("Password", "abc1");
      await follow("Invited by a friend?");
      await tap("Create account");
      await shot("form-errors");
      await tap(/^Country/);
      await shot("countries");
      await type("Search", "portu");
      await pick(/Portugal/);
      await type("Password", PASSWORD);
      await tick(/^I accept/);
      await tap("Create account");

      await see("Check your email");
      await shot("email-code");
      await type("Email code", await sandbox.mailedCode(email));
      await see("Your account is ready");
      await shot("welcome");
      await tap("Explore markets");
      await shot("checklist");
    },
  },

  "sign-in": {
    phone: { biometrics: "succeed" },
    async play({ shot, tap, follow, type, see, page, sandbox }) {
      const user = await sandbox.createUser({ twoFactor: true });

      await follow("Sign in");
      await type("Email", user.email);
      await type("Password", PASSWORD);
      await Promise.all([page.waitForResponse(/login/), tap("Sign in")]);
      await shot("wrong-password");
      await type("Password", user.password);
      await tap("Sign in");
      await see("Confirm it’s you");
      await shot("two-factor");

      await page.reload();
      await type("Email", user.email);
      await follow("Forgot password?");
      await shot("forgot-password");
      await tap("Send code");
      await see("Set a new password");
      await shot("reset-password");
      await tap("Help");
      await tap("I’ve lost my authenticator");
      await shot("help");
    },
  },

  "sign-in-locked": {
    async play({ shot, tap, follow, type, see, sandbox }) {
      const { email } = await sandbox.createUser();
      const guess = { email, password: PASSWORD };
      for (let count = 0; count < 4; count += 1)
        await sandbox.api.post("/auth/login", guess).catch(() => {});

      await follow("Sign in");
      await type("Email", email);
      await type("Password", PASSWORD);
      await tap("Sign in");
      await see("sign-in is locked");
      await shot("locked");
    },
  },

  "session-ended": {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "500" } }),
    async play({ shot, tap, tab, type, see, user }) {
      await tab("Trade");
      await type("Quantity (BTC)", "0.001");
      await tap("Buy BTC");
      await see("Review order");

      await user.post("/auth/logout");
      await see("Your session has ended");
      await shot("sign-in");
      await type("Password", user.password);
      await tap("Sign in");
      await see("Review order");
      await shot("form-kept");
    },
  },
};
