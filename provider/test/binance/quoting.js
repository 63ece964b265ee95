import assert from "node:assert/strict";
import { test } from "node:test";
import { startBadLink } from "../../../dev/support/bad-link.js";
import { readMetrics } from "../../../server/test/support/processes.js";
import { fund } from "../../../server/test/support/trading.js";
import { waitFor } from "../../../server/test/support/wait.js";
import { begin, exchange, linkToTare, UNHEDGED } from "./scene.js";

test("quotes follow the venue, and are pulled with a reason while its book is crossed", async (t) => {
  const { symbol, settings, start, shows, move } = await begin(t);
  const { metricsUrl, says, stop } = await start(settings);
  await shows(...UNHEDGED);

  move("101", "101.1");
  await shows("2 at 100.86", "2 at 101.24");

  move("101.2", "101.1");
  await shows("", "");
  await says(/Binance: Its book is crossed.","msg":"SPOT_\w+ is not quoted/);
  const metrics = await readMetrics(metricsUrl);
  assert.equal(metrics[`tare_provider_quoting{market="${symbol}"}`], 0);
  assert.equal((await fetch(`${metricsUrl}/ready`)).status, 503);

  move("100", "100.1");
  await shows(...UNHEDGED);
  await waitFor(async () => (await fetch(`${metricsUrl}/ready`)).ok);
  await stop();
  await shows("", "");
});

test("a quiet book stays quoted, and a dead stream is dropped and connected anew", async (t) => {
  const { binance, settings, start, shows, move } = await begin(t, {
    staleMs: 500,
  });
  const { says } = await start(settings);

  await waitFor(() => binance.snapshots > 4);
  await shows(...UNHEDGED);

  binance.forgetSubscriptions();
  move("101", "101.1");
  await says(/A stream has died/);
  await shows("2 at 100.86", "2 at 101.24");

  binance.forgetSubscriptions();
  move("102", "102.1");
  await says(/Binance: Its book is stale/);
  await shows("", "");
});

test("quotes lapse when Tare hears no more of their provider", async (t) => {
  const { settings, start, shows } = await begin(t);
  const { link, tare } = await linkToTare(t, settings);
  await start({ ...settings, tare, ttlMs: 1000 });
  await shows(...UNHEDGED);

  link.silence();
  await shows("", "");
});

test("a book in another currency follows the rate, and a venue that is down stops nothing", async (t) => {
  const { coin, binance, settingsFor, start, shows, move } = await begin(t);
  const link = await startBadLink(exchange.url);
  t.after(link.stop);
  link.cut();
  move("200", "200.2", `${coin}/USDC`);
  move("0.5", "0.5001", "USDC/USDT");

  const { says } = await start(
    settingsFor(
      {
        Binance: binance.settings,
        Down: { exchange: "tare", ccxt: { url: link.url } },
      },
      { venues: { Binance: `${coin}/USDC`, Down: `${coin}/USDT` } },
    ),
  );
  await shows("2 at 99.87", "2 at 100.26");
  await says(/Down is dropped/);

  move("0.6", "0.5", "USDC/USDT");
  await says(/It has no rate from USDC\/USDT/);
  await shows("", "");
});

test("the inventory limit holds against a rush of orders, and across a restart", async (t) => {
  const market = { maxInventory: "4" };
  const { settings, start, shows, trade, readBook, readInventory } =
    await begin(t, { market });
  const first = await start(settings);
  await shows(...UNHEDGED);

  await waitFor(async () => {
    await Promise.allSettled([1, 2, 3].map(() => trade("sell", "2")));
    return (await readInventory()) > 3.8;
  });
  await first.stop();
  await shows("", "");

  await start(settings);
  await waitFor(async () => (await readBook())[1]);
  assert.deepEqual(await readBook(), ["", "2 at 100.14"]);
  assert.ok((await readInventory()) <= 4);
});

test("a provider with no coins still bids what its USDT covers, and offers coins once it has them", async (t) => {
  const { coin, user, settings, start, shows } = await begin(t, {
    funds: { USDT: "150" },
  });
  await start(settings);
  await shows("1.501 at 99.87", "");

  await fund(exchange, user, { [coin]: "0.7" });
  await shows("1.501 at 99.87", "0.7 at 100.24");
});
