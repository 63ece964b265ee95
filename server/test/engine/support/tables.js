const OPEN_STATUSES = ["new", "triggered", "partially_filled"];
const always = () => true;

/** For each table that an engine is rebuilt from: its key, and which of its rows are live. */
const LIVE_ROWS = Object.entries({
  settings: ["name", always],
  checkpoints: ["name", always],
  instruments: ["symbol", always],
  marketPrices: ["symbol", always],
  traders: ["userId", (row) => row.closedAt === null],
  stakeChanges: ["id", (row) => row.kind === "unstake" && !row.releasedAt],
  subaccounts: ["id", (row) => row.deletedAt === null],
  positions: ["id", (row) => row.status === "open"],
  orders: ["id", (row) => OPEN_STATUSES.includes(row.status)],
  withdrawals: ["id", (row) => ["pending", "processing"].includes(row.status)],
});

const NOTHING = { available: 0n, locked: 0n };

/** The live rows of the database, each table a Map, made from nothing but the records that an engine gives out. */
export class Tables {
  nextId = 1000;

  /** By asset, then account. */
  balances = new Map();

  constructor() {
    for (const [table] of LIVE_ROWS) this[table] = new Map();
  }

  store({ nextId, records }) {
    this.nextId = nextId;

    for (const [table, [key, isLive]] of LIVE_ROWS) {
      for (const row of records[table]) {
        if (isLive(row)) this[table].set(row[key], row);
        else this[table].delete(row[key]);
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

  snapshot() {
    const snapshot = { nextId: this.nextId, balances: this.allBalances() };

    for (const [table, [key]] of LIVE_ROWS) {
      snapshot[table] = [...this[table].values()].sort((a, b) =>
        a[key] < b[key] ? -1 : 1,
      );
    }

    return snapshot;
  }
}
