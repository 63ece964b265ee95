import { max, parseUnits, tierFor, UNSTAKE_COOLDOWN_MS } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../../helpers/formatTime";
import { serverNow } from "../../../services";
import { Notice, Text, ValueRow } from "../../../shared/components";
import { sendUnstake } from "../api";
import { TierPreview } from "../components/TierPreview";
import { tierName } from "../helpers/tiers";
import { useStakeForm } from "../hooks/useStakeForm";
import { StakeFormSheet } from "./StakeFormSheet";

export const UnstakeSheet = ({ visible, stake, onClose }) => {
  const { t } = useTranslation("staking", { keyPrefix: "unstake" });
  const staked = parseUnits(stake.staked);
  const form = useStakeForm({
    action: "unstake",
    send: sendUnstake,
    limit: staked,
    onDone: onClose,
  });

  const stakedAfter = max(staked - form.amount, 0n);
  const after = tierFor(stakedAfter);
  const drops = after.level < stake.tier;
  const tier = tierName(after);

  return (
    <StakeFormSheet
      visible={visible}
      title={t("title")}
      submitLabel={t(drops ? "submitAndDrop" : "submit", { tier })}
      form={form}
      onClose={onClose}
    >
      {drops && (
        <Notice
          tone="warning"
          title={t("drop", { tier })}
          message={t(after.level === 0 ? "feesReturn" : "benefitsShrink")}
        />
      )}
      <TierPreview stake={stake} stakedAfter={stakedAfter}>
        <ValueRow
          label={t("returns")}
          value={formatDateTime(serverNow() + UNSTAKE_COOLDOWN_MS)}
        />
      </TierPreview>
      <Text variant="caption" color="muted">
        {t("terms")}
      </Text>
    </StakeFormSheet>
  );
};
