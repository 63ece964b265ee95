import { countries } from "countries-list";
import once from "lodash/once.js";

import { toChoices } from "../../actions/fields.js";
import { countryName } from "../../format.js";

export const countryChoices = once(() =>
  toChoices(Object.keys(countries), countryName).sort((a, b) =>
    a.label.localeCompare(b.label),
  ),
);
