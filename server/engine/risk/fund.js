// What the insurance fund may pay for a market, and the count of what it has paid.

import {
  COLLATERAL,
  DAY_MS,
  HOUR_MS,
  MODES,
  clamp,
  max,
  min,
  multiplyDown,
  periodStart,
  utcDay,
} from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { changeRisk } from "./market-risk.js";

const recentLosses = (state, { risk }) =>
  risk.losses.filter(({ at }) => at > state.now - DAY_MS);

const total = (losses) => losses.reduce((sum, { amount }) => sum + amount, 0n);

/** What the market may still cost: a share of what the fund would have without its last 24 hours, less those. */
export function budgetLeft(state, market) {
  const { available } = state.house.insurance.balanceOf(COLLATERAL);
  const spent = total(recentLosses(state, market));
  const budget = multiplyDown(
    available + spent,
    state.settings.insuranceBudgetRate,
  );

  return clamp(budget - spent, 0n, max(0n, available));
}

/**
 * The fund takes a surplus and pays a shortfall. Where there is a loan it stops at its budget, and the rest stays in
 * the position as a debt. Elsewhere the other side must be paid, so it is for the caller to keep to the budget.
 */
export function settleWithFund(state, position, surplus) {
  if (surplus === 0n) return;

  const { market, mode } = position;
  const owed = -surplus;
  const paid = MODES[mode].borrows
    ? min(owed, budgetLeft(state, market))
    : owed;

  move(state, {
    from: state.house.insurance,
    to: position,
    asset: COLLATERAL,
    amount: paid,
    cause: "liquidation",
    referenceId: position.id,
  });
  position.margin -= owed - paid;
  if (paid > 0n) countLoss(state, market, paid);
}

/** An hour's losses are kept as one, which counts until 24 hours after the last of them. */
function countLoss(state, market, amount) {
  const losses = recentLosses(state, market);
  const isOfThisHour = ({ at }) => at >= periodStart(state.now, HOUR_MS);

  changeRisk(state, market, {
    losses: [
      ...losses.filter((loss) => !isOfThisHour(loss)),
      { at: state.now, amount: total(losses.filter(isOfThisHour)) + amount },
    ],
  });
  market.unreportedLoss += amount;
}

/** The last duty of a turn, so that the alert is stored with the losses. */
export function reportLosses(state, market) {
  const { symbol, unreportedLoss: amount } = market;
  if (amount === 0n) return false;

  market.unreportedLoss = 0n;
  state.alertOperator("insurance_loss", {
    symbol,
    asset: COLLATERAL,
    amount,
    budgetLeft: budgetLeft(state, market),
  });

  return true;
}

/** Keeps the balance with which the fund ends each day. */
export function recordFundBalance(state) {
  const { changed, available } = state.house.insurance.balanceOf(COLLATERAL);
  if (!changed) return;

  const date = utcDay(state.now);
  state.changes.records.insuranceDays.push({ date, balance: available });
}
