import { screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { TRADING_ANSWERS } from "../../dev/fake-server/fixtures/trading";
import { button, choose, tap, type } from "../support/controls";
import { withFakeServer } from "../support/fakeServer";
import { findLine, openPositions, POSITION, submit, tick } from "./steps";

const CLOSE_ALL = "POST /positions/close";
const REVERSE = "POST /positions/:id/reverse";

const server = withFakeServer();

beforeEach(() => openPositions(server));

test("a limit outside the band is refused on its field", async () => {
  await tap("Close");
  await findLine("Est. price: 99.90");
  await choose("tab", "Limit");
  expect(await findLine("Limit price")).toHaveDisplayValue("100.1");

  await type("Limit price", "90");
  await screen.findByText(/a sell cannot be below 97 now/);
  expect(button("Place closing order")).toBeDisabled();
});

test("a reversal is sent with the size and the limit that it showed", async () => {
  await tap("Close");
  await choose("tab", "Reverse");
  await findLine("Price limit (lowest): 98.91");

  expect((await submit(server, "Reverse to short", REVERSE)).body).toEqual({
    size: "1",
    leverage: 20,
    worstPrice: "98.91",
  });
});

test("a reversal says that it would cancel the user's own order", async () => {
  const { symbol, mode, subaccountId } = POSITION;
  const order = {
    ...TRADING_ANSWERS["POST /orders"],
    symbol,
    mode,
    subaccountId,
    type: "limit",
    status: "new",
    side: "buy",
    price: "99.95",
    quantity: "1",
    filledQty: "0",
  };
  await tap("Close");
  await choose("tab", "Reverse");
  await findLine("Price limit (lowest): 98.91");
  server.emit("orders", { orders: [order], fills: [] });

  await screen.findByText(
    /^This would cancel your own order to buy 1 SOL at 99.95,/,
  );
  expect(button("Reverse to short")).toBeEnabled();
});

test("Close all sends the positions and limits that it showed, whatever has changed since", async () => {
  await tap("Close all");
  await findLine("Price limit (lowest): 97.00");
  tick(server, { markPrice: "98" });
  server.emit("account", { positions: [{ ...POSITION, id: "9" }] });

  expect((await submit(server, "Close 1 position", CLOSE_ALL)).body).toEqual({
    positions: [{ id: POSITION.id, worstPrice: "97" }],
  });
});

async function holdPositions(count, changeAnswer = (answer) => answer) {
  const positions = Array.from({ length: count - 1 }, (_, at) => ({
    ...POSITION,
    id: String(at + 2),
  }));
  server.rewriteAnswers((answer) =>
    answer === TRADING_ANSWERS["GET /positions"]
      ? { ...answer, items: [POSITION, ...positions] }
      : changeAnswer(answer),
  );
  server.emit("account", { positions });
  await waitFor(() =>
    expect(screen.getAllByText("Close").length).toBeGreaterThan(1),
  );
}

test("Close all draws only the first of many positions, and sends them all", async () => {
  await holdPositions(60);

  await tap("Close all");
  const drawn = await screen.findAllByLabelText(/^Price limit/);
  expect(screen.queryByText(/use Close all again/)).toBeNull();
  const { body } = await submit(server, "Close 60 positions", CLOSE_ALL);

  expect(drawn.length).toBeLessThan(30);
  expect(body.positions).toHaveLength(60);
});

test("Close all sends no more than one request takes, and says how many stay open", async () => {
  const rest = "3 others stay open until you use Close all again.";
  const closed = TRADING_ANSWERS[CLOSE_ALL];
  await holdPositions(203, (answer) =>
    answer === closed ? { items: Array(200).fill(closed.items[0]) } : answer,
  );

  await tap("Close all");
  await screen.findByText(`You can close 200 at a time. ${rest}`);
  const { body } = await submit(server, "Close 200 positions", CLOSE_ALL);

  expect(body.positions).toHaveLength(200);
  expect(phone.toasts).toEqual([`200 positions closed. ${rest}`]);
});

test("Close all says what is still open, and why", async () => {
  const error = { code: "market_halted", params: {}, reason: "" };
  server.rewriteAnswers((answer) =>
    answer === TRADING_ANSWERS[CLOSE_ALL] ? { items: [{ error }] } : answer,
  );

  await tap("Close all");
  await submit(server, "Close 1 position", CLOSE_ALL);

  expect(phone.toasts).toEqual([
    "1 position is still open. Trading in this market is paused.",
  ]);
});

test("a perpetual shows its next funding and its place in the queue, and opens its past payments", async () => {
  tick(server, {
    fundingRate: "0.0001",
    nextFundingAt: "2027-01-07T16:00:00.000Z",
  });
  await tap(/^Funding at .*: −0.0100, Deleveraging queue: 7 of 10$/);

  expect(await findLine(/20\d\d, .*: −0.0100$/)).toBeOnTheScreen();
});
