import { codeOf, copyWith, sendPassport } from "../../support/steps/account.js";
import { newcomer, staker, trader, verifiedUser } from "./cast.js";

export const accountScenes = {
  account: {
    cast: staker,
    async play({ shot, tap, tab, back, dismiss, scroll }) {
      const pages = {
        referral: "Referral",
        "two-factor": /^Two-factor/,
        password: "Change password",
        notifications: /^Notifications/,
        "close-account": "Close account",
      };

      await tab("Account");
      await shot("home");
      for (const [title, row] of Object.entries(pages)) {
        await tap(row);
        await shot(title);
        await back();
      }

      await scroll(900);
      await tap(/^Language/);
      await shot("language");
      await dismiss();
      await tap(/^Theme/);
      await shot("theme");
      await dismiss();
      await tap("Sign out");
      await shot("sign-out");
    },
  },

  subaccounts: {
    cast: trader,
    async play({ shot, tap, tab, dismiss }) {
      await tab("Account");
      await tap(/^Subaccounts/);
      await shot("list");
      await tap("New subaccount");
      await shot("new");
      await dismiss();
      await tap("Manage Long term");
      await shot("menu");
      await tap(/^Delete/);
      await shot("delete");
    },
  },

  identity: {
    cast: newcomer,
    phone: { photos: "pick" },
    async play({ shot, tap, tab, type, see, dismiss, page, sandbox, user }) {
      await tab("Account");
      await tap(/^Identity/);
      await shot("start");
      await tap("Start verification");
      await shot("form");
      await tap("Add photo: Selfie");
      await shot("photo-source");
      await dismiss();
      await sendPassport(page);
      await shot("in-review");

      await sandbox.operator.post(`/admin/kyc/${user.id}/reject`, {
        reason: "The photo page is too blurred to read.",
      });
      await see("What went wrong");
      await shot("rejected");
      await tap("Try again");
      await sendPassport(page);
      await sandbox.control.post("/kyc", { email: user.email });
      await see("You’re verified");
      await shot("approved");

      await tap(/^Turn on 2FA/);
      await shot("two-factor-password");
      await type("Password", user.password);
      await tap("Continue");
      await see("Setup key");
      await shot("two-factor-setup");
      await type("Email code", await sandbox.mailedCode(user.email));
      const secret = await copyWith(page, "Copy setup key");
      await type("2FA code", await codeOf(sandbox, secret));
      await see("Save these codes now");
      await shot("recovery-codes");
    },
  },

  "api-keys": {
    cast: verifiedUser(),
    async play({ shot, tap, tab, tick, type, see, user }) {
      await tab("Account");
      await tap("API keys");
      await tap("New API key");
      await type("Name", "Grid bot");
      await type(
        "Allowed IP addresses",
        "203.0.113.7, 198.51.100.0/24, 2001:db8:85a3::8a2e:370:7334",
      );
      await shot("form");
      await type("2FA code", await user.nextCode());
      await tap("Create key");
      await see("Save the secret now");
      await shot("secret");
      await tick(/saved/);
      await tap("Done");
      await shot("list");
      await tap("Delete");
      await shot("delete");
    },
  },

  protection: {
    cast: (sandbox) => sandbox.createUser(),
    phone: { biometrics: "ask" },
    async play({
      shot,
      tap,
      tab,
      type,
      see,
      find,
      back,
      scroll,
      page,
      sandbox,
      user,
    }) {
      const device = { name: "Pixel 9" };
      const { email, password } = user;
      const newEmail = "ana.costa@example.com";
      await sandbox.api
        .post("/auth/login", { email, password: "a guess", device })
        .catch(() => {});
      await sandbox.api.post("/auth/login", { email, password, device });

      await tab("Account");
      await find("switch", "App lock").click();
      await tap("Matching face");
      await see("Tare now locks");
      await page.reload();
      await tap("Cancel");
      await shot("app-lock");
      await tap("Unlock");
      await tap("Matching face");

      await tab("Account");
      await scroll(520);
      await shot("menu");
      await tap(/^Anti-phishing/);
      await type("Your phrase", "Green teapot");
      await shot("phrase");
      await tap("Save phrase");
      await type("Password", password);
      await shot("confirm-phrase");
      await tap("Save phrase");

      await tap("Change email");
      await type("New email", newEmail);
      await type("Password", password);
      await shot("email");
      await tap("Continue");
      await see("We sent one code");
      await shot("email-codes");
      await type(/new email$/, await sandbox.mailedCode(newEmail));
      await type(/current email$/, await sandbox.mailedCode(email));
      await tap("Save new email");
      await see("Email changed");

      await tap("Security log");
      await shot("sign-ins");
      await tab("Changes");
      await shot("changes");
      await back();

      await tap("Lock my account");
      await shot("lock");
      await tap("Lock my account");
      await shot("lock-question");
      await tap("Lock now");
      await see("To get back in");
      await shot("locked");
    },
  },

  security: {
    cast: verifiedUser({ USDT: "3.24" }),
    async play({ shot, tap, tab, tick, find, back, dismiss, sandbox, user }) {
      await sandbox.api.post("/auth/login", {
        email: user.email,
        password: user.password,
        twoFactorCode: await user.nextCode(),
        device: { name: "Pixel 9", os: "Android 16", rooted: true },
      });

      await tab("Account");
      await find("switch", "Saved password").click();
      await shot("save-password");
      await dismiss();

      await tap(/^Two-factor/);
      await tap("New recovery codes");
      await shot("new-recovery-codes");
      await dismiss();
      await tap("Turn off 2FA");
      await shot("turn-off-two-factor");
      await dismiss();
      await back();

      await tap(/^Devices/);
      await shot("devices");
      await tap("Sign out");
      await shot("sign-out-device");
      await dismiss("Cancel");
      await back();

      await tap("Close account");
      await tick(/^Give up/);
      await shot("give-up-dust");
      await tap("Close my account");
      await shot("close-account");
    },
  },
};
