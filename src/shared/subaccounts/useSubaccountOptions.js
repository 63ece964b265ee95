import { useTranslation } from "react-i18next";

import { formatBrief } from "../../helpers/formatNumber";
import { useMask, useSubaccounts } from "../../hooks";
import { SeriesDot, Tag, Text } from "../components";
import { useAvailable } from "./holdings";
import { useSubaccountsAtRisk } from "./useSubaccountsAtRisk";

const Available = ({ subaccountId, asset }) => {
  const { t } = useTranslation();
  const mask = useMask();
  const amount = mask(
    formatBrief(useAvailable(subaccountId, asset), { asset }),
  );

  return (
    <Text variant="caption" color="muted">
      {t("subaccount.available", { amount })}
    </Text>
  );
};

/** The subaccounts as options of a sheet. With an `asset`, each shows what it has available of it. */
export function useSubaccountOptions(asset) {
  const { t } = useTranslation();
  const { data: subaccounts = [] } = useSubaccounts();
  const atRisk = useSubaccountsAtRisk();

  return subaccounts.map(({ id, name }, index) => ({
    value: id,
    label: name,
    description: asset && <Available subaccountId={id} asset={asset} />,
    left: <SeriesDot index={index} />,
    right: atRisk.includes(id) && (
      <Tag tone="error" label={t("subaccount.atRisk")} />
    ),
  }));
}
