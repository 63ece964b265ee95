import { useTranslation } from "react-i18next";

import { useExchange } from "../../../hooks";
import { Sheet, TextField } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { useSubaccountForm } from "../hooks/useSubaccountForm";

export const SubaccountNameSheet = () => {
  const { t } = useTranslation("account");
  const { maxSubaccountNameLength: length } = useExchange().limits;
  const { job, visible, close, field, submit, write } = useSubaccountForm();

  return (
    <Sheet
      visible={visible}
      title={t(`subaccounts.${job}.title`)}
      gap={16}
      onClose={close}
    >
      <TextField
        autoFocus
        label={t("name")}
        placeholder={t("subaccounts.namePlaceholder")}
        hint={t("subaccounts.nameHint", { length })}
        autoCapitalize="sentences"
        onSubmitEditing={submit}
        {...field}
      />
      <WriteStatus write={write} ownFields={["name"]} />
      <WriteButton
        write={write}
        label={t(`subaccounts.${job}.submit`)}
        onPress={submit}
      />
    </Sheet>
  );
};
