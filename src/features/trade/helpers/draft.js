// A draft is the order form as typed. `desk` is where it is typed: `{ instrument, mode, subaccountId, position, limits }`.

import {
  BRACKET_FIELDS,
  bracketFields,
  holdsBaseAsset,
  isFillOrKill,
  isGiven,
  isStopType,
  maxLeverage,
  MODES,
  ORDER_TYPES,
  TIMES_IN_FORCE,
  toPlainParams,
} from "@tare/rules";

import { positiveUnits, readTyped } from "../../../helpers/amounts";

export const NO_SIZE = {
  quantity: "",
  total: "",
  percent: 0,
  sizedBy: "quantity",
};

export const NO_STOPS = { takeProfit: "", stopLoss: "" };

export const BLANK_DRAFT = {
  ...NO_SIZE,
  ...NO_STOPS,
  hasStops: false,
  stopUnit: "price",
  risk: "",
  side: "buy",
  type: "limit",
  price: "",
  keepsPrice: false,
  triggerPrice: "",
  stopLimitPrice: "",
  trailDelta: "1",
  leverage: 3,
  leverageChosenFor: null,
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
export const zeroField = (draft, stops) =>
  [
    ...priceFields(draft.type).map(({ field }) => field),
    "quantity",
    "total",
    ...Object.keys(stops.values),
  ].find((field) => readTyped(draft[field]).units === 0n);

const takesTimeInForce = (draft) => "price" in typedPrices(draft);

export const timesInForce = ({ type }) =>
  Object.keys(TIMES_IN_FORCE).filter(
    (timeInForce) => !(isStopType(type) && isFillOrKill({ timeInForce })),
  );

const timeInForceOf = (draft) =>
  timesInForce(draft).includes(draft.timeInForce)
    ? draft.timeInForce
    : BLANK_DRAFT.timeInForce;

/** The market's own ceiling, or the subaccount's if that is lower. */
export const mostLeverage = ({ instrument, mode, limits }) =>
  Math.min(maxLeverage(mode, instrument), limits?.maxLeverage ?? Infinity);

/** An open position's, unless the user has chosen another while it was open. */
function leverageOf(draft, desk) {
  const { position } = desk;
  const followsPosition = position && position.id !== draft.leverageChosenFor;
  const { leverage } = followsPosition ? position : draft;

  return Math.min(leverage, mostLeverage(desk));
}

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
    ...(takesTimeInForce(draft) && { timeInForce: timeInForceOf(draft) }),
    ...(MODES[desk.mode].hasPositions && {
      leverage: leverageOf(draft, desk),
      reduceOnly: draft.reduceOnly,
    }),
  };
}

/** The typed take-profit and stop-loss that the order carries. A value that cannot be read is undefined. */
export function stopsOf(draft, terms, position) {
  const fields = draft.hasStops ? bracketFields(terms, position) : [];
  const values = fields
    .filter((field) => readTyped(draft[field]).problem !== "empty")
    .map((field) => [field, positiveUnits(draft[field])]);

  return { unit: draft.stopUnit, values: Object.fromEntries(values) };
}

/** A size by risk holds only while the order is an entry that carries its stop-loss as a price. */
export const canSizeByRisk = (draft, terms, position) =>
  draft.hasStops &&
  draft.stopUnit === "price" &&
  !holdsBaseAsset(terms) &&
  bracketFields(terms, position).length > 0;

/** The rules' `request` but for its stops, or null while a field is empty or cannot be read. */
export function requestOf(draft, terms, stops) {
  const needed = [draft.quantity, ...Object.values(typedPrices(draft))];
  if (!needed.every(positiveUnits)) return null;
  if (!Object.values(stops.values).every(Boolean)) return null;

  return { ...terms, quantity: positiveUnits(draft.quantity) };
}

/** What holds an order to its preview, however the market moves before it arrives. */
export function boundsOf({ type }, { limitPrice, triggerDirection, bracket }) {
  const stops = BRACKET_FIELDS.filter((field) => bracket?.[field]);

  return {
    ...(takes(type, "worstPrice") && { worstPrice: limitPrice }),
    ...(takes(type, "triggerDirection") && { triggerDirection }),
    ...Object.fromEntries(stops.map((field) => [field, bracket[field]])),
  };
}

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
