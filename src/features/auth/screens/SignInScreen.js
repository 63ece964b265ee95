import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../../routes";
import {
  Button,
  Checkbox,
  Notice,
  Row,
  TextLink,
} from "../../../shared/components";
import { AlternativeLink } from "../components/AlternativeLink";
import { AuthPage } from "../components/AuthPage";
import { EmailField } from "../components/EmailField";
import { PasswordField } from "../components/PasswordField";
import { SubmitButton } from "../components/SubmitButton";
import { useSignIn } from "../hooks/useSignIn";

const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation("auth");

  const resetEmail = route.params?.resetEmail;
  const { form, biometrics, ...signIn } = useSignIn(resetEmail);
  const emailField = form.field("email");

  return (
    <AuthPage
      title={t("signIn.title")}
      lead={t(signIn.hasExpired ? "signIn.expired" : "signIn.lead")}
    >
      {resetEmail && <Notice tone="success" message={t("reset.done")} />}
      {signIn.endedBy && (
        <Notice
          tone="warning"
          icon="lock"
          message={t(`signIn.endedBy.${signIn.endedBy}`)}
        />
      )}
      <Notice tone="warning" message={biometrics.problem} />

      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("password")}
        {...emailField}
      />
      <View>
        <PasswordField
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...form.field("password")}
        />
        <Row spread gap={0} style={styles.options}>
          {signIn.canSavePassword && (
            <Checkbox
              label={t("saved.save")}
              checked={signIn.savesPassword}
              onChange={signIn.setSaveChoice}
            />
          )}
          <TextLink
            label={t("signIn.forgot")}
            onPress={() =>
              navigation.navigate(ROUTES.FORGOT_PASSWORD, {
                email: emailField.value,
              })
            }
          />
        </Row>
      </View>

      <SubmitButton form={form} label={t("signIn.action")} />
      {biometrics.biometry && (
        <Button
          variant="secondary"
          icon="unlock"
          label={t("signIn.unlock", {
            biometry: t(`biometry.${biometrics.biometry}`),
          })}
          busy={biometrics.isBusy}
          disabled={!form.write.canSubmit}
          onPress={biometrics.start}
        />
      )}
      <AlternativeLink
        question={t("signIn.newHere")}
        label={t("signUp.action")}
        onPress={() => navigation.navigate(ROUTES.SIGN_UP)}
      />
    </AuthPage>
  );
};

const styles = StyleSheet.create({
  options: { flexWrap: "wrap", marginTop: 4 },
});

export default SignInScreen;
