import { usePagedList, useRead } from "../../hooks";
import { queryKeys } from "../../services";
import { readLiquidation, readOrder, readPosition } from "./api";

const NEVER_CHANGES = { staleTime: "static" };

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

export const useOrder = (orderId) =>
  useRead(queryKeys.order(orderId), () => readOrder(orderId));

export const useEndedPosition = (positionId) =>
  useRead(["endedPosition", positionId], () => readPosition(positionId));

export const useLiquidation = (positionId) =>
  useRead(
    queryKeys.closedPositions("receipt", positionId),
    () => readLiquidation(positionId),
    NEVER_CHANGES,
  );
