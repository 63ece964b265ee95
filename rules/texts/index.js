// The catalogue of what the server has to say. The API, mail and the app all render from it.

import { textFiles } from "#text-files";
import i18next from "i18next";
import { abs, DECIMALS, formatUnits, parseUnits } from "../decimal.js";

// Unlike a hyphen, it is as wide as the plus, and screen readers say "minus".
const MINUS = "−";

/** i18next's resources, from `[path, texts]` pairs. A path is `language/namespace.json` or `language/namespace/*`. */
export function toResources(files) {
  const resources = {};

  for (const [path, content] of files) {
    const [language, namespace] = path.match(/[\w-]+/g);
    resources[language] ??= {};
    Object.assign((resources[language][namespace] ??= {}), content);
  }
  return resources;
}

/** On the server its language stays English, and mail names its reader's with `lng`. */
export const texts = i18next.createInstance();

texts.init({
  lng: "en",
  fallbackLng: "en",
  resources: toResources(textFiles),
  // Neither the app nor mail reads a text as markup.
  interpolation: { escapeValue: false },
});

/** Rounds half away from zero. */
export function roundToDecimals(units, decimals) {
  const step = BigInt("1".padEnd(DECIMALS - decimals + 1, "0"));
  const magnitude = ((abs(units) + step / 2n) / step) * step;

  return units < 0n ? -magnitude : magnitude;
}

/** The `group` and `point` of a language's numbers. */
export const separatorsOf = (language = texts.language) =>
  texts.store.data[language]?.numbers ?? texts.store.data.en.numbers;

/** Every digit, and at least `decimals` of them after the point, with the language's separators. `unit` names a text of numbers.json. */
export function writeNumber(units, options = {}) {
  const { decimals = 0, signed = false, unit, language } = options;
  const { group, point } = separatorsOf(language);

  const [whole, fraction = ""] = formatUnits(abs(units)).split(".");
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  const padded = fraction.padEnd(decimals, "0");
  const digits = padded ? grouped + point + padded : grouped;
  const number = unit
    ? renderText(`numbers:${unit}`, { number: digits }, language)
    : digits;

  if (units < 0n) return MINUS + number;
  return signed && units > 0n ? `+${number}` : number;
}

const PLACEHOLDER = /\{\{(\w+)(?:, (\w+))?\}\}/g;

/**
 * i18next finds the text and its plural. Its own filling copies every param for each placeholder, which in a cascade's
 * mail left 14 KB a letter for the full garbage collection that stalls the engine.
 */
export function renderText(key, params = {}, language) {
  const text = texts.t(key, {
    lng: language,
    count: params.count,
    skipInterpolation: true,
  });

  return text.replace(PLACEHOLDER, (placeholder, name, format) => {
    const value = params[name];
    if (!(name in params)) return placeholder;

    return texts.format(value, format, language, { mask: params.mask }) ?? "";
  });
}

/** The sentence for a refusal. One from a newer server, whose code is not known here, has only its `reason`. */
export function renderRefusal({ code, params, reason }, language) {
  const key = `refusals:${code}${params?.case ? `.${params.case}` : ""}`;

  return texts.exists(key) ? renderText(key, params ?? {}, language) : reason;
}

/** The exchange names everyone's first subaccount in English. Until they rename it, it reads in their language. */
export const subaccountName = ({ name }, language) =>
  name === texts.store.data.en.words.main
    ? renderText("words:main", {}, language)
    : name;

const toUnits = (value) => parseUnits(String(value));

const AVERAGE_DIGITS = 6;

/** Keeps six digits, and always the cents. */
function roundAverage(units) {
  const spare = Math.max(0, String(units).length - AVERAGE_DIGITS);

  return roundToDecimals(units, Math.max(2, DECIMALS - spare));
}

/** What a placeholder may name after its comma, as in `{{needed, amount}}`. */
const FORMATS = {
  amount: (value, language) => writeNumber(toUnits(value), { language }),
  // An amount that tells what the reader owns. The app hides it with a `mask` among the params.
  owned: (value, language, { mask = String }) =>
    mask(FORMATS.amount(value, language)),
  average: (value, language) =>
    writeNumber(roundAverage(toUnits(value)), { language }),
  cents: (value, language) =>
    writeNumber(roundToDecimals(toUnits(value), 2), { language, decimals: 2 }),
  rate: (value, language) =>
    writeNumber(toUnits(value) * 100n, { language, unit: "percent" }),
  time(value, language) {
    const time = new Date(value).toISOString().slice(0, 16).replace("T", " ");
    return renderText("numbers:utc", { time }, language);
  },
  list: (values) => values.join(", "),
  word: (value, language) => renderText(`words:${value}`, {}, language),
  refusal: renderRefusal,
};

for (const [name, format] of Object.entries(FORMATS))
  texts.services.formatter.add(name, format);
