// The most that a QR code holds.
const MAX_LENGTH = 4296;
const URI = /^(?:([a-z][a-z0-9+.-]*):(?:\/\/)?)?([^?]*)(?:\?([^]*))?$/i;

function decodePair(pair) {
  const [name, ...value] = pair.split("=");

  try {
    return {
      name: decodeURIComponent(name).toLowerCase(),
      value: decodeURIComponent(value.join("=").replace(/\+/g, " ")),
    };
  } catch {
    return null;
  }
}

/**
 * Splits `scheme:path?query`, where only the path is required, with the scheme and the parameters' names
 * in lower case. The answer is null if an escape is broken or a parameter is given twice that may not be.
 */
export function parseUri(text, mayRepeat = () => false) {
  if (text.length > MAX_LENGTH) return null;

  const [, scheme, path, query = ""] = URI.exec(text);
  const pairs = query.split("&").filter(Boolean).map(decodePair);
  if (pairs.includes(null)) return null;

  const seen = new Set();
  const parameters = new Map();
  for (const { name, value } of pairs) {
    if (seen.has(name) && !mayRepeat(name)) return null;

    seen.add(name);
    if (value !== "" && !parameters.has(name)) parameters.set(name, value);
  }

  return { scheme: scheme?.toLowerCase(), path, parameters };
}
