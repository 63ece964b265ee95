import { isStopType } from "@tare/rules";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPercent, percentSign } from "../../../../helpers/formatNumber";
import { IdlePart, Slider, Text } from "../../../../shared/components";
import { radius, TOUCH_TARGET, useTheme } from "../../../../theme";
import { isPricedFromBook, priceFields, takes } from "../../helpers/draft";
import { useFormPreview } from "../../hooks/useFormPreview";
import { AvailableRow } from "./AvailableRow";
import { EstimateRows } from "./EstimateRows";
import { FeeLine } from "./FeeLine";
import { OrderOptions } from "./OrderOptions";
import { Protection } from "./Protection";
import { SideSwitch } from "./SideSwitch";
import { StepperField } from "./StepperField";
import { TypeRow } from "./TypeRow";

const PERCENT_MARKS = [0, 25, 50, 75, 100];

const Field = memo(({ instrument, field, edit, step, ...fieldProps }) => {
  const { t } = useTranslation("trade");
  const { base, quote } = instrument;
  const name = t(`fields.${field}`);
  const unit = { quantity: base, trailDelta: percentSign() }[field] ?? quote;

  return (
    <StepperField
      name={name}
      label={t("form.withUnit", { name, unit })}
      onChangeText={(text) => edit({ [field]: text })}
      onStep={useCallback((isUp) => step(field, isUp), [step, field])}
      {...fieldProps}
    />
  );
});

const DraftField = ({ form, field, ...fieldProps }) => (
  <Field
    instrument={form.instrument}
    field={field}
    value={form.draft[field]}
    isRefused={form.submission.refusal?.field === field}
    edit={form.edit}
    step={form.step}
    {...fieldProps}
  />
);

const PercentSlider = memo(({ percent, side, edit }) => {
  const { t } = useTranslation("trade");

  return (
    <IdlePart>
      <Slider
        label={t("form.percent")}
        value={percent}
        marks={PERCENT_MARKS}
        formatValue={formatPercent}
        color={side === "buy" ? "up" : "down"}
        onChange={(chosen) => edit({ percent: chosen })}
      />
    </IdlePart>
  );
});

const BestPrice = () => {
  const { t } = useTranslation("trade");
  const { colors } = useTheme();

  return (
    <View style={[styles.bestPrice, { backgroundColor: colors.card }]}>
      <Text variant="label" color="muted" align="center">
        {t("form.bestPrice")}
      </Text>
    </View>
  );
};

const PriceFields = ({ form }) => {
  const { t } = useTranslation("trade");
  const { type, side } = form.draft;

  if (isPricedFromBook({ type })) return <BestPrice />;

  return (
    <>
      {priceFields(type).map(({ field, isOptional }) => (
        <DraftField
          key={field}
          form={form}
          field={field}
          placeholder={isOptional ? t("types.market.name") : undefined}
        />
      ))}
      {isStopType(type) && (
        <Text variant="micro" weight="regular" color="muted">
          {t(
            takes(type, "trailDelta") ? `trailHint.${side}` : "form.stopHint",
            { watched: t(`watchedPrice.${form.mode}`) },
          )}
        </Text>
      )}
    </>
  );
};

const OrderEstimates = ({ form }) => (
  <EstimateRows
    small
    order={form.terms}
    preview={useFormPreview(form)}
    instrument={form.instrument}
  />
);

/** It repaints with each keystroke, so a part that takes only plain values and `edit` is a `memo`, and does not. */
export const OrderForm = ({ form, button }) => {
  const { mode, draft, account, funds, edit } = form;

  return (
    <>
      <View style={styles.form}>
        <SideSwitch mode={mode} side={draft.side} edit={edit} />
        <TypeRow form={form} />
        <PriceFields form={form} />

        <View>
          <DraftField form={form} field="quantity" />
          <PercentSlider
            percent={draft.percent}
            side={draft.side}
            edit={edit}
          />
        </View>
        <DraftField form={form} field="total" onStep={null} />

        <View style={styles.options}>
          <OrderOptions
            mode={mode}
            type={draft.type}
            reduceOnly={draft.reduceOnly}
            timeInForce={form.terms.timeInForce}
            edit={edit}
          />
          <Protection form={form} />
        </View>
        <AvailableRow
          instrument={form.instrument}
          subaccountId={form.subaccountId}
          asset={funds.asset}
          available={account.isLoaded ? funds.available : null}
        />
        <OrderEstimates form={form} />
        {button}
      </View>

      {account.tier && <FeeLine tier={account.tier} />}
    </>
  );
};

const styles = StyleSheet.create({
  form: { gap: 6 },
  // Their 44-point targets are all the spacing that they need.
  options: { marginVertical: -6, minHeight: 6 },
  bestPrice: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: radius.chip,
  },
});
