import { screen, waitFor } from "@testing-library/react-native";

import { phone } from "../../dev/app/phone";
import { TICKERS } from "../../dev/fake-server/fixtures/markets";
import { TRADING_ANSWERS } from "../../dev/fake-server/fixtures/trading";
import PositionsScreen from "../../src/features/positions/screens/PositionsScreen";
import { queryClient } from "../../src/services";
import { tap } from "../support/controls";
import { signIn, waitForCalls, waitForLivePrice } from "../support/fakeServer";
import { renderWithServices } from "../support/services";

/** Long 1 SOL at 100 and 20x. */
export const POSITION = TRADING_ANSWERS["GET /positions/:id"];

export const STOP_LOSS = {
  ...TRADING_ANSWERS["POST /positions/:id/stops"],
  type: "stop",
  trailDelta: null,
  peakPrice: null,
  triggerDirection: "falling",
};

const TICKER = TICKERS.find(({ symbol }) => symbol === POSITION.symbol);

export const findLine = (label) => screen.findByLabelText(label);

export const tick = (server, changes) =>
  server.emit("ticker", { items: [{ ...TICKER, ...changes }] });

export async function lastCall(server, route, count = 1) {
  await waitForCalls(server, route, count);
  return server.callsTo(route).at(-1);
}

/** Taps a sheet's main button, and gives its request once that has succeeded. */
export async function submit(server, name, route) {
  await tap(name);
  await waitFor(() => expect(phone.toasts).toHaveLength(1));

  return server.callsTo(route).at(-1);
}

/** Waits until all is read, so that no late answer replaces what a test then sends over the socket. */
export async function openPositions(server, user) {
  await signIn(user);
  renderWithServices(<PositionsScreen />);

  await findLine("Liq. price: 95.50");
  await waitForCalls(server, "subscribe account", 1);
  await waitForLivePrice(server, POSITION.symbol);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
