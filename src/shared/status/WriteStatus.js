import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../helpers/formatTime";
import { Notice, TextLink } from "../components";
import { OfflineNotice } from "./OfflineNotice";

/**
 * Says why a `useWrite` has not finished: it is being checked, the phone is offline, or it was refused.
 * A refusal that names one of `ownFields` is left for that field to show.
 */
export const WriteStatus = ({ write, ownFields = [] }) => {
  const { t } = useTranslation("status");
  const { error, isChecking, isOnline } = write;

  if (isChecking) {
    const retry = { label: t("common:retry"), onPress: write.retry };

    return (
      <View>
        <Notice
          tone="warning"
          title={write.description}
          message={t("write.checking", {
            time: formatDateTime(write.sentAtMs),
          })}
          action={isOnline ? retry : undefined}
        />
        <View style={styles.dismiss}>
          <TextLink
            label={t("write.dismiss")}
            color="muted"
            underline
            onPress={write.dismiss}
          />
        </View>
      </View>
    );
  }

  if (!isOnline) return <OfflineNotice />;
  if (!error || ownFields.includes(error.field)) return null;
  return <Notice tone="error" message={error.reason} />;
};

const styles = StyleSheet.create({
  dismiss: { alignItems: "center" },
});
