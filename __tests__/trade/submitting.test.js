import { screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { ROUTES } from "../../src/routes";
import { openScreen } from "../../src/routes";
import {
  setNetwork,
  waitForCalls,
  withFakeServer,
} from "../support/fakeServer";
import { enter, field, openTrade, sentOrders, submit, tap } from "./steps";

jest.mock("../../src/routes", () => ({ openScreen: jest.fn() }));

const QUANTITY = "Quantity (SOL)";

const server = withFakeServer();

const sheetClosed = () =>
  waitFor(() => expect(screen.queryAllByText("Review order")).toHaveLength(0));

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

test("after a lost reply, Retry repeats the key and makes one order", async () => {
  server.loseReply("POST /orders");
  await openTrade(server);
  enter(QUANTITY, "1");

  await submit();
  await screen.findByText(/^Checking whether this went through/);
  expect(screen.queryByText("Confirm order")).toBeNull();

  server.restore("POST /orders");
  await tap("Retry");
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
