import { useEffect, useEffectEvent } from "react";

import { CODE_FIELD } from "../services";
import { REVIEW_PREFIX } from "../store";
import { useSheet, useSheetForm } from "./useSheet";

const isAboutCode = ({ code, field }) =>
  field === CODE_FIELD || code.startsWith("two_factor");

/**
 * A `useWrite` that the user looks over first. `review(request, shown)` freezes the request and the figures beside
 * it, and `confirm(secrets)` sends exactly that, whatever has become of the form, the price or the balance since.
 *
 * A wrong 2FA code keeps the sheet open. Any other `refusal` closes it, and is for the form to show.
 */
export function useConfirmation(send, options) {
  const sheet = useSheet(REVIEW_PREFIX + options.name);
  const { request, shown } = sheet.values;
  const { write } = useSheetForm(sheet, send, options);

  const refusal = write.error && !isAboutCode(write.error) ? write.error : null;
  const close = useEffectEvent(sheet.close);

  useEffect(() => {
    if (refusal) close();
  }, [refusal]);

  return {
    write,
    refusal,
    request,
    shown,
    visible: sheet.visible,
    close: sheet.close,
    confirm: (secrets) => write.submit({ ...request, ...secrets }),

    review(nextRequest, nextShown) {
      if (write.isUnsettled) return;

      write.clearError();
      sheet.open({ request: nextRequest, shown: nextShown });
    },
  };
}
