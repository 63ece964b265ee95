import { Refusal } from "../refusal.js";
import { statusOf } from "./market-status.js";
import { MODES, maxLeverage, tradesIn } from "./modes.js";
import { ORDER_TYPES, TIMES_IN_FORCE } from "./order-types.js";
import { closableSize } from "./positions.js";

export const isGiven = (value) => value !== undefined && value !== null;

export const mayTake = ({ timeInForce }) =>
  !isGiven(timeInForce) || TIMES_IN_FORCE[timeInForce].takes;

export const mayRest = ({ timeInForce }) =>
  !isGiven(timeInForce) || TIMES_IN_FORCE[timeInForce].rests;

/** Whether what it cannot trade at once is cancelled. */
export const isImmediate = (order) => !isGiven(order.price) || !mayRest(order);

export const isFillOrKill = ({ timeInForce }) => timeInForce === "fok";

/** Where positions do not turn around, an order against one can only reduce it. */
export const isReduceOnly = ({ mode, side, reduceOnly }, position) =>
  reduceOnly === true ||
  (closableSize(position, side) > 0n && !MODES[mode].turnsAround);

function checkField(field, value, rule) {
  if (isGiven(value) ? rule !== undefined : rule !== "needed") return;

  const problem = rule === "needed" ? "needs" : "takes_no";
  throw new Refusal("invalid_request", { case: `${problem}_${field}` }, field);
}

/** A stray field is refused, since whoever sent it believes that it protects them. */
export function checkOrderFields(order) {
  const { fields, isStop } = ORDER_TYPES[order.type];

  checkField("price", order.price, fields.price);
  checkField("triggerPrice", order.triggerPrice, fields.triggerPrice);
  checkField("trailDelta", order.trailDelta, fields.trailDelta);
  checkField(
    "triggerDirection",
    order.triggerDirection,
    fields.triggerDirection,
  );
  checkField("worstPrice", order.worstPrice, fields.worstPrice);

  if (!mayTake(order) && !isGiven(order.price))
    throw new Refusal("invalid_request", { case: "post_only" }, "timeInForce");
  if (isStop && isFillOrKill(order))
    throw new Refusal("invalid_request", { case: "fok" }, "timeInForce");
}

function checkLeverage(leverage, most) {
  if (!Number.isInteger(leverage) || leverage < 1)
    throw new Refusal("invalid_request", { case: "leverage" }, "leverage");
  if (leverage > most)
    throw new Refusal("leverage_too_high", { most }, "leverage");
}

/** `reduced` is the position that the order can only reduce, or null. That stays possible when its mode is withdrawn. */
export function checkOrderFitsInstrument(
  { mode, leverage },
  instrument,
  reduced,
) {
  const { refusesAll } = statusOf(instrument);
  if (refusesAll) throw new Refusal(refusesAll);

  checkLeverage(leverage ?? 1, maxLeverage(mode, instrument));

  if (mode !== reduced?.mode && !tradesIn(instrument, mode))
    throw new Refusal("invalid_mode", { case: mode }, "mode");
}
