import { NOTIFICATION_TOPICS } from "@tare/rules";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Divider,
  MenuRow,
  Notice,
  Row,
  Switch,
  Text,
} from "../../../shared/components";
import { useNotificationSwitches } from "../hooks/useNotificationSwitches";

const CHANNELS = ["inApp", "mail"];

export const NotificationTable = ({ saved, disabled }) => {
  const { t } = useTranslation("account");
  const { switchOf, error } = useNotificationSwitches(saved);

  const topicName = (topic) => t(`notifications.topics.${topic}.title`);
  const channelName = (channel) => t(`notifications.channels.${channel}`);

  const switchesOf = (topic) =>
    CHANNELS.map((channel) => (
      <View key={channel} style={styles.column}>
        <Switch
          label={`${topicName(topic)}: ${channelName(channel)}`}
          disabled={disabled}
          {...switchOf(topic, channel)}
        />
      </View>
    ));

  return (
    <View style={styles.table}>
      <Row aria-hidden style={styles.heads}>
        {CHANNELS.map((channel) => (
          <Text
            key={channel}
            variant="caption"
            color="muted"
            align="center"
            style={styles.column}
          >
            {channelName(channel)}
          </Text>
        ))}
      </Row>
      {NOTIFICATION_TOPICS.map((topic) => (
        <Fragment key={topic}>
          <Divider />
          <MenuRow
            label={topicName(topic)}
            description={t(`notifications.topics.${topic}.text`)}
            right={switchesOf(topic)}
          />
        </Fragment>
      ))}
      <Notice
        tone="error"
        title={t("notifications.notSaved")}
        message={error?.reason}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  table: { gap: 8 },
  heads: { justifyContent: "flex-end" },
  column: { width: 52, alignItems: "center" },
});
