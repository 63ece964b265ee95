import { useTranslation } from "react-i18next";

import { EmptyState, PageFrame, QueryView } from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { OrderDesk, OrderDeskSkeleton } from "../components/OrderDesk";
import { LatestOrders } from "../components/orders/LatestOrders";
import { TradeHeader } from "../components/TradeHeader";
import { useTradeMarket } from "../hooks/useTradeMarket";
import { EditOrderSheet } from "../sheets/EditOrderSheet";

const TradeScreen = () => {
  const { t } = useTranslation("trade");
  const { query, ...market } = useTradeMarket();
  const { instrument, mode } = market;

  return (
    <PageFrame>
      <ConnectionBanner />
      {instrument && <TradeHeader {...market} />}

      <QueryView
        query={query}
        skeleton={<OrderDeskSkeleton />}
        isEmpty={() => !instrument}
        empty={
          <EmptyState title={t("noMarkets.title")} hint={t("noMarkets.hint")} />
        }
      >
        {() => (
          <OrderDesk
            key={`${instrument.symbol}:${mode}`}
            instrument={instrument}
            mode={mode}
          >
            <LatestOrders symbol={instrument.symbol} />
          </OrderDesk>
        )}
      </QueryView>
      <EditOrderSheet />
    </PageFrame>
  );
};

export default TradeScreen;
