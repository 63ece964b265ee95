import { HOUR_MS } from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  formatDateTime,
  formatDayOfYear,
  formatMinute,
} from "../../../helpers/formatTime";
import { serverNow } from "../../../services";
import { isShort } from "../helpers/cover";

const OLD_AFTER_MS = 2 * HOUR_MS;

const BAD = { icon: "alert-circle", color: "downText", fill: "downTint" };
const UNSURE = {
  icon: "alert-triangle",
  color: "warningText",
  fill: "warningTint",
};
const GOOD = { icon: "shield", color: "upText", fill: "upTint", isQuiet: true };
const WAITING = { icon: "clock", color: "muted", fill: "soft", isQuiet: true };

/** Worst first. */
function verdictOf({ snapshot, proof, flaws, gap }) {
  if (flaws.length > 0) return ["failed", BAD];
  if (snapshot.items.some(isShort)) return ["short", BAD];
  if (!snapshot.takenAt) return ["none", UNSURE];
  if (serverNow() - Date.parse(snapshot.takenAt) > OLD_AFTER_MS)
    return ["old", UNSURE];
  if (gap) return [gap, UNSURE];

  return proof.items.length > 0 ? ["checked", GOOD] : ["heldNothing", WAITING];
}

/** The words, icon and colours of a check's outcome. */
export function useVerdict(check) {
  const { t } = useTranslation("solvency");
  const [kind, look] = verdictOf(check);
  const { takenAt, items } = check.snapshot;

  const params = {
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
    isOld: kind === "old",
    title: t(`verdicts.${kind}.title`, params),
    text: t(`verdicts.${kind}.text`, params),
  };
}
