import { DAY_MS, max, refusalOfLimits } from "@tare/rules";
import { Heap } from "../heap.js";
import { dayLoss, startOfDay } from "./day-loss.js";

/** A subaccount's personal limits. Those that are `wanted` apply from `loosensAt`. */
class Limits {
  dailyLoss = null;
  maxLeverage = null;
  wantedDailyLoss = null;
  wantedMaxLeverage = null;
  loosensAt = null;
  lockedUntil = null;

  /** When the clock alone may next change how they stand. */
  reviewAt = 0;
  place = 0;
  changed = false;

  constructor(subaccount, { subaccountId, ...stored } = {}) {
    this.subaccount = subaccount;
    Object.assign(this, stored);
  }

  get table() {
    return "personalLimits";
  }

  toRecord() {
    return {
      subaccountId: this.subaccount.id,
      dailyLoss: this.dailyLoss,
      maxLeverage: this.maxLeverage,
      wantedDailyLoss: this.wantedDailyLoss,
      wantedMaxLeverage: this.wantedMaxLeverage,
      loosensAt: this.loosensAt,
      lockedUntil: this.lockedUntil,
    };
  }
}

export class LimitReviews extends Heap {
  comesFirst(a, b) {
    return (a.reviewAt - b.reviewAt || a.subaccount.id - b.subaccount.id) < 0;
  }
}

export function addLimits(state, subaccount, record) {
  subaccount.limits = new Limits(subaccount, record);
  state.limitReviews.add(subaccount.limits);

  return subaccount.limits;
}

export function dropLimits(state, subaccount) {
  if (subaccount.limits !== null) state.limitReviews.remove(subaccount.limits);
  subaccount.limits = null;
}

/** The rows of a deleted subaccount stay behind. */
export function restoreLimits(state, { personalLimits, closedResults }) {
  for (const record of personalLimits) {
    const subaccount = state.subaccounts.get(record.subaccountId);
    if (subaccount) addLimits(state, subaccount, record);
  }

  for (const record of closedResults) {
    const subaccount = state.subaccounts.get(record.subaccountId);
    if (subaccount) subaccount.closedResult = record;
  }
}

/** How a subaccount stands now. A limit binds from the moment that it is reached, before a review has stored that. */
export function standingOf(state, subaccount) {
  const limits = subaccount.limits ?? new Limits(subaccount);
  const { dailyLoss, maxLeverage, loosensAt } = limits;
  const loss = dayLoss(state, subaccount);
  const lossLeft = dailyLoss === null ? null : dailyLoss - loss;
  const isLocked =
    lossLeft !== null && (lossLeft <= 0n || limits.lockedUntil > state.now);

  return {
    subaccountId: subaccount.id,
    dailyLoss,
    maxLeverage,
    lossToday: max(0n, loss),
    lossLeft: isLocked ? 0n : lossLeft,
    lockedUntil: isLocked ? startOfDay(state) + DAY_MS : null,
    pending: loosensAt && {
      dailyLoss: limits.wantedDailyLoss,
      maxLeverage: limits.wantedMaxLeverage,
      appliesAt: loosensAt,
    },
    raisedPositionCap: subaccount.trader.positionCap,
    needsIdentity: subaccount.trader.needsIdentityForLeverage,
  };
}

const UNVERIFIED = { needsIdentity: true, maxLeverage: null };

/** The `limits` that the rules take. */
export function limitsOn(state, subaccount) {
  if (subaccount.limits !== null) return standingOf(state, subaccount);

  return subaccount.trader.needsIdentityForLeverage ? UNVERIFIED : null;
}

/** A resting order may be met before the review that would cancel it. */
export const refusalAtLimit = (state, maker, fill) =>
  fill.opened && refusalOfLimits(maker, limitsOn(state, maker.subaccount));
