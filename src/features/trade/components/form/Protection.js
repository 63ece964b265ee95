import { bracketFields, holdsBaseAsset } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { positiveUnits } from "../../../../helpers/amounts";
import {
  formatAmount,
  formatPercent,
  formatPrice,
  formatQuote,
  percentSign,
} from "../../../../helpers/formatNumber";
import { useSheet } from "../../../../hooks";
import {
  Checkbox,
  Chips,
  Row,
  Text,
  TextLink,
} from "../../../../shared/components";
import { NO_STOPS } from "../../helpers/draft";
import { retypedIn, STOP_UNITS, stopIn } from "../../helpers/typedStops";
import { useFormPreview } from "../../hooks/useFormPreview";
import { RISK_SHEET } from "../../hooks/useRiskSheet";
import { WhileOpen } from "../WhileOpen";
import { RiskSheet } from "./RiskSheet";
import { StepperField } from "./StepperField";

/** A stop in the two units in which it was not typed. */
function describeStop(field, preview, { draft, instrument }) {
  if (!preview?.bracket?.[field]) return undefined;

  const amount = stopIn("amount", field, preview);
  const { [draft.stopUnit]: typed, ...others } = {
    price: formatPrice(preview.bracket[field], instrument),
    percent: formatPercent(stopIn("percent", field, preview)),
    amount: formatQuote(field === "stopLoss" ? -amount : amount, instrument, {
      signed: true,
    }),
  };

  return Object.values(others).join(" · ");
}

const StopFields = ({ form, fields }) => {
  const { t } = useTranslation("trade");
  const { instrument, draft, stops, submission, riskProblem, edit } = form;
  const preview = useFormPreview(form);
  const refusal = submission.refusal ?? preview?.refusal;

  const unitNames = {
    price: t("fields.price"),
    percent: percentSign(),
    amount: instrument.quote,
  };

  function errorOf(field) {
    if (riskProblem?.field === field) return riskProblem.message;
    return refusal?.field === field ? refusal.reason : undefined;
  }

  return (
    <View style={styles.fields}>
      {!form.isByRisk && (
        <View style={styles.units}>
          <Chips
            options={Object.keys(STOP_UNITS).map((value) => ({
              value,
              label: unitNames[value],
            }))}
            value={draft.stopUnit}
            onChange={(stopUnit) =>
              edit({ stopUnit, ...retypedIn(stopUnit, stops, preview) })
            }
          />
        </View>
      )}

      {fields.map((field) => (
        <StepperField
          key={field}
          label={t(`stops.fields.${draft.stopUnit}.${field}`, {
            unit: unitNames[draft.stopUnit],
          })}
          value={draft[field]}
          error={errorOf(field)}
          hint={describeStop(field, preview, form)}
          onChangeText={(text) => edit({ [field]: text })}
        />
      ))}

      {holdsBaseAsset(form.terms) && (
        <Text variant="micro" weight="regular" color="muted">
          {t("stops.saleHint")}
        </Text>
      )}
    </View>
  );
};

const RiskLink = ({ form }) => {
  const { t } = useTranslation("trade");
  const { instrument, draft, stops } = form;
  const sheet = useSheet(RISK_SHEET);

  // A percent or an amount would depend on the size that is to be found, so the stops go on as prices.
  const open = useLatestCallback(() => {
    const { risk, takeProfit, stopLoss } = draft;
    const prices =
      stops.unit === "price"
        ? { takeProfit, stopLoss }
        : { takeProfit: "", ...retypedIn("price", stops, form.peekPreview()) };

    sheet.open({ risk, ...prices });
  });

  const label = form.isByRisk
    ? t("risk.chosen", {
        risk: formatAmount(positiveUnits(draft.risk), {
          asset: instrument.quote,
        }),
      })
    : t("risk.title");

  return (
    <>
      <TextLink
        label={label}
        color="goldText"
        onPress={open}
        style={styles.shrink}
      />
      <WhileOpen visible={sheet.visible}>
        <RiskSheet form={form} />
      </WhileOpen>
    </>
  );
};

/** Take-profit, stop-loss and size by risk. They take one line until they are wanted. */
export const Protection = ({ form }) => {
  const { t } = useTranslation("trade");
  const { draft, terms, funds, edit } = form;
  const fields = bracketFields(terms, funds.position);
  const isSale = holdsBaseAsset(terms);

  // Without its stop, a size by risk stays as a plain quantity.
  const unfold = useLatestCallback((hasStops) =>
    edit({
      ...NO_STOPS,
      hasStops,
      ...(form.isByRisk && { quantity: draft.quantity }),
    }),
  );
  if (fields.length === 0) return null;

  return (
    <>
      <Row spread gap={4}>
        <Checkbox
          label={t(isSale ? "stops.addToSale" : "stops.add")}
          checked={draft.hasStops}
          onChange={unfold}
        />
        {!isSale && <RiskLink form={form} />}
      </Row>

      {draft.hasStops && <StopFields form={form} fields={fields} />}
    </>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 8, paddingBottom: 8 },
  units: { marginBottom: -6 },
  shrink: { flexShrink: 1 },
});
