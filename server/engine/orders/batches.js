import { Refusal, attempt, isFillOrKill } from "@tare/rules";
import { closePosition } from "../positions/closing.js";
import { workOn } from "../scheduler.js";
import { cancelOrder, placeOrder } from "./placement.js";

function outcomeOf(action) {
  const { result, refusal } = attempt(action);

  return refusal ? { error: refusal.toJSON() } : { order: result };
}

/**
 * What an order sets off is done before the next, as if each had been sent alone. If that is too much for one
 * command, or the market was busy already, the next orders queue behind it. A fill-or-kill order is never sliced, so
 * a batch that has spent its steps takes no more of those.
 */
function placeInTurn(state, command, request) {
  if (isFillOrKill(request) && state.stepsLeft <= 0)
    throw new Refusal("market_busy");

  const wasAwake = state.awake.has(request.symbol);
  const order = placeOrder(state, command, request);

  if (!wasAwake) workOn(state, request.symbol);
  return order;
}

/** Cancels go first, so that the new orders can use the funds that they free. */
export const batchOrders = (state, command) => ({
  cancel: command.cancel.map((id) =>
    outcomeOf(() => cancelOrder(state, command, id)),
  ),
  place: command.place.map((request) =>
    outcomeOf(() => placeInTurn(state, command, request)),
  ),
});

/** The positions are named, so a request that comes late closes none that was opened since. */
export const closePositions = (state, { userId, keySubaccountId, positions }) =>
  positions.map(({ id: positionId, worstPrice }) =>
    outcomeOf(() =>
      closePosition(state, { userId, keySubaccountId, positionId, worstPrice }),
    ),
  );
