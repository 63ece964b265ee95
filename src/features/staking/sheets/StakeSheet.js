import {
  DAY_MS,
  parseUnits,
  TIERS,
  TOKEN,
  UNSTAKE_COOLDOWN_MS,
} from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveSubaccount } from "../../../hooks";
import { Button, Notice, Row, Text } from "../../../shared/components";
import { SubaccountField, useAvailable } from "../../../shared/subaccounts";
import { sendStake } from "../api";
import { TierPreview } from "../components/TierPreview";
import { tierName } from "../helpers/tiers";
import { useStakeForm } from "../hooks/useStakeForm";
import { StakeFormSheet } from "./StakeFormSheet";

/** One tap fills in exactly what a higher tier still needs. */
const TierTargets = ({ staked, onPick }) => {
  const { t } = useTranslation("staking");
  const targets = TIERS.filter(({ minStake }) => minStake > staked);

  if (targets.length === 0) return null;

  return (
    <Row style={styles.targets}>
      {targets.map((tier) => (
        <Button
          key={tier.level}
          variant="soft"
          size="small"
          label={t("stake.reach", { tier: tierName(tier) })}
          onPress={() => onPick(tier.minStake - staked)}
          style={styles.target}
        />
      ))}
    </Row>
  );
};

export const StakeSheet = ({ visible, stake, onBuy, onClose }) => {
  const { t } = useTranslation("staking");
  const active = useActiveSubaccount();
  const [subaccountId = active.subaccountId, setSubaccountId] =
    useState(undefined);

  const limit = useAvailable(subaccountId, TOKEN);
  const form = useStakeForm({
    action: "stake",
    send: sendStake,
    limit,
    subaccountId,
    onDone: onClose,
  });
  const staked = parseUnits(stake.staked);

  function buy() {
    onClose();
    onBuy();
  }

  return (
    <StakeFormSheet
      visible={visible}
      title={t("stake.title")}
      submitLabel={t("stake.submit")}
      form={form}
      source={
        <SubaccountField
          label={t("stake.from")}
          value={subaccountId}
          asset={TOKEN}
          onChange={setSubaccountId}
        />
      }
      onClose={onClose}
    >
      {form.field.error && (
        <Notice
          tone="gold"
          icon="shopping-cart"
          message={t("stake.buyMore")}
          action={{ label: t("buy"), onPress: buy }}
        />
      )}
      <TierTargets staked={staked} onPick={form.fill} />
      <TierPreview stake={stake} stakedAfter={staked + form.amount} />
      <Text variant="caption" color="muted">
        {t("stake.terms", { days: UNSTAKE_COOLDOWN_MS / DAY_MS })}
      </Text>
    </StakeFormSheet>
  );
};

const styles = StyleSheet.create({
  targets: { flexWrap: "wrap", rowGap: 0, marginVertical: -4 },
  target: { flexGrow: 1 },
});
