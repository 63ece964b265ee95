import { act, screen } from "@testing-library/react-native";
import times from "lodash/times";

import { MARKET_ANSWERS } from "../../dev/fake-server/fixtures/markets";
import { TopMovers } from "../../src/features/markets/components/movers/TopMovers";
import { ALL_SYMBOLS, tickers } from "../../src/services/socket/tickers";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

const server = withFakeServer();

const INSTRUMENTS = times(500, (place) => ({
  ...MARKET_ANSWERS["GET /instruments"].items[0],
  symbol: `SPOT_C${place}_USDT`,
  base: `C${place}`,
  status: place === 499 ? "delisted" : "trading",
}));

const moveAll = (time, changeAt) =>
  act(() => {
    const entries = INSTRUMENTS.map(({ symbol }, place) => [
      symbol,
      {
        change24h: String(changeAt(place)),
        heardAtMs: Date.parse(`2027-01-06T${time}Z`),
      },
    ]);
    tickers.set(ALL_SYMBOLS, Object.fromEntries(entries));
  });

const shown = () =>
  screen
    .getAllByText(/^C\d+$/)
    .map(({ props }) => props.children)
    .join(" ");

test("of 500 markets, the six that moved most either way are picked once a minute, and only they are read", async () => {
  renderWithServices(<TopMovers instruments={INSTRUMENTS} />);

  moveAll("12:00:01", (place) => (place % 2 ? -place : place) / 10);
  expect(shown()).toBe("C498 C497 C496 C495 C494 C493");

  moveAll("12:00:56", (place) => Number(place === 7));
  expect(shown()).toBe("C498 C497 C496 C495 C494 C493");

  moveAll("12:01:01", (place) => Number(place === 7 || place === 498));
  expect(shown()).toBe("C7 C498");
  await waitForCalls(server, "GET /candles/:symbol", 7);
});
