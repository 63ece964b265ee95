import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, cleanup, waitFor } from "@testing-library/react-native";

import { CODE, PASSWORD, USERS } from "../../dev/fake-server/fixtures/account";
import { startFakeServer } from "../../dev/fake-server/index";
import { api, beginSession, queryClient } from "../../src/services";
import * as config from "../../src/services/config";
import { restoreSignOuts } from "../../src/services/session/signOuts";
import { setTokens } from "../../src/services/session/tokens";
import { tickers } from "../../src/services/socket/tickers";
import { writeId, writes } from "../../src/services/writes/writes";
import {
  connectionChanged,
  preferencesChanged,
  signedOut,
  store,
} from "../../src/store";

export { setAppState, setNetwork } from "./native/events";

const FIRST_STATE = store.getState();

export const dropWritesFromMemory = () =>
  writes.all().forEach((write) => writes.set(writeId(write), undefined));

/** Leaves an app that has never run. */
export async function resetApp() {
  await cleanup();
  await setTokens(undefined);

  store.dispatch(signedOut());
  store.dispatch(preferencesChanged(FIRST_STATE.preferences));
  store.dispatch(connectionChanged(FIRST_STATE.connection));
  queryClient.clear();
  dropWritesFromMemory();
  onlineManager.setOnline(true);

  await AsyncStorage.clear();
}

/** Gives each test of the file a fresh fake server, and an app that has never run. */
export function withFakeServer(ownRoutes) {
  const server = {};

  beforeEach(async () => {
    Object.assign(server, await startFakeServer({ ownRoutes }));
    jest.replaceProperty(config, "API_URL", server.url);
    await restoreSignOuts();
  });

  afterEach(() => resetApp().then(server.stop));

  return server;
}

/** Signs in without the screens. */
export async function signIn({ email } = USERS[0]) {
  const grant = await api.post("/auth/login", {
    email,
    password: PASSWORD,
    twoFactorCode: CODE,
  });
  await act(() => beginSession(grant));
}

export const waitForCalls = (server, route, count) =>
  waitFor(() => expect(server.callsTo(route)).toHaveLength(count));

/** The app trades only on a price that it follows, and asks to follow one a moment after showing it. */
export const waitForLivePrice = (server, symbol) =>
  waitFor(() => {
    expect(server.callsTo("watch").at(-1)?.symbols).toContain(symbol);
    expect(tickers.get(symbol)?.isWatched).toBe(true);
    expect(store.getState().connection.arePricesLive).toBe(true);
  });
