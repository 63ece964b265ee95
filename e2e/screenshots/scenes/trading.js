import { trader } from "./cast.js";

export const tradingScenes = {
  markets: {
    cast: trader,
    async play({ shot, tap, tab, find, page }) {
      await tab("Spot");
      await shot("spot");
      await tab("Perp");
      await tap(/^BTC\s*\/USDT/);
      await shot("detail");
      await tab("1W");
      await tab("Recent trades");
      await find("img", /price chart/).click();
      await shot("crosshair-and-trades");
      await tab("Order book");
      // From the tabs, since over the chart the wheel zooms.
      await page.mouse.wheel(0, 520);
      await shot("book");
      await tap(/change market/);
      await shot("picker");
    },
  },

  trade: {
    cast: trader,
    async play({ shot, tap, tab, pick, type, dismiss, scroll }) {
      await tab("Trade");
      await shot("spot");
      await tap(/^Time in force/);
      await shot("time-in-force");
      await dismiss();
      await tap(/^Available/);
      await shot("add-funds");
      await dismiss();

      await tab("Margin");
      await pick("Short");
      await type("Quantity (BTC)", "5");
      await shot("margin-refused");

      await tab("Perp");
      await pick("Long");
      await tap(/^Leverage/);
      await shot("leverage");
      await dismiss();
      await tap(/^Order type/);
      await shot("order-types");
      await pick(/^Stop/);
      await type("Trigger (USDT)", "70000");
      await type("Quantity (BTC)", "0.0123456");
      await shot("perp-stop");
      await tap("Long BTC");
      await shot("review");
      await dismiss();

      await scroll(900);
      await shot("open-orders");
      await tap("Edit");
      await shot("edit-stop");
      await dismiss();
      await tap("Cancel all");
      await shot("cancel-all");
      await dismiss("Keep them");
      await tap("Cancel");
      await shot("cancel-one");
    },
  },

  "risk-first": {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "2000" } }),
    async play({ shot, tap, tab, tick, type, see, dismiss, scroll }) {
      await tab("Trade");
      await shot("spot");
      await tab("Perp");
      await type("Price (USDT)", "60000");
      await type("Quantity (BTC)", "0.02");
      await shot("folded");
      await tick("TP/SL");
      await type("Take-profit price", "66000");
      await type("Stop-loss price", "58000");
      await tab("USDT");
      await shot("stops");
      await tap("Size by risk");
      await type("Lose at most", "50");
      await shot("size-by-risk");
      await dismiss("Use this size");
      await tap("Long BTC");
      await shot("first-leverage");
      await dismiss("I understand");
      await see("Review order");
      await shot("review");
      await dismiss("Confirm order");
      await scroll(900);
      await shot("attached");
      await tap("Edit");
      await type("New quantity", "5");
      await shot("edit");
      await dismiss();
      await tap("Cancel all");
      await shot("cancel-all");
    },
  },

  "paused-market": {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "2000" } }),
    async play({ shot, tab, see, sandbox, user }) {
      const symbol = "SPOT_BTC_USDT";
      const path = `/admin/instruments/${symbol}`;
      await user.order({
        symbol,
        side: "buy",
        quantity: "0.01",
        price: "60000",
      });

      await tab("Trade");
      await sandbox.operator.post(`${path}/halt`);
      try {
        await see(/paused/i);
        await shot("halted-with-own-order");
      } finally {
        await sandbox.operator.post(`${path}/resume`);
      }
    },
  },

  limits: {
    cast: (sandbox) => sandbox.createUser({ balances: { USDT: "2000" } }),
    async play({ shot, tap, tab, type, pick, back, dismiss, scroll, user }) {
      await user.put(`/subaccounts/${user.subaccountId}/limits`, {
        dailyLoss: "150",
      });
      await user.order({
        symbol: "PERP_BTC_USDT",
        side: "buy",
        quantity: "0.2",
        leverage: 10,
      });

      await tab("Trade");
      await tab("Perp");
      await scroll(200);
      await shot("on-the-form");
      await tap("Limits");
      await type("Daily loss limit", "400");
      await tap(/^Leverage ceiling/);
      await pick("5x");
      await tap("Save limits");
      await shot("review");
      await dismiss("Confirm limits");
      await shot("pending");

      await type("Daily loss limit", "1");
      await tap("Save limits");
      await shot("locks-at-once");
      await dismiss("Confirm limits");
      await back();
      await scroll(-900);
      await shot("reached");
    },
  },
};
