import { ONE, SECOND_MS, abs, compare, multiplyDown } from "@tare/rules";

const SOURCE_LIFE_MS = 10 * SECOND_MS;
const STALE_AFTER_MS = 30 * SECOND_MS;

const lowestFirst = (a, b) =>
  compare(a.price, b.price) || a.publishedAt - b.publishedAt;

function median(sorted) {
  const lower = sorted[(sorted.length - 1) >> 1];
  const upper = sorted[sorted.length >> 1];

  return (lower + upper) / 2n;
}

/** An asset's price outside the exchange, as its providers report it. */
export class PriceIndex {
  markets = [];
  price = null;

  /** The `{ price, publishedAt }` reports behind `price`, lowest first. */
  sources = [];

  /** Null until providers agree for the first time after a start. */
  updatedAt = null;

  #reports = new Map();
  #alertAt = null;

  constructor(asset) {
    this.asset = asset;
  }

  isFreshAt(nowMs) {
    return this.updatedAt !== null && nowMs - this.updatedAt <= STALE_AFTER_MS;
  }

  /** Says whether enough providers agree for the index to be updated. */
  publish(providerId, price, nowMs, settings) {
    this.#reports.set(providerId, { price, publishedAt: nowMs });

    const recent = [...this.#reports.values()]
      .filter(({ publishedAt }) => nowMs - publishedAt <= SOURCE_LIFE_MS)
      .sort(lowestFirst);
    const middle = median(recent.map((report) => report.price));
    const tolerance = multiplyDown(middle, settings.indexToleranceRate);
    const agreeing = recent.filter(
      (report) => abs(report.price - middle) <= tolerance,
    );
    if (BigInt(agreeing.length) * ONE < settings.indexMinSources) return false;

    this.price = middle;
    this.sources = recent;
    this.updatedAt = nowMs;
    this.#alertAt = nowMs + STALE_AFTER_MS;

    return true;
  }

  /** True once for each outage. After a start, providers get the usual time to report. */
  takeStaleAlert(nowMs) {
    this.#alertAt ??= nowMs + STALE_AFTER_MS;
    if (this.price === null || nowMs <= this.#alertAt) return false;

    this.#alertAt = Infinity;
    return true;
  }
}
