const NO_RULES = {
  blockedCountries: [],
  identityBeforeDeposits: false,
  identityBeforeLeverage: false,
};

export const complianceScenes = {
  compliance: {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "2500" } }),
    async play({ shot, tap, tab, see, back, follow, sandbox, user }) {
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
        await tap("Withdraw");
        await shot("withdraw");
        await back();
        await tap(/^Inbox/);
        await see("Maintenance on Sunday");
        await shot("inbox");
      } finally {
        await operator.patch("/admin/compliance", NO_RULES);
      }
    },
  },
};
