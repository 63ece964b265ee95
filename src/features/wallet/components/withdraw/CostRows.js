import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { ValueRow } from "../../../../shared/components";

/** A withdrawal's fee, or `freeLabel` in its place, and all that leaves the balance. Amounts are units. */
export const CostRows = ({
  asset,
  amount,
  fee,
  freeLabel,
  totalLabel,
  small,
  mask = String,
}) => {
  const { t } = useTranslation("wallet");

  return (
    <>
      <ValueRow
        small={small}
        label={t("withdraw.fee")}
        value={freeLabel || formatAmount(fee, { asset })}
        color={freeLabel ? "goldText" : "text"}
      />
      <ValueRow
        small={small}
        label={totalLabel ?? t("withdraw.total")}
        value={mask(formatAmount(amount ? amount + fee : null, { asset }))}
      />
    </>
  );
};
