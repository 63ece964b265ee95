import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatCompact } from "../../../../helpers/formatNumber";
import { CoinIcon, Row, Text, Touchable } from "../../../../shared/components";
import { gutter, useIsCramped } from "../../../../theme";
import { describeStatus } from "../../helpers/marketStatus";
import { FavouriteStar } from "../FavouriteStar";
import { ListedPrice } from "../ticker/ListedPrice";
import { LiveChange } from "../ticker/LiveChange";
import { TickerText } from "../ticker/TickerText";

export const MarketRow = memo(({ instrument, assetName, onPress }) => {
  const { t } = useTranslation("markets");
  const isCramped = useIsCramped();
  const { symbol, type, base, quote } = instrument;
  const status = describeStatus(instrument);
  const note = status?.label ?? assetName;

  return (
    <Row gap={0} style={styles.row}>
      <FavouriteStar symbol={symbol} />

      <Touchable onPress={() => onPress(symbol)} style={styles.market}>
        {!isCramped && <CoinIcon asset={base} />}

        <View style={styles.names}>
          <Text variant="subtitle" numberOfLines={1}>
            {base}
            <Text variant="caption" weight="medium" color="muted">
              /{quote}
            </Text>
          </Text>
          <Text
            variant="caption"
            color={status ? "warningText" : "muted"}
            numberOfLines={status ? undefined : 1}
          >
            {type === "perp" ? t("list.perp", { note }) : note}
          </Text>
        </View>

        <View style={styles.figures}>
          <ListedPrice
            instrument={instrument}
            variant={isCramped ? "body" : "row"}
          />
          <TickerText
            instrument={instrument}
            field="volume24h"
            format={(volume) =>
              t("list.volume", { volume: formatCompact(volume) })
            }
            variant="caption"
            color="muted"
          />
        </View>

        <LiveChange large symbol={symbol} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 2, paddingRight: gutter.list },
  market: {
    flex: 1,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  names: { flex: 1 },
  figures: { alignItems: "flex-end", gap: 2 },
});
