import assert from "node:assert/strict";
import { test } from "node:test";
import { begin, exchange } from "./scene.js";

test("a dry run logs what it would send, and sends nothing", async (t) => {
  const { settings, start, readBook } = await begin(t, { hasKeys: true });
  const { says } = await start(settings, { isDryRun: true });

  await says(/"bids":\[\["99.77","2"\]\].*Dry run: quote/);
  await says(/"100.05".*\["Binance"\].*Dry run: index/);
  assert.deepEqual(await readBook(), ["", ""]);
});

test("a second copy is refused, and the first fails when it loses its lock", async (t) => {
  const { settings, start } = await begin(t);
  const { failure } = await start(settings);

  await assert.rejects(start(settings), /Another tare-provider is running/);
  await exchange.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE application_name = 'tare-provider' AND datname = current_database()`,
  );
  await assert.rejects(failure, /The database failed/);
});

test("settings that Tare or a venue cannot honour stop the start", async (t) => {
  const { binance, user, settings, settingsFor, start } = await begin(t);
  const { id: keyId, secret } = await exchange.createApiKey(user);
  const halfKeyed = { ...binance.settings, keys: { apiKey: "only-this" } };

  for (const [changes, reason] of [
    [{ tare: { ...settings.tare, keyId, secret } }, /needs the scope quote/],
    [{ tare: { ...settings.tare, secret } }, /invalid_credentials/],
    [
      { markets: { SPOT_NONE_USDT: {} } },
      /SPOT_NONE_USDT: Tare does not list it/,
    ],
    [{ venues: { Binance: halfKeyed } }, /venues.Binance: .*"secret"/],
    [
      settingsFor(settings.venues, { venues: { Binance: "SOL/EUR" } }),
      /venues.Binance: SOL\/EUR is not listed/,
    ],
  ])
    await assert.rejects(start({ ...settings, ...changes }), reason);
});
