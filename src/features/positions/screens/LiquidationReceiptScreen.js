import { useTranslation } from "react-i18next";

import { DetailPage, QueryView } from "../../../shared/components";
import { useMarkLiquidationRead } from "../../inbox";
import { EntrySkeleton } from "../components/EntrySkeleton";
import { Receipt } from "../components/receipt/Receipt";
import { WithInstrument } from "../components/WithInstrument";
import { useLiquidation } from "../queries";

const LiquidationReceiptScreen = ({ route }) => {
  const { t } = useTranslation("positions");
  const { positionId } = route.params;
  const query = useLiquidation(positionId);
  useMarkLiquidationRead(positionId);

  return (
    <DetailPage title={t("receipt.title")} gap={12}>
      <QueryView query={query} skeleton={<EntrySkeleton count={3} />}>
        {(receipt) => (
          <WithInstrument symbol={receipt.symbol}>
            {(instrument) => (
              <Receipt receipt={receipt} instrument={instrument} />
            )}
          </WithInstrument>
        )}
      </QueryView>
    </DetailPage>
  );
};

export default LiquidationReceiptScreen;
