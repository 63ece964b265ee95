import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../../hooks";
import { queryKeys } from "../../../services";
import { Header, Page, QueryView } from "../../../shared/components";
import { readLiquidation } from "../api";
import { EntrySkeleton } from "../components/EntrySkeleton";
import { WithInstrument } from "../components/WithInstrument";
import { useSeenReceipts } from "../hooks/useSeenReceipts";
import { Receipt } from "../receipt/Receipt";

const NEVER_CHANGES = { staleTime: "static" };

const LiquidationReceiptScreen = ({ route }) => {
  const { t } = useTranslation("positions");
  const { positionId } = route.params;
  const query = useRead(
    queryKeys.closedPositions("receipt", positionId),
    () => readLiquidation(positionId),
    NEVER_CHANGES,
  );

  const [, markSeen] = useSeenReceipts();
  useEffect(() => {
    markSeen({ [positionId]: true });
  }, [markSeen, positionId]);

  return (
    <Page
      scroll
      gutter="form"
      gap={12}
      header={<Header title={t("receipt.title")} />}
    >
      <QueryView query={query} skeleton={<EntrySkeleton count={3} />}>
        {(receipt) => (
          <WithInstrument symbol={receipt.symbol}>
            {(instrument) => (
              <Receipt receipt={receipt} instrument={instrument} />
            )}
          </WithInstrument>
        )}
      </QueryView>
    </Page>
  );
};

export default LiquidationReceiptScreen;
