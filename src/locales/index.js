// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import "intl-pluralrules";
import { texts, toResources } from "@tare/rules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { formatDateTime } from "../helpers/formatTime";

const read = require.context(".", true, /\.json$/);

i18next.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  resources: toResources(read.keys().map((path) => [path, read(path)])),
  // Native text is never read as markup.
  interpolation: { escapeValue: false },
});

// What the server says follows the app's language, and the phone's time zone.
i18next.on("languageChanged", (language) => texts.changeLanguage(language));
texts.services.formatter.add("time", formatDateTime);
