import { EventEmitter } from "node:events";
import { MINUTE_MS, SECOND_MS } from "@tare/rules";
import { repeat } from "../loops.js";

/** Snapshots of many markets take their turns under a venue's rate limit. */
const FIRST_BOOK_MS = 2 * MINUTE_MS;

export const NOT_YET = "Its book has not come yet.";

const haveSameTop = (one, other) =>
  ["bids", "asks"].every((side) => one[side][0]?.[0] === other[side][0]?.[0]);

/** Gives how much later a message comes than the quickest did, which needs no agreement between the two clocks. */
function createLagMeter() {
  let leastOffsetMs = Infinity;
  let lastTimestamp;
  let lagMs = 0;

  return ({ timestamp }) => {
    if (timestamp && timestamp !== lastTimestamp) {
      const offsetMs = performance.now() - timestamp;

      lastTimestamp = timestamp;
      leastOffsetMs = Math.min(leastOffsetMs, offsetMs);
      lagMs = offsetMs - leastOffsetMs;
    }
    return lagMs;
  };
}

/**
 * One book of one venue, as ccxt holds it. It emits "move". Silence may be a quiet market or a dead stream, and a
 * heartbeat vouches only for the connection, so a silent book is compared with a snapshot.
 */
export class Feed extends EventEmitter {
  #book = null;
  #failure = NOT_YET;
  #trueAtMs = 0;
  #subscribedAtMs = 0;
  #isContradicted = false;

  constructor({ symbol, staleMs, explain }) {
    super();
    Object.assign(this, { symbol, staleMs, explain }).setMaxListeners(0);
  }

  get #ageMs() {
    return performance.now() - this.#trueAtMs;
  }

  /** The `book`, or the `problem`. */
  read() {
    if (!this.#book) return { problem: this.#failure };

    return this.#isContradicted || this.#ageMs > this.staleMs
      ? { problem: "Its book is stale." }
      : { book: this.#book };
  }

  async follow(exchange, signal, reconnect) {
    const lose = (error) => {
      this.#failure = this.explain(error);
      this.#take(null, 0);
    };
    const checks = { signal, pauseMs: this.staleMs / 10 };
    this.#book = null;
    this.#failure = NOT_YET;

    if (!exchange.has.watchOrderBook)
      return repeat({ ...checks, onError: lose }, () => this.#poll(exchange));

    repeat({ signal, pauseMs: SECOND_MS, onError: lose }, () =>
      this.#stream(exchange, signal),
    );

    // A failed check vouches for nothing, and so the book goes stale by itself.
    return repeat({ ...checks, onError() {} }, async () => {
      if (await this.#isStuck(exchange)) reconnect();
    });
  }

  #take(book, trueAtMs, isContradicted = false) {
    this.#isContradicted = isContradicted;
    this.#book = book;
    this.#trueAtMs = trueAtMs;
    this.emit("move");
  }

  async #poll(exchange) {
    const askedAtMs = performance.now();

    this.#take(await exchange.fetchOrderBook(this.symbol), askedAtMs);
  }

  async #stream(exchange, signal) {
    const lagOf = createLagMeter();
    this.#subscribedAtMs = performance.now();

    for (;;) {
      const book = await exchange.watchOrderBook(this.symbol);
      if (signal.aborted) return;

      this.#take(book, performance.now() - lagOf(book));
    }
  }

  async #isStuck(exchange) {
    const askedAtMs = performance.now();
    if (!this.#book) return askedAtMs - this.#subscribedAtMs > FIRST_BOOK_MS;
    if (this.#ageMs < this.staleMs / 3) return false;

    const trueAtMs = this.#trueAtMs;
    const snapshot = await exchange.fetchOrderBook(this.symbol);
    if (!this.#book) return false;

    if (haveSameTop(snapshot, this.#book)) {
      this.#take(this.#book, Math.max(askedAtMs, this.#trueAtMs));
      return false;
    }

    // The price has moved and the stream has not said so. It gets time to recover, but quotes must not wait for that.
    if (this.#trueAtMs === trueAtMs) this.#take(this.#book, trueAtMs, true);
    return this.#ageMs > this.staleMs;
  }
}
