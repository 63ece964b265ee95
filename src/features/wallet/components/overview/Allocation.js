import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Row, SeriesDot, Text } from "../../../../shared/components";
import { radius } from "../../../../theme";
import { formatShare } from "../../helpers/format";
import { allocate } from "../../helpers/holdings";
import { AllocationRing } from "./AllocationRing";

const LegendLine = ({ index, name, share }) => (
  <Row accessible role="group" aria-label={`${name}: ${share}`}>
    <SeriesDot index={index} />
    <Text
      variant="label"
      weight="semibold"
      numberOfLines={1}
      style={styles.name}
    >
      {name}
    </Text>
    <Text variant="label" color="muted">
      {share}
    </Text>
  </Row>
);

export const Allocation = ({ portfolio }) => {
  const { t } = useTranslation("wallet");
  const slices = allocate(portfolio);
  const count = portfolio.assets.length;

  if (slices.length === 0) return null;

  return (
    <Card variant="filled" gap={20} style={styles.card}>
      <View aria-hidden>
        <AllocationRing slices={slices} />
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Text variant="title">{count}</Text>
          <Text variant="micro" color="muted">
            {t("overview.assetCount", { count })}
          </Text>
        </View>
      </View>

      <View style={styles.legend}>
        {slices.map(({ asset = t("overview.otherAssets"), percent }, index) => (
          <LegendLine
            key={asset}
            index={index}
            name={asset}
            share={formatShare(percent)}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.panel,
  },
  centre: { alignItems: "center", justifyContent: "center" },
  legend: { flex: 1, gap: 5 },
  name: { flex: 1 },
});
