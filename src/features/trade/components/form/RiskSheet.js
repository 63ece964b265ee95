import { MODES } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  formatAmount,
  formatPrice,
  formatQuote,
} from "../../../../helpers/formatNumber";
import {
  AmountField,
  Button,
  Notice,
  Sheet,
  Text,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";
import { gapWarning } from "../../helpers/riskSize";
import { useRiskSheet } from "../../hooks/useRiskSheet";

const Working = ({ sized, form }) => {
  const { t } = useTranslation("trade");
  const { instrument, mode } = form;
  const { terms, limitedBy, loss, fees, slippage, liquidationPrice } = sized;

  return (
    <>
      <Notice message={limitedBy && t(`risk.limitedBy.${limitedBy}`)} />
      <ValueCard>
        <ValueRow
          label={t("terms.quantity")}
          value={formatAmount(terms.quantity, { asset: instrument.base })}
        />
        <ValueRow
          label={t("risk.loss")}
          value={formatQuote(loss, instrument)}
        />
        <ValueRow
          small
          label={t("risk.fees")}
          value={formatQuote(fees, instrument)}
        />
        <ValueRow
          small
          label={t("risk.slippage")}
          value={formatQuote(slippage, instrument)}
        />
        {MODES[mode].hasPositions && (
          <ValueRow
            label={t("risk.liquidation", { leverage: terms.leverage })}
            value={formatPrice(liquidationPrice, instrument)}
          />
        )}
      </ValueCard>
    </>
  );
};

/** Works an order's quantity out from what its owner is ready to lose. */
export const RiskSheet = ({ form }) => {
  const { t } = useTranslation("trade");
  const { instrument, draft } = form;
  const { values, sized, problem, ...sheet } = useRiskSheet(form);

  const fieldFor = (name) => ({
    value: values[name],
    error: problem?.field === name ? problem.message : undefined,
    onChangeText: (text) => sheet.change({ [name]: text }),
  });

  return (
    <Sheet
      visible={sheet.visible}
      title={t("risk.title")}
      gap={12}
      footer={
        <Button
          label={t("risk.apply")}
          disabled={!sized}
          onPress={sheet.apply}
        />
      }
      onClose={sheet.close}
    >
      <View style={styles.fields}>
        <View style={styles.field}>
          <AmountField
            autoFocus={draft.risk === ""}
            label={t("risk.amount")}
            unit={instrument.quote}
            {...fieldFor("risk")}
          />
        </View>
        <View style={styles.field}>
          <AmountField
            label={t(`risk.wrong.${draft.side}`)}
            {...fieldFor("stopLoss")}
          />
        </View>
      </View>

      {!problem?.field && <Notice tone="error" message={problem?.message} />}
      {sized ? (
        <>
          <Working sized={sized} form={form} />
          <Notice
            tone="warning"
            message={gapWarning(sized, form, instrument)}
          />
        </>
      ) : (
        <Text variant="label" color="muted">
          {t("risk.lead", { context: form.mode })}
        </Text>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: 10 },
  field: { flex: 1 },
});
