// What the book could not take of a liquidated margin position passes to the insurance account, with its loan.

import {
  COLLATERAL,
  bandEdge,
  closingSide,
  isBeyond,
  min,
  ratioDown,
  roundDownTo,
} from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { cancelBecause } from "../orders/lifecycle.js";
import { match } from "../orders/matching.js";
import { forcedOrder } from "./closing.js";
import { openPosition } from "./position.js";
import {
  addToPosition,
  endPosition,
  insuranceCover,
  payIn,
  positionChanged,
} from "./settlement.js";

export function takeOver(state, position) {
  const { market, side, size, cost, margin } = position;
  const takeover =
    market.takeovers.get(side) ??
    openPosition(state, state.house.insurance, market, side);

  for (const asset of [market.instrument.base, COLLATERAL]) {
    move(state, {
      from: position,
      to: takeover,
      asset,
      amount: position.balanceOf(asset).available,
      cause: "takeover",
      referenceId: position.id,
    });
  }

  addToPosition(takeover, { quantity: size, cost, margin }, position.leverage);
  takeover.loan += position.loan;
  positionChanged(state, takeover);

  position.loan = 0n;
  position.realizedPnl -= margin;
  position.closedSize += size;
  position.closedNotional += side === "long" ? cost - margin : cost + margin;
  endPosition(state, position, "liquidated");
}

export function offerTakeovers(state, market) {
  for (const position of market.takeovers.values()) offer(state, position);
}

/** Closes the position one price at a time, as far as the band reaches. */
function offer(state, position) {
  const { market } = position;
  const side = closingSide(position);
  const edge = bandEdge(market, market.markPrice, side);

  while (position.size > 0n) {
    const { best } = market.book.sideOf(side === "sell");
    if (best === null) return;

    const [price, size] = market.inUnits(best);
    if (isBeyond(price, edge, side)) return;

    const quantity = min(size, closableAt(state, position, price));

    if (quantity === 0n) abandon(state, position);
    else closeInBook(state, position, price, quantity);
  }
}

/** A short can buy back only as much as its own USDT and the insurance account's pay for. */
function closableAt(state, position, price) {
  if (position.side === "long") return position.size;

  const funds =
    position.balanceOf(COLLATERAL).available + insuranceCover(state);

  return min(
    position.size,
    roundDownTo(ratioDown(funds, price), position.market.instrument.lotSize),
  );
}

function closeInBook(state, position, price, quantity) {
  const order = forcedOrder(state, position, "liquidation", price, quantity);

  match(state, order);
  if (order.isOpen) cancelBecause(state, order, "no_liquidity");
}

/** The lending account gets the change that is left, and writes off the coins that are still owed. */
function abandon(state, position) {
  const change = position.balanceOf(COLLATERAL).available;

  payIn(state, position, state.house.lending, -change, "liquidation");
  endPosition(state, position, "liquidated");
}
