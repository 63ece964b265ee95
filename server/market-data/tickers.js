import { parseUnits, ratioDown } from "@tare/rules";

const PERCENT_STEP = parseUnits("0.01");

/** Rounded towards zero, so that a rise and a fall of one size read alike. */
function percentChange(from, to) {
  if (from === null || to === null) return 0n;

  return (ratioDown((to - from) * 100n, from) / PERCENT_STEP) * PERCENT_STEP;
}

/** A ticker but for its `ts`. */
export function figuresOf({ instrument, prices, day }) {
  const last = prices.lastPrice ?? prices.indexPrice ?? instrument.listingPrice;

  return {
    symbol: instrument.symbol,
    status: instrument.status,
    last,
    bid: prices.bestBid,
    ask: prices.bestAsk,
    open24h: day.open ?? last,
    change24h: percentChange(day.open, last),
    volume24h: day.quoteVolume,
    baseVolume24h: day.volume,
    high24h: day.high ?? last,
    low24h: day.low ?? last,
    indexPrice: prices.indexPrice,
    markPrice: prices.markPrice,
    indexFresh: prices.indexFresh,
    openInterest: prices.openInterest,
    fundingRate: prices.fundingRate,
    nextFundingAt: prices.nextFundingAt,
  };
}

export const stampTickers = (figures, clock) =>
  figures.map((each) => ({ ...each, ts: clock.now() }));
