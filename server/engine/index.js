export { HOUSE_ACCOUNT_IDS, OPERATOR_ACCOUNTS } from "./accounts/house.js";
export { Engine } from "./engine.js";
export { LaneFault, STEPS_PER_SLICE } from "./lanes.js";
export { FOLLOWED_TABLES, Restorer } from "./restore.js";
export { OPEN_DAY } from "./valuation.js";
