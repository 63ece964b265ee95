import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime } from "../../../../helpers/formatTime";
import { useConfirmation } from "../../../../hooks";
import { queryClient, queryKeys } from "../../../../services";
import {
  Card,
  MenuRow,
  Notice,
  Switch,
  Text,
} from "../../../../shared/components";
import { WriteStatus } from "../../../../shared/status";
import { setAllowlist } from "../../api";
import { ConfirmSheet } from "../ConfirmSheet";

export const AllowlistCard = ({
  allowlist: { enabled, endsAt },
  savedCount,
}) => {
  const { t } = useTranslation("wallet", { keyPrefix: "allowlist" });

  const change = useConfirmation(setAllowlist, {
    name: "allowlist",
    describe: (sent) => t(sent.enabled ? "on.title" : "off.title"),
    onSuccess: (allowlist) =>
      queryClient.setQueryData(queryKeys.addressBook("allowlist"), allowlist),
  });
  const ask = (wanted) => change.review({ enabled: wanted });
  const way = change.request?.enabled ? "on" : "off";

  return (
    <View style={styles.section}>
      <Card variant="filled" style={styles.card}>
        <MenuRow
          label={t("title")}
          description={t("about")}
          right={
            <Switch
              label={t("title")}
              value={enabled && !endsAt}
              onChange={ask}
            />
          }
        />
      </Card>
      {endsAt && (
        <Notice
          tone="warning"
          icon="clock"
          message={t("ends", { time: formatDateTime(endsAt) })}
          action={{ label: t("keep"), onPress: () => ask(true) }}
        />
      )}
      {!change.visible && <WriteStatus write={change.write} />}

      <ConfirmSheet
        confirmation={change}
        title={t(`${way}.title`)}
        submitLabel={t(`${way}.submit`)}
        needsCode={way === "off"}
      >
        <Text color="muted">{t(`${way}.effect`, { count: savedCount })}</Text>
      </ConfirmSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 4, paddingBottom: 16 },
  card: { paddingVertical: 6 },
});
