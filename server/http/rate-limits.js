import { RateLimiterMemory } from "rate-limiter-flexible";
import { TimedRefusal } from "./errors.js";

// `points` requests in `duration` seconds, counted per user once signed in and per address before.
// Addresses get room for the many phones behind one carrier's gateway.
const REQUEST_LIMITS = {
  address: { points: 1000, duration: 10 },
  user: { points: 600, duration: 10 },
  signIn: { points: 300, duration: 60 },
  heavy: { points: 20, duration: 60 },
  socketMessages: { points: 1000, duration: 10 },
  providerMessages: { points: 10_000, duration: 10 },
};

export function createRateLimits({ settings, clock }) {
  if (settings.RATE_LIMITS === "off") return { spend() {} };

  const limiters = new Map(
    Object.entries(REQUEST_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterMemory(limit),
    ]),
  );

  function refuse({ msBeforeNext }) {
    throw new TimedRefusal(
      "rate_limited",
      "Too many requests. Wait a moment and try again.",
      clock.now() + msBeforeNext,
    );
  }

  return {
    spend: (name, key) => limiters.get(name).consume(key).catch(refuse),
  };
}
