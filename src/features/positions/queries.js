import { MINUTE_MS } from "@tare/rules";

import { usePagedList, useRead } from "../../hooks";
import { queryKeys } from "../../services";
import {
  readLiquidation,
  readOrder,
  readPosition,
  readQueuePlaces,
} from "./api";

const NEVER_CHANGES = { staleTime: "static" };

const useHistory = (keyOf, path, query, filters) =>
  usePagedList(keyOf(query.subaccountId).concat(filters || []), path, {
    ...query,
    ...filters,
  });

export const useClosedPositions = (subaccountId, filters) =>
  useHistory(
    queryKeys.closedPositions,
    "/positions",
    { subaccountId, state: "closed" },
    filters,
  );

export const useClosedOrders = (subaccountId, filters) =>
  useHistory(
    queryKeys.closedOrders,
    "/orders",
    { subaccountId, state: "closed" },
    filters,
  );

export const useFills = (subaccountId, filters) =>
  useHistory(queryKeys.fills, "/fills", { subaccountId }, filters);

// These two are filed with the closed positions, which are read again whenever a position changes.

export const useFundingPayments = (positionId) =>
  usePagedList(
    queryKeys.closedPositions("funding", positionId),
    `/positions/${positionId}/funding`,
    { limit: 9 },
  );

export const useQueuePlace = ({ id, subaccountId }) =>
  useRead(
    queryKeys.closedPositions("queue", subaccountId),
    () => readQueuePlaces(subaccountId),
    {
      select: (places) => places.find(({ positionId }) => positionId === id),
      refetchInterval: MINUTE_MS,
    },
  );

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
