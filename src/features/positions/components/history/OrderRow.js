import { useTranslation } from "react-i18next";

import { formatPrice, formatQuantity } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import { Figure, FigureRow, Tag } from "../../../../shared/components";
import { OrderTags } from "../../../trade";
import { openOrder } from "../../helpers/links";
import { outcomeTag } from "../../helpers/orderOutcome";
import { Entry } from "../Entry";
import { RowHead } from "./RowHead";

export const OrderRow = ({ item: order, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { averagePrice, price, triggerPrice } = order;

  function mainPrice() {
    if (averagePrice)
      return { label: t("order.averagePrice"), value: averagePrice };
    if (triggerPrice)
      return { label: t("trade:terms.trigger"), value: triggerPrice };
    return { label: t("trade:terms.price"), value: price };
  }
  const { label, value } = mainPrice();

  return (
    <Entry onPress={() => openOrder(order.id)}>
      <RowHead
        symbol={order.symbol}
        time={order.updatedAt}
        right={<Tag {...outcomeTag(order)} />}
      >
        <OrderTags order={order} />
      </RowHead>

      <FigureRow>
        <Figure
          label={t("figures.quantity", { unit: instrument.base })}
          value={mask(formatQuantity(order.quantity, instrument))}
        />
        <Figure
          label={t("trade:terms.filled")}
          value={mask(formatQuantity(order.filledQty, instrument))}
        />
        <Figure
          label={label}
          value={formatPrice(value, instrument)}
          align="right"
        />
      </FigureRow>
    </Entry>
  );
};
