import { verifiedUser } from "./cast.js";

const BLOCKED_ADDRESS = "TNU8uv7zAYdnUFZaR6hVDZwaUBWAc6og1L";

const NO_RULES = {
  blockedCountries: [],
  identityBeforeDeposits: false,
  identityBeforeLeverage: false,
};

export const complianceScenes = {
  compliance: {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "2500" } }),
    async play({ shot, tap, tab, see, back, follow, scroll, sandbox, user }) {
      const { operator, control } = sandbox;
      const address = await user.post("/deposit-addresses", {
        subaccountId: user.subaccountId,
        asset: "USDT",
        network: "tron",
      });

      try {
        await operator.patch("/admin/compliance", {
          blockedCountries: ["AQ"],
          identityBeforeDeposits: true,
          identityBeforeLeverage: true,
        });
        await control.post("/deposits", {
          asset: "USDT",
          network: "tron",
          address: address.address,
          amount: "150",
        });
        await tab("Trade");
        await tab("Perp");
        await see("Verify your identity first");
        await shot("leverage");
        await tab("Wallet");
        await tap("Deposit");
        await shot("deposit");
        await follow("Track");
        await see("On hold");
        await shot("held");
        await back();
        await back();

        await operator.put(`/admin/users/${user.id}/country`, {
          country: "AQ",
          reason: "Their passport says so",
        });
        await operator.post("/admin/announcements", {
          title: "Maintenance on Sunday",
          text: "Trading pauses from 06:00 to 06:15 UTC.\nYour orders and stops stay as they are.",
        });
        await see("Not available in your country");
        await shot("wallet");
        for (const page of ["Withdraw", "Convert", "Transfer", "Staking"]) {
          await tap(page);
          await shot(page.toLowerCase());
          await back();
        }
        await tab("Account");
        await shot("account");
        await tap(/^Inbox/);
        await see("Maintenance on Sunday");
        await shot("inbox");
        await tap("Notification settings");
        await scroll(2000);
        await shot("news-switch");
      } finally {
        await operator.patch("/admin/compliance", NO_RULES);
      }
    },
  },

  "compliance-sign-up": {
    async play({ shot, tap, follow, pick, tick, type, see, sandbox }) {
      const email = "far.south@example.com";

      await follow("Sign up");
      await type("Email", email);
      await type("Password", "correct horse 42");
      await tap(/^Country/);
      await type("Search", "antarc");
      await pick(/Antarctica/);
      await tick(/^I accept/);

      await sandbox.operator.patch("/admin/compliance", {
        blockedCountries: ["AQ"],
        identityBeforeDeposits: true,
      });
      try {
        await tap("Create account");
        await see("isn’t available in this country");
        await shot("country");

        await tap(/^Country/);
        await type("Search", "portu");
        await pick(/Portugal/);
        await tap("Create account");
        await see("Check your email");
        await type("Email code", await sandbox.mailedCode(email));
        await see("Verify your identity to make your first deposit");
        await shot("identity-first");
        await tap("Explore markets");
        await see("Needed before you deposit");
        await shot("checklist");
      } finally {
        await sandbox.operator.patch("/admin/compliance", NO_RULES);
      }
    },
  },

  "compliance-address": {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, type, see, sandbox }) {
      await sandbox.operator.post("/admin/blocked-addresses", {
        text: BLOCKED_ADDRESS,
      });

      await tab("Wallet");
      await tap("Withdraw");
      await tap(/^Tron/);
      await type("Address", BLOCKED_ADDRESS);
      await type("Amount", "120");
      await see("can’t send to this address");
      await shot("address");
    },
  },
};
