import {
  formatUnits,
  largestWithdrawal,
  max,
  withdrawalAmountProblem,
  withdrawalShortfall,
} from "@tare/rules";

import { readTyped, toTyped } from "../../../helpers/amounts";
import { useDraft } from "../../../hooks";
import { useDestinationCheck } from "../queries";
import {
  BLANK_DESTINATION,
  useDestinationFields,
} from "./useDestinationFields";

const BLANK = { ...BLANK_DESTINATION, amount: "" };

/**
 * The form's fields with their `problems` and, once all are good, the `payment` to preview.
 * Each network has a draft of its own, so an address never carries over to another.
 */
export function useWithdrawalFields(route, onEdit) {
  const { asset, network } = route;
  const [values, changeDraft, clear] = useDraft(
    `withdraw:${asset}:${network}`,
    BLANK,
  );

  function change(changes) {
    onEdit();
    changeDraft(changes);
  }

  const { destination, ...fields } = useDestinationFields(
    values,
    change,
    route,
  );
  const { data: known, error } = useDestinationCheck(asset, destination);
  const problemOf = (field) =>
    fields.problems[field] ??
    (error?.field === field ? error.reason : undefined);

  const terms = known?.internal ? { ...route, fee: 0n } : route;
  const { units: amount } = readTyped(values.amount);
  const amountProblem =
    amount === undefined
      ? null
      : (withdrawalAmountProblem(amount, terms) ??
        withdrawalShortfall(amount, terms));

  const problems = {
    address: problemOf("address"),
    memo: problemOf("memo"),
    amount: amountProblem?.reason,
  };
  const isValid =
    destination && amount > 0n && !Object.values(problems).some(Boolean);
  const typeAmount = (text) => change({ amount: text });

  return {
    ...fields,
    amountText: values.amount,
    amount,
    fee: terms.fee,
    known,
    problems,
    payment: isValid
      ? { asset, ...destination, amount: formatUnits(amount) }
      : undefined,
    typeAmount,
    // With too little for any withdrawal, the smallest one shows what is missing.
    fillMax: () =>
      typeAmount(toTyped(max(largestWithdrawal(terms), terms.minWithdrawal))),
    clear,
  };
}
