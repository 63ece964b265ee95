// What a server's processes must agree on is kept once, in their parent. This file has both ends of that.

import { SECOND_MS } from "@tare/rules";
import { within } from "./calls.js";

/** By then, a process has read the latest sign-outs from the database. */
const RELAY_PATIENCE_MS = SECOND_MS;

/** The parent's handlers for one child. Its places are freed when it has `ended`. */
export function serveChild(context, ended) {
  const { engine, jobs, rateLimits, takePlace, alertOperator } = context;
  const places = new Map();
  let placeCount = 0;

  function freePlace(id) {
    places.get(id)();
    places.delete(id);
  }
  ended.then(() => [...places.keys()].forEach(freePlace));

  return {
    activeEpoch: engine.activeEpoch,
    runJob: jobs.runNow,
    countRequest: rateLimits.count,
    alertOperator,
    freePlace,

    takePlace(room, key) {
      const free = takePlace(room, key);
      if (!free) return null;

      places.set((placeCount += 1), free);
      return placeCount;
    },
  };
}

/** A child's `context.parent`. */
export const reachParent = (call) => ({
  activeEpoch: () => call("activeEpoch"),
  runJob: (name) => call("runJob", name),
  countRequest: (name, owner) => call("countRequest", name, owner),
  alertOperator: (alert) => call("alertOperator", alert),

  async takePlace(room, key) {
    const id = await call("takePlace", room, key);

    return id ? () => void call("freePlace", id) : null;
  },

  /** Resolves once the parent has passed on all that was sent before. */
  async caughtUp() {
    await within(RELAY_PATIENCE_MS, call("activeEpoch"));
  },
});
