import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { USERS } from "../../dev/fake-server/fixtures/account";
import { ORDER } from "../../dev/fake-server/fixtures/trading";
import TradeScreen from "../../src/features/trade/screens/TradeScreen";
import { queryClient } from "../../src/services";
import { deviceDescribed, selectionChanged, store } from "../../src/store";
import { signIn, waitForCalls, waitForLivePrice } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

const USER_WITH_2FA = USERS.find(({ twoFactorEnabled }) => twoFactorEnabled);

export const QUANTITY = "Quantity (SOL)";
export const PERP = { symbol: "PERP_SOL_USDT", mode: "perp" };
export const STOP_LOSS = {
  type: "stop",
  side: "sell",
  price: null,
  triggerPrice: "97",
  triggerDirection: "falling",
};

/** Opens Trade, and waits for its channels, book and balance. */
export async function openTrade(
  server,
  {
    has2fa = false,
    symbol = "SPOT_SOL_USDT",
    mode = "spot",
    rooted = false,
  } = {},
) {
  await signIn(has2fa ? USER_WITH_2FA : USERS[0]);
  act(() => {
    store.dispatch(selectionChanged({ symbol, mode }));
    store.dispatch(deviceDescribed({ rooted }));
  });
  renderWithServices(<TradeScreen />);

  for (const channel of ["watchlist", "account", `book:${symbol}`]) {
    await waitForCalls(server, `subscribe ${channel}`, 1);
  }

  await waitForLivePrice(server, symbol);
  await screen.findByLabelText(/^Ask .* at 100.10$/);
  await screen.findByLabelText(/^Available: 1,000.00 USDT/);
  await screen.findByDisplayValue("100");
}

export const see = async (words) =>
  expect(await screen.findByText(words)).toBeOnTheScreen();

export const field = (label) => screen.getByLabelText(label);

export const enter = (label, text) => fireEvent.changeText(field(label), text);

export async function tap(name, role = "button") {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export async function chooseType(name) {
  await tap(/^Order type/);
  await tap(name, "radio");
}

export async function submit(button = "Buy SOL") {
  await tap(button);
  await tap("Confirm order");
}

/** Moves a slider up as a screen reader does. */
export function slideUp(label, times) {
  for (let step = 0; step < times; step += 1) {
    const slider = screen.getByRole("adjustable", { name: label });
    fireEvent(slider, "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
  }
}

export const sentOrders = (server) =>
  server.callsTo("POST /orders").map(({ body }) => body);

export const setBalance = (server, asset, available) =>
  server.emit("account", {
    balances: [{ subaccountId: "1", asset, available, locked: "0" }],
  });

/** The first change to the book that the form was opened with. */
export const moveBook = (server, changes, symbol = "SPOT_SOL_USDT") =>
  server.emit(`book:${symbol}`, {
    type: "delta",
    epoch: 1,
    seq: 11,
    bids: [],
    asks: [],
    ...changes,
  });

export const waitForReads = () =>
  waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Gives the user open orders, once no read is under way that would replace them. */
export async function restOrders(server, ...orders) {
  await waitForReads();
  server.emit("orders", {
    orders: orders.map((order, index) => ({
      ...ORDER,
      id: `7${index}`,
      ...order,
    })),
    fills: [],
  });
  await screen.findByText(/^Open orders \(/);
}
