// Prices and sizes are units here. Only the pixels are floats.

import { abs, max, min, parseUnits, roundPrice } from "@tare/rules";

/** Orders further than this from the middle would squeeze the rest into a line. */
const WIDEST_PERCENT = 5n;

function toSteps(levels, middle) {
  let total = 0n;

  return levels.map(([price, size]) => {
    total += parseUnits(size);
    return { distance: abs(parseUnits(price) - middle), total };
  });
}

/**
 * A book that is not empty, as the `total` size within each `distance` of its `middle`. Both sides are drawn out to the
 * same `reach`. A side with `mostLevels` may go on unseen, so the chart ends where that side does.
 */
export function depthCurves({ bids, asks }, { tickSize }, mostLevels) {
  const tick = parseUnits(tickSize);
  const [bestBid] = bids[0] ?? asks[0];
  const [bestAsk] = asks[0] ?? bids[0];
  const middle = (parseUnits(bestBid) + parseUnits(bestAsk)) / 2n;

  const steps = { buy: toSteps(bids, middle), sell: toSteps(asks, middle) };
  const sides = Object.values(steps).filter((side) => side.length > 0);
  const nearest = sides.map((side) => side[0].distance).reduce(max);
  const furthest = sides.map((side) => side.at(-1).distance).reduce(max);
  const shown = max(nearest, min(furthest, (middle * WIDEST_PERCENT) / 100n));

  const reach = sides
    .filter((side) => side.length >= mostLevels)
    .map((side) => side.at(-1).distance)
    .reduce(min, shown + max(tick, shown / 10n));

  return { tick, middle, reach, steps };
}

const stepsWithin = ({ steps }, side, distance) =>
  steps[side].filter((step) => step.distance <= distance);

/** The `price` that lies a `share` of the way to one side's edge, and the `total` size up to it. */
export function depthAt(curves, side, share) {
  const { middle, reach, tick } = curves;
  const distance = (reach * BigInt(Math.round(share * 1000))) / 1000n;

  // Rounded towards the middle, as an order of the other side is.
  const price =
    side === "buy"
      ? roundPrice(max(middle - distance, 0n), "sell", tick)
      : roundPrice(middle + distance, "buy", tick);

  return {
    price,
    total: stepsWithin(curves, side, distance).at(-1)?.total ?? 0n,
  };
}

const deepestOf = (curves) =>
  max(depthAt(curves, "buy", 1).total, depthAt(curves, "sell", 1).total);

/** One side's staircase as an SVG path, from the floor at its best price out to the edge. Null for an empty side. */
export function depthPath(curves, side, { width, height }) {
  const steps = stepsWithin(curves, side, curves.reach);
  if (steps.length === 0) return null;

  const deepest = Number(deepestOf(curves));
  const outward = side === "buy" ? -1 : 1;
  const xOf = (distance) =>
    (
      (width / 2) *
      (1 + (outward * Number(distance)) / Number(curves.reach))
    ).toFixed(1);
  const yOf = (total) => (height * (1 - Number(total) / deepest)).toFixed(1);

  const stairs = steps.map(
    ({ distance, total }) => `H${xOf(distance)}V${yOf(total)}`,
  );

  return `M${xOf(steps[0].distance)},${height}${stairs.join("")}H${xOf(curves.reach)}`;
}
