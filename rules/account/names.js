import { Refusal } from "../refusal.js";

export const MAX_SUBACCOUNT_NAME_LENGTH = 24;
const MAX_API_KEY_NAME_LENGTH = 40;
const MAX_LEGAL_NAME_LENGTH = 120;
export const MIN_PHRASE_LENGTH = 4;
export const MAX_PHRASE_LENGTH = 32;

// Control characters, lone surrogates, and all that takes no ink: zero-width marks, fillers and the blank of Braille.
const UNPRINTABLE =
  /[\p{Cc}\p{Cs}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

// Unseen, yet part of the spelling: what shapes an emoji, and the joiners of Persian and of India's scripts.
const EMOJI_SHAPING =
  /([\p{Extended_Pictographic}\p{Emoji_Modifier}])\uFE0F?(?:\u200D(?=\p{Extended_Pictographic}))?|\uFE0F(?=\u20E3)/gu;
const LETTER_JOINING = /([\u0620-\u0DFF])(?:\u200C|\u200D)/gu;

const isPrintable = (text) =>
  !UNPRINTABLE.test(
    text.replace(EMOJI_SHAPING, "$1").replace(LETTER_JOINING, "$1"),
  );

export const normalizeName = (text) =>
  text.normalize().trim().replace(/\s+/g, " ");

export const nameProblem = (maxLength) => (name) => {
  if (name === "") return new Refusal("name_missing");
  if ([...name].length > maxLength)
    return new Refusal("name_too_long", { maxLength });

  return isPrintable(name) ? null : new Refusal("name_unprintable");
};

export const subaccountNameProblem = nameProblem(MAX_SUBACCOUNT_NAME_LENGTH);
export const apiKeyNameProblem = nameProblem(MAX_API_KEY_NAME_LENGTH);
export const legalNameProblem = nameProblem(MAX_LEGAL_NAME_LENGTH);

/** The anti-phishing phrase, which is normalised as a name is. */
export function phraseProblem(phrase) {
  const [min, max] = [MIN_PHRASE_LENGTH, MAX_PHRASE_LENGTH];
  const { length } = [...phrase];
  if (length < min || length > max)
    return new Refusal("phrase_length", { min, max });

  return isPrintable(phrase) ? null : new Refusal("phrase_unprintable");
}
