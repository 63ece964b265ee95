import { useIsOnline, usePagedList } from "../../../hooks";
import { queryClient, queryKeys } from "../../../services";

// Each trade makes a history read all its pages again, one by one. So one that has been scrolled far stands
// still, and starts over from its first page when the user is back at the top.
const MOST_LIVE_PAGES = 3;

const isLong = (data) => data?.pages.length > MOST_LIVE_PAGES;

const LIVE_WHILE_SHORT = { enabled: ({ state }) => !isLong(state.data) };

const firstPageOnly = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

/** Gives the props of a QueryList. */
function useHistory(queryKey, path, filter) {
  const isOnline = useIsOnline();
  const query = usePagedList(queryKey, path, filter, LIVE_WHILE_SHORT);

  function startOver() {
    if (!isOnline || !isLong(queryClient.getQueryData(queryKey))) return;

    queryClient.setQueryData(queryKey, firstPageOnly);
    query.refetch();
  }

  return { query, onStartReached: startOver };
}

export const useClosedPositions = (subaccountId) =>
  useHistory(queryKeys.closedPositions(subaccountId), "/positions", {
    subaccountId,
    state: "closed",
  });

export const useClosedOrders = (subaccountId) =>
  useHistory(queryKeys.closedOrders(subaccountId), "/orders", {
    subaccountId,
    state: "closed",
  });

export const useFills = (subaccountId) =>
  useHistory(queryKeys.fills(subaccountId), "/fills", { subaccountId });

export const useOrderFills = (orderId) =>
  useHistory(queryKeys.order(orderId, "fills"), "/fills", { orderId });
