import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { Notice } from "../../../../shared/components";
import { SubaccountField } from "../../../../shared/subaccounts";
import { AssetField } from "../AssetField";
import { NetworkField } from "../NetworkField";

const NetworkChoice = ({ choices }) => {
  const { t } = useTranslation("wallet");
  const { asset, networks, withdrawalsPaused, freeLeft, route, choose } =
    choices;

  if (withdrawalsPaused)
    return <Notice tone="warning" message={t("withdraw.paused", { asset })} />;
  if (networks.length === 0)
    return <Notice message={t("noNetworks", { asset })} />;

  const describe = ({ withdrawalFee, minWithdrawal }) =>
    t(freeLeft > 0 ? "withdraw.freeTerms" : "withdraw.terms", {
      fee: formatAmount(withdrawalFee, { asset }),
      minimum: formatAmount(minWithdrawal, { asset }),
    });

  return (
    <>
      <NetworkField
        networks={networks}
        value={route?.network}
        describe={describe}
        onChange={(network) => choose({ network })}
      />
      {!route && <Notice message={t("withdraw.sameNetwork")} />}
    </>
  );
};

export const RouteFields = ({ choices }) => {
  const { t } = useTranslation("wallet");
  const { asset, subaccountId, choose } = choices;

  return (
    <>
      <SubaccountField
        label={t("from")}
        value={subaccountId}
        asset={asset}
        onChange={(id) => choose({ subaccountId: id })}
      />
      <AssetField
        value={asset}
        subaccountId={subaccountId}
        onChange={(next) => choose({ asset: next, network: undefined })}
      />
      <NetworkChoice choices={choices} />
    </>
  );
};
