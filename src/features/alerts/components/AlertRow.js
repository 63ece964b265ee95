import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { unlessGone } from "../../../helpers/unlessGone";
import { useInstrument, useTicker, useWrite } from "../../../hooks";
import { queryKeys } from "../../../services";
import { Icon, IconButton, Row, Text } from "../../../shared/components";
import { WriteStatus } from "../../../shared/status";
import { deleteAlert } from "../api";
import {
  describeAlert,
  describeCondition,
  formatDistance,
} from "../helpers/alertWords";

const ARROWS = {
  rising: { name: "trending-up", color: "upText" },
  falling: { name: "trending-down", color: "downText" },
};

const Distance = ({ alert }) => (
  <Text variant="label" color="muted">
    {useTicker(alert.symbol, ({ last }) => formatDistance(alert, last))}
  </Text>
);

export const AlertRow = memo(({ alert }) => {
  const { t } = useTranslation("alerts");
  const { data: instrument } = useInstrument(alert.symbol);
  const removal = useWrite(unlessGone(deleteAlert), {
    name: `deleteAlert:${alert.id}`,
    invalidates: [queryKeys.alerts()],
    describe: (sent) => t("delete", { alert: describeAlert(sent) }),
  });

  return (
    <View>
      <Row gap={10}>
        <Icon name="bell" size={16} {...ARROWS[alert.direction]} />
        <Text weight="medium" style={styles.condition}>
          {describeCondition(alert, instrument)}
        </Text>
        <Distance alert={alert} />
        <IconButton
          icon="trash-2"
          size={16}
          color="muted"
          label={t("delete", { alert: describeAlert(alert) })}
          disabled={!removal.canSubmit}
          onPress={() => removal.submit(alert)}
          style={styles.delete}
        />
      </Row>
      {removal.status && <WriteStatus write={removal} />}
    </View>
  );
});

const styles = StyleSheet.create({
  condition: { flex: 1 },
  delete: { alignItems: "flex-end" },
});
