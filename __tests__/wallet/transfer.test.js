import { screen, waitFor } from "@testing-library/react-native";

import { FIXED_ANSWERS } from "../../dev/fake-server/fixtures/index";
import { ORDER } from "../../dev/fake-server/fixtures/trading";
import { ROUTES } from "../../src/routes";
import { queryClient } from "../../src/services";
import { button, choose, tap, type } from "../support/controls";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import { changeAnswer, chooseAsset, holdInMain, open } from "./steps";

const server = withFakeServer();

async function submit() {
  await tap("Confirm transfer");
  await waitForCalls(server, "POST /transfers", 1);

  return server.callsTo("POST /transfers")[0].body;
}

test("Max on 0.00000012 BTC reads the same in the field, the request and the history", async () => {
  const dust = { asset: "BTC", amount: "0.00000012" };
  holdInMain(dust.asset, dust.amount);
  await open(ROUTES.TRANSFER);
  await chooseAsset("BTC");
  await screen.findByText(/^0\.00000012 BTC available/);

  await tap("MAX");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("0.00000012");

  changeAnswer("GET /transfers", {
    items: [{ ...FIXED_ANSWERS["POST /transfers"], ...dust }],
  });
  expect(await submit()).toEqual({
    fromSubaccountId: "1",
    toSubaccountId: "2",
    ...dust,
  });
  expect(
    await screen.findByRole("button", { name: "0.00000012" }),
  ).toBeOnTheScreen();
});

test("a decimal comma stays as typed and is sent as a point", async () => {
  await open(ROUTES.TRANSFER);

  await type("Amount", "0,");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("0,");

  await type("Amount", "0,5");
  expect(await submit()).toMatchObject({ amount: "0.5" });
});

test("more than is available is refused in the form", async () => {
  await open(ROUTES.TRANSFER);
  await type("Amount", "1000.00000001");

  await screen.findByText(
    "Not enough USDT: this needs 1,000.00000001 and 1,000 is available.",
  );
  expect(button("Confirm transfer")).toBeDisabled();
});

test("choosing the source as the destination swaps the two", async () => {
  await open(ROUTES.TRANSFER);
  await tap("To, Savings");
  await choose("radio", /Main/);

  expect(button("From, Savings")).toBeOnTheScreen();
  expect(button("To, Main")).toBeOnTheScreen();
});

test("a transfer that is being checked says what Retry will send, whatever the form shows by then", async () => {
  server.loseReply("POST /transfers");
  server.loseRequest("POST /outcomes");
  await open(ROUTES.TRANSFER);
  await type("Amount", "100");
  await submit();
  await screen.findByText(/^Checking whether/);

  await tap("Swap from and to");
  await type("Amount", "5");

  expect(
    screen.getByText("Move 100 USDT from Main to Savings"),
  ).toBeOnTheScreen();
});

test("when the destination is deleted elsewhere, the form picks no other", async () => {
  const [main, savings] = FIXED_ANSWERS["GET /subaccounts"].items;
  await open(ROUTES.TRANSFER);
  await type("Amount", "5");
  await waitForCalls(server, "subscribe account", 1);

  changeAnswer("GET /subaccounts", {
    items: [main, { ...savings, id: "3", name: "Hedge" }],
  });
  server.emit("account", { subaccounts: [savings] });

  await screen.findByText("That subaccount was deleted. Choose another.");
  expect(button("To, Choose")).toBeOnTheScreen();
  expect(button("Confirm transfer")).toBeDisabled();
});

test("it warns once a transfer leaves too little for the spot stops that one move would fire", async () => {
  const stop = (id, triggerDirection, triggerPrice) => ({
    ...ORDER,
    id,
    mode: "spot",
    side: "buy",
    type: "stop",
    quantity: "2",
    price: null,
    triggerDirection,
    triggerPrice,
  });
  const orders = [
    stop("1", "rising", "110"),
    stop("2", "rising", "140"),
    stop("3", "falling", "90"),
  ];
  await open(ROUTES.TRANSFER);
  await waitForCalls(server, "subscribe orders", 1);
  await screen.findByText(/^1,000 USDT available/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  server.emit("orders", { orders, fills: [] });

  await type("Amount", "500.01");
  await screen.findByText(/^Your stop orders here need 500 USDT/);
  await type("Amount", "500");
  expect(screen.queryByText(/^Your stop orders/)).toBeNull();
});
