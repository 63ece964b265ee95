import { useTranslation } from "react-i18next";

import { ValueRow } from "../../../../shared/components";
import { priceTerms } from "../../helpers/orderWords";

/** A line for each price that an order has. */
export const PriceRows = ({ order, instrument, termsOf = priceTerms }) => {
  const { t } = useTranslation("trade");

  return termsOf(order, instrument).map(({ name, value }) => (
    <ValueRow key={name} label={t(`terms.${name}`)} value={value} />
  ));
};
