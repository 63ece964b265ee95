import { useTranslation } from "react-i18next";

import { formatBrief, formatUsd } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import { AmountRow, CoinIcon } from "../../../../shared/components";

export const HoldingRow = ({
  holding: { asset, name, total, valueUsd },
  onPress,
}) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();

  return (
    <AmountRow
      left={<CoinIcon asset={asset} />}
      title={asset}
      caption={name}
      amount={mask(formatBrief(total))}
      color={total === 0n ? "muted" : "text"}
      note={mask(formatUsd(valueUsd))}
      tag={
        valueUsd === null && { label: t("overview.noPrice"), tone: "warning" }
      }
      onPress={onPress}
    />
  );
};
