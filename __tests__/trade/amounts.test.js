import { act, screen, waitFor } from "@testing-library/react-native";

import { queryClient, queryKeys } from "../../src/services";
import { peekBook } from "../../src/hooks";
import { waitForCalls, withFakeServer } from "../support/fakeServer";
import {
  chooseType,
  enter,
  field,
  moveBook,
  openTrade,
  QUANTITY,
  sentOrders,
  setBalance,
  slideUp,
  submit,
  tap,
} from "./steps";

const PRICE = "Price (USDT)";
const TOTAL = "Total (USDT)";

const server = withFakeServer();

async function sentOrder() {
  await waitForCalls(server, "POST /orders", 1);
  return sentOrders(server)[0];
}

test("a comma keypad's 0, stays on screen, and 0,5 is sent as 0.5", async () => {
  await openTrade(server);

  for (const typed of ["0", "0,", "0,5"]) {
    enter(QUANTITY, typed);
    expect(field(QUANTITY)).toHaveDisplayValue(typed);
  }
  await submit();

  expect(await sentOrder()).toEqual({
    subaccountId: "1",
    symbol: "SPOT_SOL_USDT",
    mode: "spot",
    side: "buy",
    type: "limit",
    price: "100",
    quantity: "0.5",
    timeInForce: "gtc",
  });
});

test("pasted amounts are read in any notation", async () => {
  await openTrade(server);
  enter(PRICE, "1");

  const totals = ["1,5", "1.234,56", "1,234.56", " 1 234,56 ", ".5"].map(
    (pasted) => {
      enter(QUANTITY, pasted);
      return field(TOTAL).props.value;
    },
  );

  expect(totals).toEqual(["1.5", "1234.56", "1234.56", "1234.56", "0.5"]);
});

test("1,800 is asked about and never guessed", async () => {
  await openTrade(server);

  enter(QUANTITY, "1,800");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Do you mean 1.8 or 1800? Type it that way.",
  );
  expect(field(TOTAL)).toHaveDisplayValue("");
  expect(screen.getByRole("button", { name: "Buy SOL" })).toBeDisabled();
});

test("a stop whose limit cannot be read does not become a market stop", async () => {
  await openTrade(server);
  await chooseType("Stop");
  enter("Trigger (USDT)", "105");
  enter(QUANTITY, "1");
  expect(await screen.findByRole("button", { name: "Buy SOL" })).toBeEnabled();

  enter("Limit (USDT)", "105,500");

  expect(screen.getByRole("button", { name: "Buy SOL" })).toBeDisabled();
});

test("selling 100% of 0.29 at a lot of 0.01 sends all of it", async () => {
  await openTrade(server);
  act(() => {
    queryClient.setQueryData(queryKeys.instruments(), (all) =>
      all.map((each) => ({ ...each, lotSize: "0.01" })),
    );
  });
  setBalance(server, "SOL", "0.29");
  await tap("Sell", "radio");
  await screen.findByText("0.29 SOL");

  slideUp("Percent of available", 20);
  await submit("Sell SOL");

  expect(await sentOrder()).toMatchObject({ side: "sell", quantity: "0.29" });
});

test("buying with 100% leaves room for the fee, and follows the price", async () => {
  await openTrade(server);

  slideUp("Percent of available", 20);
  expect(field(QUANTITY)).toHaveDisplayValue("9.995");

  enter(PRICE, "50");
  expect(field(QUANTITY)).toHaveDisplayValue("19.99");
});

test("a market order for 100% is sent as it was reviewed when the price rises under the confirm sheet", async () => {
  await openTrade(server);
  slideUp("Percent of available", 20);
  await chooseType("Market");
  await tap("Buy SOL");
  await screen.findByLabelText("Quantity: 9.886 SOL");

  moveBook(server, { asks: [["100.1", "0"]] });
  await waitFor(() => expect(peekBook("SPOT_SOL_USDT").asks).toHaveLength(1));
  await tap("Confirm order");

  expect(await sentOrder()).toMatchObject({
    type: "market",
    quantity: "9.886",
    worstPrice: "101.1",
  });
});

test("a total sets the quantity, rounded down to the lot", async () => {
  await openTrade(server);

  enter(TOTAL, "100");
  enter(PRICE, "30");

  expect(field(QUANTITY)).toHaveDisplayValue("3.333");
  expect(field(TOTAL)).toHaveDisplayValue("100");
});

test("steppers move by a tick or a lot, and start from the least quantity allowed", async () => {
  await openTrade(server);

  await tap("Price down");
  await tap("Quantity up");
  expect(field(PRICE)).toHaveDisplayValue("99.99");
  expect(field(QUANTITY)).toHaveDisplayValue("0.101");

  await tap("Quantity up");
  expect(field(QUANTITY)).toHaveDisplayValue("0.102");
});

test("a tapped level fills in its price, and its size unless there is one already", async () => {
  await openTrade(server);

  await tap("Ask 4.000 at 100.10");
  await tap("Bid 8.000 at 99.80");

  expect(field(PRICE)).toHaveDisplayValue("99.8");
  expect(field(QUANTITY)).toHaveDisplayValue("4");
});

test("the confirm sheet tells what rounding did, and sends what it shows", async () => {
  await openTrade(server);
  enter(PRICE, "99.559");
  enter(QUANTITY, "1.23456");

  await tap("Buy SOL");
  await screen.findByText(
    "Price rounded from 99.559 to 99.55 USDT. Quantity rounded from 1.23456 to 1.234 SOL.",
  );
  await tap("Confirm order");

  expect(await sentOrder()).toMatchObject({
    price: "99.55",
    quantity: "1.234",
  });
});

test("100% follows the balance, so the form and the review agree", async () => {
  await openTrade(server);
  setBalance(server, "SOL", "10");
  await tap("Sell", "radio");
  await screen.findByText("10 SOL");
  slideUp("Percent of available", 20);

  setBalance(server, "SOL", "30");
  await screen.findByDisplayValue("30");
  await tap("Sell SOL");

  expect(await screen.findByLabelText("Quantity: 30 SOL")).toBeOnTheScreen();
});

test("a market buy for 100% shrinks as the price rises, and stays affordable", async () => {
  await openTrade(server);
  await chooseType("Market");
  slideUp("Percent of available", 20);

  moveBook(server, { asks: [["100.1", "0"]] });

  await screen.findByDisplayValue("9.876");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a market buy that the balance only just covers gets the limit that it can pay", async () => {
  await openTrade(server);
  await chooseType("Market");

  enter(TOTAL, "1001");
  await screen.findByText("Not enough USDT: you have 1,000 USDT available.");
  enter(TOTAL, "996");
  expect(screen.queryByRole("alert")).toBeNull();
  await submit();

  expect(await sentOrder()).toMatchObject({
    quantity: "9.95",
    worstPrice: "100.45",
  });
});

test("a total that is too small names the smallest that works", async () => {
  await openTrade(server);
  enter(PRICE, "64");

  for (const total of ["10", "0.05"]) {
    enter(TOTAL, total);
    await screen.findByText(
      "The smallest order is 0.157 SOL, a total of 10.05 USDT.",
    );
  }
  enter(TOTAL, "10.05");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("a zero in any field is named", async () => {
  await openTrade(server);

  for (const label of [QUANTITY, TOTAL, PRICE]) {
    enter(label, "0");
    expect(screen.getByRole("alert")).toHaveTextContent(
      `${label.split(" ")[0]} must be more than zero.`,
    );
  }
});
