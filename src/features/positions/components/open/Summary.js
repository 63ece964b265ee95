import { COLLATERAL } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  useIsOnline,
  useMask,
  useOpenOrders,
  useSheetOpener,
} from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { Button, Row, Text } from "../../../../shared/components";
import { usePnl } from "../../../trade";
import { formatPnl } from "../../helpers/format";
import { useCloseAllOpener } from "../../hooks/useCloseAll";
import { Entry } from "../Entry";
import { rehearsalSheetName } from "./RehearsalSheet";

const TotalPnl = ({ positions }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { pnl, color } = usePnl(positions);
  const label = t("totalPnl", { unit: COLLATERAL });
  const value = mask(formatPnl(pnl));

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="display" color={color}>
        {value}
      </Text>
    </View>
  );
};

const Actions = ({ subaccountId, positions }) => {
  const { t } = useTranslation("positions");
  const isOnline = useIsOnline();
  const openRehearsal = useSheetOpener(rehearsalSheetName(subaccountId));
  const reviewCloseAll = useCloseAllOpener(subaccountId);
  const action = { size: "small", variant: "secondary", style: styles.action };

  return (
    <Row style={styles.actions}>
      <Button
        icon="sliders"
        label={t("rehearsal.title")}
        onPress={() => openRehearsal()}
        {...action}
      />
      <Button
        label={t("closeAll.button")}
        disabled={!isOnline}
        onPress={() => reviewCloseAll(positions)}
        {...action}
      />
    </Row>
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
      <Actions subaccountId={subaccountId} positions={positions} />
    </Entry>
  );
};

const styles = StyleSheet.create({
  summary: { flexWrap: "wrap" },
  actions: { marginVertical: -4 },
  action: { flexGrow: 1, flexShrink: 1 },
});
