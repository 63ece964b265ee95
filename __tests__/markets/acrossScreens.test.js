// What must hold on Markets, the chart, Trade and Positions alike.

import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { phone } from "../../dev/app/phone";
import App from "../../src/App";
import { navigationRef, openScreen, ROUTES } from "../../src/routes";
import { queryClient, queryKeys } from "../../src/services";
import { writeStored } from "../../src/services/storage";
import { selectionChanged, store } from "../../src/store";
import { POSITION } from "../positions/steps";
import { choose, tap, type } from "../support/controls";
import { signIn, waitForCalls, withFakeServer } from "../support/fakeServer";

const symbol = "SPOT_SOL_USDT";
const PARAMS = { symbol, orderId: "1", positionId: "2" };

const server = withFakeServer();

const loaded = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

async function visit(route) {
  await act(async () => openScreen(route, PARAMS));
  await loaded();
}

/** With a margin position in SOL. */
async function openApp(preferences) {
  server.rewriteAnswers((answer) =>
    answer.items?.[0] === POSITION
      ? { ...answer, items: [{ ...POSITION, symbol, mode: "margin" }] }
      : answer,
  );
  await signIn();
  await writeStored("preferences", { onboardingSeen: true, ...preferences });
  render(<App />);
  await waitForCalls(server, "subscribe account", 1);
  await waitForCalls(server, "subscribe instruments", 1);
  await loaded();
}

function setStatus(status) {
  const instrument = queryClient
    .getQueryData(queryKeys.instruments())
    .find((each) => each.symbol === symbol);

  server.emit("instruments", {
    items: [{ ...instrument, status, delistAt: "2027-01-15T12:00:00.000Z" }],
  });
}

test("each screen follows a market's state as it changes", async () => {
  await openApp();
  act(() => store.dispatch(selectionChanged({ symbol })));

  for (const [status, label] of Object.entries({
    halted: "Paused",
    reopening: "Reopening",
    closing: /^Closes 15 Jan 2027/,
  })) {
    setStatus(status);
    await screen.findByText(label);
  }
  setStatus("delisted");
  await waitFor(() =>
    expect(screen.queryByLabelText("Favourite SOL/USDT")).not.toBeOnTheScreen(),
  );
  await type("Search markets", "sol");
  await screen.findByText("Closed");

  for (const route of [ROUTES.MARKET_DETAIL, ROUTES.TRADE, ROUTES.POSITIONS]) {
    await visit(route);

    for (const [status, words] of Object.entries({
      halted: /^Trading in this market is paused/,
      reopening: /^This market is reopening/,
      closing: /^This market closes on 15 Jan 2027/,
      delisted: /^This market closed on 15 Jan 2027/,
    })) {
      setStatus(status);
      await screen.findByText(words);
    }
  }
});

test("a margin position's chart leads to Trade in Margin, and its tab reopens on Positions", async () => {
  await openApp();
  await visit(ROUTES.POSITIONS);
  await choose("link", /SOL\/USDT/);
  await screen.findByText("Order book");
  await tap("Trade");

  await screen.findByRole("tab", { name: "Margin", selected: true });
  await act(async () => navigationRef.navigate("positions"));
  expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.POSITIONS);
});

test("Hide balances covers sizes, fees and results, in notices too, and leaves prices", async () => {
  await openApp({ hideBalances: true });

  await visit(ROUTES.POSITIONS);
  await screen.findByLabelText("Interest: ••••");
  await screen.findByLabelText("Entry price: 100.00");

  await visit(ROUTES.ORDER_DETAIL);
  await screen.findByLabelText("Quantity: ••••");

  await visit(ROUTES.LIQUIDATION_RECEIPT);
  await screen.findByLabelText("Margin lost: ••••");
  expect(screen.queryAllByText(/\d (USDT|SOL)/)).toEqual([]);

  const body = "Bought •••• SOL at 100 on SOL/USDT";
  server.emit("account", {
    notices: server.addNotices({
      kind: "order_filled",
      topic: "fills",
      params: { symbol, side: "buy", quantity: "3", averagePrice: "100" },
    }),
  });
  await waitFor(() => expect(JSON.stringify(phone.toasts)).toContain(body));
  await visit(ROUTES.INBOX);
  await screen.findByText(body);
});

describe("before its first visit, Trade", () => {
  const UNSEEN = { includeHiddenElements: true };
  const BOOK = "subscribe book:SPOT_BTC_USDT";

  afterEach(() => jest.restoreAllMocks());

  test("is mounted whole while the thread is idle, and follows nothing", async () => {
    jest.spyOn(global, "requestIdleCallback").mockImplementation(setTimeout);
    await openApp();

    await screen.findByLabelText(/^Available: \d/, UNSEEN);
    await screen.findByText("25%", UNSEEN);
    await loaded();
    const active = queryClient.getQueryCache().findAll({ type: "active" });

    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.MARKETS);
    expect(active.map(({ queryKey }) => queryKey[0])).not.toContain("balances");
    expect(server.callsTo("GET /portfolio")).toHaveLength(1);
    expect(server.callsTo(BOOK)).toHaveLength(0);

    await visit(ROUTES.TRADE);
    await waitForCalls(server, BOOK, 1);
  });

  test("keeps a warning to be spoken once it is in view", async () => {
    const HALTED = /^Trading in this market is paused/;
    const timesSpoken = () =>
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.filter(
        ([text]) => HALTED.test(text),
      ).length;
    const idle = jest.spyOn(global, "requestIdleCallback");
    await openApp();
    await waitFor(() => expect(idle).toHaveBeenCalled());
    const before = timesSpoken();

    act(() => store.dispatch(selectionChanged({ symbol })));
    setStatus("halted");
    await waitFor(() =>
      expect(queryClient.getQueryData(queryKeys.instruments())).toContainEqual(
        expect.objectContaining({ status: "halted" }),
      ),
    );
    idle.mockImplementation(setTimeout);
    act(idle.mock.lastCall[0]);
    await screen.findByText(HALTED, UNSEEN);
    await act(() => new Promise((settled) => setTimeout(settled, 700)));
    expect(timesSpoken()).toBe(before);

    await visit(ROUTES.TRADE);
    await waitFor(() => expect(timesSpoken()).toBe(before + 1));
  });

  test("opens whole on a thread that was never idle again", async () => {
    const idle = jest
      .spyOn(global, "requestIdleCallback")
      .mockImplementationOnce(setTimeout)
      .mockImplementationOnce(setTimeout);
    await openApp();
    await waitFor(() => expect(idle).toHaveBeenCalledTimes(3));
    expect(screen.queryByText("25%", UNSEEN)).toBeNull();

    await visit(ROUTES.TRADE);
    expect(screen.getByText("25%")).toBeVisible();
  });
});
