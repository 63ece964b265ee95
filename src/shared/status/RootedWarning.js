import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsRooted } from "../../hooks";
import { Button, Drawing, Sheet, Text } from "../components";

/** Shows once on each launch. */
export const RootedWarning = () => {
  const { t } = useTranslation("status");
  const isRooted = useIsRooted();
  const [isRead, setIsRead] = useState(false);
  const close = () => setIsRead(true);

  return (
    <Sheet
      visible={isRooted && !isRead}
      title={t("rooted.title")}
      onClose={close}
      footer={<Button label={t("rooted.confirm")} onPress={close} />}
    >
      <View style={styles.body}>
        <Drawing name="error" width={160} />
        <Text color="muted">{t("rooted.message")}</Text>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  body: { alignItems: "center", gap: 12 },
});
