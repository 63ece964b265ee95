import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  directionColor,
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";
import {
  CoinIcon,
  Notice,
  Row,
  Text,
  ValueCard,
  ValueRow,
} from "../../../shared/components";
import { hasFigures } from "../helpers/estimates";
import { orderNotes } from "../helpers/orderNotes";
import { priceTerms } from "../helpers/orderWords";
import { EstimateRows } from "./form/EstimateRows";
import { OrderTags } from "./orders/OrderTags";

const PositionAfter = ({ preview: { position, realizedPnl }, instrument }) => {
  const { t } = useTranslation("trade");
  const size = formatAmount(position?.size, { asset: instrument.base });

  return (
    <>
      <ValueRow
        label={t("confirm.positionAfter")}
        value={t(`position.${position?.side ?? "none"}`, { size })}
      />
      {realizedPnl !== 0n && (
        <ValueRow
          label={t("confirm.realizedPnl")}
          value={formatQuote(realizedPnl, instrument, { signed: true })}
          color={directionColor(realizedPnl)}
        />
      )}
    </>
  );
};

export const OrderReview = ({ request, preview, instrument, subaccount }) => {
  const { t } = useTranslation("trade");
  const order = { ...request, ...preview };

  return (
    <>
      <Row gap={12}>
        <CoinIcon asset={instrument.base} size={40} />
        <View style={styles.names}>
          <Text variant="subtitle">{marketName(instrument.symbol)}</Text>
          <OrderTags order={order} />
        </View>
      </Row>
      {hasFigures(preview) && (
        <Notice message={orderNotes(request, preview, instrument).join("\n")} />
      )}

      <View>
        <ValueRow
          label={t("terms.quantity")}
          value={formatAmount(order.quantity, { asset: instrument.base })}
        />
        {priceTerms(order, instrument).map(({ name, value }) => (
          <ValueRow key={name} label={t(`terms.${name}`)} value={value} />
        ))}
        {order.type === "market" && (
          <ValueRow
            label={t(`confirm.priceLimit.${order.side}`)}
            value={formatPrice(order.limitPrice, instrument)}
          />
        )}
        <ValueRow
          label={t("common:subaccount.label")}
          value={subaccount.name}
        />
      </View>

      <ValueCard>
        <EstimateRows order={order} preview={preview} instrument={instrument} />
        {order.mode !== "spot" && hasFigures(preview) && (
          <PositionAfter preview={preview} instrument={instrument} />
        )}
      </ValueCard>
    </>
  );
};

const styles = StyleSheet.create({
  names: { flex: 1, gap: 2 },
});
