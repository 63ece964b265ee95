import { deleverageScore, unrealizedPnl } from "@tare/rules";
import { Heap } from "../heap.js";
import { bankruptcyPrice, isBankruptAt } from "./takeovers.js";

const RANKED_PER_STEP = 16;

/** The fund's own positions go first, then those that `price` leaves a profit, then those with margin for the loss. */
function groupOf(position, price) {
  if (isBankruptAt(position, price)) return 3;
  if (position.isTakenOver) return 0;

  return unrealizedPnl(position, price) < 0n ? 2 : 1;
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
        score: deleverageScore(position, this.#markPrice),
        place: 0,
      });
    }
  }
}

/** One step. Gives the position to close one of the fund's against, or null if the step went on finding it. */
export function nextCounterparty(takeover, markPrice) {
  const { market, side } = takeover;
  const queues = (market.deleverageQueues ??= {});
  if (!queues[side] || queues[side].isUsedUp)
    queues[side] = new DeleverageQueue(takeover, markPrice);

  return queues[side].next();
}
