import i18next from "i18next";

import { keyPatternsIn, readSources } from "./support/textUses";

const keysOf = (texts, prefix) =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === "string"
      ? prefix + name
      : keysOf(text, `${prefix}${name}.`),
  );

const KEYS = Object.entries(i18next.getDataByLanguage("en")).flatMap(
  ([namespace, texts]) => keysOf(texts, `${namespace}:`),
);

const APP = readSources("src");

const wordsIn = (code) =>
  new Set([...code.match(/\w+/g), ...code.match(/[\w.:]+/g)]);

// Some words reach the app from outside: statuses from the server, and kinds of biometrics from the keychain.
const SOURCES = [...APP, ...readSources("rules"), ...readSources("server")];
const ALL_WORDS = wordsIn(
  [...SOURCES.map(({ code }) => code), "Face Iris OpticID"].join("\n"),
);

const USES = APP.flatMap(({ file, code }) =>
  keyPatternsIn(code).map((pattern) => ({
    file,
    pattern,
    shape: new RegExp(
      `^${pattern.replaceAll(".", "\\.").replaceAll("*", "(.+)")}$`,
    ),
    // A key that is all variable must be spelled out in the same file.
    words: /(^|:)\*$/.test(pattern) ? wordsIn(code) : ALL_WORDS,
  })),
);

/** Code names a key without the ending that i18next adds for a count or a context. */
const namesOf = (key) => [key, key.replace(/_[^.]+$/, "")];

const isSpelled = (part, words) =>
  part.split("_").every((word) => words.has(word)) || words.has(part);

const reaches = ({ shape, words }, key) =>
  namesOf(key).some((name) =>
    shape
      .exec(name)
      ?.slice(1)
      .every((part) => isSpelled(part, words)),
  );

test("every text is used", () => {
  const unused = KEYS.filter((key) => !USES.some((use) => reaches(use, key)));

  expect(unused).toEqual([]);
});

test("every key that is used has a text", () => {
  const missing = USES.filter((use) => !KEYS.some((key) => reaches(use, key)));

  expect(missing.map(({ file, pattern }) => `${pattern} in ${file}`)).toEqual(
    [],
  );
});
