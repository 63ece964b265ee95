import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useExchange } from "../../../hooks";
import {
  Button,
  EmptyState,
  Page,
  QueryList,
  Text,
} from "../../../shared/components";
import { HeaderWithBanner } from "../../../shared/status";
import { gutter } from "../../../theme";
import { MarketChooser } from "../../markets";
import { AlertRow } from "../components/AlertRow";
import { MarketHead } from "../components/MarketHead";
import { sortAlerts } from "../helpers/alertWords";
import { useAlertOpener } from "../hooks/useAlertForm";
import { useAlerts } from "../queries";
import { AlertSheet } from "../sheets/AlertSheet";

const AlertsScreen = () => {
  const { t } = useTranslation("alerts");
  const query = useAlerts();
  const alerts = useMemo(() => sortAlerts(query.data ?? []), [query.data]);
  const limit = useExchange().limits.maxPriceAlerts;
  const open = useAlertOpener();
  const [isChoosing, setIsChoosing] = useState(false);

  const header = <HeaderWithBanner title={t("title")} />;

  const footer = (
    <Button
      size="large"
      icon="plus"
      label={t("add")}
      onPress={() => setIsChoosing(true)}
    />
  );

  const renderItem = ({ item: alert, index }) => (
    <>
      {alert.symbol !== alerts[index - 1]?.symbol && (
        <MarketHead symbol={alert.symbol} />
      )}
      <AlertRow alert={alert} />
    </>
  );

  return (
    <Page header={header} footer={footer}>
      <QueryList
        query={query}
        items={alerts}
        renderItem={renderItem}
        inset={gutter.form}
        ListHeaderComponent={
          alerts.length > 0 && (
            <Text variant="label" color="muted">
              {t("lead", { used: alerts.length, limit })}
            </Text>
          )
        }
        empty={<EmptyState title={t("emptyTitle")} hint={t("emptyHint")} />}
      />
      <MarketChooser
        visible={isChoosing}
        onSelect={(symbol) => open({ symbol })}
        onClose={() => setIsChoosing(false)}
      />
      <AlertSheet />
    </Page>
  );
};

export default AlertsScreen;
