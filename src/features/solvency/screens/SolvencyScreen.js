import { COLLATERAL } from "@tare/rules";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatQuote } from "../../../helpers/formatNumber";
import {
  Page,
  Point,
  QueryView,
  Section,
  SkeletonRows,
  ValueRow,
} from "../../../shared/components";
import { HeaderWithBanner } from "../../../shared/status";
import { EarlierFailures } from "../components/EarlierFailures";
import { OwnAmounts } from "../components/OwnAmounts";
import { Reserves } from "../components/Reserves";
import { Verdict } from "../components/Verdict";
import { useCheck } from "../queries";
import { AssetSheet } from "../sheets/AssetSheet";

const LIMIT_ICONS = {
  custodian: "lock",
  debts: "eye-off",
  moment: "clock",
  others: "users",
};

const Insurance = ({ insurance }) => {
  const { t } = useTranslation("solvency", { keyPrefix: "insurance" });

  return (
    <Section title={t("title")} explanation={t("explanation")}>
      {["balance", "paid30Days", "paid"].map((figure) => (
        <ValueRow
          key={figure}
          label={t(figure)}
          value={formatQuote(insurance[figure], { quote: COLLATERAL })}
        />
      ))}
    </Section>
  );
};

const Limits = () => {
  const { t } = useTranslation("solvency", { keyPrefix: "limits" });

  return (
    <Section title={t("title")} gap={12}>
      <View style={styles.points}>
        {Object.entries(LIMIT_ICONS).map(([limit, icon]) => (
          <Point
            key={limit}
            icon={icon}
            title={t(`${limit}.title`)}
            text={t(`${limit}.text`)}
          />
        ))}
      </View>
    </Section>
  );
};

const Snapshot = ({ check }) => {
  const { items, insurance } = check.snapshot;
  const [{ asset, visible }, setSheet] = useState({ visible: false });
  const open = useCallback(
    (chosen) => setSheet({ asset: chosen, visible: true }),
    [],
  );

  return (
    <>
      <OwnAmounts check={check} />
      <Reserves totals={items} onOpen={open} />
      <Insurance insurance={insurance} />
      <AssetSheet
        total={items.find((total) => total.asset === asset)}
        visible={visible}
        onClose={() => setSheet({ asset, visible: false })}
      />
    </>
  );
};

const SolvencyScreen = () => {
  const { t } = useTranslation("solvency");
  const query = useCheck();

  return (
    <Page
      header={<HeaderWithBanner title={t("title")} />}
      scroll
      gutter="form"
      gap={20}
      onRefresh={query.refetch}
    >
      <EarlierFailures latest={query.data} />
      <QueryView query={query} skeleton={<SkeletonRows disc />}>
        {(check) => (
          <>
            <Verdict query={query} />
            {check.snapshot.takenAt && <Snapshot check={check} />}
          </>
        )}
      </QueryView>
      <Limits />
    </Page>
  );
};

const styles = StyleSheet.create({
  points: { gap: 14 },
});

export default SolvencyScreen;
