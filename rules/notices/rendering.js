// A kind's texts are under its name in `texts/<language>/notices/`:
//
// - `title` and `body`: what the app and the mail both say
// - `subject`: the mail's, if it should say more than the title
// - `facts`: lines of the mail by param, each left out if its param is
// - `mail` and `footer`: further paragraphs of the mail
// - `when`: any of the above for one value of a param, as in `"when": { "outcome=rejected": { "title": … } }`

import { formatOf } from "../addresses/index.js";
import { splitSymbol } from "../symbols.js";
import { renderRefusal, renderText, texts } from "../texts/index.js";

const english = (key) => texts.getResource("en", "notices", key);

/** A notice's params, and what its texts may name besides. */
function noticeValues(params, language) {
  const { symbol, network, reasonCode, reasonParams, reason } = params;
  const values = { reason, ...params };

  if (symbol) {
    const { type, base, quote } = splitSymbol(symbol);
    const market = renderText(
      `words:market.${type}`,
      { base, quote },
      language,
    );
    Object.assign(values, { market, base, quote });
  }
  if (network) values.networkName = formatOf({ network }).name;
  if (reasonCode) {
    const refusal = { code: reasonCode, params: reasonParams, reason };
    values.reason = renderRefusal(refusal, language) ?? "";
  }
  return values;
}

function renderParts({ kind, params }, parts, language) {
  const values = noticeValues(params, language);
  const render = (key) => renderText(`notices:${key}`, values, language).trim();

  const holds = (condition) => {
    const [name, value] = condition.split("=");
    return String(params[name]) === value;
  };
  const places = Object.keys(english(kind).when ?? {})
    .filter(holds)
    .map((condition) => `${kind}.when.${condition}`)
    .concat(kind);

  function renderPart(part) {
    const key = places
      .map((place) => `${place}.${part}`)
      .find((each) => english(each) !== undefined);
    if (!key) return undefined;

    const text = render(key);
    // Someone's own words stay as they were written.
    if (Object.values(params).includes(text)) return text;

    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  const renderFacts = () =>
    Object.keys(english(kind).facts ?? {})
      .filter((name) => values[name])
      .map((name) => renderPart(`facts.${name}`));

  return Object.fromEntries(
    parts.map((part) => [
      part,
      part === "facts" ? renderFacts() : renderPart(part),
    ]),
  );
}

/**
 * The named parts of a notice's texts, in a language. It never throws: a kind that is not known here, or whose params
 * do not fit its texts, gets the title and body that came with it or plain ones, beside the `fault`.
 */
export function renderNotice(notice, parts, language) {
  try {
    return renderParts(notice, parts, language);
  } catch (fault) {
    const plain = (part) =>
      notice[part] ?? renderText(`notices:unknown.${part}`, {}, language);

    return { title: plain("title"), body: plain("body"), fault };
  }
}
