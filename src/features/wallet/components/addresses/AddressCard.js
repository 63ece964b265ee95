import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { useSecondsUntil } from "../../../../hooks";
import { Card, Row, Tag, Text } from "../../../../shared/components";
import { formatNetwork } from "../../helpers/format";
import { useNetwork } from "../../hooks/useNetworks";
import { useAllowlist } from "../../queries";

/** A saved or recent address, in full, since addresses can be made to look alike at both ends. */
export const AddressCard = ({ place, title, right, onPress }) => {
  const { t } = useTranslation("wallet");
  const { network, address, memo, allowedAt } = place;
  const terms = useNetwork(network);
  const { data: allowlist } = useAllowlist();
  const isWaiting = useSecondsUntil(allowlist?.enabled && allowedAt) > 0;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View accessible={!onPress} style={styles.words}>
        <Text variant="row" weight="semibold">
          {title}
        </Text>
        <Row gap={6} style={styles.tags}>
          <Tag label={formatNetwork(terms)} />
          {isWaiting && (
            <Tag
              tone="warning"
              label={t("addressBook.waits", {
                time: formatDateTime(allowedAt),
              })}
            />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {address}
        </Text>
        {memo !== null && (
          <Text variant="caption" color="muted">
            {t("memoIs", { context: network, memo })}
          </Text>
        )}
      </View>
      {right}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginBottom: 10,
    padding: 0,
  },
  words: { flex: 1, gap: 6, padding: 14 },
  tags: { flexWrap: "wrap" },
});
