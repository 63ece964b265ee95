import { useTranslation } from "react-i18next";

import { formatAmount } from "../../../../helpers/formatNumber";
import { EmptyState, Notice } from "../../../../shared/components";
import { AssetAndSubaccount } from "../AssetAndSubaccount";
import { NetworkField } from "../NetworkField";

const NetworkChoice = ({ choices }) => {
  const { t } = useTranslation("wallet");
  const { asset, networks, withdrawalsPaused, freeLeft, route, choose } =
    choices;

  if (withdrawalsPaused)
    return (
      <EmptyState
        drawing="security"
        title={t("withdraw.paused", { asset })}
        hint={t("withdraw.pausedHint", { asset })}
      />
    );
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

  return (
    <>
      <AssetAndSubaccount
        subaccountId={choices.subaccountId}
        subaccountLabel={t("from")}
      />
      <NetworkChoice choices={choices} />
    </>
  );
};
