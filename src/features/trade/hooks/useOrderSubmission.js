import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe, useWrite } from "../../../hooks";
import { queryClient, queryKeys } from "../../../services";
import { showToast } from "../../../shared/components";
import { placeOrder } from "../api";

const isAboutCode = ({ code }) => code.startsWith("two_factor");

/** An order's way from the form to the server. `request` is the one on the confirm sheet, or null. */
export function useOrderSubmission({ onPlaced }) {
  const { t } = useTranslation("trade");
  const { data: me } = useMe();
  const [request, review] = useState(null);

  function announce({ status, reason }) {
    const hasOwnToast = status === "filled" && me?.notifications.fills.inApp;
    if (!hasOwnToast)
      showToast(
        reason ?? t(status === "filled" ? "placed.filled" : "placed.open"),
      );
  }

  const write = useWrite(placeOrder, {
    name: "order",
    // The socket brings the same news, but it may be down.
    invalidates: [
      queryKeys.openOrders(),
      queryKeys.openPositions(),
      queryKeys.balances(),
    ],
    onSuccess(order) {
      review(null);
      onPlaced();
      announce(order);
    },
  });

  // A code is put right on the sheet. Anything else is put right in the form, so its reason shows there.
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
