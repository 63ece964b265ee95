import { useMe } from "../../../hooks";
import { Notice, Sheet } from "../../../shared/components";
import {
  PASSWORD,
  PasswordField,
  SubmitButton,
  TWO_FACTOR_CODE,
  TwoFactorField,
  useAuthForm,
} from "../../auth";

const ProofForm = ({ warning, confirmLabel, write }) => {
  const needsCode = useMe().data?.twoFactorEnabled;

  const form = useAuthForm({
    fields: {
      password: PASSWORD,
      ...(needsCode && { twoFactorCode: TWO_FACTOR_CODE }),
    },
    ...write,
  });

  return (
    <>
      <Notice tone="warning" message={warning} />
      <PasswordField {...form.field("password")} />
      {needsCode && (
        <TwoFactorField autoFocus={false} {...form.field("twoFactorCode")} />
      )}
      <SubmitButton
        form={form}
        variant={warning ? "sell" : "main"}
        label={confirmLabel}
      />
    </>
  );
};

/**
 * Asks for the password and a 2FA code, and sends them with the `write`, which has the options of `useAuthForm`.
 * What was typed goes when it closes.
 */
export const ConfirmOwnerSheet = ({ sheet, title, ...form }) => (
  <Sheet visible={sheet.visible} title={title} gap={16} onClose={sheet.close}>
    <ProofForm {...form} />
  </Sheet>
);
