import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSavedPassword } from "../../../hooks";
import { Sheet, showToast, Text, TextField } from "../../../shared/components";
import { checkPassword } from "../api";
import { SubmitButton } from "../components/SubmitButton";
import { PASSWORD } from "../fields";
import { useAuthForm } from "../hooks/useAuthForm";

/** Mounted only while it is open, so that the typed password goes with it. */
export const SavePasswordSheet = ({ email, onClose }) => {
  const { t } = useTranslation("auth");
  const { biometry, save } = useSavedPassword();

  const form = useAuthForm({
    fields: { password: PASSWORD },
    async send({ password }) {
      await checkPassword(password);
      if (!(await save({ email, password })))
        throw new Error(t("saved.failed"));

      showToast(t("saved.done"));
      onClose();
    },
  });

  return (
    <Sheet visible title={t("saved.title")} onClose={onClose}>
      <View style={styles.form}>
        <Text color="muted">
          {t("saved.lead", { biometry: t(`biometry.${biometry}`) })}
        </Text>
        <TextField
          password
          label={t("password.label")}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
          {...form.field("password")}
        />
        <SubmitButton form={form} label={t("saved.save")} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  form: { gap: 16 },
});
