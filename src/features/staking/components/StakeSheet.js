import { DAY_MS, parseUnits, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import { useExchange, useMask, useSheet } from "../../../hooks";
import { Button, Notice, Row } from "../../../shared/components";
import {
  StopWarning,
  SubaccountField,
  UnreadBalance,
  useAvailable,
  useLiveSubaccount,
} from "../../../shared/subaccounts";
import { sendStake } from "../api";
import { TierPreview } from "./TierPreview";
import { tierName } from "../helpers/tiers";
import { useStakeForm } from "../hooks/useStakeForm";
import { StakeFormSheet } from "./StakeFormSheet";

/** One tap fills in exactly what a higher tier still needs. */
const TierTargets = ({ staked, onPick }) => {
  const { t } = useTranslation("staking");
  const targets = useExchange().tiers.filter(
    ({ minStake }) => minStake > staked,
  );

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

export const StakeSheet = ({ stake, onBuy }) => {
  const { t } = useTranslation("staking");
  const mask = useMask();
  const { limits } = useExchange();
  const sheet = useSheet("stake", { amount: "" });
  const subaccountId = useLiveSubaccount(sheet.values.subaccountId)?.id;

  const limit = useAvailable(subaccountId, TOKEN);
  const form = useStakeForm(sheet, { action: "stake", send: sendStake, limit });
  const staked = parseUnits(stake.staked);

  function buy() {
    form.close();
    onBuy({ subaccountId, quantity: form.amount - limit });
  }

  return (
    <StakeFormSheet
      title={t("stake.title")}
      submitLabel={t("stake.submit")}
      terms={t("stake.terms", { days: limits.unstakeCooldownMs / DAY_MS })}
      form={form}
      source={
        <SubaccountField
          label={t("stake.from")}
          value={subaccountId}
          asset={TOKEN}
          onChange={(id) => form.change({ subaccountId: id })}
        />
      }
    >
      <UnreadBalance subaccountId={subaccountId} />
      {form.field.error && (
        <Notice
          tone="gold"
          icon="shopping-cart"
          message={t("stake.missing", {
            amount: mask(formatAmount(form.amount - limit, { asset: TOKEN })),
          })}
          action={onBuy && { label: t("buy"), onPress: buy }}
        />
      )}
      <StopWarning
        subaccountId={subaccountId}
        asset={TOKEN}
        amount={form.amount}
      />
      <TierTargets staked={staked} onPick={form.fill} />
      <TierPreview stake={stake} stakedAfter={staked + form.amount} />
    </StakeFormSheet>
  );
};

const styles = StyleSheet.create({
  targets: { flexWrap: "wrap", rowGap: 0, marginVertical: -4 },
  target: { flexGrow: 1 },
});
