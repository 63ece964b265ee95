// Empties a delisted market: its orders are cancelled, and its positions settled without a fee.

import { COLLATERAL, max, min, ratioDown } from "@tare/rules";
import { dutyOfSteps } from "../lanes.js";
import { cancelBecause } from "../orders/lifecycle.js";
import { notifyOfPosition } from "../positions/position.js";
import { writeOff } from "../positions/settlement.js";
import { deleverageOverBudget } from "../risk/deleverage.js";
import { liquidate } from "../risk/liquidation.js";
import { changeRisk } from "../risk/market-risk.js";
import { closeOffBook, deliver, sellCoins } from "../risk/off-book.js";
import { SIDES, isBankruptAt } from "../risk/takeovers.js";
import { eachOrder } from "./holders.js";

// Holders are told first, while their orders and positions still show who they are.
export const windUpNext = dutyOfSteps(
  ({ risk }) =>
    risk.isWindingUp &&
    risk.announcement === null &&
    !risk.isBehind &&
    !risk.isRefitting,
  windUp,
);

function* windUp(state, market) {
  const price = market.instrument.settlementPrice;

  yield* eachOrder(state, market, (order) =>
    cancelBecause(state, order, "market_delisted"),
  );
  yield* liquidateBankrupt(state, market, price);

  if (market.paysFunding) {
    yield* keepToBudget(state, market, price);
    yield* settleInPairs(state, market, price);
  } else {
    for (const position of market.positions)
      yield settleWithLender(state, position, price);
  }

  market.deleverageQueues = null;
  changeRisk(state, market, { isWindingUp: false });
}

function* liquidateBankrupt(state, market, price) {
  const prices = { markPrice: price, indexPrice: price, indexSources: [] };

  for (const position of market.positions) {
    if (isBankruptAt(position, price) && !position.isTakenOver)
      liquidate(state, position, prices);
    yield;
  }
}

function* keepToBudget(state, market, price) {
  // A market that never had a price ends without one.
  const step = (takeovers) =>
    takeovers.count > 0 && deleverageOverBudget(state, takeovers, price);

  market.deleverageQueues = null;
  while (Object.values(market.takeovers).some(step)) yield;
}

function settle(state, position, size, price) {
  const order = closeOffBook(state, position, "settlement", { price, size });
  if (position.size === 0n && !position.isTakenOver)
    notifyOfPosition(state, position, "position_settled", { price });

  return order;
}

/** Each step closes a long and a short together, so that the two sides stay equal. */
function* settleInPairs(state, market, price) {
  const waiting = [];

  for (const position of market.positions) {
    while (
      position.size > 0n &&
      waiting.at(-1)?.side === SIDES[position.side].opposite
    ) {
      const other = waiting.at(-1);
      const size = min(position.size, other.size);

      settle(state, position, size, price);
      settle(state, other, size, price);
      if (other.size === 0n) waiting.pop();
      yield;
    }

    if (position.size > 0n) yield waiting.push(position);
  }
}

/** The lending account takes the other side. What it cannot pay for of a long's coins, the owner gets as coins. */
function settleWithLender(state, position, price) {
  const { lending } = state.house;
  const { size, subaccount } = position;

  deliver(state, settle(state, position, size, price), lending, "settlement");

  // What the fund's budget has left of a bankrupt short's loss.
  const debt = -position.balanceOf(COLLATERAL).available;
  if (debt > 0n) writeOff(state, position, COLLATERAL, debt);

  const notional = max(0n, -lending.balanceOf(COLLATERAL).available);
  const quantity = ratioDown(notional, price);
  sellCoins(
    state,
    { seller: lending, buyer: subaccount, quantity, notional },
    position,
    "settlement",
  );
}
