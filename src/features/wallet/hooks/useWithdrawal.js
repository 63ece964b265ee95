import { useNavigation } from "@react-navigation/native";
import { formatUnits } from "@tare/rules";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { useConfirmation } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { queryClient, queryKeys } from "../../../services";
import { useSubaccountName } from "../../../shared/subaccounts";
import { sendWithdrawal } from "../api";
import { useWithdrawalFields } from "./useWithdrawalFields";

// The form checks what the server checks, so a refusal means that one of these has changed.
const TERMS = [
  queryKeys.me(),
  queryKeys.stake(),
  queryKeys.assets(),
  queryKeys.balances(),
];

export function useWithdrawal(route, subaccountId) {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const navigation = useNavigation();

  const confirmation = useConfirmation(sendWithdrawal, {
    name: "withdrawal",
    invalidates: [
      queryKeys.stake(),
      queryKeys.balances(),
      queryKeys.withdrawals(),
    ],
    describe: (sent) =>
      t("withdraw.request", {
        amount: formatAmount(sent.amount, { asset: sent.asset }),
        from: nameOf(sent.subaccountId),
        address: sent.address,
      }),
    onSuccess({ id }) {
      fields.clear();
      if (navigation.isFocused())
        navigation.replace(ROUTES.WITHDRAWAL_DETAIL, { id });
    },
  });
  const { write, refusal } = confirmation;
  const fields = useWithdrawalFields(route, write.clearError);

  useEffect(() => {
    if (!refusal) return;

    for (const queryKey of TERMS) queryClient.invalidateQueries({ queryKey });
  }, [refusal]);

  return {
    ...confirmation,
    fields,
    review: () =>
      confirmation.review({
        ...fields.request,
        subaccountId,
        maxFee: formatUnits(route.fee),
      }),
  };
}
