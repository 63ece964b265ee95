import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { useConfirmation } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { markChanged, queryKeys } from "../../../services";
import { useSubaccountName } from "../../../shared/subaccounts";
import { previewWithdrawal, sendWithdrawal } from "../api";
import { CHANGED_BY_WITHDRAWING } from "../queries";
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
    invalidates: CHANGED_BY_WITHDRAWING,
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
  const { write } = confirmation;
  const preview = useMutation({ mutationFn: previewWithdrawal });
  const refusal = confirmation.refusal ?? preview.error;

  const fields = useWithdrawalFields(route, () => {
    write.clearError();
    // An answer that is still on its way is about the form as it was.
    preview.reset();
  });

  useEffect(() => {
    if (!refusal) return;

    for (const queryKey of TERMS) markChanged(queryKey);
  }, [refusal]);

  const review = () =>
    preview.mutate(
      { subaccountId, ...fields.payment },
      {
        onSuccess: (shown, payment) =>
          confirmation.review({ ...payment, maxFee: shown.fee }, shown),
      },
    );

  return { ...confirmation, fields, preview, review };
}
