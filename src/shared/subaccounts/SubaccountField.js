import { useTranslation } from "react-i18next";

import { SelectField } from "../components";
import { useSubaccountOptions } from "./useSubaccountOptions";

/** A form's choice of subaccount. Someone who has only Main is not asked, unless their choice has been deleted. */
export const SubaccountField = ({ asset, ...field }) => {
  const { t } = useTranslation();
  const options = useSubaccountOptions(asset);
  const isGone =
    options.length > 0 && !options.some(({ value }) => value === field.value);

  if (options.length < 2 && !isGone) return null;

  return (
    <SelectField
      options={options}
      placeholder={t("subaccount.choose")}
      error={isGone ? t("subaccount.gone") : undefined}
      {...field}
    />
  );
};
