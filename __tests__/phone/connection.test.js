import { MINUTE_MS } from "@tare/rules";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { ConnectionBanner } from "../../src/shared/status";
import { selectIsOnline, store } from "../../src/store";
import { signIn, waitForCalls, withFakeServer } from "../support/fakeServer";
import { leaveFor, setAppState, setNetwork } from "../support/native/events";
import { renderWithServices } from "../support/services";

const server = withFakeServer();

const isAndroid = Platform.OS === "android";
const isLive = () => store.getState().connection.isLive;
const isOnline = () => selectIsOnline(store.getState());

async function openConnected() {
  await signIn();
  renderWithServices(<ConnectionBanner />);
  await waitForCalls(server, "subscribe watchlist", 1);
}

test("screens that are made anew, after the app became active, get a socket", async () => {
  await openConnected();
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() - MINUTE_MS);
  setAppState("background");
  clock.mockRestore();

  // No timer is needed to notice the absence, since Android would run none.
  server.tick();
  await waitFor(() => expect(isLive()).toBe(false));
  screen.unmount();
  setAppState("active");

  renderWithServices(<ConnectionBanner />);
  await waitForCalls(server, "subscribe watchlist", 2);
});

test("a share sheet does not drop the socket", async () => {
  await openConnected();

  setAppState(isAndroid ? "background" : "inactive");
  expect(isLive()).toBe(true);
  setAppState("active");
  expect(isLive()).toBe(true);
});

test("an app that was frozen takes a new socket as it returns", async () => {
  await openConnected();
  leaveFor(MINUTE_MS);

  await waitForCalls(server, "subscribe watchlist", 2);
});

test("the exchange's own answer decides whether the app is online, whatever the system thinks of the internet", async () => {
  const elsewhere = jest.spyOn(global, "fetch").mockRejectedValue(new Error());
  server.loseRequest("GET /health");
  setNetwork(true, true);
  renderWithServices(<ConnectionBanner />);
  await waitFor(() => expect(isOnline()).toBe(false));

  server.restore("GET /health");
  setNetwork(false);
  setNetwork(true, false);
  await waitFor(() => expect(isOnline()).toBe(true));

  setNetwork(true, false);
  expect(isOnline()).toBe(true);
  expect(elsewhere).not.toHaveBeenCalled();
});
