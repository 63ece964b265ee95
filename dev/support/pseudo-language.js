// A language that is made from English, and has no ASCII letter, digit or sign. Whatever still shows one bypassed the texts.

import { texts } from "@tare/rules";

/** ISO 639 keeps this code for private use. */
export const PSEUDO = "qaa";

const FULL_WIDTH_OFFSET = 0xfee0;
const PLACEHOLDER_OR_CHARACTER = /\{\{.*?\}\}|\$t\(.*?\)|<\/?\w+>|[!-~]/g;

const widen = (text) =>
  text.replace(PLACEHOLDER_OR_CHARACTER, (found) =>
    found.length > 1
      ? found
      : String.fromCharCode(found.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );

// The letters of a date's pattern stand for its parts.
const widenPattern = (text) =>
  /MMM|mm|ss/.test(text)
    ? text.replace("YYYY", "YY").replace(/[:,]/g, widen)
    : widen(text);

/** Gives an instance of i18next the language, in every namespace that it has in English. */
export function addPseudoLanguage(catalogue = texts) {
  const english = catalogue.getDataByLanguage("en");

  for (const [namespace, content] of Object.entries(english)) {
    const translate = namespace === "dates" ? widenPattern : widen;
    const translated = JSON.parse(JSON.stringify(content), (key, value) =>
      typeof value === "string" ? translate(value) : value,
    );
    catalogue.addResourceBundle(PSEUDO, namespace, translated);
  }
  catalogue.addResources(PSEUDO, "numbers", { group: "．", point: "，" });
}

const ENGLISH = /[a-z%$]|\d[.,:]\d|(?<![\d，])\d{4}/i;

/** Whether a text has an English word or number, beside the `names` that are the same in every language. */
export const bypassesTexts = (text, names) =>
  ENGLISH.test(
    [...names]
      .sort((a, b) => b.length - a.length)
      .reduce((rest, name) => rest.replaceAll(name, " "), text),
  );
