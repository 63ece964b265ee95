import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showToast } from "../../../../services";
import {
  Button,
  CodeField,
  DetailPage,
  Hero,
  QrCode,
} from "../../../../shared/components";
import {
  MAILED_CODE,
  MailedCodeField,
  PASSWORD,
  PasswordField,
  SubmitButton,
  useAuthForm,
} from "../../../auth";
import { beginTwoFactor, turnOnTwoFactor } from "../../api";
import { updateMe } from "../../queries";
import { CopyField } from "../CopyField";
import { RECOVERY_CODES_WRITE } from "./RenewCodes";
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

const PasswordStep = ({ onBegun }) => {
  const { t } = useTranslation("account");

  const form = useAuthForm({
    fields: { password: PASSWORD },
    send: beginTwoFactor,
    onSuccess: (key, request) => onBegun({ ...key, request }),
  });

  return (
    <DetailPage
      title={t("twoFactor.setup.title")}
      footer={<SubmitButton size="large" form={form} label={t("continue")} />}
    >
      <Hero
        drawing="security"
        title={t("twoFactor.setup.pitch")}
        lead={t("twoFactor.setup.lead")}
      />
      <PasswordField
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
    </DetailPage>
  );
};

const CodeSteps = ({ email, setup, onTurnedOn }) => {
  const { t } = useTranslation("account");

  const form = useAuthForm({
    ...RECOVERY_CODES_WRITE,
    describe: () => t("twoFactor.setup.submit"),
    fields: { emailCode: MAILED_CODE, code: MAILED_CODE },
    send: turnOnTwoFactor,
    async onSuccess({ recoveryCodes }) {
      onTurnedOn(recoveryCodes);
      await updateMe({ twoFactorEnabled: true });
    },
  });

  return (
    <DetailPage title={t("twoFactor.setup.title")} gap={0}>
      <TimelineStep
        number={1}
        title={t("twoFactor.setup.mail")}
        text={t("twoFactor.setup.mailText", { email })}
      >
        <MailedCodeField
          autoFocus={false}
          mailing={{ send: beginTwoFactor, request: setup.request }}
          {...form.field("emailCode")}
        />
      </TimelineStep>
      <TimelineStep
        number={2}
        title={t("twoFactor.setup.add")}
        text={t("twoFactor.setup.addText")}
      >
        <SetupKey secret={setup.secret} uri={setup.uri} />
      </TimelineStep>
      <TimelineStep
        isLast
        number={3}
        title={t("twoFactor.setup.confirm")}
        text={t("twoFactor.setup.confirmText")}
      >
        <CodeField
          label={t("auth:twoFactor.label")}
          onComplete={(code) => form.submitWith({ code })}
          {...form.field("code")}
        />
        <SubmitButton form={form} label={t("twoFactor.setup.submit")} />
      </TimelineStep>
    </DetailPage>
  );
};

export const TwoFactorSetupPage = (props) => {
  const [setup, setSetup] = useState(null);

  return setup ? (
    <CodeSteps setup={setup} {...props} />
  ) : (
    <PasswordStep onBegun={setSetup} />
  );
};
