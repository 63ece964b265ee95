import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  directionColor,
  formatSignedPercent,
} from "../../../../helpers/formatNumber";
import { useLanguage, useTicker } from "../../../../hooks";
import { Card, CoinIcon, Row, Text } from "../../../../shared/components";
import { gutter, radius } from "../../../../theme";
import { useMovers } from "../../hooks/useMovers";
import { ListedPrice } from "../ticker/ListedPrice";
import { Sparkline } from "./Sparkline";

const Change = ({ symbol }) => {
  const percent = useTicker(symbol, (ticker) => ticker.change24h);

  return (
    <Text variant="caption" weight="semibold" color={directionColor(percent)}>
      {formatSignedPercent(percent)}
    </Text>
  );
};

const MoverCard = memo(({ instrument, onPress }) => {
  useLanguage();
  const { symbol, base } = instrument;

  return (
    <Card onPress={() => onPress(symbol)} style={styles.card}>
      <View style={styles.figures}>
        <Row gap={5}>
          <CoinIcon asset={base} size={16} />
          <Text variant="label" weight="semibold" style={styles.name}>
            {base}
          </Text>
          <Change symbol={symbol} />
        </Row>
        <ListedPrice instrument={instrument} variant="row" />
      </View>
      <Sparkline symbol={symbol} />
    </Card>
  );
});

/** A strip of those of the `instruments` that have moved most. */
export const TopMovers = memo(({ instruments, onSelect }) => {
  const { t } = useTranslation("markets");
  const movers = useMovers(instruments);
  if (movers.length === 0) return null;

  return (
    <View>
      <Text role="heading" variant="caption" color="muted" style={styles.title}>
        {t("list.movers")}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {movers.map((instrument) => (
          <MoverCard
            key={instrument.symbol}
            instrument={instrument}
            onPress={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  title: { marginHorizontal: gutter.list, marginTop: 4, marginBottom: 6 },
  strip: { gap: 8, paddingHorizontal: gutter.list },
  card: {
    minWidth: 140,
    padding: 0,
    overflow: "hidden",
    borderRadius: radius.field,
  },
  figures: { gap: 2, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 2 },
  name: { flexGrow: 1 },
});
