// One visit each of a newcomer, a daily trader and a staker, by the shortest way.

import { staker, trader } from "./cast.js";

export const peopleScenes = {
  "as-newcomer": {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "100" } }),
    async play({ shot, tap, tab, see, back, dismiss }) {
      await shot("markets");
      await tap(/^Try trading/);
      await shot("convert");
      await tap("50");
      await tap("Review conversion");
      await dismiss("Confirm conversion");
      await shot("converted");
      await back();

      await tab("Trade");
      await shot("trade");
      await tab("Wallet");
      await shot("wallet");
      await tap("Staking");
      await tap("Buy TARE");
      await see("You pay");
      await shot("buy-tare");
    },
  },

  "before-funding": {
    cast: (sandbox) => sandbox.createUser(),
    async play({ shot, tap, tab, see }) {
      await tab("Wallet");
      await tap("Staking");
      await tap("Buy TARE");
      await see(/Add funds first/);
      await shot("buy-tare");
    },
  },

  "as-trader": {
    cast: trader,
    async play({ shot, tap, tab, back, scroll }) {
      await shot("markets");
      await tap(/^Inbox/);
      await shot("inbox");
      await back();
      await tab("Trade");
      await scroll(900);
      await shot("open-orders");
    },
  },

  "as-staker": {
    cast: staker,
    async play({ shot, tap, tab, back, scroll }) {
      await tap(/^Inbox/);
      await shot("inbox");
      await back();
      await tab("Wallet");
      await shot("wallet");
      await tap("Staking");
      await tab("Rebates");
      await shot("rebates");
      await back();
      await tab("Account");
      await scroll(2000);
      await shot("account-end");
      await tap(/^Help/);
      await shot("help");
    },
  },
};
