import { useTranslation } from "react-i18next";

import { formatCountdown } from "../../../helpers/formatTime";
import { useIsOnline } from "../../../hooks";
import { Button, Notice } from "../../../shared/components";
import { OfflineNotice } from "../../../shared/status";

/** A form's main button, under whatever stands in its way. */
export const SubmitButton = ({
  form,
  label,
  lockSecondsLeft = 0,
  ...button
}) => {
  const { t } = useTranslation("auth");
  const isOnline = useIsOnline();
  const isLocked = lockSecondsLeft > 0;
  const countdown = t("tryAgainIn", { time: formatCountdown(lockSecondsLeft) });

  return (
    <>
      {isOnline ? (
        <Notice tone="error" message={form.error?.message} />
      ) : (
        <OfflineNotice />
      )}
      {isLocked && <Notice tone="error" icon="lock" message={t("locked")} />}
      <Button
        label={isLocked ? countdown : label}
        busy={form.isSending}
        disabled={isLocked || !isOnline}
        onPress={form.submit}
        {...button}
      />
    </>
  );
};
