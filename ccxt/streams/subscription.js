import { ask, askSignedIn } from "../transport/socket.js";

/**
 * One stream on one connection. A stream is:
 *
 * - `channel`
 * - `receive(data, subscription)`: takes in a message
 * - `reset()`, if what it holds is stale once messages may have been missed
 * - `catchUp(held)`, if it leaves no gap: reads over REST what was missed, and gives it in the shape of a message. `held`
 *   has the messages that will follow it
 * - `isPrivate`, if it needs a token
 */
export class Subscription {
  #exchange;
  #client;
  #stream;

  /** Messages that wait while the stream catches up. */
  #held = null;

  constructor(exchange, client, stream) {
    this.#exchange = exchange;
    this.#client = client;
    this.#stream = stream;
    this.start();
  }

  /** Starting again asks for a new snapshot. */
  start() {
    this.#stream.reset?.();
    this.started = this.#subscribe();
    this.started.catch((error) => this.end(error));
  }

  receive(data) {
    if (this.#held) {
      this.#held.push(data);
    } else {
      this.#stream.receive(data, this);
      this.#client.resolve(true, this.#stream.channel);
    }
  }

  /** Those who watch get the error, and their next call subscribes anew. */
  end(error) {
    const { channel } = this.#stream;
    const { futures, subscriptions } = this.#client;
    if (subscriptions[channel] !== this) return;

    this.error = error;
    delete subscriptions[channel];
    if (futures[channel]) this.#client.reject(error, channel);
  }

  async #subscribe() {
    const [exchange, client] = [this.#exchange, this.#client];
    const request = { op: "subscribe", data: this.#stream.channel };
    if (!this.#stream.catchUp) return ask(exchange, client, request);

    const held = (this.#held = []);
    await (this.#stream.isPrivate ? askSignedIn : ask)(
      exchange,
      client,
      request,
    );
    const missed = await this.#stream.catchUp(held);

    // By its answer the socket has brought all that is older than what was read, so nothing is seen to go back.
    await ask(exchange, client, { op: "ping" });

    this.#held = null;
    for (const data of [missed, ...held]) this.receive(data);
  }
}
