import { parseUnits } from "./decimal.js";
import { DAY_MS, utcDay } from "./time.js";

export const TOKEN = "TARE";
export const UNSTAKE_COOLDOWN_MS = 5 * DAY_MS;
export const REFERRAL_SHARE = parseUnits("0.2");
export const REFERRAL_DAYS = 365;

export const TIERS = [
  // least stake, maker fee, taker fee, spot rebate, free withdrawals a day
  ["0", "0.0003", "0.0005", "0", 0],
  ["1800", "0", "0", "0.00002", 1],
  ["10000", "0", "0", "0.00004", 2],
  ["50000", "0", "0", "0.00006", 3],
].map(([minStake, maker, taker, rebate, freeWithdrawals], level) => ({
  level,
  minStake: parseUnits(minStake),
  makerFeeRate: parseUnits(maker),
  takerFeeRate: parseUnits(taker),
  rebateRate: parseUnits(rebate),
  freeWithdrawals,
}));

export const tierFor = (staked) =>
  TIERS.findLast((tier) => staked >= tier.minStake);

/** `freeWithdrawalsUsed` counts those of `freeWithdrawalDay`, the last UTC day on which one was made. */
export function freeWithdrawalsLeft(
  { staked, freeWithdrawalDay, freeWithdrawalsUsed },
  nowMs,
) {
  const usedToday =
    freeWithdrawalDay === utcDay(nowMs) ? freeWithdrawalsUsed : 0;

  return Math.max(0, tierFor(staked).freeWithdrawals - usedToday);
}
