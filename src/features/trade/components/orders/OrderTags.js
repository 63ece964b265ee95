import { isGiven } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row, Tag } from "../../../../shared/components";
import { modeName, orderTypeName, sideName } from "../../helpers/orderWords";

export const SideTag = ({ side, label }) => (
  <Tag
    label={label}
    tone={["buy", "long"].includes(side) ? "success" : "error"}
  />
);

/** An order's side, type and mode, and whatever sets it apart from a plain one. */
export const OrderTags = ({ order }) => {
  const { t } = useTranslation("trade");
  const { side, price, timeInForce, reduceOnly, stage } = order;

  return (
    <Row gap={4} style={styles.tags}>
      <SideTag side={side} label={sideName(order)} />
      <Tag label={orderTypeName(order)} />
      <Tag label={reduceOnly ? t(`modes.${order.mode}`) : modeName(order)} />
      {reduceOnly && <Tag label={t("form.reduceOnly")} />}
      {isGiven(price) && timeInForce !== "gtc" && (
        <Tag label={t(`timeInForce.${timeInForce}.short`)} />
      )}
      {stage && <Tag tone="gold" label={t(`stages.${stage}`)} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  tags: { flexWrap: "wrap" },
});
