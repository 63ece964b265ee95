/** A time-weighted average over the last `windowMs`. Time before the first sample counts as zero. */
export class MovingAverage {
  #windowMs;
  #spans = [];
  #coveredMs = 0;
  #weightedSum = 0n;
  #sampledAt = null;

  constructor(windowMs) {
    this.#windowMs = windowMs;
  }

  get value() {
    return this.#weightedSum / BigInt(this.#windowMs);
  }

  /** Counts `value` for all the time since the sample before it. */
  sample(value, nowMs) {
    const lengthMs = nowMs - (this.#sampledAt ?? nowMs);
    this.#sampledAt = nowMs;
    if (lengthMs === 0) return;

    this.#spans.push({ value, lengthMs });
    this.#count(value, lengthMs);

    while (this.#coveredMs > this.#windowMs) {
      const [oldest] = this.#spans;
      const expiredMs = Math.min(
        oldest.lengthMs,
        this.#coveredMs - this.#windowMs,
      );

      this.#count(oldest.value, -expiredMs);
      oldest.lengthMs -= expiredMs;
      if (oldest.lengthMs === 0) this.#spans.shift();
    }
  }

  #count(value, lengthMs) {
    this.#weightedSum += value * BigInt(lengthMs);
    this.#coveredMs += lengthMs;
  }
}
