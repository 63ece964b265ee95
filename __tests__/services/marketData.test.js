import { createStackNavigator } from "@react-navigation/stack";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import { BOOK, TICKERS } from "../../dev/fake-server/fixtures/markets";
import {
  peekTicker,
  useAllTickers,
  useBook,
  useIsPriceOld,
  useTicker,
  useTickers,
  useTradingBlock,
} from "../../src/hooks";
import {
  signIn,
  waitForCalls,
  waitForLivePrice,
  withFakeServer,
} from "../support/fakeServer";
import {
  renderHookWithServices,
  renderWithServices,
} from "../support/services";

const server = withFakeServer();

const SOL = "SPOT_SOL_USDT";
const BTC = "SPOT_BTC_USDT";
const CHANNEL = `book:${SOL}`;

const sendBook = (message) =>
  server.emit(CHANNEL, {
    type: "delta",
    epoch: BOOK.epoch,
    bids: [],
    asks: [],
    ...message,
  });

const watched = () => server.callsTo("watch").at(-1)?.symbols;

beforeEach(() => signIn());

test("what is made of several markets is never read with only a part of a tick", async () => {
  const symbols = TICKERS.map(({ symbol }) => symbol);
  const read = jest.fn(() =>
    symbols.map((symbol) => peekTicker(symbol)?.last).join(),
  );
  const { result } = renderHookWithServices(() => useTickers(symbols, read));
  for (const symbol of symbols) await waitForLivePrice(server, symbol);
  read.mockClear();

  server.emit("ticker", {
    items: TICKERS.map((ticker) => ({ ...ticker, last: "7" })),
  });
  await waitFor(() => expect(result.current).toBe("7,7,7"));

  const seen = read.mock.results.map(({ value }) => value);
  expect(new Set(["100,100,100", ...seen])).toEqual(
    new Set(["100,100,100", "7,7,7"]),
  );
});

describe("the book", () => {
  let book;
  const waitForBids = (bids) =>
    waitFor(() => expect(book.current.bids).toEqual(bids));

  beforeEach(async () => {
    book = renderHookWithServices(() => useBook(SOL)).result;
    await waitForCalls(server, `subscribe ${CHANNEL}`, 1);
    await waitForBids(BOOK.bids);
  });

  test("applies every delta of a burst, in price order", async () => {
    sendBook({ seq: 11, bids: [["100", "1"]] });
    sendBook({ seq: 12, bids: [["99.9", "0"]] });
    sendBook({ seq: 13, bids: [["99.8", "2.5"]], asks: [["1000", "3"]] });

    await waitForBids([
      ["100", "1"],
      ["99.8", "2.5"],
    ]);
    expect(book.current.asks).toEqual([...BOOK.asks, ["1000", "3"]]);
  });

  test("given 11, 11 and 13, applies 11 once and asks for one new snapshot", async () => {
    server.withholdSnapshots();
    sendBook({ seq: 11, bids: [["99.9", "11"]] });
    sendBook({ seq: 11, bids: [["99.9", "22"]] });
    sendBook({ seq: 13, bids: [["99.8", "13"]] });
    sendBook({ seq: 14, bids: [["99.8", "14"]] });

    await waitForCalls(server, `subscribe ${CHANNEL}`, 2);
    await waitForBids([
      ["99.9", "11"],
      ["99.8", "8"],
    ]);

    sendBook({ type: "snapshot", seq: 14, bids: [["98", "1"]] });
    await waitForBids([["98", "1"]]);
    expect(server.callsTo(`subscribe ${CHANNEL}`)).toHaveLength(2);
  });

  test("starts again from seq 1 in a new epoch", async () => {
    const epoch = BOOK.epoch + 1;
    server.withholdSnapshots();
    sendBook({ epoch, seq: 11, bids: [["50", "1"]] });
    await waitForCalls(server, `subscribe ${CHANNEL}`, 2);

    sendBook({ type: "snapshot", epoch, seq: 1, bids: [["97", "1"]] });
    sendBook({ epoch, seq: 2, bids: [["97", "2"]] });

    await waitForBids([["97", "2"]]);
    expect(book.current.asks).toEqual([]);
  });
});

test("a tick repaints only the cells of its symbol", async () => {
  const painted = [];
  const Price = ({ symbol }) => {
    painted.push(symbol);
    return <Text>{useTicker(symbol, (ticker) => ticker.last)}</Text>;
  };

  renderWithServices(
    [SOL, BTC].map((symbol) => <Price key={symbol} symbol={symbol} />),
  );
  await waitForCalls(server, "subscribe watchlist", 1);
  await screen.findAllByText("100");

  painted.length = 0;
  server.tick();
  await screen.findByText("100.5");
  expect(painted).toEqual([SOL]);
});

test("a market that comes into view is old, and not traded on, until the server has told of it", async () => {
  const { result, rerender } = renderHookWithServices((symbol = SOL) => ({
    last: useTicker(symbol)?.last,
    isOld: useIsPriceOld(symbol),
    block: useTradingBlock(symbol, { needsBook: false }),
  }));
  await waitFor(() => expect(result.current.block).toBeNull());
  expect(watched()).toEqual([SOL]);

  server.emit("ticker", { items: [{ symbol: BTC, last: "7" }] });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 8000);
  rerender(BTC);
  clock.mockRestore();
  expect(result.current).toEqual({ last: "100", isOld: true, block: "silent" });

  await waitFor(() =>
    expect(result.current).toEqual({ last: "7", isOld: false, block: null }),
  );
  expect(watched()).toEqual([BTC]);
});

test("markets that are not shown are ranked by the summary", async () => {
  const Ranking = () => <Text>{useAllTickers()[BTC]?.change24h}</Text>;
  renderWithServices(<Ranking />);
  await screen.findByText("1.25");

  screen.rerender(<Text />);
  server.emit("ticker", { items: [{ symbol: BTC, change24h: "-9" }] });
  screen.rerender(<Ranking />);

  await screen.findByText("-9");
  expect(watched()).toEqual([]);
});

test("a blurred screen leaves its channels and markets, and catches up on return", async () => {
  const Stack = createStackNavigator();
  const Market = jest.fn(() => {
    useBook(SOL);
    useBook(SOL);
    return <Text>{useTicker(SOL)?.last}</Text>;
  });
  const Elsewhere = () => null;

  renderWithServices(
    <Stack.Navigator screenOptions={{ animation: "none", headerShown: false }}>
      <Stack.Screen name="Market">
        {(props) => <Market {...props} />}
      </Stack.Screen>
      <Stack.Screen name="Elsewhere" component={Elsewhere} />
    </Stack.Navigator>,
  );
  await waitForCalls(server, `subscribe ${CHANNEL}`, 1);

  const [{ navigation }] = Market.mock.lastCall;
  await screen.findByText("100");
  act(() => navigation.navigate("Elsewhere"));
  await waitForCalls(server, `unsubscribe ${CHANNEL}`, 1);

  await waitFor(() => expect(watched()).toEqual([]));
  server.emit("ticker", { items: [{ symbol: SOL, last: "123" }] });

  act(() => navigation.popToTop());
  expect(await screen.findByText("123")).toBeVisible();
});
