// A duty is `(state, market)`. It does one bounded step of what is due, and says whether there was any.

import { reviewNextDue, reviewNextLoss } from "./limits/reviews.js";
import { announceNext } from "./markets/holders.js";
import { refitNext } from "./markets/refitting.js";
import { reviewReopening } from "./markets/reopening.js";
import { windUpNext } from "./markets/winding-up.js";
import { fireNextTimer } from "./orders/cancel-timers.js";
import { refitNextHold } from "./orders/refitting.js";
import { continueTrading } from "./orders/turns.js";
import { chargeNext } from "./risk/charging.js";
import { reportLosses } from "./risk/fund.js";
import { liquidateNext, warnNext } from "./risk/liquidation.js";
import { unwindNext } from "./risk/unwinding.js";
import { renewNextRetry } from "./stops/retrying.js";
import { releaseNextUnstake } from "./wallet/staking.js";

export const MARKET_DUTIES = [
  reviewReopening,
  chargeNext,
  liquidateNext,
  unwindNext,
  reviewNextLoss,
  renewNextRetry,
  continueTrading,
  warnNext,
  refitNextHold,
  refitNext,
  announceNext,
  windUpNext,
  reportLosses,
];

export const HOUSEKEEPING_DUTIES = [
  fireNextTimer,
  releaseNextUnstake,
  reviewNextDue,
];
