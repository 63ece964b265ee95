// The worked examples are from Steven Achelis, "Technical Analysis from A to Z", as transcribed with their pages in
// tests/atoz.txt of github.com/TulipCharts/tulipindicators. That book rounds the MACD's weights, so its example is from
// test/data/cs-macd.csv of github.com/bukosabino/ta, up to 7 May 2009. Each line's last values are given.

import { INDICATORS } from "../../src/features/chart/helpers/indicators";
import { createTracer } from "../../src/features/chart/helpers/series";

const numbers = (text) => text.trim().split(/\s+/).map(Number);

const AVERAGED = "25 24.875 24.781 24.594 24.5 24.625 25.219 27.25";

const EXAMPLES = [
  {
    name: "ma",
    source: "page 207",
    periods: [5],
    closes: AVERAGED,
    lines: ["24.75 24.675 24.744 25.238"],
  },
  {
    name: "ema",
    source: "page 209",
    periods: [5],
    closes: AVERAGED,
    lines: ["25 24.958 24.899 24.797 24.698 24.674 24.856 25.654"],
  },
  {
    name: "bollinger",
    source: "page 73",
    periods: [5, 2],
    closes: "31.875 32.125 32.3125 32.125 31.875 32.3125 32.25 32.4375 32.8125",
    lines: [
      "32.3979 32.4721 32.5048 32.5824 32.9427",
      "32.0625 32.15 32.175 32.2 32.3375",
      "31.7271 31.8279 31.8452 31.8176 31.7323",
    ],
  },
  {
    name: "rsi",
    source: "page 299",
    periods: [5],
    closes: `37.875 39.5 38.75 39.8125 40 39.875 40.1875 41.25 41.125 41.625 41.25 40.1875 39.9375 39.9375 40.5`,
    lines: [
      "76.6667 78.8679 84.9158 81.4863 84.5968 73.0851 49.3173 45.0119 45.0119 57.9252",
    ],
  },
  {
    name: "macd",
    source: "the spreadsheet",
    periods: [12, 26, 9],
    closes: `30.2 30.28 30.45 29.35 29.35 29.29 28.83 28.73 28.67 28.85 28.64 27.68 27.21 26.87 27.41 26.94 26.52 26.52
      27.09 27.69 28.45 28.53 28.67 29.01 29.87 29.8 29.75 30.65 30.6 30.76 31.17 30.89 30.04 30.66 30.6 31.97 32.1
      32.03 31.63 31.85 32.71 32.76 32.58 32.13 33.12 33.19 32.52 32.44 33.22 32.83 33.62 33.75 33.6 34.08 34.58 34.22
      34.77 34.74 35.01 34.94`,
    lines: [
      "0.9999930042 1.019230408 1.017103241",
      "0.9359471644 0.952603813 0.9655036986",
      "0.06404583986 0.06662659472 0.05159954209",
    ],
  },
];

beforeEach(() => {
  // Hermes lacks it, and some of the library's other indicators call it.
  jest.spyOn(global, "structuredClone").mockImplementation(() => {
    throw new ReferenceError("structuredClone");
  });
});

afterEach(() => global.structuredClone.mockRestore());

test.each(EXAMPLES)(
  "$name agrees with $source",
  ({ closes, lines, ...study }) => {
    const traced = createTracer(study)(numbers(closes));

    lines.map(numbers).forEach((published, index) => {
      const ours = traced[index].slice(-published.length);
      const errors = ours.map((value, at) => Math.abs(value - published[at]));

      expect(Math.max(...errors)).toBeLessThan(0.001);
    });
  },
);

test.each([
  ["stands still", "7 7 7 7", 50],
  ["only rises", "7 7 8 8", 100],
  ["only falls", "7 7 6 6", 0],
])("the RSI of a price that %s", (_, closes, value) => {
  const [line] = createTracer({ name: "rsi", periods: [2] })(numbers(closes));

  expect(line.at(-1)).toBe(value);
});

test.each(EXAMPLES)(
  "$name is the same after any ticks as when it is worked out afresh",
  ({ name }) => {
    const study = {
      name,
      periods: INDICATORS[name].settings.map(({ least }, at) => least + at),
    };
    const follow = createTracer(study);
    const closes = numbers(EXAMPLES.at(-1).closes);

    const corrected = closes.map((close, at) => (at === 30 ? 61 : close));
    const ticks = closes.flatMap((close, at) =>
      [close + 3, close - 2, close].map((price) => [
        ...closes.slice(0, at),
        price,
      ]),
    );

    for (const known of [...ticks, corrected, closes.slice(0, -1)]) {
      expect(follow(known)).toEqual(createTracer(study)(known));
    }
  },
);
