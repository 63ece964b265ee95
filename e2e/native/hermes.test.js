// Every other test runs the app in Node or Chromium, which have much that Hermes lacks.

import assert from "node:assert/strict";
import { relative } from "node:path";
import { test } from "node:test";
import { ESLint } from "eslint";
import { ROOT } from "../../dev/scripts/run.js";

// What React Native adds to the language. Its `URL` is left out because it is only partly written.
const PHONE_GLOBALS = `
  __DEV__ AbortController Blob cancelAnimationFrame cancelIdleCallback clearInterval clearTimeout console
  fetch FileReader FormData Headers Intl performance process queueMicrotask requestAnimationFrame
  requestIdleCallback require Response setInterval setTimeout URLSearchParams WebSocket XMLHttpRequest
`;

const MISSING_METHODS = `
  formatRange formatToParts intersection isDisjointFrom isSubsetOf isSupersetOf isWellFormed
  symmetricDifference throwIfAborted toSorted toWellFormed union
`;

const MISSING_MEMBERS = `
  Array.fromAsync Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules
  Intl.RelativeTimeFormat Intl.Segmenter Map.groupBy Object.groupBy Promise.try Promise.withResolvers
  RegExp.escape
`;

const MISSING_SYNTAX = [
  "Property[key.name='notation'][value.value='compact']",
  "Property[key.name='signDisplay']",
  // Iterator helpers, as in `map.values().filter(…)`.
  "MemberExpression[property.name!='next'][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]",
];

const words = (text) => text.trim().split(/\s+/);

function toRestriction(member) {
  const [object, property] = member.split(".");
  return { object, property };
}

const eslint = new ESLint({
  cwd: ROOT,
  allowInlineConfig: false,
  overrideConfigFile: true,
  overrideConfig: {
    languageOptions: {
      ecmaVersion: 2022,
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: Object.fromEntries(
        words(PHONE_GLOBALS).map((name) => [name, "readonly"]),
      ),
    },
    rules: {
      "no-undef": "error",
      "no-restricted-syntax": ["error", ...MISSING_SYNTAX],
      "no-restricted-properties": [
        "error",
        ...words(MISSING_METHODS).map((property) => ({ property })),
        ...words(MISSING_MEMBERS).map(toRestriction),
      ],
    },
    ignores: ["rules/test/**", "rules/texts/on-disk.js"],
  },
});

test("the app and its rules use nothing that Hermes lacks", async () => {
  const results = await eslint.lintFiles(["index.js", "src", "rules"]);
  const findings = results.flatMap(({ filePath, messages }) =>
    messages.map(
      ({ line, message }) => `${relative(ROOT, filePath)}:${line} ${message}`,
    ),
  );

  assert.deepEqual(findings, []);
});

test("the check notices a missing global, member, method or option", async () => {
  const rulesByCode = {
    "crypto.randomUUID()": "no-undef",
    "new Intl.PluralRules()": "no-restricted-properties",
    "[].toSorted()": "no-restricted-properties",
    "new Map().values().map(String)": "no-restricted-syntax",
    "new Intl.NumberFormat('en', { notation: 'compact' })":
      "no-restricted-syntax",
  };

  for (const [code, rule] of Object.entries(rulesByCode)) {
    const [{ messages }] = await eslint.lintText(code);

    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      [rule],
      code,
    );
  }
});
