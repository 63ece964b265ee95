const ACCENTS_AND_SEPARATORS = /[\u0300-\u036f]|[\s/_.'’-]/g;

const simplify = (text) =>
  String(text)
    .normalize("NFD")
    .replace(ACCENTS_AND_SEPARATORS, "")
    .toLowerCase();

/** Whether any of `texts` holds what was typed, whatever its case, accents and separators: `btc usdt` finds `BTC/USDT`. */
export function matchesSearch(search, ...texts) {
  const wanted = simplify(search);
  return texts.some((text) => simplify(text ?? "").includes(wanted));
}
