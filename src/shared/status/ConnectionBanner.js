import { useTranslation } from "react-i18next";

import { useArePricesStale, useIsOnline } from "../../hooks";
import { Notice } from "../components";

export const ConnectionBanner = () => {
  const { t } = useTranslation("status");
  const isOnline = useIsOnline();
  const isStale = useArePricesStale();

  if (isOnline && !isStale) return null;
  return (
    <Notice banner tone="warning" message={t(isStale ? "stale" : "offline")} />
  );
};
