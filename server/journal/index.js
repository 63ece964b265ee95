// A user's past, read from the ledger, the fills and the positions' charges. One counter numbers all three, so their
// ids put them in one order. Statements, tax files and performance are made from it.

export { findAccounts } from "./accounts.js";
export { selectActivities } from "./activities.js";
export { findIdsOfDays, findIdsOfTimes, PeriodQuery } from "./periods.js";
export { walkLongSpans, walkSpans } from "./spans.js";
