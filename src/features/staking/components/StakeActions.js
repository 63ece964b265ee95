import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveSubaccount, useSheetOpener } from "../../../hooks";
import { Button, Row } from "../../../shared/components";
import { StakeSheet } from "../sheets/StakeSheet";
import { UnstakeSheet } from "../sheets/UnstakeSheet";

export const StakeActions = ({ stake, token }) => {
  const { t } = useTranslation("staking");
  const { subaccountId } = useActiveSubaccount();
  const openStake = useSheetOpener("stake");
  const openUnstake = useSheetOpener("unstake");

  return (
    <>
      <Row gap={12}>
        {parseUnits(stake.staked) > 0n && (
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
          label={t(token.hasNone ? "buy" : "stake.open")}
          onPress={
            token.hasNone ? token.buy : () => openStake({ subaccountId })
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
