import { closingSide } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  directionColor,
  formatPercent,
  formatPrice,
  formatQuote,
  UNKNOWN,
} from "../../../../helpers/formatNumber";
import {
  AmountField,
  Slider,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";
import { formatCharge } from "../../helpers/format";
import { useCloseForm } from "../../hooks/useCloseForm";
import { PositionSheet } from "./PositionSheet";

const QUARTERS = [0, 25, 50, 75, 100];

const Estimates = ({ preview, position, instrument }) => {
  const { t } = useTranslation("positions");
  const { averagePrice, limitPrice, fee, realizedPnl, payout } = preview;
  const isKnown = payout !== undefined;

  return (
    <ValueCard>
      <ValueRow
        label={t("close.price")}
        value={formatPrice(averagePrice, instrument)}
      />
      <ValueRow
        label={t(`trade:confirm.priceLimit.${closingSide(position)}`)}
        value={formatPrice(limitPrice, instrument)}
      />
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
      <ValueRow
        label={t("close.payout")}
        value={isKnown ? formatQuote(payout, instrument) : UNKNOWN}
      />
    </ValueCard>
  );
};

export const CloseSheet = (sheet) => {
  const { t } = useTranslation("positions");
  const { position, instrument } = sheet;
  const form = useCloseForm(sheet);

  return (
    <PositionSheet
      sheet={sheet}
      form={form}
      title={t("close.title")}
      field="quantity"
      warning={form.warning}
      submit={{
        label: t(form.percent === 100 ? "close.submitAll" : "close.submitPart"),
      }}
    >
      <View>
        <AmountField
          label={t("close.quantity")}
          unit={instrument.base}
          value={form.text}
          error={form.error}
          readOnly={form.isLocked}
          onChangeText={form.changeText}
          onMax={() => form.changePercent(100)}
        />
        <Slider
          label={t("close.percent")}
          value={form.percent}
          marks={QUARTERS}
          formatValue={formatPercent}
          onChange={form.changePercent}
        />
      </View>

      <Estimates
        preview={form.preview}
        position={position}
        instrument={instrument}
      />
    </PositionSheet>
  );
};
