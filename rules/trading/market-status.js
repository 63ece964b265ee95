import { max, ratioDown } from "../decimal.js";
import { Refusal } from "../refusal.js";
import { MODES } from "./modes.js";

/** By a market's status: the code with which it refuses every order, or those that do not reduce. */
export const MARKET_STATUSES = {
  trading: { refusesAll: null, refusesOpening: null },
  reopening: { refusesAll: null, refusesOpening: null },
  halted: { refusesAll: "market_halted", refusesOpening: null },
  closing: { refusesAll: null, refusesOpening: "market_closing" },
  delisted: { refusesAll: "market_delisted", refusesOpening: null },
};

/** An app may be older than the server. With a status that it does not know, it lets the server answer. */
export const statusOf = ({ status }) =>
  MARKET_STATUSES[status] ?? MARKET_STATUSES.trading;

/**
 * The code of what keeps an order from opening or adding to a position, or on spot from buying, or null. Providers
 * go on quoting, so that everyone else can get out.
 */
export function barToOpening({ mode, side, isQuote }, market) {
  const { hasPositions } = MODES[mode];
  if (isQuote || (!hasPositions && side === "sell")) return null;

  return (
    statusOf(market.instrument).refusesOpening ??
    (hasPositions && !market.indexFresh ? "index_stale" : null)
  );
}

/** The most that one user may hold in a market, in its base asset, at this price. `raisedCap` is a user's own, in USDT. */
export function positionCap({ instrument, settings }, price, raisedCap) {
  const usual =
    instrument.maxPositionSize ?? ratioDown(settings.positionCapUsd, price);

  return raisedCap ? max(usual, ratioDown(raisedCap, price)) : usual;
}

export const overCapRefusal = (cap, { base, lotSize }) =>
  new Refusal(
    "position_too_large",
    { most: cap - (cap % lotSize), asset: base },
    "quantity",
  );
