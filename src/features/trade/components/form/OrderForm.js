import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Slider, Text } from "../../../../shared/components";
import { radius, TOUCH_TARGET, useTheme } from "../../../../theme";
import { AvailableRow } from "./AvailableRow";
import { FeeLine } from "./FeeLine";
import { OrderEstimates } from "./OrderEstimates";
import { OrderOptions } from "./OrderOptions";
import { SideSwitch } from "./SideSwitch";
import { StepperField } from "./StepperField";
import { TypeRow } from "./TypeRow";

const PERCENT_MARKS = [0, 25, 50, 75, 100];

const DraftField = ({ form, field, ...fieldProps }) => {
  const { t } = useTranslation("trade");

  return (
    <StepperField
      name={t(`fields.${field}`)}
      unit={form.instrument.quote}
      value={form.draft[field]}
      isRefused={form.submission.refusal?.field === field}
      onChangeText={(text) => form.edit({ [field]: text })}
      onStep={(isUp) => form.step(field, isUp)}
      {...fieldProps}
    />
  );
};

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

  if (type === "market") return <BestPrice />;
  if (type === "limit") return <DraftField form={form} field="price" />;

  const isTrailing = type === "trailing_stop";
  const watched = t(`watchedPrice.${form.mode}`);

  return (
    <>
      {isTrailing ? (
        <DraftField form={form} field="trailDelta" unit="%" />
      ) : (
        <>
          <DraftField form={form} field="triggerPrice" />
          <DraftField
            form={form}
            field="stopLimitPrice"
            placeholder={t("types.market.name")}
          />
        </>
      )}
      <Text variant="micro" weight="regular" color="muted">
        {t(isTrailing ? `trailHint.${side}` : "form.stopHint", { watched })}
      </Text>
    </>
  );
};

export const OrderForm = ({ form, button }) => {
  const { t } = useTranslation("trade");
  const { instrument, mode, draft, account, edit } = form;

  return (
    <>
      <View style={styles.form}>
        <SideSwitch
          mode={mode}
          side={draft.side}
          onChange={(side) => edit({ side })}
        />
        <TypeRow form={form} />
        <PriceFields form={form} />

        <View>
          <DraftField form={form} field="quantity" unit={instrument.base} />
          <Slider
            label={t("form.percent")}
            value={draft.percent}
            marks={PERCENT_MARKS}
            formatValue={(percent) => `${percent}%`}
            color={draft.side === "buy" ? "up" : "down"}
            onChange={(percent) => edit({ percent })}
          />
        </View>
        <DraftField form={form} field="total" onStep={null} />

        <OrderOptions form={form} />
        <AvailableRow form={form} />
        <OrderEstimates form={form} />
        {button}
      </View>

      {account.tier && <FeeLine tier={account.tier} />}
    </>
  );
};

const styles = StyleSheet.create({
  form: { gap: 8 },
  bestPrice: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: radius.chip,
  },
});
