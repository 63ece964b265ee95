import { useTranslation } from "react-i18next";

import { useExchange } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { signUp } from "../api";
import { AlternativeLink } from "../components/AlternativeLink";
import { AuthPage } from "../components/AuthPage";
import { CountryField } from "../components/CountryField";
import { EmailField } from "../components/EmailField";
import { NewPasswordField } from "../components/PasswordField";
import { ReferralField } from "../components/ReferralField";
import { SubmitButton } from "../components/SubmitButton";
import { TermsField } from "../components/TermsField";
import {
  COUNTRY,
  EMAIL,
  NEW_PASSWORD,
  OPTIONAL_CODE,
  TERMS,
} from "../helpers/fields";
import { legalDocumentsOf } from "../helpers/links";
import { holdAttempt } from "../helpers/signInAttempt";
import { useAuthForm } from "../hooks/useAuthForm";

const FIELDS = {
  email: EMAIL,
  password: NEW_PASSWORD,
  country: COUNTRY,
  referralCode: OPTIONAL_CODE,
};

const SignUpScreen = ({ navigation }) => {
  const { t } = useTranslation("auth");
  const { operator } = useExchange();
  const hasTerms = legalDocumentsOf(operator).length > 0;

  const form = useAuthForm({
    fields: { ...FIELDS, ...(hasTerms && { acceptTerms: TERMS }) },
    send: signUp,
    onSuccess(_, account) {
      holdAttempt(account);
      navigation.navigate(ROUTES.EMAIL_CODE, { email: account.email });
    },
  });

  return (
    <AuthPage title={t("signUp.title")} lead={t("signUp.lead")}>
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("password")}
        {...form.field("email")}
      />
      <NewPasswordField
        label={t("password.label")}
        {...form.field("password")}
      />
      <CountryField {...form.field("country")} />
      <ReferralField {...form.field("referralCode")} />
      {hasTerms && (
        <TermsField operator={operator} {...form.field("acceptTerms")} />
      )}
      <SubmitButton
        form={form}
        disabled={!operator}
        label={t("signUp.submit")}
      />
      <AlternativeLink
        question={t("signUp.haveAccount")}
        label={t("signIn.action")}
        onPress={() => navigation.popTo(ROUTES.SIGN_IN)}
      />
    </AuthPage>
  );
};

export default SignUpScreen;
