import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { endSession } from "../../../services";
import { askForOwner, turnOffAppLock } from "../../../services/device/appLock";
import { showToastAtOnce } from "../../../services/device/toast";
import {
  Button,
  Hero,
  OverlaysHiddenContext,
  Page,
  TextLink,
} from "../../../shared/components";
import { useAppLock } from "../hooks/useAppLock";

const LockedPage = ({ onUnlocked }) => {
  const { t } = useTranslation("auth");

  const { mutate: ask, isPending } = useMutation({
    mutationFn: askForOwner,
    networkMode: "always",
    async onSuccess(answer) {
      if (answer === "owner") onUnlocked();
      if (answer !== "gone") return;

      await endSession();
      await turnOffAppLock();
      showToastAtOnce(t("appLock.gone"));
    },
  });
  useEffect(() => ask(), [ask]);

  const footer = (
    <>
      <Button
        size="large"
        icon="unlock"
        label={t("appLock.unlock")}
        busy={isPending}
        onPress={() => ask()}
      />
      <TextLink label={t("appLock.signOut")} onPress={() => endSession()} />
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Page gutter="form" footer={footer}>
        <View style={styles.middle}>
          <Hero
            drawing="security"
            title={t("appLock.locked")}
            lead={t("appLock.lockedLead")}
          />
        </View>
      </Page>
    </View>
  );
};

/** Covers the app while it is locked. The screens stay mounted, since one may hold a secret that is shown only once. */
export const AppLock = ({ children }) => {
  const { isLocked, unlock } = useAppLock();

  return (
    <>
      <View aria-hidden={isLocked} style={styles.app}>
        <OverlaysHiddenContext value={isLocked}>
          {children}
        </OverlaysHiddenContext>
      </View>
      {isLocked && <LockedPage onUnlocked={unlock} />}
    </>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  middle: { flex: 1, justifyContent: "center" },
});
