import { parseUnits } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Row } from "../../../shared/components";
import { StakeSheet } from "../sheets/StakeSheet";
import { UnstakeSheet } from "../sheets/UnstakeSheet";

export const StakeActions = ({ stake, token }) => {
  const { t } = useTranslation("staking");
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);

  return (
    <>
      <Row gap={12}>
        {parseUnits(stake.staked) > 0n && (
          <Button
            variant="secondary"
            size="large"
            label={t("unstake.open")}
            onPress={() => setOpenSheet("unstake")}
            style={styles.action}
          />
        )}
        <Button
          size="large"
          label={t(token.hasNone ? "buy" : "stake.open")}
          onPress={token.hasNone ? token.buy : () => setOpenSheet("stake")}
          style={styles.action}
        />
      </Row>

      <StakeSheet
        visible={openSheet === "stake"}
        stake={stake}
        onBuy={token.buy}
        onClose={close}
      />
      <UnstakeSheet
        visible={openSheet === "unstake"}
        stake={stake}
        onClose={close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  action: { flex: 1 },
});
