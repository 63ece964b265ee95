import { abs, COLLATERAL, parseUnits } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import {
  Divider,
  Section,
  ValueCard,
  ValueRow,
} from "../../../../shared/components";

function insuranceRole(toInsurance) {
  if (toInsurance === 0n) return "even";
  return toInsurance > 0n ? "surplus" : "shortfall";
}

/** Shows every digit, so that the lines add up to the margin exactly. */
export const MarginSplit = ({ receipt }) => {
  const { t } = useTranslation("positions", { keyPrefix: "receipt.margin" });
  const mask = useMask();
  const inCollateral = (amount) =>
    mask(formatAmount(amount, { asset: COLLATERAL }));

  const toInsurance = parseUnits(receipt.toInsurance);
  const role = insuranceRole(toInsurance);
  const wasTakenOver = receipt.takenOverSize !== "0";

  const sentences = [
    role !== "even" &&
      t(`${role}.explanation`, { amount: inCollateral(abs(toInsurance)) }),
    wasTakenOver && t("takeover.explanation"),
    t("noFee"),
  ];

  return (
    <Section
      title={t("title")}
      explanation={sentences.filter(Boolean).join(" ")}
    >
      <View style={styles.totals}>
        <ValueCard>
          <ValueRow
            label={t("tradingLoss")}
            value={inCollateral(receipt.tradingLoss)}
          />
          {role !== "even" && (
            <ValueRow
              label={t(`${role}.label`)}
              value={inCollateral(toInsurance)}
            />
          )}
          {wasTakenOver && (
            <ValueRow
              label={t("takeover.label")}
              value={inCollateral(receipt.takenOverMargin)}
            />
          )}
          <Divider />
          <ValueRow label={t("total")} value={inCollateral(receipt.margin)} />
        </ValueCard>
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  totals: { paddingTop: 8 },
});
