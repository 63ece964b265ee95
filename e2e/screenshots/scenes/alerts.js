import { newcomer, trader } from "./cast.js";

export const alertScenes = {
  "market-info": {
    cast: trader,
    async play({ shot, tap, tab, find, scroll, see }) {
      await see("Top movers, 24h");
      await shot("movers");
      await tab("Perp");
      await tap(/^BTC\s*\/USDT/);
      await tab("Depth");
      await find("img", "Depth chart").click({ position: { x: 80, y: 100 } });
      await scroll(420);
      await shot("depth");
      await tab("Info");
      await shot("terms");
      await scroll(2000);
      await shot("funding");
    },
  },

  "price-alerts": {
    cast: newcomer,
    async play({ shot, tap, tab, type, back, dismiss }) {
      await tap("Dismiss checklist");
      await tab("Account");
      await tap(/^Price alerts/);
      await shot("none");
      await tap("New alert");
      await tap(/^SOL\s*\/USDT/);
      await tap("−10%");
      await dismiss("Set alert");
      await back();

      await tab("Markets");
      await tap(/^BTC\s*\/USDT/);
      await tap(/^Price alerts/);
      await type("Alert price", "60000");
      await dismiss("Set alert");
      await tap("Price alerts, 1 waiting");
      await tap("+5%");
      await shot("sheet");
      await dismiss("Set alert");
      await back();

      await tab("Account");
      await tap(/^Price alerts/);
      await shot("list");
    },
  },
};
