import { COLLATERAL } from "@tare/rules";
import { OrderList } from "./order-list.js";

class Balance {
  available = 0n;
  locked = 0n;

  /** Held for provider quotes. They are not stored, so the record counts this as available. */
  quoted = 0n;
  changed = false;

  constructor(account, asset) {
    this.account = account;
    this.asset = asset;
  }

  toRecord() {
    return {
      accountId: this.account.id,
      userId: this.account.customerId,
      asset: this.asset,
      available: this.available + this.quoted,
      locked: this.locked,
    };
  }
}

/** Anything that the ledger can pay: a subaccount, a position, a stake or a house account. */
export class Account {
  balances = new Map();

  /** The user who can spend from it. Only such accounts are kept from going below zero. */
  customerId = null;

  /** The two balances that trading needs. Reaching one through the Map misses the processor's cache three times. */
  #collateral = null;
  #lastCoin = null;

  constructor(id) {
    this.id = id;
  }

  balanceOf(asset) {
    if (asset === COLLATERAL) return (this.#collateral ??= this.#lookUp(asset));
    if (this.#lastCoin?.asset !== asset) this.#lastCoin = this.#lookUp(asset);

    return this.#lastCoin;
  }

  #lookUp(asset) {
    let balance = this.balances.get(asset);

    if (balance === undefined) {
      balance = new Balance(this, asset);
      this.balances.set(asset, balance);
    }

    return balance;
  }
}

export class Subaccount extends Account {
  /** Resting orders and waiting stops. */
  orders = new OrderList();

  /** Both by market. */
  positions = new Map();
  ladders = new Map();

  /** By market, `{ buy, sell }`: the quantities of its orders that can add to a position. */
  ordered = new Map();

  deletedAt = null;
  changed = false;

  constructor(trader, { id, name, isMain, createdAt }) {
    super(id);
    this.trader = trader;
    this.customerId = trader.userId;
    this.name = name;
    this.isMain = isMain;
    this.createdAt = createdAt;
  }

  /** Its orders and the levels of its quotes. */
  openOrdersAndQuotes() {
    const levels = [...this.ladders.values()].flatMap(
      (ladder) => ladder.levels,
    );

    return [...this.orders, ...levels.filter((level) => level.isOpen)];
  }

  get table() {
    return "subaccounts";
  }

  toRecord() {
    const { id, name, isMain, createdAt, deletedAt } = this;

    return {
      id,
      userId: this.trader.userId,
      name,
      isMain,
      createdAt,
      deletedAt,
    };
  }
}
