import { formatOf, texts } from "@tare/rules";
import memoize from "lodash/memoize.js";

import { t } from "./texts.js";

// Numbers read and look exactly as they do in the app.
export { readTyped, sumOf, toTyped } from "../../src/helpers/amounts.js";
export {
  directionColor,
  formatAmount,
  formatCompact,
  formatRate,
  formatRounded,
  formatUsd,
  percentSign,
  UNKNOWN,
} from "../../src/helpers/formatNumber.js";

// Everything is in UTC, as are the exchange's days, logs and mail, so that operators in two places mean the same time.
function timeFormatter(options) {
  const formatIn = memoize(
    (locale) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" }),
  );

  return (time) => time && formatIn(t("shell:locale")).format(new Date(time));
}

/** `7 Jan` */
export const formatDay = timeFormatter({ day: "numeric", month: "short" });

/** `7 Jan 2027` */
export const formatDate = timeFormatter({ dateStyle: "medium" });

/** `7 Jan 2027, 18:49` */
export const formatTime = timeFormatter({
  dateStyle: "medium",
  timeStyle: "short",
});

const regionsIn = memoize(
  (language) => new Intl.DisplayNames(language, { type: "region" }),
);

export const countryName = (code) => regionsIn(texts.language).of(code);

export const networkName = (network) => formatOf({ network }).name ?? network;
