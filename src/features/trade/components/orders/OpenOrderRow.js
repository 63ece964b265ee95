import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { formatDateTime } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import {
  useInstrument,
  useIsOnline,
  useLanguage,
  useMask,
} from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Button,
  Divider,
  Figure,
  FigureRow,
  Icon,
  Row,
  Text,
  Touchable,
} from "../../../../shared/components";
import { priceTerms, stopTerms } from "../../helpers/orderWords";
import { isWaitingStop } from "../../helpers/warnings";
import { isEditable, useOrderEditor } from "../../hooks/useOrderEdit";
import { CancelOrderButton } from "./CancelButtons";
import { OrderTags } from "./OrderTags";

const EditButton = ({ order }) => {
  const { t } = useTranslation("trade");
  const isOnline = useIsOnline();
  const edit = useOrderEditor();

  return (
    <Button
      size="small"
      variant="soft"
      label={t("edit.button")}
      disabled={!isOnline}
      onPress={() => edit(order)}
    />
  );
};

const Terms = ({ order, instrument }) => {
  const { t } = useTranslation("trade");
  const mask = useMask();
  const amountOf = (name, amount) => ({
    name,
    value: mask(formatAmount(amount, { asset: instrument.base })),
  });

  const terms = [
    amountOf("quantity", order.quantity),
    ...priceTerms(order, instrument),
  ];
  if (!isWaitingStop(order)) terms.push(amountOf("filled", order.filledQty));

  const figure = ({ name, value }, align) => (
    <Figure key={name} label={t(`terms.${name}`)} value={value} align={align} />
  );
  const stops = stopTerms(order, instrument);

  return (
    <View style={styles.terms}>
      <FigureRow>
        {terms.map((term) =>
          figure(term, term === terms.at(-1) ? "right" : "left"),
        )}
      </FigureRow>
      {stops.length > 0 && (
        <FigureRow spread={false}>
          {stops.map((term) => figure(term, "left"))}
        </FigureRow>
      )}
    </View>
  );
};

/** An open order with the stops that it carries. Its Edit opens the screen's `EditOrderSheet`. */
export const OpenOrderRow = memo(({ order }) => {
  useLanguage();
  const { data: instrument } = useInstrument(order.symbol);
  if (!instrument) return null;

  // A list reuses this row for other orders, and an open dialog must not pass to one of them.
  return (
    <View key={order.id} style={styles.order}>
      <Row gap={6} style={styles.top}>
        <Touchable
          onPress={() => openScreen(ROUTES.ORDER_DETAIL, { orderId: order.id })}
          style={styles.fill}
        >
          <Row gap={2}>
            <Text variant="row" weight="bold">
              {marketName(order.symbol)}
            </Text>
            <Icon name="chevron-right" size={14} color="muted" />
          </Row>
          <Text variant="micro" weight="regular" color="muted">
            {formatDateTime(order.createdAt)}
          </Text>
        </Touchable>

        {isEditable(order) && <EditButton order={order} />}
        <CancelOrderButton order={order} instrument={instrument} />
      </Row>

      <OrderTags order={order} />
      <Terms order={order} instrument={instrument} />
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({
  order: { paddingTop: 6 },
  top: { marginBottom: 2 },
  fill: { flex: 1 },
  terms: { gap: 8, paddingTop: 10, paddingBottom: 12 },
});
