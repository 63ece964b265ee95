import { useState } from "react";

import { useSubaccounts } from "../../hooks";
import { SelectField } from "../components";
import { SubaccountSheet } from "./SubaccountSheet";

/** A form's choice of subaccount. Someone who has only Main is not asked. */
export const SubaccountField = ({ label, value, onChange, asset, style }) => {
  const { data: subaccounts = [] } = useSubaccounts();
  const [isOpen, setIsOpen] = useState(false);

  if (subaccounts.length < 2) return null;

  return (
    <>
      <SelectField
        label={label}
        value={subaccounts.find(({ id }) => id === value)?.name}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <SubaccountSheet
        visible={isOpen}
        title={label}
        asset={asset}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
