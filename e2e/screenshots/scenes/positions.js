import { trader, verifiedUser } from "./cast.js";

export const positionScenes = {
  positions: {
    cast: trader,
    async play({ shot, tap, tab, pick, type, back, dismiss, page }) {
      const tapFirst = (name) =>
        page.getByRole("button", { name, exact: true }).first().click();

      await tab("Positions");
      await shot("open");
      await tapFirst("Close");
      await shot("close");
      await tab("Limit");
      await shot("close-limit");
      await tab("Reverse");
      await shot("reverse");
      await dismiss();
      await tap("Close all");
      await shot("close-all");
      await dismiss();
      await tap("Rehearse a move");
      await shot("rehearsal");
      await dismiss();
      await tapFirst(/^Funding at/);
      await shot("funding");
      await dismiss();
      await tapFirst("Margin");
      await type("Amount", "50");
      await shot("margin");
      await dismiss();
      await tapFirst("Stops");
      await shot("stops");
      await dismiss();
      await tap(/^Subaccount/);
      await shot("subaccounts");
      await dismiss();

      await tab("Closed");
      await shot("closed");
      await tab("Order history");
      await shot("orders");
      await tapFirst(/Avg/);
      await shot("order");
      await back();
      await tab("Trade history");
      await shot("trades");
      await tap(/^Date/);
      await shot("dates");
      await pick(/ \d{4}$/);
      await tap(/^Market,/);
      await pick("XRP/USDT Perp");
      await shot("filtered");
    },
  },

  "positions-closing-market": {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, follow, see, sandbox, user }) {
      const symbol = "PERP_LINK_USDT";
      const path = `/admin/instruments/${symbol}/delist`;
      await user.order({ symbol, side: "buy", quantity: "10", leverage: 5 });
      await sandbox.operator.post(path, {});

      try {
        await tab("Perp");
        await see("Closes");
        await shot("markets");
        await tab("Positions");
        await shot("positions");
        await follow(/LINK/);
        await shot("chart");
        await tap("Trade");
        await shot("trade");
      } finally {
        await sandbox.operator.post(`/admin/instruments/${symbol}/keep`);
      }
    },
  },

  "positions-warnings": {
    cast: verifiedUser({ USDT: "5000" }),
    async play({ shot, tap, tab, type, follow, dismiss, user }) {
      const symbol = "SPOT_BTC_USDT";
      const { id } = await user.post("/subaccounts", { name: "Hedge" });
      await user.delete(`/subaccounts/${id}`);
      await user.order({
        symbol,
        mode: "margin",
        side: "sell",
        quantity: "0.02",
        price: "90000",
        leverage: 3,
      });
      await user.order({
        symbol: "PERP_BTC_USDT",
        side: "buy",
        quantity: "0.01",
        leverage: 20,
      });

      await tab("Trade");
      await tab("Margin");
      await type("Total (USDT)", "10");
      await shot("too-small");
      await type("Total (USDT)", "100");
      await tap("Long BTC");
      await shot("review");
      await dismiss();
      await tap("Cancel");
      await shot("cancel");
      await dismiss("Keep it");

      await tab("Positions");
      await tap("Stops");
      await tap("−2%");
      await tap("+5%");
      await shot("two-stops");
      await dismiss();
      await tap(/^Subaccount/);
      await shot("picker");
      await follow("History of deleted subaccounts");
      await shot("deleted");
    },
  },

  liquidation: {
    cast: verifiedUser({ USDT: "500" }),
    async play({ shot, tap, tab, see, scroll, sandbox, user }) {
      await user.order({
        symbol: "PERP_LINK_USDT",
        side: "buy",
        quantity: "100",
        leverage: 20,
      });
      const { items } = await user.get(
        `/positions?subaccountId=${user.subaccountId}`,
      );

      await tab("Positions");
      await see("Liq. price");
      await sandbox.setPrices({
        LINK: (items[0].liquidationPrice * 0.98).toFixed(2),
      });
      await see("was liquidated");
      await shot("notice");
      await tap("Receipt");
      await shot("receipt");
      await scroll(900);
      await shot("receipt-end");
    },
  },
};
