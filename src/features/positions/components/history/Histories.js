import { useState } from "react";
import { useTranslation } from "react-i18next";

import { serverNow } from "../../../../services";
import { EmptyState, QueryList } from "../../../../shared/components";
import { boundsOf } from "../../helpers/periods";
import { useClosedOrders, useClosedPositions, useFills } from "../../queries";
import { EntrySkeleton } from "../EntrySkeleton";
import { WithInstrument } from "../WithInstrument";
import { ClosedPositionRow } from "./ClosedPositionRow";
import { HistoryFilters, NO_FILTERS } from "./HistoryFilters";
import { OrderRow } from "./OrderRow";
import { TradeRow } from "./TradeRow";

const ORDER_SIDES = ["buy", "sell"];

function historyOf(name, useRows, HistoryRow, sides) {
  const renderRow = ({ item }) => (
    <WithInstrument symbol={item.symbol}>
      {(instrument) => <HistoryRow item={item} instrument={instrument} />}
    </WithInstrument>
  );

  return function History({ subaccountId }) {
    const { t } = useTranslation("positions");
    const [filters, setFilters] = useState(NO_FILTERS);
    const { period, ...terms } = filters;
    const isFiltered = Object.values(filters).some(Boolean);
    const query = useRows(
      subaccountId,
      isFiltered && { ...terms, ...boundsOf(period, serverNow()) },
    );

    const empty = isFiltered ? (
      <EmptyState
        drawing="search"
        title={t("filters.empty.title")}
        hint={t("filters.empty.hint")}
        action={{
          label: t("filters.clear"),
          variant: "secondary",
          onPress: () => setFilters(NO_FILTERS),
        }}
      />
    ) : (
      <EmptyState
        title={t(`empty.${name}.title`)}
        hint={t(`empty.${name}.hint`)}
      />
    );

    return (
      <>
        {(isFiltered || query.data?.length !== 0) && (
          <HistoryFilters
            sides={sides}
            filters={filters}
            onChange={setFilters}
          />
        )}
        <QueryList
          key={JSON.stringify(filters)}
          query={query}
          renderItem={renderRow}
          skeleton={<EntrySkeleton count={4} />}
          empty={empty}
        />
      </>
    );
  };
}

/** A subaccount's histories, by the names of their tabs. */
export const HISTORIES = {
  closed: historyOf("closed", useClosedPositions, ClosedPositionRow, [
    "long",
    "short",
  ]),
  orders: historyOf("orders", useClosedOrders, OrderRow, ORDER_SIDES),
  trades: historyOf("trades", useFills, TradeRow, ORDER_SIDES),
};
