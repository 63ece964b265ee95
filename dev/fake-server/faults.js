import { setTimeout as sleep } from "node:timers/promises";

const NO_FAULT = (answer) => answer();

/** A refusal on its way to the client: `{ code, reason, field?, retryAt? }` with its status. */
export class HttpRefusal extends Error {
  constructor(status, body) {
    super(body.reason);
    Object.assign(this, { status, body });
  }
}

/** Switches that spoil a route, such as "POST /orders", until it is restored. */
export function createFaults() {
  const faults = new Map();

  const switches = {
    /** The route does its work at once, and answers late. */
    delay(route, delayMs) {
      faults.set(route, async (answer) => {
        const body = answer();
        await sleep(delayMs, undefined, { ref: false });
        return body;
      });
    },

    /** The route does nothing, and gives this answer. */
    answer(route, body) {
      faults.set(route, () => body);
    },

    /** The route, or a socket's "handshake", does nothing and says why. */
    refuse(route, { status = 422, ...body }) {
      faults.set(route, () => {
        throw new HttpRefusal(status, body);
      });
    },

    /** The route does its work, and the connection breaks before the answer. */
    loseReply(route) {
      faults.set(route, (answer, request) => {
        answer();
        request.socket.destroy();
      });
    },

    /** The connection breaks before the route has heard of the request. */
    loseRequest(route) {
      faults.set(route, (answer, request) => {
        request.socket.destroy();
      });
    },

    restore(route) {
      faults.delete(route);
    },
  };

  return { switches, faultOf: (route) => faults.get(route) ?? NO_FAULT };
}
