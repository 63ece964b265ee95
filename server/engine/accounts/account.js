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

const NO_OTHERS = [];

/** What a subaccount has in one market, as far as it counts towards its owner's position cap. */
class Holding {
  position = null;

  /** The quantities of its orders that can add to a position. */
  buy = 0n;
  sell = 0n;

  /** Those of its owner's other subaccounts. */
  others = NO_OTHERS;

  constructor(market) {
    this.market = market;
  }
}

export class Subaccount extends Account {
  /** Resting orders and waiting stops. */
  orders = new OrderList();

  /** Both by market. */
  positions = new Map();
  ladders = new Map();

  #holdings = new Map();
  #lastHolding = null;

  /** Null unless its owner has set any. */
  limits = null;

  /** Null unless its dead man's switch is armed. */
  cancelTimer = null;

  /** The `{ day, result }` of the last day on which one of its positions ended. */
  closedResult = null;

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

  /** Each order asks several times, so the last answer is kept. */
  holdingIn(market) {
    if (this.#lastHolding?.market !== market)
      this.#lastHolding =
        this.#holdings.get(market) ?? this.#addHolding(market);

    return this.#lastHolding;
  }

  #addHolding(market) {
    const holding = new Holding(market);
    this.#holdings.set(market, holding);

    const all = this.trader.subaccounts.flatMap(
      (each) => each.#holdings.get(market) ?? [],
    );
    if (all.length > 1) {
      for (const each of all)
        each.others = all.filter((other) => other !== each);
    }

    return holding;
  }

  setPosition(market, position) {
    this.holdingIn(market).position = position;
    if (position) this.positions.set(market, position);
    else this.positions.delete(market);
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
