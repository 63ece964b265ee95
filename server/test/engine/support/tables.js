import { LIVE_TABLES } from "./described-rows.js";

const KEYED_TABLES = LIVE_TABLES.filter(({ name }) => name !== "balances");
const NOTHING = { available: 0n, locked: 0n };

/** The live rows of the database, each table a Map, made from nothing but the records that an engine gives out. */
export class Tables {
  nextId = 1000;

  /** By asset, then account. */
  balances = new Map();

  constructor() {
    for (const { name } of KEYED_TABLES) this[name] = new Map();
  }

  store({ nextId, records }) {
    this.nextId = nextId;

    for (const { name, keyOf, isLive } of KEYED_TABLES) {
      for (const row of records[name] ?? []) {
        if (isLive(row)) this[name].set(keyOf(row), row);
        else this[name].delete(keyOf(row));
      }
    }

    for (const row of records.balances) {
      if (!this.balances.has(row.asset))
        this.balances.set(row.asset, new Map());
      const ofAsset = this.balances.get(row.asset);

      if (row.available === 0n && row.locked === 0n)
        ofAsset.delete(row.accountId);
      else ofAsset.set(row.accountId, row);
    }
  }

  balance(accountId, asset) {
    return this.balances.get(asset)?.get(accountId) ?? NOTHING;
  }

  total(accountId, asset) {
    const { available, locked } = this.balance(accountId, asset);

    return available + locked;
  }

  allBalances() {
    const rows = [];
    for (const ofAsset of this.balances.values())
      rows.push(...ofAsset.values());

    return rows;
  }

  /**
   * What the sequencer would load. A field that its table does not describe is lost. Snapshots that are given one
   * `rowsByRecord` share the rows that have not changed, which is faster.
   */
  snapshot(rowsByRecord = new Map()) {
    const snapshot = { nextId: this.nextId };

    for (const { name, inKeyOrder, reload } of LIVE_TABLES) {
      const records =
        name === "balances" ? this.allBalances() : [...this[name].values()];

      snapshot[name] = records.sort(inKeyOrder).map((record) => {
        if (!rowsByRecord.has(record)) rowsByRecord.set(record, reload(record));

        return rowsByRecord.get(record);
      });
    }

    return snapshot;
  }
}
