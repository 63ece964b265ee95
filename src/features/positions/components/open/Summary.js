import { COLLATERAL } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { directionColor } from "../../../../helpers/formatNumber";
import { useOpenOrders, useMask } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { Button, Row, Text } from "../../../../shared/components";
import { formatPnl } from "../../helpers/format";
import { useTotalPnl } from "../../hooks/useTotalPnl";
import { Entry } from "../Entry";

const TotalPnl = ({ positions }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const total = useTotalPnl(positions);
  const label = t("totalPnl", { unit: COLLATERAL });
  const value = mask(formatPnl(total));

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="display" color={directionColor(total)}>
        {value}
      </Text>
    </View>
  );
};

export const Summary = ({ subaccountId, positions }) => {
  const { t } = useTranslation("trade");
  const { data: orders = [] } = useOpenOrders(subaccountId);

  return (
    <Entry>
      <Row spread style={styles.summary}>
        <TotalPnl positions={positions} />
        {orders.length > 0 && (
          <Button
            size="small"
            variant="secondary"
            label={t("orders.titleWithTotal", { total: orders.length })}
            onPress={() => openScreen(ROUTES.OPEN_ORDERS)}
          />
        )}
      </Row>
    </Entry>
  );
};

const styles = StyleSheet.create({
  summary: { flexWrap: "wrap" },
});
