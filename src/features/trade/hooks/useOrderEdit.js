import {
  editableFields,
  MODES,
  ORDER_TYPES,
  previewAmendment,
  stopReference,
  TIMES_IN_FORCE,
  toPlainParams,
} from "@tare/rules";
import mapValues from "lodash/mapValues";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { positiveUnits, toTyped } from "../../../helpers/amounts";
import {
  useMask,
  useOpenOrders,
  useSheetForm,
  useSheetOpener,
} from "../../../hooks";
import { CHANGED_BY_TRADING, showToast } from "../../../services";
import { editOrder } from "../api";
import { roundingNotes } from "../helpers/orderNotes";
import { describeChange, wordRefusal } from "../helpers/orderWords";
import { toRulesOrder } from "../helpers/rulesInput";
import { isWaitingStop, lateStopWarning } from "../helpers/warnings";
import { useLiveMarket } from "./useRulesMarket";
import { useTradeCode } from "./useTradeCode";
import { useTradingAccount } from "./useTradingAccount";

export const EDIT_SHEET = "editOrder";

/** An order of a kind that this release does not know cannot be previewed. */
export const isEditable = (order) =>
  order.mode in MODES &&
  order.type in ORDER_TYPES &&
  order.timeInForce in TIMES_IN_FORCE &&
  editableFields(order).length > 0;

/**
 * Gives `open(order, proposed)`, which opens the screen's `EditOrderSheet`. It starts with what is `proposed` typed in:
 * a `price` or a `triggerPrice`, as a decimal string.
 */
export function useOrderEditor() {
  const open = useSheetOpener(EDIT_SHEET);

  return useCallback(
    (order, proposed) =>
      open({
        order,
        isProposed: Boolean(proposed),
        ...mapValues(proposed, (value) => toTyped(value)),
      }),
    [open],
  );
}

/** The edit sheet's state. It follows the order, which may fill while the user types. */
export function useOrderEdit({ sheet, opened, instrument }) {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const { id, subaccountId, mode, side } = opened;
  const { data: orders = [opened] } = useOpenOrders(subaccountId);
  const current = orders.find((each) => each.id === id);
  const order = current ?? opened;
  const kind = isWaitingStop(opened) ? opened.type : "limit";

  const { visible, values, write, change, close } = useSheetForm(
    sheet,
    editOrder,
    {
      name: `editOrder:${id}`,
      invalidates: CHANGED_BY_TRADING,
      describe: describeChange,
      onSuccess: () => showToast(t("edit.done", { context: kind })),
    },
  );
  const code = useTradeCode(write, visible);
  const market = useLiveMarket(visible ? instrument : null);
  const account = useTradingAccount(instrument, mode, subaccountId);
  const funds = account.fundsFor(side);

  const names = editableFields(opened);
  const held = toRulesOrder(order);
  const textOf = (name) => values[name] ?? toTyped(order[name]);
  const changes = Object.fromEntries(
    names
      .map((name) => [name, positiveUnits(textOf(name))])
      .filter(([name, units]) => units !== held[name]),
  );
  const typed = Object.values(changes);
  const isReady = typed.length > 0 && typed.every(Boolean) && account.isLoaded;

  const preview =
    market && current && isReady && !write.isUnsettled
      ? previewAmendment(held, changes, market, funds)
      : undefined;
  const refusal = preview?.refusal;
  const accepted = refusal ? undefined : preview;
  const notes = accepted ? roundingNotes(changes, accepted, instrument) : {};

  const errorOf = (name) =>
    wordRefusal(
      [write.error, refusal].find((each) => each?.field === name),
      mask,
      "edit",
    );

  function findProblem() {
    if (!current) return t("edit.ended");
    return names.includes(refusal?.field) ? undefined : refusal?.reason;
  }

  function findWarning() {
    if (accepted?.tradesAtOnce) return t("edit.tradesAtOnce");
    if (!accepted?.triggerPrice) return undefined;

    return lateStopWarning([{ side, ...accepted }], funds.position, instrument);
  }

  function save() {
    const rounded = mapValues(changes, (_, name) => accepted[name]);
    write.submit({ id, ...toPlainParams(rounded), ...code.body });
  }

  return {
    order,
    kind,
    visible,
    write,
    code,
    close,
    save,
    fields: names.map((name, index) => ({
      name,
      value: textOf(name),
      error: errorOf(name),
      note: notes[name],
      autoFocus: index === 0 && !values.isProposed,
      onChangeText: (text) => change({ [name]: text }),
    })),
    watchedPrice: market && stopReference(market, mode),
    problem: write.isUnsettled ? undefined : findProblem(),
    warning: findWarning(),
    canSave: code.isReady && Boolean(accepted),
  };
}
