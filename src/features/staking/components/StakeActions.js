import { parseUnits, TOKEN } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useExchange, useSheetOpener } from "../../../hooks";
import { Button, Row } from "../../../shared/components";
import { useHolderOf } from "../../../shared/subaccounts";
import { StakeSheet } from "./StakeSheet";
import { UnstakeSheet } from "./UnstakeSheet";

export const StakeActions = ({ stake, token }) => {
  const { t } = useTranslation("staking");
  const subaccountId = useHolderOf()(TOKEN);
  const openStake = useSheetOpener("stake");
  const openUnstake = useSheetOpener("unstake");
  const mustBuy = token.hasNone && token.buy;

  const staked = parseUnits(stake.staked);
  const nextTier = useExchange().tiers.find(
    ({ minStake }) => minStake > staked,
  );
  const buyNextTier = () =>
    token.buy({ quantity: nextTier && nextTier.minStake - staked });

  return (
    <>
      <Row gap={12}>
        {staked > 0n && (
          <Button
            variant="secondary"
            size="large"
            label={t("unstake.open")}
            onPress={() => openUnstake()}
            style={styles.action}
          />
        )}
        <Button
          size="large"
          disabled={!subaccountId}
          label={t(mustBuy ? "buy" : "stake.open")}
          onPress={() =>
            mustBuy ? buyNextTier() : openStake({ subaccountId })
          }
          style={styles.action}
        />
      </Row>

      <StakeSheet stake={stake} onBuy={token.buy} />
      <UnstakeSheet stake={stake} />
    </>
  );
};

const styles = StyleSheet.create({
  action: { flex: 1 },
});
