// What becomes of a subaccount if every market moves steadily by one rate, and each order trades at the price that
// reaches it. No time passes, so there is no funding or interest.

import { ONE, abs, max, min, multiplyDown, ratioDown } from "../decimal.js";
import { BRACKET_FIELDS, bracketStop } from "./brackets.js";
import { positionAfter, refusalOfFill, workOutFill } from "./fills.js";
import { holdAsset, holdFor, holdsBaseAsset } from "./holds.js";
import { MODES } from "./modes.js";
import { isReduceOnly, mayRest } from "./order-terms.js";
import { isRestingOrder, isStopType } from "./order-types.js";
import {
  COLLATERAL,
  closableSize,
  closingSide,
  liquidationLevel,
  unrealizedPnl,
} from "./positions.js";
import { isBeyond, isTriggeredAt, stopReference } from "./prices.js";
import { returnedBy } from "./reversal.js";
import { lossDirection, stopKind } from "./stops.js";

const total = (items, amountOf) =>
  [...items].reduce((sum, item) => sum + amountOf(item), 0n);

/**
 * `account` is `{ balances, positions, orders, tier, lossLeft? }`, with records in units, and `markets` are by symbol.
 *
 * Gives the subaccount's `worth` in USDT after the move, and the `events` on the way, each with its `move`, `price`,
 * `symbol`, `mode`, `side`, `quantity` and, if it closes anything, its `result`. An event's `kind` is `liquidation`,
 * `limit`, or that of a stop, and a stop that could not trade has a quantity of zero.
 */
export function rehearse(account, markets, rate) {
  const rehearsal = new Rehearsal(account, markets, rate);
  while (rehearsal.playNext());

  return { events: rehearsal.events, worth: rehearsal.worth };
}

class Rehearsal {
  events = [];

  #positions = new Map();
  #orders = new Set();

  /** By asset, what no order holds. */
  #free = new Map();

  /** What the daily loss limit leaves for unrealized losses, or null. */
  #lossAllowed;

  #markets;
  #rate;
  #tier;

  constructor(
    { balances, positions, orders, tier, lossLeft = null },
    markets,
    rate,
  ) {
    this.#markets = markets;
    this.#rate = rate;
    this.#tier = tier;

    for (const { asset, available, locked } of balances)
      this.#credit(asset, available + locked);
    for (const position of positions) this.#setPosition(position, position);
    for (const order of orders) {
      this.#add({
        ...order,
        remaining: order.quantity - order.filledQty,
        isStop: isStopType(order.type) && !isRestingOrder(order),
        isArmed: order.filledQty > 0n && this.#positions.has(order.symbol),
      });
    }
    this.#lossAllowed =
      lossLeft === null ? null : lossLeft + this.#unrealizedLoss(0n);
  }

  get worth() {
    const valueOf = (asset, amount) => {
      if (asset === COLLATERAL) return amount;

      const market = Object.values(this.#markets).find(
        ({ instrument }) =>
          instrument.type === "spot" && instrument.base === asset,
      );
      return market
        ? multiplyDown(amount, this.#priceAt(market.instrument, this.#rate))
        : 0n;
    };

    return (
      total(this.#free, ([asset, amount]) => valueOf(asset, amount)) +
      total(this.#orders, (order) =>
        valueOf(this.#assetOf(order), order.hold),
      ) +
      total(
        this.#positions.values(),
        (position) =>
          position.margin +
          unrealizedPnl(position, this.#priceAt(position, this.#rate)),
      )
    );
  }

  /** At one price a liquidation comes first. Says whether anything was left to happen. */
  playNext() {
    let next = null;
    for (const each of [...this.#positions.values(), ...this.#orders]) {
      if (each.due && (next === null || each.due.way < next.due.way))
        next = each;
    }

    if (next === null) return false;
    if (this.#locksAt(next.due.move)) return true;

    if (this.#orders.has(next)) this.#reach(next);
    else this.#liquidate(next);
    this.#locksAt(next.due.move);

    return true;
  }

  #priceAt({ symbol }, move) {
    const market = this.#markets[symbol];

    return multiplyDown(
      market.markPrice ?? stopReference(market, "spot") ?? 0n,
      ONE + move,
    );
  }

  /** Where the move meets a level from here on, or null if it does not. */
  #dueAt(subject, level, direction) {
    const start = this.#priceAt(subject, 0n);
    const here = this.#priceAt(subject, this.events.at(-1)?.move ?? 0n);
    const isPassed = level === null || isTriggeredAt(here, level, direction);
    const end = this.#priceAt(subject, this.#rate);
    if (start === 0n || !(isPassed || isTriggeredAt(end, level, direction)))
      return null;

    const price = isPassed ? here : level;
    const move = ratioDown(price - start, start);
    return { price, move, way: abs(move) };
  }

  #unrealizedLoss(move) {
    return total(this.#positions.values(), (position) =>
      max(0n, -unrealizedPnl(position, this.#priceAt(position, move))),
    );
  }

  #credit(asset, amount) {
    this.#free.set(asset, (this.#free.get(asset) ?? 0n) + amount);
  }

  #assetOf(order) {
    return holdAsset(order, this.#markets[order.symbol].instrument);
  }

  #positionOf({ symbol, mode }) {
    return (MODES[mode].hasPositions && this.#positions.get(symbol)) || null;
  }

  #setPosition({ symbol, mode }, figures) {
    if (figures === null) {
      this.#positions.delete(symbol);
      this.#end((order) => order.symbol === symbol && order.reduceOnly);
      for (const order of this.#orders)
        order.isArmed &&= order.symbol !== symbol;
      return;
    }

    const level = liquidationLevel(
      figures,
      this.#markets[symbol].instrument.tickSize,
    );
    const due = this.#dueAt(
      { symbol },
      level,
      lossDirection(closingSide(figures)),
    );
    this.#positions.set(symbol, { ...figures, symbol, mode, due });

    for (const order of this.#orders) {
      if (order.symbol === symbol && !order.isStop)
        order.reduceOnly = isReduceOnly(order, this.#positionOf(order));
    }
  }

  #add(order) {
    const { isStop, side, price, remaining } = order;

    order.due = isStop
      ? this.#dueAt(order, order.triggerPrice, order.triggerDirection)
      : this.#dueAt(order, price, side === "buy" ? "falling" : "rising");
    order.hold =
      isStop || order.reduceOnly || price === null
        ? 0n
        : holdFor(order, remaining, price, this.#tier);

    this.#credit(this.#assetOf(order), -order.hold);
    this.#orders.add(order);
  }

  #end(isEnding) {
    for (const order of this.#orders) {
      if (!isEnding(order)) continue;

      this.#credit(this.#assetOf(order), order.hold);
      this.#orders.delete(order);
    }
  }

  #note({ symbol, mode, due: { move, price } }, event) {
    this.events.push({ move, price, symbol, mode, result: null, ...event });
  }

  #liquidate(position) {
    const { side, size: quantity, margin } = position;

    this.#note(position, {
      kind: "liquidation",
      side,
      quantity,
      result: -margin,
    });
    this.#end((order) => this.#positionOf(order) === position);
    this.#setPosition(position, null);
    this.#realize(-margin);
  }

  #reach(order) {
    const { isStop, side, price } = order;
    const kind = isStop ? stopKind(order) : "limit";
    this.#end(
      (each) =>
        each === order || (kind === "stop_loss" && overrules(order, each)),
    );

    const isOutOfReach =
      isStop && price !== null && isBeyond(order.due.price, price, side);
    if (isOutOfReach && mayRest(order)) {
      this.#add({ ...order, isStop: false });
      return;
    }

    const fill = isOutOfReach ? null : this.#fillOf(order);
    this.#note(order, {
      kind,
      side,
      quantity: fill?.quantity ?? 0n,
      result: fill?.closed ? fill.closed.pnl - fill.closed.fee : null,
    });
    if (fill) this.#settle(order, fill);
  }

  /** Null if the engine would refuse it. */
  #fillOf(order) {
    const { isStop, side, due } = order;
    const tier = this.#tier;
    const position = this.#positionOf(order);
    const closable = closableSize(position, side);
    const funds = this.#free.get(this.#assetOf(order));
    const price = isStop ? due.price : (order.price ?? due.price);

    let quantity = isStop && order.positionId ? closable : order.remaining;
    if (isReduceOnly(order, position)) quantity = min(quantity, closable);
    else if (order.entryId) quantity = min(quantity, funds);

    const heldQuantity = quantity - min(quantity, closable);
    const hold = holdFor(order, heldQuantity, price, tier);
    if (quantity === 0n || hold > funds) return null;

    const plan = {
      ...order,
      limitPrice: price,
      remaining: quantity,
      heldQuantity,
      hold,
      position,
      tier,
    };
    const fill = workOutFill(
      plan,
      price,
      quantity,
      isStop ? tier.takerFeeRate : tier.makerFeeRate,
    );
    const market = { ...this.#markets[order.symbol], markPrice: due.price };

    return refusalOfFill(plan, fill, market) ? null : fill;
  }

  /** Says whether the daily loss limit is reached at this move. Only what closes a position then stays. */
  #locksAt(move) {
    if (
      this.#lossAllowed === null ||
      this.#unrealizedLoss(move) < this.#lossAllowed
    )
      return false;

    this.#lossAllowed = null;
    this.#end(
      (order) =>
        MODES[order.mode].hasPositions &&
        closableSize(this.#positionOf(order), order.side) === 0n,
    );
    for (const order of this.#orders)
      order.reduceOnly = MODES[order.mode].hasPositions;

    return true;
  }

  #realize(result) {
    if (this.#lossAllowed !== null) this.#lossAllowed += result;
  }

  #settle(order, fill) {
    const { base } = this.#markets[order.symbol].instrument;
    const { quantity, notional, fee, opened } = fill;

    if (MODES[order.mode].hasPositions) {
      const position = this.#positionOf(order);
      this.#credit(
        COLLATERAL,
        returnedBy(fill) - (opened ? opened.margin + opened.fee : 0n),
      );
      this.#setPosition(order, positionAfter({ ...order, position }, fill));
      this.#realize((fill.closed?.pnl ?? 0n) - fee);
      if (opened && !order.isArmed)
        this.#arm(order, { positionId: order.symbol, reduceOnly: true });
    } else if (holdsBaseAsset(order)) {
      this.#credit(base, -quantity);
      this.#credit(COLLATERAL, notional - fee);
      this.#end(({ entryId }) => entryId === (order.entryId ?? order.id));
    } else {
      const covered = [...this.#orders].find(
        ({ entryId }) => entryId === order.id,
      );
      this.#credit(base, quantity);
      this.#credit(COLLATERAL, -notional - fee);
      this.#arm(order, {
        entryId: order.id,
        remaining: quantity + (covered?.remaining ?? 0n),
      });
    }
  }

  /** Each stop takes the place of the one that had its role. */
  #arm(entry, terms) {
    const { symbol, mode } = entry;

    for (const field of BRACKET_FIELDS.filter((each) => entry[each])) {
      const stop = {
        ...bracketStop(entry, field),
        ...terms,
        symbol,
        mode,
        type: "stop",
        isStop: true,
        leverage: 1,
        price: null,
        triggerPrice: entry[field],
      };

      this.#end(
        (other) =>
          other.symbol === symbol &&
          (terms.positionId ? other.positionId : other.entryId === entry.id) &&
          stopKind(other) === stopKind(stop),
      );
      this.#add(stop);
    }
  }
}

/** Whether a stop-loss that fires ends the other order, as its entry. */
const overrules = (stopLoss, order) =>
  stopLoss.positionId
    ? order.symbol === stopLoss.symbol &&
      order.mode === stopLoss.mode &&
      order.isArmed &&
      order.stopLoss
    : Boolean(stopLoss.entryId) && order.id === stopLoss.entryId;
