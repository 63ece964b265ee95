import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { formatDateTime } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import {
  useInstrument,
  useIsOnline,
  useMask,
  useSheetOpener,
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
import { priceTerms } from "../../helpers/orderWords";
import { isWaitingStop } from "../../helpers/warnings";
import { stopEditName } from "../../hooks/useStopEdit";
import { EditStopSheet } from "./EditStopSheet";
import { CancelOrderButton } from "./CancelButtons";
import { OrderTags } from "./OrderTags";

const EditStopButton = ({ order, instrument }) => {
  const { t } = useTranslation("trade");
  const isOnline = useIsOnline();
  const open = useSheetOpener(stopEditName(order));

  return (
    <>
      <Button
        size="small"
        variant="soft"
        label={t("editStop.button")}
        disabled={!isOnline}
        onPress={() => open()}
      />
      <EditStopSheet order={order} instrument={instrument} />
    </>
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

  return (
    <FigureRow style={styles.terms}>
      {terms.map(({ name, value }, index) => (
        <Figure
          key={name}
          label={t(`terms.${name}`)}
          value={value}
          align={index === terms.length - 1 ? "right" : "left"}
        />
      ))}
    </FigureRow>
  );
};

/** An open order with its Cancel, and a waiting stop with its Edit too. */
export const OpenOrderRow = memo(({ order }) => {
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

        {isWaitingStop(order) && (
          <EditStopButton order={order} instrument={instrument} />
        )}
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
  terms: { paddingTop: 10, paddingBottom: 12 },
});
