import { useTranslation } from "react-i18next";

import { resendEmailCode, verifyEmail } from "../api";
import { AlternativeLink } from "../components/AlternativeLink";
import { AuthPage } from "../components/AuthPage";
import { MailedCodeField } from "../components/MailedCodeField";
import { SubmitButton } from "../components/SubmitButton";
import { MAILED_CODE } from "../helpers/fields";
import { completeAttempt, heldAttempt } from "../helpers/signInAttempt";
import { useAuthForm } from "../hooks/useAuthForm";

const EmailCodeScreen = ({ navigation, route }) => {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const form = useAuthForm({
    fields: { code: MAILED_CODE },
    fixed: heldAttempt(),
    send: verifyEmail,
    onSuccess: (grant, attempt) =>
      completeAttempt(grant, attempt, { isNewAccount: true }),
  });

  return (
    <AuthPage
      title={t("emailCode.title")}
      lead={t("emailCode.lead", { email })}
    >
      <MailedCodeField
        mailing={{ send: resendEmailCode, request: { email } }}
        onComplete={(code) => form.submitWith({ code })}
        {...form.field("code")}
      />
      <SubmitButton form={form} label={t("emailCode.submit")} />
      <AlternativeLink
        question={t("emailCode.wrongAddress")}
        label={t("emailCode.change")}
        onPress={() => navigation.goBack()}
      />
    </AuthPage>
  );
};

export default EmailCodeScreen;
