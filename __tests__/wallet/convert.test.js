import { act, screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { openScreen, ROUTES } from "../../src/routes";
import { button, choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { holdInMain, open } from "./steps";

const server = withFakeServer();

test("a conversion whose reply is lost is made once, and its amount is not offered again", async () => {
  server.loseReply("POST /conversions");
  server.loseRequest("POST /outcomes");
  await open(ROUTES.CONVERT);
  await tap(/^To\b/);
  await choose("radio", /SOL/);
  await type("You pay", "20");
  await tap("Review conversion");
  await tap("Confirm conversion");
  await screen.findByText(/^Checking whether this went through/);

  await tap("Close");
  await waitFor(() => expect(button("Review conversion")).toBeDisabled());
  await tap("Swap the two assets");
  await screen.findByText("Convert 20 USDT to SOL in Main");

  server.restore("POST /conversions");
  server.restore("POST /outcomes");
  await waitFor(() =>
    expect(phone.toasts).toEqual(["Converted 99.94 USDT to 0.999 SOL"]),
  );
  await tap("Swap the two assets");

  const calls = server.callsTo("POST /conversions");
  expect(new Set(calls.map((call) => call.idempotencyKey)).size).toBe(1);
  expect(screen.getByLabelText("You pay")).toHaveDisplayValue("");
});

test("a quantity that costs more than the balance is priced, and nothing is refused before the user types", async () => {
  holdInMain("USDT", "50");
  await open(ROUTES.CONVERT);
  await type("You pay", "200");
  await screen.findByText(/^Not enough USDT.* 50/);

  act(() => openScreen(ROUTES.CONVERT, { to: "SOL", receive: "1" }));
  await screen.findByText(
    /^1 SOL costs about 10\d\.\d\d USDT, more than you have here/,
  );
  expect(screen.getByLabelText("You pay")).toHaveDisplayValue("");
  expect(screen.queryByText(/^Not enough/)).toBeNull();

  await choose("tab", "Once");
  expect(screen.getByLabelText("You pay")).toHaveDisplayValue("");

  await tap("25");
  await waitFor(() => expect(button("Review conversion")).toBeEnabled());
  expect(screen.queryByText(/costs about/)).toBeNull();
});

test("someone without funds is told the price, and not to buy less", async () => {
  holdInMain("USDT", "0");
  await open(ROUTES.CONVERT);
  await screen.findByText(/^You have no USDT here/);

  act(() => openScreen(ROUTES.CONVERT, { to: "SOL", receive: "1" }));
  expect(
    await screen.findByText(
      /^1 SOL costs about 10\d\.\d\d USDT\. Add funds first/,
    ),
  ).toBeVisible();
});
