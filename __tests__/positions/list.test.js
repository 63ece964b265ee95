import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import * as format from "../../src/features/positions/helpers/format";
import { tickers } from "../../src/services/socket/tickers";
import { button, tap, type } from "../support/controls";
import { setNetwork, withFakeServer } from "../support/fakeServer";
import { findLine, openPositions, POSITION, tick } from "./steps";

const server = withFakeServer();

const changePosition = (changes) =>
  server.emit("account", { positions: [{ ...POSITION, ...changes }] });

beforeEach(() => openPositions(server));

test("a tick repaints the mark, the PnL and the distance to liquidation, and not the card around them", async () => {
  const drawsCard = jest.spyOn(format, "formatLiquidation");
  tick(server, { markPrice: "97" });

  await findLine("Mark price: 97.00");
  await findLine("Unrealized PnL, −60.00% of margin: −3.00");
  await findLine("Unrealized PnL (USDT): −3.00");
  expect(screen.getByText("Liquidation on a 1.55% fall")).toBeOnTheScreen();
  expect(drawsCard).not.toHaveBeenCalled();

  changePosition({ margin: "10", liquidationPrice: "90.5" });
  await findLine("Liq. price: 90.50");
  expect(drawsCard).toHaveBeenCalled();
});

test("a mark that was heard long ago is grey until the next tick, with all that follows from it", async () => {
  const colorOf = (text) => StyleSheet.flatten(text.props.style).color;
  const grey = colorOf(screen.getByText("Unrealized PnL (USDT)"));
  const areGrey = (words) =>
    screen.getAllByText(words).map((text) => colorOf(text) === grey);

  await waitFor(() =>
    expect(tickers.get(POSITION.symbol).isWatched).toBe(true),
  );
  act(() =>
    tickers.set(POSITION.symbol, {
      ...tickers.get(POSITION.symbol),
      markPrice: "96",
      isWatched: false,
      heardAtMs: Date.now(),
      ts: "2020-01-01T00:00:00Z",
    }),
  );
  expect(areGrey("−4.00")).toEqual([true, true]);
  expect(areGrey("96.00")).toEqual([true]);
  expect(areGrey(/^Liquidation on/)).toEqual([true]);

  tick(server, { markPrice: "97" });
  await findLine("Mark price: 97.00");
  expect(areGrey("−3.00")).toEqual([false, false]);
  expect(areGrey("97.00")).toEqual([false]);
  expect(areGrey(/^Liquidation on/)).toEqual([false]);
});

test("a short gains as the mark falls, and is liquidated by a rise", async () => {
  changePosition({ side: "short", liquidationPrice: "104.5" });
  tick(server, { markPrice: "95" });

  await findLine("Unrealized PnL, +100.00% of margin: +5.00");
  expect(screen.getByText("Liquidation on a 10.00% rise")).toBeOnTheScreen();
});

test("a long that no price can liquidate says so", async () => {
  changePosition({ margin: "101", liquidationPrice: null });

  await findLine("Liq. price: None");
  expect(screen.queryByText(/^Liquidation on/)).toBeNull();
});

test("a margin that funding has used up gives no percent", async () => {
  changePosition({ margin: "0", fundingPaid: "5", liquidationPrice: "100.5" });
  tick(server, { markPrice: "110" });

  expect(
    await findLine("Unrealized PnL, – of margin: +10.00"),
  ).toBeOnTheScreen();
});

test("offline, a position still shows but cannot be changed", async () => {
  setNetwork(false);

  await findLine("Size (SOL): 1.000");
  for (const name of ["Margin", "Stops", "Close"])
    expect(button(name)).toBeDisabled();
});

test("a position whose market has no mark price shows dashes, and its sheets still open", async () => {
  changePosition({ markPrice: null });
  tick(server, { markPrice: null, indexPrice: null, indexFresh: false });

  await findLine("Mark (stale): –");
  await findLine("Unrealized PnL (USDT): –");

  await tap("Stops");
  await type("Stop-loss", "98");
  await tap("Margin");
  await findLine("Amount");
  fireEvent.press(screen.getByText("Close"));

  expect(await findLine("Quantity to close")).toHaveDisplayValue("1");
});
