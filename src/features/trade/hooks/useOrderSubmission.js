import { splitSymbol } from "@tare/rules";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";
import { useMe, useWrite } from "../../../hooks";
import { CHANGED_BY_TRADING, queryClient, queryKeys } from "../../../services";
import { showToast } from "../../../shared/components";
import { useSubaccountName } from "../../../shared/subaccounts";
import { placeOrder } from "../api";
import { sideName } from "../helpers/orderWords";

const isAboutCode = ({ code }) => code.startsWith("two_factor");

/** An order's way from the form to the server. `request` is the one on the confirm sheet, or null. */
export function useOrderSubmission({ onPlaced }) {
  const { t } = useTranslation("trade");
  const { data: me } = useMe();
  const nameOf = useSubaccountName();
  const [request, review] = useState(null);

  function describe(order) {
    const { base } = splitSymbol(order.symbol);

    return t("confirm.request", {
      side: sideName(order),
      quantity: formatAmount(order.quantity, { asset: base }),
      market: marketName(order.symbol),
      subaccount: nameOf(order.subaccountId),
    });
  }

  function announce({ status, reason }) {
    const hasOwnToast = status === "filled" && me?.notifications.fills.inApp;
    if (!hasOwnToast)
      showToast(
        reason ?? t(status === "filled" ? "placed.filled" : "placed.open"),
      );
  }

  const write = useWrite(placeOrder, {
    name: "order",
    invalidates: CHANGED_BY_TRADING,
    describe,
    onSuccess(order) {
      review(null);
      onPlaced();
      announce(order);
    },
  });

  // A wrong 2FA code keeps the sheet open. Any other refusal closes it, and shows in the form.
  const refusal = write.error && !isAboutCode(write.error) ? write.error : null;
  if (refusal && request) review(null);

  useEffect(() => {
    if (refusal?.code === "market_halted")
      queryClient.invalidateQueries({ queryKey: queryKeys.instruments() });
  }, [refusal]);

  // The order may have been placed, so its sheet must not go back to offering Confirm.
  function dismiss() {
    review(null);
    write.dismiss();
  }

  return {
    write: { ...write, dismiss },
    refusal,
    request,
    review,
    close: () => review(null),
  };
}
