import { formatUnits, max } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { isGiven } from "./order-terms.js";
import {
  bandCentre,
  bandEdge,
  isBeyond,
  limitBeyond,
  roundPrice,
  tighterLimit,
} from "./prices.js";
import { isStopType, planTrigger } from "./stops.js";

/**
 * The prices of an order, whatever its size: its own rounded `price`, the worst that it may trade at
 * (`limitPrice`), the one that it should first trade at (`expectedPrice`), the one that its funds are held at
 * (`holdPrice`), and a stop's `trigger`.
 */
export function priceOrder(request, market) {
  const { side } = request;
  const price = isGiven(request.price)
    ? ownPrice(request, market.instrument)
    : null;
  if (isStopType(request.type)) return priceStop(request, price, market);

  const best = side === "buy" ? market.bestAsk : market.bestBid;
  if (price !== null) checkBand(price, side, market);

  const limitPrice = price ?? marketLimit(request, best, market);
  const crosses = best !== null && !isBeyond(best, limitPrice, side);

  if (crosses && request.timeInForce === "post_only") {
    throw new Refusal(
      "would_trade",
      "This post-only order would trade at once.",
      "price",
    );
  }
  if (!crosses && price === null) throw noLiquidity(side);

  const expectedPrice = crosses ? best : limitPrice;
  const holdPrice = max(limitPrice, expectedPrice);

  return { price, limitPrice, expectedPrice, holdPrice, trigger: null };
}

function priceStop(request, price, market) {
  const trigger = planTrigger(request, market);
  const expectedPrice = price ?? trigger.triggerPrice;
  const limitPrice = price ?? bandEdge(market, expectedPrice, request.side);
  const holdPrice = max(limitPrice, expectedPrice);

  return { price, limitPrice, expectedPrice, holdPrice, trigger };
}

function ownPrice(request, { tickSize }) {
  const price = roundPrice(request.price, request.side, tickSize);
  if (price > 0n) return price;

  throw new Refusal(
    "invalid_price",
    `The price must be at least ${formatUnits(tickSize)}.`,
    "price",
  );
}

function checkBand(price, side, market) {
  const centre = bandCentre(market);
  if (centre === null || !isBeyond(price, centre, side)) return;

  const edge = bandEdge(market, centre, side);
  if (!isBeyond(price, edge, side)) return;

  const bound = side === "buy" ? "above" : "below";
  throw new Refusal(
    "price_out_of_band",
    `That price is too far from the market: a ${side} cannot be ${bound} ${formatUnits(edge)} now.`,
    "price",
  );
}

function marketLimit({ side, usesWholeBand }, best, market) {
  if (best === null) throw noLiquidity(side);

  const centre = bandCentre(market);
  const anchor = centre ?? market.lastPrice;
  if (usesWholeBand && anchor !== null) return bandEdge(market, anchor, side);

  const { settings, instrument } = market;
  const limit = limitBeyond(
    best,
    settings.marketSlippageRate,
    side,
    instrument.tickSize,
  );

  return centre === null
    ? limit
    : tighterLimit(limit, bandEdge(market, centre, side), side);
}

const noLiquidity = (side) =>
  new Refusal(
    "no_liquidity",
    `Nobody is ${side === "buy" ? "selling" : "buying"} near the market price right now.`,
  );
