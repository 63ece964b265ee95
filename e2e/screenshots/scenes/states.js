import { newcomer, trader, verifiedUser } from "./cast.js";

const ACCOUNT_READS = /\/(portfolio|positions|stake|candles)\b/;

export const stateScenes = {
  empty: {
    cast: newcomer,
    async play({ shot, tap, tab, type, back }) {
      await tap("Dismiss checklist");
      await tab("Favourites");
      await shot("favourites");
      await type("Search markets", "zzz");
      await shot("search");
      await tab("Positions");
      await shot("positions");
      await tab("Wallet");
      await shot("wallet");

      for (const shortcut of ["Withdraw", "Transfer", "Staking"]) {
        await tap(shortcut);
        await shot(shortcut.toLowerCase());
        await back();
      }
    },
  },

  loading: {
    cast: trader,
    async play({ shot, tap, tab, back, page }) {
      await page.route(ACCOUNT_READS, () => {});

      await tap(/^BTC\s*\/USDT/);
      await shot("market", { isLoading: true });
      await back();
      await tab("Positions");
      await shot("positions", { isLoading: true });
      await tab("Wallet");
      await shot("wallet", { isLoading: true });
    },
  },

  "no-listings": {
    cast: trader,
    async play({ shot, tab, see, reloadUncached, page }) {
      await page.route(/\/instruments/, () => {});
      await reloadUncached();
      await tab("Spot");
      await shot("markets-loading", { isLoading: true });
      await tab("Trade");
      await shot("trade-loading", { isLoading: true });

      await see("This didn’t load");
      await shot("trade-timed-out");
    },
  },

  "unread-balance": {
    async cast(sandbox) {
      const user = await verifiedUser({ USDT: "500", TARE: "50" })(sandbox);
      await user.post("/subaccounts", { name: "Savings" });
      await user.order({
        symbol: "PERP_SOL_USDT",
        side: "buy",
        quantity: "1",
        leverage: 3,
      });
      return user;
    },
    async play({ shot, tap, tab, back, dismiss, find, reloadUncached, page }) {
      async function shotAfter(name, ...buttons) {
        for (const button of buttons) await tap(button);
        await find("button", "Retry").scrollIntoViewIfNeeded();
        await shot(name);
      }

      await page.route(/\/balances\b/, (route) => route.abort());
      await reloadUncached();

      await tab("Positions");
      await shotAfter("margin", "Margin");
      await dismiss();
      await tab("Wallet");
      await shotAfter("transfer", "Transfer");
      await back();
      await shotAfter("withdraw", "Withdraw", /^Tron/);
      await back();
      await shotAfter("convert", "Convert");
      await back();
      await shotAfter("stake", "Staking", "Stake");
    },
  },

  errors: {
    crashes: true,
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, see, rewrite, page }) {
      await page.route(ACCOUNT_READS, (route) => route.abort());
      await tab("Wallet");
      await see("This didn’t load");
      await shot("unreachable");

      await rewrite(/\/sessions/, ({ items }) => items.push(null));
      await tab("Account");
      await tap(/^Devices/);
      await see("This screen hit a problem");
      await shot("crash");
      await tap("Carry on");
      await tab("Spot");
    },
  },

  "blocked-withdrawals": {
    cast: verifiedUser({ USDT: "500" }),
    phone: { camera: "deny" },
    async play({ shot, tap, tab, see, rewrite, reloadUncached }) {
      await tab("Wallet");
      await tap("Withdraw");
      await tap(/^Tron/);
      await tap("Scan a QR code");
      await shot("camera-denied");

      await rewrite(/\/assets(\?|$)/, ({ items }) => {
        for (const asset of items) asset.withdrawalsPaused = true;
      });
      await reloadUncached();

      await tab("Wallet");
      await tap("Withdraw");
      await see("are paused");
      await shot("paused");
    },
  },

  offline: {
    cast: trader,
    async play({ shot, tab, see, goOffline, waitUntilLoaded, page }) {
      await tab("Positions");
      await see("Liq. price");
      await tab("Trade");
      await see("taker");
      await waitUntilLoaded();
      await goOffline();
      await shot("trade");
      await tab("Markets");
      await shot("markets");
      await tab("Wallet");
      await shot("never-loaded");

      await tab("Markets");
      page.setDefaultTimeout(40_000);
      await see("Offline, prices stale");
      await shot("stale");
      await tab("Positions");
      await shot("stale-positions");
    },
  },

  rooted: {
    cast: verifiedUser({ USDT: "500" }),
    phone: { rooted: true },
    async play({ shot, tap, tab, type, see, dismiss, page }) {
      await see("may not be safe");
      await shot("warning");
      await dismiss("I understand");

      await tab("Trade");
      await type("Quantity (BTC)", "0.001");
      await tap("Buy BTC");
      await page.route("**/orders", (route) => route.abort());
      await type("2FA code", "123456");
      await tap("Confirm order");
      await see("didn’t go through");
      await shot("lost-reply");
    },
  },
};
