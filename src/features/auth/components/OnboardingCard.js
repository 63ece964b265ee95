import { TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { formatAmount, formatRate } from "../../../helpers/formatNumber";
import { useExchange } from "../../../hooks";
import { Drawing, Text } from "../../../shared/components";
import {
  gutter,
  HAIRLINE,
  radius,
  useIsShortPhone,
  useTheme,
} from "../../../theme";

const PINSTRIPES = Array.from({ length: 24 }, (_, index) => index);

const figuresOf = (tiers) => ({
  stake: formatAmount(tiers[1]?.minStake, { asset: TOKEN }),
  maker: formatRate(tiers[0].makerFeeRate),
  taker: formatRate(tiers[0].takerFeeRate),
  withdrawals: tiers.at(-1).freeWithdrawals,
});

const Pinstripes = () => {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.pinstripes]}>
      {PINSTRIPES.map((index) => (
        <View
          key={index}
          style={[styles.pinstripe, { backgroundColor: colors.text }]}
        />
      ))}
    </View>
  );
};

export const OnboardingCard = ({ topic }) => {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const isShortPhone = useIsShortPhone();
  const figures = figuresOf(useExchange().tiers);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.hairline },
      ]}
    >
      <Pinstripes />
      <ScrollView
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <Text variant="label" weight="semibold" color="goldText">
          {t(`onboarding.${topic}.topic`)}
        </Text>
        <Text
          role="heading"
          variant={isShortPhone ? "hero" : "display"}
          weight="bold"
        >
          {t(`onboarding.${topic}.title`, figures)}
        </Text>
        <View style={styles.art}>
          <Drawing name={topic} width={isShortPhone ? 170 : 300} />
        </View>
        <Text color="muted">{t(`onboarding.${topic}.text`, figures)}</Text>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: gutter.form,
    borderRadius: radius.panel,
    borderWidth: HAIRLINE,
    overflow: "hidden",
  },
  content: { flexGrow: 1, gap: 6, padding: 22 },
  art: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  pinstripes: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    opacity: 0.03,
  },
  pinstripe: { width: 1 },
});
