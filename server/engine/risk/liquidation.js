// The owner's side of a liquidation: the position passes to the insurance fund at its bankruptcy price, at once.

import { MODES, max } from "@tare/rules";
import { cancelBecause } from "../orders/lifecycle.js";
import { notifyOfPosition, openPosition } from "../positions/position.js";
import {
  addToPosition,
  payIn,
  positionChanged,
} from "../positions/settlement.js";
import { breachOf, nextBreached } from "./breaches.js";
import { payCharges } from "./carry.js";
import { closeOffBook, deliver } from "./off-book.js";
import { bankruptcyPrice, isBankruptAt } from "./takeovers.js";

export function liquidateNext(state, market) {
  if (market.risk.breaches.length + market.spared.positions.size === 0)
    return false;

  const position = nextBreached(state, market);
  if (position) liquidate(state, position, breachOf(position));

  return true;
}

/** Warns, once, the owner of a position that has lost half its margin. */
export function warnNext(state, market) {
  const { marginWarnings, markPrice } = market;

  // Those who are about to be liquidated get that news, and no warning before it.
  if (!market.followsMark || market.risk.breaches.length > 0) return false;

  const position = marginWarnings.firstDue(markPrice);
  if (position === null) return false;

  marginWarnings.delete(position);
  position.warned = true;
  state.changes.touch(position);
  notifyOfPosition(state, position, "margin_warning", {
    markPrice,
    liquidationPrice: position.liquidationPrice,
  });

  return true;
}

export function liquidate(state, position, prices) {
  const { markPrice, indexPrice, indexSources } = prices;
  const { side, size, cost, entryPrice, liquidationPrice } = position;

  for (const order of position.subaccount.openOrdersAndQuotes()) {
    if (order.position !== position) continue;

    cancelBecause(state, order, "liquidation");
    state.stepsLeft -= 1;
  }
  payCharges(state, position);

  const { margin } = position;
  const afterGap = isBankruptAt(position, markPrice);
  const order = closeOffBook(state, position, "takeover", {
    price: bankruptcyPrice(position),
    size,
  });

  const longsLoss = cost - order.filledNotional;
  const tradingLoss = side === "long" ? longsLoss : -longsLoss;
  const toInsurance = margin - tradingLoss;
  takeOver(state, position, order, { surplus: toInsurance, afterGap });

  const figures = {
    size,
    entryPrice,
    margin,
    liquidationPrice,
    markPrice,
    indexPrice,
    tradingLoss,
    toInsurance,
    takenOverMargin: 0n,
  };
  state.changes.records.liquidations.push({
    positionId: position.id,
    orderId: order.id,
    indexSources,
    takenOverSize: 0n,
    createdAt: state.now,
    ...figures,
  });
  notifyOfPosition(state, position, "liquidation", figures);
}

/** The fund's side of the owner's closing order. What was left of the margin goes along, so no loan grows. */
function takeOver(state, position, order, { surplus, afterGap }) {
  const { market, side, mode } = position;
  const { insurance } = state.house;
  const { filledQty: quantity, filledNotional: cost } = order;
  const margin = max(0n, surplus);

  const takeover = openPosition(state, insurance, market, side);
  takeover.afterGap = afterGap;
  addToPosition(takeover, { quantity, cost, margin });
  payIn(state, takeover, insurance, margin, "takeover");
  if (MODES[mode].delivers) deliver(state, order, takeover, "takeover");
  positionChanged(state, takeover);
}
