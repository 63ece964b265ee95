import { useTranslation } from "react-i18next";

import { formatAmount } from "../../helpers/formatNumber";
import { useSubaccounts } from "../../hooks";
import { OptionSheet, SeriesDot, Text } from "../components";
import { useAvailable } from "./holdings";

const Available = ({ subaccountId, asset }) => {
  const { t } = useTranslation();
  const amount = formatAmount(useAvailable(subaccountId, asset), { asset });

  return (
    <Text variant="caption" color="muted">
      {t("subaccount.available", { amount })}
    </Text>
  );
};

/** Picks a subaccount by id. With an `asset`, each shows what it has available of it. */
export const SubaccountSheet = ({ asset, ...sheet }) => {
  const { t } = useTranslation();
  const { data: subaccounts = [] } = useSubaccounts();

  const options = subaccounts.map(({ id, name }, index) => ({
    value: id,
    label: name,
    description: asset && <Available subaccountId={id} asset={asset} />,
    left: <SeriesDot index={index} />,
  }));

  return (
    <OptionSheet title={t("subaccount.label")} options={options} {...sheet} />
  );
};
