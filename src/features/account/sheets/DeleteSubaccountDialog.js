import { useTranslation } from "react-i18next";

import { Dialog } from "../../../shared/components";
import { RemovalDialog } from "./RemovalDialog";

export const DeleteSubaccountDialog = ({ removal }) => {
  const { t } = useTranslation("account");
  const { error } = removal.write;

  if (error?.code === "subaccount_not_empty") {
    return (
      <Dialog
        visible
        title={t("subaccounts.delete.notEmpty")}
        message={t("subaccounts.delete.emptyFirst", { reason: error.reason })}
        onClose={removal.cancel}
      />
    );
  }

  return (
    <RemovalDialog
      removal={removal}
      title={t("subaccounts.delete.title")}
      message={t("subaccounts.delete.message", { name: removal.item?.name })}
      confirmLabel={t("delete")}
    />
  );
};
