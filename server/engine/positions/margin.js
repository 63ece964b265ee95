import {
  COLLATERAL,
  MODES,
  Refusal,
  leverageOf,
  loanFor,
  refusalOfLimits,
  removableMargin,
  staleIndexRefusal,
} from "@tare/rules";
import { requireFunds } from "../accounts/ledger.js";
import { limitsOn } from "../limits/limits.js";
import { findOpenPosition, requireNotFrozen } from "../lookup.js";
import { requireNotSettling } from "../markets/ending.js";
import { requireLoan } from "../orders/planning.js";
import { payCharges } from "../risk/carry.js";
import { requireNotBreached } from "../risk/guards.js";
import { renewWarning } from "./position.js";
import { payIn, positionChanged } from "./settlement.js";

/** A negative amount removes margin. */
export function changeMargin(state, command) {
  const { amount } = command;
  const position = findOpenPosition(state, command);
  requireNotBreached(position);

  if (amount === 0n)
    throw new Refusal("invalid_amount", { case: "zero" }, "amount");
  if (amount > 0n) requireFunds(position.subaccount, COLLATERAL, amount);
  else checkRemoval(state, position, -amount);

  payCharges(state, position);
  position.margin += amount;
  renewWarning(position);
  payIn(
    state,
    position,
    position.subaccount,
    amount,
    amount > 0n ? "margin_added" : "margin_removed",
  );
  positionChanged(state, position);

  return position.toRecord();
}

function checkRemoval(state, position, amount) {
  const { market, mode, side, size, cost, margin } = position;
  requireNotFrozen(position.subaccount.trader);
  requireNotSettling(state, market);
  if (!market.indexFresh) throw staleIndexRefusal();

  const removable = removableMargin(position, market.markPrice);
  if (amount > removable) {
    throw new Refusal(
      "insufficient_margin",
      { most: removable, asset: COLLATERAL },
      "amount",
    );
  }

  const leverage = leverageOf({ mode, cost, postedMargin: margin - amount });
  const refusal = refusalOfLimits(
    { mode, leverage },
    limitsOn(state, position.subaccount),
  );
  if (refusal) throw new Refusal(refusal.code, refusal.params, "amount");

  if (MODES[mode].borrows) {
    const loan = loanFor({ side, size, cost, margin: margin - amount });
    requireLoan(
      state.house.lending.balanceOf(COLLATERAL),
      loan - position.loan,
    );
  }
}
