import { isOpenOrder } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useInstrument } from "../../../hooks";
import {
  Header,
  Page,
  QueryList,
  QueryView,
  Section,
  SkeletonRows,
  Text,
} from "../../../shared/components";
import { gutter } from "../../../theme";
import { CancelOrderButton } from "../../trade";
import { EntrySkeleton } from "../components/EntrySkeleton";
import { FillLine } from "../components/FillLine";
import { OrderFacts } from "../components/history/OrderFacts";
import { WithInstrument } from "../components/WithInstrument";
import { useOrder, useOrderFills } from "../queries";

const OrderWithFills = ({ order, instrument, onRefresh }) => {
  const { t } = useTranslation("positions");
  const fills = useOrderFills(order.id);

  const header = (
    <View style={styles.facts}>
      <OrderFacts order={order} instrument={instrument} />
      <Section title={t("order.fills")} />
    </View>
  );

  return (
    <QueryList
      query={fills}
      inset={gutter.form}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <FillLine fill={item} instrument={instrument} />
      )}
      skeleton={<SkeletonRows count={2} />}
      empty={
        <Text variant="label" color="muted" style={styles.noFills}>
          {t(isOpenOrder(order) ? "order.notYetFilled" : "order.neverFilled")}
        </Text>
      }
      onRefresh={() => Promise.all([onRefresh(), fills.refetch()])}
    />
  );
};

const Cancel = ({ order }) => {
  const { data: instrument } = useInstrument(order.symbol);
  if (!instrument || !isOpenOrder(order)) return null;

  return (
    <View style={styles.cancel}>
      <CancelOrderButton order={order} instrument={instrument} />
    </View>
  );
};

const OrderDetailScreen = ({ route }) => {
  const { t } = useTranslation("positions");
  const { orderId } = route.params;
  const query = useOrder(orderId);

  const skeleton = (
    <View style={styles.skeleton}>
      <EntrySkeleton count={2} />
    </View>
  );

  return (
    <Page
      header={
        <Header
          title={t("order.title")}
          right={query.data && <Cancel order={query.data} />}
        />
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {(order) => (
          <WithInstrument symbol={order.symbol}>
            {(instrument) => (
              <OrderWithFills
                order={order}
                instrument={instrument}
                onRefresh={query.refetch}
              />
            )}
          </WithInstrument>
        )}
      </QueryView>
    </Page>
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: gutter.form },
  facts: { gap: 12 },
  noFills: { paddingBottom: 24 },
  cancel: { paddingRight: gutter.trade },
});

export default OrderDetailScreen;
