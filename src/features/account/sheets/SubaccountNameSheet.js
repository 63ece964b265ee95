import { MAX_SUBACCOUNT_NAME_LENGTH } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { Sheet, showToast, TextField } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { useSubaccountForm } from "../hooks/useSubaccountForm";

const NameForm = ({ subaccount, submitLabel, onSaved }) => {
  const { t } = useTranslation("account");
  const { field, submit, write } = useSubaccountForm(subaccount, onSaved);

  return (
    <>
      <TextField
        autoFocus
        label={t("name")}
        placeholder={t("subaccounts.namePlaceholder")}
        hint={t("subaccounts.nameHint", { length: MAX_SUBACCOUNT_NAME_LENGTH })}
        autoCapitalize="sentences"
        onSubmitEditing={submit}
        {...field}
      />
      <WriteStatus write={write} ownFields={["name"]} />
      <WriteButton write={write} label={submitLabel} onPress={submit} />
    </>
  );
};

/** Renames `subaccount`, or names a new one. */
export const SubaccountNameSheet = ({ visible, subaccount, onClose }) => {
  const { t } = useTranslation("account");
  const job = subaccount ? "rename" : "create";

  function finish() {
    onClose();
    showToast(t(`subaccounts.${job}.done`));
  }

  return (
    <Sheet
      visible={visible}
      title={t(`subaccounts.${job}.title`)}
      gap={16}
      onClose={onClose}
    >
      <NameForm
        subaccount={subaccount}
        submitLabel={t(`subaccounts.${job}.submit`)}
        onSaved={finish}
      />
    </Sheet>
  );
};
