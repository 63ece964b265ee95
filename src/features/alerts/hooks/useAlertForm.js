import {
  alertDirection,
  attempt,
  formatUnits,
  max,
  parseUnits,
  Refusal,
  roundDownTo,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import { positiveUnits, toTyped, unitsOrNull } from "../../../helpers/amounts";
import {
  useExchange,
  useInstrument,
  useSheet,
  useSheetForm,
  useSheetOpener,
  useTicker,
} from "../../../hooks";
import { queryKeys, showToast } from "../../../services";
import { setAlert } from "../api";
import { describeAlert } from "../helpers/alertWords";
import { useAlerts } from "../queries";

const NAME = "priceAlert";

/** Gives `open({ symbol, suggested? })`, for a screen that has an `AlertSheet`. That price is put on the nearest tick. */
export const useAlertOpener = () => useSheetOpener(NAME);

function typedAtTick(price, { tickSize }) {
  const tick = parseUnits(tickSize);

  return toTyped(max(tick, roundDownTo(price + tick / 2n, tick)));
}

export function useAlertForm() {
  const { t } = useTranslation("alerts");
  const { visible, values, change, close, write } = useSheetForm(
    useSheet(NAME),
    setAlert,
    {
      name: NAME,
      invalidates: [queryKeys.alerts()],
      describe: (sent) => t("form.request", { alert: describeAlert(sent) }),
      onSuccess: () => showToast(t("form.done")),
    },
  );

  const { symbol, suggested } = values;
  const { data: instrument } = useInstrument(symbol);
  const last = useTicker(symbol, (ticker) => ticker.last);
  const limit = useExchange().limits.maxPriceAlerts;
  const isFull = useAlerts().data?.length >= limit;

  const typed =
    values.price ??
    (suggested && instrument
      ? typedAtTick(parseUnits(suggested), instrument)
      : "");
  const price = positiveUnits(typed);
  const { result: direction, refusal } = price
    ? attempt(() => alertDirection(price, unitsOrNull(last)))
    : {};

  // With its direction, the alert means what the sheet said even if the price passes it on the way.
  const alert = direction && { symbol, price: formatUnits(price), direction };
  const isReady = Boolean(alert) && !isFull;

  return {
    visible,
    close,
    write,
    instrument,
    last,
    alert,
    isReady,
    limitMessage: isFull && new Refusal("too_many_alerts", { limit }).reason,
    field: {
      value: typed,
      error: write.errorOf("price") ?? refusal?.reason,
      onChangeText: (text) => change({ price: text }),
    },

    placeFromLast(percent) {
      const moved = (parseUnits(last) * BigInt(100 + percent)) / 100n;
      change({ price: typedAtTick(moved, instrument) });
    },

    submit() {
      if (isReady) write.submit(alert);
    },
  };
}
