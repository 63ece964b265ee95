import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSheetOpener } from "../../../hooks";
import {
  EmptyState,
  Header,
  IconButton,
  Page,
  QueryList,
  SkeletonRows,
} from "../../../shared/components";
import { ALL_SUBACCOUNTS, SubaccountChips } from "../../../shared/subaccounts";
import { gutter } from "../../../theme";
import { StatementRow } from "../components/history/StatementRow";
import { useLedger } from "../queries";
import { ExportSheet } from "../sheets/ExportSheet";

const StatementScreen = () => {
  const { t } = useTranslation("wallet");
  const [scope, setScope] = useState(ALL_SUBACCOUNTS);
  const openExport = useSheetOpener("export");

  const subaccountId = scope === ALL_SUBACCOUNTS ? undefined : scope;
  const query = useLedger(subaccountId);

  const exportButton = (
    <IconButton
      icon="share"
      label={t("export.title")}
      onPress={() => openExport({ subaccountId })}
    />
  );

  return (
    <Page header={<Header title={t("statement.title")} right={exportButton} />}>
      <SubaccountChips
        withAll
        value={scope}
        onChange={setScope}
        inset={gutter.list}
      />
      <QueryList
        key={scope}
        query={query}
        renderItem={({ item, index }) => (
          <StatementRow entry={item} newer={query.data[index - 1]} />
        )}
        skeleton={<SkeletonRows disc />}
        empty={
          <EmptyState
            title={t("statement.empty")}
            hint={t("statement.emptyHint")}
          />
        }
      />
      <ExportSheet />
    </Page>
  );
};

export default StatementScreen;
