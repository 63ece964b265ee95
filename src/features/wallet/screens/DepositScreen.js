import { useTranslation } from "react-i18next";

import { useAssets, useRestriction, useSubaccounts } from "../../../hooks";
import { Notice, QueryView } from "../../../shared/components";
import { RestrictionHero } from "../../../shared/status";
import { AssetAndSubaccount } from "../components/AssetAndSubaccount";
import { DepositAddress } from "../components/DepositAddress";
import { FormPage } from "../components/FormPage";
import { RecentMovements } from "../components/history/RecentMovements";
import { NetworkField } from "../components/NetworkField";
import { IncomingDeposits } from "../components/overview/IncomingDeposits";
import { firstUnready } from "../helpers/firstUnready";
import { useNetworks } from "../hooks/useNetworks";
import {
  useChosenSubaccountId,
  useWalletParams,
} from "../hooks/useWalletParams";

const DepositSteps = () => {
  const { t } = useTranslation("wallet");
  const { asset, network, choose } = useWalletParams();
  const subaccountId = useChosenSubaccountId();
  const { networks, terms } = useNetworks(asset, network);
  const hasNetworks = networks.length > 0;

  return (
    <>
      <IncomingDeposits />
      <AssetAndSubaccount
        subaccountId={subaccountId}
        subaccountLabel={t("deposit.into")}
      />
      {hasNetworks && (
        <NetworkField
          networks={networks}
          value={terms?.network}
          describe={({ confirmations }) =>
            t("deposit.arrives", { count: confirmations })
          }
          onChange={(next) => choose({ network: next })}
        />
      )}

      {terms && subaccountId && (
        <DepositAddress
          subaccountId={subaccountId}
          asset={asset}
          terms={terms}
        />
      )}
      {!terms && (
        <Notice
          message={t(hasNetworks ? "deposit.sameNetwork" : "noNetworks", {
            asset,
          })}
        />
      )}
      <RecentMovements kind="deposits" asset={asset} />
    </>
  );
};

const DepositScreen = () => {
  const query = firstUnready(useAssets(), useSubaccounts());
  const restriction = useRestriction("deposits");

  if (restriction)
    return (
      <FormPage kind="deposits">
        <IncomingDeposits />
        <RestrictionHero activity="deposits" />
      </FormPage>
    );

  return (
    <FormPage kind="deposits">
      <QueryView query={query}>{() => <DepositSteps />}</QueryView>
    </FormPage>
  );
};

export default DepositScreen;
