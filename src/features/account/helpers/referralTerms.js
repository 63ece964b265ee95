import { REFERRAL_DAYS, REFERRAL_SHARE } from "@tare/rules";

import { formatRate } from "../../../helpers/formatNumber";

/** The figures that texts about referrals quote. */
export const REFERRAL_TERMS = {
  share: formatRate(REFERRAL_SHARE),
  days: REFERRAL_DAYS,
};
