import { balancesCheck, holdsCheck, stakesCheck } from "./balances.js";
import { booksCheck, tradesCheck } from "./books.js";
import { backingCheck, exitsCheck, lossesCheck } from "./positions.js";
import { settlementsCheck } from "./settlements.js";
import { triggersCheck } from "./triggers.js";

/** Functions to call after each step, with what that step stored and announced. Each throws a Violation. */
export const createChecks = (tables) =>
  [
    balancesCheck,
    holdsCheck,
    stakesCheck,
    booksCheck,
    tradesCheck,
    backingCheck,
    lossesCheck,
    exitsCheck,
    triggersCheck,
    settlementsCheck,
  ].map((create) => create(tables));
