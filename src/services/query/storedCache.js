import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { SECOND_MS } from "@tare/rules";
import throttle from "lodash/throttle";

import { selectUserId, store } from "../../store";
import { appVersion } from "../device/details";
import { stopAll } from "../stopAll";
import { readStored, writeStored } from "../storage";
import { queryClient } from "./queryClient";
import { queryKeys } from "./queryKeys";

const STORED_NAME = "cache";
const SAVE_INTERVAL_MS = 3 * SECOND_MS;

// Android cannot read back an entry of more than 2 MB.
const MAX_CHARACTERS = 500_000;

/** What every version of the app stores in the same shape. The rest may lack a field that a screen now needs. */
const LASTING_FAMILIES = ["favourites"];

const FAMILIES = Object.keys(queryKeys);
const rankOf = (query) => FAMILIES.indexOf(query.queryKey[0]);

const byNeed = (a, b) =>
  rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

export const firstPageOnly = (data) =>
  data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

// The last good data is worth keeping even when the latest attempt to renew it failed.
const withoutFailure = (query) => ({
  ...query,
  state: {
    ...query.state,
    status: "success",
    error: null,
    fetchFailureReason: null,
  },
});

function mostNeeded(queries) {
  let room = MAX_CHARACTERS;

  return queries.sort(byNeed).filter((query) => {
    if (room >= 0) room -= JSON.stringify(query).length;
    return room >= 0;
  });
}

/** The library's `buster` is the user's id, so that nobody opens another's data. */
const persister = {
  persistClient: ({ buster, clientState }) =>
    writeStored(STORED_NAME, {
      version: appVersion(),
      userId: buster,
      queries: mostNeeded(clientState.queries.map(withoutFailure)),
    }),

  async restoreClient() {
    const stored = await readStored(STORED_NAME);
    if (!stored) return undefined;

    const queries = stored.queries.filter(
      ({ queryKey: [family] }) =>
        stored.version === appVersion() || LASTING_FAMILIES.includes(family),
    );

    // However old, it is better than nothing offline. Each query knows its own age.
    const timestamp = Date.now();
    return { buster: stored.userId, timestamp, clientState: { queries } };
  },

  removeClient: () => writeStored(STORED_NAME, null),
};

export async function saveCache() {
  const buster = selectUserId(store.getState());
  if (!buster) return;

  await persistQueryClientSave({
    queryClient,
    persister,
    buster,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        rankOf(query) >= 0 && query.state.data !== undefined,
      serializeData: firstPageOnly,
    },
  });
}

export const restoreCache = (userId) =>
  persistQueryClientRestore({ queryClient, persister, buster: userId });

export async function eraseCache() {
  queryClient.removeQueries();
  await persister.removeClient();
}

// The library's own subscription would copy the whole cache at every change.
export function keepCacheSaved() {
  // A first answer comes while its screen is opening, and others follow it.
  const saveSoon = throttle(saveCache, SAVE_INTERVAL_MS, { leading: false });

  const unsubscribe = queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type === "success") saveSoon();
  });

  return stopAll(unsubscribe, saveSoon.cancel);
}
