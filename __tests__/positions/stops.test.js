import { screen } from "@testing-library/react-native";

import { TRADING_ANSWERS } from "../../dev/fake-server/fixtures/trading";
import { api } from "../../src/services";
import { button, choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import {
  findLine,
  lastCall,
  submit,
  openPositions,
  POSITION,
  STOP_LOSS,
  tick,
} from "./steps";

const ATTACH = "POST /positions/:id/stops";

const server = withFakeServer();

beforeEach(() => openPositions(server));

test("a stop-loss shows its expected PnL, and is sent with its direction", async () => {
  await tap("Stops");
  await tap("−2%");
  await findLine("Est. PnL: −2.00 USDT (−40.00%)");

  expect((await submit(server, "Set stop-loss", ATTACH)).body).toEqual({
    type: "stop",
    triggerDirection: "falling",
    triggerPrice: "98",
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
  async (side, tab, price, where) => {
    const role = tab.toLowerCase();
    server.emit("account", { positions: [{ ...POSITION, side }] });
    await tap("Stops");
    await choose("tab", tab);
    await type("Trigger price", price);

    await screen.findByText(
      `A ${side}’s ${role} must be ${where} the mark price, 100.00.`,
      { exact: false },
    );
    expect(button(`Set ${role}`)).toBeDisabled();
  },
);

test("a stop beyond the liquidation price is allowed with a warning, and loses no more than the margin", async () => {
  await tap("Stops");
  await type("Trigger price", "90");

  await screen.findByText(/^The position would be liquidated at 95.50/);
  await findLine("Est. PnL: −5.00 USDT (−100.00%)");
  expect(button("Set stop-loss")).toBeEnabled();
});

test("a trail above 10% is refused", async () => {
  await tap("Stops");
  await choose("tab", "Trailing stop");
  await type("Trail", "10.1");

  await screen.findByText("The trail must be between 0.1% and 10%.");
  expect(button("Set trailing stop")).toBeDisabled();
});

test("a trailing stop's trigger follows its peak without a word from the socket", async () => {
  const stop = { ...TRADING_ANSWERS[ATTACH], triggerDirection: "falling" };
  server.emit("orders", { orders: [stop], fills: [] });
  await screen.findByLabelText("Trailing stop: 2% · ≤ 98.00");

  const raised = { ...stop, peakPrice: "110", triggerPrice: "107.8" };
  jest.spyOn(api, "getAll").mockResolvedValueOnce([raised]);

  expect(
    await screen.findByLabelText("Trailing stop: 2% · ≤ 107.80"),
  ).toBeOnTheScreen();
});

test("an edited trailing stop is previewed from the peak that it keeps", async () => {
  const stop = {
    ...TRADING_ANSWERS[ATTACH],
    id: "7",
    triggerDirection: "falling",
    peakPrice: "110",
    triggerPrice: "107.8",
  };
  tick(server, { markPrice: "108" });
  server.emit("orders", { orders: [stop], fills: [] });
  await tap("Trailing stop: 2% · ≤ 107.80");

  await type("Trail", "1");
  await screen.findByText("This stop would fire at once: the price is 108.");

  await type("Trail", "5");
  await findLine("Trigger now: 104.50");
  expect(await submit(server, "Save", "PATCH /orders/:id")).toMatchObject({
    params: { id: "7" },
    body: { trailDelta: "5" },
  });
});

test("a stop-loss that was typed before saving a take-profit comes up next", async () => {
  server.rewriteAnswers((answer) =>
    answer === TRADING_ANSWERS[ATTACH]
      ? { ...STOP_LOSS, triggerDirection: "rising" }
      : answer,
  );
  await tap("Stops");
  await type("Trigger price", "98");
  await choose("tab", "Take-profit");
  await type("Trigger price", "105");
  await screen.findByText(/^The stop-loss that you typed isn’t saved yet/);

  await tap("Set take-profit");
  await tap("Set stop-loss");

  expect((await lastCall(server, ATTACH, 2)).body).toMatchObject({
    triggerDirection: "falling",
    triggerPrice: "98",
  });
});
