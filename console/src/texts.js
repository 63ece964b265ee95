import { renderText, splitSymbol, texts } from "@tare/rules";
import lowerCase from "lodash/lowerCase.js";
import upperFirst from "lodash/upperFirst.js";

/** `t("users:title")`. Params are filled in one pass, so one that a user wrote is never read as a placeholder. */
export const t = renderText;

/** A member of a set of statuses or kinds. Without a text of its own, `on_hold` reads "On hold". */
export const nameOf = (set, member) =>
  texts.exists(`${set}.${member}`)
    ? t(`${set}.${member}`)
    : upperFirst(lowerCase(member));

/** What a column, a fact or a field is called. */
export const labelOf = (name) => t(`labels:${name}`);

export function marketName(symbol) {
  const { type, ...assets } = splitSymbol(symbol);

  return t(`words:market.${type}`, assets);
}

/** What an operator might type to find a market's row. */
export const namesOfMarket = ({ symbol }) => [symbol, marketName(symbol)];

export const roleNames = (roles) =>
  roles.map((role) => nameOf("team:roles", role)).join(", ");

/** Takes the first of the browser's languages in which the console has texts. */
export function chooseLanguage() {
  const language = [...navigator.languages, "en"]
    .flatMap((tag) => [tag, tag.split("-")[0]])
    .find((tag) => texts.hasResourceBundle(tag, "shell"));

  texts.changeLanguage(language);
  document.documentElement.lang = language;

  texts.options.saveMissing = true;
  texts.on("missingKey", (languages, namespace, key) =>
    console.error(`No text for ${namespace}:${key}`),
  );
}
