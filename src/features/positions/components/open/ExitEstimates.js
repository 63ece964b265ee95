import { closingSide } from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  directionColor,
  formatPrice,
  formatQuote,
  UNKNOWN,
} from "../../../../helpers/formatNumber";
import { ValueCard, ValueRow } from "../../../../shared/components";
import { formatCharge } from "../../helpers/format";

/** The card of a close or a reversal: the rows that both have, and then its own. */
export const ExitEstimates = ({ preview, position, instrument, children }) => {
  const { t } = useTranslation("positions");
  const { price, averagePrice, limitPrice, fee, realizedPnl } = preview;
  const isKnown = fee !== undefined;

  return (
    <ValueCard>
      <ValueRow
        label={t("close.price")}
        value={formatPrice(averagePrice, instrument)}
      />
      {!price && (
        <ValueRow
          label={t(`trade:confirm.priceLimit.${closingSide(position)}`)}
          value={formatPrice(limitPrice, instrument)}
        />
      )}
      <ValueRow
        label={t("close.pnl")}
        value={
          isKnown
            ? formatQuote(realizedPnl, instrument, { signed: true })
            : UNKNOWN
        }
        color={directionColor(realizedPnl)}
      />
      <ValueRow
        label={t("trade:estimates.fee")}
        value={isKnown ? `${formatCharge(fee)} ${instrument.quote}` : UNKNOWN}
      />
      {children}
    </ValueCard>
  );
};
