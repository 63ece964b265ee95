import {
  bandEdge,
  closingSide,
  priceAfterLosing,
  tighterLimit,
} from "@tare/rules";
import { cancelBecause } from "../orders/lifecycle.js";
import { match } from "../orders/matching.js";
import { forcedOrder } from "./closing.js";
import { DeleverageQueue, deleverage } from "./deleverage.js";
import { notifyOfPosition } from "./position.js";
import { insuranceCover } from "./settlement.js";
import { takeOver } from "./takeover.js";

export function liquidateDuePositions(state, market) {
  const counterparties = new DeleverageQueue(market);

  for (const position of market.liquidations.takeDue(market.markPrice)) {
    liquidate(state, position, counterparties);
  }
}

/** Warns, once, the owners of positions that have lost half their margin. */
export function warnOfLosses(state, { marginWarnings, markPrice }) {
  for (const position of marginWarnings.takeDue(markPrice)) {
    const { liquidationPrice } = position;

    position.warned = true;
    state.changes.touch(position);
    notifyOfPosition(state, position, "margin_warning", {
      markPrice,
      liquidationPrice,
    });
  }
}

function liquidate(state, position, counterparties) {
  for (const order of position.subaccount.openOrdersAndQuotes()) {
    if (order.position === position) cancelBecause(state, order, "liquidation");
  }

  const before = position.toRecord();
  const order = forcedOrder(
    state,
    position,
    "liquidation",
    liquidationLimit(state, position),
    position.size,
  );

  match(state, order);
  if (order.isOpen && position.mode === "perp")
    deleverage(state, order, counterparties);

  keepReceipt(state, position, before, order);

  if (order.isOpen) {
    cancelBecause(state, order, "taken_over");
    takeOver(state, position);
  }
}

/** Inside the price band, and no worse than the margin and the insurance account can pay for together. */
function liquidationLimit(state, position) {
  const { market } = position;
  const side = closingSide(position);
  const bearableLoss = position.margin + insuranceCover(state);

  return tighterLimit(
    bandEdge(market, market.markPrice, side),
    priceAfterLosing(position, bearableLoss, market.instrument.tickSize),
    side,
  );
}

/** margin = tradingLoss + toInsurance + takenOverMargin. `rest` is what nobody would take in the book. */
function keepReceipt(state, rest, before, order) {
  const { markPrice, index } = rest.market;
  const { size, entryPrice, margin, liquidationPrice } = before;

  const longsLoss = before.cost - rest.cost - order.filledNotional;
  const tradingLoss = before.side === "long" ? longsLoss : -longsLoss;

  const receipt = {
    positionId: before.id,
    orderId: order.id,
    size,
    entryPrice,
    margin,
    liquidationPrice,
    markPrice,
    indexPrice: index.price,
    indexSources: index.sources,
    tradingLoss,
    toInsurance: margin - tradingLoss - rest.margin,
    takenOverSize: rest.size,
    takenOverMargin: rest.margin,
    createdAt: state.now,
  };

  state.changes.records.liquidations.push(receipt);
  notifyOfPosition(state, rest, "liquidation", { size, margin, markPrice });
}
