import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatRate } from "../../../helpers/formatNumber";
import { useExchange } from "../../../hooks";
import { Text } from "../../../shared/components";
import { BENEFITS } from "../helpers/tiers";
import { Savings } from "./Savings";
import { TierTable } from "./TierTable";

const HEADS = ["stake", ...Object.keys(BENEFITS)];

const toRow = (tier) => ({
  level: tier.level,
  caption: `${formatAmount(tier.minStake)}+`,
  cells: Object.values(BENEFITS).map((describe) => describe(tier)),
});

export const TierGuide = ({ currentLevel }) => {
  const { t } = useTranslation("staking");
  const { tiers } = useExchange();

  return (
    <View style={styles.guide}>
      <TierTable
        heads={HEADS.map((head) => t(`table.${head}`))}
        rows={tiers.map(toRow)}
        currentLevel={currentLevel}
      />
      <Text variant="caption" color="muted">
        {t("table.note", { makerFee: formatRate(tiers[0].makerFeeRate) })}
      </Text>

      <Text role="heading" variant="subtitle" style={styles.heading}>
        {t("savings.title")}
      </Text>
      <Savings currentLevel={currentLevel} />
    </View>
  );
};

const styles = StyleSheet.create({
  guide: { gap: 10, paddingVertical: 16 },
  heading: { marginTop: 14 },
});
