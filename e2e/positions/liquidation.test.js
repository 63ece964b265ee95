import assert from "node:assert/strict";
import { test } from "node:test";
import { button, line, text } from "../support/steps/controls.js";
import {
  availableUsdt,
  PERP,
  startWithLong,
} from "../support/steps/positions.js";

test("a 10% drop liquidates a 20x long on screen, and its owner loses exactly its margin", async (t) => {
  const { sandbox, maker, user, page } = await startWithLong(t);
  await maker.order({ symbol: PERP, side: "buy", quantity: "1", price: "90" });
  await text(page, "Liquidation on a 4.50% fall").waitFor();

  await sandbox.setPrices({ SOL: "90" });
  await text(page, "No open positions").waitFor();
  await text(page, "Your SOL/USDT Perp long was liquidated").waitFor();

  await button(page, "Receipt").click();
  for (const name of [
    "Margin lost: 5.00 USDT",
    "Liquidation price: 95.50",
    "Mark price then: 90.00",
    "Loss on closing: 5 USDT",
    "Your margin: 5 USDT",
    /^Sandbox feed 1, at [\d:]+: 90\.00$/,
  ]) {
    await line(page, name).waitFor();
  }
  await text(page, "1 SOL at 95.00").waitFor();

  // 500, less the margin and the opening fee
  assert.equal(await availableUsdt(user), "494.95");
  assert.deepEqual(await sandbox.control.get("/audit"), {
    ok: true,
    problems: [],
  });
});

test("a sheet whose position is liquidated gives up its form and leads to the receipt", async (t) => {
  const { sandbox, page } = await startWithLong(t);
  await button(page, "Margin").click();
  await button(page, "Add margin").waitFor();

  await sandbox.setPrices({ SOL: "90" });
  await text(page, "This position was just liquidated").waitFor();
  assert.equal(await button(page, "Add margin").count(), 0);

  await button(page, "View receipt").click();
  await text(page, "1 SOL at 95.00").waitFor();
  await text(page, "Taken over, no fee").waitFor();
});
