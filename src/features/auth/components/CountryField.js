import { countries } from "countries-list";
import { useTranslation } from "react-i18next";

import { SelectField, Text } from "../../../shared/components";

const { compare } = new Intl.Collator("en");

const OPTIONS = Object.entries(countries)
  .map(([code, { name, native, alias = [] }]) => ({
    value: code,
    label: name,
    keywords: [native, ...alias],
    right: (
      <Text variant="label" color="muted">
        {code}
      </Text>
    ),
  }))
  .sort((a, b) => compare(a.label, b.label));

export const CountryField = ({ value, error, onChangeText }) => {
  const { t } = useTranslation("auth");

  return (
    <SelectField
      searchable
      label={t("country.label")}
      placeholder={t("country.placeholder")}
      options={OPTIONS}
      value={value}
      error={error}
      onChange={onChangeText}
    />
  );
};
