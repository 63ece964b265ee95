import { trailingTrigger } from "@tare/rules";
import { PriceWatch } from "../markets/price-watch.js";
import { touchOrder } from "../orders/lifecycle.js";

/** The waiting stops that follow one price of one market. */
export class StopWatch {
  #triggers = new PriceWatch();

  /** Trailing stops also wait for a price better than their peak. */
  #peaks = new PriceWatch();

  get size() {
    return this.#triggers.size;
  }

  set(stop) {
    const { triggerDirection, triggerPrice, peakPrice } = stop.trigger;
    this.#triggers.set(stop, triggerDirection, triggerPrice);
    if (peakPrice === null) return;

    if (stop.isBuy) this.#peaks.set(stop, "falling", peakPrice - 1n);
    else this.#peaks.set(stop, "rising", peakPrice + 1n);
  }

  delete(stop) {
    this.#triggers.delete(stop);
    this.#peaks.delete(stop);
  }

  /** Moves the peaks that `price` improves on, and queues the stops that it sets off. */
  observe(state, price) {
    if (this.size === 0) return;

    for (const stop of this.#peaks.takeDue(price)) {
      const { trigger } = stop;

      trigger.peakPrice = price;
      trigger.triggerPrice = trailingTrigger(
        price,
        trigger.trailDelta,
        stop.side,
      );
      this.set(stop);
      touchOrder(state, stop);
    }

    for (const stop of this.#triggers.takeDue(price)) {
      this.delete(stop);
      state.dueStops.push(stop);
    }
  }
}
