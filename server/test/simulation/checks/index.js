import { journalCheck } from "../../engine/support/journal-check.js";
import { balancesCheck, holdsCheck, stakesCheck } from "./balances.js";
import { booksCheck, tradesCheck } from "./books.js";
import { bracketsCheck } from "./brackets.js";
import { budgetCheck } from "./budget.js";
import { carryCheck } from "./carry.js";
import { conversionsCheck } from "./conversions.js";
import { salesCheck } from "./fund-sales.js";
import { liquidationsCheck } from "./liquidations.js";
import { delistingCheck, markCheck, openingCheck } from "./markets.js";
import {
  editsCheck,
  feesCheck,
  limitsCheck,
  wholeOrdersCheck,
} from "./orders.js";
import { personalLimitsCheck } from "./personal-limits.js";
import { backingCheck, exitsCheck, lossesCheck } from "./positions.js";
import { protectionCheck } from "./protection.js";
import { settlementsCheck } from "./settlements.js";
import { triggersCheck } from "./triggers.js";
import { boundedWorkCheck } from "./work.js";

/** Functions to call after each command and slice, with what it stored and announced. Each throws a Violation. */
export const createChecks = (exchange, counts) =>
  [
    feesCheck,
    balancesCheck,
    holdsCheck,
    stakesCheck,
    booksCheck,
    tradesCheck,
    backingCheck,
    lossesCheck,
    exitsCheck,
    settlementsCheck,
    limitsCheck,
    editsCheck,
    wholeOrdersCheck,
    conversionsCheck,
    bracketsCheck,
    personalLimitsCheck,
    triggersCheck,
    protectionCheck,
    liquidationsCheck,
    salesCheck,
    budgetCheck,
    carryCheck,
    markCheck,
    openingCheck,
    delistingCheck,
    boundedWorkCheck,
    journalCheck,
  ].map((create) => create(exchange, counts));
