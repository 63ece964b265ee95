import { countries } from "countries-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../../shared/components";
import { CountrySheet } from "../sheets/CountrySheet";

export const CountryField = ({ value, error, onChangeText }) => {
  const { t } = useTranslation("auth");
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t("country.label")}
        placeholder={t("country.placeholder")}
        value={countries[value]?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <CountrySheet
        visible={isOpen}
        value={value}
        onSelect={onChangeText}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
