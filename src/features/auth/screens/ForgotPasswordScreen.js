import { useTranslation } from "react-i18next";

import { ROUTES } from "../../../routes";
import { requestResetCode } from "../api";
import { AuthPage } from "../components/AuthPage";
import { EmailField } from "../components/EmailField";
import { SubmitButton } from "../components/SubmitButton";
import { EMAIL } from "../helpers/fields";
import { useAuthForm } from "../hooks/useAuthForm";

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation("auth");

  const form = useAuthForm({
    fields: { email: EMAIL },
    initialTexts: route.params,
    send: requestResetCode,
    onSuccess: (_, { email }) =>
      navigation.navigate(ROUTES.RESET_PASSWORD, { email }),
  });

  return (
    <AuthPage title={t("forgot.title")} lead={t("forgot.lead")}>
      <EmailField
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field("email")}
      />
      <SubmitButton form={form} label={t("forgot.submit")} />
    </AuthPage>
  );
};

export default ForgotPasswordScreen;
