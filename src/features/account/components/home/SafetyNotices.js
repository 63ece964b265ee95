import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../../../helpers/formatTime";
import { useIsRooted } from "../../../../hooks";
import { Notice } from "../../../../shared/components";
import { RestrictionNotice } from "../../../../shared/status";

export const SafetyNotices = ({ me }) => {
  const { t } = useTranslation("account");
  const isRooted = useIsRooted();
  const heldUntil = me?.withdrawalsHeldUntil;

  return (
    <>
      <RestrictionNotice />
      {isRooted && (
        <Notice
          tone="warning"
          title={t("status:rooted.title")}
          message={t("home.rooted")}
        />
      )}
      {heldUntil && (
        <Notice
          icon="clock"
          message={t("home.withdrawalsHeld", {
            time: formatDateTime(heldUntil),
          })}
        />
      )}
    </>
  );
};
