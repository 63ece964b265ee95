// Serves users' results from what a run of the simulation stored, as far as it has been replayed.

import { hash } from "node:crypto";
import { openDatabase } from "../../database/pool.js";
import { performanceFeature } from "../../features/performance/index.js";
import { statementsFeature } from "../../features/statements/index.js";
import { portfolioRoutes } from "../../features/wallet/portfolio.js";
import { createLog } from "../../log.js";
import { createFirstPrices } from "../../market-data/first-prices.js";
import { presenterOf, storeRecords, TABLES } from "../../records/index.js";
import { createMigratedDatabase } from "../support/database.js";

/** The tables that results are made from, with what the simulation leaves out of their records. */
const BLANKS = {
  balances: {},
  checkpoints: {},
  dayPrices: {},
  deposits: { network: "solana", address: "ours" },
  fills: {},
  firstPrices: {},
  ledger: {},
  ledgerPrices: {},
  positionCharges: {},
  positions: {},
  subaccounts: {},
  traders: {},
  withdrawals: {},
};

const uuidOf = (name) => name && hash("md5", name);

async function storeLatest(db, name, records) {
  const { key } = TABLES[name];
  const keyOf = (record, at) => String(key.map((field) => record[field])) || at;
  const latest = new Map(records.map((row, at) => [keyOf(row, at), row]));

  const rows = [...latest.values()].map((record) => ({
    ...BLANKS[name],
    ...record,
    userId: uuidOf(record.userId),
    custodyId: String(record.id),
    outputIndex: record.id,
  }));
  await storeRecords(db, name, rows);
}

async function answer(routes, userId, path) {
  const url = new URL(path, "http://replay");
  const route = routes.find((each) => each.path === url.pathname);
  const result = await route.handler({
    caller: { userId },
    query: route.query?.parse(Object.fromEntries(url.searchParams)),
  });
  if (!route.csv) return presenterOf(route.response)(result);

  const lines = [result.columns];
  for await (const cells of result.rows) lines.push(cells);
  return lines.join("\n");
}

export async function openReplay(t) {
  const database = await createMigratedDatabase();
  const log = createLog({ LOG_LEVEL: "silent" });
  const db = openDatabase({ DATABASE_URL: database.url }, log);
  t.after(() => db.close().finally(database.drop));

  const pricesBySymbol = new Map();
  const pickFirstPrices = createFirstPrices();
  let nowMs;

  const context = {
    db,
    clock: { now: () => nowMs },
    engine: { onCommit() {} },
    markets: {
      all: () => [...pricesBySymbol.values()].map((prices) => ({ prices })),
      prices: (symbol) => pricesBySymbol.get(symbol),
    },
  };
  const routes = [
    ...portfolioRoutes(context),
    ...performanceFeature(context).routes,
    ...statementsFeature(context).routes,
  ];

  return {
    db,
    clientOf: (userId) => ({ get: (path) => answer(routes, userId, path) }),

    /** Takes `[changes, timeMs]` for each command. */
    async store(commits) {
      const batches = commits.map(([{ records, prices }, timeMs]) => {
        nowMs = timeMs;
        for (const each of prices) pricesBySymbol.set(each.symbol, each);

        return { ...records, firstPrices: pickFirstPrices(prices, timeMs) };
      });

      for (const name in BLANKS) {
        const records = batches.flatMap((batch) => batch[name]);
        await storeLatest(db, name, records);
      }
      const [{ nextId }] = commits.at(-1);
      await db.query("UPDATE engine_state SET next_id = $1", [nextId]);
    },
  };
}
