import { TIERS, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount, formatRate } from "../../../../helpers/formatNumber";
import { openScreen, ROUTES } from "../../../../routes";
import { Text, Touchable } from "../../../../shared/components";

const FEE_FREE_STAKE = formatAmount(TIERS[1].minStake, { asset: TOKEN });

export const FeeLine = ({ tier }) => {
  const { t } = useTranslation("trade");
  const { level, takerFeeRate, makerFeeRate } = tier;

  return (
    <Touchable role="link" onPress={() => openScreen(ROUTES.STAKING)}>
      <Text variant="micro" color="muted" align="center">
        {t("fees.rates", {
          taker: formatRate(takerFeeRate),
          maker: formatRate(makerFeeRate),
        })}
      </Text>
      <Text variant="micro" color="goldText" align="center">
        {level === 0
          ? t("fees.offer", { stake: FEE_FREE_STAKE })
          : t("fees.waived", { level })}
      </Text>
    </Touchable>
  );
};
