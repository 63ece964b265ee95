export { PHOTO, TWO_FACTOR_STEP_MS } from "../../../dev/support/customer.js";
export { CLI_PATH, EMPTY_FOLDER, runAdmin, runTare } from "./cli.js";
export { createTestClock } from "./clock.js";
export { createTestDatabase } from "./database.js";
export { OPERATOR_EMAIL, startExchange } from "./exchange.js";
export { inParallel, outcomeOf } from "./outcomes.js";
export { IDENTITY, mailedCode, newEmail, PASSWORD } from "./users.js";
export { untilItHoldsUpAnother, waitFor } from "./wait.js";
