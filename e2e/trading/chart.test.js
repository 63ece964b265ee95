import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR_MS } from "@tare/rules";
import { openAsNewUser, startSandbox, waitFor } from "../support/index.js";
import {
  button,
  control,
  field,
  line,
  text,
} from "../support/steps/controls.js";

const symbol = "SPOT_SOL_USDT";

const sandbox = await startSandbox();
after(() => sandbox.stop());

async function tradeAt(price) {
  await sandbox.setPrices({ SOL: price });

  for (const side of ["sell", "buy"]) {
    const user = await sandbox.createUser({
      balances: { USDT: "500", SOL: "1" },
    });
    await user.order({ symbol, side, price, quantity: "1" });
  }
}

// 900 one-minute candles, on four or five pages.
await tradeAt("91");
await sandbox.advanceClock(15 * HOUR_MS);
await tradeAt("100");

const chart = (page) => control(page, "img", /price chart/).last();

async function openChart(page) {
  await button(page, /^SOL\s*\/USDT/)
    .last()
    .click();
  await control(page, "tab", "1H").click();
  await chart(page).hover();
}

/** Presses in the middle of the `element`, moves by so many points and lets go. */
async function drag(page, element, [right, down]) {
  const box = await element.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];

  // The press and its first move go together, or a busy machine would make a long press of them.
  await page.mouse.move(x, y);
  await Promise.all([
    page.mouse.down(),
    page.mouse.move(x + right / 2, y + down / 2),
  ]);
  await page.mouse.move(x + right, y + down, { steps: 4 });
  await page.mouse.up();
}

async function spreadFingers(page, element) {
  const { y } = await element.boundingBox();
  const devtools = await page.context().newCDPSession(page);

  const touch = (type, gaps) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: gaps.map((gap, id) => ({ id, x: 180 + gap, y: y + 100 })),
    });

  await touch("touchStart", [-10, 10]);
  for (let gap = 20; gap < 180; gap += 10)
    await touch("touchMove", [-gap, gap]);
  await touch("touchEnd", []);
}

test("the chart pans to the first trade and back, zooms, and shows a held candle", async (t) => {
  const { page } = await openAsNewUser(t, sandbox);
  const readSince = [];
  page.on("response", (response) => {
    if (
      response.url().includes("interval=1m") &&
      response.request().method() === "GET"
    )
      readSince.push(
        Date.parse(new URL(response.url()).searchParams.get("from")),
      );
  });
  await openChart(page);

  // There is nothing to pan to until the page before the latest has been read.
  await waitFor(async () => {
    await drag(page, chart(page), [120, 0]);
    return button(page, "Back to now").isVisible();
  });

  const { items } = await sandbox.api.get(`/trades/${symbol}`);
  await waitFor(async () => {
    await page.mouse.wheel(-1500, 0);
    return Math.min(...readSince) < Date.parse(items.at(-1).ts);
  });

  await chart(page).hover();
  await page.mouse.down();
  await line(page, "Close: 91.00").waitFor();
  await page.mouse.up();

  await button(page, "Back to now").click();
  await button(page, "Back to now").waitFor({ state: "detached" });

  const quarterHours = text(page, /^\d\d:[14]5$/).first();
  await quarterHours.waitFor();
  await chart(page).hover();
  await page.mouse.wheel(0, 700);
  await quarterHours.waitFor({ state: "detached" });
  await spreadFingers(page, chart(page));
  await quarterHours.waitFor();
});

test("indicators and their periods are remembered, and a wrong period is not taken", async (t) => {
  const { page } = await openAsNewUser(t, sandbox);
  await openChart(page);

  await button(page, "Chart settings").click();
  await control(page, "switch", "MACD").click();
  await field(page, "MACD, Fast").fill("8");
  await field(page, "MACD, Slow").fill("5");
  await text(
    page,
    "The fast period must be shorter than the slow one.",
  ).waitFor();

  await page.reload();
  await openChart(page);
  await button(page, "Full-screen chart").click();
  await control(page, "heading", "SOL/USDT").waitFor();
  await text(page, "MACD 8 26 9").last().waitFor();
});

test("a dragged order or stop moves only once it is saved, and the crosshair sets an alert", async (t) => {
  const { user, page } = await openAsNewUser(t, sandbox, {
    USDT: "500",
    SOL: "1",
  });
  await user.order({ symbol, side: "buy", price: "99.5", quantity: "1" });
  await user.order({
    symbol,
    side: "sell",
    type: "stop",
    triggerPrice: "103",
    quantity: "1",
  });
  await openChart(page);

  for (const [name, price, label, save] of [
    ["Buy 1.000", "99.50", /^New price/, "Save order"],
    ["Take-profit 1.000", "103.00", /^New trigger/, "Save stop"],
  ]) {
    await line(page, `${name} at ${price}`).hover();
    await drag(page, line(page, `${name} at ${price}`), [0, 30]);
    const proposed = Number(await field(page, label).inputValue());
    assert.ok(proposed < price && proposed > price - 2, `${proposed}`);

    await button(page, save).click();
    await line(page, `${name} at ${proposed.toFixed(2)}`).waitFor();
  }

  await chart(page).hover({ position: { x: 250, y: 100 } });
  await page.mouse.down();
  const offer = await button(page, /^Set an alert at/).getAttribute(
    "aria-label",
  );
  await page.mouse.up();
  await button(page, offer).click();
  await button(page, "Set alert").click();
  await line(page, offer.replace("Set an alert", "Alert")).waitFor();
});

test("Trade's chart folds away, and leaves the button in sight on a small phone", async (t) => {
  const { page } = await openAsNewUser(t, sandbox, { USDT: "500" });
  await page.setViewportSize({ width: 320, height: 568 });
  await openChart(page);
  await button(page, "Trade").click();

  await button(page, "Show the chart").click();
  await chart(page).waitFor();
  const { y, height } = await button(page, "Buy SOL").boundingBox();
  assert.ok(y + height < 568 - 54, `The button ends at ${y + height}.`);

  await button(page, "Hide the chart").click();
  await chart(page).waitFor({ state: "detached" });
});
