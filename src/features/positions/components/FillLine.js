import { multiplyDown, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../helpers/formatNumber";
import { formatExactTime } from "../../../helpers/formatTime";
import { useMask } from "../../../hooks";
import { Row, Text } from "../../../shared/components";

/** One fill, under its order or liquidation. */
export const FillLine = ({ fill, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { qty, price, fee, feeAsset, liquidity, ts } = fill;

  return (
    <View accessible role="listitem" style={styles.fill}>
      <Row spread style={styles.line}>
        <Text weight="semibold">
          {t("fill.sizeAtPrice", {
            size: mask(formatAmount(qty, { asset: instrument.base })),
            price: formatPrice(price, instrument),
          })}
        </Text>
        <Text weight="medium">
          {mask(
            formatQuote(
              multiplyDown(parseUnits(qty), parseUnits(price)),
              instrument,
            ),
          )}
        </Text>
      </Row>

      <Row spread style={styles.line}>
        <Text variant="caption" color="muted">
          {formatExactTime(ts)}
        </Text>
        <Text variant="caption" color="muted">
          {t(fee === "0" ? "fill.free" : "fill.charged", {
            liquidity: t(`fill.liquidity.${liquidity}`),
            fee: mask(formatAmount(fee, { asset: feeAsset })),
          })}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { gap: 2, paddingVertical: 8 },
  line: { flexWrap: "wrap", rowGap: 0 },
});
