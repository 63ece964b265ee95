import { formatUnits, parseUnits, ratioDown } from "@tare/rules";
import { formatDecimal, formatTime } from "../../formats.js";

const PERCENT_STEP = parseUnits("0.01");

export const presentInstrument = (instrument) => ({
  symbol: instrument.symbol,
  type: instrument.type,
  base: instrument.base,
  quote: instrument.quote,
  tickSize: formatUnits(instrument.tickSize),
  lotSize: formatUnits(instrument.lotSize),
  minNotional: formatUnits(instrument.minNotional),
  maxLeverage: instrument.maxLeverage,
  maxPositionSize: formatDecimal(instrument.maxPositionSize),
  listingPrice: formatDecimal(instrument.listingPrice),
  status: instrument.status,
});

/** Rounded towards zero, so that a rise and a fall of one size read alike. */
function percentChange(from, to) {
  if (from === null || to === null) return 0n;

  return (ratioDown((to - from) * 100n, from) / PERCENT_STEP) * PERCENT_STEP;
}

/** A ticker but for its `ts`. */
export function presentFigures({ instrument, prices, day }) {
  const last = prices.lastPrice ?? prices.indexPrice ?? instrument.listingPrice;

  return {
    symbol: instrument.symbol,
    last: formatDecimal(last),
    change24h: formatUnits(percentChange(day.open, last)),
    volume24h: formatUnits(day.quoteVolume),
    baseVolume24h: formatUnits(day.volume),
    high24h: formatDecimal(day.high ?? last),
    low24h: formatDecimal(day.low ?? last),
    indexPrice: formatDecimal(prices.indexPrice),
    markPrice: formatDecimal(prices.markPrice),
    indexFresh: prices.indexFresh,
    fundingRate: formatDecimal(prices.fundingRate),
    nextFundingAt: formatTime(prices.nextFundingAt),
  };
}

export const stampTickers = (figures, clock) =>
  figures.map((each) => ({ ...each, ts: formatTime(clock.now()) }));

export const allTickers = ({ markets, clock }) =>
  stampTickers(markets.all().map(presentFigures), clock);

const presentLevel = ([price, size]) => [formatUnits(price), formatUnits(size)];

export const presentBook = ({ epoch, seq, bids, asks }) => ({
  epoch,
  seq,
  bids: bids.map(presentLevel),
  asks: asks.map(presentLevel),
});

export const presentTrade = ({ id, symbol, side, price, qty, ts }) => ({
  id: String(id),
  symbol,
  side,
  price: formatUnits(price),
  qty: formatUnits(qty),
  ts: formatTime(ts),
});

/** As mail writes it. */
export function marketName(symbol) {
  const [type, base, quote] = symbol.split("_");

  return type === "PERP" ? `${base}/${quote} perpetual` : `${base}/${quote}`;
}
