import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveSubaccount, useOpenOrders } from "../../../hooks";
import {
  Divider,
  Header,
  Page,
  QueryList,
  Row,
} from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { gutter } from "../../../theme";
import { CancelAllButton } from "../components/orders/CancelButtons";
import { NoOpenOrders } from "../components/orders/NoOpenOrders";
import { OpenOrderRow } from "../components/orders/OpenOrderRow";
import { SubaccountPicker } from "../components/SubaccountPicker";

const renderOrder = ({ item }) => <OpenOrderRow order={item} />;

const OpenOrdersScreen = () => {
  const { t } = useTranslation("trade");
  const { subaccount, subaccountId } = useActiveSubaccount();
  const query = useOpenOrders(subaccountId);

  return (
    <Page header={<Header title={t("orders.title")} />}>
      <ConnectionBanner />
      <Row spread style={styles.tools}>
        <SubaccountPicker />
        {query.data?.length > 0 && <CancelAllButton subaccount={subaccount} />}
      </Row>
      <Divider />

      <QueryList
        query={query}
        renderItem={renderOrder}
        empty={<NoOpenOrders />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  tools: { minHeight: 48, paddingHorizontal: gutter.list },
});

export default OpenOrdersScreen;
