import { useTranslation } from "react-i18next";

import { useIsOnline, useMe } from "../../../hooks";
import { DetailPage, Notice, QueryView } from "../../../shared/components";
import { OfflineNotice } from "../../../shared/status";
import { NotificationTable } from "../components/NotificationTable";

const NotificationsScreen = () => {
  const { t } = useTranslation("account");
  const me = useMe();
  const isOnline = useIsOnline();

  return (
    <DetailPage title={t("notifications.title")}>
      <OfflineNotice />
      <QueryView query={me}>
        {({ notifications }) => (
          <NotificationTable saved={notifications} disabled={!isOnline} />
        )}
      </QueryView>
      <Notice icon="bell" message={t("inbox:keepsAll")} />
      <Notice icon="shield" message={t("notifications.security")} />
    </DetailPage>
  );
};

export default NotificationsScreen;
