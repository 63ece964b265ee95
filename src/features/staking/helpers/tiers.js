import { divideDown, multiplyDown, parseUnits } from "@tare/rules";
import i18next from "i18next";

import { wholePercentOf } from "../../../helpers/amounts";
import { formatRate } from "../../../helpers/formatNumber";

const DAYS_A_YEAR = 365n;

export const tierName = ({ level }) => i18next.t("staking:tier", { level });

/** How each of a tier's benefits reads. */
export const BENEFITS = {
  fee: (tier) => formatRate(tier.takerFeeRate),
  rebate: (tier) => formatRate(tier.rebateRate),
  freeWithdrawals: (tier) => String(tier.freeWithdrawals),
};

export const dailyReward = (staked, apr) =>
  divideDown(multiplyDown(staked, parseUnits(apr)), DAYS_A_YEAR);

/** The `next` tier, the units `missing` for it and the `percent` of the way there. Null at the top. */
export function progressToNextTier(staked, tiers) {
  const next = tiers.find(({ minStake }) => minStake > staked);
  if (!next) return null;

  return {
    next,
    missing: next.minStake - staked,
    percent: wholePercentOf(staked, next.minStake),
  };
}
