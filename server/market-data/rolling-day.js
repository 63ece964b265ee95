import { DAY_MS, MINUTE_MS, max, min, periodStart } from "@tare/rules";
import { extendCandle } from "./candles.js";

/** The first of the 1,440 minutes that end with the present one. */
export const dayStartsAt = (nowMs) =>
  periodStart(nowMs, MINUTE_MS) + MINUTE_MS - DAY_MS;

/** One market's last 24 hours, kept up from its one-minute candles. */
export class RollingDay {
  #symbol;
  #candles = [];
  #closeBefore = null;
  #high = null;
  #low = null;
  #volume = 0n;
  #quoteVolume = 0n;

  constructor(symbol) {
    this.#symbol = symbol;
  }

  /** Takes a new minute, or more of the latest. */
  add(candle) {
    const latest = this.#candles.at(-1);

    if (latest?.time === candle.time) extendCandle(latest, candle);
    else this.#candles.push({ ...candle });

    this.#widenRange(candle);
    this.#volume += candle.volume;
    this.#quoteVolume += candle.quoteVolume;
  }

  /** Says whether any minute was dropped. */
  dropBefore(startMs) {
    const countBefore = this.#candles.length;
    let hasLostExtreme = false;

    while (this.#candles[0]?.time < startMs) {
      const { high, low, close, volume, quoteVolume } = this.#candles.shift();

      this.#closeBefore = close;
      this.#volume -= volume;
      this.#quoteVolume -= quoteVolume;
      hasLostExtreme ||= high === this.#high || low === this.#low;
    }

    if (hasLostExtreme) {
      this.#high = null;
      this.#low = null;
      for (const candle of this.#candles) this.#widenRange(candle);
    }

    return this.#candles.length < countBefore;
  }

  /** `open` is the price as it stood 24 hours ago or, in a younger market, its first. */
  figures() {
    return {
      symbol: this.#symbol,
      open: this.#closeBefore ?? this.#candles[0]?.open ?? null,
      high: this.#high,
      low: this.#low,
      volume: this.#volume,
      quoteVolume: this.#quoteVolume,
    };
  }

  #widenRange({ high, low }) {
    this.#high = max(this.#high ?? high, high);
    this.#low = min(this.#low ?? low, low);
  }
}
