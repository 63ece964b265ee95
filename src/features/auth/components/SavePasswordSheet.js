import { useTranslation } from "react-i18next";

import { useSavedPassword } from "../../../hooks";
import { showToast } from "../../../services";
import { Sheet, Text } from "../../../shared/components";
import { checkPassword } from "../api";
import { PasswordField } from "./PasswordField";
import { SubmitButton } from "./SubmitButton";
import { PASSWORD } from "../helpers/fields";
import { useAuthForm } from "../hooks/useAuthForm";

const PasswordForm = ({ email, onSaved }) => {
  const { t } = useTranslation("auth");
  const { biometry, save } = useSavedPassword();

  const form = useAuthForm({
    fields: { password: PASSWORD },
    send: checkPassword,
    async onSuccess(_, { password }) {
      const isSaved = await save({ email, password });

      showToast(t(isSaved ? "saved.done" : "saved.failed"));
      if (isSaved) onSaved();
    },
  });

  return (
    <>
      <Text color="muted">
        {t("saved.lead", { biometry: t(`biometry.${biometry}`) })}
      </Text>
      <PasswordField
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
