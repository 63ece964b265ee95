import { useTranslation } from "react-i18next";

import {
  EmptyState,
  IdlePart,
  PageFrame,
  QueryView,
} from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { FormPageSkeleton } from "../components/FormPage";
import { OrderDesk } from "../components/OrderDesk";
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
      <IdlePart>{instrument && <TradeHeader {...market} />}</IdlePart>

      <QueryView
        query={query}
        skeleton={<FormPageSkeleton />}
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
            <IdlePart>
              <LatestOrders symbol={instrument.symbol} />
            </IdlePart>
          </OrderDesk>
        )}
      </QueryView>
      <EditOrderSheet />
    </PageFrame>
  );
};

export default TradeScreen;
