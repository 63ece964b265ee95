import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks";
import { Notice } from "../components";

export const OfflineNotice = () => {
  const { t } = useTranslation("status");

  if (useIsOnline()) return null;

  return <Notice tone="warning" message={t("write.offline")} />;
};
