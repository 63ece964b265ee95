import {
  deviceDescribed,
  preferencesChanged,
  runWhile,
  selectIsSignedIn,
  selectionChanged,
  signedIn,
  store,
  watch,
} from "../store";
import { syncServerTime } from "./api/serverTime";
import { stayConnected, watchConnectivity } from "./connectivity";
import { readDeviceDetails } from "./device/details";
import { createAnnouncer, listenToPush } from "./notices/announcer";
import { watchPresence } from "./presence";
import { renewEachDay } from "./query/dayChange";
import { applyInstruments } from "./query/liveUpdates";
import { keepCacheSaved, restoreCache, saveCache } from "./query/storedCache";
import { applyLanguage, followLanguage } from "./session/language";
import { keepSigningOut, restoreSignOuts } from "./session/signOuts";
import { restoreTokens, setTokens } from "./session/tokens";
import { followAccount } from "./socket/account";
import { subscribe } from "./socket/connection";
import { followTickers, restoreTickers } from "./socket/tickers";
import { stopAll } from "./stopAll";
import { readStored, writeStored } from "./storage";
import { keepWritesSettled, restoreWrites } from "./writes/writes";

async function restoreSession({ userId, email }) {
  const [stored] = await Promise.all([
    readStored("selection"),
    restoreCache(userId),
  ]);

  store.dispatch(signedIn({ userId, email, isNewAccount: false }));
  if (stored?.userId === userId) {
    store.dispatch(selectionChanged(stored.selection));
  }
}

/** Reads back what the last run left on this phone. It needs no network. */
export async function restoreApp() {
  const [preferences, tokens, device] = await Promise.all([
    readStored("preferences"),
    restoreTokens(),
    readDeviceDetails(),
    restoreTickers(),
    restoreWrites(),
    restoreSignOuts(),
  ]);

  store.dispatch(deviceDescribed(device));
  store.dispatch(preferencesChanged(preferences));
  applyLanguage();

  // The iOS keychain outlives an uninstall, and a new install must start signed out.
  if (!preferences) await setTokens(undefined);
  else if (tokens) await restoreSession(tokens);
}

function saveSelection(selection) {
  const { userId } = store.getState().session;
  writeStored("selection", { userId, selection });
}

const selectIsWatching = (state) =>
  selectIsSignedIn(state) && state.connection.isForeground;

/** Starts all that runs beside the screens, and returns the function that stops it. */
export function startServices(pushService) {
  syncServerTime();

  return stopAll(
    watchPresence(),
    watchConnectivity(),
    keepCacheSaved(),
    keepWritesSettled(),
    keepSigningOut(),
    followLanguage(),
    watch((state) => state.selection, saveSelection),
    watch(
      (state) => state.preferences,
      (preferences) => writeStored("preferences", preferences),
    ),
    runWhile(selectIsSignedIn, () => listenToPush(pushService)),
    runWhile(selectIsWatching, () =>
      stopAll(
        stayConnected(),
        followTickers(),
        subscribe("instruments", { onMessage: applyInstruments }),
        renewEachDay(),
        followAccount(createAnnouncer(pushService)),
        // The system may end an app in the background without a word.
        saveCache,
      ),
    ),
  );
}
