import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { connectionChanged, selectIsOnline, store, watch } from "../store";
import { syncServerTime } from "./api/serverTime";
import { API_URL } from "./config";
import { keepTokenValid } from "./session/accessToken";
import { onNewTokens } from "./session/tokens";
import {
  authenticate,
  connect,
  disconnect,
  reconnectLater,
} from "./socket/connection";
import { stopAll } from "./stopAll";

const connection = () => store.getState().connection;

function onNetworkChange({ isConnected, isInternetReachable }) {
  const hasNetwork = isConnected !== false;

  // While a check is under way, the last answer stands.
  const isReachable = isInternetReachable ?? connection().isReachable;
  store.dispatch(connectionChanged({ hasNetwork, isReachable }));
}

// "inactive" is a system prompt or the app switcher lying over a screen that still shows.
function onAppStateChange(appState) {
  const isForeground = appState !== "background";
  store.dispatch(connectionChanged({ isForeground }));
  focusManager.setFocused(isForeground);
}

/** Keeps the store and react-query told of the network and of whether the app is on screen. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  const appState = AppState.addEventListener("change", onAppStateChange);

  return stopAll(
    () => appState.remove(),
    watch(selectIsOnline, (isOnline) => onlineManager.setOnline(isOnline)),
    NetInfo.addEventListener(onNetworkChange),
  );
}

const watchConnection = (field, effect) =>
  watch((state) => state.connection[field], effect);

function onLiveChange(isLive) {
  if (isLive) syncServerTime();

  // The socket is the first to know that the server has gone or come back.
  NetInfo.refresh();
}

/** Keeps a socket open with the current token. */
export function stayConnected() {
  connect();

  return stopAll(
    watchConnection("isLive", onLiveChange),
    watchConnection("hasNetwork", (hasNetwork) =>
      hasNetwork ? connect() : reconnectLater(),
    ),
    // There is no need to sit out the backoff once the server is known to be there.
    watchConnection("isReachable", (isReachable) => {
      if (isReachable && !connection().isLive) connect();
    }),
    onNewTokens(({ accessToken }) => {
      authenticate(accessToken);
      syncServerTime();
    }),
    keepTokenValid(),
    disconnect,
  );
}
