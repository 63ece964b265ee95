import { COLLATERAL } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { formatBrief, formatRounded } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import {
  AmountField,
  Text,
  TextTabs,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";
import { UnreadBalance } from "../../../../shared/subaccounts";
import { formatLiquidation } from "../../helpers/format";
import { useMarginForm } from "../../hooks/useMarginForm";
import { PositionSheet } from "./PositionSheet";

const DIRECTIONS = ["add", "remove"];

const Changes = ({ position, preview, instrument }) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const states = preview ? [position, preview] : [position];
  const beforeAndAfter = (format) => states.map(format).join(" → ");

  return (
    <ValueCard>
      <ValueRow
        label={t("figures.margin")}
        value={mask(beforeAndAfter(({ margin }) => formatRounded(margin)))}
      />
      <ValueRow
        label={t("figures.liquidation")}
        value={beforeAndAfter((state) => formatLiquidation(state, instrument))}
      />
    </ValueCard>
  );
};

export const MarginSheet = (sheet) => {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { position, instrument } = sheet;
  const form = useMarginForm(sheet);
  const { direction, text } = form.draft;

  return (
    <PositionSheet
      sheet={sheet}
      form={form}
      title={t("margin.title")}
      fields={["amount"]}
      warning={form.warning}
      submit={{ label: t(`margin.${direction}.submit`) }}
    >
      <TextTabs
        small
        divider
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`margin.${value}.tab`),
        }))}
        value={direction}
        onChange={(chosen) => form.edit({ direction: chosen })}
      />
      <AmountField
        label={t("margin.amount")}
        unit={COLLATERAL}
        value={text}
        error={form.error}
        hint={t(`margin.${direction}.most`, {
          most: mask(formatBrief(form.most, { asset: COLLATERAL })),
        })}
        readOnly={form.isLocked}
        onChangeText={(typed) => form.edit({ text: typed })}
        isMaxKnown={form.most !== undefined}
        onMax={form.fillMost}
      />
      {direction === "add" && (
        <UnreadBalance subaccountId={position.subaccountId} />
      )}

      <Changes
        position={position}
        preview={form.preview}
        instrument={instrument}
      />
      <Text variant="caption" color="muted">
        {t(`margin.${direction}.explanation`, { leverage: position.leverage })}
      </Text>
    </PositionSheet>
  );
};
