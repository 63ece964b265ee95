// The tests speak decimal strings; the engine speaks BigInt units.

import { formatUnits, isDecimal, parseUnits } from "@tare/rules";

function mapLeaves(value, convert) {
  if (Array.isArray(value))
    return value.map((item) => mapLeaves(item, convert));
  if (!(value instanceof Object)) return convert(value);

  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, mapLeaves(item, convert)]),
  );
}

export const toUnits = (value) =>
  mapLeaves(value, (leaf) => (isDecimal(leaf) ? parseUnits(leaf) : leaf));

export const toDecimals = (value) =>
  mapLeaves(value, (leaf) =>
    typeof leaf === "bigint" ? formatUnits(leaf) : leaf,
  );
