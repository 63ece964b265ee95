import { COLLATERAL, workOutFill } from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { STEPS_PER_FORCED_CLOSE } from "../lanes.js";
import { bookFill } from "../orders/settlement.js";
import { forcedOrder } from "../positions/closing.js";

/**
 * Closes `size` of a position at `price`, without the book and without a fee. `liquidity` says why: `takeover`,
 * `deleverage` or `settlement`. The caller sees to the other side.
 */
export function closeOffBook(state, position, liquidity, { price, size }) {
  const goesToFund = liquidity === "takeover" || position.isTakenOver;
  const origin = goesToFund ? "liquidation" : liquidity;
  const order = forcedOrder(state, position, origin, price, size);

  // Each exit is trimmed or cancelled.
  state.stepsLeft -= STEPS_PER_FORCED_CLOSE + position.exits.size;
  bookFill(state, order, workOutFill(order, price, size, 0n), liquidity);

  return order;
}

/** Moves `quantity` of the market's coins from `seller` to `buyer`, and `notional` back. */
export function sellCoins(
  state,
  { seller, buyer, quantity, notional },
  position,
  cause,
) {
  const { base } = position.market.instrument;
  const pay = (from, to, asset, amount) =>
    move(state, { from, to, asset, amount, cause, referenceId: position.id });

  pay(seller, buyer, base, quantity);
  pay(buyer, seller, COLLATERAL, notional);
}

/** Makes `other` the account that traded with a margin position's closing order. */
export function deliver(state, order, other, cause) {
  const { position, filledQty: quantity, filledNotional: notional } = order;
  const [seller, buyer] = order.isBuy ? [other, position] : [position, other];

  sellCoins(state, { seller, buyer, quantity, notional }, position, cause);
}
