import { useTranslation } from "react-i18next";

import { useSavedPassword } from "../../../hooks";
import { Sheet, showToast, Text, TextField } from "../../../shared/components";
import { checkPassword } from "../api";
import { SubmitButton } from "../components/SubmitButton";
import { PASSWORD } from "../helpers/fields";
import { useAuthForm } from "../hooks/useAuthForm";

const PasswordForm = ({ email, onSaved }) => {
  const { t } = useTranslation("auth");
  const { biometry, save } = useSavedPassword();

  const form = useAuthForm({
    fields: { password: PASSWORD },
    async send({ password }) {
      await checkPassword(password);
      if (!(await save({ email, password })))
        throw new Error(t("saved.failed"));

      showToast(t("saved.done"));
      onSaved();
    },
  });

  return (
    <>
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
    </>
  );
};

/** The typed password goes when it closes. */
export const SavePasswordSheet = ({ visible, email, onClose }) => {
  const { t } = useTranslation("auth");

  return (
    <Sheet
      visible={visible}
      title={t("saved.title")}
      gap={16}
      onClose={onClose}
    >
      <PasswordForm email={email} onSaved={onClose} />
    </Sheet>
  );
};
