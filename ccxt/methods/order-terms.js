// ccxt's arguments and unified params as the fields of an order. Any other param goes to the exchange as it is, which
// refuses one that it does not know.

import { InvalidOrder, NotSupported } from "ccxt";
import { toDecimal } from "./decimals.js";
import { requireIsolated } from "./leverage.js";

export const TIMES_IN_FORCE = {
  GTC: "gtc",
  IOC: "ioc",
  FOK: "fok",
  PO: "post_only",
};

const DIRECTIONS = { ascending: "rising", descending: "falling" };

/** By an order's side, the way that the price must move to set off each kind of closing stop. */
export const CLOSING_TRIGGERS = {
  stopLossPrice: { sell: "falling", buy: "rising" },
  takeProfitPrice: { sell: "rising", buy: "falling" },
};

const TRIGGER_PARAMS = [
  "triggerPrice",
  "stopPrice",
  "trailingPercent",
  ...Object.keys(CLOSING_TRIGGERS),
];

const UNIFIED_PARAMS = [
  ...TRIGGER_PARAMS,
  "defaultMarginMode",
  "hedged",
  "marginMode",
  "postOnly",
];

function choose(choices, given, name) {
  if (given === undefined || Object.hasOwn(choices, given))
    return choices[given];

  throw new InvalidOrder(
    `tare takes ${name} as one of ${Object.keys(choices).join(", ")}, not "${given}"`,
  );
}

export const priceOf = (exchange, { symbol }, price, name = "price") =>
  exchange.priceToPrecision(symbol, toDecimal(price, name));

export const quantityOf = (exchange, { symbol }, amount) =>
  exchange.amountToPrecision(symbol, toDecimal(amount, "amount"));

/** The name of the param that makes it a stop, if one does. `stopPrice` is the old name of `triggerPrice`. */
function triggerParamOf(exchange, params) {
  const [name, ...others] = TRIGGER_PARAMS.filter((each) =>
    exchange.valueIsDefined(params[each]),
  );
  const rival = others.find((other) => other !== "stopPrice");
  if (rival) {
    throw new InvalidOrder(
      `tare takes ${name} or ${rival} on one order, not both`,
    );
  }

  return name;
}

function triggerTerms(exchange, market, params) {
  const name = triggerParamOf(exchange, params);

  return name === "trailingPercent"
    ? { trailDelta: toDecimal(params[name], name) }
    : { triggerPrice: priceOf(exchange, market, params[name], name) };
}

function stopTerms(exchange, market, { side, mode }, params) {
  const name = triggerParamOf(exchange, params);
  if (!name) return {};

  const closingDirection = CLOSING_TRIGGERS[name]?.[side];
  const [direction] = exchange.handleTriggerDirectionAndParams(
    params,
    undefined,
    true,
  );

  return {
    type: name === "trailingPercent" ? "trailing_stop" : "stop",
    ...triggerTerms(exchange, market, params),
    triggerDirection:
      closingDirection ?? choose(DIRECTIONS, direction, "triggerDirection"),
    ...(closingDirection &&
      mode !== "spot" && { reduceOnly: params.reduceOnly ?? true }),
  };
}

/** The trigger of an attached `stopLoss` or `takeProfit`. */
function attachedTrigger(exchange, market, params, name) {
  const given = params[name] ?? undefined;
  if (typeof given !== "object") return priceOf(exchange, market, given, name);

  const { stopPrice, triggerPrice = stopPrice, type, ...more } = given;
  const isPlain =
    (type ?? "market") === "market" &&
    Object.values(more).every((value) => !exchange.valueIsDefined(value));
  if (!isPlain || !exchange.valueIsDefined(triggerPrice)) {
    throw new NotSupported(
      `tare takes ${name} as { triggerPrice } alone: it closes all at market`,
    );
  }

  return priceOf(exchange, market, triggerPrice, name);
}

function modeOf(exchange, market, params) {
  const [marginMode] = exchange.handleMarginModeAndParams(
    "createOrder",
    params,
  );
  if (marginMode) requireIsolated(marginMode);
  if (params.hedged)
    throw new NotSupported("tare has one position in a market, never two");
  if (market.swap) return "perp";

  const accountType = params.type ?? exchange.options.defaultType;
  return marginMode || accountType === "margin" ? "margin" : "spot";
}

function timeInForceOf(exchange, type, params) {
  if (exchange.isPostOnly(type === "market", false, params))
    return TIMES_IN_FORCE.PO;

  const given = exchange.safeStringUpper(params, "timeInForce");
  return choose(TIMES_IN_FORCE, given, "timeInForce");
}

function leverageOf(exchange, { symbol }, mode, params) {
  const usual =
    mode === "spot" ? undefined : exchange.options.leverages[symbol];

  return exchange.valueIsDefined(params.leverage)
    ? Number(params.leverage)
    : usual;
}

/** The body of `POST /orders` for ccxt's `{ symbol, type, side, amount, price, params }`. */
export function orderTerms(exchange, order) {
  const params = order.params ?? {};
  const market = exchange.market(order.symbol);
  const mode = modeOf(exchange, market, params);
  const side = exchange.safeStringLower(order, "side");
  const type = choose(
    { limit: "limit", market: "market" },
    exchange.safeStringLower(order, "type", ""),
    "an order's type",
  );

  return Object.assign(
    exchange.omit(params, UNIFIED_PARAMS),
    {
      symbol: market.id,
      mode,
      side,
      type,
      quantity: quantityOf(exchange, market, order.amount),
      price: priceOf(exchange, market, type === "limit" ? order.price : null),
      worstPrice: toDecimal(params.worstPrice, "worstPrice"),
      clientOrderId: exchange.safeString(params, "clientOrderId"),
      timeInForce: timeInForceOf(exchange, type, params),
      leverage: leverageOf(exchange, market, mode, params),
      stopLoss: attachedTrigger(exchange, market, params, "stopLoss"),
      takeProfit: attachedTrigger(exchange, market, params, "takeProfit"),
    },
    stopTerms(exchange, market, { side, mode }, params),
  );
}

/** The body of `PATCH /orders/{id}`. An order keeps its side, its type and its client id. */
export function amendedTerms(
  exchange,
  { symbol, type, amount, price, params },
) {
  const market = exchange.market(symbol);

  return {
    ...exchange.omit(params, TRIGGER_PARAMS, "clientOrderId"),
    quantity: quantityOf(exchange, market, amount),
    price: priceOf(exchange, market, type === "market" ? null : price),
    ...triggerTerms(exchange, market, params),
  };
}
