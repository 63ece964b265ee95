import { formatUnits, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { readTyped, toTyped } from "../../../helpers/amounts";
import { formatAmount, formatBrief } from "../../../helpers/formatNumber";
import { useMask, useSheetForm } from "../../../hooks";
import { queryClient, queryKeys, showToast } from "../../../services";
import { useSubaccountName } from "../../../shared/subaccounts";

/** The form of an `action`, "stake" or "unstake", of at most `limit` units. */
export function useStakeForm(sheet, { action, send, limit }) {
  const { t } = useTranslation("staking", { keyPrefix: action });
  const mask = useMask();
  const nameOf = useSubaccountName();

  const { values, write, change, close } = useSheetForm(sheet, send, {
    name: action,
    invalidates: [queryKeys.balances(), queryKeys.portfolio()],
    describe: (sent) =>
      t("request", {
        amount: formatAmount(sent.amount, { asset: TOKEN }),
        from: nameOf(sent.subaccountId),
      }),
    onSuccess(stake, sent) {
      queryClient.setQueryData(queryKeys.stake(), stake);
      showToast(
        t("done", { amount: formatAmount(sent.amount, { asset: TOKEN }) }),
      );
    },
  });

  const { units: typed = 0n } = readTyped(values.amount);
  const isTooMuch = typed > limit;
  const limitText = mask(formatBrief(limit, { asset: TOKEN }));

  const setText = (amount) => change({ amount });
  const fill = (units) => setText(toTyped(units));

  return {
    visible: sheet.visible,
    change,
    close,
    // While a request is unsettled the stake may already hold its amount, which must not count twice.
    amount: write.isUnsettled ? 0n : typed,
    field: {
      value: values.amount,
      hint: t("limit", { amount: limitText }),
      error:
        isTooMuch && !write.isUnsettled
          ? t("tooMuch", { amount: limitText })
          : undefined,
      onChangeText: setText,
      isMaxKnown: limit !== undefined,
      onMax: () => fill(limit),
    },
    fill,
    write,
    isValid: typed > 0n && typed <= limit,
    submit: () =>
      write.submit({
        amount: formatUnits(typed),
        subaccountId: values.subaccountId,
      }),
  };
}
