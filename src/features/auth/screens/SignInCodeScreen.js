import { useTranslation } from "react-i18next";

import { AuthPage } from "../components/AuthPage";
import { SubmitButton } from "../components/SubmitButton";
import { TwoFactorField } from "../components/TwoFactorField";
import { useSignInCode } from "../hooks/useSignInCode";

const SignInCodeScreen = ({ route }) => {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const { form, lockSecondsLeft } = useSignInCode(email);

  return (
    <AuthPage
      title={t("twoFactor.title")}
      lead={t("twoFactor.lead", { email })}
    >
      <TwoFactorField
        onComplete={(twoFactorCode) => form.submitWith({ twoFactorCode })}
        {...form.field("twoFactorCode")}
      />
      <SubmitButton
        form={form}
        label={t("twoFactor.submit")}
        lockSecondsLeft={lockSecondsLeft}
      />
    </AuthPage>
  );
};

export default SignInCodeScreen;
