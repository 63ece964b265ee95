import { planOrder } from "./order-plan.js";
import { closingSide } from "./positions.js";

/**
 * Reversing is two fill-or-kill market orders with one limit: the `closing` one, and the `opening` one of the same
 * size, which what the first returns may pay for. `whole` is the two as one order.
 */
export function planReversal(position, terms, market, { tier, limits }) {
  const { worstPrice, leverage = position.leverage } = terms;
  const request = {
    mode: position.mode,
    side: closingSide(position),
    type: "market",
    timeInForce: "fok",
    quantity: position.size,
    worstPrice,
  };

  const closing = planOrder(
    { reduceOnly: true, ...request },
    market,
    tier,
    position,
  );
  const opening = planOrder(
    { leverage, ...request },
    market,
    tier,
    null,
    limits,
  );
  const whole = { ...opening, position, remaining: 2n * position.size };

  return { closing, opening, whole };
}

/** What a fill pays into its owner's balance for the part of a position that it closes. */
export const returnedBy = ({ closed }) =>
  closed ? closed.returned - closed.fee : 0n;
