import {
  clamp,
  max,
  MAX_TRAIL_DELTA,
  maxQuantity,
  min,
  MIN_TRAIL_DELTA,
  multiplyDown,
  multiplyUp,
  parseUnits,
  ratioDown,
  ratioUp,
  roundDownTo,
  roundUpTo,
  slippageLimit,
} from "@tare/rules";

import {
  CENT,
  positiveUnits,
  wholePercentOf,
  toTyped,
} from "../../../helpers/amounts";
import { isPricedFromBook } from "./draft";

export const toCents = (units) => roundDownTo(units, CENT);

const toText = (units) => (units > 0n ? toTyped(units) : "");

/** The price that turns a quantity into a total, or null if there is none yet. */
function sizingPrice({ type, side, price, triggerPrice }, market) {
  const best = side === "buy" ? market.bestAsk : market.bestBid;
  const expected = isPricedFromBook({ type }) ? best : (price ?? triggerPrice);

  return expected ?? market.lastPrice;
}

/** A short at market posts margin at the best bid, which no limit keeps from rising. So it leaves room for that. */
function mostAffordable(terms, market, funds) {
  const bestBid =
    isPricedFromBook(terms) && market.bestBid
      ? slippageLimit(market, market.bestBid, "buy")
      : market.bestBid;

  return maxQuantity(terms, { ...market, bestBid }, funds);
}

function quantityOf(draft, terms, price, most, lotSize) {
  if (draft.sizedBy === "risk") return terms.quantity ?? 0n;
  if (draft.sizedBy === "quantity") return positiveUnits(draft.quantity) ?? 0n;
  if (draft.sizedBy === "percent")
    return roundDownTo((most * BigInt(draft.percent)) / 100n, lotSize);

  const total = positiveUnits(draft.total);
  return total && price ? roundDownTo(ratioDown(total, price), lotSize) : 0n;
}

/** Quantity, total and percent. They follow the one that the user set last, or the risk, whose quantity is in `terms`. */
export function sizeOf(draft, terms, market, funds) {
  const price = sizingPrice(terms, market);
  const most = mostAffordable(terms, market, funds);
  const quantity = quantityOf(
    draft,
    terms,
    price,
    most,
    market.instrument.lotSize,
  );

  return {
    quantity: toText(quantity),
    total: toText(toCents(multiplyDown(quantity, price ?? 0n))),
    percent: wholePercentOf(quantity, most),
    [draft.sizedBy]: draft[draft.sizedBy],
  };
}

/** The last price on the tick, as a field's text. */
export const startingPrice = ({ lastPrice, instrument }) =>
  toText(roundDownTo(lastPrice ?? 0n, instrument.tickSize));

/** The least `quantity` that the market takes, and the least `total` in cents that comes to it. */
export function smallestOrder(terms, market) {
  const { lotSize, minNotional } = market.instrument;
  const price = sizingPrice(terms, market);
  if (!price) return { quantity: lotSize, total: minNotional };

  const quantity = max(
    lotSize,
    roundUpTo(ratioUp(minNotional, price), lotSize),
  );
  return { quantity, total: roundUpTo(multiplyUp(quantity, price), CENT) };
}

const nextMultiple = (value, step, isUp) =>
  isUp ? roundDownTo(value, step) + step : roundUpTo(value, step) - step;

/** A field's text after a tap on its plus or minus. An empty field starts from a value worth having. */
export function textAfterStep({ field, text, isUp }, terms, market) {
  const { tickSize, lotSize } = market.instrument;
  const value = positiveUnits(text);

  if (field === "trailDelta") {
    const trail = nextMultiple(value ?? 0n, MIN_TRAIL_DELTA, isUp);
    return toText(clamp(trail, MIN_TRAIL_DELTA, MAX_TRAIL_DELTA));
  }
  if (field === "quantity") {
    if (value) return toText(nextMultiple(value, lotSize, isUp));
    return isUp ? toText(smallestOrder(terms, market).quantity) : "";
  }

  return value
    ? toText(nextMultiple(value, tickSize, isUp))
    : startingPrice(market);
}

/** As much of a book level's size as the account can pay for. */
export const affordablePart = (size, terms, market, funds) =>
  toText(min(parseUnits(size), maxQuantity(terms, market, funds)));
