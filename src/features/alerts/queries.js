import { useRead } from "../../hooks";
import { queryKeys } from "../../services";
import { readAlerts } from "./api";

/** The alerts that wait, newest first. */
export const useAlerts = () => useRead(queryKeys.alerts(), readAlerts);

export const useAlertsIn = (symbol) =>
  useAlerts().data?.filter((alert) => alert.symbol === symbol) ?? [];
