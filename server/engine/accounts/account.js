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

/**
 * Anything that the ledger can pay: a subaccount, a position, a stake or a house account.
 *
 * A full garbage collection visits every object of every user, and an empty Map is two of them and 184 bytes. So
 * accounts make their collections only when they need them.
 */
export class Account {
  /** The user who can spend from it. Only such accounts are kept from going below zero. */
  customerId = null;

  #collateral = null;
  #coins = null;

  /** Reaching a balance through the Map misses the processor's cache three times. */
  #lastCoin = null;

  constructor(id) {
    this.id = id;
  }

  get balances() {
    const coins = [...(this.#coins?.values() ?? [])];

    return this.#collateral ? [this.#collateral, ...coins] : coins;
  }

  /** Null for an asset that it never had. */
  findBalance(asset) {
    if (asset === COLLATERAL) return this.#collateral;
    if (this.#lastCoin?.asset !== asset)
      this.#lastCoin = this.#coins?.get(asset) ?? null;

    return this.#lastCoin;
  }

  balanceOf(asset) {
    return this.findBalance(asset) ?? this.#addBalance(asset);
  }

  #addBalance(asset) {
    const balance = new Balance(this, asset);

    if (asset === COLLATERAL) this.#collateral = balance;
    else (this.#coins ??= new Map()).set(asset, balance);

    return balance;
  }
}

/** Shared by the lists that are replaced, never changed. */
const NONE = [];

/** What a subaccount has in one market, as far as it counts towards its owner's position cap. */
class Holding {
  position = null;

  /** The quantities of its orders that can add to a position. */
  buy = 0n;
  sell = 0n;

  /** Those of its owner's other subaccounts. */
  others = NONE;

  constructor(market) {
    this.market = market;
  }
}

export class Subaccount extends Account {
  /** Resting orders and waiting stops. */
  orders = new OrderList();

  /** At most one of each in a market. */
  positions = NONE;
  ladders = NONE;

  #holdings = null;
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
        this.#holdings?.get(market) ?? this.#addHolding(market);

    return this.#lastHolding;
  }

  #addHolding(market) {
    const holding = new Holding(market);
    (this.#holdings ??= new Map()).set(market, holding);

    const all = this.trader.subaccounts.flatMap(
      (each) => each.#holdings?.get(market) ?? [],
    );
    if (all.length > 1) {
      for (const each of all)
        each.others = all.filter((other) => other !== each);
    }

    return holding;
  }

  hasPositionIn(market) {
    return this.positions.some((position) => position.market === market);
  }

  addPosition(position) {
    this.holdingIn(position.market).position = position;
    this.positions = this.positions.concat([position]);
  }

  removePosition(position) {
    this.holdingIn(position.market).position = null;
    this.positions = this.positions.filter((other) => other !== position);
  }

  /** Its orders and the levels of its quotes. */
  openOrdersAndQuotes() {
    const levels = this.ladders.flatMap((ladder) => ladder.levels);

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
