import { formatUnits, shortfall } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { readTyped, toTyped } from "../../../helpers/amounts";
import { formatAmount } from "../../../helpers/formatNumber";
import { useActiveSubaccount, useDraft, useWrite } from "../../../hooks";
import { queryKeys, showToast } from "../../../services";
import { useAvailable, useSubaccountName } from "../../../shared/subaccounts";
import { sendTransfer } from "../api";
import { useSubaccountParam, useWalletParams } from "./useWalletParams";

/** Either end is undefined once its subaccount has been deleted. */
function useEnds(subaccounts) {
  const { subaccountId, toSubaccountId } = useWalletParams();
  const { subaccount: active } = useActiveSubaccount();
  const otherThan = (takenId) =>
    [active, ...subaccounts].find(({ id }) => id !== takenId)?.id;

  const fromId = subaccountId ?? otherThan(toSubaccountId);
  return {
    from: useSubaccountParam("subaccountId", fromId),
    to: useSubaccountParam("toSubaccountId", otherThan(fromId)),
  };
}

export function useTransfer(subaccounts) {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const {
    asset,
    subaccountId: fromId,
    toSubaccountId: toId,
    choose,
  } = useWalletParams();
  const { from, to } = useEnds(subaccounts);

  const available = useAvailable(from?.id, asset);
  const [values, change, clear] = useDraft(`transfer:${asset}`, { amount: "" });

  const write = useWrite(sendTransfer, {
    name: "transfer",
    invalidates: [
      queryKeys.balances(),
      queryKeys.transfers(),
      queryKeys.portfolio(),
    ],
    describe: (sent) =>
      t("transfer.request", {
        amount: formatAmount(sent.amount, { asset: sent.asset }),
        from: nameOf(sent.fromSubaccountId),
        to: nameOf(sent.toSubaccountId),
      }),
    onSuccess(transfer) {
      clear();
      showToast(
        t("transfer.done", {
          amount: formatAmount(transfer.amount, { asset: transfer.asset }),
          name: nameOf(transfer.toSubaccountId),
        }),
      );
    },
  });

  const { units: amount } = readTyped(values.amount);
  const isKnown = amount > 0n && available !== undefined;
  const problem = isKnown
    ? shortfall(amount, available, asset)?.reason
    : undefined;

  function setAmount(text) {
    write.clearError();
    change({ amount: text });
  }

  function setChoices(choices) {
    write.clearError();
    choose(choices);
  }

  const setEnds = (subaccountId, toSubaccountId) =>
    setChoices({ subaccountId, toSubaccountId });

  return {
    asset,
    from,
    to,
    available,
    amount: values.amount,
    // The socket may lower the balance before the transfer's own answer arrives.
    problem: write.isUnsettled ? undefined : problem,
    write,
    isValid: isKnown && !problem && Boolean(to),
    setAmount,
    fillMax: () => setAmount(toTyped(available)),
    setAsset: (next) => setChoices({ asset: next }),
    setFrom: (id) => setEnds(id, id === toId ? fromId : toId),
    setTo: (id) => setEnds(id === fromId ? toId : fromId, id),
    swap: () => setEnds(toId, fromId),
    submit: () =>
      write.submit({
        fromSubaccountId: from.id,
        toSubaccountId: to.id,
        asset,
        amount: formatUnits(amount),
      }),
  };
}
