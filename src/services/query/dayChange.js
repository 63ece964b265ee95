import { SECOND_MS, utcDay } from "@tare/rules";

import { serverNow } from "../api/serverTime";
import { markChanged } from "./markChanged";

// Phones look at different moments, which spreads their requests.
const LOOK_INTERVAL_MS = 5 * SECOND_MS;

/** Reads everything again after 00:00 UTC, when allowances and the day's figures start afresh. */
export function renewEachDay() {
  let day = utcDay(serverNow());

  const timer = setInterval(() => {
    const today = utcDay(serverNow());
    if (today !== day) markChanged();
    day = today;
  }, LOOK_INTERVAL_MS);

  return () => clearInterval(timer);
}
