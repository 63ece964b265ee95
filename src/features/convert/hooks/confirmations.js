import { parseUnits, Refusal } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { sumOf } from "../../../helpers/amounts";
import { formatAmount, formatBrief } from "../../../helpers/formatNumber";
import { unlessGone } from "../../../helpers/unlessGone";
import { useConfirmation, useMask } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { queryKeys, showToast } from "../../../services";
import { useSubaccountName } from "../../../shared/subaccounts";
import {
  changeRecurringBuy,
  deleteRecurringBuy,
  sendConversion,
  sendConversions,
  startRecurringBuy,
} from "../api";
import { describeBuy, inUsdt } from "../helpers/words";
import { CHANGED_BY_CONVERTING } from "../queries";

export function useConversion(onDone) {
  const { t } = useTranslation("convert");
  const nameOf = useSubaccountName();
  const mask = useMask();

  return useConfirmation(sendConversion, {
    name: "conversion",
    invalidates: CHANGED_BY_CONVERTING,
    describe: ({ amount, from, to, subaccountId }) =>
      t("request", {
        amount: formatAmount(amount, { asset: from }),
        to,
        subaccount: nameOf(subaccountId),
      }),
    onSuccess({ spent, from, received, to }) {
      onDone();
      showToast(
        t("done", {
          spent: mask(formatBrief(spent, { asset: from })),
          received: mask(formatBrief(received, { asset: to })),
        }),
      );
    },
  });
}

export function useSweep() {
  const { t } = useTranslation("convert");
  const nameOf = useSubaccountName();
  const mask = useMask();

  function announce({ items }) {
    const made = items.flatMap(({ conversion }) => conversion ?? []);
    const refused = items.flatMap(({ error }) => error ?? []);
    const total = sumOf(made.map(({ received }) => parseUnits(received)));

    const sentences = [
      made.length > 0 &&
        t("small.done", { count: made.length, amount: mask(inUsdt(total)) }),
      refused.length > 0 &&
        t("small.refused", {
          count: refused.length,
          reason: Refusal.from(refused[0]).reason,
        }),
    ];
    showToast(sentences.filter(Boolean).join(" "));
  }

  return useConfirmation(sendConversions, {
    name: "smallBalances",
    invalidates: CHANGED_BY_CONVERTING,
    describe: ({ subaccountId }) =>
      t("small.request", { subaccount: nameOf(subaccountId) }),
    onSuccess: announce,
  });
}

export const useNewRecurringBuy = (onDone) =>
  useConfirmation(startRecurringBuy, {
    name: "recurringBuy",
    invalidates: [queryKeys.recurringBuys()],
    describe: describeBuy,
    onSuccess() {
      onDone();
      openScreen(ROUTES.RECURRING_BUYS);
    },
  });

export const useResumption = () =>
  useConfirmation(changeRecurringBuy, {
    name: "resumeBuy",
    invalidates: [queryKeys.recurringBuys()],
  });

export const useDeletion = () =>
  useConfirmation(unlessGone(deleteRecurringBuy), {
    name: "deleteBuy",
    invalidates: [queryKeys.recurringBuys()],
  });
