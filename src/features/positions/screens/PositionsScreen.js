import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  useActiveSubaccount,
  useOpenPositions,
  useSubaccounts,
} from "../../../hooks";
import {
  Header,
  Page,
  QueryView,
  Row,
  TabPages,
  Text,
} from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { gutter } from "../../../theme";
import { Bell } from "../../inbox";
import { SubaccountPicker } from "../../trade";
import { EntrySkeleton } from "../components/EntrySkeleton";
import { HISTORIES } from "../components/history/Histories";
import { OpenPositions } from "../components/open/OpenPositions";

const LISTS = { open: OpenPositions, ...HISTORIES };

const Lists = ({ firstTab = "open" }) => {
  const { t } = useTranslation("positions");
  const [tab, setTab] = useState(firstTab);
  const { subaccountId } = useActiveSubaccount();
  const { data: positions = [] } = useOpenPositions(subaccountId);

  const pages = Object.entries(LISTS).map(([value, List]) => ({
    value,
    label: t(`tabs.${value}`, { count: positions.length }),
    render: () => <List key={subaccountId} subaccountId={subaccountId} />,
  }));

  return <TabPages small pages={pages} value={tab} onChange={setTab} />;
};

// A notice leads here with params, and the lists then start over at the one that it is about.
const PositionsScreen = ({ route: { params } = {} }) => {
  const { t } = useTranslation();
  const subaccounts = useSubaccounts();

  const header = (
    <Header back={false} right={<Bell />}>
      <Row spread gap={16} style={styles.title}>
        <Text role="heading" variant="hero" style={styles.heading}>
          {t("tabs.positions")}
        </Text>
        <SubaccountPicker />
      </Row>
    </Header>
  );

  const skeleton = (
    <View style={styles.skeleton}>
      <EntrySkeleton count={3} />
    </View>
  );

  return (
    <Page header={header}>
      <ConnectionBanner />
      <QueryView query={subaccounts} skeleton={skeleton}>
        {() => <Lists key={JSON.stringify(params)} firstTab={params?.tab} />}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  heading: { flexShrink: 0 },
  skeleton: { paddingHorizontal: gutter.list },
});

export default PositionsScreen;
