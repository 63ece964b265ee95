import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { api } from "../services";

const PAGE_SIZE = 50;

/** `useQuery` for a screen: it rests while the screen is blurred, and catches up on return. */
export function useRead(queryKey, read, options) {
  const subscribed = useIsFocused();
  return useQuery({ queryKey, queryFn: () => read(), subscribed, ...options });
}

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);

/** A history of `{ items, next }` pages. `data` is the items read so far. */
export function usePagedList(queryKey, path, query, options) {
  const subscribed = useIsFocused();

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.get(path, { limit: PAGE_SIZE, ...query, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: itemsOf,
    subscribed,
    ...options,
  });
}
