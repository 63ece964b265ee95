import { countries } from "countries-list";
import { useTranslation } from "react-i18next";

import { OptionSheet, Text } from "../../../shared/components";

const { compare } = new Intl.Collator("en");

const OPTIONS = Object.entries(countries)
  .map(([code, { name }]) => ({
    value: code,
    label: name,
    right: (
      <Text variant="label" color="muted">
        {code}
      </Text>
    ),
  }))
  .sort((a, b) => compare(a.label, b.label));

export const CountrySheet = (props) => {
  const { t } = useTranslation("auth");

  return (
    <OptionSheet
      searchable
      title={t("country.label")}
      options={OPTIONS}
      {...props}
    />
  );
};
