import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDateTime } from "../../../helpers/formatTime";
import {
  EmptyState,
  Header,
  OptionDropdown,
  Page,
  QueryView,
  SkeletonRows,
  TabPages,
} from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { useDeletedSubaccounts } from "../../../shared/subaccounts";
import { gutter } from "../../../theme";
import { HISTORIES } from "../components/history/Histories";

const Histories = ({ subaccounts }) => {
  const { t } = useTranslation("positions");
  const [subaccountId, setSubaccountId] = useState(subaccounts.at(-1).id);
  const [tab, setTab] = useState("closed");

  // A name can be used again, so the date tells them apart.
  const options = subaccounts.map(({ id, name, createdAt }) => ({
    value: id,
    label: name,
    description: t("deleted.created", { time: formatDateTime(createdAt) }),
  }));

  const pages = Object.entries(HISTORIES).map(([value, List]) => ({
    value,
    label: t(`tabs.${value}`),
    render: () => <List key={subaccountId} subaccountId={subaccountId} />,
  }));

  return (
    <>
      <OptionDropdown
        icon="user"
        label={t("common:subaccount.label")}
        options={options}
        value={subaccountId}
        onChange={setSubaccountId}
        style={styles.inset}
      />
      <TabPages small pages={pages} value={tab} onChange={setTab} />
    </>
  );
};

const DeletedSubaccountsScreen = () => {
  const { t } = useTranslation("positions");
  const query = useDeletedSubaccounts();

  return (
    <Page header={<Header title={t("deleted.title")} />}>
      <ConnectionBanner />
      <QueryView
        query={query}
        skeleton={<SkeletonRows count={4} style={styles.inset} />}
        isEmpty={(subaccounts) => subaccounts.length === 0}
        empty={
          <EmptyState
            title={t("deleted.emptyTitle")}
            hint={t("deleted.emptyHint")}
          />
        }
      >
        {(subaccounts) => <Histories subaccounts={subaccounts} />}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  inset: { marginHorizontal: gutter.list },
});

export default DeletedSubaccountsScreen;
