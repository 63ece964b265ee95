// A duty is `(state, market)`. It does one bounded step of what is due, and says whether there was any.

import { fireDueStops } from "./stops/firing.js";
import { releaseNextUnstake } from "./wallet/staking.js";

function fireStops(state) {
  if (state.dueStops.length === 0) return false;

  fireDueStops(state);
  return true;
}

export const MARKET_DUTIES = [fireStops];

export const HOUSEKEEPING_DUTIES = [releaseNextUnstake];
