import { useTranslation } from "react-i18next";

import { EmptyState, QueryList } from "../../../../shared/components";
import { useClosedOrders, useClosedPositions, useFills } from "../../queries";
import { EntrySkeleton } from "../EntrySkeleton";
import { WithInstrument } from "../WithInstrument";
import { ClosedPositionRow } from "./ClosedPositionRow";
import { OrderRow } from "./OrderRow";
import { TradeRow } from "./TradeRow";

const rendererOf =
  (HistoryRow) =>
  ({ item }) => (
    <WithInstrument symbol={item.symbol}>
      {(instrument) => <HistoryRow item={item} instrument={instrument} />}
    </WithInstrument>
  );

const renderClosedPosition = rendererOf(ClosedPositionRow);
const renderOrder = rendererOf(OrderRow);
const renderTrade = rendererOf(TradeRow);

const History = ({ name, ...list }) => {
  const { t } = useTranslation("positions");

  return (
    <QueryList
      skeleton={<EntrySkeleton count={4} />}
      empty={
        <EmptyState
          title={t(`empty.${name}.title`)}
          hint={t(`empty.${name}.hint`)}
        />
      }
      {...list}
    />
  );
};

export const PastPositions = ({ subaccountId }) => (
  <History
    name="closed"
    renderItem={renderClosedPosition}
    query={useClosedPositions(subaccountId)}
  />
);

export const PastOrders = ({ subaccountId }) => (
  <History
    name="orders"
    renderItem={renderOrder}
    query={useClosedOrders(subaccountId)}
  />
);

export const PastTrades = ({ subaccountId }) => (
  <History
    name="trades"
    renderItem={renderTrade}
    query={useFills(subaccountId)}
  />
);
