import {
  MODES,
  SECOND_MS,
  fundingRate,
  isBeyond,
  nextFundingAt,
  positionCap,
  positionModeOf,
  sideOpenedBy,
  statusOf,
  valuationPrice,
} from "@tare/rules";
import { Book } from "../book/book.js";
import { Line } from "../orders/line.js";
import { PagedSet } from "../paged-set.js";
import { MarketRisk } from "../risk/market-risk.js";
import { hasOpenGap } from "../risk/shortfall.js";
import { SIDES, Takeovers } from "../risk/takeovers.js";
import { StopWatch } from "../stops/stop-watch.js";
import { inUnits } from "./levels.js";
import { MovingAverage } from "./moving-average.js";
import { PriceWatch } from "./price-watch.js";
import { hasDepth } from "./reopening.js";

const BASIS_WINDOW_MS = 150 * SECOND_MS;

/** How far into a book a sample looks. */
const MEASURED_LEVELS = 1000;

/** One instrument's book and prices, and all that waits on them. It is also the `market` of the trading rules. */
export class Market {
  book = new Book();

  /** By the provider's subaccount. */
  ladders = new Map();

  /** That of its base asset, from when the market is added to the state. */
  index = null;

  lastPrice = null;
  markPrice = null;

  /** The usual cap at the mark, which nearly every order is far below. Zero while there is no mark. */
  positionCap = 0n;

  basis = new MovingAverage(BASIS_WINDOW_MS);

  premiumSum = 0n;
  premiumSamples = 0;
  sampledAt = null;

  stopsOnLastPrice = new StopWatch(this, "last");
  stopsOnMark = new StopWatch(this, "mark");
  line = new Line(this);

  /** The orders whose hold may be for another fee than their owner pays now. */
  misfits = [];

  positions = new PagedSet();
  liquidations = new PriceWatch();
  marginWarnings = new PriceWatch();
  lossWatch = new PriceWatch();

  /** The size of all longs, the fund's included. */
  longSize = 0n;

  takeovers = { long: new Takeovers("long"), short: new Takeovers("short") };

  // Where sliced work has got to. `risk` holds all that a reload needs to find these places again.
  spared = { positions: new PriceWatch(), by: null };
  uncharged = null;
  deleverageQueues = null;
  jobs = new Map();

  /** The `{ book, instrument }` that the orders are being moved from, after a change of tick or lot. */
  former = null;

  hasProviders = false;
  hasLostQuotes = false;
  hasOutdatedRetries = false;
  unreportedLoss = 0n;

  pricesChanged = false;
  changed = false;

  #state;

  constructor(state, instrument) {
    this.#state = state;
    this.settings = state.settings;
    this.symbol = instrument.symbol;
    this.positionMode = positionModeOf(instrument);
    this.paysFunding = MODES[this.positionMode].paysFunding;
    this.instrument = instrument;
    this.risk = new MarketRisk(instrument.symbol);
  }

  get isOpen() {
    return statusOf(this.instrument).refusesAll === null;
  }

  get isDelisted() {
    return this.instrument.status === "delisted";
  }

  get takesOrders() {
    return this.isOpen && !this.risk.isRefitting;
  }

  /** Whether any position waits for its liquidation, or is the fund's. */
  get isLiquidating() {
    const { risk, takeovers } = this;

    return (
      risk.breaches.length + takeovers.long.count + takeovers.short.count > 0
    );
  }

  /** Whether a new order in the book may let some work go on. */
  get awaitsOrders() {
    return (
      this.line.size > 0 || this.isLiquidating || this.risk.reopensAt !== null
    );
  }

  /** Every order asks, and a fresh mark that has reached nobody is the quick answer. */
  hasOpenGap(side) {
    return (
      this.paysFunding &&
      this.markPrice !== null &&
      (this.isLiquidating || !this.indexFresh) &&
      hasOpenGap(this.#state, this, side)
    );
  }

  /** Whether such an order must wait, since it or its counterparty could open a position against an open gap. */
  holdsBack({ side, reduceOnly }) {
    const opened = sideOpenedBy(side);

    return (
      this.hasOpenGap(opened) ||
      (!reduceOnly && this.hasOpenGap(SIDES[opened].opposite))
    );
  }

  /** Whether its mark sets off liquidations, warnings and stops. */
  get followsMark() {
    return this.indexFresh && this.isOpen;
  }

  /** Whether the exchange may now send an order of this side and quantity into the book. */
  takesStops(side, quantity) {
    return (
      this.takesOrders &&
      (this.risk.reopensAt === null || hasDepth(this, side, quantity))
    );
  }

  /** The best provider's quote that an order on this side could take within its limit, or null. */
  bestQuoteWithin(side, limit) {
    let best = null;

    for (const { levels } of this.ladders.values()) {
      for (const quote of levels) {
        if (!quote.isResting || quote.side === side) continue;
        if (best === null || isBeyond(best.limitPrice, quote.limitPrice, side))
          best = quote;
      }
    }

    return best && !isBeyond(best.limitPrice, limit, side) ? best : null;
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

  /** Follows each change of the mark, the instrument or a setting. */
  renewPositionCap() {
    if (this.markPrice !== null)
      this.positionCap = positionCap(this, this.markPrice);
  }

  forgetPremiums() {
    this.premiumSum = 0n;
    this.premiumSamples = 0;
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

  /** The best levels of one side of its book, as `[price, size]`. */
  *depth(bookSide) {
    let count = 0;

    for (const level of bookSide.bestFirst()) {
      yield inUnits(level, this.instrument);

      count += 1;
      if (count === MEASURED_LEVELS) return;
    }
  }

  describePrices() {
    const { symbol, paysFunding, lastPrice, markPrice, indexFresh } = this;

    return {
      symbol,
      lastPrice,
      markPrice,
      bestBid: this.bestBid,
      bestAsk: this.bestAsk,
      indexPrice: this.index.price,
      indexSources: this.index.sources,
      indexFresh,
      indexUpdatedAt: this.index.updatedAt,
      valuationPrice: paysFunding ? null : valuationPrice(this),
      openInterest: paysFunding ? this.longSize : null,
      fundingRate: paysFunding ? this.fundingRate : null,
      nextFundingAt: paysFunding ? nextFundingAt(this.#state.now) : null,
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
