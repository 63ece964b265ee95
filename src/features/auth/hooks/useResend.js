import { MINUTE_MS } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSecondsUntil, useWrite } from "../../../hooks";
import { serverNow, showToast } from "../../../services";

const nextChanceMs = () => serverNow() + MINUTE_MS;

/** Repeats `send(request)`, which mails a code, but not before the last one has had a minute to arrive. */
export function useResend({ send, request }) {
  const { t } = useTranslation("auth");
  const [allowedAtMs, setAllowedAtMs] = useState(nextChanceMs);

  const write = useWrite(send, {
    isPrivate: true,
    onSuccess() {
      setAllowedAtMs(nextChanceMs());
      showToast(t("code.resent"));
    },
  });

  return {
    secondsLeft: useSecondsUntil(allowedAtMs),
    resend: () => write.submit(request),
    write,
  };
}
