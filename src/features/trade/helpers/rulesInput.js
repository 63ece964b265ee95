// The API speaks in decimal strings. These give the same things as @tare/rules takes them, in units.

import { weakMapMemoize } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS, parseUnits, unrealizedPnl } from "@tare/rules";

import { unitsOrNull } from "../../../helpers/amounts";

const INSTRUMENT_AMOUNTS = [
  "tickSize",
  "lotSize",
  "minNotional",
  "maxPositionSize",
  "listingPrice",
];
const POSITION_AMOUNTS = ["size", "cost", "margin", "postedMargin"];

const ORDER_AMOUNTS = [
  "price",
  "triggerPrice",
  "trailDelta",
  "peakPrice",
  "takeProfit",
  "stopLoss",
  "quantity",
  "filledQty",
];

const inUnits = (record, fields) => ({
  ...record,
  ...Object.fromEntries(
    fields.map((field) => [field, unitsOrNull(record[field])]),
  ),
});

// One keystroke looks at the same market several times, and a delta leaves most of a book's levels as they were.
const levelInUnits = weakMapMemoize((level) => level.map(unitsOrNull));

const levelsInUnits = weakMapMemoize((levels = []) =>
  levels.map((level) => levelInUnits(level)),
);

const instrumentInUnits = weakMapMemoize((instrument) =>
  inUnits(instrument, INSTRUMENT_AMOUNTS),
);

const settingsInUnits = weakMapMemoize((settings = {}) => ({
  ...DEFAULT_SETTINGS,
  ...inUnits(
    settings,
    Object.keys(settings).filter((name) => name in DEFAULT_SETTINGS),
  ),
}));

export const toRulesPosition = (position) =>
  inUnits(position, POSITION_AMOUNTS);

export const toRulesOrder = (order) => inUnits(order, ORDER_AMOUNTS);

/** Without the day's loss, which changes with every mark. */
export const toRulesLimits = (limits) => ({
  dailyLoss: unitsOrNull(limits.dailyLoss),
  maxLeverage: limits.maxLeverage,
  lockedUntil: limits.lockedUntil,
  raisedPositionCap: unitsOrNull(limits.raisedPositionCap),
});

/** A position's unrealized PnL, or null without a mark price. */
export const pnlAt = (position, markPrice) =>
  markPrice
    ? unrealizedPnl(toRulesPosition(position), parseUnits(markPrice))
    : null;

export function toRulesMarket({
  instrument,
  settings,
  ticker = {},
  book = {},
}) {
  const bids = levelsInUnits(book.bids);
  const asks = levelsInUnits(book.asks);

  return {
    instrument: instrumentInUnits(instrument),
    settings: settingsInUnits(settings),
    bids,
    asks,
    bestBid: bids[0]?.[0] ?? null,
    bestAsk: asks[0]?.[0] ?? null,
    lastPrice: unitsOrNull(ticker.last),
    markPrice: unitsOrNull(ticker.markPrice),
    indexFresh: Boolean(ticker.indexFresh),
  };
}
