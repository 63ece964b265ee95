import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { marketName } from "../../../helpers/marketName";
import { CoinIcon, Row, Tag, Text } from "../../../shared/components";
import { modeName, SideTag } from "../../trade";

/** A liquidation receipt serves as a `position` too, but has no leverage. */
export const PositionTitle = ({ position, instrument }) => {
  const { t } = useTranslation("positions");
  const { symbol, side, mode, leverage } = position;

  return (
    <Row gap={10}>
      <CoinIcon asset={instrument.base} size={32} />

      <View style={styles.words}>
        <Text variant="row" weight="bold">
          {marketName(symbol)}
        </Text>
        <Row gap={4}>
          <SideTag side={side} label={t(`sides.${side}`)} />
          <Tag
            label={leverage ? modeName(position) : t(`trade:modes.${mode}`)}
          />
        </Row>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { flexShrink: 1, gap: 2 },
});
