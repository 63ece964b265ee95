// What the routes of orders and of positions share.

export { outcomesUpToDate, upToDate, withLatestPeaks } from "./answers.js";
export { ifNotLive, submitAsCaller, submitTrade } from "./commands.js";
export { historyQuery, matching, pageOfHistory } from "./histories.js";
export { selectOpen } from "./open-records.js";
export { loadOwn, requireOwnSubaccount } from "./ownership.js";
export {
  ClientOrderId,
  EndedStatus,
  Fill,
  Order,
  Outcome,
  confirmedFields,
  rootedFields,
  stateQuery,
  triggerFields,
} from "./schemas.js";
