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

const PastPositions = ({ subaccountId }) => (
  <History
    name="closed"
    renderItem={renderClosedPosition}
    query={useClosedPositions(subaccountId)}
  />
);

const PastOrders = ({ subaccountId }) => (
  <History
    name="orders"
    renderItem={renderOrder}
    query={useClosedOrders(subaccountId)}
  />
);

const PastTrades = ({ subaccountId }) => (
  <History
    name="trades"
    renderItem={renderTrade}
    query={useFills(subaccountId)}
  />
);

/** A subaccount's histories, by the names of their tabs. */
export const HISTORIES = {
  closed: PastPositions,
  orders: PastOrders,
  trades: PastTrades,
};
