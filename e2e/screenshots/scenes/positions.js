import { trader, verifiedUser } from "./cast.js";

export const positionScenes = {
  positions: {
    cast: trader,
    async play({ shot, tap, tab, type, back, dismiss, page }) {
      const tapFirst = (name) =>
        page.getByRole("button", { name, exact: true }).first().click();

      await tab("Positions");
      await shot("open");
      await tapFirst("Close");
      await shot("close");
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
