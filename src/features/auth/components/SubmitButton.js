import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../../hooks";
import { Button, Notice } from "../../../shared/components";
import { formatCountdown } from "../formatCountdown";

/** A form's main button, under whatever stands in its way. */
export const SubmitButton = ({ form, label, lockSecondsLeft = 0 }) => {
  const { t } = useTranslation("auth");
  const isOnline = useIsOnline();
  const isLocked = lockSecondsLeft > 0;

  return (
    <>
      {!isOnline && (
        <Notice tone="warning" message={t("status:write.offline")} />
      )}
      {isOnline && form.error && (
        <Notice tone="error" message={form.error.message} />
      )}
      {isLocked && (
        <Notice
          tone="warning"
          message={t("locked", { time: formatCountdown(lockSecondsLeft) })}
        />
      )}
      <Button
        label={label}
        busy={form.isSending}
        disabled={isLocked || !isOnline}
        onPress={form.submit}
      />
    </>
  );
};
