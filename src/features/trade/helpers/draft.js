// A draft is the order form as typed. `desk` is where it is typed: `{ instrument, mode }`.

import { isGiven, maxLeverage, readAmount, toPlainParams } from "@tare/rules";

import { positiveUnits } from "../../../helpers/amounts";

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

/** The typed prices that the order's type uses, by their names in a request. */
function typedPrices({
  type,
  price,
  triggerPrice,
  stopLimitPrice,
  trailDelta,
}) {
  const hasStopLimit = readAmount(stopLimitPrice).problem !== "empty";

  return {
    limit: { price },
    market: {},
    stop: hasStopLimit
      ? { triggerPrice, price: stopLimitPrice }
      : { triggerPrice },
    trailing_stop: { trailDelta },
  }[type];
}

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
    mode: desk.mode,
    side: draft.side,
    type: draft.type,
    ...Object.fromEntries(prices),
    ...(takesTimeInForce(draft) && { timeInForce: draft.timeInForce }),
    ...(desk.mode !== "spot" && {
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
  ...(type === "market" && { worstPrice: limitPrice }),
  ...(type === "stop" && { triggerDirection }),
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
