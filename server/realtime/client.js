import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { SECOND_MS } from "@tare/rules";

export const MAX_MESSAGE_BYTES = 32 * 1024;
export const MAX_UNSENT_BYTES = 1024 * 1024;

/** How long a socket has to say whose it is. */
export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * One socket, whichever its transport. It emits `end` when it is no longer served, and then `close` when its
 * connection is gone. Its `link` has:
 *
 * - `send(channel, message)`
 * - `encode(channel, message)`: one function for all links of a transport, any of which can `write(encoded)`
 * - `close(cause)`: says goodbye, because of `signedOut`, `tokenTooOld`, `noRoom` or `restart`
 * - `cutOff()`: waits for nothing
 * - `hasHandshake`: whether a token may come with its opening
 * - `reader`: what to `pause()` and `resume()`
 */
export class Client extends EventEmitter {
  id = randomUUID();
  isOpen = true;
  isSeated = false;

  /** Both undefined until it has shown a token. */
  caller;
  token;

  #lastTurn = Promise.resolve();

  constructor(address, link) {
    super();
    this.address = address;
    this.link = link;
  }

  /** Runs `work`, which must not fail, after all that was given before it; or never, if the socket ends first. */
  inTurn(work) {
    this.#lastTurn = this.#lastTurn.then(() => this.isOpen && work());
  }

  close(cause) {
    this.#end();
    this.link.close(cause);
  }

  cutOff() {
    this.#end();
    this.link.cutOff();
  }

  noteClosed() {
    this.#end();
    this.emit("close");
  }

  #end() {
    if (!this.isOpen) return;

    this.isOpen = false;
    this.emit("end");
  }
}
