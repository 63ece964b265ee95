import { screen } from "@testing-library/react-native";

import { listOf } from "../../dev/fake-server/fixtures/common";
import { TRADING_ANSWERS } from "../../dev/fake-server/fixtures/trading";
import { api } from "../../src/services";
import { button, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { submit, openPositions, POSITION, STOP_LOSS, tick } from "./steps";

const SAVE = "PUT /positions/:id/stops";

const TRAILING_STOP = {
  ...TRADING_ANSWERS["POST /positions/:id/stops"],
  id: "7",
  triggerDirection: "falling",
};

let openOrders;

const server = withFakeServer({ "GET /orders": () => listOf(...openOrders) });

/** The server lists them too, so that a late read cannot take them away. */
function setStops(...orders) {
  openOrders = orders;
  server.emit("orders", { orders, fills: [] });
}

beforeEach(() => {
  openOrders = [];
  return openPositions(server);
});

test("a stop-loss and a take-profit show their PnL after the fees of both ways, and are saved together", async () => {
  await tap("Stops");
  await tap("−2%");
  await type("Take-profit", "105");
  await screen.findByText("Est. PnL at 98.00: −2.10 USDT (−41.98%) after fees");
  await screen.findByText(
    "Est. PnL at 105.00: +4.90 USDT (+97.95%) after fees",
  );

  expect((await submit(server, "Save", SAVE)).body).toEqual({
    stopLoss: "98",
    takeProfit: "105",
  });
});

test("only what was changed is sent, and an emptied field removes its stop", async () => {
  setStops(STOP_LOSS, TRAILING_STOP);
  await tap("Stop-loss: ≤ 98.00");
  expect(await screen.findByLabelText("Stop-loss")).toHaveDisplayValue("98");
  expect(button("Save")).toBeDisabled();
  await tap("Remove the stop-loss");

  expect((await submit(server, "Save", SAVE)).body).toEqual({ stopLoss: null });
});

test("break-even covers the fees of both ways, once the mark is beyond it", async () => {
  await tap("Stops");
  await tap("Break-even");
  await screen.findByText(/^A long’s stop-loss must be below the mark price/);

  tick(server, { markPrice: "103" });
  expect((await submit(server, "Set stop-loss", SAVE)).body).toEqual({
    stopLoss: "100.11",
  });
});

test.each([
  ["long", "Stop-loss", "101", "below"],
  ["long", "Stop-loss", "100", "below"],
  ["long", "Take-profit", "99", "above"],
  ["short", "Stop-loss", "99", "above"],
  ["short", "Take-profit", "101", "below"],
])(
  "a %s's %s at %s is refused: it must be %s the mark",
  async (side, label, price, where) => {
    server.emit("account", { positions: [{ ...POSITION, side }] });
    await tap("Stops");
    await type(label, price);

    await screen.findByText(
      `A ${side}’s ${label.toLowerCase()} must be ${where} the mark price, 100.00.`,
      { exact: false },
    );
    expect(button("Save")).toBeDisabled();
  },
);

test("a stop beyond the liquidation price is allowed with a warning, and loses no more than the margin and the fee paid", async () => {
  await tap("Stops");
  await type("Stop-loss", "90");

  await screen.findByText(/^The position would be liquidated at 95.50/);
  await screen.findByText(
    "Est. PnL at 90.00: −5.05 USDT (−101.00%) after fees",
  );
  expect(button("Set stop-loss")).toBeEnabled();
});

test("a trail above 10% is refused", async () => {
  await tap("Stops");
  await tap("Add a trailing stop");
  await type("Trail", "10.1");

  await screen.findByText("The trail must be between 0.1% and 10%.");
  expect(button("Save")).toBeDisabled();
});

test("a trailing stop's trigger follows its peak without a word from the socket", async () => {
  setStops(TRAILING_STOP);
  await screen.findByLabelText("Trailing stop: 2% · ≤ 98.00");

  const raised = { ...TRAILING_STOP, peakPrice: "110", triggerPrice: "107.8" };
  jest.spyOn(api, "getAll").mockResolvedValueOnce([raised]);

  expect(
    await screen.findByLabelText("Trailing stop: 2% · ≤ 107.80"),
  ).toBeOnTheScreen();
});

test("an edited trailing stop is previewed from the peak that it keeps", async () => {
  const stop = { ...TRAILING_STOP, peakPrice: "110", triggerPrice: "107.8" };
  tick(server, { markPrice: "108" });
  setStops(stop);
  await tap("Trailing stop: 2% · ≤ 107.80");

  await type("Trail", "1");
  await screen.findByText("This stop would fire at once: the price is 108.");

  await type("Trail", "5");
  await screen.findByText(/^Est. PnL at 104.50/);
  expect((await submit(server, "Save", SAVE)).body).toEqual({
    trailDelta: "5",
  });
});
