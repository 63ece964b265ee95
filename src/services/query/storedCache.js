import { dehydrate, hydrate } from "@tanstack/react-query";
import { SECOND_MS } from "@tare/rules";

import { getTokens } from "../session/tokens";
import { stopAll } from "../stopAll";
import { readStored, writeStored } from "../storage";
import { throttle } from "../throttle";
import { queryClient } from "./queryClient";
import { queryKeys } from "./queryKeys";

const STORED_NAME = "cache";
const SAVE_INTERVAL_MS = 3 * SECOND_MS;

// Android cannot read back an entry of more than 2 MB.
const MAX_CHARACTERS = 500_000;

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

function queriesToKeep() {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) =>
      rankOf(query) >= 0 && query.state.data !== undefined,
    serializeData: firstPageOnly,
  });

  const kept = [];
  let room = MAX_CHARACTERS;

  for (const query of queries.map(withoutFailure).sort(byNeed)) {
    room -= JSON.stringify(query).length;
    if (room < 0) break;
    kept.push(query);
  }
  return kept;
}

export async function saveCache() {
  const userId = getTokens()?.userId;
  if (!userId) return;

  await writeStored(STORED_NAME, { userId, queries: queriesToKeep() });
}

export async function restoreCache(userId) {
  const stored = await readStored(STORED_NAME);
  if (stored?.userId === userId) hydrate(queryClient, stored);
}

export async function eraseCache() {
  queryClient.removeQueries();
  await writeStored(STORED_NAME, null);
}

export function keepCacheSaved() {
  const saveSoon = throttle(saveCache, SAVE_INTERVAL_MS);

  const unsubscribe = queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type === "success") saveSoon();
  });

  return stopAll(unsubscribe, saveSoon.flush);
}
