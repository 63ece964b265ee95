import {
  COLLATERAL,
  ONE,
  RULE_SETTINGS,
  Refusal,
  TOKEN,
  compare,
  formatUnits,
  maxLeverage,
  symbolOf,
} from "@tare/rules";
import { findMarket } from "../lookup.js";
import { endLaddersWhere } from "../orders/quotes.js";
import { Market } from "./market.js";
import { PriceIndex } from "./price-index.js";
import { updateMark } from "./price-updates.js";

const bySymbol = (a, b) => compare(a.symbol, b.symbol);

/** Markets take turns at the insurance account, so their order must not depend on how they were loaded. */
export function addMarket(state, instrument) {
  const index =
    state.indexes.get(instrument.base) ?? new PriceIndex(instrument.base);
  const market = new Market(state, instrument, index);
  const markets = [...state.markets.values(), market].sort(bySymbol);

  state.markets = new Map(markets.map((each) => [each.symbol, each]));
  state.indexes.set(index.asset, index);
  index.markets = markets.filter((each) => each.index === index);

  return market;
}

/** Lists an instrument, or changes the given fields of a listed one. Halting is a change of `status`. */
export function saveInstrument(state, command) {
  const { symbol, type } = command.instrument;
  const listed = type ? state.markets.get(symbol) : findMarket(state, symbol);
  const instrument = {
    status: "trading",
    maxPositionSize: null,
    listingPrice: null,
    ...listed?.instrument,
    ...command.instrument,
  };
  checkInstrument(instrument);
  if (listed) checkChange(listed, instrument);

  const market = listed ?? addMarket(state, instrument);
  market.instrument = instrument;
  state.changes.put("instruments", symbol, instrument);

  if (instrument.status === "halted")
    endLaddersWhere(state, (ladder) => ladder.market === market);
  updateMark(state, market);

  return instrument;
}

function demand(condition, reason, field) {
  if (!condition) throw new Refusal("invalid_instrument", reason, field);
}

function checkInstrument(instrument) {
  const { symbol, type, base, quote, tickSize, lotSize } = instrument;
  const ownSymbol = symbolOf(type, base, quote);
  const leverage = maxLeverage(type === "perp" ? "perp" : "margin", instrument);

  demand(symbol === ownSymbol, `The symbol must be ${ownSymbol}.`, "symbol");
  demand(
    quote === COLLATERAL && base !== quote,
    `Markets trade another asset against ${COLLATERAL}.`,
    "quote",
  );
  demand(
    tickSize > 0n && lotSize > 0n && (tickSize * lotSize) % ONE === 0n,
    "Tick × lot must be above zero and exact at 8 decimals.",
    "lotSize",
  );
  demand(
    leverage === instrument.maxLeverage,
    `Leverage can be ${leverage}x at most.`,
    "maxLeverage",
  );
  demand(
    base !== TOKEN || (type === "spot" && leverage === 1),
    `${TOKEN} has no outside index, and so no leverage.`,
    "maxLeverage",
  );
}

/** Orders, positions and unsent book changes are counted in the ticks and lots that they were made with. */
function checkChange(market, { tickSize, lotSize }) {
  const { instrument, book, positions, stopsOnMark, stopsOnLastPrice } = market;
  if (tickSize === instrument.tickSize && lotSize === instrument.lotSize)
    return;

  const isBookIdle = !book.bids.best && !book.asks.best && !book.hasChanges;
  demand(
    isBookIdle &&
      positions.size + stopsOnMark.size + stopsOnLastPrice.size === 0,
    "Tick and lot can change only while the market has no orders and no positions.",
    "tickSize",
  );
}

export function saveSetting(state, { name, value }) {
  if (!Object.hasOwn(RULE_SETTINGS, name))
    throw new Refusal("not_found", "There is no such setting.", "name");

  const { least, most } = RULE_SETTINGS[name];
  if (value < least || value > most) {
    throw new Refusal(
      "invalid_setting",
      `${name} must be between ${formatUnits(least)} and ${formatUnits(most)}.`,
      "value",
    );
  }

  state.settings[name] = value;
  state.changes.put("settings", name, { name, value });

  return { name, value };
}

/** All that a view of the markets starts from. Later changes repeat whole levels, so overlap does no harm. */
export function readMarkets(state) {
  const markets = [...state.markets.values()];
  const wholeBook = ({ book }) => ({
    bids: book.bids.levels(),
    asks: book.asks.levels(),
  });

  return {
    settings: Object.entries(state.settings).map(([name, value]) => ({
      name,
      value,
    })),
    instruments: markets.map((market) => market.instrument),
    prices: markets.map((market) => market.describePrices()),
    levels: markets.map((market) => market.describeLevels(wholeBook(market))),
  };
}
