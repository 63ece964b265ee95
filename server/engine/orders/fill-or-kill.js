// Nothing that has traded can be undone, so a fill-or-kill order is first tried on paper. It then runs whole in the
// same step, which nobody else's cancel can come between.

import {
  MODES,
  abs,
  cannotFillWhole,
  closableSize,
  isBeyond,
  min,
  multiplyUp,
  positionAfter,
  refusalOfFill,
  workOutFill,
} from "@tare/rules";
import { limitsOn } from "../limits/limits.js";
import { breachOf } from "../risk/breaches.js";
import { owesCharges } from "../risk/carry.js";
import { isMakerBehind, reasonToDismiss } from "./makers.js";

/** It cannot be sliced, so this bounds its work. */
const MAX_ORDERS_MET = 1000;

/** A trial spends steps too, or a batch or a line could repeat for free one that fails. */
const TRIES_PER_STEP = 4;

const isUpToDate = (position) =>
  position === null || !(owesCharges(position) || breachOf(position));

/** The resting orders that a plan could meet, in their turn. */
export function* makersWithin({ book }, { side, limitPrice }) {
  for (const { first } of book.sideOf(side === "sell").bestFirst()) {
    if (isBeyond(first.limitPrice, limitPrice, side)) return;

    for (let maker = first; maker !== null; maker = maker.next) yield maker;
  }
}

function* othersWithin({ trader }, market, plan) {
  let met = 0;

  for (const maker of makersWithin(market, plan)) {
    if (maker.subaccount.trader !== trader) yield maker;

    met += 1;
    if (met === MAX_ORDERS_MET) return;
  }
}

/** Spares the trial for nearly all that would fail it. */
function isOnOffer(subaccount, market, plan) {
  let lotsWanted = market.toLots(plan.remaining);

  for (const maker of othersWithin(subaccount, market, plan)) {
    lotsWanted -= maker.remainingLots;
    if (lotsWanted <= 0) return true;
  }

  return false;
}

/** One user's resting orders as the trial meets them. After one that may be dismissed, none of them counts. */
class MakerOnPaper {
  #positions = new Map();
  #opened = 0n;
  #mostLost = 0n;
  #isInDoubt = false;

  /** Gives how much of `wanted` the order is sure to trade. */
  trade(state, maker, wanted) {
    if (this.#isInDoubt) return 0n;

    const { subaccount, market, tier, limitPrice } = maker;
    const { hasPositions } = MODES[maker.mode];
    const position =
      hasPositions && this.#positions.has(subaccount)
        ? this.#positions.get(subaccount)
        : maker.position;
    const remaining = maker.reduceOnly
      ? min(maker.remaining, closableSize(position, maker.side))
      : maker.remaining;
    if (remaining === 0n) return 0n;

    const { mode, side, leverage, heldQuantity, hold } = maker;
    const order = {
      mode,
      side,
      leverage,
      limitPrice,
      remaining,
      heldQuantity,
      hold,
      position,
      tier,
      opened: this.#opened,
    };
    const quantity = min(remaining, wanted);
    const fill = workOutFill(order, limitPrice, quantity, tier.makerFeeRate);

    // With this fill, since the two orders of a reversal may meet the maker twice.
    if (hasPositions)
      this.#mostLost +=
        fill.fee +
        multiplyUp(quantity, abs(limitPrice - (market.markPrice ?? 0n))) +
        1n;

    this.#isInDoubt =
      isMakerBehind(maker) ||
      reasonToDismiss(state, maker, fill, order) !== null ||
      (fill.opened !== null && this.#mayReachLossLimit(state, subaccount));
    if (this.#isInDoubt) return 0n;

    if (hasPositions) {
      this.#positions.set(subaccount, positionAfter(order, fill));
      this.#opened += fill.opened?.quantity ?? 0n;
    }

    return quantity;
  }

  #mayReachLossLimit(state, subaccount) {
    const lossLeft = limitsOn(state, subaccount)?.lossLeft ?? Infinity;

    return this.#mostLost >= lossLeft;
  }
}

/** Others' orders within a limit, in their turn. `take(wanted)` gives how much of that the order is sure to trade. */
export function* offersOnPaper(state, subaccount, market, plan) {
  const makers = new Map();
  let tries = 0;

  for (const maker of othersWithin(subaccount, market, plan)) {
    const { trader } = maker.subaccount;
    if (!makers.has(trader)) makers.set(trader, new MakerOnPaper());

    tries += 1;
    if (tries % TRIES_PER_STEP === 0) state.stepsLeft -= 1;

    const take = (wanted) => makers.get(trader).trade(state, maker, wanted);
    yield { maker, price: maker.limitPrice, take };
  }
}

/**
 * The fills that would make up the whole of a plan if it were sent now, or null. A maker that is passed over here may
 * trade after all, which only makes the prices better.
 */
function certainFills(state, subaccount, market, plan) {
  if (!isUpToDate(plan.position) || !isOnOffer(subaccount, market, plan))
    return null;

  const taker = { ...plan };
  const fills = [];

  for (const offer of offersOnPaper(state, subaccount, market, plan)) {
    const quantity = offer.take(taker.remaining);
    if (quantity === 0n) continue;

    const { takerFeeRate } = taker.tier;
    const fill = workOutFill(taker, offer.price, quantity, takerFeeRate);
    if (refusalOfFill(taker, fill, market)) return null;

    fills.push(fill);
    taker.position = positionAfter(taker, fill);
    taker.remaining -= quantity;
    taker.hold = fill.hold;
    if (taker.remaining === 0n) return fills;
  }

  return null;
}

export function requireWholeFill(state, subaccount, market, plan) {
  const fills = certainFills(state, subaccount, market, plan);
  if (fills === null) throw cannotFillWhole();

  return fills;
}
