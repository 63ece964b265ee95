import { parseUnits } from "@tare/rules";

import { formatPercent } from "../../../helpers/formatNumber";

/** 0.0001 is `+0.0100%`. */
export const formatFundingRate = (rate) =>
  formatPercent(rate && parseUnits(rate) * 100n, { decimals: 4, signed: true });
