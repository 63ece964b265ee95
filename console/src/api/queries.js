import {
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { SECOND_MS } from "@tare/rules";

import { call, NoAnswer } from "./client.js";

export const ME = ["/admin/me"];

export const POLL_MS = 15 * SECOND_MS;

/** Any request may be the one that finds the session ended. */
export function noticeSignOut(error) {
  if (error.code === "unauthorized") queryClient.setQueryData(ME, null);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeSignOut }),
  defaultOptions: {
    queries: {
      // Nothing outlives the page that shows it: no old figure comes back, and each view of a document is in the log.
      gcTime: 0,
      // The exchange is often on this machine or at the end of a tunnel, whatever the browser thinks of the internet.
      networkMode: "always",
      retry: (failures, error) => error instanceof NoAnswer && failures < 1,
    },
  },
});

/** Reads again all that is on screen. */
export function refreshAll() {
  // Invalidation alone lets a first read go on, whose answer may be from before the change.
  queryClient.cancelQueries();
  queryClient.invalidateQueries();
}

export const useRead = (path, params, options) =>
  useQuery({
    queryKey: [path, params],
    queryFn: () => call(`GET ${path}`, { params }),
    ...options,
  });

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

/** A list, whose `data` is the items of every page read so far. */
export const useList = (path, params, options) =>
  useInfiniteQuery({
    queryKey: [path, params, "pages"],
    queryFn: ({ pageParam }) =>
      call(`GET ${path}`, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: allItems,
    ...options,
  });

export const useOverview = () =>
  useRead("/admin/overview", undefined, { refetchInterval: POLL_MS });
