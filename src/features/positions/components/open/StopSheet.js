import { closingSide, parseUnits, positionStopTerms } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatPrice,
  formatQuote,
  formatSignedPercent,
  percentSign,
} from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import {
  AmountField,
  Button,
  Figure,
  FigureRow,
  IconButton,
  Row,
  TextLink,
} from "../../../../shared/components";
import { STOP_FIELDS } from "../../helpers/exits";
import { percentOfMargin } from "../../helpers/figures";
import { formatLiquidation } from "../../helpers/format";
import { useStopsForm } from "../../hooks/useStopsForm";
import { PositionSheet } from "./PositionSheet";

const DISTANCE_PERCENTS = {
  stopLoss: [1, 2, 5],
  takeProfit: [1, 2, 5, 10],
  trailDelta: [1, 2, 3, 5],
};

function useHint({ field, preview, note }, { position, instrument }) {
  const { t } = useTranslation("positions");
  const mask = useMask();
  const { triggerDirection } = positionStopTerms(position, field);

  if (preview) {
    const { triggerPrice, result } = preview;
    const outcome = t("stops.outcome", {
      price: formatPrice(triggerPrice, instrument),
      pnl: mask(formatQuote(result, instrument, { signed: true })),
      percent: formatSignedPercent(
        percentOfMargin(result, parseUnits(position.margin)),
      ),
    });

    return [note, outcome].filter(Boolean).join(" ");
  }

  return triggerDirection
    ? t(`stops.hint.${triggerDirection}`)
    : t(`trade:trailHint.${closingSide(position)}`, {
        watched: t(`trade:watchedPrice.${position.mode}`),
      });
}

const StopField = ({ stop, form, sheet }) => {
  const { t } = useTranslation("positions");
  const { field, text, existing, problem } = stop;
  const { triggerDirection } = positionStopTerms(sheet.position, field);
  const changeText = (typed) => form.edit({ [field]: typed });
  const shortcut = {
    size: "small",
    variant: "soft",
    disabled: !form.canPick,
    style: styles.shortcut,
  };

  return (
    <View style={styles.field}>
      <AmountField
        label={t(`stops.${field}.label`)}
        unit={triggerDirection ? sheet.instrument.quote : percentSign()}
        placeholder={t("figures.none")}
        value={text}
        error={form.write.errorOf(field) ?? problem}
        hint={useHint(stop, sheet)}
        readOnly={form.isLocked}
        onChangeText={changeText}
      />

      <Row gap={6} style={styles.shortcuts}>
        {DISTANCE_PERCENTS[field].map((percent) => (
          <Button
            key={percent}
            label={t(`stops.distance.${triggerDirection ?? "trailing"}`, {
              percent,
            })}
            onPress={() => form.pickDistance(field, percent)}
            {...shortcut}
          />
        ))}
        {field === "stopLoss" && (
          <Button
            label={t("stops.breakEven")}
            onPress={form.pickBreakEven}
            {...shortcut}
          />
        )}
        {existing && (
          <IconButton
            icon="trash-2"
            size={18}
            color="muted"
            label={t(`stops.${field}.remove`)}
            disabled={text === ""}
            onPress={() => changeText("")}
          />
        )}
      </Row>
    </View>
  );
};

export const StopSheet = (sheet) => {
  const { t } = useTranslation("positions");
  const { position, instrument } = sheet;
  const form = useStopsForm(sheet);
  const { stops, changed, draft } = form;

  const shown = stops.filter(
    ({ field, existing }) =>
      field !== "trailDelta" || existing || draft.trailDelta !== undefined,
  );
  const setsOne = changed.length === 1 && !changed[0].existing;

  return (
    <PositionSheet
      sheet={sheet}
      form={form}
      title={t("stops.title")}
      fields={STOP_FIELDS}
      warning={form.warning}
      submit={{
        label: t(setsOne ? `stops.${changed[0].field}.submit` : "stops.save"),
      }}
    >
      <FigureRow>
        <Figure
          label={t("figures.entry")}
          value={formatPrice(position.entryPrice, instrument)}
        />
        <Figure
          label={t("figures.liquidation")}
          value={formatLiquidation(position, instrument)}
          align="right"
        />
      </FigureRow>

      {shown.map((stop) => (
        <StopField key={stop.field} stop={stop} form={form} sheet={sheet} />
      ))}
      {shown.length < stops.length && (
        <TextLink
          underline
          label={t("stops.addTrailing")}
          onPress={() => form.edit({ trailDelta: "" })}
        />
      )}
    </PositionSheet>
  );
};

const styles = StyleSheet.create({
  field: { gap: 2 },
  shortcuts: { flexWrap: "wrap", rowGap: 0 },
  shortcut: { flexGrow: 1 },
});
