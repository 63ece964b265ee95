import { useTranslation } from "react-i18next";

import { CoinIcon, SelectField } from "../../../shared/components";
import { useAssetOptions } from "../../../shared/subaccounts";

export const AssetField = ({ value, subaccountId, onChange, style }) => {
  const { t } = useTranslation("wallet");
  const options = useAssetOptions(subaccountId);

  return (
    <SelectField
      searchable
      label={t("asset")}
      sheetTitle={t("chooseAsset")}
      options={options}
      value={value}
      left={<CoinIcon asset={value} size={24} />}
      onChange={onChange}
      style={style}
    />
  );
};
