import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import {
  Button,
  Card,
  Notice,
  Point,
  Tag,
  ValueRow,
} from "../../../shared/components";

export const deviceName = (session) =>
  session?.device.name || i18next.t("account:devices.unknown");

export const DeviceCard = ({ session, onSignOut }) => {
  const { t } = useTranslation("account");
  const name = deviceName(session);

  const right = session.current ? (
    <Tag label={t("devices.current")} tone="success" />
  ) : (
    <Button
      size="small"
      variant="soft"
      label={t("signOut.action")}
      onPress={onSignOut}
    />
  );

  return (
    <Card role="group" aria-label={name} gap={10}>
      <Point
        icon="smartphone"
        title={name}
        text={session.device.os || t("devices.unknownSystem")}
        right={right}
      />
      <View>
        <ValueRow
          small
          label={t("devices.lastActive")}
          value={
            session.current
              ? t("devices.now")
              : formatDateTime(session.lastSeenAt)
          }
        />
        <ValueRow
          small
          label={t("devices.signedIn")}
          value={formatDateTime(session.createdAt)}
        />
        {Boolean(session.address) && (
          <ValueRow
            small
            label={t("devices.address")}
            value={session.address}
          />
        )}
      </View>
      {session.device.rooted && (
        <Notice tone="warning" message={t("devices.rooted")} />
      )}
    </Card>
  );
};
