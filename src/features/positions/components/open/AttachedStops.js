import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOpenOrders } from "../../../../hooks";
import { Card, Row, Text } from "../../../../shared/components";
import { radius } from "../../../../theme";
import { priceTerms } from "../../../trade";
import { STOP_ROLES, stopsOf } from "../../helpers/exits";

const termsOf = (stop, instrument) =>
  priceTerms(stop, instrument)
    .filter(({ name }) => name !== "price")
    .map(({ value }) => value)
    .join(" · ");

export const AttachedStops = ({ position, instrument, onEdit }) => {
  const { t } = useTranslation("positions");
  const { data: orders } = useOpenOrders(position.subaccountId);

  const stops = stopsOf(position, orders);
  const roles = STOP_ROLES.filter((role) => stops[role]);
  if (roles.length === 0) return null;

  return (
    <Row style={styles.stops}>
      {roles.map((role) => {
        const name = t(`stops.${role}.name`);
        const terms =
          stops[role].status === "new"
            ? termsOf(stops[role], instrument)
            : t("statuses.triggered");

        return (
          <Card
            key={role}
            label={`${name}: ${terms}`}
            onPress={() => onEdit(role)}
            style={styles.stop}
          >
            <Text variant="micro" weight="regular" color="muted">
              {name}
            </Text>
            <Text variant="caption" weight="semibold">
              {terms}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  stops: { flexWrap: "wrap" },
  stop: {
    minWidth: "31%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.chip,
  },
});
