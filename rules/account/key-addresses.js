import ipaddr from "ipaddr.js";
import { asciiDigits } from "../input/digits.js";
import { Refusal } from "../refusal.js";

export const MAX_KEY_ADDRESSES = 20;

export const normalizeKeyAddress = (text) =>
  asciiDigits(text).trim().toLowerCase();

/** A list as people type it, with commas, semicolons, spaces or lines between. */
export const readKeyAddresses = (text) => [
  ...new Set(normalizeKeyAddress(text).match(/[^\s,;]+/g)),
];

// ipaddr.js would also read "10.1" and "010.0.0.1" as addresses, and not as those that were meant.
const isAddress = (text) =>
  ipaddr.IPv4.isValidFourPartDecimal(text) ||
  (ipaddr.IPv6.isValid(text) && !/[.%]/.test(text));

/** `[address, prefixBits]`, or undefined for what is neither an IP address nor a CIDR range. */
function readRange(text) {
  const [, start = "", prefix] = text.match(/^([^/]{2,45})(?:\/(\d+))?$/) ?? [];
  if (!isAddress(start)) return undefined;

  const address = ipaddr.parse(start);
  const allBits = address.toByteArray().length * 8;
  const bits = Number(prefix ?? allBits);
  return bits >= 1 && bits <= allBits ? [address, bits] : undefined;
}

export const keyAddressProblem = (text) =>
  readRange(text) ? null : new Refusal("ip_address_invalid", { text });

export function keyAddressesProblem(addresses) {
  if (addresses.length > MAX_KEY_ADDRESSES)
    return new Refusal("too_many_ip_addresses", { max: MAX_KEY_ADDRESSES });

  return addresses.map(keyAddressProblem).find(Boolean) ?? null;
}

/** Gives a test of whether a caller's IP address is on a key's list. */
export function keyAddressTest(addresses) {
  const ranges = { listed: addresses.map(readRange) };

  return (address) =>
    ipaddr.isValid(address ?? "") &&
    ipaddr.subnetMatch(ipaddr.process(address), ranges, "other") === "listed";
}
