import { modesOf } from "@tare/rules";
import i18next from "i18next";

import { formatDateTime } from "../../../helpers/formatTime";

const LOOKS = {
  halted: { tone: "warning", icon: "pause-circle" },
  reopening: { tone: "info", icon: "refresh-cw" },
  closing: { tone: "warning", icon: "clock" },
  delisted: { tone: "info", icon: "slash" },
};

/** Whether to offer a market: it has not closed, and is of a kind that this app can trade. */
export const isOnOffer = (instrument) =>
  instrument.status !== "delisted" && modesOf(instrument).length > 0;

/** Whether the market had closed by this time, so that what happened then was part of its settlement. */
export const isAfterEnd = (time, { status, delistAt }) =>
  status === "delisted" && Date.parse(time) >= Date.parse(delistAt);

/** A market's state as a short `label` and as a notice. Null while it trades as usual, or if the state is unknown. */
export function describeStatus({ type, status, delistAt }) {
  if (!LOOKS[status]) return null;

  const values = { context: type, time: delistAt && formatDateTime(delistAt) };

  return {
    ...LOOKS[status],
    label: i18next.t(`markets:statuses.${status}.label`, values),
    message: i18next.t(`markets:statuses.${status}.message`, values),
  };
}
