import { TOKEN } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount, formatRate } from "../../../../helpers/formatNumber";
import { useExchange } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { Text, Touchable } from "../../../../shared/components";

export const FeeLine = memo(({ tier }) => {
  const { t } = useTranslation("trade");
  const { level, takerFeeRate, makerFeeRate } = tier;
  const feeFree = useExchange().tiers.find((each) => each.takerFeeRate === 0n);

  return (
    <Touchable role="link" onPress={() => openScreen(ROUTES.STAKING)}>
      <Text variant="micro" color="muted" align="center">
        {t("fees.rates", {
          taker: formatRate(takerFeeRate),
          maker: formatRate(makerFeeRate),
        })}
      </Text>
      {feeFree && (
        <Text variant="micro" color="goldText" align="center">
          {level < feeFree.level
            ? t("fees.offer", {
                stake: formatAmount(feeFree.minStake, { asset: TOKEN }),
              })
            : t("fees.waived", { level })}
        </Text>
      )}
    </Touchable>
  );
});
