export { createTestClock } from "./clock.js";
export { createTestDatabase } from "./database.js";
export { OPERATOR_EMAIL, startExchange } from "./exchange.js";
export {
  IDENTITY,
  mailedCode,
  newEmail,
  PASSWORD,
  PHOTO,
  TWO_FACTOR_STEP_MS,
} from "./users.js";
export { waitFor } from "./wait.js";
export { CLI_PATH, runAdmin, runTare } from "./cli.js";
export { inParallel, outcomeOf } from "./outcomes.js";
