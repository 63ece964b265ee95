import ipaddr from "ipaddr.js";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { TimedRefusal } from "./errors.js";

// `points` requests in `duration` seconds, counted per user once signed in and per address before.
// Addresses get room for the many phones behind one carrier's gateway.
const REQUEST_LIMITS = {
  address: { points: 1000, duration: 10 },
  user: { points: 600, duration: 10 },
  signIn: { points: 300, duration: 60 },
  heavy: { points: 20, duration: 60 },
  // Apart from the rest, which an intruder could use up to keep the owner from locking.
  lock: { points: 20, duration: 60 },
  socketMessages: { points: 1000, duration: 10 },
  providerMessages: { points: 10_000, duration: 10 },
};

const SPENT_TOPIC = "requests-counted";
const SHARE_AFTER_MS = 20;
const IPV6_NETWORK_PARTS = 4;

/** One IPv6 subscriber has a whole /64 to pick addresses from. Any other key stands for itself. */
function ownerOf(key) {
  if (!key?.includes(":") || !ipaddr.IPv6.isValid(key)) return key;

  const address = ipaddr.IPv6.parse(key);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_NETWORK_PARTS).join(":");
}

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
    throw new TimedRefusal(
      "rate_limited",
      "Too many requests. Wait a moment and try again.",
      clock.now() + msBeforeNext,
    );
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
