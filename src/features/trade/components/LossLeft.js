import { COLLATERAL } from "@tare/rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { formatBrief } from "../../../helpers/formatNumber";
import { useMask } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { Notice } from "../../../shared/components";
import { useLimits } from "../queries";

/** What is left of a subaccount's daily loss limit. It follows the marks, so the form leaves that to this part. */
export const LossLeft = memo(({ subaccountId }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const { lossLeft, lockedUntil } = useLimits(subaccountId).data ?? {};
  const left = mask(formatBrief(lossLeft, { asset: COLLATERAL }));

  return (
    <Notice
      icon="shield"
      tone={lockedUntil ? "warning" : "info"}
      message={t(lockedUntil ? "limits.locked" : "limits.leftLine", { left })}
      action={{
        label: t("limits.open"),
        onPress: () => openScreen(ROUTES.LIMITS, { subaccountId }),
      }}
    />
  );
});
