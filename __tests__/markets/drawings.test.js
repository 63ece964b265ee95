import { formatUnits } from "@tare/rules";

import {
  depthAt,
  depthCurves,
  depthPath,
} from "../../src/features/marketDetail/helpers/depthCurves";
import { sparklinePoints } from "../../src/features/markets/helpers/movers";

const BOX = { width: 200, height: 100 };

const levels = (text) => text.match(/\S+/g)?.map((at) => at.split("x")) ?? [];

const curvesOf = (bids, asks, { tickSize = "0.01", mostLevels = 200 } = {}) =>
  depthCurves(
    { bids: levels(bids), asks: levels(asks) },
    { tickSize },
    mostLevels,
  );

const read = (curves, share) =>
  ["buy", "sell"].map((side) =>
    Object.values(depthAt(curves, side, share))
      .map(formatUnits)
      .join("x"),
  );

const paths = (curves) =>
  ["buy", "sell"].map((side) => depthPath(curves, side, BOX));

test("depth adds up away from the middle, and a far order does not squeeze the rest", () => {
  const curves = curvesOf("99x1 98x2 1x5000", "101x4 104x2");

  expect(read(curves, 1)).toEqual(["94.5x3", "105.5x6"]);
  expect(read(curves, 0.2)).toEqual(["98.9x1", "101.1x4"]);
  expect(paths(curves)).toEqual([
    "M81.8,100H81.8V83.3H63.6V50.0H0.0",
    "M118.2,100H118.2V33.3H172.7V0.0H200.0",
  ]);
});

test("depth ends where the published book does", () => {
  const curves = curvesOf("99x1 98x2", "101x4", { mostLevels: 2 });

  expect(read(curves, 1)).toEqual(["98x3", "102x4"]);
});

test("one order at a tiny price has a depth", () => {
  const curves = curvesOf("", "0.00000912x7", { tickSize: "0.00000001" });

  expect(read(curves, 1)).toEqual(["0.00000911x0", "0.00000913x7"]);
  expect(paths(curves)).toEqual([null, "M100.0,100H100.0V0.0H200.0"]);
});

test("a spread wider than the usual view still shows both sides", () => {
  expect(read(curvesOf("1x1", "199x2"), 1)).toEqual(["0x1", "208.9x2"]);
});

test.each([
  ["no trades", [], ""],
  ["one trade", ["5"], "0,50 200,50"],
  ["a flat price", ["5", "5"], "0,50 100,50 200,50"],
  ["a tiny price", ["0.00000912", "0.00000913"], "0,100 100,100 200,0"],
])("the sparkline of %s", (_, prices, points) => {
  const candles = prices.map((price) => ({ open: price, close: price }));

  expect(sparklinePoints(candles, BOX).join(" ")).toBe(points);
});
