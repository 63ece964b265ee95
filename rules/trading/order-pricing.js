import { max } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { isGiven, mayTake } from "./order-terms.js";
import { isStopType } from "./order-types.js";
import {
  bandCentre,
  bandEdge,
  isBeyond,
  roundPrice,
  slippageLimit,
  tighterLimit,
} from "./prices.js";
import { planTrigger } from "./stops.js";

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
  const limitPrice =
    request.acceptedLimit ??
    (price === null
      ? marketLimit(request, best, market)
      : priceInBand(price, side, market));
  const crosses = best !== null && !isBeyond(best, limitPrice, side);

  if (crosses && !mayTake(request))
    throw new Refusal("would_trade", {}, "price");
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
    { case: "limit", least: tickSize },
    "price",
  );
}

function priceInBand(price, side, market) {
  const centre = bandCentre(market);
  if (centre === null || !isBeyond(price, centre, side)) return price;

  const edge = bandEdge(market, centre, side);
  if (!isBeyond(price, edge, side)) return price;

  throw new Refusal("price_out_of_band", { case: side, edge }, "price");
}

/** The exchange's own limit, or the `worstPrice` that the user confirmed if that is tighter. */
function marketLimit(request, best, market) {
  const { side, worstPrice } = request;
  if (best === null) throw noLiquidity(side);

  const reach = marketReach(request, best, market);
  if (!isGiven(worstPrice)) return reach;
  if (isBeyond(best, worstPrice, side)) throw nothingWithin(worstPrice);

  const confirmed = roundPrice(worstPrice, side, market.instrument.tickSize);
  return tighterLimit(reach, confirmed, side);
}

function marketReach({ side, usesWholeBand }, best, market) {
  const centre = bandCentre(market);
  const anchor = centre ?? market.lastPrice;
  if (usesWholeBand && anchor !== null) return bandEdge(market, anchor, side);

  const limit = slippageLimit(market, best, side);

  return centre === null
    ? limit
    : tighterLimit(limit, bandEdge(market, centre, side), side);
}

const noLiquidity = (side) => new Refusal("no_liquidity", { case: side });

const nothingWithin = (worstPrice) =>
  new Refusal("no_liquidity", { case: "worst_price", worstPrice });

export const onlyOwnOrdersWithin = (worstPrice) =>
  new Refusal("no_liquidity", { case: "own_orders", worstPrice });

export const cannotFillWhole = () =>
  new Refusal("no_liquidity", { case: "whole" });
