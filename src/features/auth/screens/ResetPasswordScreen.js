import { useTranslation } from "react-i18next";

import { Notice } from "../../../shared/components";
import { requestResetCode } from "../api";
import { AuthPage } from "../components/AuthPage";
import { MailedCodeField } from "../components/MailedCodeField";
import { NewPasswordField } from "../components/PasswordField";
import { SubmitButton } from "../components/SubmitButton";
import { TwoFactorField } from "../components/TwoFactorField";
import { useResetPassword } from "../hooks/useResetPassword";

const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const { form, needsTwoFactor } = useResetPassword(email);

  return (
    <AuthPage title={t("reset.title")} lead={t("reset.lead", { email })}>
      <MailedCodeField
        mailing={{ send: requestResetCode, request: { email } }}
        {...form.field("code")}
      />
      <NewPasswordField
        label={t("password.new")}
        {...form.field("newPassword")}
      />
      {needsTwoFactor && <TwoFactorField {...form.field("twoFactorCode")} />}
      <Notice tone="warning" message={t("reset.effects")} />
      <SubmitButton form={form} label={t("reset.submit")} />
    </AuthPage>
  );
};

export default ResetPasswordScreen;
