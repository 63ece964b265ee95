import { useTranslation } from "react-i18next";

import { Notice, Sheet, TextField } from "../../../shared/components";
import {
  PASSWORD,
  SubmitButton,
  TWO_FACTOR_CODE,
  TwoFactorField,
  useAuthForm,
} from "../../auth";

const ProofForm = ({ needsCode, warning, confirmLabel, onConfirm }) => {
  const { t } = useTranslation("auth");

  const form = useAuthForm({
    fields: {
      password: PASSWORD,
      ...(needsCode && { twoFactorCode: TWO_FACTOR_CODE }),
    },
    send: onConfirm,
  });

  return (
    <>
      <Notice tone="warning" message={warning} />
      <TextField
        password
        label={t("password.label")}
        autoComplete="current-password"
        {...form.field("password")}
      />
      {needsCode && (
        <TwoFactorField autoFocus={false} {...form.field("twoFactorCode")} />
      )}
      <SubmitButton form={form} variant="sell" label={confirmLabel} />
    </>
  );
};

/** Asks for the password and a 2FA code before a grave step. What was typed goes when it closes. */
export const ConfirmOwnerSheet = ({ visible, title, onClose, ...form }) => (
  <Sheet visible={visible} title={title} gap={16} onClose={onClose}>
    <ProofForm {...form} />
  </Sheet>
);
