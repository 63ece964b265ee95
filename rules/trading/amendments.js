// Changing an open order. An `order` here is its record, in units.

import { roundDownTo } from "../decimal.js";
import { Refusal, attempt, shortfall } from "../refusal.js";
import { BRACKET_FIELDS, hasBracket } from "./brackets.js";
import { holdAsset, holdFor } from "./holds.js";
import { checkNotional, planOrder } from "./order-plan.js";
import { checkOrderFields, isGiven } from "./order-terms.js";
import { isOpenOrder, isRestingOrder, isStopType } from "./order-types.js";
import { crossesBook, roundPrice } from "./prices.js";
import { planTrigger } from "./stops.js";

const TERMS = ["price", "quantity"];
const FIELDS = [...TERMS, "triggerPrice", "trailDelta"];

const isWaitingStop = (order) =>
  isOpenOrder(order) && isStopType(order.type) && order.triggeredAt === null;

/** A stop that belongs to a position or to an entry takes its quantity from there. */
export function editableFields(order) {
  if (isRestingOrder(order)) return TERMS;
  if (!isWaitingStop(order)) return [];

  const trigger = order.type === "stop" ? "triggerPrice" : "trailDelta";
  if (order.positionId || order.entryId) return [trigger];

  return order.price === null ? [trigger, "quantity"] : [trigger, ...TERMS];
}

/**
 * Checks a change, whose `quantity` is the new total. Gives one of `{ trigger }` if a stop only moves,
 * `{ remaining }` if a resting order only shrinks and so keeps its place, and otherwise the `{ plan }` of what is left
 * of the order. Throws a Refusal for anything but a lack of funds.
 */
export function planAmendment(order, changes, market, account) {
  const changed = FIELDS.filter((field) => isGiven(changes[field]));
  const request = amendedRequest(order, changes, market.instrument);
  checkEditable(order, request, changed);

  if (!hasBracket(order) && !changed.some((field) => TERMS.includes(field)))
    return { trigger: planTrigger(request, market) };

  if (order.filledQty > 0n && request.quantity <= 0n) {
    throw new Refusal(
      "below_filled",
      { filled: order.filledQty, asset: market.instrument.base },
      "quantity",
    );
  }

  const total = order.filledQty + request.quantity;
  if (
    isRestingOrder(order) &&
    request.price === order.price &&
    total <= order.quantity
  ) {
    if (total < order.quantity)
      checkNotional(total, order.price, market.instrument);

    return { remaining: request.quantity };
  }

  const { tier, position, limits } = account;
  const { result: plan, refusal } = attempt(() =>
    planOrder(request, market, tier, position, limits),
  );
  if (!refusal) return { plan };

  if (BRACKET_FIELDS.includes(refusal.field)) [refusal.field] = changed;
  throw refusal;
}

function amendedRequest(order, changes, { tickSize, lotSize }) {
  const { side, type, reduceOnly, filledQty } = order;
  const price = changes.price ?? order.price;
  const total = changes.quantity ?? order.quantity;

  return {
    ...order,
    price: price && roundPrice(price, side, tickSize),
    quantity: roundDownTo(total - filledQty, lotSize),
    leverage: reduceOnly ? 1 : order.leverage,
    worstPrice: null,
    ...(isWaitingStop(order)
      ? {
          triggerPrice:
            changes.triggerPrice ??
            (type === "stop" ? order.triggerPrice : null),
          trailDelta: changes.trailDelta ?? order.trailDelta,
        }
      : { type: "limit", triggerPrice: null, triggerDirection: null }),
  };
}

function checkEditable(order, request, changed) {
  if (changed.length === 0)
    throw new Refusal("invalid_request", { case: "no_change" });
  if (isWaitingStop(order)) checkOrderFields(request);

  const editable = editableFields(order);
  if (editable.length === 0) throw new Refusal("not_editable");

  const fixed = changed.find((field) => !editable.includes(field));
  if (fixed) throw new Refusal("not_editable", { case: fixed }, fixed);
}

/** What the edit sheet shows. The market and the account are those of `previewOrder`. */
export function previewAmendment(order, changes, market, account) {
  const { result, refusal } = attempt(() =>
    planAmendment(order, changes, market, account),
  );
  if (refusal) return { refusal };

  const { plan, trigger = plan?.trigger } = result;
  const before = order.quantity - order.filledQty;
  const remaining = plan?.remaining ?? result.remaining ?? before;
  const restingHold = (quantity) =>
    isRestingOrder(order) && !order.reduceOnly
      ? holdFor(order, quantity, order.price, account.tier)
      : 0n;
  const hold = plan?.hold ?? restingHold(remaining);

  return {
    refusal: shortfall(
      hold,
      account.available + restingHold(before),
      holdAsset(order, market.instrument),
      unpaidField(changes),
    ),
    price: plan?.price ?? order.price,
    quantity: order.filledQty + remaining,
    hold,
    ...trigger,
    keepsPlace: isGiven(result.remaining),
    tradesAtOnce: plan?.trigger === null && crossesBook(plan, market),
  };
}

/** The field that is to blame when a change cannot be paid for. */
export const unpaidField = (changes) =>
  ["quantity", ...FIELDS].find((field) => isGiven(changes[field]));
