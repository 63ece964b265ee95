import {
  COLLATERAL,
  ONE,
  RULE_SETTINGS,
  Refusal,
  TOKEN,
  compare,
  maxLeverage,
  notFound,
  positionModeOf,
  symbolOf,
} from "@tare/rules";
import { findMarket } from "../lookup.js";
import { followNewSlippage } from "../stops/retrying.js";
import { allLevels } from "./levels.js";
import { Market } from "./market.js";
import { updateMark } from "./marks.js";
import { PriceIndex } from "./price-index.js";
import { findOddPosition, startRefitting } from "./refitting.js";
import { setInstrument, transition } from "./status.js";

const bySymbol = (a, b) => compare(a.symbol, b.symbol);

/** Markets take turns, so their order must not depend on how they were loaded. */
export function addMarket(state, market) {
  const { instrument } = market;
  const index =
    state.indexes.get(instrument.base) ?? new PriceIndex(instrument.base);
  const markets = [...state.markets.values(), market].sort(bySymbol);

  market.index = index;
  state.markets = new Map(markets.map((each) => [each.symbol, each]));
  if (instrument.status === "closing") state.closingMarkets.add(market);
  state.indexes.set(index.asset, index);
  index.markets = markets.filter((each) => each.index === index);

  return market;
}

const NOT_ENDING = { delistAt: null, settlementPrice: null };

/** Lists an instrument, which takes its `type`, or changes the given terms of a listed one. */
export function saveInstrument(state, command) {
  const { symbol, type } = command.instrument;
  const listed = type ? state.markets.get(symbol) : findMarket(state, symbol);
  const instrument = {
    maxPositionSize: null,
    listingPrice: null,
    ...NOT_ENDING,
    ...listed?.instrument,
    ...command.instrument,
    status: listed?.instrument.status ?? "trading",
  };
  checkInstrument(instrument);

  const market = listed ?? addMarket(state, new Market(state, instrument));
  const isRelisted = Boolean(type) && market.isDelisted;
  const hasNewSteps =
    instrument.tickSize !== market.instrument.tickSize ||
    instrument.lotSize !== market.instrument.lotSize;
  if (isRelisted || hasNewSteps) checkChange(market, instrument);

  if (hasNewSteps) startRefitting(state, market);
  setInstrument(state, market, instrument);
  if (isRelisted) transition(state, market, "list", NOT_ENDING);
  updateMark(state, market);

  return market.instrument;
}

function demand(condition, field, params) {
  if (!condition) throw new Refusal("invalid_instrument", params, field);
}

function checkInstrument(instrument) {
  const { symbol, type, base, quote, tickSize, lotSize } = instrument;
  const ownSymbol = symbolOf(type, base, quote);
  const most = maxLeverage(positionModeOf(instrument), instrument);

  demand(symbol === ownSymbol, "symbol", { case: "symbol", symbol: ownSymbol });
  demand(quote === COLLATERAL && base !== quote, "quote", {
    case: "quote",
    asset: COLLATERAL,
  });
  demand(
    tickSize > 0n && lotSize > 0n && (tickSize * lotSize) % ONE === 0n,
    "lotSize",
    { case: "steps" },
  );
  demand(most === instrument.maxLeverage, "maxLeverage", {
    case: "leverage",
    most,
  });
  demand(base !== TOKEN || (type === "spot" && most === 1), "maxLeverage", {
    case: "token",
    asset: TOKEN,
  });
}

/** It takes one step of the search, which in a large market goes on in slices. */
function checkChange(market, { lotSize, base }) {
  const { former, risk } = market;
  demand(former === null && !risk.isWindingUp, "symbol", { case: "busy" });

  const odd = findOddPosition(market, lotSize).next().value;
  demand(!odd, "lotSize", { case: "positions", size: odd?.size, asset: base });
}

export function saveSetting(state, { name, value }) {
  if (!Object.hasOwn(RULE_SETTINGS, name)) throw notFound("setting", "name");

  const { least, most } = RULE_SETTINGS[name];
  if (value < least || value > most)
    throw new Refusal("invalid_setting", { name, least, most }, "value");

  state.settings[name] = value;
  state.changes.put("settings", name, { name, value });
  for (const market of state.markets.values()) {
    market.renewPositionCap();
    if (name === "marketSlippageRate") followNewSlippage(state, market);
  }

  // A wider band, or another budget, may let what has waited go on.
  state.wakeAll();

  return { name, value };
}

/** All that a view of the markets starts from. Later changes repeat whole levels, so overlap does no harm. */
export function readMarkets(state) {
  const markets = [...state.markets.values()];

  return {
    settings: Object.entries(state.settings).map(([name, value]) => ({
      name,
      value,
    })),
    instruments: markets.map((market) => market.instrument),
    prices: markets.map((market) => market.describePrices()),
    levels: markets.map(allLevels),
  };
}
