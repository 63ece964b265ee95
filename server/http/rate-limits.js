import { SECOND_MS } from "@tare/rules";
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

// A burst across several fronts could pass so small a limit many times over before they had told each other.
const isCountedByParent = (name) => REQUEST_LIMITS[name].duration >= 60;

const SPENT_TOPIC = "requests-counted";
const SHARE_AFTER_MS = 20;

/**
 * Fronts and gateways tell each other what they have let through, so that no request waits for a shared counter. Gives the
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

export function createRateLimits({
  config,
  clock,
  role,
  bus,
  parent,
  isFront,
}) {
  if (config.RATE_LIMITS === "off") return { spend() {} };

  const limiters = new Map(
    Object.entries(REQUEST_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterMemory(limit),
    ]),
  );

  function refuse(standing) {
    const retryAtMs = clock.now() + standing.msBeforeNext;

    throw Object.assign(new TimedRefusal("rate_limited", {}, retryAtMs), {
      standing,
    });
  }

  const share = (isFront || role === "gateway") && shareCounts(bus, limiters);

  // The front's own count comes first, so that a flood never reaches the parent.
  function consume(name, owner) {
    const consuming = limiters.get(name).consume(owner);
    if (!isFront || !isCountedByParent(name)) return consuming;

    return consuming.then(async () => {
      const { isOver, ...standing } = await parent.countRequest(name, owner);

      return isOver ? Promise.reject(standing) : standing;
    });
  }

  return {
    /** Counts a request of one of this process's fronts. */
    async count(name, owner) {
      const { consumedPoints, remainingPoints, msBeforeNext } = await limiters
        .get(name)
        .penalty(owner);
      const isOver = consumedPoints > REQUEST_LIMITS[name].points;

      return { isOver, remainingPoints, msBeforeNext };
    },

    /** Resolves with the `standing` that a refusal also has: `{ remainingPoints, msBeforeNext }`. */
    spend(name, key) {
      const owner = ownerOf(key);

      return consume(name, owner).then((standing) => {
        if (share) share(name, owner);
        return standing;
      }, refuse);
    },
  };
}

export const RATE_LIMIT_HEADERS = [
  "RateLimit-Limit",
  "RateLimit-Remaining",
  "RateLimit-Reset",
];

/** Spends one HTTP request, and says in its answer's headers how many are left. */
export function spendRequest(rateLimits, response, name, key) {
  function show({ remainingPoints, msBeforeNext }) {
    const [limit, remaining, reset] = RATE_LIMIT_HEADERS;

    response.setHeader(limit, REQUEST_LIMITS[name].points);
    response.setHeader(remaining, remainingPoints);
    response.setHeader(reset, Math.ceil(msBeforeNext / SECOND_MS));
  }

  return rateLimits.spend(name, key)?.then(show, (refusal) => {
    show(refusal.standing);
    throw refusal;
  });
}
