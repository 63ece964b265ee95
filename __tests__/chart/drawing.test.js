import { CANDLE_INTERVALS, candleNumber } from "@tare/rules";
import range from "lodash/range";

import {
  frameOf,
  gridTicks,
  numberAt,
  ticksAt,
  xOf,
  yOf,
} from "../../src/features/chart/helpers/frame";
import { INDICATORS } from "../../src/features/chart/helpers/indicators";
import { layOut } from "../../src/features/chart/helpers/layout";
import { drawPaths } from "../../src/features/chart/helpers/paths";
import { priceOfTicks } from "../../src/features/chart/helpers/prices";
import { createSeriesMaker } from "../../src/features/chart/helpers/series";
import {
  describePlaces,
  placeTags,
} from "../../src/features/chart/helpers/tags";
import {
  formatCandleTime,
  markedSpan,
  timeMarks,
} from "../../src/features/chart/helpers/timeMarks";
import { DEFAULT_LOOK } from "../../src/features/chart/hooks/useChartChoices";

const EVERY_STUDY = Object.keys(INDICATORS).map((name) => ({
  name,
  periods: DEFAULT_LOOK.periods[name],
}));

/** A chart with one flat candle at each of the `prices`. */
function chartOf(
  prices,
  {
    tickSize = "0.01",
    studies = [],
    style = "candles",
    linePrices = [],
    position,
  } = {},
) {
  const latest = prices.length - 1;
  const ends = { earliest: 0, latest };
  const candles = prices.map((price) => ({
    open: price,
    high: price,
    low: price,
    close: price,
    volume: "0",
  }));

  const series = createSeriesMaker(studies)({
    ...ends,
    from: 0,
    to: prices.length,
    isRead: () => true,
    candleAt: (number) => candles[number],
  });
  const layout = layOut({ width: 390, height: 400, priceLength: 8, studies });
  const scene = {
    ...ends,
    series,
    layout,
    style,
    linePrices,
    tick: Number(tickSize),
    marks: [],
    ratio: 1,
  };
  const frame = frameOf(scene, { position: position ?? latest, span: 60 });

  return { frame, paths: drawPaths(scene, frame) };
}

test.each([
  [
    "one trade",
    "1",
    ["100"],
    ["96", "97", "98", "99", "100", "101", "102", "103", "104"],
  ],
  [
    "a flat price",
    "0.1",
    Array(200).fill("64000"),
    [
      "63200",
      "63400",
      "63600",
      "63800",
      "64000",
      "64200",
      "64400",
      "64600",
      "64800",
    ],
  ],
  [
    "a tiny price",
    "0.00000001",
    ["0.00000891", "0.00000912"],
    [
      "0.0000089",
      "0.00000895",
      "0.000009",
      "0.00000905",
      "0.0000091",
      "0.00000915",
    ],
  ],
  ["a price of one tick", "1", ["1"], ["1", "2", "3", "4", "5"]],
])(
  "%s gets round grid prices and whole coordinates",
  (_, tickSize, prices, grid) => {
    const { frame } = chartOf(prices, { tickSize });
    const exact = (ticks) => priceOfTicks(ticks, { tickSize });

    expect(gridTicks(frame).map(exact)).toEqual(grid);
    expect(exact(ticksAt(frame, yOf(frame, Number(prices.at(-1)))))).toBe(
      prices.at(-1),
    );

    for (const [style, path] of Object.entries({
      candles: "bodies.up",
      line: "line",
    })) {
      const { paths } = chartOf(prices, {
        tickSize,
        style,
        studies: EVERY_STUDY,
      });

      expect(paths[path]).not.toBe("");
      expect(Object.values(paths).join("")).toMatch(/^[MLhvz\d -]+$/);
    }
  },
);

test("a candle without volume has no bar, and a line has a dot only at the present", () => {
  const look = { style: "line", studies: EVERY_STUDY };
  const prices = Array(200).fill("100");
  const { paths } = chartOf(prices, look);

  expect(paths["volume.up"]).toBe("");
  expect(paths.line.endsWith(paths.head.match(/^M(.+)h1$/)[1])).toBe(true);
  expect(chartOf(prices, { ...look, position: 100 }).paths.head).toBe("");
});

test("only the candles in view are drawn and scaled to", () => {
  const prices = range(1000, 6000).map(String);
  const { frame, paths } = chartOf(prices, { position: 3000 });

  expect([frame.first, frame.last]).toEqual([2940, 3003]);
  expect(paths["bodies.up"].match(/M/g)).toHaveLength(64);
  expect(frame.high).toBeLessThan(4008);
  expect(numberAt(frame, xOf(frame, 2970) + 2)).toBe(2970);
});

test("the scale glides out to a spike as it nears the edge", () => {
  const prices = range(200).map((at) =>
    String(at === 150 ? 200 : 100 + (at % 2)),
  );
  const highs = range(135, 152, 0.25).map(
    (position) => chartOf(prices, { position }).frame.high,
  );
  const steps = highs.slice(1).map((high, at) => high - highs[at]);

  expect([highs[0], highs.at(-1)]).toEqual([101, 200]);
  expect(Math.max(...steps)).toBeLessThan(4);
});

test("the scale takes in a near line; tags never overlap, and far ones wait at the edge", () => {
  const linePrices = [500, 400, 300, 200, 105.1, 105, 97, 50];
  const { frame } = chartOf(["100", "110"], { linePrices });
  const places = placeTags(linePrices, frame, 320);

  expect(places).toEqual([
    null,
    null,
    { x: 156, y: 12, beyond: "up" },
    { x: 0, y: 12, beyond: "up" },
    { x: 0, y: 148, beyond: null },
    { x: 0, y: 168, beyond: null },
    { x: 0, y: 348, beyond: null },
    { x: 0, y: 366, beyond: "down" },
  ]);
  expect(
    linePrices.filter((_, at) => describePlaces(places)[at]?.isStacked),
  ).toEqual([105, 50]);
});

test("where one far tag fits, it is the liquidation price's", () => {
  const linePrices = [60, 50];
  const { frame } = chartOf(["100", "110"], { linePrices });

  expect(placeTags(linePrices, frame, 260, [false, true])).toEqual([
    null,
    { x: 0, y: 366, beyond: "down" },
  ]);
});

test.each([
  ["1d", 30, ["7 Dec", "14 Dec", "21 Dec", "28 Dec", "4 Jan"]],
  ["1w", 60, ["2026", "Apr", "Jul", "Oct", "2027"]],
])("candles of %s are marked at round times", (interval, span, labels) => {
  const lengthMs = CANDLE_INTERVALS[interval];
  const position = candleNumber(Date.parse("2027-01-05T12:00Z"), lengthMs);
  const marks = timeMarks(
    markedSpan({ position, span, slot: 320 / span }, lengthMs),
    lengthMs,
  );

  expect(
    marks
      .filter(({ number }) => number > position - span && number <= position)
      .map(({ number, unit }) => formatCandleTime(number, lengthMs, unit)),
  ).toEqual(labels);
});
