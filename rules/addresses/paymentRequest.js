import { readAddress } from "./address.js";
import { readMemo } from "./memo.js";
import { formatOf, FORMATS } from "./networks/index.js";
import { cleanPasted } from "./pasted.js";
import { explain } from "./problems.js";
import { readAtomicAmount, readCoinAmount } from "./requestedAmount.js";
import { findToken } from "./tokens.js";
import { parseUri } from "./uri.js";

const UNLISTED_TOKEN = { asset: null };

function readParts(text, format) {
  const uri = parseUri(text, format.mayRepeat);
  if (!uri) return { problem: "malformed_request" };

  const { scheme, path, parameters } = uri;
  if (scheme && !format.schemes.includes(scheme)) {
    const other = Object.values(FORMATS).find(({ schemes }) =>
      schemes.includes(scheme),
    );
    if (!other) return { problem: "malformed_request" };

    return { problem: "wrong_network", otherName: other.name };
  }

  // BIP 321: a payer must refuse a request with a `req-` parameter that it does not implement.
  if ([...parameters.keys()].some((name) => name.startsWith("req-"))) {
    return { problem: "unsupported_request" };
  }

  return format.readRequest(path, parameters);
}

/** `token` is a contract or, where a network has no standard for requests, a ticker. */
function requestedAsset(token, chosen) {
  const { coin, coinDecimals, decode } = formatOf(chosen);
  if (!token) return { asset: coin, decimals: coinDecimals };

  const { address } = decode(token);
  if (address) return findToken(address, chosen) ?? UNLISTED_TOKEN;

  return token.toUpperCase() === chosen.asset
    ? { asset: chosen.asset }
    : UNLISTED_TOKEN;
}

function readRequestedAmount({ token, amount, atomicAmount }, chosen) {
  // With neither a token nor an amount, a request is only an address and suits any asset.
  if (!token && Number(atomicAmount ?? amount ?? 0) === 0)
    return { amount: null };

  const { asset, decimals } = requestedAsset(token, chosen);
  if (asset === null) return { problem: "unlisted_token", asset: chosen.asset };
  if (asset !== chosen.asset) {
    return { problem: "wrong_asset", asset: chosen.asset, otherAsset: asset };
  }

  if (!atomicAmount) return readCoinAmount(amount ?? "0");
  if (!Number.isInteger(decimals)) return { problem: "bad_amount" };

  return readAtomicAmount(atomicAmount, decimals);
}

/**
 * Reads a scanned or pasted address or payment URI for `chosen`: `{ asset, network, tokens }`, where
 * `tokens` are the listed `{ asset, network, contract, decimals }`. The answer is
 * `{ address, amount, memo }`, with null for what the request leaves open, or `{ problem, refusal }`.
 * With no `asset`, only the destination is read.
 */
export function readPaymentRequest(input, chosen) {
  const format = formatOf(chosen);
  const text = cleanPasted(input);
  const parts = text === "" ? { problem: "empty" } : readParts(text, format);
  if (parts.problem) return explain(parts, format);

  const recipient = readAddress(parts.recipient, chosen);
  if (recipient.problem) return recipient;

  const amount = chosen.asset
    ? readRequestedAmount(parts, chosen)
    : { amount: null };
  if (amount.problem) return explain(amount, format);

  const memo = readMemo(parts.memo ?? null, chosen);
  if (memo.problem) return memo;

  return { ...recipient, ...amount, ...memo };
}
