import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  divideDown,
  divideUp,
  formatUnits,
  isDecimal,
  multiplyDown,
  notionalOf,
  parseUnits,
  tierFor,
} from "../index.js";

const anyUnits = fc.bigInt(-(10n ** 30n), 10n ** 30n);

test("decimals are written with no exponent and no trailing zeros", () => {
  const texts = ["95.50", "0.00000012", "100", "0.0", "-0.5"];

  assert.deepEqual(
    texts.map((text) => formatUnits(parseUnits(text))),
    ["95.5", "0.00000012", "100", "0", "-0.5"],
  );
});

test("anything but an exact decimal string is refused", () => {
  for (const input of [1.5, "1e3", "", ".", "1.", " 1", "0.000000001", "NaN"]) {
    assert.equal(isDecimal(input), false);
    assert.throws(() => parseUnits(input), RangeError);
  }
});

test("every amount survives being written and read", () => {
  const survives = (units) => parseUnits(formatUnits(units)) === units;

  fc.assert(fc.property(anyUnits, survives), { seed: 1 });
});

test("division rounds the way that its name says, for either sign", () => {
  const brackets = (value, divisor) => {
    const below = value - divideDown(value, divisor) * divisor;
    const above = divideUp(value, divisor) * divisor - value;

    return [below, above].every((gap) => gap >= 0n && gap < divisor);
  };

  fc.assert(fc.property(anyUnits, fc.bigInt(1n, 10n ** 12n), brackets), {
    seed: 2,
  });
});

test("each tier starts exactly at its threshold", () => {
  const stakes = [
    "1799.99999999",
    "1800",
    "9999.99999999",
    "10000",
    "49999.99999999",
    "50000",
  ];

  assert.deepEqual(
    stakes.map((staked) => tierFor(parseUnits(staked)).level),
    [0, 1, 1, 2, 2, 3],
  );
});

test("a notional worked out in parts is the whole product, rounded down", () => {
  const anySize = fc.oneof(
    fc.bigInt(0n, 10n ** 10n),
    fc.bigInt(0n, 10n ** 30n),
  );

  fc.assert(
    fc.property(anySize, anySize, (quantity, price) =>
      assert.equal(notionalOf(quantity, price), multiplyDown(quantity, price)),
    ),
    { seed: 1 },
  );
});
