import assert from "node:assert/strict";
import { test } from "node:test";
import {
  button,
  control,
  line,
  openTab,
  tap,
  tapsOf,
  text,
} from "../support/steps/controls.js";
import { PERP, startWithLong } from "../support/steps/positions.js";

test("the ways out of a position", async (t) => {
  const { maker, user, page } = await startWithLong(t);
  const listed = async (path) =>
    (await user.get(`${path}?subaccountId=${user.subaccountId}`)).items;
  const sheetToClose = () =>
    page.getByRole("dialog").waitFor({ state: "detached" });

  await maker.order({
    symbol: PERP,
    side: "buy",
    quantity: "5",
    price: "99.9",
  });
  await maker.order({
    symbol: PERP,
    side: "sell",
    quantity: "5",
    price: "100.1",
  });

  await t.test("half is closed at a limit in 4 taps", async () => {
    const taps = await tapsOf(page, async () => {
      await tap(page, "Close");
      await openTab(page, "Limit");
      await page.waitForFunction(
        () =>
          document.activeElement.selectionEnd >
          document.activeElement.selectionStart,
      );
      await page.keyboard.type("104");
      await control(page, "slider", "Percent of position").click();
      await line(page, "Est. PnL: +2.00 USDT").waitFor();
      await tap(page, "Place closing order");
    });

    assert.equal(taps, 4);
    await sheetToClose();
    await button(page, "Limit close: 0.5 at 104.00").waitFor();
  });

  await t.test(
    "a rehearsal shows the liquidation, and then the stop that prevents it",
    async () => {
      const rehearse = async (...lines) => {
        await tap(page, "Rehearse a move");
        for (const words of lines) await line(page, words).waitFor();
        await button(page.getByRole("dialog"), "Close").click();
        await sheetToClose();
      };

      await rehearse(
        /^−4.5%, SOL\/USDT Perp is liquidated.*−5.00$/,
        "Subaccount worth: 494.95 USDT",
      );

      const taps = await tapsOf(page, async () => {
        for (const name of ["Stops", "−2%", "+5%", "Save"])
          await tap(page, name);
      });
      assert.equal(taps, 4);
      await sheetToClose();

      await rehearse(
        /^−2.0%, SOL\/USDT Perp stop-loss fires/,
        "Subaccount worth: 497.90 USDT",
      );
    },
  );

  await t.test(
    "it is reversed in 3 taps, as previewed, and its exits end",
    async () => {
      const taps = await tapsOf(page, async () => {
        await tap(page, "Close");
        await openTab(page, "Reverse");
        await line(page, "New liq. price: 104.39").waitFor();
        await tap(page, "Reverse to short");
      });

      assert.equal(taps, 3);
      await sheetToClose();
      await line(page, "Liq. price: 104.39").waitFor();
      assert.deepEqual(await listed("/orders"), []);
    },
  );

  await t.test("all are closed in 2 taps", async () => {
    await tap(page, "Close all");
    await tap(page, "Close 1 position");
    await text(page, "No open positions").waitFor();

    assert.deepEqual(await listed("/positions"), []);
  });

  await t.test("a history is narrowed by side and market", async () => {
    await openTab(page, "Closed");
    await line(page, "Exit price: 99.90").waitFor();

    await tap(page, "Side, Both sides");
    await control(page, "radio", "Short").click();
    await line(page, "Exit price: 99.90").waitFor({ state: "detached" });
    await tap(page, "Date, Any date");
    await control(page, "radio", "Jan 2027").click();
    await line(page, "Exit price: 100.10").waitFor();

    await tap(page, "Market, All markets");
    await control(page, "radio", "BTC/USDT Perp").click();
    await tap(page, "Clear filters");
    await line(page, "Exit price: 99.90").waitFor();
  });
});
