import { newcomer, verifiedUser } from "./cast.js";

const BELL = /^Inbox/;

export const inboxScenes = {
  inbox: {
    cast: verifiedUser({ USDT: "2500" }),
    async play({ shot, tap, tab, see, back, dismiss, sandbox, user }) {
      const { id: subaccountId } = await user.post("/subaccounts", {
        name: "Swing trades",
      });
      await user.post("/transfers", {
        fromSubaccountId: user.subaccountId,
        toSubaccountId: subaccountId,
        asset: "USDT",
        amount: "500",
      });
      const { averagePrice } = await user.order({
        subaccountId,
        symbol: "PERP_LINK_USDT",
        side: "buy",
        quantity: "100",
        leverage: 20,
      });
      await sandbox.setPrices({ LINK: (averagePrice * 0.965).toFixed(2) });

      await see("Spot");
      await shot("markets");
      await tab("Wallet");
      await shot("wallet");
      await tab("Account");
      await shot("account");
      await tab("Positions");
      await tap(/^Subaccount/);
      await see("At risk");
      await shot("at-risk");
      await dismiss();
      await tap(BELL);
      await tap(/^Deposit arrived/);
      await see("Network");
      await back();
      await shot("list");
    },
  },

  "inbox-empty": {
    cast: newcomer,
    async play({ shot, tap, see, goOffline }) {
      await tap(BELL);
      await see("Nothing here yet");
      await shot("empty");
      await goOffline();
      await shot("offline");
    },
  },
};
