import { isStopType, MODES } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  directionColor,
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../helpers/formatNumber";
import { marketName } from "../../../helpers/marketName";
import { useMask } from "../../../hooks";
import {
  CoinIcon,
  Notice,
  Row,
  Text,
  ValueCard,
  ValueRow,
} from "../../../shared/components";
import { StopWarning } from "../../../shared/subaccounts";
import { isPricedFromBook } from "../helpers/draft";
import { orderNotes } from "../helpers/orderNotes";
import { orderWarnings } from "../helpers/warnings";
import { EstimateRows } from "./form/EstimateRows";
import { OrderTags } from "./orders/OrderTags";
import { PriceRows } from "./orders/PriceRows";

const PositionAfter = ({ preview: { position, realizedPnl }, instrument }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const size = mask(formatAmount(position?.size, { asset: instrument.base }));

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

export const OrderReview = (shown) => {
  const { t } = useTranslation("trade");
  const { request, preview, instrument, subaccount, funds } = shown;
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
      <Notice message={orderNotes(request, preview, instrument).join("\n")} />
      <Notice tone="warning" message={orderWarnings(shown).join("\n")} />
      {!isStopType(order.type) && (
        <StopWarning
          subaccountId={subaccount.id}
          asset={funds.asset}
          amount={preview.hold}
        />
      )}

      <View>
        <ValueRow
          label={t("terms.quantity")}
          value={formatAmount(order.quantity, { asset: instrument.base })}
        />
        <PriceRows order={order} instrument={instrument} />
        {isPricedFromBook(order) && (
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
        {MODES[order.mode].hasPositions && (
          <PositionAfter preview={preview} instrument={instrument} />
        )}
      </ValueCard>
    </>
  );
};

const styles = StyleSheet.create({
  names: { flex: 1, gap: 2 },
});
