import { useTranslation } from "react-i18next";

import { useBalances } from "../../hooks";
import { Notice } from "../components";

/** Says why a form that spends from this subaccount knows no balance. */
export const UnreadBalance = ({ subaccountId }) => {
  const { t } = useTranslation();
  const { data, isError, refetch } = useBalances(subaccountId);
  if (data || !isError) return null;

  return (
    <Notice
      tone="error"
      message={t("subaccount.unread")}
      action={{ label: t("retry"), onPress: () => refetch() }}
    />
  );
};
