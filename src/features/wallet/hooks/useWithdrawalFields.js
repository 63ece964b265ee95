import { formatUnits, readPaymentRequest } from "@tare/rules";
import { useState } from "react";

import { useDraft } from "../../../hooks";
import { largestWithdrawal, readWithdrawal } from "../helpers/withdrawalForm";

const BLANK = { address: "", memo: "", hasNoTag: false, amount: "" };

/** Each network has a draft of its own, so an address never carries over to another. */
export function useWithdrawalFields(route, onEdit) {
  const [values, changeDraft, clear] = useDraft(
    `withdraw:${route.asset}:${route.network}`,
    BLANK,
  );
  const [pasteProblem, setPasteProblem] = useState(undefined);

  function change(changes) {
    setPasteProblem(undefined);
    onEdit();
    changeDraft(changes);
  }

  function fill({ address, memo, amount, hasNoTag = false }) {
    // A new address replaces the old one's tag. A tag that was typed before any address stays.
    const keepsMemo = memo === null && values.address === "" && !hasNoTag;

    change({
      address,
      ...(!keepsMemo && { memo: memo ?? "", hasNoTag }),
      ...(amount && { amount: formatUnits(amount) }),
    });
  }

  function paste(text) {
    const payment = readPaymentRequest(text, route);

    if (payment.problem) setPasteProblem(payment.refusal.reason);
    else fill(payment);
  }

  function typeAddress(text) {
    const payment = readPaymentRequest(text, route);

    if (payment.problem) change({ address: text });
    else fill(payment);
  }

  const { problems, request } = readWithdrawal(values, route);

  return {
    values,
    problems: { ...problems, address: pasteProblem ?? problems.address },
    request: pasteProblem ? undefined : request,
    change,
    fill,
    paste,
    typeAddress,
    fillMax: () => change({ amount: formatUnits(largestWithdrawal(route)) }),
    clear,
  };
}
