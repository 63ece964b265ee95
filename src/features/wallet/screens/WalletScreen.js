import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import {
  EmptyState,
  NoMatches,
  Page,
  QueryList,
  SkeletonRows,
  TextTabs,
} from "../../../shared/components";
import { ConnectionBanner, RestrictionNotice } from "../../../shared/status";
import { gutter, useIsCramped } from "../../../theme";
import { SolvencyLine } from "../../solvency";
import { Allocation } from "../components/overview/Allocation";
import { HoldingFilters } from "../components/overview/HoldingFilters";
import { HoldingRow } from "../components/overview/HoldingRow";
import { IncomingDeposits } from "../components/overview/IncomingDeposits";
import { Shortcuts } from "../components/overview/Shortcuts";
import { SubaccountBreakdown } from "../components/overview/SubaccountBreakdown";
import { TotalValue } from "../components/overview/TotalValue";
import { useHoldings } from "../hooks/useHoldings";
import { HoldingSheet } from "../sheets/HoldingSheet";

const TABS = ["assets", "subaccounts"];

const NoFunds = ({ compact }) => {
  const { t } = useTranslation("wallet");
  const isCramped = useIsCramped();
  const context = compact ? "subaccount" : undefined;

  return (
    <EmptyState
      compact={compact || isCramped}
      drawing="emptyWallet"
      title={t("overview.empty", { context })}
      hint={t("overview.emptyHint", { context })}
      action={{
        label: t("overview.firstDeposit"),
        onPress: () => openScreen(ROUTES.DEPOSIT),
      }}
    />
  );
};

const WalletScreen = () => {
  const { t } = useTranslation("wallet");
  const holdings = useHoldings();
  const [tab, setTab] = useState("assets");
  const [openAsset, setOpenAsset] = useState(null);

  const portfolio = holdings.portfolio.data;
  const hasFunds = portfolio?.assets.length > 0;
  const showsAssets = hasFunds && tab === "assets";

  const header = (
    <View style={styles.header}>
      <TotalValue query={holdings.portfolio} />
      <Shortcuts withStaking />
      <SolvencyLine />
      <RestrictionNotice />
      <IncomingDeposits />
      {hasFunds && <Allocation portfolio={portfolio} />}
      {hasFunds && (
        <View style={styles.tabs}>
          <TextTabs
            divider
            options={TABS.map((value) => ({
              value,
              label: t(`overview.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
          {showsAssets && <HoldingFilters holdings={holdings} />}
        </View>
      )}
    </View>
  );

  function inPlaceOfAssets() {
    if (!hasFunds) return <NoFunds />;
    if (!showsAssets) return <SubaccountBreakdown portfolio={portfolio} />;

    return holdings.search ? (
      <NoMatches search={holdings.search} />
    ) : (
      <NoFunds compact />
    );
  }

  return (
    <Page header={<ConnectionBanner />}>
      <QueryList
        query={holdings.query}
        items={showsAssets ? holdings.shown : []}
        renderItem={({ item }) => (
          <HoldingRow holding={item} onPress={() => setOpenAsset(item.asset)} />
        )}
        ListHeaderComponent={header}
        skeleton={<SkeletonRows disc style={styles.skeleton} />}
        empty={inPlaceOfAssets()}
        inset={gutter.form}
        onRefresh={holdings.refresh}
      />
      <HoldingSheet
        holding={holdings.all.find(({ asset }) => asset === openAsset)}
        subaccountId={holdings.subaccountId}
        onClose={() => setOpenAsset(null)}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  header: { gap: 18, paddingTop: 6 },
  tabs: { marginTop: -10 },
  skeleton: { marginTop: 18 },
});

export default WalletScreen;
