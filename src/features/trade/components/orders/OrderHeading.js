import { StyleSheet, View } from "react-native";

import { marketName } from "../../../../helpers/marketName";
import { CoinIcon, Row, Text } from "../../../../shared/components";
import { OrderTags } from "./OrderTags";

/** Which order a sheet is about. */
export const OrderHeading = ({ order, instrument }) => (
  <Row gap={12}>
    <CoinIcon asset={instrument.base} size={40} />
    <View style={styles.names}>
      <Text variant="subtitle">{marketName(instrument.symbol)}</Text>
      <OrderTags order={order} />
    </View>
  </Row>
);

const styles = StyleSheet.create({
  names: { flex: 1, gap: 2 },
});
