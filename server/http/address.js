import ipaddr from "ipaddr.js";
import proxyaddr from "proxy-addr";

const IPV6_NETWORK_PARTS = 4;

// Some proxies add the caller's port, which would give each connection a limit of its own.
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

const PROXY_UNSET = {
  kind: "proxy_unset",
  subject: "Requests come through a proxy, but PROXY_HOPS is not set",
  text: "All visitors count as one address, and share its rate limits. Set PROXY_HOPS to the number of your proxies.",
};

/** The caller's IP address, as the outermost of the operator's proxies saw it. */
export function addressOf({ config, alertOperator }, request) {
  const { PROXY_HOPS } = config;
  if (PROXY_HOPS === undefined && request.headers["x-forwarded-for"])
    alertOperator(PROXY_UNSET);

  const address = proxyaddr(request, (_, hop) => hop < PROXY_HOPS);
  return address?.replace(WITH_PORT, "$1$2");
}

/** Whom a limit counts. One IPv6 subscriber has a whole /64 to pick addresses from; any other key stands for itself. */
export function ownerOf(key) {
  if (!key?.includes(":") || !ipaddr.IPv6.isValid(key)) return key;

  const address = ipaddr.IPv6.parse(key);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_NETWORK_PARTS).join(":");
}
