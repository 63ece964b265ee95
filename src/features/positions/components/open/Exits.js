import { parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatAmount, formatPrice } from "../../../../helpers/formatNumber";
import { useMask, useOpenOrders } from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import { Card, Row, Text } from "../../../../shared/components";
import { radius } from "../../../../theme";
import { priceTerms } from "../../../trade";
import { STOP_FIELDS, stopsOf } from "../../helpers/exits";

const termsOf = (stop, instrument) =>
  priceTerms(stop, instrument)
    .filter(({ name }) => name !== "price")
    .map(({ value }) => value)
    .join(" · ");

const Exit = ({ name, terms, onPress }) => (
  <Card label={`${name}: ${terms}`} onPress={onPress} style={styles.exit}>
    <Text variant="micro" weight="regular" color="muted">
      {name}
    </Text>
    <Text variant="caption" weight="semibold">
      {terms}
    </Text>
  </Card>
);

const LimitCloses = ({ orders, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const [{ quantity, filledQty, price }] = orders;

  return (
    <Exit
      name={t("card.limitClose")}
      terms={t("card.limitCloses", {
        count: orders.length,
        size: mask(formatAmount(parseUnits(quantity) - parseUnits(filledQty))),
        price: formatPrice(price, instrument),
      })}
      onPress={() => openScreen(ROUTES.OPEN_ORDERS)}
    />
  );
};

/** The stops and limit orders that wait to close a position. */
export const Exits = ({ position, instrument, onEditStops }) => {
  const { t } = useTranslation("positions");
  const { data: orders = [] } = useOpenOrders(position.subaccountId);

  const stops = stopsOf(position, orders);
  const fields = STOP_FIELDS.filter((field) => stops[field]);
  const closes = orders.filter(
    ({ positionId, type }) => positionId === position.id && type === "limit",
  );
  if (fields.length + closes.length === 0) return null;

  return (
    <Row style={styles.exits}>
      {fields.map((field) => (
        <Exit
          key={field}
          name={t(`stops.${field}.name`)}
          terms={
            stops[field].triggeredAt
              ? t("statuses.triggered")
              : termsOf(stops[field], instrument)
          }
          onPress={onEditStops}
        />
      ))}
      {closes.length > 0 && (
        <LimitCloses orders={closes} instrument={instrument} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  exits: { flexWrap: "wrap" },
  exit: {
    minWidth: "31%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.chip,
  },
});
