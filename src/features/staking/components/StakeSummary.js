import { multiplyDown, parseUnits, roundUpTo, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CENT } from "../../../helpers/amounts";
import {
  formatAmount,
  formatRate,
  formatUsd,
} from "../../../helpers/formatNumber";
import { useExchange, useMask } from "../../../hooks";
import { Amount } from "../../../shared/Amount";
import {
  BigAmount,
  ProgressBar,
  Row,
  Tag,
  Text,
} from "../../../shared/components";
import { progressToNextTier, tierName } from "../helpers/tiers";

const TierProgress = ({ staked }) => {
  const { t } = useTranslation("staking");
  const mask = useMask();
  const progress = progressToNextTier(staked, useExchange().tiers);

  const caption = progress
    ? t(progress.next.level === 1 ? "standing.toFirst" : "standing.toNext", {
        amount: mask(
          formatAmount(roundUpTo(progress.missing, CENT), { asset: TOKEN }),
        ),
        tier: tierName(progress.next),
        rebate: formatRate(progress.next.rebateRate),
      })
    : t("standing.atTop");

  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t("standing.progress")}
        percent={progress?.percent ?? 100}
      />
      <Text variant="label" color="muted">
        {caption}
      </Text>
    </View>
  );
};

export const StakeSummary = ({ stake, priceUsd }) => {
  const { t } = useTranslation("staking");
  const mask = useMask();
  const staked = parseUnits(stake.staked);
  const amount = mask(formatAmount(staked, { asset: TOKEN }));
  const tier = tierName({ level: stake.tier });

  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={t("standing.summary", { amount, tier })}
      >
        <Row spread>
          <Text variant="row" color="muted">
            {t("staked")}
          </Text>
          <Tag
            large
            label={tier}
            tone={stake.tier > 0 ? "gold" : "info"}
            style={styles.tier}
          />
        </Row>
        <Amount value={staked} asset={TOKEN}>
          {(text) => <BigAmount value={text} />}
        </Amount>
        {staked > 0n && priceUsd && (
          <Text color="muted">
            {mask(formatUsd(multiplyDown(staked, parseUnits(priceUsd))))}
          </Text>
        )}
      </View>

      <TierProgress staked={staked} />
    </View>
  );
};

const styles = StyleSheet.create({
  tier: { paddingVertical: 3, marginBottom: 4 },
  progress: { gap: 8, marginTop: 14 },
});
