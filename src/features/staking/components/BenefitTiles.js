import { TIERS } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatRate, formatUsd } from "../../../helpers/formatNumber";
import { Row, StatTile } from "../../../shared/components";

export const BenefitTiles = ({ stake }) => {
  const { t } = useTranslation("staking", { keyPrefix: "tiles" });
  const allowance = TIERS[stake.tier].freeWithdrawals;
  const hasTier = stake.tier > 0;

  return (
    <View style={styles.grid}>
      <Row>
        <StatTile
          label={t("apr")}
          value={formatRate(stake.apr)}
          color="goldText"
        />
        <StatTile
          label={t(hasTier ? "fees" : "takerFee")}
          value={formatRate(stake.takerFeeRate)}
        />
      </Row>
      <Row>
        <StatTile
          label={t("rebatesToday")}
          value={formatUsd(stake.rebatesToday)}
        />
        <StatTile
          label={t("freeWithdrawals")}
          value={
            hasTier
              ? t("left", { left: stake.freeWithdrawalsLeft, allowance })
              : t("none")
          }
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: 8 },
});
