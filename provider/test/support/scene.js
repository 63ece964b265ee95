import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { startExchange, waitFor } from "../../../server/test/support/index.js";
import { supervise } from "../../../server/test/support/processes.js";
import {
  fund,
  listMarket,
  place,
} from "../../../server/test/support/trading.js";
import { startProvider } from "../../provider.js";

export const CLI_PATH = path.join(import.meta.dirname, "../../cli.js");

export function saveSettings(settings) {
  const file = path.join(temporaryFolder("provider"), "provider.json");

  writeFileSync(file, JSON.stringify(settings));
  return file;
}

/** `tare-provider serve`, in a process of its own. */
export const serveProvider = (t, settings, env = {}) =>
  supervise(t, {
    program: process.execPath,
    options: [CLI_PATH, "serve", "--config", saveSettings(settings)],
    env,
    startedLine: "Provider started",
  });

/** Waits until `read()` gives that, and shows the difference if it never does. */
export async function eventually(read, expected) {
  await waitFor(async () => isDeepStrictEqual(await read(), expected)).catch(
    async () => assert.deepEqual(await read(), expected),
  );
}

/** The Tare that is quoted on, with the real time. Each `scene(t)` has a new provider in a market of its own. */
export async function openHome() {
  const exchange = await startExchange({ now: new Date().toISOString() });
  exchange.clock.now = Date.now;

  const customer = await exchange.addUser();
  let coinCount = 0;

  async function scene(
    t,
    { coin = `C${++coinCount}`, mode = "spot", funds } = {},
  ) {
    const symbol = `${mode.toUpperCase()}_${coin}_USDT`;
    await listMarket(exchange, symbol, { maxLeverage: 5 });

    const user = await exchange.addUser({ twoFactor: true });
    const key = await exchange.createApiKey(user, {
      scopes: ["read"],
      grant: ["quote", "index"],
    });
    const plenty = { USDT: "100000", [coin]: "1000" };
    await fund(exchange, user, funds ?? plenty);
    await fund(exchange, customer, plenty);

    async function readBook() {
      const { bids, asks } = await exchange.api.get(`/book/${symbol}`);

      return [bids, asks].map((levels) =>
        levels.map(([price, size]) => `${size} at ${price}`).join(", "),
      );
    }

    const settingsFor = (venues, market) => ({
      tare: { url: exchange.url, keyId: key.id, secret: key.secret },
      databaseUrl: exchange.environment.DATABASE_URL,
      metricsPort: 0,
      ttlMs: 60_000,
      venues,
      markets: {
        [symbol]: {
          markup: "0.1%",
          sizes: ["2"],
          maxInventory: "10",
          ...market,
        },
      },
    });

    /** A provider in this process. */
    async function start(settings, options) {
      const lines = [];
      const provider = await startProvider(settings, {
        logDestination: { write: (line) => lines.push(line) },
        ...options,
      });
      t.after(provider.stop);

      const output = () => lines.join("");
      const says = (pattern) =>
        waitFor(() => pattern.test(output())).catch(() =>
          assert.match(output(), pattern),
        );
      return { ...provider, output, says };
    }

    return {
      coin,
      symbol,
      user,
      key,
      settingsFor,
      start,
      readBook,
      shows: (bids, asks) => eventually(readBook, [bids, asks]),

      /** The customer's order. */
      trade: (side, quantity, price) =>
        place(customer, side, quantity, price, { mode, symbol }),

      async readInventory() {
        const row = await exchange.db.row(
          "SELECT trim_scale(amount)::text AS coins FROM provider.inventories WHERE symbol = $1",
          [symbol],
        );
        return row?.coins;
      },
    };
  }

  return { exchange, scene };
}
