import { usePagedList } from "../../../hooks";
import { queryKeys } from "../../../services";

export const useClosedPositions = (subaccountId) =>
  usePagedList(queryKeys.closedPositions(subaccountId), "/positions", {
    subaccountId,
    state: "closed",
  });

export const useClosedOrders = (subaccountId) =>
  usePagedList(queryKeys.closedOrders(subaccountId), "/orders", {
    subaccountId,
    state: "closed",
  });

export const useFills = (subaccountId) =>
  usePagedList(queryKeys.fills(subaccountId), "/fills", { subaccountId });

export const useOrderFills = (orderId) =>
  usePagedList(queryKeys.order(orderId, "fills"), "/fills", { orderId });
