import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import { Icon, Row, Text } from "../../../../shared/components";

/** A market and a time, over the row's tags (`children`) and its outcome (`right`). */
export const RowHead = ({ symbol, time, right, children }) => (
  <View style={styles.head}>
    <Row gap={2}>
      <Text variant="row" weight="bold" style={styles.fill}>
        {marketName(symbol)}
      </Text>
      <Text variant="caption" color="muted">
        {formatDateTime(time)}
      </Text>
      <Icon name="chevron-right" size={14} color="muted" />
    </Row>

    <Row style={styles.tags}>
      <View style={styles.fill}>{children}</View>
      {right}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  head: { gap: 4 },
  fill: { flex: 1 },
  tags: { alignItems: "flex-start" },
});
