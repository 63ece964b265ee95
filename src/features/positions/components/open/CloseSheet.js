import { closingSide } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  formatPercent,
  formatQuote,
  UNKNOWN,
} from "../../../../helpers/formatNumber";
import {
  AmountField,
  Slider,
  TextTabs,
  ValueRow,
} from "../../../../shared/components";
import { useCloseForm } from "../../hooks/useCloseForm";
import { ExitEstimates } from "./ExitEstimates";
import { PositionSheet } from "./PositionSheet";
import { Reversal } from "./Reversal";

const QUARTERS = [0, 25, 50, 75, 100];

const FIELDS_BY_WAY = {
  market: ["quantity"],
  limit: ["quantity", "price"],
  reverse: [],
};

const Closing = ({ form, position, instrument }) => {
  const { t } = useTranslation("positions");
  const { preview } = form;

  return (
    <>
      {form.way === "limit" && (
        <AmountField
          autoFocus
          selectTextOnFocus
          label={t("close.limit")}
          unit={instrument.quote}
          value={form.priceText}
          error={form.errorOf("price")}
          readOnly={form.isLocked}
          onChangeText={form.changePrice}
        />
      )}
      <View>
        <AmountField
          label={t("close.quantity")}
          unit={instrument.base}
          value={form.text}
          error={form.errorOf("quantity")}
          readOnly={form.isLocked}
          onChangeText={form.changeText}
          isMaxKnown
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

      <ExitEstimates
        preview={preview}
        position={position}
        instrument={instrument}
      >
        <ValueRow
          label={t("close.payout")}
          value={
            preview.payout === undefined
              ? UNKNOWN
              : formatQuote(preview.payout, instrument)
          }
        />
      </ExitEstimates>
    </>
  );
};

export const CloseSheet = (sheet) => {
  const { t } = useTranslation("positions");
  const { position, instrument } = sheet;
  const form = useCloseForm(sheet);
  const { way, percent, preview } = form;
  const side = closingSide(position);

  const submits = {
    market: {
      label: t(percent === 100 ? "close.submitAll" : "close.submitPart"),
    },
    limit: { label: t("close.submitLimit") },
    reverse: { label: t(`reverse.submit.${side}`), variant: side },
  };

  return (
    <PositionSheet
      sheet={sheet}
      form={form}
      title={t("close.title")}
      fields={FIELDS_BY_WAY[way]}
      warning={form.warning}
      submit={submits[way]}
    >
      <TextTabs
        small
        divider
        options={Object.keys(submits).map((value) => ({
          value,
          label: t(`close.ways.${value}`),
        }))}
        value={way}
        onChange={form.changeWay}
      />
      {way === "reverse" ? (
        <Reversal
          preview={preview}
          position={position}
          instrument={instrument}
        />
      ) : (
        <Closing form={form} position={position} instrument={instrument} />
      )}
    </PositionSheet>
  );
};
