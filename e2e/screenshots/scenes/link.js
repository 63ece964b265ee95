// What the app says on a bad link, and to a server that has moved on.

import { trader, verifiedUser } from "./cast.js";

const lose = (route) => route.abort();

export const linkScenes = {
  unanswered: {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, pick, type, see, page }) {
      await tab("Trade");
      await tap(/^Order type/);
      await pick(/^Market/);
      await type("Quantity (BTC)", "0.001");
      await tap("Buy BTC");
      await page.route("**/orders", lose);
      await page.route("**/outcomes", lose);
      await tap("Confirm order");
      await see("Checking whether");
      await shot("checking");

      await page.unroute("**/outcomes");
      await see("didn’t go through");
      await shot("missed");

      await page.route("**/outcomes", lose);
      await page.route("**/orders", (route) =>
        route.fetch().then(() => lose(route)),
      );
      await tap("Retry");
      await see("Checking whether");
      await page.routeWebSocket(/socket.io/, () => {});
      await page.reload();
      await page.unroute("**/outcomes");
      await tab("Trade");
      await see("This went through");
      await shot("applied");

      await type("Quantity (BTC)", "0.001");
      await see("Waiting for live prices");
      await shot("silent");
    },
  },

  outdated: {
    cast: trader,
    async play({ shot, tap, see, rewrite, page }) {
      const url = "https://store.example.com/tare";
      await rewrite("**/exchange", (exchange) => {
        exchange.app = { minVersion: "2.0.0", iosUrl: url, androidUrl: url };
      });
      await page.reload();
      await see("Update Tare");
      await shot("update");
      await tap("Manage positions");
      await shot("positions");
    },
  },

  hidden: {
    cast: trader,
    async play({ shot, tap, tab }) {
      await tab("Wallet");
      await tap("Hide balances");
      await tab("Positions");
      await shot("positions");
      await tab("Trade");
      await shot("trade");
    },
  },
};
