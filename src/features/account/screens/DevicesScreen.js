import { useTranslation } from "react-i18next";

import { DetailPage, QueryView, Text } from "../../../shared/components";
import { signOutSession } from "../api";
import { CardSkeletons } from "../components/CardSkeletons";
import { DeviceCard, deviceName } from "../components/DeviceCard";
import { useRemoval } from "../hooks/useRemoval";
import { SESSIONS, useSessions } from "../queries";
import { RemovalDialog } from "../sheets/RemovalDialog";

const currentFirst = (sessions) =>
  [...sessions].sort((a, b) => Number(b.current) - Number(a.current));

const DevicesScreen = () => {
  const { t } = useTranslation("account");
  const sessions = useSessions();

  const removal = useRemoval(signOutSession, {
    name: "signOutSession",
    invalidates: [SESSIONS],
    doneMessage: t("devices.signOut.done"),
  });

  return (
    <DetailPage
      title={t("devices.title")}
      gap={12}
      onRefresh={sessions.refetch}
    >
      <Text color="muted">{t("devices.lead")}</Text>
      <QueryView query={sessions} skeleton={<CardSkeletons />}>
        {(items) =>
          currentFirst(items).map((session) => (
            <DeviceCard
              key={session.id}
              session={session}
              onSignOut={() => removal.ask(session)}
            />
          ))
        }
      </QueryView>
      <RemovalDialog
        removal={removal}
        title={t("devices.signOut.title")}
        message={t("devices.signOut.message", {
          name: deviceName(removal.item),
        })}
        confirmLabel={t("signOut.action")}
      />
    </DetailPage>
  );
};

export default DevicesScreen;
