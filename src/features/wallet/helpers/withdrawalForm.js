import {
  formatUnits,
  max,
  parseUnits,
  readAddress,
  readAmount,
  readMemo,
  readPaymentRequest,
  roundDownTo,
  shortfall,
} from "@tare/rules";
import i18next from "i18next";

import { stepOf } from "../../../helpers/amounts";
import { formatAmount } from "../../../helpers/formatNumber";

// `route` is `{ asset, tokens, fee, available }` with the network's own terms from the list of assets.

/** The fee is charged on top, and a network cannot send finer than its decimals. */
export const largestWithdrawal = (route) =>
  roundDownTo(max(route.available - route.fee, 0n), stepOf(route.decimals));

export const carriesMemo = (route) => !readMemo("1", route).problem;

function amountProblem(amount, route) {
  const { asset, minWithdrawal, decimals, fee, available } = route;

  if (amount < parseUnits(minWithdrawal)) {
    return i18next.t("wallet:withdraw.belowMinimum", {
      amount: formatAmount(minWithdrawal, { asset }),
    });
  }
  if (amount % stepOf(decimals) !== 0n) {
    return i18next.t("wallet:withdraw.tooPrecise", { asset, decimals });
  }
  return shortfall(amount + fee, available, asset)?.reason;
}

/** A good payment request is replaced by its address, so one that is still in the field is bad, and has the better reason. */
const addressProblem = (text, route) =>
  (readPaymentRequest(text, route).refusal ?? readAddress(text, route).refusal)
    ?.reason;

/** The `problems` of the fields that are filled in and, once all are good, the `request` to send. */
export function readWithdrawal(values, route) {
  const { address } = readAddress(values.address, route);
  const { memo, refusal: memoProblem } = readMemo(
    values.hasNoTag ? null : values.memo,
    route,
  );
  const { units: amount } = readAmount(values.amount);

  const problems = {
    address: values.address && addressProblem(values.address, route),
    memo: (values.memo || values.amount) && memoProblem?.reason,
    amount: amount ? amountProblem(amount, route) : undefined,
  };
  if (!address || memoProblem || !amount || problems.amount)
    return { problems };

  const { asset, network } = route;
  return {
    problems,
    request: { asset, network, address, memo, amount: formatUnits(amount) },
  };
}
