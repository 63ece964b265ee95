import { countries } from "countries-list";
import i18next from "i18next";
import memoize from "lodash/memoize";
import { useTranslation } from "react-i18next";

import { SelectField, Text } from "../../../shared/components";

/** A language names countries by their codes in `countries.json`. Any that it leaves out keep their English names. */
const optionsIn = memoize((language) => {
  const { compare } = new Intl.Collator(language);

  return Object.entries(countries)
    .map(([code, { name, native, alias = [] }]) => ({
      value: code,
      label: i18next.getResource(language, "countries", code) ?? name,
      keywords: [name, native, ...alias],
      right: (
        <Text variant="label" color="muted">
          {code}
        </Text>
      ),
    }))
    .sort((a, b) => compare(a.label, b.label));
});

export const CountryField = ({ value, error, onChangeText }) => {
  const { t } = useTranslation("auth");

  return (
    <SelectField
      searchable
      label={t("country.label")}
      placeholder={t("country.placeholder")}
      options={optionsIn(i18next.resolvedLanguage)}
      value={value}
      error={error}
      onChange={onChangeText}
    />
  );
};
