import { useTranslation } from "react-i18next";

import { OptionSheet } from "../components";
import { useSubaccountOptions } from "./useSubaccountOptions";

/** Picks a subaccount by id. */
export const SubaccountSheet = ({ asset, ...sheet }) => {
  const { t } = useTranslation();
  const options = useSubaccountOptions(asset);

  return (
    <OptionSheet title={t("subaccount.label")} options={options} {...sheet} />
  );
};
