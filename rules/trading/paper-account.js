import { ONE, abs, max, multiplyDown, ratioDown } from "../decimal.js";
import { holdAsset, holdFor } from "./holds.js";
import { MODES } from "./modes.js";
import { isReduceOnly } from "./order-terms.js";
import { isRestingOrder, isStopType } from "./order-types.js";
import {
  COLLATERAL,
  closingSide,
  liquidationLevel,
  unrealizedPnl,
} from "./positions.js";
import { isTriggeredAt, stopReference } from "./prices.js";
import { lossDirection } from "./stops.js";

const total = (items, amountOf) =>
  [...items].reduce((sum, item) => sum + amountOf(item), 0n);

/**
 * A copy of a subaccount, on the way through a move of every market by `rate`. Each position and order has `due`: the
 * `price` and `move` at which it will be reached, or null.
 */
export class PaperAccount {
  /** How far the markets have moved so far. */
  move = 0n;

  /** By symbol. */
  positions = new Map();
  orders = new Set();

  /** By asset, what no order holds. */
  #free = new Map();
  #markets;
  #rate;

  constructor({ balances, positions, orders, tier }, markets, rate) {
    this.#markets = markets;
    this.#rate = rate;
    this.tier = tier;

    for (const { asset, available, locked } of balances)
      this.credit(asset, available + locked);
    for (const position of positions) this.setPosition(position, position);
    for (const order of orders) {
      this.add({
        ...order,
        remaining: order.quantity - order.filledQty,
        isStop: isStopType(order.type) && !isRestingOrder(order),
        isArmed: order.filledQty > 0n && this.positions.has(order.symbol),
      });
    }
  }

  /** In USDT, at the end of the move. */
  get worth() {
    const prices = { [COLLATERAL]: ONE };
    for (const { instrument } of Object.values(this.#markets)) {
      if (instrument.type === "spot")
        prices[instrument.base] = this.#priceAt(instrument, this.#rate);
    }
    const valueOf = (asset, amount) =>
      multiplyDown(amount, prices[asset] ?? 0n);

    return (
      total(this.#free, ([asset, amount]) => valueOf(asset, amount)) +
      total(this.orders, (order) => valueOf(this.#assetOf(order), order.hold)) +
      total(
        this.positions.values(),
        (position) => position.margin + this.#pnlAt(position, this.#rate),
      )
    );
  }

  /** What the move reaches next, or null. At one price a position comes before an order. */
  get next() {
    let next = null;

    for (const each of [...this.positions.values(), ...this.orders]) {
      if (each.due && !(next?.due.way <= each.due.way)) next = each;
    }

    return next;
  }

  unrealizedLossAt(move) {
    return total(this.positions.values(), (position) =>
      max(0n, -this.#pnlAt(position, move)),
    );
  }

  instrumentOf({ symbol }) {
    return this.#markets[symbol].instrument;
  }

  positionOf({ symbol, mode }) {
    return (MODES[mode].hasPositions && this.positions.get(symbol)) || null;
  }

  fundsFor(order) {
    return this.#free.get(this.#assetOf(order));
  }

  credit(asset, amount) {
    this.#free.set(asset, (this.#free.get(asset) ?? 0n) + amount);
  }

  /** Null ends it. */
  setPosition({ symbol, mode }, figures) {
    const hadOne = this.positions.delete(symbol);

    if (figures !== null) {
      const level = liquidationLevel(
        figures,
        this.instrumentOf({ symbol }).tickSize,
      );
      const due = this.#dueAt(
        { symbol },
        level,
        lossDirection(closingSide(figures)),
      );
      this.positions.set(symbol, { ...figures, symbol, mode, due });
      if (hadOne) return;
    }

    for (const order of this.orders) {
      if (order.symbol !== symbol) continue;

      order.isArmed = false;
      if (figures === null && order.reduceOnly) this.end(order);
      else if (!order.isStop)
        order.reduceOnly = isReduceOnly(order, this.positionOf(order));
    }
  }

  add(order) {
    const { isStop, side, price, remaining, reduceOnly } = order;

    order.due = isStop
      ? this.#dueAt(order, order.triggerPrice, order.triggerDirection)
      : this.#dueAt(order, price, side === "buy" ? "falling" : "rising");
    order.hold =
      isStop || reduceOnly || price === null
        ? 0n
        : holdFor(order, remaining, price, this.tier);

    this.credit(this.#assetOf(order), -order.hold);
    this.orders.add(order);
  }

  end(order) {
    this.credit(this.#assetOf(order), order.hold);
    this.orders.delete(order);
  }

  endWhere(isEnding) {
    for (const order of this.orders) if (isEnding(order)) this.end(order);
  }

  #assetOf(order) {
    return holdAsset(order, this.instrumentOf(order));
  }

  #priceAt({ symbol }, move) {
    const market = this.#markets[symbol];
    const start = market.markPrice ?? stopReference(market, "spot") ?? 0n;

    return multiplyDown(start, ONE + move);
  }

  #pnlAt(position, move) {
    return unrealizedPnl(position, this.#priceAt(position, move));
  }

  #dueAt(subject, level, direction) {
    const [start, here, end] = [0n, this.move, this.#rate].map((move) =>
      this.#priceAt(subject, move),
    );
    const isPassed = level === null || isTriggeredAt(here, level, direction);
    if (start === 0n || !(isPassed || isTriggeredAt(end, level, direction)))
      return null;

    const price = isPassed ? here : level;
    const move = ratioDown(price - start, start);
    return { price, move, way: Number(abs(move)) };
  }
}
