// What a withdrawal costs its owner, and whether it waits for review.

import {
  freeWithdrawalsLeft,
  max,
  multiplyUp,
  Refusal,
  utcDay,
  withdrawalShortfall,
} from "@tare/rules";
import { requirePositive } from "../accounts/ledger.js";
import { findSubaccount, requireNotFrozen, usdPriceOf } from "../lookup.js";

/** Refuses as `requestWithdrawal` would, or gives its terms. It changes nothing, so it needs no 2FA code. */
export function checkWithdrawal(state, command) {
  const { subaccountId, asset, amount, networkFee, internal } = command;
  const subaccount = findSubaccount(state, command, subaccountId);
  const { trader } = subaccount;
  requireNotFrozen(trader);
  requirePositive(amount);

  const free = !internal && freeWithdrawalsLeft(trader, state.now) > 0;
  const fee = internal || free ? 0n : networkFee;
  if (fee > (command.maxFee ?? fee))
    throw new Refusal("fee_changed", { asset, fee }, "maxFee");

  const available = subaccount.findBalance(asset)?.available ?? 0n;
  const refusal = withdrawalShortfall(amount, { asset, fee, available });
  if (refusal) throw refusal;

  const valueUsd = valueOf(state, command);
  const underReview =
    valueUsd === null || passesLimit(state, trader, valueUsd, command);

  return { free, fee, valueUsd, underReview };
}

/** One trade can set the price of an asset with no index, so such an asset comes with its `averagePrice`, or null. */
function valueOf(state, { asset, amount, averagePrice = 0n }) {
  const price = usdPriceOf(state, asset);
  if (!price || averagePrice === null) return null;

  return multiplyUp(amount, max(price, averagePrice));
}

/**
 * Review counts a user's last 24 hours, which are not in memory. The sender reads from the tables how much of their
 * running total has lapsed, so a withdrawal that was requested since that reading counts as well.
 */
const passesLimit = (state, trader, valueUsd, { lapsedUsd = 0n }) =>
  trader.requestedUsd - lapsedUsd + valueUsd >
  state.settings.withdrawalReviewUsd;

export function countWithdrawal(state, trader, { free, valueUsd }) {
  trader.requestedUsd += valueUsd ?? 0n;
  state.changes.touch(trader);
  if (!free) return;

  const today = utcDay(state.now);
  if (trader.freeWithdrawalDay !== today) trader.freeWithdrawalsUsed = 0;
  trader.freeWithdrawalDay = today;
  trader.freeWithdrawalsUsed += 1;
}

/** An allowance belongs to its day, so one from an earlier day adds nothing to today's. */
export function returnFreeWithdrawal(state, trader, { createdAt }) {
  if (trader.freeWithdrawalDay !== utcDay(createdAt)) return;

  trader.freeWithdrawalsUsed -= 1;
  state.changes.touch(trader);
}
