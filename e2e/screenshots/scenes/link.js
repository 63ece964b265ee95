// What the app says on a bad link, and to a server that has moved on.

import { sendPassport } from "../../support/steps/account.js";
import { newcomer, trader, verifiedUser } from "./cast.js";

const lose = (route) => route.abort();

/** The specimen photo gains 150 kB, so that two of them need 20 s at 20 kB a second. */
async function enlargeSpecimen(route) {
  const bundle = await (await route.fetch()).text();
  const body = bundle.replace(
    /(\/9j\/(?:[\w+/]{4}){100,})[\w+/=]*/,
    `$1${"A".repeat(200_000)}`,
  );

  await route.fulfill({ body, contentType: "text/javascript" });
}

export const linkScenes = {
  unanswered: {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, pick, type, see, rewrite, page }) {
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
      await tap("Retry");
      await see("Checking whether");
      await page.routeWebSocket(/socket.io/, () => {});
      await page.reload();
      await rewrite("**/outcomes", (outcome) => (outcome.applied = true));
      await tab("Trade");
      await see("This went through");
      await shot("applied");

      await type("Quantity (BTC)", "0.001");
      await see("Waiting for live prices");
      await shot("silent");
    },
  },

  upload: {
    cast: newcomer,
    phone: { photos: "pick" },
    async play({ shot, tap, tab, see, page }) {
      await page.route("**/*.js", enlargeSpecimen);
      await page.reload();
      await tab("Account");
      await page.unrouteAll();
      await tap(/^Identity/);
      await tap("Start verification");

      const devTools = await page.context().newCDPSession(page);
      await devTools.send("Network.enable");
      await devTools.send("Network.emulateNetworkConditions", {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: 20_000,
      });
      page.setDefaultTimeout(60_000);

      await Promise.all([
        sendPassport(page),
        see(/Sending… [3-9]\d%/).then(() => shot("progress")),
      ]);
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
