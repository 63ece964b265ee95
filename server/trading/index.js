// What the routes of orders and of positions share.

export { upToDate, withLatestPeaks } from "./answers.js";
export { ifNotLive, submitAsCaller, submitTrade } from "./commands.js";
export { loadOwn, requireOwnSubaccount } from "./ownership.js";
export {
  Fill,
  Order,
  confirmedFields,
  rootedFields,
  stateQuery,
  triggerFields,
} from "./schemas.js";
