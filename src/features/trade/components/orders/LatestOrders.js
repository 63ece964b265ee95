import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  useActiveSubaccount,
  useOpenOrders,
  useSubaccounts,
} from "../../../../hooks";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Divider,
  QueryView,
  Row,
  SkeletonRows,
  Text,
  TextLink,
} from "../../../../shared/components";
import { CancelAllButton } from "./CancelButtons";
import { NoOpenOrders } from "./NoOpenOrders";
import { OpenOrderRow } from "./OpenOrderRow";

const ORDERS_ON_SHOW = 5;

/** The active subaccount's newest open orders, with a way to the rest. */
export const LatestOrders = ({ symbol }) => {
  const { t } = useTranslation("trade");
  const subaccounts = useSubaccounts();
  const { subaccount, subaccountId } = useActiveSubaccount();
  const query = useOpenOrders(subaccountId);
  const total = query.data?.length ?? 0;

  return (
    <View>
      <Row spread style={styles.heading}>
        <Text role="heading" variant="subtitle">
          {t(total > 0 ? "orders.titleWithTotal" : "orders.title", { total })}
        </Text>
        {total > 0 && (
          <CancelAllButton
            subaccount={subaccount}
            symbol={symbol}
            orders={query.data}
          />
        )}
      </Row>
      <Divider />

      <QueryView
        compact
        query={subaccount ? query : subaccounts}
        skeleton={<SkeletonRows count={2} />}
        isEmpty={() => total === 0}
        empty={<NoOpenOrders compact />}
      >
        {(orders) =>
          orders
            .slice(0, ORDERS_ON_SHOW)
            .map((order) => <OpenOrderRow key={order.id} order={order} />)
        }
      </QueryView>

      {total > ORDERS_ON_SHOW && (
        <TextLink
          label={t("orders.viewAll", { total })}
          onPress={() => openScreen(ROUTES.OPEN_ORDERS)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: 48 },
});
