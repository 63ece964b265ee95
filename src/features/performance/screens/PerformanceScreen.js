import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSheetOpener } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { queryClient, queryKeys } from "../../../services";
import {
  EmptyState,
  MenuRow,
  Page,
  QueryView,
  Skeleton,
  TextTabs,
} from "../../../shared/components";
import { HeaderWithBanner } from "../../../shared/status";
import {
  ALL_SUBACCOUNTS,
  SubaccountChips,
  useLiveSubaccount,
} from "../../../shared/subaccounts";
import { Calendar } from "../components/Calendar";
import { Costs } from "../components/Costs";
import { Headline } from "../components/Headline";
import { Reckoning } from "../components/Reckoning";
import { Split } from "../components/Split";
import { hasHeldAnything } from "../helpers/sumDays";
import { PERIODS, useResults } from "../queries";

const refresh = () =>
  queryClient.invalidateQueries({ queryKey: queryKeys.performance() });

const Placeholder = () => (
  <View style={styles.placeholder}>
    <Skeleton width={200} height={50} />
    <Skeleton height={150} />
    <Skeleton height={140} />
  </View>
);

const PerformanceScreen = () => {
  const { t } = useTranslation("performance");
  const openExport = useSheetOpener("export");
  const [period, setPeriod] = useState("month");
  const [scope, setScope] = useState(ALL_SUBACCOUNTS);
  const subaccountId = useLiveSubaccount(scope)?.id;
  const query = useResults(period, subaccountId);

  // With as many days as the period has, there may be more before it.
  const isNew = ({ days }) =>
    days.length !== PERIODS[period] && !hasHeldAnything(days);

  function exportTaxFile() {
    openScreen(ROUTES.STATEMENT);
    openExport({ file: "tax", period: "lastYear" });
  }

  return (
    <Page
      header={<HeaderWithBanner title={t("title")} />}
      scroll
      gutter="form"
      gap={12}
      onRefresh={refresh}
    >
      <View>
        <TextTabs
          divider
          options={Object.keys(PERIODS).map((value) => ({
            value,
            label: t(`periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
        <SubaccountChips
          withAll
          value={subaccountId ?? ALL_SUBACCOUNTS}
          onChange={setScope}
        />
      </View>

      <QueryView
        query={query}
        skeleton={<Placeholder />}
        isEmpty={isNew}
        empty={
          <EmptyState
            drawing="emptyWallet"
            title={t("empty")}
            hint={t("emptyHint")}
            action={{
              label: t("deposit"),
              onPress: () => openScreen(ROUTES.DEPOSIT, { subaccountId }),
            }}
          />
        }
      >
        {(results) => (
          <Fragment key={subaccountId}>
            <Headline days={results.days} />
            <Reckoning results={results} subaccountId={subaccountId} />
            <Split split={results.split} subaccountId={subaccountId} />
            <Calendar results={results} subaccountId={subaccountId} />
            <Costs subaccountId={subaccountId} />
          </Fragment>
        )}
      </QueryView>

      <MenuRow
        label={t("taxFile")}
        description={t("taxFileHint")}
        onPress={exportTaxFile}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  placeholder: { gap: 12 },
});

export default PerformanceScreen;
