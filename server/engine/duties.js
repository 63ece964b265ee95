// A duty is `(state, market)`. It does one bounded step of what is due, and says whether there was any.

import { refitNextHold } from "./orders/refitting.js";
import { continueTrading } from "./orders/turns.js";
import { releaseNextUnstake } from "./wallet/staking.js";

export const MARKET_DUTIES = [continueTrading, refitNextHold];

export const HOUSEKEEPING_DUTIES = [releaseNextUnstake];
