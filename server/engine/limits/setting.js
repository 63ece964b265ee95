import { LOOSENING_DELAY_MS, isLooser } from "@tare/rules";
import { findSubaccount } from "../lookup.js";
import { addLimits, standingOf } from "./limits.js";
import { endBarredOrders, notifyOfLimits, review } from "./reviews.js";

export const readLimits = (state, command) =>
  standingOf(state, findSubaccount(state, command, command.subaccountId));

const tighterOf = (wanted, inForce) =>
  isLooser(wanted, inForce) ? inForce : wanted;

/**
 * A limit that is left out stays as it was asked for. Asking for more than before starts the wait again, so a small
 * loosening cannot keep the place for a large one. Asking for the limits in force calls a loosening off.
 */
export function setLimits(state, command) {
  const subaccount = findSubaccount(state, command, command.subaccountId);
  const limits = subaccount.limits ?? addLimits(state, subaccount);
  const {
    dailyLoss = limits.wantedDailyLoss,
    maxLeverage = limits.wantedMaxLeverage,
  } = command;

  if (
    isLooser(dailyLoss, limits.wantedDailyLoss) ||
    isLooser(maxLeverage, limits.wantedMaxLeverage)
  ) {
    limits.loosensAt = state.now + LOOSENING_DELAY_MS;
    notifyOfLimits(state, limits, "limits_loosening", {
      appliesAt: new Date(limits.loosensAt).toISOString(),
    });
  }

  limits.wantedDailyLoss = dailyLoss;
  limits.wantedMaxLeverage = maxLeverage;
  limits.dailyLoss = tighterOf(dailyLoss, limits.dailyLoss);
  limits.maxLeverage = tighterOf(maxLeverage, limits.maxLeverage);
  if (limits.dailyLoss === dailyLoss && limits.maxLeverage === maxLeverage)
    limits.loosensAt = null;
  state.changes.touch(limits);

  review(state, limits);
  if (endBarredOrders(state, subaccount)) {
    notifyOfLimits(state, limits, "orders_over_ceiling", {
      maxLeverage: limits.maxLeverage,
    });
  }

  return standingOf(state, subaccount);
}
