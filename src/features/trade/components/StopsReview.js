import { holdsBaseAsset, isGiven } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  directionColor,
  formatPrice,
  formatQuote,
  formatRounded,
  UNKNOWN,
} from "../../../helpers/formatNumber";
import { Text, ValueCard, ValueRow } from "../../../shared/components";
import { useIsCramped } from "../../../theme";

/** What an order's take-profit would gain and its stop-loss lose. */
export const StopsReview = ({ request, preview, instrument }) => {
  const { t } = useTranslation("trade");
  const { takeProfit, stopLoss, gain, loss, ratio } = preview.bracket;
  const isCramped = useIsCramped();
  const isSale = holdsBaseAsset(request);

  const outcome = (name, price, result) =>
    isGiven(price) && (
      <ValueRow
        small={isCramped}
        label={t(`stops.at.${name}`, { price: formatPrice(price, instrument) })}
        value={
          isGiven(result)
            ? formatQuote(result, instrument, { signed: true })
            : UNKNOWN
        }
        color={directionColor(result)}
      />
    );

  return (
    <ValueCard>
      {isSale
        ? outcome("price", preview.price, gain)
        : outcome("takeProfit", takeProfit, gain)}
      {outcome("stopLoss", stopLoss, loss && -loss)}
      {isGiven(ratio) && (
        <ValueRow
          small={isCramped}
          label={t("stops.ratio")}
          value={t("stops.toOne", { ratio: formatRounded(ratio) })}
        />
      )}
      <Text variant="caption" color="muted" style={styles.note}>
        {t(isSale ? "stops.saleNote" : "stops.note")}
      </Text>
    </ValueCard>
  );
};

const styles = StyleSheet.create({
  note: { paddingBottom: 6 },
});
