import { useTranslation } from "react-i18next";

import { useEverySubaccount, useSubaccounts } from "../../hooks";

/** Gives a function from id to name. History outlives a deleted subaccount. */
export function useSubaccountName() {
  const { t } = useTranslation();
  const { data: live } = useSubaccounts();
  const { data: every = [] } = useEverySubaccount();

  return (subaccountId) => {
    const nameIn = (list) => list.find(({ id }) => id === subaccountId)?.name;

    if (!live) return "";
    if (nameIn(live)) return nameIn(live);

    const name = nameIn(every);
    return t(name ? "subaccount.deletedNamed" : "subaccount.deleted", { name });
  };
}
