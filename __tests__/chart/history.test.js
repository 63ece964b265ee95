import { act, waitFor } from "@testing-library/react-native";
import { candleNumber, candleStart, HOUR_MS } from "@tare/rules";

import { createCandleRoutes } from "../../dev/fake-server/candles";
import { TIME } from "../../dev/fake-server/fixtures/common";
import { PAGE_SIZE, pageOf } from "../../src/features/chart/helpers/pages";
import {
  createSeriesMaker,
  createTracer,
} from "../../src/features/chart/helpers/series";
import { useHistory } from "../../src/features/chart/hooks/useHistory";
import { queryClient, queryKeys } from "../../src/services";
import { tickers } from "../../src/services/socket/tickers";
import {
  signIn,
  waitForCalls,
  waitForLivePrice,
  withFakeServer,
} from "../support/fakeServer";
import { renderHookWithServices } from "../support/services";

const symbol = "SPOT_SOL_USDT";
const ROUTE = "GET /candles/:symbol";
const COUNT = 3000;
const NOW = candleNumber(Date.parse(TIME), HOUR_MS);

const studies = [
  { name: "ema", periods: [9, 50, 200] },
  { name: "rsi", periods: [14] },
  { name: "macd", periods: [12, 26, 9] },
];

const routes = createCandleRoutes(() => Date.parse(TIME), COUNT);
const server = withFakeServer(routes);

const timeOf = (number) => new Date(candleStart(number, HOUR_MS)).toISOString();
const tick = (number, last) =>
  act(async () =>
    tickers.set(symbol, { ...tickers.get(symbol), last, ts: timeOf(number) }),
  );

async function openChart() {
  server.moveClock(Date.parse(TIME) - Date.now());
  await signIn();
  const { result } = renderHookWithServices(() =>
    useHistory({ symbol, interval: "1h", count: 60, studies }),
  );
  const history = () => result.current.query.data;

  const untilRead = (page) =>
    waitFor(() =>
      expect(
        [0, 1, 2, 3, 4, 5].every((back) => history().isRead(page - back)),
      ).toBe(true),
    );

  await waitForCalls(server, "subscribe account", 1);
  await waitForLivePrice(server, symbol);
  await waitFor(() => expect(history().latest).toBe(NOW));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await untilRead(pageOf(NOW));

  return {
    history,
    async look(first, last) {
      act(() => result.current.onSight({ first, last }));
      await untilRead(first);
      await untilRead(last);
    },
  };
}

test("ticks move the last candle, start the next, and are left out if they are from another time", async () => {
  const { history } = await openChart();

  for (const price of ["103", "98.5", "101"]) await tick(NOW, price);
  await tick(NOW + 1, "102");
  await tick(NOW - 5, "50");

  expect(history().latest).toBe(NOW + 1);
  expect(history().candleAt(NOW)).toMatchObject({
    high: "103",
    low: "98.5",
    close: "101",
  });
  expect(history().candleAt(NOW + 1)).toEqual({
    time: timeOf(NOW + 1),
    open: "101",
    high: "102",
    low: "101",
    close: "102",
    volume: "0",
  });
});

test("keeping current reads only the last two candles again", async () => {
  const { history } = await openChart();
  const readBefore = server.callsTo(ROUTE).length;

  await act(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.candles() }),
  );

  expect(server.callsTo(ROUTE).slice(readBefore)).toMatchObject([
    { query: { from: timeOf(NOW - 1) } },
  ]);
  expect(history().candleAt(NOW - 2).time).toBe(timeOf(NOW - 2));
});

test("the chart stays while a page that has just begun cannot be read", async () => {
  const { history } = await openChart();

  server.refuse(ROUTE, { code: "rate_limited", reason: "Too many." });
  await tick((pageOf(NOW) + 1) * PAGE_SIZE, "100");

  expect(history().candleAt(NOW).close).toBe("100");
});

test("a page's indicators are the same from any view, and agree with those of the whole history", async () => {
  const { history, look } = await openChart();
  const page = pageOf(NOW) - 2;

  async function valuesSeenFrom(first, last) {
    await look(first, last);
    const series = createSeriesMaker(studies)(history());
    const start = page * PAGE_SIZE - series.from;

    return series.studies.flatMap(({ lines }) =>
      lines.flatMap((line) => [...line.slice(start, start + PAGE_SIZE)]),
    );
  }

  const values = await valuesSeenFrom(page, page + 1);
  expect(await valuesSeenFrom(page - 9, page)).toEqual(values);
  expect(history().earliest).toBe(NOW - COUNT + 1);

  const { items } = routes[ROUTE]({ query: { interval: "1h", limit: COUNT } });
  const closes = items
    .filter(({ time }) => time < timeOf((page + 1) * PAGE_SIZE))
    .map(({ close }) => Number(close));
  const whole = studies.flatMap((study) =>
    createTracer(study)(closes).flatMap((line) => line.slice(-PAGE_SIZE)),
  );

  expect(values).toHaveLength(7 * PAGE_SIZE);
  expect(
    Math.max(...values.map((value, at) => Math.abs(value - whole[at]))),
  ).toBeLessThan(0.001);
});
