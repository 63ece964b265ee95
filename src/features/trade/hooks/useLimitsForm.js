import { isLooser, toPlainParams } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { readTyped, toTyped } from "../../../helpers/amounts";
import { useConfirmation, useDraft } from "../../../hooks";
import { queryClient, queryKeys, showToast } from "../../../services";
import { saveLimits } from "../api";
import { LIMIT_NAMES } from "../helpers/limitWords";
import { toRulesLimits } from "../helpers/rulesInput";

/** Null is no limit, and undefined a text that cannot be one. */
function readLoss(text) {
  const { units, problem } = readTyped(text);

  return problem === "empty" ? null : units || undefined;
}

/** The form of a subaccount's `limits`. It starts from those that were last asked for, whether or not they apply yet. */
export function useLimitsForm(limits) {
  const { t } = useTranslation("trade");
  const { subaccountId } = limits;
  const name = `limits:${subaccountId}`;
  const inForce = toRulesLimits(limits);
  const asked = toRulesLimits(limits.pending ?? limits);

  const [draft, changeDraft, clearDraft] = useDraft(name, {
    dailyLoss: asked.dailyLoss ? toTyped(asked.dailyLoss) : "",
    maxLeverage: asked.maxLeverage,
  });

  const confirmation = useConfirmation(saveLimits, {
    name,
    invalidates: [queryKeys.limits(subaccountId), queryKeys.openOrders()],
    describe: () => t("limits.request"),
    onSuccess(saved) {
      queryClient.setQueryData(queryKeys.limits(subaccountId), saved);
      clearDraft();
      showToast(t(saved.pending ? "limits.waiting" : "limits.saved"));
    },
  });
  const { write } = confirmation;

  const wanted = { ...draft, dailyLoss: readLoss(draft.dailyLoss) };
  const changes = LIMIT_NAMES.filter(
    (limit) => wanted[limit] !== asked[limit],
  ).map((limit) => ({
    limit,
    value: wanted[limit],
    waits: isLooser(wanted[limit], inForce[limit]),
  }));

  function review() {
    const changed = Object.fromEntries(
      changes.map(({ limit, value }) => [limit, value]),
    );

    confirmation.review(
      { subaccountId, ...toPlainParams(changed) },
      { changes },
    );
  }

  return {
    draft,
    confirmation,
    write,
    review,
    canSave: changes.length > 0 && wanted.dailyLoss !== undefined,

    edit(typed) {
      write.clearError();
      changeDraft(typed);
    },

    callOff() {
      const { dailyLoss, maxLeverage } = limits;
      write.submit({ subaccountId, dailyLoss, maxLeverage });
    },
  };
}
