import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../helpers/formatNumber";
import { useAssets, useSubaccounts } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { AmountField, EmptyState, QueryView } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { AssetField } from "../components/AssetField";
import { FormPage } from "../components/FormPage";
import { RecentMovements } from "../components/history/RecentMovements";
import { TransferEnds } from "../components/TransferEnds";
import { firstUnready } from "../helpers/firstUnready";
import { useTransfer } from "../hooks/useTransfer";

const TransferPage = (page) => {
  const { t } = useTranslation("wallet");
  return <FormPage title={t("transfer.title")} kind="transfers" {...page} />;
};

const TransferForm = ({ subaccounts }) => {
  const { t } = useTranslation("wallet");
  const transfer = useTransfer(subaccounts);
  const { asset, available, write } = transfer;

  const footer = (
    <>
      <WriteStatus write={write} />
      <WriteButton
        write={write}
        size="large"
        label={t("transfer.submit")}
        disabled={!transfer.isValid}
        onPress={transfer.submit}
      />
    </>
  );

  return (
    <TransferPage footer={footer}>
      <TransferEnds transfer={transfer} />
      <AssetField
        value={asset}
        subaccountId={transfer.from.id}
        onChange={transfer.setAsset}
      />
      <AmountField
        label={t("amount")}
        unit={asset}
        value={transfer.amount}
        error={transfer.problem}
        hint={t("transfer.hint", {
          amount: formatAmount(available, { asset }),
        })}
        onChangeText={transfer.setAmount}
        onMax={transfer.fillMax}
      />
      <RecentMovements kind="transfers" asset={asset} />
    </TransferPage>
  );
};

const TransferScreen = () => {
  const { t } = useTranslation("wallet");
  const query = firstUnready(useSubaccounts(), useAssets());

  if (query.data?.length > 1) return <TransferForm subaccounts={query.data} />;

  return (
    <TransferPage>
      <QueryView query={query}>
        {() => (
          <EmptyState
            drawing="emptyWallet"
            title={t("transfer.needsSecond")}
            hint={t("transfer.needsSecondHint")}
            action={{
              label: t("transfer.createSubaccount"),
              onPress: () => openScreen(ROUTES.SUBACCOUNTS),
            }}
          />
        )}
      </QueryView>
    </TransferPage>
  );
};

export default TransferScreen;
