// A draft is the order form as typed. `desk` is where it is typed: `{ instrument, mode, subaccountId }`.

import {
  isGiven,
  maxLeverage,
  MODES,
  ORDER_TYPES,
  toPlainParams,
} from "@tare/rules";

import { positiveUnits, readTyped } from "../../../helpers/amounts";

export const NO_SIZE = {
  quantity: "",
  total: "",
  percent: 0,
  sizedBy: "quantity",
};

export const BLANK_DRAFT = {
  ...NO_SIZE,
  side: "buy",
  type: "limit",
  price: "",
  keepsPrice: false,
  triggerPrice: "",
  stopLimitPrice: "",
  trailDelta: "1",
  leverage: 3,
  timeInForce: "gtc",
  reduceOnly: false,
};

const TYPED_PRICES = ["price", "triggerPrice", "trailDelta"];

/** Whether an order of this type can have the field. */
export const takes = (type, field) => Boolean(ORDER_TYPES[type]?.fields[field]);

export const isPricedFromBook = ({ type }) => takes(type, "worstPrice");

/** The prices to type for an order: each one's `name` in a request, and its `field` in a draft. */
export const priceFields = (type) =>
  Object.entries(ORDER_TYPES[type].fields)
    .filter(([name]) => TYPED_PRICES.includes(name))
    .map(([name, rule]) => {
      // A limit that may be left out has a field of its own, so that the form never fills it in.
      const isOptional = rule === "optional";
      return { name, field: isOptional ? "stopLimitPrice" : name, isOptional };
    });

/** The typed prices that the order uses, by their names in a request. */
const typedPrices = (draft) =>
  Object.fromEntries(
    priceFields(draft.type)
      .filter(
        ({ field, isOptional }) =>
          !isOptional || readTyped(draft[field]).problem !== "empty",
      )
      .map(({ name, field }) => [name, draft[field]]),
  );

/** The first field in which the user has typed a zero, if any. */
export const zeroField = (draft) =>
  [
    ...priceFields(draft.type).map(({ field }) => field),
    "quantity",
    "total",
  ].find((field) => readTyped(draft[field]).units === 0n);

export const takesTimeInForce = (draft) => "price" in typedPrices(draft);

export const leverageOf = (draft, { instrument, mode }) =>
  Math.min(draft.leverage, maxLeverage(mode, instrument));

/** All of the rules' `request` but its quantity. A price that cannot be read is undefined. */
export function termsOf(draft, desk) {
  const prices = Object.entries(typedPrices(draft)).map(([name, text]) => [
    name,
    positiveUnits(text),
  ]);

  return {
    subaccountId: desk.subaccountId,
    mode: desk.mode,
    side: draft.side,
    type: draft.type,
    ...Object.fromEntries(prices),
    ...(takesTimeInForce(draft) && { timeInForce: draft.timeInForce }),
    ...(MODES[desk.mode].hasPositions && {
      leverage: leverageOf(draft, desk),
      reduceOnly: draft.reduceOnly,
    }),
  };
}

/** The rules' `request`, or null while a field is empty or cannot be read. */
export function requestOf(draft, desk) {
  const needed = [draft.quantity, ...Object.values(typedPrices(draft))];
  if (!needed.every(positiveUnits)) return null;

  return { ...termsOf(draft, desk), quantity: positiveUnits(draft.quantity) };
}

/** What holds an order to its preview, however the market moves before it arrives. */
export const boundsOf = ({ type }, { limitPrice, triggerDirection }) => ({
  ...(takes(type, "worstPrice") && { worstPrice: limitPrice }),
  ...(takes(type, "triggerDirection") && { triggerDirection }),
});

/** A request as the API takes it, with the rounded amounts and the bounds that its preview showed. */
export function bodyOf(request, preview) {
  const amounts = ["quantity", "price", "triggerPrice", "trailDelta"]
    .filter((name) => isGiven(request[name]))
    .map((name) => [name, preview[name]]);

  return toPlainParams({
    ...request,
    ...Object.fromEntries(amounts),
    ...boundsOf(request, preview),
  });
}
