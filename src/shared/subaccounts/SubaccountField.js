import { SelectField } from "../components";
import { useSubaccountOptions } from "./useSubaccountOptions";

/** A form's choice of subaccount. Someone who has only Main is not asked. */
export const SubaccountField = ({ asset, ...field }) => {
  const options = useSubaccountOptions(asset);

  if (options.length < 2) return null;

  return <SelectField options={options} {...field} />;
};
