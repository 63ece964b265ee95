import { BRACKET_FIELDS, isOpenOrder } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatPrice } from "../../../../helpers/formatNumber";
import { formatExactTime } from "../../../../helpers/formatTime";
import { marketName } from "../../../../helpers/marketName";
import { useMask } from "../../../../hooks";
import {
  CoinIcon,
  CopyButton,
  Divider,
  Notice,
  Tag,
  Text,
  ValueRow,
} from "../../../../shared/components";
import { useSubaccountName } from "../../../../shared/subaccounts";
import { endReason, OrderTags, priceTerms } from "../../../trade";
import { openReceipt } from "../../helpers/links";
import { isForced, outcomeTag } from "../../helpers/orderOutcome";

const Explanation = ({ order }) => {
  const { t } = useTranslation("positions");
  const { origin, status, positionId } = order;

  if (isForced(order)) {
    const receipt = origin === "liquidation" && {
      label: t("receipt.link"),
      onPress: () => openReceipt(positionId),
    };
    return (
      <Notice
        tone="warning"
        message={t(`order.forced.${origin}`)}
        action={receipt}
      />
    );
  }

  const ownCancel = status === "cancelled" && t("order.cancelledByUser");
  return (
    <Notice
      tone={status === "rejected" ? "error" : "info"}
      message={endReason(order) ?? ownCancel}
    />
  );
};

const Amounts = ({ order, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { base, quote } = instrument;
  const owned = (amount, asset) => mask(formatAmount(amount, { asset }));

  // A trailing stop's trigger no longer moves once the order has ended.
  const labelOf = (term) =>
    t(
      `trade:terms.${term === "currentTrigger" && !isOpenOrder(order) ? "trigger" : term}`,
    );

  return (
    <View>
      <ValueRow
        label={labelOf("quantity")}
        value={owned(order.quantity, base)}
      />
      {order.originalQuantity && (
        <ValueRow
          label={t("order.originalQuantity")}
          value={owned(order.originalQuantity, base)}
        />
      )}
      {priceTerms(order, instrument).map(({ name, value }) => (
        <ValueRow key={name} label={labelOf(name)} value={value} />
      ))}
      {BRACKET_FIELDS.filter((field) => order[field]).map((field) => (
        <ValueRow
          key={field}
          label={t(`stops.${field}.name`)}
          value={formatPrice(order[field], instrument)}
        />
      ))}
      {order.worstPrice && !isForced(order) && (
        <ValueRow
          label={t(`trade:confirm.priceLimit.${order.side}`)}
          value={formatPrice(order.worstPrice, instrument)}
        />
      )}
      <ValueRow
        label={labelOf("filled")}
        value={owned(order.filledQty, base)}
      />

      {order.averagePrice !== null && (
        <>
          <ValueRow
            label={t("order.averagePrice")}
            value={formatPrice(order.averagePrice, instrument)}
          />
          <ValueRow label={t("order.fee")} value={owned(order.fee, quote)} />
        </>
      )}
    </View>
  );
};

const Record = ({ order }) => {
  const { t } = useTranslation("positions");
  const nameOf = useSubaccountName();

  return (
    <View>
      <ValueRow
        label={t("common:subaccount.label")}
        value={nameOf(order.subaccountId)}
      />
      <ValueRow
        label={t("order.placed")}
        value={formatExactTime(order.createdAt)}
      />
      {order.triggeredAt !== null && (
        <ValueRow
          label={t("statuses.triggered")}
          value={formatExactTime(order.triggeredAt)}
        />
      )}
      {!isOpenOrder(order) && (
        <ValueRow
          label={t("order.ended")}
          value={formatExactTime(order.updatedAt)}
        />
      )}
      <ValueRow
        label={t("order.id")}
        value={order.id}
        right={<CopyButton value={order.id} label={t("order.copyId")} />}
        style={styles.id}
      />
    </View>
  );
};

export const OrderFacts = ({ order, instrument }) => (
  <View style={styles.facts}>
    <View style={styles.headline}>
      <CoinIcon asset={instrument.base} size={44} />
      <Text variant="hero">{marketName(order.symbol)}</Text>
      <OrderTags order={order} />
      <Tag large {...outcomeTag(order)} style={styles.outcome} />
    </View>

    <Explanation order={order} />
    <Amounts order={order} instrument={instrument} />
    <Divider />
    <Record order={order} />
  </View>
);

const styles = StyleSheet.create({
  facts: { gap: 10 },
  headline: { alignItems: "center", gap: 8, paddingVertical: 8 },
  outcome: { marginTop: 4, paddingHorizontal: 10 },
  // The copy button's touch target is larger than its icon, which lines up with the values above.
  id: { marginVertical: -6, marginRight: -12 },
});
