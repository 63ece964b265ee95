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
import { SubaccountPicker } from "../../trade";
import { EntrySkeleton } from "../components/EntrySkeleton";
import {
  PastOrders,
  PastPositions,
  PastTrades,
} from "../components/history/Histories";
import { OpenPositions } from "../components/open/OpenPositions";

const LISTS = {
  open: OpenPositions,
  closed: PastPositions,
  orders: PastOrders,
  trades: PastTrades,
};

const Lists = () => {
  const { t } = useTranslation("positions");
  const [tab, setTab] = useState("open");
  const { subaccountId } = useActiveSubaccount();
  const { data: positions = [] } = useOpenPositions(subaccountId);

  const pages = Object.entries(LISTS).map(([value, List]) => ({
    value,
    label: t(`tabs.${value}`, { count: positions.length }),
    render: () => <List key={subaccountId} subaccountId={subaccountId} />,
  }));

  return <TabPages small pages={pages} value={tab} onChange={setTab} />;
};

const PositionsScreen = () => {
  const { t } = useTranslation();
  const subaccounts = useSubaccounts();

  const header = (
    <Header back={false}>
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
        {() => <Lists />}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1, paddingRight: gutter.trade },
  heading: { flexShrink: 0 },
  skeleton: { paddingHorizontal: gutter.list },
});

export default PositionsScreen;
