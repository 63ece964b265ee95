// Lists too long to draw at once. Their coins stay listed, so these scenes come last.

import { HOUR_MS } from "@tare/rules";
import { COINS, instrumentsOf } from "../../../dev/sandbox/listings.js";
import { listCoinHeldBy, newcomer, verifiedUser } from "./cast.js";

const MORE_COINS =
  `ADA ALGO APE APT ARB ATOM AVAX AXS BAT BCH BNB CHZ COMP DASH DOGE DOT DYDX EGLD ENA ENS ETC FET FIL
  FLOW GALA HBAR ICP IMX INJ JUP KSM LDO LTC MANA NEAR ONDO OP POL PYTH QNT RENDER RUNE SAND SEI SNX STX SUI TIA TON
  WIF XLM ZEC`.split(/\s+/);

async function collectCoins(sandbox) {
  const seller = await newcomer(sandbox);
  const user = await sandbox.createUser({ balances: { USDT: "500000" } });

  for (const [at, asset] of MORE_COINS.entries()) {
    const symbol = `SPOT_${asset}_USDT`;
    const order = { symbol, quantity: String(100 + 7 * at) };
    await listCoinHeldBy(sandbox, seller, asset);
    await sandbox.operator.post("/admin/instruments", {
      symbol,
      tickSize: "0.001",
      lotSize: "1",
      minNotional: "10",
      listingPrice: "5",
    });

    for (const price of ["5", (4.8 + at * 0.008).toFixed(3)]) {
      await seller.order({ ...order, side: "sell", price });
      await user.order({ ...order, side: "buy", price });
    }
    await user.order({ ...order, side: "buy", price: "4.75" });
  }

  // The proof of reserves is hourly.
  await sandbox.advanceClock(HOUR_MS);
  return user;
}

/** Holds and bids for 52 more coins, at gains and at losses. A coin is listed only once, so scenes share this user. */
let collected;
export const collector = (sandbox) => (collected ??= collectCoins(sandbox));

/** Is long in every market that has leverage. */
async function traderOfEverything(sandbox) {
  const user = await sandbox.createUser({ balances: { USDT: "50000" } });

  for (const coin of COINS) {
    const { price, lot } = coin.market;
    const lots = Math.ceil(500 / price / lot);

    for (const { symbol, type, maxLeverage } of instrumentsOf(coin)) {
      if (maxLeverage === 1) continue;

      await user.order({
        symbol,
        ...(type === "spot" && { mode: "margin" }),
        side: "buy",
        quantity: (lots * lot).toFixed(5),
        leverage: maxLeverage,
      });
    }
  }
  return user;
}

export const crowdedScenes = {
  "crowded-positions": {
    cast: traderOfEverything,
    async play({
      shot,
      tap,
      tab,
      see,
      scroll,
      dismiss,
      rewrite,
      reloadUncached,
    }) {
      await tab("Positions");
      await shot("open");
      await tap("Rehearse a move");
      await shot("rehearsal");
      await dismiss();
      await tap("Close all");
      await shot("close-all");
      await scroll(4000);
      await shot("close-all-end");
      await dismiss();

      // The sandbox has too few markets for more positions than one request closes.
      await rewrite("**/positions?*", (json) => {
        json.items = Array.from({ length: 230 }, (_, at) => ({
          ...json.items[at % json.items.length],
          id: String(1_000_000 + at),
        }));
      });
      await reloadUncached();
      await tab("Positions");
      await shot("hundreds");
      await tap("Close all");
      await see("at a time");
      await shot("over-the-limit");
    },
  },

  "crowded-addresses": {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, scroll, user }) {
      for (let count = 1; count <= 9; count += 1) {
        await user.post("/address-book", {
          name: `Supplier ${count}`,
          network: "ethereum",
          address: `0x${`${count}c4f7a09be`.repeat(4)}`,
          twoFactorCode: await user.nextCode(),
        });
      }

      await tab("Wallet");
      await tap("Withdraw");
      await tap(/^Ethereum/);
      await tap("Address book");
      await shot("saved");
      await scroll(4000);
      await shot("saved-end");
      await tab("Recent");
      await shot("no-recent");
    },
  },

  "crowded-coins": {
    cast: collector,
    async play({ shot, tap, tab, type, find, back, dismiss, page }) {
      const folds = page.getByRole("button", { name: /^Show all/ });

      async function shootFold(title, fold) {
        await fold.evaluate((link) => link.scrollIntoView({ block: "center" }));
        await shot(title);
      }

      await tab("Wallet");
      await tap(/Your balances were checked/);
      await shootFold("own-amounts", folds.first());
      await shootFold("reserves", folds.last());
      await back();

      await tap(/^Today/);
      await find("tab", "Sources").waitFor();
      await page.getByRole("tab", { name: "Markets" }).first().click();
      await shootFold("results", folds.first());
      await shootFold("costs", folds.last());
      await back();

      await tap("Deposit");
      await tap("Asset, USDT");
      await shot("assets");
      await dismiss();
      await back();

      await tab("Positions");
      await tab("Trade history");
      await shot("trades");
      await tap(/^Market,/);
      await shot("markets");
      await type("Search", "no such coin");
      await shot("no-market");
    },
  },
};
