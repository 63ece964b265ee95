import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../helpers/formatNumber";
import {
  CopyButton,
  Row,
  Section,
  Sheet,
  Text,
  ValueRow,
} from "../../../shared/components";
import { CoverHistory } from "../components/CoverHistory";
import { shortfallOf } from "../helpers/cover";

const Figures = ({ total }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "asset" });
  const { reserves, inFlight, liabilities, root } = total;
  const shortfall = shortfallOf(total);

  return (
    <>
      <View>
        <ValueRow label={t("held")} value={formatAmount(reserves)} />
        {inFlight !== "0" && (
          <ValueRow label={t("leaving")} value={formatAmount(inFlight)} />
        )}
        <ValueRow label={t("owed")} value={formatAmount(liabilities)} />
        <ValueRow
          label={t(shortfall > 0n ? "shortfall" : "surplus")}
          value={formatAmount(-shortfall, { signed: true })}
          color={shortfall > 0n ? "downText" : "upText"}
        />
      </View>

      <Section title={t("root")} explanation={t("rootExplanation")}>
        <Row>
          <Text variant="caption" style={styles.root}>
            {root.replace(/.{8}(?=.)/g, "$& ")}
          </Text>
          <CopyButton label={t("copy")} value={root} />
        </Row>
      </Section>
    </>
  );
};

export const AssetSheet = ({ total, ...sheet }) => (
  <Sheet title={total?.asset} gap={16} {...sheet}>
    {total && <Figures total={total} />}
    {total && <CoverHistory asset={total.asset} />}
  </Sheet>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});
