import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { readSettingsFile } from "@tare/settings";
import { temporaryFolder } from "../../dev/support/temporary-folder.js";
import { readConfig } from "../config.js";

const MARKET = { markup: "0.1%", sizes: ["0.5"], maxInventory: "1500" };
const SETTINGS = {
  tare: { url: "http://127.0.0.1:1", keyId: "key", secret: "hush" },
  databaseUrl: "postgres://127.0.0.1/tare",
  venues: { North: { exchange: "tare" } },
  markets: { SPOT_SOL_USDT: MARKET },
};

function readSaved(bytes, environment = {}) {
  const file = path.join(temporaryFolder("settings"), "provider.json");

  writeFileSync(file, bytes);
  return readSettingsFile(file, environment);
}

test("the file means the same however an editor saved it", () => {
  const text = JSON.stringify(SETTINGS, null, 2);
  const utf16 = () => Buffer.from(`\uFEFF${text}`, "utf16le");

  for (const saved of [
    `\uFEFF${text.replaceAll("\n", "\r\n")}\r\n`,
    utf16(),
    utf16().swap16(),
    text.replaceAll("  ", "\u00a0\u00a0"),
    `// North only\n${text.replace(/\n}$/, ", /* for now */\n}")}`,
    text.replace("hush", "$SECRET"),
    text.replace("hush", "${SECRET}"),
  ])
    assert.deepEqual(readSaved(saved, { SECRET: "hush\n" }), SETTINGS);
});

test("a broken file is refused by its line, without quoting it", () => {
  assert.throws(
    () => readSaved('{\n"a": hush\n}'),
    /json is not JSON: see line 2\.$/,
  );
  assert.throws(() => readSaved(""), /is not JSON/);
  assert.throws(
    () => readSaved('{"a": 1,\n"a": 2}'),
    /sets a a second time on line 2/,
  );
  assert.throws(
    () => readSaved('{"a": "$B"}'),
    /takes a from B, which is not set/,
  );
});

test("amounts and names are read as people type them", () => {
  const typed = {
    ...SETTINGS,
    venues: { North: { exchange: " Tare" } },
    markets: {
      spot_sol_usdt: { markup: "0,1 %", sizes: [0.5], maxInventory: "1 500" },
    },
  };

  assert.deepEqual(readConfig(typed), readConfig(SETTINGS));
});

test("each mistake is named", () => {
  const inMarket = (changes) => ({
    markets: { SPOT_SOL_USDT: { ...MARKET, ...changes } },
  });

  for (const [changes, reason] of [
    [inMarket({ markup: 0.1 }), /SPOT_SOL_USDT.markup: must be a percent/],
    [inMarket({ markup: "0%" }), /markup: must be above zero/],
    [inMarket({ maxInventory: "1,500" }), /could mean 1.5 or 1500/],
    [inMarket({ maxInventory: undefined }), /maxInventory: is not set/],
    [inMarket({ sizes: ["1", "-2"] }), /sizes.1: must be above zero/],
    [inMarket({ sizes: "1" }), /sizes: must list 1 to 20 amounts/],
    [inMarket({ markpu: "1%" }), /markpu/],
    [inMarket({ leverage: 2 }), /leverage: is only for perpetuals/],
    [inMarket({ minVenues: 2 }), /needs at least 2 of the venues/],
    [inMarket({ venues: { South: "SOL/USD" } }), /South: is none of North/],
    [{ markets: { "SOL/USDT": MARKET } }, /must be named like SPOT_ETH_USDT/],
    [{ venues: {} }, /venues: must name 1 to 10/],
    [
      { venues: { North: { exchange: "constructor" } } },
      /North.exchange: must be/,
    ],
    [{ venues: { "<b>": { exchange: "tare" } } }, /needs a name of/],
    [
      { venues: { North: { exchange: "okx" }, South: { exchange: "OKX" } } },
      /names one venue twice/,
    ],
    [{ databaseUrl: undefined }, /databaseUrl: is not set/],
    [{ tare: { ...SETTINGS.tare, url: "http://tare.example" } }, /https:\/\//],
  ])
    assert.throws(() => readConfig({ ...SETTINGS, ...changes }), reason);
});
