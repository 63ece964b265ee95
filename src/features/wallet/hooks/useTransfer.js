import { formatUnits, readAmount, shortfall } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { useDraft, useWrite } from "../../../hooks";
import { queryKeys } from "../../../services";
import { showToast } from "../../../shared/components";
import { useAvailable, useSubaccountName } from "../../../shared/subaccounts";
import { sendTransfer } from "../api";
import { useWalletParams } from "./useWalletParams";

/** Picks two different subaccounts. If the same one is wanted for both ends, it becomes the destination. */
function settleEnds(subaccounts, { subaccountId, toSubaccountId }) {
  const pick = (wantedId, takenId) => {
    const free = subaccounts.filter(({ id }) => id !== takenId);
    return free.find(({ id }) => id === wantedId) ?? free[0];
  };

  const from = pick(subaccountId, toSubaccountId);
  return { from, to: pick(toSubaccountId, from.id) };
}

export function useTransfer(subaccounts) {
  const { t } = useTranslation("wallet");
  const nameOf = useSubaccountName();
  const { asset, choose, ...wanted } = useWalletParams();
  const { from, to } = settleEnds(subaccounts, wanted);

  const available = useAvailable(from.id, asset);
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

  const { units: amount } = readAmount(values.amount);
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
    isValid: isKnown && !problem,
    setAmount,
    fillMax: () => setAmount(formatUnits(available ?? 0n)),
    setAsset: (next) => setChoices({ asset: next }),
    setFrom: (id) => setEnds(id, id === to.id ? from.id : to.id),
    setTo: (id) => setEnds(id === from.id ? to.id : from.id, id),
    swap: () => setEnds(to.id, from.id),
    submit: () =>
      write.submit({
        fromSubaccountId: from.id,
        toSubaccountId: to.id,
        asset,
        amount: formatUnits(amount),
      }),
  };
}
