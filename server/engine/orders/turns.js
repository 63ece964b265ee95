// Works off a market's line. Prices, funds and positions may have moved while an order waited, so it is planned
// again for each turn.

import {
  attempt,
  firedStopLimit,
  isImmediate,
  isReduceOnly,
  roundDownTo,
  roundPrice,
  slippageLimit,
  tighterLimit,
} from "@tare/rules";
import { makeReduceOnly } from "../positions/exits.js";
import { recountExposure } from "../risk/exposure.js";
import { armStop, fireNextStop, markTriggered } from "../stops/firing.js";
import { keepTrying, keepsTrying } from "../stops/retrying.js";
import {
  NO_HOLDS,
  endOrder,
  notifyOfOrder,
  resizeOrder,
  setHolds,
  touchOrder,
} from "./lifecycle.js";
import { endTurn, executeOrder, isCutShort, match } from "./matching.js";
import { planFundedOrder, requireCountable } from "./planning.js";

/** More than its own turn will cost, so that a line shrinks however fast orders come. */
const STEPS_FOR_JOINING = 4;

/** Storing and sending a notice costs about as much as this many fills. */
const STEPS_PER_NOTICE = 2;

/** Trades a new order or, if it has to queue, moves the line on a little. */
export function sendOrder(state, order, plan) {
  executeOrder(state, order, plan);
  if (order.stage !== "queued") return;

  const { stepsLeft } = state;
  state.stepsLeft = STEPS_FOR_JOINING;
  while (state.stepsLeft > 0 && continueTrading(state, order.market))
    state.stepsLeft -= 1;

  // What the line did not need is not for the rest of a batch.
  state.stepsLeft = Math.min(stepsLeft, state.stepsLeft);
}

/** A duty. Every stop that a price has touched joins the line before anything trades. */
export function continueTrading(state, market) {
  if (!market.takesOrders) return false;
  if (fireNextStop(state, market.stopsOnLastPrice)) return true;
  if (fireNextStop(state, market.stopsOnMark)) return true;

  const order = market.line.next();
  if (order === null) return false;

  if (order.trigger === null) giveOrderItsTurn(state, order);
  else if (order.isWaitingStop && !order.isAtTrigger) armStop(state, order);
  else giveStopItsTurn(state, order);

  // A reload must find it behind those that had their turn before it.
  if (order.isResting) order.priority = state.newId();

  return true;
}

function giveOrderItsTurn(state, order) {
  beginTurn(state, order);
  const { result: plan, refusal } = replan(state, order, order.limitPrice);

  endTurn(state, order, refusal ?? trade(state, order, plan));

  // Its owner was answered that it is open, and expects it to stay.
  if (order.status === "cancelled" && !isImmediate(order))
    notifyOfOrder(state, order, "order_cancelled");
}

function giveStopItsTurn(state, stop) {
  const { stage, filledQty } = stop;
  beginTurn(state, stop);
  if (stop.isSpotStopOfEntry) fitToCoins(state, stop);

  const { result: plan, refusal: planRefusal } =
    stage === "trading"
      ? replan(state, stop, stop.limitPrice)
      : replanStop(state, stop);
  const refusal = planRefusal ?? trade(state, stop, plan);
  const isUnfinished = stop.isOpen && (refusal || !isCutShort(state, stop));

  if (isUnfinished && keepsTrying(stop, refusal)) {
    setHolds(state, stop, NO_HOLDS);
    keepTrying(stop, {
      wasInVain: stage !== "trading" && stop.filledQty === filledQty,
    });
    if (stage !== "retrying") tellOfDelay(state, stop, refusal);
    return;
  }

  if (planRefusal && filledQty === 0n) {
    endOrder(state, stop, "rejected", planRefusal);
  } else {
    endTurn(state, stop, refusal);
  }

  if (stop.stage !== "trading")
    tellOwner(state, stop, { outcome: stop.isOpen ? "resting" : stop.status });
}

/** Its owner may have spent some of what the entry bought, and the rest still wants protecting. */
function fitToCoins(state, stop) {
  const { lotSize } = stop.market.instrument;
  const coins = roundDownTo(stop.heldBalance.available, lotSize);

  if (coins > 0n && coins < stop.remaining) resizeOrder(state, stop, coins);
}

function tellOwner(state, stop, details) {
  state.stepsLeft -= STEPS_PER_NOTICE;
  notifyOfOrder(state, stop, "stop_triggered", details);
}

function tellOfDelay(state, stop, refusal) {
  touchOrder(state, stop);
  tellOwner(state, stop, {
    outcome: stop.isWaitingStop ? "waiting" : "retrying",
    reasonCode: refusal?.code ?? "no_liquidity",
    reasonParams: refusal?.params ?? null,
  });
}

function beginTurn(state, order) {
  order.market.line.delete(order);
  setHolds(state, order, NO_HOLDS);
  recountExposure(order);

  if (!order.reduceOnly && isReduceOnly(order, order.position))
    makeReduceOnly(state, order.position, [order]);
}

/** Plans the limit or market order that is left of it. The tick may have changed since `limit` was set. */
const replan = (state, order, limit) =>
  attempt(() =>
    planFundedOrder(state, order.subaccount, order.market, {
      mode: order.mode,
      side: order.side,
      type: order.price === null ? "market" : "limit",
      price: order.price,
      quantity: order.remaining,
      leverage: order.reduceOnly ? 1 : order.leverage,
      reduceOnly: order.reduceOnly,
      timeInForce: order.timeInForce,
      isQuote: order.isQuote,
      acceptedLimit: roundPrice(
        limit,
        order.side,
        order.market.instrument.tickSize,
      ),
    }),
  );

/**
 * A stop's funds were checked for the band around its trigger. The price has gone past that, so it may afford only
 * a market order's reach.
 */
function replanStop(state, stop) {
  const { market, side } = stop;
  const limit = firedStopLimit(stop.terms, market);

  const outcome = replan(state, stop, limit);
  if (stop.price !== null || outcome.refusal?.code !== "insufficient_funds")
    return outcome;

  const best = stop.isBuy ? market.bestAsk : market.bestBid;
  const reach = slippageLimit(market, best, side);

  return replan(state, stop, tighterLimit(limit, reach, side));
}

/** Gives the refusal that stopped it early, or null. */
function trade(state, order, plan) {
  if (order.isWaitingStop) markTriggered(state, order);
  if (plan.reduceOnly && !order.reduceOnly)
    makeReduceOnly(state, order.position, [order]);

  order.takeLimit(plan);
  resizeOrder(state, order, plan.remaining);
  setHolds(state, order, plan);
  touchOrder(state, order);

  return attempt(() => requireCountable(order)).refusal ?? match(state, order);
}
