import { closingSide, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  directionColor,
  formatPrice,
  formatQuote,
  formatSignedPercent,
  percentSign,
  UNKNOWN,
} from "../../../../helpers/formatNumber";
import {
  AmountField,
  Button,
  Row,
  TextTabs,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";
import { triggerDirectionOf, STOP_ROLES } from "../../helpers/exits";
import { percentOfMargin } from "../../helpers/figures";
import { formatLiquidation } from "../../helpers/format";
import { useStopForm } from "../../hooks/useStopForm";
import { PositionSheet } from "./PositionSheet";

const DISTANCE_PERCENTS = [1, 2, 3, 5];

const TriggerField = ({ form, position, instrument }) => {
  const { t } = useTranslation("positions");
  const isTrailing = form.role === "trailing_stop";
  const way = isTrailing ? "trailing" : triggerDirectionOf(position, form.role);

  const hint = isTrailing
    ? t(`trade:trailHint.${closingSide(position)}`, {
        watched: t(`trade:watchedPrice.${position.mode}`),
      })
    : t(`stops.hint.${way}`);

  return (
    <View style={styles.trigger}>
      <AmountField
        label={t(`stops.${form.field}`)}
        unit={isTrailing ? percentSign() : instrument.quote}
        value={form.text}
        error={form.error}
        hint={form.note ?? hint}
        readOnly={form.isLocked}
        onChangeText={form.changeText}
      />

      <Row>
        {DISTANCE_PERCENTS.map((percent) => (
          <Button
            key={percent}
            size="small"
            variant="soft"
            label={t(`stops.distance.${way}`, { percent })}
            disabled={!form.canPickDistance}
            onPress={() => form.pickDistance(percent)}
            style={styles.distance}
          />
        ))}
      </Row>
    </View>
  );
};

const Estimates = ({
  form: { role, preview, isValid },
  position,
  instrument,
}) => {
  const { t } = useTranslation("positions");
  const { realizedPnl, triggerPrice } = preview;

  function describePnl() {
    const percent = percentOfMargin(realizedPnl, parseUnits(position.margin));
    return `${formatQuote(realizedPnl, instrument, { signed: true })} (${formatSignedPercent(percent)})`;
  }

  return (
    <ValueCard>
      <ValueRow
        label={t("close.pnl")}
        value={isValid ? describePnl() : UNKNOWN}
        color={directionColor(realizedPnl)}
      />
      {role === "trailing_stop" ? (
        <ValueRow
          label={t("trade:terms.currentTrigger")}
          value={formatPrice(triggerPrice, instrument)}
        />
      ) : (
        <ValueRow
          label={t("figures.entry")}
          value={formatPrice(position.entryPrice, instrument)}
        />
      )}
      <ValueRow
        label={t("figures.liquidation")}
        value={formatLiquidation(position, instrument)}
      />
    </ValueCard>
  );
};

export const StopSheet = (sheet) => {
  const { t } = useTranslation("positions");
  const { position, instrument } = sheet;
  const form = useStopForm(sheet);
  const { role, existing } = form;

  return (
    <PositionSheet
      sheet={sheet}
      form={form}
      title={t("stops.title")}
      field={form.field}
      warning={form.warning}
      submit={{ label: t(existing ? "stops.save" : `stops.${role}.submit`) }}
      secondary={existing && { label: t("stops.remove"), onPress: form.remove }}
    >
      <TextTabs
        small
        divider
        options={STOP_ROLES.map((value) => ({
          value,
          label: t(`stops.${value}.name`),
        }))}
        value={role}
        onChange={(chosen) => form.edit({ role: chosen })}
      />
      <TriggerField form={form} position={position} instrument={instrument} />
      <Estimates form={form} position={position} instrument={instrument} />
    </PositionSheet>
  );
};

const styles = StyleSheet.create({
  trigger: { gap: 6 },
  distance: { flex: 1 },
});
