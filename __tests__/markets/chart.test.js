import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";

import {
  candlePaths,
  layOut,
} from "../../src/features/markets/helpers/chartGeometry";
import { useLiveCandles } from "../../src/features/markets/hooks/useLiveCandles";
import { tickers } from "../../src/services/socket/tickers";

const SYMBOL = "SPOT_SOL_USDT";

const at = (clock) => `2027-01-06T${clock}:00.000Z`;
const flat = (clock, price) => ({
  time: at(clock),
  open: price,
  high: price,
  low: price,
  close: price,
  volume: "0",
});
const tick = (clock, last) =>
  act(() => tickers.set(SYMBOL, { last, ts: at(clock) }));

const HISTORY = [flat("11:45", "100"), flat("12:00", "100")];

function followHistory() {
  tick("12:01", "100");
  return renderHook(() => useLiveCandles(SYMBOL, HISTORY), {
    wrapper: NavigationContainer,
  }).result;
}

test("ticks move the last candle's close and keep its high and low", () => {
  const candles = followHistory();

  for (const price of ["103", "98.5", "101"]) tick("12:14", price);

  expect(candles.current).toEqual([
    HISTORY[0],
    { ...HISTORY[1], high: "103", low: "98.5", close: "101" },
  ]);
});

test("a tick in the next period starts a candle at the last close", () => {
  const candles = followHistory();

  tick("12:15", "102");

  expect(candles.current).toEqual([
    HISTORY[1],
    { ...flat("12:15", "102"), open: "100", low: "100" },
  ]);
});

test.each(["11:59", "15:00"])(
  "a tick at %s does not belong to these candles",
  (clock) => {
    const candles = followHistory();

    tick(clock, "50");

    expect(candles.current).toEqual(HISTORY);
  },
);

test.each([
  ["0.1", ["60344.3", "64405.5"], ["61000", "62000", "63000", "64000"]],
  [
    "0.00000001",
    ["0.00000012", "0.00000031"],
    ["0.00000015", "0.0000002", "0.00000025", "0.0000003"],
  ],
  ["1", ["100"], ["97", "98", "99", "100", "101", "102", "103"]],
])(
  "at a tick of %s, prices %j get round grid prices and real coordinates",
  (tickSize, prices, gridPrices) => {
    const candles = prices.map((price) => flat("12:00", price));

    const layout = layOut({ candles, tickSize, width: 300, height: 240 });

    expect(layout.gridPrices).toEqual(gridPrices);
    expect(JSON.stringify(candlePaths(candles, layout))).not.toMatch(
      /NaN|Infinity/,
    );
  },
);
