// Closes what the book could not take of a liquidated perp against the positions on the other side.

import {
  COLLATERAL,
  ONE,
  compare,
  max,
  min,
  multiplyDown,
  priceAfterLosing,
  unrealizedPnl,
  workOutFill,
} from "@tare/rules";
import { bookFill } from "../orders/settlement.js";
import { forcedOrder } from "./closing.js";
import { notifyOfPosition } from "./position.js";

/** Profit ratio × effective leverage. A position with no equity left counts as having the least possible. */
function score(position, markPrice) {
  const pnl = unrealizedPnl(position, markPrice);
  const value = multiplyDown(position.size, markPrice);
  const equity = max(1n, position.margin + pnl);

  return (pnl * value * ONE) / (max(1n, position.cost) * equity);
}

/** Ranks each side once for a whole cascade, since a reduction leaves a position's score as it was. */
export class DeleverageQueue {
  #market;
  #ranked = { long: [], short: [] };

  constructor(market) {
    this.#market = market;
  }

  nextAgainst(position) {
    const side = position.side === "long" ? "short" : "long";

    while (this.#ranked[side].at(-1)?.size === 0n) this.#ranked[side].pop();
    if (this.#ranked[side].length === 0) this.#ranked[side] = this.#rank(side);

    return this.#ranked[side].at(-1);
  }

  /** The highest score last; among equals, the oldest. */
  #rank(side) {
    const { positions, markPrice } = this.#market;

    return [...positions]
      .filter((position) => position.side === side)
      .map((position) => ({ position, score: score(position, markPrice) }))
      .sort(
        (a, b) => compare(a.score, b.score) || b.position.id - a.position.id,
      )
      .map(({ position }) => position);
  }
}

export function deleverage(state, order, counterparties) {
  const { position, market } = order;
  const { tickSize } = market.instrument;
  const price = max(
    tickSize,
    priceAfterLosing(position, position.margin, tickSize),
  );

  const insurance = state.house.insurance.balanceOf(COLLATERAL);
  const insuranceBefore = insurance.available;

  while (order.isOpen) {
    const counterparty = counterparties.nextAgainst(position);
    const size = min(order.remaining, counterparty.size);

    for (const side of [
      order,
      forcedOrder(state, counterparty, "deleverage", price, size),
    ]) {
      bookFill(state, side, workOutFill(side, price, size, 0n), "deleverage");
    }
    notifyOfPosition(state, counterparty, "deleverage", { size, price });
  }

  const loss = insuranceBefore - insurance.available;
  if (loss > 0n)
    state.alertOperator("insurance_loss", {
      symbol: market.symbol,
      asset: COLLATERAL,
      amount: loss,
    });
}
