import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../../shared/components";

export const NoOpenOrders = ({ compact }) => {
  const { t } = useTranslation("trade");
  return (
    <EmptyState
      compact={compact}
      title={t("orders.emptyTitle")}
      hint={t("orders.emptyHint")}
    />
  );
};
