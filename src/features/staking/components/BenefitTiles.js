import { COLLATERAL, parseUnits, roundDownTo } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatRate } from "../../../helpers/formatNumber";
import { useExchange, useMask } from "../../../hooks";
import { Row, StatTile } from "../../../shared/components";

// A small trade earns a fraction of a cent.
const REBATE_STEP = parseUnits("0.0001");

export const BenefitTiles = ({ stake }) => {
  const { t } = useTranslation("staking", { keyPrefix: "tiles" });
  const mask = useMask();
  const allowance = useExchange().tierAt(stake.tier).freeWithdrawals;
  const hasTier = stake.tier > 0;
  const rebates = roundDownTo(parseUnits(stake.rebatesToday), REBATE_STEP);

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
          value={mask(formatAmount(rebates, { asset: COLLATERAL }))}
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
