// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import "intl-pluralrules";
import { separatorsOf, texts, toResources } from "@tare/rules";
import i18next from "i18next";
import lowerCase from "lodash/lowerCase";
import upperFirst from "lodash/upperFirst";
import moment from "moment";
import { initReactI18next } from "react-i18next";
import {
  findBestLanguageTag,
  getNumberFormatSettings,
} from "react-native-localize";

import { formatDateTime } from "../helpers/formatTime";

const read = require.context(".", true, /\.json$/);
const resources = toResources(
  Array.from(read.keys(), (path) => [path, read(path)]),
);

/** With their regions, such as `es-MX`, which have other separators and no folder here. */
export const allLanguages = () => Object.keys(texts.store.data).sort();

/** The first of the phone's languages that has a folder here, or a region of it with the phone's decimal mark. */
export function phoneLanguage() {
  const language =
    findBestLanguageTag(Object.keys(resources))?.languageTag ?? "en";
  const { decimalSeparator } = getNumberFormatSettings();

  const fits = (tag) =>
    `${tag}-`.startsWith(`${language}-`) &&
    separatorsOf(tag).point === decimalSeparator;

  return allLanguages().find(fits) ?? language;
}

/** A newer server may send a status or a kind that has no text here. In a known set, `on_hold` reads "On hold". */
function nameUnknown(key, defaultValue) {
  const [, set, member] = key.match(/^(.+)\.([^.]+)$/) ?? [];
  const isOfKnownSet = set && i18next.exists(set, { returnObjects: true });

  return defaultValue ?? (isOfKnownSet ? upperFirst(lowerCase(member)) : key);
}

// What the server says follows the app's language, and the phone's time zone.
texts.services.formatter.add("time", formatDateTime);

i18next.on("languageChanged", (language) => {
  texts.changeLanguage(language);

  // Moment's own locales are code, which each language would have to import.
  moment.updateLocale("en", {
    monthsShort: i18next.t("dates:months").split(" "),
  });
});

i18next.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  resources,
  appendNamespaceToMissingKey: true,
  parseMissingKeyHandler: nameUnknown,
  // Native text is never read as markup.
  interpolation: { escapeValue: false },
});
