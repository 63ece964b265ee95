import { splitSymbol } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";
import { useConfirmation, useMe } from "../../../hooks";
import { CHANGED_BY_TRADING, showToast } from "../../../services";
import { useSubaccountName } from "../../../shared/subaccounts";
import { placeOrder } from "../api";
import { bodyOf } from "../helpers/draft";
import { endReason, sideName, withPriceLimit } from "../helpers/orderWords";

/** An order's way from the form, through its review, to the server. */
export function useOrderSubmission({ onPlaced }) {
  const { t } = useTranslation("trade");
  const { data: me } = useMe();
  const nameOf = useSubaccountName();

  function describe(order) {
    const { base } = splitSymbol(order.symbol);

    const words = t("confirm.request", {
      side: sideName(order),
      quantity: formatAmount(order.quantity, { asset: base }),
      market: marketName(order.symbol),
      subaccount: nameOf(order.subaccountId),
    });
    return withPriceLimit(words, order);
  }

  function announce(order) {
    const { status } = order;
    const hasOwnToast = status === "filled" && me?.notifications.fills.inApp;
    if (!hasOwnToast)
      showToast(
        endReason(order) ??
          t(status === "filled" ? "placed.filled" : "placed.open"),
      );
  }

  const confirmation = useConfirmation(placeOrder, {
    name: "order",
    invalidates: CHANGED_BY_TRADING,
    describe,
    onSuccess(order) {
      onPlaced();
      announce(order);
    },
  });

  function review(shown) {
    const { request, preview, instrument } = shown;
    const body = {
      symbol: instrument.symbol,
      ...bodyOf(request, preview),
    };

    confirmation.review(body, shown);
  }

  return { ...confirmation, review };
}
