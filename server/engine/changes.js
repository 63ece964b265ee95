const noRecords = () => ({
  settings: [],
  instruments: [],
  marketPrices: [],
  fundings: [],
  traders: [],
  subaccounts: [],
  balances: [],
  ledger: [],
  orders: [],
  fills: [],
  positions: [],
  liquidations: [],
  deposits: [],
  withdrawals: [],
  transfers: [],
  stakeChanges: [],
  rewards: [],
  cursors: [],
  notices: [],
});

/**
 * The records that commands have made or changed since they were last taken, by table. Each row appears once,
 * in its last state, because one SQL statement cannot change a row twice.
 */
export class Changes {
  records = noRecords();

  #entities = [];
  #keyed = new Map();

  /** For live objects, which have a `table`, a `changed` flag and `toRecord()`. */
  touch(entity) {
    if (entity.changed) return;

    entity.changed = true;
    this.#entities.push(entity);
  }

  /** For plain records that a later command may write again. */
  put(table, key, record) {
    this.#keyed.set(`${table}:${key}`, { table, record: { ...record } });
  }

  take() {
    const { records } = this;

    for (const entity of this.#entities) {
      entity.changed = false;
      records[entity.table].push(entity.toRecord());
    }
    for (const { table, record } of this.#keyed.values()) {
      records[table].push(record);
    }

    this.records = noRecords();
    this.#entities = [];
    this.#keyed.clear();

    return records;
  }
}
