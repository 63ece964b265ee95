// The limits that a user sets on a subaccount: a `dailyLoss` in USDT and a `maxLeverage`. Null is no limit.

import { Refusal } from "../refusal.js";
import { DAY_MS } from "../time.js";
import { MODES } from "./modes.js";

export const LOOSENING_DELAY_MS = DAY_MS;

export const isLooser = (wanted, inForce) =>
  inForce !== null && (wanted === null || wanted > inForce);

/**
 * Why an order may not open or add to a position, or null. `limits` has `lockedUntil` once the day's loss is reached,
 * and `needsIdentity` while the operator wants its owner verified first. That spares quotes: the operator has chosen
 * their providers, and without them the books would empty.
 */
export function refusalOfLimits({ mode, leverage = 1, isQuote }, limits) {
  if (!limits || !MODES[mode].hasPositions) return null;

  if (limits.needsIdentity && !isQuote)
    return new Refusal("kyc_required", { case: "leverage" });
  if (limits.lockedUntil)
    return new Refusal("loss_limit_reached", { limit: limits.dailyLoss });
  if (!isLooser(leverage, limits.maxLeverage)) return null;

  return new Refusal(
    "leverage_too_high",
    { case: "personal", most: limits.maxLeverage },
    "leverage",
  );
}
