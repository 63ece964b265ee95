import { useNavigation } from "@react-navigation/native";
import { formatUnits } from "@tare/rules";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { useWrite } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { CODE_FIELD, queryClient, queryKeys } from "../../../services";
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

  // What the user is shown is what is sent, whatever happens to the fee or the balance meanwhile.
  const [reviewed, setReviewed] = useState(null);

  const write = useWrite(sendWithdrawal, {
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
      setReviewed(null);
      if (navigation.isFocused())
        navigation.replace(ROUTES.WITHDRAWAL_DETAIL, { id });
    },
  });
  const fields = useWithdrawalFields(route, write.clearError);

  useEffect(() => {
    if (!write.error || write.error.field === CODE_FIELD) return;

    setReviewed(null);
    for (const queryKey of TERMS) queryClient.invalidateQueries({ queryKey });
  }, [write.error]);

  function review() {
    write.clearError();
    setReviewed({
      ...fields.request,
      subaccountId,
      maxFee: formatUnits(route.fee),
    });
  }

  return {
    fields,
    write,
    reviewed,
    review,
    closeReview: () => setReviewed(null),
    submit: (twoFactorCode) => write.submit({ ...reviewed, twoFactorCode }),
  };
}
