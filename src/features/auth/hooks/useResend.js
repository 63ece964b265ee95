import { useMutation } from "@tanstack/react-query";
import { MINUTE_MS } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSecondsUntil } from "../../../hooks";
import { serverNow } from "../../../services";
import { showToast } from "../../../shared/components";

const nextChanceMs = () => serverNow() + MINUTE_MS;

/** Mails another code, but not before the last one has had a minute to arrive. */
export function useResend(mailCode) {
  const { t } = useTranslation("auth");
  const [allowedAtMs, setAllowedAtMs] = useState(nextChanceMs);

  const { mutate, isPending } = useMutation({
    mutationFn: mailCode,
    onSuccess() {
      setAllowedAtMs(nextChanceMs());
      showToast(t("code.resent"));
    },
    onError: (error) => showToast(error.message),
  });

  return {
    secondsLeft: useSecondsUntil(allowedAtMs),
    resend() {
      if (!isPending) mutate();
    },
  };
}
