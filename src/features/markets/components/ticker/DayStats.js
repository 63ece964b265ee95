import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatCompact } from "../../../../helpers/formatNumber";
import { Row, Text } from "../../../../shared/components";
import { LastPrice } from "./LastPrice";
import { LiveChange } from "./LiveChange";
import { Stat } from "./Stat";

export const DayStats = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const { symbol, base, quote } = instrument;

  const volumeIn = (asset, field) => (
    <Stat
      instrument={instrument}
      label={t("stats.volume", { asset })}
      field={field}
      format={formatCompact}
      align="right"
    />
  );

  return (
    <Row gap={14}>
      <View style={styles.price}>
        <LastPrice instrument={instrument} variant="display" />
        <Row gap={6}>
          <LiveChange symbol={symbol} />
          <Text variant="caption" color="muted">
            {t("stats.day")}
          </Text>
        </Row>
      </View>

      <View style={styles.column}>
        <Stat instrument={instrument} label={t("stats.high")} field="high24h" />
        <Stat instrument={instrument} label={t("stats.low")} field="low24h" />
      </View>
      <View style={styles.column}>
        {volumeIn(base, "baseVolume24h")}
        {volumeIn(quote, "volume24h")}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  price: { flex: 1, gap: 4 },
  column: { gap: 6 },
});
