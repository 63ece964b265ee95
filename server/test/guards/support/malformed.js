import { replaceAt, trailsIn, valueAt } from "./operations.js";

const nested = (depth) => JSON.parse("[".repeat(depth) + "]".repeat(depth));

const WRONG_TYPES = [
  null,
  undefined,
  true,
  [],
  {},
  ["1", "2"],
  { toString: 1 },
];
const NUMBERS = [0, -1, 1.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308];
const NUMERALS = [
  ...["0", "-1", "1e9", "NaN", "0x10", "١٢٣", "0.00000001", "0.000000001"],
  ...["1000000000000", "-1000000000000", "9".repeat(15), "9".repeat(400)],
];
const TEXTS = [
  ...["", " ", "\0", "a\0b", "\ud800", "a\r\nb", "'\"\\{,}%", "NULL", "💥"],
  ...["__proto__", "constructor", "0000-01-01", "2027-02-30", "x".repeat(5000)],
];
const MALFORMED = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...NUMERALS,
  ...TEXTS,
  nested(7),
  nested(1000),
];

const isObject = (value) => value?.constructor === Object;

/**
 * Copies of a valid input with one thing wrong: each field, each of `otherTrails` and an unknown field in each object
 * get `count` of the malformed values, picked by `random`.
 */
export function* spoil(input, { otherTrails = [], random, count }) {
  const present = trailsIn(input);
  const unknown = present
    .filter((trail) => isObject(valueAt(input, trail)))
    .map((trail) => [...trail, "unknown"]);

  for (const trail of [...present, ...otherTrails, ...unknown]) {
    const values = [...MALFORMED];

    while (values.length > Math.max(0, MALFORMED.length - count)) {
      const [value] = values.splice(random.integer(0, values.length - 1), 1);
      yield { trail, value, input: replaceAt(input, trail, value) };
    }
  }
}
