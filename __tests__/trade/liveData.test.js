import { screen, waitFor } from "@testing-library/react-native";

import { TICKERS } from "../../dev/fake-server/fixtures/markets";
import { OrderForm } from "../../src/features/trade/components/form/OrderForm";
import { queryClient, queryKeys } from "../../src/services";
import { lightColors } from "../../src/theme/colors";
import { withFakeServer } from "../support/fakeServer";
import { enter, openTrade, PERP, tap } from "./steps";

// The real form, wrapped so that its renders can be counted.
jest.mock("../../src/features/trade/components/form/OrderForm", () => ({
  OrderForm: jest.fn(),
}));
beforeEach(() => {
  OrderForm.mockImplementation(
    jest.requireActual("../../src/features/trade/components/form/OrderForm")
      .OrderForm,
  );
});

const server = withFakeServer();

const tick = (symbol, changes) =>
  server.emit("ticker", { items: [{ ...TICKERS[0], symbol, ...changes }] });

test("book deltas and ticks move the estimate and render the form zero times", async () => {
  await openTrade(server);
  enter("Price (USDT)", "101");
  enter("Quantity (SOL)", "1");
  await screen.findByLabelText("Est. cost: 100.15 USDT");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(OrderForm).toHaveBeenCalled();
  OrderForm.mockClear();

  server.emit("book:SPOT_SOL_USDT", {
    type: "delta",
    epoch: 1,
    seq: 11,
    bids: [["100", "3"]],
    asks: [["100.1", "0"]],
  });
  tick("SPOT_SOL_USDT", { last: "100.15", markPrice: "100.15" });
  await screen.findByLabelText("Bid 3.000 at 100.00");
  await screen.findByLabelText("Est. cost: 100.25 USDT");
  await screen.findByText("100.15");

  expect(OrderForm.mock.calls.length).toBe(0);
});

test("a fall shows with its minus sign on red", async () => {
  await openTrade(server);

  tick("SPOT_SOL_USDT", { change24h: "-3.4" });

  let tag = await screen.findByText("−3.40%");
  while (tag.type !== "View") tag = tag.parent;
  expect(tag).toHaveStyle({ backgroundColor: lightColors.downText });
});

test("the liquidation price is that of the position that the order would leave", async () => {
  // There is a long of 1 at 100 with a margin of 5 already.
  await openTrade(server, PERP);
  enter("Quantity (SOL)", "1");

  await tap("Leverage, 20x");
  for (let step = 0; step < 4; step += 1) await tap("Less leverage");
  await tap("Use 16x");

  expect(await screen.findByLabelText("Margin: 6.25 USDT")).toBeOnTheScreen();
  expect(screen.getByLabelText("Liq. price: 94.88")).toBeOnTheScreen();
});

test("a stale index stops orders that open a position, and lets through those that reduce it", async () => {
  await openTrade(server, PERP);
  enter("Quantity (SOL)", "1");

  tick(PERP.symbol, { indexFresh: false });
  await screen.findByText(/^The index price is out of date/);
  expect(screen.getByRole("button", { name: "Long SOL" })).toBeDisabled();

  await tap("Short", "radio");
  expect(screen.getByRole("button", { name: "Short SOL" })).toBeEnabled();
});

test("a halt and its end reach an open form", async () => {
  await openTrade(server);
  enter("Quantity (SOL)", "1");
  const buy = () => screen.getByRole("button", { name: "Buy SOL" });
  const [, sol] = queryClient.getQueryData(queryKeys.instruments());

  server.emit("instruments", { items: [{ ...sol, status: "halted" }] });
  await screen.findByText(/^Trading in this market is paused/);
  expect(buy()).toBeDisabled();

  server.emit("instruments", { items: [sol] });
  await waitFor(() => expect(buy()).toBeEnabled());
});
