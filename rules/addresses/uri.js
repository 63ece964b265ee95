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
 * in lower case. The answer is null if an escape is broken or a parameter has two values.
 */
export function parseUri(text) {
  if (text.length > MAX_LENGTH) return null;

  const [, scheme, path, query = ""] = URI.exec(text);
  const pairs = query.split("&").map(decodePair);
  if (pairs.includes(null)) return null;

  const filled = pairs.filter(({ value }) => value !== "");
  const parameters = new Map(filled.map(({ name, value }) => [name, value]));
  if (filled.some(({ name, value }) => parameters.get(name) !== value))
    return null;

  return { scheme: scheme?.toLowerCase(), path, parameters };
}
