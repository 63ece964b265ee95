import { COLLATERAL } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatBrief } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { Notice } from "../../../shared/components";
import { useLimits } from "../queries";

const LimitNotice = ({ subaccountId, ...notice }) => {
  const { t } = useTranslation("trade");

  return (
    <Notice
      icon="shield"
      action={{
        label: t("limits.open"),
        onPress: () => openScreen(ROUTES.LIMITS, { subaccountId }),
      }}
      {...notice}
    />
  );
};

/** What is left of a subaccount's daily loss limit. It follows the marks, so the form leaves that to this part. */
export const LossLeft = memo(({ subaccountId }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const { lossLeft, lockedUntil } = useLimits(subaccountId).data ?? {};
  if (lockedUntil) return null;

  const left = mask(formatBrief(lossLeft, { asset: COLLATERAL }));
  return (
    <LimitNotice
      subaccountId={subaccountId}
      message={t("limits.leftLine", { left })}
    />
  );
});

/** Draws nothing until the limit is reached. */
export const LossLimitReached = memo(({ subaccountId }) => {
  const { t } = useTranslation("trade");
  if (!useLimits(subaccountId).data?.lockedUntil) return null;

  return (
    <LimitNotice
      subaccountId={subaccountId}
      tone="warning"
      message={t("limits.locked")}
    />
  );
});
