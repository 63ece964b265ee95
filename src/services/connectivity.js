import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { MINUTE_MS, SECOND_MS } from "@tare/rules";

import {
  runWhile,
  selectIsOnline,
  setConnection,
  store,
  watch,
} from "../store";
import { send } from "./api/http";
import { syncServerTime } from "./api/serverTime";
import { keepTokenValid } from "./session/accessToken";
import { onNewTokens } from "./session/tokens";
import {
  authenticate,
  connect,
  disconnect,
  reconnectLater,
} from "./socket/connection";
import { stopAll } from "./stopAll";

const watchConnection = (field, effect) =>
  watch((state) => state.connection[field], effect);

/** Asks the exchange itself: Android's verdict on "the internet" is wrong on some VPNs, and NetInfo prefers it to a probe. */
function keepProbing() {
  let latest;
  let timer;

  function abandon() {
    latest = undefined;
    clearTimeout(timer);
  }

  async function probe() {
    abandon();
    const asking = send("GET", "/health").then(
      () => true,
      () => false,
    );
    latest = asking;

    const isReachable = await asking;
    if (latest !== asking) return;

    timer = setTimeout(probe, isReachable ? MINUTE_MS : 5 * SECOND_MS);
    setConnection("isReachable", isReachable);
  }

  probe();

  // The socket is the first to know that the server has gone or come back.
  return stopAll(watchConnection("isLive", probe), abandon);
}

/** Keeps the store and react-query told of whether the exchange can be reached. */
export function watchConnectivity() {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return stopAll(
    watch(selectIsOnline, (isOnline) => onlineManager.setOnline(isOnline)),
    NetInfo.addEventListener(({ isConnected }) =>
      setConnection("hasNetwork", isConnected !== false),
    ),
    runWhile(
      ({ connection }) => connection.hasNetwork && connection.isForeground,
      keepProbing,
    ),
  );
}

/** Keeps a socket open with the current token. */
export function stayConnected() {
  connect();

  return stopAll(
    watchConnection("isLive", (isLive) => isLive && syncServerTime()),
    watchConnection("hasNetwork", (hasNetwork) =>
      hasNetwork ? connect() : reconnectLater(),
    ),
    // There is no need to sit out the backoff once the server is known to be there.
    watchConnection("isReachable", (isReachable) => {
      if (isReachable && !store.getState().connection.isLive) connect();
    }),
    onNewTokens(({ accessToken }) => {
      authenticate(accessToken);
      syncServerTime();
    }),
    keepTokenValid(),
    disconnect,
  );
}
