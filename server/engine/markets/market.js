import {
  MODES,
  SECOND_MS,
  fundingRate,
  nextFundingAt,
  valuationPrice,
} from "@tare/rules";
import { Book } from "../book/book.js";
import { Line } from "../orders/line.js";
import { MarketRisk } from "../risk/market-risk.js";
import { StopWatch } from "../stops/stop-watch.js";
import { MovingAverage } from "./moving-average.js";
import { PriceWatch } from "./price-watch.js";

const BASIS_WINDOW_MS = 150 * SECOND_MS;

/** One instrument's book and prices, and all that waits on them. It is also the `market` of the trading rules. */
export class Market {
  book = new Book();

  lastPrice = null;
  markPrice = null;
  basis = new MovingAverage(BASIS_WINDOW_MS);

  premiumSum = 0n;
  premiumSamples = 0;
  sampledAt = null;

  stopsOnLastPrice = new StopWatch(this, "last");
  stopsOnMark = new StopWatch(this, "mark");
  line = new Line(this);

  /** The orders that were loaded with a hold for other fees than today's. */
  misfits = [];

  positions = new Set();
  liquidations = new PriceWatch();
  marginWarnings = new PriceWatch();

  /** The margin positions that insurance has taken over, by side. */
  takeovers = new Map();

  pricesChanged = false;
  changed = false;

  #state;

  constructor(state, instrument, index) {
    this.#state = state;
    this.settings = state.settings;
    this.symbol = instrument.symbol;
    this.isPerp = instrument.type === "perp";
    this.instrument = instrument;
    this.index = index;
    this.risk = new MarketRisk(instrument.symbol);
  }

  get takesOrders() {
    return this.instrument.status !== "halted";
  }

  /** Whether the exchange may now send an order of this side and quantity into the book. */
  takesStops() {
    return this.takesOrders;
  }

  get indexFresh() {
    return this.index.isFreshAt(this.#state.now);
  }

  get bestBid() {
    return this.book.bids.best?.first.limitPrice ?? null;
  }

  get bestAsk() {
    return this.book.asks.best?.first.limitPrice ?? null;
  }

  /** The rate that the samples so far would give. */
  get fundingRate() {
    const meanPremium = this.premiumSum / BigInt(this.premiumSamples || 1);

    return fundingRate(meanPremium, this.settings.fundingCapRate);
  }

  stopsFor(mode) {
    return MODES[mode].stopsWatch === "last"
      ? this.stopsOnLastPrice
      : this.stopsOnMark;
  }

  toTicks(price) {
    return Number(price / this.instrument.tickSize);
  }

  toLots(quantity) {
    return Number(quantity / this.instrument.lotSize);
  }

  /** A book level as `[price, size]`. */
  inUnits({ priceTicks, lots }) {
    const { tickSize, lotSize } = this.instrument;

    return [BigInt(priceTicks) * tickSize, BigInt(lots) * lotSize];
  }

  describeLevels({ bids, asks }) {
    return {
      symbol: this.symbol,
      bids: bids.map((level) => this.inUnits(level)),
      asks: asks.map((level) => this.inUnits(level)),
    };
  }

  describePrices() {
    const { symbol, isPerp, lastPrice, markPrice, indexFresh } = this;

    return {
      symbol,
      lastPrice,
      markPrice,
      indexPrice: this.index.price,
      indexFresh,
      indexUpdatedAt: this.index.updatedAt,
      valuationPrice: isPerp ? null : valuationPrice(this),
      fundingRate: isPerp ? this.fundingRate : null,
      nextFundingAt: isPerp ? nextFundingAt(this.#state.now) : null,
    };
  }

  get table() {
    return "marketPrices";
  }

  toRecord() {
    const {
      symbol,
      lastPrice,
      markPrice,
      premiumSum,
      premiumSamples,
      sampledAt,
    } = this;

    return {
      symbol,
      lastPrice,
      indexPrice: this.index.price,
      markPrice,
      premiumSum,
      premiumSamples,
      sampledAt,
    };
  }
}
