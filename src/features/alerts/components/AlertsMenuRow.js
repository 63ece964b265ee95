import { useTranslation } from "react-i18next";

import { openScreen, ROUTES } from "../../../routes";
import { MenuRow } from "../../../shared/components";
import { useAlerts } from "../queries";

export const AlertsMenuRow = () => {
  const { t } = useTranslation("alerts");
  const { data: alerts } = useAlerts();

  return (
    <MenuRow
      label={t("title")}
      value={alerts && t("waiting", { count: alerts.length })}
      onPress={() => openScreen(ROUTES.PRICE_ALERTS)}
    />
  );
};
