import { closingSide } from "@tare/rules";
import { useTranslation } from "react-i18next";

import {
  formatAmount,
  formatPrice,
  formatQuote,
  UNKNOWN,
} from "../../../../helpers/formatNumber";
import { Text, ValueRow } from "../../../../shared/components";
import { ExitEstimates } from "./ExitEstimates";

export const Reversal = ({ preview, position, instrument }) => {
  const { t } = useTranslation("positions");
  const reversed = preview.position;
  const isKnown = Boolean(reversed) && reversed.side !== position.side;

  return (
    <>
      <Text variant="label" color="muted">
        {t(`reverse.explanation.${closingSide(position)}`, {
          size: formatAmount(position.size, { asset: instrument.base }),
        })}
      </Text>

      <ExitEstimates
        preview={preview}
        position={position}
        instrument={instrument}
      >
        <ValueRow
          label={t("reverse.margin")}
          value={
            isKnown
              ? `${formatQuote(reversed.margin, instrument)} · ${t("trade:leverage.value", { leverage: reversed.leverage ?? position.leverage })}`
              : UNKNOWN
          }
        />
        <ValueRow
          label={t("reverse.liquidation")}
          value={
            isKnown
              ? formatPrice(preview.liquidationPrice, instrument)
              : UNKNOWN
          }
        />
      </ExitEstimates>
    </>
  );
};
