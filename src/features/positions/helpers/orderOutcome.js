import { FORCED_ORIGINS } from "@tare/rules";
import i18next from "i18next";

const TONES = {
  new: "gold",
  partially_filled: "gold",
  triggered: "gold",
  filled: "success",
  part_cancelled: "warning",
  cancelled: "info",
  rejected: "error",
  liquidation: "error",
  deleverage: "warning",
  settlement: "info",
};

export const isForced = ({ origin }) => FORCED_ORIGINS.includes(origin);

function outcomeOf(order) {
  if (isForced(order)) return order.origin;

  // "Cancelled" alone would hide that some of it traded.
  return order.status === "cancelled" && order.filledQty !== "0"
    ? "part_cancelled"
    : order.status;
}

/** The props of a tag that says how an order stands. */
export function outcomeTag(order) {
  const outcome = outcomeOf(order);
  return {
    label: i18next.t(`positions:statuses.${outcome}`),
    tone: TONES[outcome],
  };
}
