// Stops on the order form, size by risk, and edits.

import { screen, waitFor } from "@testing-library/react-native";

import { ORDER } from "../../dev/fake-server/fixtures/trading";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import {
  chooseType,
  enter,
  field,
  moveBook,
  openTrade,
  PERP,
  QUANTITY,
  restOrders,
  see,
  sentOrders,
  setBalance,
  STOP_LOSS,
  submit,
  tap,
} from "./steps";

const server = withFakeServer();

const seeLine = async (words) =>
  expect(await screen.findByLabelText(words)).toBeOnTheScreen();

const button = (name) => screen.getByRole("button", { name });

async function sentOrder() {
  await waitForCalls(server, "POST /orders", 1);
  return sentOrders(server)[0];
}

test("stops typed in USDT are net of fees, and keep their prices in another unit", async () => {
  await openTrade(server);
  enter(QUANTITY, "2");
  await tap("TP/SL", "checkbox");
  await tap("USDT", "tab");
  enter("Take-profit gain (USDT)", "20");
  enter("Stop-loss amount (USDT)", "10");
  await see("110.09 · 10.09%");

  await tap("Price", "tab");
  expect(field("Stop-loss price")).toHaveDisplayValue("95.08");
  await submit();

  expect(await sentOrder()).toMatchObject({
    takeProfit: "110.09",
    stopLoss: "95.08",
  });
});

test("an order never goes without a stop that is wrong, zero or unreadable, until that is folded away", async () => {
  await openTrade(server);
  enter(QUANTITY, "1");
  await tap("TP/SL", "checkbox");

  for (const [text, message] of [
    ["101", "The stop-loss must be below 100."],
    ["0", "Stop-loss must be more than zero."],
    ["1,800", /1\.8 or 1800/],
  ]) {
    enter("Stop-loss price", text);
    await see(message);
    expect(button("Buy SOL")).toBeDisabled();
  }

  await tap("TP/SL", "checkbox");
  await submit();
  expect(await sentOrder()).not.toHaveProperty("stopLoss");
});

test("a spot sale with a stop-loss is reviewed against the last price", async () => {
  await openTrade(server);
  setBalance(server, "SOL", "2");
  await tap("Sell", "radio");
  enter("Price (USDT)", "110");
  enter(QUANTITY, "2");
  await tap("Stop-loss (OCO)", "checkbox");
  await tap("%", "tab");
  enter("Stop-loss move (%)", "5");

  await tap("Sell SOL");
  await seeLine("Sold at 110.00: +19.93 USDT");
  await seeLine("Stop-loss at 95.00: −10.10 USDT");
  await seeLine("Gain to loss: 1.97 : 1");
});

test("the form takes the position's leverage, and the review says which of its stops is replaced", async () => {
  await openTrade(server, PERP);
  await restOrders(server, {
    ...STOP_LOSS,
    ...PERP,
    reduceOnly: true,
    positionId: "1",
  });
  enter(QUANTITY, "1");
  await tap("TP/SL", "checkbox");
  enter("Stop-loss price", "98");

  await tap("Long SOL");
  await see(
    /cover your whole position. Your stop-loss at 97.00 is then replaced/,
  );
  await tap("Confirm order");

  expect(await sentOrder()).toMatchObject({ leverage: 20, stopLoss: "98" });
});

test("a size by risk follows the book until it is reviewed", async () => {
  await openTrade(server);
  await chooseType("Market");
  await tap("Size by risk");
  await screen.findByLabelText("Lose at most");
  enter("Lose at most", "5");
  enter("I’m wrong below", "97");
  await tap("Use this size");
  const before = field(QUANTITY).props.value;

  moveBook(server, { asks: [["100.1", "0"]] });
  await waitFor(() => expect(field(QUANTITY)).not.toHaveDisplayValue(before));
  const quantity = field(QUANTITY).props.value;
  await submit();

  expect(Number(quantity)).toBeLessThan(Number(before));
  expect(await sentOrder()).toMatchObject({
    quantity,
    stopLoss: "97",
    worstPrice: "100.52",
  });
});

test("an edit that cannot be paid for is refused on its field, and one of an order that has ended cannot be sent", async () => {
  await openTrade(server);
  await restOrders(server, {});
  await tap("Edit");
  await screen.findByLabelText("New quantity");

  enter("New quantity", "50");
  await see(
    "Not enough USDT: you have 1,099.04 USDT, counting what this order holds.",
  );
  expect(button("Save order")).toBeDisabled();

  enter("New quantity", "2");
  enter("New price", "100.1");
  await see(/^At this price the order trades at once/);
  expect(button("Save order")).toBeEnabled();

  server.emit("orders", {
    orders: [{ ...ORDER, id: "70", status: "filled" }],
    fills: [],
  });
  await see("This order is no longer open.");
  expect(button("Save order")).toBeDisabled();
});
