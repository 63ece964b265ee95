import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  formatDateTime,
  formatDayOfYear,
  formatMinute,
} from "../../../helpers/formatTime";
import { serverNow } from "../../../services";
import { isShort } from "../helpers/cover";

const OLD_AFTER_MS = 2 * HOUR_MS;
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export const BAD = {
  icon: "alert-circle",
  color: "downText",
  fill: "downTint",
};
const UNSURE = {
  icon: "alert-triangle",
  color: "warningText",
  fill: "warningTint",
};
const GOOD = { icon: "shield", color: "upText", fill: "upTint", isQuiet: true };
const WAITING = { icon: "clock", color: "muted", fill: "soft", isQuiet: true };

/** Worst first. */
function verdictOf({ data, isFetching, isPaused }) {
  const { snapshot, proof, flaws, gap } = data;
  if (flaws.length > 0) return ["failed", BAD];
  if (snapshot.items.some(isShort)) return ["short", BAD];
  if (!snapshot.takenAt) return ["none", UNSURE];

  const ageMs = serverNow() - Date.parse(snapshot.takenAt);
  if (ageMs > OLD_AFTER_MS || ageMs < -CLOCK_SLACK_MS) {
    // A stored check is old whenever the app has been closed for a while, which is not the server's doing.
    if (isPaused) return ["offline", WAITING];
    if (isFetching) return ["checking", WAITING];

    return [ageMs > 0 ? "old" : "postdated", UNSURE];
  }
  if (gap) return [gap, UNSURE];

  return proof.items.length > 0 ? ["checked", GOOD] : ["heldNothing", WAITING];
}

/** The words, icon and colours of the outcome of `useCheck()`, once it has data. */
export function useVerdict(query) {
  const { t } = useTranslation("solvency");
  const [kind, look] = verdictOf(query);
  const { takenAt, items } = query.data.snapshot;

  const params = {
    context: takenAt ? undefined : "undated",
    time: takenAt && formatMinute(takenAt),
    day: takenAt && formatDayOfYear(takenAt),
    date: takenAt && formatDateTime(takenAt),
    assets: items
      .filter(isShort)
      .map(({ asset }) => asset)
      .join(", "),
  };

  return {
    ...look,
    title: t(`verdicts.${kind}.title`, params),
    text: t(`verdicts.${kind}.text`, params),
  };
}
