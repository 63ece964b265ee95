import { useTranslation } from "react-i18next";

import { useSubaccounts } from "../../hooks";

/** Gives a function from id to name. History outlives a deleted subaccount. */
export function useSubaccountName() {
  const { t } = useTranslation();
  const { data: subaccounts } = useSubaccounts();

  return (subaccountId) => {
    if (!subaccounts) return "";
    return (
      subaccounts.find(({ id }) => id === subaccountId)?.name ??
      t("subaccount.deleted")
    );
  };
}
