import assert from "node:assert/strict";
import { test } from "node:test";
import { button, line, text } from "../support/steps/controls.js";
import {
  availableUsdt,
  PERP,
  startWithLong,
} from "../support/steps/positions.js";

test("what has ended can still be read", async (t) => {
  const { sandbox, maker, user, page } = await startWithLong(t);
  const openTab = (name) =>
    page.getByRole("tab", { name, exact: true }).last().click();
  const delist = (body) =>
    sandbox.operator.post(`/admin/instruments/${PERP}/delist`, body);

  // A short at 7x, whose margin no tick divides.
  const { id: subaccountId } = await user.post("/subaccounts", {
    name: "Hedge",
  });
  await user.post("/transfers", {
    fromSubaccountId: user.subaccountId,
    toSubaccountId: subaccountId,
    asset: "USDT",
    amount: "14.33571429",
  });
  await maker.order({ symbol: PERP, side: "buy", quantity: "1", price: "100" });
  await user.order({
    subaccountId,
    symbol: PERP,
    side: "sell",
    quantity: "1",
    leverage: 7,
  });

  await t.test(
    "a market's end is announced on its position, whose settlement adds up",
    async () => {
      await delist({ at: "2027-01-15T12:00:00Z" });
      await text(page, /^This market closes on 15 Jan 2027/).waitFor();

      await sandbox.setPrices({ SOL: "114" });
      await line(page, "Mark price: 114.00").waitFor();
      await delist({ now: true });
      await text(page, "No open positions").waitFor();

      await openTab("Closed");
      await text(page, /^Settled at 114.00 when the market closed/).waitFor();
      await line(page, "Net PnL (USDT): +13.95").waitFor();

      // 500 and that, less what went to Hedge
      assert.equal(await availableUsdt(user), "499.61428571");
    },
  );

  await t.test(
    "a deleted subaccount keeps its orders, and a receipt that adds up",
    async () => {
      await user.delete(`/subaccounts/${subaccountId}`);
      await button(page, /^Subaccount/).click();
      await text(page, "History of deleted subaccounts").click();
      await button(page, "Subaccount, Hedge").waitFor();

      await button(page, "Receipt").click();
      await line(page, "Loss on closing: 14.28 USDT").waitFor();
      await line(page, "To the insurance fund: 0.00571429 USDT").waitFor();
      await line(page, "Your margin: 14.28571429 USDT").waitFor();

      await button(page, "Back").click();
      await openTab("Order history");
      await text(page, "Liquidation").waitFor();
    },
  );
});
