// A provider's quotes in one market are a ladder: firm orders that live in memory and are replaced as a whole.

import {
  Refusal,
  attempt,
  bandEdge,
  isBeyond,
  planOrder,
  roundDownTo,
  roundPrice,
} from "@tare/rules";
import { requireFunds } from "../accounts/ledger.js";
import { inLane } from "../lanes.js";
import { limitsOn } from "../limits/limits.js";
import { findMarket, findSubaccount, requireNotFrozen } from "../lookup.js";
import { admitOrder } from "../risk/guards.js";
import { endOrder } from "./lifecycle.js";
import { executeOrder } from "./matching.js";
import { NO_ID, Order } from "./order.js";
import { requireCountable } from "./planning.js";

export function replaceQuotes(state, command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);
  const market = findMarket(state, command.symbol);
  const ladder =
    market.ladders.get(subaccount) ?? addLadder(state, subaccount, market);

  const hadLevels = ladder.levels.length > 0;
  const requests = levelRequests(command, market);
  const newRequests = dropChangedLevels(state, ladder, requests);

  const { result: newLevels, refusal } = attempt(() =>
    planLevels(state, ladder, requests, newRequests),
  );
  if (refusal) {
    // Prices that the provider has tried to withdraw must not stay in the book.
    endLadder(state, ladder);

    // It may just be ahead of the index.
    if (hadLevels && refusal.code === "price_out_of_band") {
      market.hasLostQuotes = true;
      state.wake(market);
    }
    throw refusal;
  }

  ladder.connectionId = command.connectionId;
  ladder.expiresAt = state.now + command.ttlMs;
  state.nextQuoteExpiryAt = Math.min(state.nextQuoteExpiryAt, ladder.expiresAt);

  for (const { level, plan } of newLevels) {
    ladder.levels.push(level);
    executeOrder(state, level, plan);
  }

  return { expiresAt: ladder.expiresAt };
}

/** Ends a connection's quotes: all of them, or those in the market named. */
export function endQuotes(state, { connectionId, symbol }) {
  const isNamed = ({ market }) =>
    symbol === undefined || market.symbol === symbol;
  endLaddersWhere(
    state,
    (ladder) => ladder.connectionId === connectionId && isNamed(ladder),
  );

  return null;
}

export function endLaddersWhere(state, shouldEnd) {
  state.nextQuoteExpiryAt = Infinity;

  for (const ladder of state.ladders) {
    if (shouldEnd(ladder))
      inLane(ladder.market.symbol, () => endLadder(state, ladder));
    else
      state.nextQuoteExpiryAt = Math.min(
        state.nextQuoteExpiryAt,
        ladder.expiresAt,
      );
  }
}

export function endLaddersIn(state, market) {
  for (const ladder of market.ladders.values()) endLadder(state, ladder);
}

/** Ends the ladders that a new mark has left with a level outside the band. Says whether there were any. */
export function endLaddersOutOfBand(state, market) {
  const { ladders, markPrice } = market;
  const countBefore = ladders.size;
  const edges = {
    buy: bandEdge(market, markPrice, "buy"),
    sell: bandEdge(market, markPrice, "sell"),
  };
  const isOutside = ({ isOpen, limitPrice, side }) =>
    isOpen && isBeyond(limitPrice, edges[side], side);

  for (const ladder of ladders.values()) {
    if (ladder.levels.some(isOutside)) endLadder(state, ladder);
  }

  return ladders.size < countBefore;
}

function addLadder(state, subaccount, market) {
  const ladder = {
    subaccount,
    market,
    levels: [],
    connectionId: null,
    expiresAt: 0,
  };

  subaccount.ladders = [...subaccount.ladders, ladder];
  market.ladders.set(subaccount, ladder);
  market.hasProviders = true;
  state.ladders.add(ladder);

  return ladder;
}

function endLadder(state, ladder) {
  const { subaccount, market } = ladder;

  dropChangedLevels(state, ladder, []);
  subaccount.ladders = subaccount.ladders.filter((other) => other !== ladder);
  market.ladders.delete(subaccount);
  state.ladders.delete(ladder);
}

function levelRequests({ bids, asks, leverage = 1 }, { instrument }) {
  const requestFor =
    (side) =>
    ([price, size]) => ({
      mode: instrument.type,
      side,
      type: "limit",
      price: roundPrice(price, side, instrument.tickSize),
      quantity: roundDownTo(size, instrument.lotSize),
      leverage,
      isQuote: true,
    });

  return [...bids.map(requestFor("buy")), ...asks.map(requestFor("sell"))];
}

const isUnchanged = (level, { side, price, quantity, leverage }) =>
  level.side === side &&
  level.price === price &&
  level.remaining === quantity &&
  level.leverage === leverage;

/** Leaves the unchanged levels in their places, and gives the requests that are new. */
function dropChangedLevels(state, ladder, requests) {
  const newRequests = [...requests];

  for (const level of ladder.levels.filter(({ isOpen }) => isOpen)) {
    const sameAt = newRequests.findIndex((request) =>
      isUnchanged(level, request),
    );

    if (sameAt >= 0) newRequests.splice(sameAt, 1);
    else endOrder(state, level, "cancelled");
  }
  ladder.levels = ladder.levels.filter(({ isOpen }) => isOpen);

  return newRequests;
}

function planLevels(state, { subaccount, market }, requests, newRequests) {
  requireNotFrozen(subaccount.trader);
  requireUncrossed(requests);

  const { tier } = subaccount.trader;
  const limits = limitsOn(state, subaccount);
  const needed = new Map();
  const planned = newRequests.map((request) => {
    const plan = planOrder(request, market, tier, null, limits);
    const level = new Order(NO_ID, subaccount, market, plan, state.now);
    const { asset } = level.heldBalance;

    level.isQuote = true;
    admitOrder(subaccount, market, plan, request);
    requireCountable(level);
    needed.set(asset, (needed.get(asset) ?? 0n) + plan.hold);

    return { level, plan };
  });
  for (const [asset, amount] of needed)
    requireFunds(subaccount, asset, amount, "quantity");

  return planned;
}

function requireUncrossed(requests) {
  const bids = requests.filter(({ side }) => side === "buy");
  const asks = requests.filter(({ side }) => side === "sell");

  if (bids.some((bid) => asks.some((ask) => ask.price <= bid.price))) {
    throw new Refusal("crossed_quote");
  }
}
