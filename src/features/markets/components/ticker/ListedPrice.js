import { formatPrice } from "../../../../helpers/formatNumber";
import { useIsPriceOld } from "../../../../hooks";
import { TickerText } from "./TickerText";

/** A market's price in a list. It is greyed while it may be out of date. */
export const ListedPrice = ({ instrument, variant }) => (
  <TickerText
    instrument={instrument}
    field="last"
    format={formatPrice}
    variant={variant}
    weight="semibold"
    color={useIsPriceOld(instrument.symbol) ? "muted" : "text"}
  />
);
