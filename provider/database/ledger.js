import { EventEmitter } from "node:events";
import { formatUnits, parseUnits } from "@tare/rules";
import { connectAlone } from "./connection.js";

const ADD_TO_INVENTORIES = `
  INSERT INTO provider.inventories AS held SELECT $1, * FROM unnest($2::text[], $3::numeric[])
  ON CONFLICT (account, symbol) DO UPDATE SET amount = held.amount + excluded.amount`;

const signed = (side, quantity) => (side === "buy" ? quantity : -quantity);

const toHedge = (row) => ({
  id: row.id,
  symbol: row.symbol,
  venue: row.venue,
  venueSymbol: row.venue_symbol,
  side: row.side,
  quantity: parseUnits(row.quantity),
  contractSize: parseUnits(row.contract_size),
  createdAtMs: row.created_at.getTime(),
  orderId: row.order_id,
});

/** For a dry run, and for a provider that only publishes the index. */
export const EMPTY_LEDGER = {
  failure: new Promise(() => {}),
  inventoryOf: () => 0n,
  hedgingOf: () => 0n,
  hedgeOf() {},
  openHedges: () => [],
  onChange() {},
  close() {},
};

/** A first start counts from the newest fill on. */
async function load({ rows }, { name: account, lastFill }) {
  await rows(
    "INSERT INTO provider.accounts VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [account, lastFill?.id ?? 0, lastFill?.ts ?? new Date(0)],
  );

  const select = (table, condition = "true") =>
    rows(
      `SELECT * FROM provider.${table} WHERE account = $1 AND ${condition}`,
      [account],
    );
  const [counted] = await select("accounts");
  const inventories = await select("inventories");
  const hedges = await select("hedges", "filled IS NULL");

  return {
    lastFill: { id: counted.last_fill_id, ts: counted.last_fill_at },
    hedges: new Map(hedges.map((row) => [row.symbol, toHedge(row)])),
    inventories: new Map(
      inventories.map(({ symbol, amount }) => [symbol, parseUnits(amount)]),
    ),
  };
}

/** A subaccount's inventory and open hedge in each market. An inventory changes in one statement with its cause. */
export async function openLedger({ databaseUrl }, identity) {
  const account = identity.name;
  const db = await connectAlone(databaseUrl, account);
  const state = await load(db, identity);
  const { hedges, inventories } = state;
  const changes = new EventEmitter();

  const inventoryOf = (symbol) => inventories.get(symbol) ?? 0n;

  const additionOf = (amounts) => [
    account,
    [...amounts.keys()],
    [...amounts.values()].map(formatUnits),
  ];

  function add(amounts) {
    for (const [symbol, amount] of amounts) {
      inventories.set(symbol, inventoryOf(symbol) + amount);
      changes.emit(symbol);
    }
  }

  return {
    failure: db.failure,
    close: db.close,
    inventoryOf,
    hedgeOf: (symbol) => hedges.get(symbol),
    openHedges: () => [...hedges.values()],
    lastFillAtMs: () => new Date(state.lastFill.ts).getTime(),
    onChange: (symbol, listener) => changes.on(symbol, listener),

    /** What the open hedge adds to the inventory if it fills whole. */
    hedgingOf(symbol) {
      const hedge = hedges.get(symbol);

      return hedge ? signed(hedge.side, hedge.quantity) : 0n;
    },

    /** Quotes heed them at once. If they never reach the disk, the next start reads them from Tare again. */
    addFills(fills) {
      const news = fills
        .filter(({ id }) => Number(id) > Number(state.lastFill.id))
        .sort((one, other) => one.id - other.id);
      if (news.length === 0) return;

      const amounts = new Map();
      for (const { symbol, side, qty } of news) {
        const earlier = amounts.get(symbol) ?? 0n;
        amounts.set(symbol, earlier + signed(side, parseUnits(qty)));
      }

      state.lastFill = news.at(-1);
      db.enqueue(
        `WITH counted AS (UPDATE provider.accounts SET last_fill_id = $4, last_fill_at = $5 WHERE account = $1)
         ${ADD_TO_INVENTORIES}`,
        [...additionOf(amounts), state.lastFill.id, state.lastFill.ts],
      );
      add(amounts);
    },

    async beginHedge(plan) {
      const hedge = { createdAtMs: Date.now(), ...plan };

      await db.rows(
        "INSERT INTO provider.hedges VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        [
          hedge.id,
          account,
          hedge.symbol,
          hedge.venue,
          hedge.venueSymbol,
          hedge.side,
          formatUnits(hedge.quantity),
          formatUnits(hedge.contractSize),
          hedge.price,
          new Date(hedge.createdAtMs),
        ],
      );
      hedges.set(hedge.symbol, hedge);
      return hedge;
    },

    async nameHedge(hedge, orderId) {
      await db.rows("UPDATE provider.hedges SET order_id = $2 WHERE id = $1", [
        hedge.id,
        orderId,
      ]);
      hedge.orderId = orderId;
    },

    async endHedge(hedge, filled, orderId = hedge.orderId) {
      const amounts = new Map([[hedge.symbol, signed(hedge.side, filled)]]);

      await db.rows(
        `WITH ended AS (UPDATE provider.hedges SET filled = $5, order_id = $6 WHERE id = $4)
         ${ADD_TO_INVENTORIES}`,
        [...additionOf(amounts), hedge.id, formatUnits(filled), orderId],
      );
      hedges.delete(hedge.symbol);
      add(amounts);
    },

    async areKnownHedges(venue, orderIds) {
      const known = await db.rows(
        "SELECT DISTINCT order_id FROM provider.hedges WHERE account = $1 AND venue = $2 AND order_id = ANY($3)",
        [account, venue, orderIds],
      );
      return known.length === new Set(orderIds).size;
    },

    /** Up to when the inventory is sure to include all that was traded at the venues. */
    async accountedUntilMs(symbol) {
      const [{ until }] = await db.rows(
        `SELECT greatest(
           created_at,
           (SELECT set_at FROM provider.inventories WHERE (account, symbol) = ($1, $2)),
           (SELECT max(created_at) FROM provider.hedges WHERE (account, symbol) = ($1, $2))
         ) AS until FROM provider.accounts WHERE account = $1`,
        [account, symbol],
      );
      return until.getTime();
    },

    async setInventory(symbol, amount) {
      if (hedges.has(symbol))
        throw new Error(`First settle the hedge ${hedges.get(symbol).id}.`);

      await db.rows(
        `INSERT INTO provider.inventories VALUES ($1, $2, $3, now())
         ON CONFLICT (account, symbol) DO UPDATE SET amount = excluded.amount, set_at = excluded.set_at`,
        [account, symbol, formatUnits(amount)],
      );
      inventories.set(symbol, amount);
    },
  };
}
