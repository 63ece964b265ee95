import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import {
  Button,
  CodeField,
  DetailPage,
  QrCode,
  QueryView,
  showToast,
  Skeleton,
} from "../../../../shared/components";
import { SubmitButton } from "../../../auth";
import { useTwoFactorSetup } from "../../hooks/useTwoFactorSetup";
import { CopyField } from "../CopyField";
import { TimelineStep } from "./TimelineStep";

const inFours = (key) => key.match(/.{1,4}/g).join(" ");

const SetupKey = ({ secret, uri }) => {
  const { t } = useTranslation("account");

  // A phone cannot scan its own screen.
  const openAuthenticator = () =>
    Linking.openURL(uri).catch(() => showToast(t("twoFactor.setup.noApp")));

  return (
    <>
      <QrCode value={uri} label={t("twoFactor.setup.qr")} size={150} />
      <CopyField
        label={t("twoFactor.setup.key")}
        copyLabel={t("twoFactor.setup.copyKey")}
        value={secret}
        shown={inFours(secret)}
      />
      <Button
        size="small"
        variant="secondary"
        icon="external-link"
        label={t("twoFactor.setup.openApp")}
        onPress={openAuthenticator}
      />
    </>
  );
};

const SetupKeySkeleton = () => (
  <View style={styles.bones}>
    <Skeleton width={188} height={188} />
    <Skeleton width="100%" height={86} />
    <Skeleton width="100%" height={44} />
  </View>
);

export const TwoFactorSetupPage = ({ onTurnedOn }) => {
  const { t } = useTranslation("account");
  const { setup, form } = useTwoFactorSetup(onTurnedOn);

  return (
    <DetailPage title={t("twoFactor.setup.title")} gap={0}>
      <TimelineStep
        number={1}
        title={t("twoFactor.setup.add")}
        text={t("twoFactor.setup.addText")}
      >
        <QueryView query={setup} skeleton={<SetupKeySkeleton />} compact>
          {({ secret, uri }) => <SetupKey secret={secret} uri={uri} />}
        </QueryView>
      </TimelineStep>
      <TimelineStep
        isLast
        number={2}
        title={t("twoFactor.setup.confirm")}
        text={t("twoFactor.setup.confirmText")}
      >
        <CodeField
          label={t("auth:twoFactor.label")}
          onComplete={(code) => form.submitWith({ code })}
          {...form.field("code")}
        />
        <SubmitButton
          form={form}

          label={t("twoFactor.setup.submit")}
        />
      </TimelineStep>
    </DetailPage>
  );
};

const styles = StyleSheet.create({
  bones: { alignItems: "center", gap: 12 },
});
