import { max, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../../helpers/formatTime";
import { useExchange, useSheet } from "../../../hooks";
import { serverNow } from "../../../services";
import { Notice, Text } from "../../../shared/components";
import { sendUnstake } from "../api";
import { TierPreview } from "./TierPreview";
import { tierName } from "../helpers/tiers";
import { useStakeForm } from "../hooks/useStakeForm";
import { StakeFormSheet } from "./StakeFormSheet";

export const UnstakeSheet = ({ stake }) => {
  const { t } = useTranslation("staking", { keyPrefix: "unstake" });
  const staked = parseUnits(stake.staked);
  const { limits, tierFor } = useExchange();
  const form = useStakeForm(useSheet("unstake", { amount: "" }), {
    action: "unstake",
    send: sendUnstake,
    limit: staked,
  });

  const stakedAfter = max(staked - form.amount, 0n);
  const after = tierFor(stakedAfter);
  const drops = after.level < stake.tier;
  const tier = tierName(after);

  return (
    <StakeFormSheet
      title={t("title")}
      submitLabel={t(drops ? "submitAndDrop" : "submit", { tier })}
      terms={t("terms", {
        time: formatDateTime(serverNow() + limits.unstakeCooldownMs),
      })}
      form={form}
    >
      {drops && (
        <Notice
          tone="warning"
          title={t("drop", { tier })}
          message={t(after.level === 0 ? "feesReturn" : "benefitsShrink")}
        />
      )}
      <TierPreview stake={stake} stakedAfter={stakedAfter} />
      <Text variant="caption" color="muted">
        {t("meanwhile")}
      </Text>
    </StakeFormSheet>
  );
};
