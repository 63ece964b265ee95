import { COLLATERAL, ONE, ratioDown, roundUpTo } from "@tare/rules";
import i18next from "i18next";

import { CENT, percentOf } from "../../../helpers/amounts";
import {
  formatAmount,
  formatBrief,
  formatPercent,
} from "../../../helpers/formatNumber";

export const inUsdt = (value) => formatBrief(value, { asset: COLLATERAL });

/** Rounded up to the cent or, below one, to a hundredth of it. */
export const formatCost = (units) =>
  inUsdt(roundUpTo(units, units < CENT ? CENT / 100n : CENT));

/** `100 USDT of BTC every week` */
export const describeBuy = ({ amount, asset, frequency }) =>
  i18next.t("convert:recurring.summary", {
    amount: formatAmount(amount, { asset: COLLATERAL }),
    asset,
    every: i18next.t(`convert:every.${frequency}`),
  });

/** Before fees. A coin is priced in USDT, or else the coin that is sold in the one that is bought. */
function describeRate({ from, to }, { legs }) {
  const [price, otherPrice = ONE] = legs.map(({ notional, quantity }) =>
    ratioDown(notional, quantity),
  );
  const [asset, unit] = from === COLLATERAL ? [to, from] : [from, to];

  return i18next.t("convert:rateValue", {
    asset,
    price: formatBrief(ratioDown(price, otherPrice)),
    unit,
  });
}

function describeRemainder({ from, amount }, { spent, leftover }) {
  const [first, second] = [
    amount > spent && formatBrief(amount - spent, { asset: from }),
    leftover > 0n && inUsdt(leftover),
  ].filter(Boolean);

  return (
    first &&
    i18next.t(second ? "convert:remainders" : "convert:remainder", {
      first,
      second,
    })
  );
}

/** A planned conversion's figures, as they are shown. */
export const describePlan = (request, plan) => ({
  received: formatBrief(plan.received, { asset: request.to }),
  minReceive: formatBrief(plan.minReceive, { asset: request.to }),
  rate: describeRate(request, plan),
  fee: formatCost(plan.fee),
  cost: i18next.t("convert:costValue", {
    amount: formatCost(plan.cost),
    share: formatPercent(percentOf(plan.cost, plan.worth), { decimals: 2 }),
  }),
  remainder: describeRemainder(request, plan),
});
