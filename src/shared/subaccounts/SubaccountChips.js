import { useTranslation } from "react-i18next";

import { useSubaccounts } from "../../hooks";
import { Chips } from "../components";

export const ALL_SUBACCOUNTS = "all";

/** A chip for each subaccount, after "All" if `withAll`. Nothing for someone who has only Main. */
export const SubaccountChips = ({ withAll, ...chips }) => {
  const { t } = useTranslation();
  const { data: subaccounts = [] } = useSubaccounts();

  if (subaccounts.length < 2) return null;

  const all = { value: ALL_SUBACCOUNTS, label: t("subaccount.all") };
  const each = subaccounts.map(({ id, name }) => ({ value: id, label: name }));

  return <Chips options={withAll ? [all, ...each] : each} {...chips} />;
};
