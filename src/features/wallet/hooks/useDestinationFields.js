import { readAddress, readMemo, readPaymentRequest } from "@tare/rules";
import { useState } from "react";

import { toTyped } from "../../../helpers/amounts";

const NO_MEMO = { memo: "", hasNoTag: false, memoFor: null };

/** `memoFor` is the address that a memo came with, or that was said to need none. A typed memo has none. */
export const BLANK_DESTINATION = { address: "", ...NO_MEMO };

/** A good payment request is replaced by its address, so one that is still in the field is bad, and has the better reason. */
const addressProblem = (text, terms) =>
  (readPaymentRequest(text, terms).refusal ?? readAddress(text, terms).refusal)
    .reason;

/**
 * The address and memo among a form's `values`, on the network of `terms`. What the user typed stays as typed. Once
 * both are good there is a `destination`.
 */
export function useDestinationFields(values, changeValues, terms) {
  const [pasteProblem, setPasteProblem] = useState(undefined);

  const { address } = readAddress(values.address, terms);
  const isMemoForAnother =
    address && values.memoFor && values.memoFor !== address;
  const { memo: memoText, hasNoTag } = isMemoForAnother ? NO_MEMO : values;
  const { memo, refusal: memoRefusal } = readMemo(
    hasNoTag ? null : memoText,
    terms,
  );

  function change(changes) {
    setPasteProblem(undefined);
    changeValues(changes);
  }

  const fillRequest = (payment) =>
    change({
      address: payment.address,
      ...(payment.memo !== null && {
        ...NO_MEMO,
        memo: payment.memo,
        memoFor: payment.address,
      }),
      ...(payment.amount && { amount: toTyped(payment.amount) }),
    });

  function enter(text, onProblem) {
    const payment = readPaymentRequest(text, terms);

    if (readAddress(text, terms).address) change({ address: text });
    else if (payment.problem) onProblem(payment.refusal.reason);
    else fillRequest(payment);
  }

  return {
    values: { address: values.address, memo: memoText, hasNoTag },
    problems: {
      address:
        pasteProblem ??
        (values.address && !address
          ? addressProblem(values.address, terms)
          : undefined),
      memo: memoText || values.amount ? memoRefusal?.reason : undefined,
    },
    destination:
      address && !memoRefusal && !pasteProblem
        ? { network: terms.network, address: values.address, memo }
        : undefined,

    typeAddress: (text) => enter(text, () => change({ address: text })),
    paste: (text) => enter(text.trim(), setPasteProblem),
    fillRequest,
    pick: (known) =>
      change({
        address: known.address,
        memo: known.memo ?? "",
        hasNoTag: known.memo === null,
        memoFor: known.address,
      }),
    typeMemo: (text) => change({ ...NO_MEMO, memo: text }),
    sayNoTag: (isSaid) =>
      change({ memo: "", hasNoTag: isSaid, memoFor: address ?? null }),
  };
}
