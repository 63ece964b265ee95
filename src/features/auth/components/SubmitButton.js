import { HOUR_MS, renderRefusal, SECOND_MS } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatCountdown } from "../../../helpers/formatTime";
import { useSecondsUntil } from "../../../hooks";
import { Notice } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";

const describeLock = ({ code, params, reason }, secondsLeft) =>
  renderRefusal({
    code,
    reason,
    params: { ...params, count: Math.ceil(secondsLeft / 60) },
  });

/** The main button of a `useAuthForm`, under whatever stands in its way. */
export const SubmitButton = ({ form, label, disabled, ...button }) => {
  const { t } = useTranslation("auth");
  const { write, lock } = form;
  const secondsLeft = useSecondsUntil(lock?.retryAt);
  const isLocked = secondsLeft > 0;
  // The refusal of a longer lock names the time at which it ends.
  const showsCountdown = isLocked && secondsLeft * SECOND_MS < HOUR_MS;
  const countdown = t("tryAgainIn", { time: formatCountdown(secondsLeft) });

  return (
    <>
      {!write.error?.retryAt && (
        <WriteStatus write={write} ownFields={form.fieldNames} />
      )}
      {isLocked && (
        <Notice
          tone="error"
          icon="lock"
          message={describeLock(lock, secondsLeft)}
        />
      )}
      <WriteButton
        write={write}
        label={showsCountdown ? countdown : label}
        busy={form.isBusy}
        disabled={disabled || isLocked}
        onPress={form.submit}
        {...button}
      />
    </>
  );
};
