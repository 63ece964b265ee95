import { act, screen } from "@testing-library/react-native";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { deviceDescribed, store } from "../../src/store";
import { button, choose, tap, type } from "../support/controls";
import { setNetwork, withFakeServer } from "../support/fakeServer";
import {
  findLine,
  lastCall,
  openPositions,
  POSITION,
  STOP_LOSS,
  submit,
  tick,
} from "./steps";

const CLOSE = "POST /positions/:id/close";
const MARGIN = "POST /positions/:id/margin";

const server = withFakeServer();

describe("closing", () => {
  beforeEach(async () => {
    await openPositions(server);
    await tap("Close");
    await findLine("Est. price: 99.90");
  });

  test("shows the PnL, fee and price limit, and names no quantity for the whole position", async () => {
    await findLine("Est. PnL: −0.10 USDT");
    await findLine("Est. fee: 0.0500 USDT");
    await findLine("Price limit (lowest): 97.00");

    expect((await submit(server, "Close position", CLOSE)).body).toEqual({
      worstPrice: "97",
    });
  });

  test("rounds a part down to the lot, and says so", async () => {
    await type("Quantity to close", "0,4567");
    await screen.findByText("Quantity rounded from 0.4567 to 0.456 SOL.");

    expect((await submit(server, "Close this part", CLOSE)).body).toEqual({
      quantity: "0.456",
      worstPrice: "97",
    });
  });

  test("after a lost request, Retry sends the same again", async () => {
    server.loseRequest(CLOSE);
    await type("Quantity to close", "0.5");
    await tap("Close this part");
    await screen.findByText(/^This didn’t go through/);

    server.restore(CLOSE);
    expect(await submit(server, "Retry", CLOSE)).toMatchObject({
      body: { quantity: "0.5" },
    });
  });

  test("while its answer is lost, it estimates no second close", async () => {
    server.loseReply(CLOSE);
    server.loseRequest("POST /outcomes");
    await type("Quantity to close", "0.6");
    await tap("Close this part");
    await screen.findByText(/^Checking/);
    server.emit("account", { positions: [{ ...POSITION, size: "0.4" }] });

    expect(await findLine("Est. fee: –")).toBeOnTheScreen();
  });

  test("shows the server's reason for a refusal", async () => {
    server.refuse(CLOSE, { code: "no_liquidity", reason: "Nobody is buying." });
    await tap("Close position");

    expect(await screen.findByText("Nobody is buying.")).toBeOnTheScreen();
  });

  test("is disabled while the phone is offline", () => {
    setNetwork(false);
    expect(button("Close position")).toBeDisabled();

    setNetwork(true);
    expect(button("Close position")).toBeEnabled();
  });

  test("is no longer offered once a stop has closed the position", async () => {
    server.emit("account", { positions: [{ ...POSITION, status: "closed" }] });

    await screen.findByText("This position is no longer open");
    expect(screen.queryByRole("button", { name: "Close position" })).toBeNull();
  });
});

test("a book that looks empty warns, but leaves it to the server to refuse a close", async () => {
  await openPositions(server);
  await tap("Close");
  await lastCall(server, `subscribe book:${POSITION.symbol}`);
  server.emit(`book:${POSITION.symbol}`, {
    type: "snapshot",
    epoch: 2,
    seq: 1,
    bids: [],
    asks: [],
  });
  await screen.findByText("Nobody is buying near the market price right now.");

  expect((await submit(server, "Close position", CLOSE)).body).toEqual({});
});

describe("margin", () => {
  beforeEach(async () => {
    await openPositions(server);
    server.emit("account", {
      positions: [{ ...POSITION, margin: "10", liquidationPrice: "90.5" }],
    });
    await tap("Margin");
  });

  test("cannot be added beyond the available balance", async () => {
    await type("Amount", "1000.01");

    await screen.findByText("You have only 1,000 USDT available.");
    expect(button("Add margin")).toBeDisabled();
  });

  test("can be removed as far as the leverage and the unrealized loss allow", async () => {
    tick(server, { markPrice: "98" });
    await choose("tab", "Remove");
    await screen.findByText("Most you can remove: 2.8 USDT");

    await type("Amount", "3.01");
    expect(button("Remove margin")).toBeDisabled();
    await type("Amount", "3");
    await findLine("Liq. price: 90.50 → 93.50");
    expect((await submit(server, "Remove margin", MARGIN)).body).toEqual({
      amount: "-3",
    });
  });

  test("MAX can still be removed when the mark has drifted", async () => {
    await choose("tab", "Remove");
    await tap("MAX");
    tick(server, { markPrice: "99.85" });
    await screen.findAllByLabelText("Mark price: 99.85");

    expect((await submit(server, "Remove margin", MARGIN)).body).toEqual({
      amount: "-4.8",
    });
  });

  test("warns when removing it would put a stop-loss beyond liquidation", async () => {
    server.emit("orders", {
      orders: [{ ...STOP_LOSS, triggerPrice: "93" }],
      fills: [],
    });
    await choose("tab", "Remove");
    await type("Amount", "4");

    expect(
      await screen.findByText(/liquidated at 94.50, before .* stop at 93.00/),
    ).toBeOnTheScreen();
  });

  test("cannot be removed while the index is stale", async () => {
    tick(server, { indexFresh: false });
    await choose("tab", "Remove");
    await type("Amount", "1");

    await screen.findByText(/^The index price is out of date/);
    expect(button("Remove margin")).toBeDisabled();
  });
});

describe("on a rooted phone", () => {
  const setRooted = (rooted) =>
    act(() => store.dispatch(deviceDescribed({ rooted })));

  beforeEach(async () => {
    await openPositions(
      server,
      USERS.find((user) => user.twoFactorEnabled),
    );
    setRooted(true);
  });

  test("a close needs a 2FA code", async () => {
    await tap("Close");
    await findLine("Est. price: 99.90");
    expect(button("Close position")).toBeDisabled();

    await type("2FA code", "123456");
    expect((await submit(server, "Close position", CLOSE)).body).toEqual({
      twoFactorCode: "123456",
      worstPrice: "97",
    });
  });

  test("a stop needs a 2FA code", async () => {
    await tap("Stops");
    await type("Stop-loss", "97");
    expect(button("Set stop-loss")).toBeDisabled();

    await type("2FA code", "123456");
    expect(
      (await submit(server, "Set stop-loss", "PUT /positions/:id/stops")).body
        .twoFactorCode,
    ).toBe("123456");
  });

  test("adding margin needs none", async () => {
    await tap("Margin");
    await type("Amount", "5");
    expect((await submit(server, "Add margin", MARGIN)).body).toEqual({
      amount: "5",
    });
  });
});
