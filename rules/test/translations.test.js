// Every language has what English has, in the app's texts and in the server's.

import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

const ROOT = new URL("../../", import.meta.url);
const APP = "src/locales/";
const RULES = "rules/texts/";

const OPERATORS_ONLY = /\boperators?\.json$/;
// English takes these names from a library.
const COUNTRIES = "countries.json";
const PLURAL = /_(one|two|few|many|other)$/;

const languagesIn = (folder) =>
  readdirSync(new URL(folder, ROOT)).filter((name) => !name.includes("."));

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === "string"
      ? [[prefix + name, text]]
      : flatten(text, `${prefix}${name}.`),
  );

function readTexts(folder, language) {
  const url = new URL(`${folder}${language}/`, ROOT);

  return Object.fromEntries(
    readdirSync(url, { recursive: true })
      .filter((file) => file.endsWith(".json"))
      .filter((file) => file !== COUNTRIES && !OPERATORS_ONLY.test(file))
      .flatMap((file) =>
        flatten(JSON.parse(readFileSync(new URL(file, url))), `${file} `),
      ),
  );
}

const paramsOf = (text) =>
  [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join(" ");

/** English, with a text for each plural form of the language wherever it has `_other`. A bare key serves every form. */
function modelFor(english, language) {
  const forms = new Intl.PluralRules(language).resolvedOptions()
    .pluralCategories;
  const model = {};

  for (const [key, text] of Object.entries(english)) {
    const form = key.match(PLURAL)?.[1];
    const as = (other) => key.replace(PLURAL, `_${other}`);

    if (!form || forms.includes(form) || !(as("other") in english))
      model[key] = text;
    if (form === "other") for (const each of forms) model[as(each)] ??= text;
  }
  return model;
}

function faultsOf(english, texts, language) {
  const model = modelFor(english, language);

  return Object.keys({ ...model, ...texts }).flatMap((key) => {
    if (!(key in model)) return `${key} is not in English`;
    if (!texts[key]) return `${key} is missing`;

    const wanted = paramsOf(model[key]);
    return paramsOf(texts[key]) === wanted
      ? []
      : `${key} must have ${wanted || "no parameter"}`;
  });
}

for (const language of languagesIn(APP)) {
  test(`${language} has every text, plural form and parameter, and no more`, () => {
    const faults = [APP, RULES].flatMap((folder) =>
      faultsOf(
        readTexts(folder, "en"),
        readTexts(folder, language),
        language,
      ).map((fault) => `${folder}${language}/${fault}`),
    );
    assert.deepEqual(faults, []);
  });
}

test("a region has a language, and changes only its separators", () => {
  const languages = languagesIn(APP);

  for (const tag of languagesIn(RULES).filter(
    (each) => !languages.includes(each),
  )) {
    assert.ok(languages.includes(tag.split("-")[0]), tag);
    assert.deepEqual(Object.keys(readTexts(RULES, tag)), [
      "numbers.json group",
      "numbers.json point",
    ]);
  }
});

test("the check notices each kind of fault", () => {
  const english = {
    title: "Orders",
    fee: "Fee {{fee, amount}}",
    left_one: "{{count}} order",
    left_other: "{{count}} orders",
  };
  const spanish = {
    fee: "Comisión {{fee}}",
    left_one: "{{count}} orden",
    left_few: "{{count}} órdenes",
    left_other: "{{count}} órdenes",
  };

  assert.deepEqual(faultsOf(english, spanish, "es"), [
    "title is missing",
    "fee must have {{fee, amount}}",
    "left_many is missing",
    "left_few is not in English",
  ]);
});
