import { InfiniteQueryObserver, onlineManager } from "@tanstack/react-query";

import { api, queryClient } from "../services";
import { firstPageOnly } from "../services/query/storedCache";
import { useObserver } from "./useRead";

const MOST_LIVE_PAGES = 3;

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);
const isLong = (data) => data?.pages.length > MOST_LIVE_PAGES;

/**
 * A history of `{ items, next }` pages. `data` is the items read so far.
 *
 * Renewing a history reads all its pages again, one by one. So one that has been scrolled far
 * stands still until `startOver`, which its list calls when the user is back at the top.
 */
export function usePagedList(queryKey, path, query, options) {
  const history = useObserver(InfiniteQueryObserver, {
    queryKey,
    queryFn: ({ pageParam: cursor }) => api.get(path, { ...query, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: itemsOf,
    enabled: ({ state }) => !isLong(state.data),
    ...options,
  });

  function startOver() {
    if (!onlineManager.isOnline()) return;
    if (!isLong(queryClient.getQueryData(queryKey))) return;

    queryClient.setQueryData(queryKey, firstPageOnly);
    history.refetch();
  }

  return { ...history, startOver };
}
