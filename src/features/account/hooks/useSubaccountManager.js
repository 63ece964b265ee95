import { useTranslation } from "react-i18next";

import { useActiveSubaccount, useSubaccounts } from "../../../hooks";
import { queryKeys, showToast } from "../../../services";
import { usePortfolio } from "../../../shared/subaccounts";
import { deleteSubaccount } from "../api";
import { useRemoval } from "./useRemoval";

export function useSubaccountManager() {
  const { t } = useTranslation("account");
  const subaccounts = useSubaccounts();
  const portfolio = usePortfolio();
  const active = useActiveSubaccount();

  const removal = useRemoval(deleteSubaccount, {
    name: "deleteSubaccount",
    invalidates: [queryKeys.subaccounts(), queryKeys.portfolio()],
    doneMessage: t("subaccounts.delete.done"),
  });

  const valueUsdOf = (subaccount) =>
    portfolio.data?.subaccounts.find(
      (part) => part.subaccountId === subaccount?.id,
    )?.totalUsd;

  function activate({ id, name }) {
    active.activate(id);
    showToast(t("subaccounts.activated", { name }));
  }

  return {
    subaccounts,
    refresh: () => Promise.all([subaccounts.refetch(), portfolio.refetch()]),
    valueUsdOf,
    activeId: active.subaccountId,
    activate,
    removal,
  };
}
