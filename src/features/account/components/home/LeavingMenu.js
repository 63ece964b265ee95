import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openScreen, ROUTES } from "../../../../routes";
import { endSession } from "../../../../services";
import { Button, Dialog, TextLink } from "../../../../shared/components";

export const LeavingMenu = () => {
  const { t } = useTranslation("account");
  const [isAsking, setIsAsking] = useState(false);

  return (
    <View style={styles.menu}>
      <Button
        variant="soft"
        icon="log-out"
        label={t("signOut.action")}
        onPress={() => setIsAsking(true)}
      />
      <TextLink
        label={t("close.title")}
        color="muted"
        onPress={() => openScreen(ROUTES.CLOSE_ACCOUNT)}
      />
      <Dialog
        visible={isAsking}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        onConfirm={endSession}
        onClose={() => setIsAsking(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  menu: { gap: 8 },
});
