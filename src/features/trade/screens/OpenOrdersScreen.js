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
import { useTradeMarket } from "../hooks/useTradeMarket";
import { EditOrderSheet } from "../sheets/EditOrderSheet";

const renderOrder = ({ item }) => <OpenOrderRow order={item} />;

const OpenOrdersScreen = () => {
  const { t } = useTranslation("trade");
  const { subaccount, subaccountId } = useActiveSubaccount();
  const query = useOpenOrders(subaccountId);
  const { instrument } = useTradeMarket();

  return (
    <Page header={<Header title={t("orders.title")} />}>
      <ConnectionBanner />
      <Row spread style={styles.tools}>
        <SubaccountPicker />
        {instrument && query.data?.length > 0 && (
          <CancelAllButton
            subaccount={subaccount}
            symbol={instrument.symbol}
            orders={query.data}
          />
        )}
      </Row>
      <Divider />

      <QueryList
        query={query}
        renderItem={renderOrder}
        empty={<NoOpenOrders />}
      />
      <EditOrderSheet />
    </Page>
  );
};

const styles = StyleSheet.create({
  tools: { minHeight: 48, paddingHorizontal: gutter.list },
});

export default OpenOrdersScreen;
