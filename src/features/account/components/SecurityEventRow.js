import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import { IconDisc, Row, Text } from "../../../shared/components";

const REFUSED = { icon: "alert-triangle", color: "downText" };

const DISCS = {
  signed_in: { icon: "log-in" },
  new_device: { icon: "smartphone" },
  wrong_password: REFUSED,
  wrong_two_factor_code: REFUSED,
  two_factor_locked: REFUSED,
};

export const SecurityEventRow = ({ event }) => {
  const { t } = useTranslation("account", { keyPrefix: "securityLog" });
  const { kind, params, device, address, byOperator, createdAt } = event;

  const origin = byOperator
    ? t("byOperator")
    : [device, address].filter(Boolean).join(" · ");

  return (
    <Row accessible gap={12} style={styles.row}>
      <IconDisc icon="shield" {...DISCS[kind]} />
      <View style={styles.words}>
        <Text weight="semibold">
          {t([`kinds.${kind}`, "other"], { replace: params })}
        </Text>
        <Text variant="caption" color="muted">
          {formatDateTime(createdAt)}
        </Text>
        {Boolean(origin) && (
          <Text variant="caption" color="muted">
            {origin}
          </Text>
        )}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
});
