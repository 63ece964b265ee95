// What an order or an edit does to the user's other orders and their position.

import { screen, waitFor } from "@testing-library/react-native";

import { waitForCalls, withFakeServer } from "../support/fakeServer";
import {
  chooseType,
  enter,
  openTrade,
  PERP,
  QUANTITY,
  restOrders,
  see,
  sentOrders,
  setBalance,
  STOP_LOSS,
  tap,
} from "./steps";

const LATE_STOP =
  "The position would be liquidated at 95.50, before the price reaches your stop at 94.01.";

const server = withFakeServer();

test("the review leaves the user's own order out of the price, and says that it would be cancelled", async () => {
  await openTrade(server);
  await restOrders(server, { side: "sell", price: "100.1", quantity: "4" });
  await chooseType("Market");
  enter(QUANTITY, "1");
  await screen.findByLabelText("Est. cost: 100.25 USDT");

  await tap("Buy SOL");
  await see(/^This would cancel your own order to sell 4 SOL at 100.10,/);
});

test("a market order that could meet only the user's own orders says so on the form", async () => {
  await openTrade(server);
  await restOrders(
    server,
    { side: "sell", price: "100.1", quantity: "4" },
    { side: "sell", price: "100.2", quantity: "9" },
  );
  await chooseType("Market");
  enter(QUANTITY, "1");

  await see(/^Only your own orders lie within the price limit of 101.1\./);
  expect(screen.getByRole("button", { name: "Buy SOL" })).toBeDisabled();
});

test("the review says when a resting margin order will become reduce-only", async () => {
  await openTrade(server, { mode: "margin" });
  await restOrders(server, {
    mode: "margin",
    side: "sell",
    price: "110",
    quantity: "20",
  });
  enter(QUANTITY, "1");

  await tap("Long SOL");
  await see(/to sell 20 SOL at 110.00 becomes reduce-only, for 1 SOL.$/);
});

test("the review warns of selling the coins that a spot stop needs", async () => {
  await openTrade(server);
  setBalance(server, "SOL", "1");
  await restOrders(server, STOP_LOSS);
  await tap("Sell", "radio");
  enter(QUANTITY, "0.5");

  await tap("Sell SOL");
  await see(/stop.* 1 SOL/);
});

test("a reduce-only stop is called a sale, warns if it is beyond liquidation, and unticks once placed", async () => {
  await openTrade(server, PERP);
  await tap("Short", "radio");
  await chooseType("Stop");
  await tap("Reduce only", "checkbox");
  enter("Trigger (USDT)", "94.01");
  enter(QUANTITY, "1");

  await tap("Sell SOL");
  await see(LATE_STOP);
  await tap("Confirm order");

  await waitFor(() =>
    expect(
      screen.getByRole("checkbox", { name: "Reduce only" }),
    ).not.toBeChecked(),
  );
  expect(sentOrders(server)).toMatchObject([
    { reduceOnly: true, triggerDirection: "falling" },
  ]);
});

test("an edited stop tells of its rounding and of a liquidation that comes first, and is sent as shown", async () => {
  await openTrade(server, PERP);
  await restOrders(server, { ...STOP_LOSS, ...PERP, reduceOnly: true });
  await tap("Edit");
  await screen.findByLabelText("New trigger");
  enter("New trigger", "94.004");

  await see("Trigger rounded from 94.004 to 94.01 USDT.");
  await see(LATE_STOP);
  await tap("Save stop");

  await waitForCalls(server, "PATCH /orders/:id", 1);
  expect(server.callsTo("PATCH /orders/:id")[0].body).toEqual({
    triggerPrice: "94.01",
  });
});

test("cancelling a partly filled order names its price and its remainder", async () => {
  await openTrade(server);
  await restOrders(server, { status: "partially_filled", filledQty: "0.4" });

  await tap("Cancel");
  await see(
    "Buy the remaining 0.6 SOL on SOL/USDT Price: 99.00 The 0.4 SOL already filled stays filled.",
  );
});

test("an order of an unknown type, mode and stage can still be read and cancelled", async () => {
  await openTrade(server);
  await restOrders(server, {
    type: "iceberg",
    mode: "cross",
    stage: "on_hold",
  });

  await see("Iceberg");
  await see("On hold");
  await tap("Cancel");
  await see("Cancel this order?");
});
