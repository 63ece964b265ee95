import { verifiedUser } from "./cast.js";

export const convertScenes = {
  convert: {
    cast: verifiedUser({ USDT: "1200", SOL: "3", LINK: "0.3", ETH: "0.001" }),
    async play({ shot, tap, tab, pick, see, follow, back, dismiss }) {
      await tab("Wallet");
      await shot("entry");
      await tap("Convert");
      await tap("100");
      await see(/^1 BTC ≈/);
      await shot("form");
      await tap("Review conversion");
      await shot("review");
      await dismiss("Confirm conversion");

      await follow("Convert all");
      await shot("small-balances");
      await dismiss("Convert to USDT");

      await tab("Weekly");
      await tap("50");
      await tap("Review recurring buy");
      await shot("recurring-review");
      await dismiss("Buy now and repeat");
      await see(/^Made on/);
      await shot("recurring");
      await tap(/^Pause/);
      await tap(/^Resume/);
      await shot("resume");
      await dismiss();
      await back();

      await tap("From, USDT");
      await pick(/^SOL/);
      await follow("MAX");
      await see(/^1 SOL ≈/);
      await shot("two-coins");
      await tap("Conversions");
      await shot("history");
    },
  },
};
