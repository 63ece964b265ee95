import { splitSymbol } from "@tare/rules";
import { StyleSheet } from "react-native";

import { formatPrice } from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";
import { useInstrument } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  CoinIcon,
  Icon,
  Row,
  Text,
  Touchable,
} from "../../../shared/components";
import { HAIRLINE, useTheme } from "../../../theme";
import { TickerText } from "../../markets";

/** Stands over a market's alerts, with its price, and leads to its chart. */
export const MarketHead = ({ symbol }) => {
  const { colors } = useTheme();
  const { data: instrument } = useInstrument(symbol);

  return (
    <Touchable
      onPress={() => openScreen(ROUTES.MARKET_DETAIL, { symbol })}
      style={[styles.head, { borderColor: colors.hairline }]}
    >
      <Row gap={8}>
        <CoinIcon asset={splitSymbol(symbol).base} size={24} />
        <Text variant="subtitle" style={styles.name}>
          {marketName(symbol)}
        </Text>
        {instrument && (
          <TickerText
            instrument={instrument}
            field="last"
            format={formatPrice}
            weight="semibold"
          />
        )}
        <Icon name="chevron-right" size={16} color="muted" />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  head: { marginTop: 12, borderBottomWidth: HAIRLINE },
  name: { flex: 1 },
});
