// The last resort: closes a perpetual that the fund holds against the positions on the other side.

import {
  ONE,
  max,
  min,
  multiplyDown,
  ratioUp,
  roundUpTo,
  unrealizedPnl,
} from "@tare/rules";
import { Heap } from "../heap.js";
import { notifyOfPosition } from "../positions/position.js";
import { payCharges } from "./carry.js";
import { bringUpToDate } from "./charging.js";
import { budgetLeft } from "./fund.js";
import { closeOffBook } from "./off-book.js";
import { bankruptcyPrice, unitLoss } from "./takeovers.js";

const RANKED_PER_STEP = 64;

/** Profit ratio × effective leverage. A position with no equity left counts as having the least possible. */
function score(position, markPrice) {
  const pnl = unrealizedPnl(position, markPrice);
  const value = multiplyDown(position.size, markPrice);
  const equity = max(1n, position.margin + pnl);

  return (pnl * value * ONE) / (max(1n, position.cost) * equity);
}

/** The fund's own positions go first. Last go those that `price` would cost more than their margin, at its expense. */
function groupOf(position, price) {
  if (position.margin + unrealizedPnl(position, price) < 0n) return 2;

  return position.isTakenOver ? 0 : 1;
}

/** The positions against one of the fund's, in the order of their turn. A reduction leaves a score as it was. */
class DeleverageQueue extends Heap {
  #unranked;
  #against;
  #markPrice;
  #price;

  constructor(takeover, markPrice) {
    super();
    this.#unranked = takeover.market.positions.values();
    this.#against = takeover.side;
    this.#markPrice = markPrice;
    this.#price = bankruptcyPrice(takeover);
  }

  comesFirst(a, b) {
    if (a.group !== b.group) return a.group < b.group;

    return a.score === b.score
      ? a.position.id < b.position.id
      : a.score > b.score;
  }

  get isUsedUp() {
    return this.#unranked === null && this.first === null;
  }

  /** One step. Gives the position whose turn it is, or null if the step went on finding it. */
  next() {
    if (this.#unranked !== null) this.#rankSome();
    if (this.#unranked !== null || this.first === null) return null;
    if (this.first.position.size > 0n) return this.first.position;

    this.remove(this.first);
    return null;
  }

  #rankSome() {
    for (let count = 0; count < RANKED_PER_STEP; count += 1) {
      const { value: position, done } = this.#unranked.next();
      if (done) {
        this.#unranked = null;
        return;
      }
      if (position.side === this.#against) continue;

      this.add({
        position,
        group: groupOf(position, this.#price),
        score: score(position, this.#markPrice),
        place: 0,
      });
    }
  }
}

/**
 * How much of a position must go so that the budget covers, at the mark, all that the fund holds. That part cannot
 * wait for the book: the winners would leave meanwhile, and its loss would fall on whoever came after them.
 */
export function sizeOverBudget(state, takeover, markPrice) {
  const { market, size } = takeover;
  const { takeovers, instrument } = market;
  const loss = unitLoss(takeover, markPrice);
  const excess =
    takeovers.long.shortfallAt(markPrice) +
    takeovers.short.shortfallAt(markPrice) -
    budgetLeft(state, market);
  if (loss <= 0n || excess <= 0n) return 0n;

  return min(size, roundUpTo(ratioUp(excess, loss), instrument.lotSize));
}

/** One step towards closing `dueSize` of the fund's position. Says whether there was any to take. */
export function deleverageNext(state, takeover, dueSize, markPrice) {
  if (dueSize === 0n) return false;

  const { market, side } = takeover;
  const queues = (market.deleverageQueues ??= {});
  if (!queues[side] || queues[side].isUsedUp)
    queues[side] = new DeleverageQueue(takeover, markPrice);

  const counterparty = queues[side].next();
  if (counterparty === null || !bringUpToDate(state, counterparty)) return true;

  payCharges(state, takeover);
  const terms = {
    size: min(dueSize, counterparty.size),
    price: bankruptcyPrice(takeover),
  };

  closeOffBook(state, takeover, "deleverage", terms);
  closeOffBook(state, counterparty, "deleverage", terms);
  if (!counterparty.isTakenOver)
    notifyOfPosition(state, counterparty, "deleverage", terms);

  return true;
}
