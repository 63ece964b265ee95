import { useTranslation } from "react-i18next";

import { positiveUnits } from "../../../helpers/amounts";
import { formatBrief } from "../../../helpers/formatNumber";
import {
  useAssets,
  useMask,
  useRestriction,
  useSubaccounts,
} from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import {
  AmountField,
  EmptyState,
  FieldError,
  QueryView,
} from "../../../shared/components";
import {
  RestrictionHero,
  WriteButton,
  WriteStatus,
} from "../../../shared/status";
import { StopWarning, UnreadBalance } from "../../../shared/subaccounts";
import { AssetField } from "../components/AssetField";
import { FormPage } from "../components/FormPage";
import { RecentMovements } from "../components/history/RecentMovements";
import { TransferEnds } from "../components/TransferEnds";
import { firstUnready } from "../helpers/firstUnready";
import { useTransfer } from "../hooks/useTransfer";

const TransferForm = ({ subaccounts }) => {
  const { t } = useTranslation("wallet");
  const mask = useMask();
  const transfer = useTransfer(subaccounts);
  const { asset, from, to, available, write } = transfer;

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
    <FormPage kind="transfers" footer={footer}>
      <TransferEnds transfer={transfer} />
      <FieldError
        message={from && to ? undefined : t("common:subaccount.gone")}
      />
      <AssetField
        value={asset}
        subaccountId={from?.id}
        onChange={transfer.setAsset}
      />
      <AmountField
        label={t("amount")}
        unit={asset}
        value={transfer.amount}
        error={transfer.problem}
        hint={t("transfer.hint", {
          amount: mask(formatBrief(available, { asset })),
        })}
        onChangeText={transfer.setAmount}
        isMaxKnown={available !== undefined}
        onMax={transfer.fillMax}
      />
      <UnreadBalance subaccountId={from?.id} />
      {!write.isUnsettled && (
        <StopWarning
          subaccountId={from?.id}
          asset={asset}
          amount={positiveUnits(transfer.amount)}
        />
      )}
      <RecentMovements kind="transfers" asset={asset} />
    </FormPage>
  );
};

const TransferScreen = () => {
  const { t } = useTranslation("wallet");
  const query = firstUnready(useSubaccounts(), useAssets());
  const restriction = useRestriction();

  if (restriction) {
    return (
      <FormPage kind="transfers">
        <RestrictionHero />
      </FormPage>
    );
  }
  if (query.data?.length > 1) return <TransferForm subaccounts={query.data} />;

  return (
    <FormPage kind="transfers">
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
    </FormPage>
  );
};

export default TransferScreen;
