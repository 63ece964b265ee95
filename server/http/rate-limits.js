import { RateLimiterMemory } from "rate-limiter-flexible";
import { ownerOf } from "./address.js";
import { TimedRefusal } from "./errors.js";

// `points` requests in `duration` seconds, counted per user once signed in and per address before.
// Addresses get room for the many phones behind one carrier's gateway.
const REQUEST_LIMITS = {
  address: { points: 1000, duration: 10 },
  user: { points: 600, duration: 10 },
  signIn: { points: 300, duration: 60 },
  heavy: { points: 20, duration: 60 },
  proof: { points: 60, duration: 60 },
  // Apart from the rest, which an intruder could use up to keep the owner from locking.
  lock: { points: 20, duration: 60 },
  socketMessages: { points: 1000, duration: 10 },
  providerMessages: { points: 10_000, duration: 10 },
};

const SPENT_TOPIC = "requests-counted";
const SHARE_AFTER_MS = 20;

/**
 * Gateways tell each other what they have let through, so that no request waits for a shared counter. Gives the
 * function that reports one request.
 */
function shareCounts(bus, limiters) {
  const untold = [];
  const tell = () => bus.tellOthers(SPENT_TOPIC, untold.splice(0));

  bus.subscribe(SPENT_TOPIC, (spent) => {
    for (const [name, owner] of spent) limiters.get(name).penalty(owner);
  });

  return (name, owner) => {
    if (untold.length === 0) setTimeout(tell, SHARE_AFTER_MS);
    untold.push([name, owner]);
  };
}

export function createRateLimits({ config, clock, role, bus }) {
  if (config.RATE_LIMITS === "off") return { spend() {} };

  const limiters = new Map(
    Object.entries(REQUEST_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterMemory(limit),
    ]),
  );

  function refuse({ msBeforeNext }) {
    throw new TimedRefusal("rate_limited", {}, clock.now() + msBeforeNext);
  }

  const share = role === "gateway" && shareCounts(bus, limiters);

  return {
    spend(name, key) {
      const owner = ownerOf(key);

      return limiters
        .get(name)
        .consume(owner)
        .then(() => share && share(name, owner), refuse);
    },
  };
}
