import assert from "node:assert/strict";
import { test } from "node:test";
import { renderRefusal, texts } from "@tare/rules";
import { textFiles } from "@tare/rules/texts/on-disk.js";
import {
  addPseudoLanguage,
  bypassesTexts,
  PSEUDO,
} from "../../../dev/support/pseudo-language.js";
import { letterOf } from "../../outbox/letters.js";

addPseudoLanguage();

const NAME = "Satoshi";

// Mail writes days and times in this form, which is the same in every language.
const DAY = "2027-01-07";
const MINUTE = "18:49";

const REFUSAL = { code: "internal_error" };
const NAMES = [NAME, "BTC", "USDT", "Tron", "XRP Ledger", DAY, MINUTE];

/** Only these may go into a text as they are. An amount, a time or a word of ours needs a format. */
const VERBATIM = {
  // What users, operators, chains and the API call things.
  [NAME]: `address asset base cause channel character code detail explanation field headline id memo message name network
    networkName newEmail oldEmail otherAsset otherName quote reported roles scope status supportEmail symbol text txHash url`,
  [DAY]: "date",
  // Whole numbers below a thousand, or that are written without separators.
  7: "age bound chainId codesLeft count decimals digits hours limit max maxLength maxLeverage maxTag megabytes min minutes most orderCount",
};

/** The params from which a notice's texts get these. */
const DERIVED = {
  market: { symbol: "PERP_BTC_USDT" },
  networkName: { network: "tron" },
  reason: { reasonCode: REFUSAL.code },
};

const BY_FORMAT = {
  amount: "12345.678",
  owned: "12345.678",
  cents: "12345.678",
  rate: "0.0125",
  time: `${DAY}T${MINUTE}Z`,
  list: [NAME, NAME],
  word: "buy",
  refusal: REFUSAL,
};

function paramsFor(content) {
  const params = {};

  for (const [, name, format] of JSON.stringify(content).matchAll(
    /\{\{(\w+)(?:, (\w+))?\}\}/g,
  )) {
    const verbatim = Object.keys(VERBATIM).find((value) =>
      VERBATIM[value].split(/\s+/).includes(name),
    );
    if (format) params[name] = BY_FORMAT[format];
    else params[name] ??= verbatim ?? `unformatted ${name}`;
  }
  return params;
}

test("every refusal is wholly in the reader's language", () => {
  const sentences = Object.entries(
    texts.getResourceBundle("en", "refusals"),
  ).map(([code, text]) =>
    renderRefusal({ code, params: paramsFor(text) }, PSEUDO),
  );

  assert.ok(sentences.length > 200);
  assert.deepEqual(
    sentences.filter((text) => bypassesTexts(text, NAMES)),
    [],
  );
});

test("so is every notice and mail, in each of its variants", () => {
  const context = { log: { error: ({ err }) => assert.ifError(err) } };
  const kinds = textFiles
    .filter(([path]) => /^en.notices.(?!operator)/.test(path))
    .flatMap(([, content]) => Object.entries(content));

  const lines = kinds.flatMap(([kind, content]) => {
    const params = paramsFor(content);
    for (const name of Object.keys(params))
      Object.assign(params, DERIVED[name]);

    const variants = Object.keys(content.when ?? {}).map((condition) =>
      Object.fromEntries([condition.split("=")]),
    );
    return [{}, ...variants].flatMap((variant) => {
      const { subject, text } = letterOf(context, {
        notice: { kind, topic: "security", params: { ...params, ...variant } },
        reader: { language: PSEUDO, antiPhishingPhrase: NAME },
        subaccount: { name: NAME, isMain: false },
      });
      return [subject, ...text.split("\n")];
    });
  });

  assert.ok(kinds.length > 30);
  assert.deepEqual(
    lines.filter((line) => bypassesTexts(line, NAMES)),
    [],
  );
});
