import { screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { BOOK } from "../../dev/fake-server/fixtures/markets";
import { ROUTES } from "../../src/routes";
import { openScreen } from "../../src/routes";
import {
  setNetwork,
  waitForCalls,
  withFakeServer,
} from "../support/fakeServer";
import {
  chooseType,
  enter,
  field,
  openTrade,
  QUANTITY,
  sentOrders,
  submit,
  tap,
} from "./steps";

jest.mock("../../src/routes", () => ({
  ...jest.requireActual("../../src/routes"),
  openScreen: jest.fn(),
}));

const server = withFakeServer();

const sheetClosed = () =>
  waitFor(() => expect(screen.queryAllByText("Review order").length).toBe(0));

test("a refusal shows the server's reason in the form and keeps what was typed", async () => {
  const reason = "The lending pool cannot cover this order.";
  server.refuse("POST /orders", {
    code: "insufficient_funds",
    reason,
    field: "quantity",
  });
  await openTrade(server);
  enter(QUANTITY, "2");

  await submit();
  await sheetClosed();

  expect(screen.getByRole("alert")).toHaveTextContent(reason);
  expect(field(QUANTITY)).toHaveDisplayValue("2");

  enter(QUANTITY, "1");
  expect(screen.queryByText(reason)).toBeNull();
});

test("an order whose reply is lost settles by itself, as one order", async () => {
  server.loseReply("POST /orders");
  server.loseRequest("POST /outcomes");
  await openTrade(server);
  enter(QUANTITY, "1");

  await submit();
  await screen.findByText(/^Checking whether this went through/);
  expect(screen.queryByText("Confirm order")).toBeNull();

  server.restore("POST /orders");
  server.restore("POST /outcomes");
  await sheetClosed();

  const [first, second] = server.callsTo("POST /orders");
  expect(second).toMatchObject({
    idempotencyKey: first.idempotencyKey,
    body: first.body,
  });
  expect(await screen.findByText("Open orders (1)")).toBeOnTheScreen();
  expect(field(QUANTITY)).toHaveDisplayValue("");
  expect(phone.toasts).toEqual(["Order placed"]);
});

test("closing the sheet while an order is being checked keeps the form from sending another", async () => {
  server.loseReply("POST /orders");
  server.loseRequest("POST /outcomes");
  await openTrade(server);
  enter(QUANTITY, "1");
  await submit();
  await screen.findByText(/^Checking/);

  await tap("Close");
  await sheetClosed();

  expect(screen.getByText("Buy 1 SOL on SOL/USDT in Main")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Buy SOL" })).toBeDisabled();
});

test("a market order and its Retry carry the limit that was reviewed, though the book has moved", async () => {
  server.loseRequest("POST /orders");
  await openTrade(server);
  await chooseType(/^Market/);
  enter(QUANTITY, "1");
  await tap("Buy SOL");
  await screen.findByLabelText("Price limit (highest): 101.10");

  server.emit("book:SPOT_SOL_USDT", {
    type: "snapshot",
    epoch: 1,
    seq: 11,
    bids: [],
    asks: [["104.1", "9"]],
  });
  await screen.findByLabelText("Ask 9.000 at 104.10", {
    includeHiddenElements: true,
  });
  await tap("Confirm order");

  await screen.findByText(/^This didn’t go through/);
  expect(screen.getByText(/at no worse than 101.1$/)).toBeOnTheScreen();
  server.restore("POST /orders");
  await tap("Retry");
  await sheetClosed();

  expect(sentOrders(server).map(({ worstPrice }) => worstPrice)).toEqual([
    "101.1",
    "101.1",
  ]);
});

test("a market order waits for prices after a drop, and then for a new book", async () => {
  await openTrade(server);
  await chooseType(/^Market/);
  enter(QUANTITY, "1");
  const buy = () => screen.getByRole("button", { name: "Buy SOL" });

  server.closeSockets();
  await screen.findByText("Waiting for live prices");
  expect(buy()).toBeDisabled();

  server.withholdSnapshots();
  server.openSockets();
  await waitForCalls(server, "subscribe book:SPOT_SOL_USDT", 2);
  server.tick();
  await screen.findByText("Waiting for the order book");
  expect(buy()).toBeDisabled();

  server.emit("book:SPOT_SOL_USDT", { type: "snapshot", ...BOOK });
  await waitFor(() => expect(buy()).toBeEnabled());
});

test("a rooted phone confirms with a 2FA code, and a wrong one is put right on the sheet", async () => {
  server.refuse("POST /orders", {
    code: "two_factor_invalid",
    reason: "That code is wrong.",
    field: "twoFactorCode",
  });
  await openTrade(server, { has2fa: true, rooted: true });
  enter(QUANTITY, "1");

  await tap("Buy SOL");
  expect(
    await screen.findByRole("button", { name: "Confirm order" }),
  ).toBeDisabled();
  enter("2FA code", "000000");
  await tap("Confirm order");
  await screen.findByText("That code is wrong.");

  server.restore("POST /orders");
  enter("2FA code", "123 456");
  await tap("Confirm order");
  await waitForCalls(server, "POST /orders", 2);

  expect(sentOrders(server).map(({ twoFactorCode }) => twoFactorCode)).toEqual([
    "000000",
    "123456",
  ]);
});

test("a rooted phone without 2FA is led to set it up", async () => {
  await openTrade(server, { rooted: true });
  enter(QUANTITY, "1");

  await tap("Buy SOL");
  expect(
    await screen.findByRole("button", { name: "Confirm order" }),
  ).toBeDisabled();
  await tap("Set up 2FA");

  expect(openScreen).toHaveBeenLastCalledWith(ROUTES.TWO_FACTOR);
  expect(sentOrders(server)).toEqual([]);
});

test("going offline disables submit at once", async () => {
  await openTrade(server);
  enter(QUANTITY, "1");
  expect(screen.getByRole("button", { name: "Buy SOL" })).toBeEnabled();

  setNetwork(false);

  expect(screen.getByRole("button", { name: "Buy SOL" })).toBeDisabled();
});
