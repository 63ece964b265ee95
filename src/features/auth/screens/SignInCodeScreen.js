import { useTranslation } from "react-i18next";

import { logIn } from "../api";
import { AuthPage } from "../components/AuthPage";
import { SubmitButton } from "../components/SubmitButton";
import { TwoFactorField } from "../components/TwoFactorField";
import { TWO_FACTOR_CODE } from "../helpers/fields";
import { completeAttempt, heldAttempt } from "../helpers/signInAttempt";
import { useAuthForm } from "../hooks/useAuthForm";

const SignInCodeScreen = ({ route }) => {
  const { t } = useTranslation("auth");
  const { email } = route.params;

  const form = useAuthForm({
    fields: { twoFactorCode: TWO_FACTOR_CODE },
    fixed: heldAttempt(),
    send: logIn,
    onSuccess: completeAttempt,
  });

  return (
    <AuthPage
      title={t("twoFactor.title")}
      lead={t("twoFactor.lead", { email })}
    >
      <TwoFactorField
        onComplete={(twoFactorCode) => form.submitWith({ twoFactorCode })}
        {...form.field("twoFactorCode")}
      />
      <SubmitButton form={form} label={t("twoFactor.submit")} />
    </AuthPage>
  );
};

export default SignInCodeScreen;
