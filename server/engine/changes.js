const noRecords = () => ({
  settings: [],
  compliance: [],
  instruments: [],
  marketPrices: [],
  marketRisks: [],
  positionCaps: [],
  insuranceDays: [],
  fundings: [],
  traders: [],
  subaccounts: [],
  personalLimits: [],
  closedResults: [],
  balances: [],
  ledger: [],
  ledgerPrices: [],
  dayPrices: [],
  positionCharges: [],
  orders: [],
  cancelTimers: [],
  trailingPeaks: [],
  pendingPrices: [],
  fills: [],
  conversions: [],
  positions: [],
  liquidations: [],
  deposits: [],
  withdrawals: [],
  transfers: [],
  stakeChanges: [],
  rewards: [],
  checkpoints: [],
  notices: [],
});

function takeOrder(order) {
  const record = order.answer ?? order.toRecord();
  order.changed = false;
  order.answer = null;

  return record;
}

function takeBalance(balance) {
  balance.changed = false;

  return balance.toRecord();
}

/**
 * The records that commands have made or changed since they were last taken, by table. Each row appears once,
 * in its last state, because one SQL statement cannot change a row twice.
 */
export class Changes {
  records = noRecords();

  #orders = [];
  #balances = [];
  #entities = [];
  #keyed = new Map();

  /** For live objects, which have a `table`, a `changed` flag and `toRecord()`. */
  touch(entity) {
    if (entity.changed) return;

    entity.changed = true;
    this.#entities.push(entity);
  }

  // Nearly every command changes an order and a balance. V8 is several times faster in code that meets objects of
  // one class only, so these two do not go through `touch`.

  touchOrder(order) {
    if (!order.changed) this.#orders.push(order);
    order.changed = true;
    order.answer = null;
  }

  touchBalance(balance) {
    if (!balance.changed) this.#balances.push(balance);
    balance.changed = true;
  }

  /** The record of an order that was just touched. It is also the one stored, unless the order changes again. */
  answerWith(order) {
    order.answer = order.toRecord();

    return order.answer;
  }

  /** For plain records that a later command may write again. */
  put(table, key, record) {
    this.#keyed.set(`${table}:${key}`, { table, record: { ...record } });
  }

  take() {
    const { records } = this;

    records.orders = this.#orders.map(takeOrder);
    records.balances = this.#balances.map(takeBalance);
    for (const entity of this.#entities) {
      entity.changed = false;
      records[entity.table].push(entity.toRecord());
    }
    for (const { table, record } of this.#keyed.values()) {
      records[table].push(record);
    }

    this.records = noRecords();
    this.#orders = [];
    this.#balances = [];
    this.#entities = [];
    this.#keyed = new Map();

    return records;
  }
}
