import { MODES, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useMask } from "../../../hooks";
import { Figure } from "../../../shared/components";
import { formatCharge } from "../helpers/format";

/** What was `paid` shows with a minus, and what was received with a plus. */
export const CostFigure = ({ paid, decimals, ...figure }) => {
  const mask = useMask();
  const cost = formatCharge(-parseUnits(paid), { decimals, signed: true });

  return <Figure value={mask(cost)} {...figure} />;
};

/** The cost of keeping a position open: a perp's funding, or the interest on a margin loan. */
export const CarryFigure = ({ position, ...figure }) => {
  const { t } = useTranslation("positions");
  const carry = MODES[position.mode]?.paysFunding
    ? { label: t("figures.funding"), paid: position.fundingPaid }
    : { label: t("figures.interest"), paid: position.interestPaid };

  return <CostFigure {...carry} {...figure} />;
};
