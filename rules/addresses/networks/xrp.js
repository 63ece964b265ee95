import { sha256 } from "@noble/hashes/sha2.js";
import { base58, base58xrp, createBase58check, hex } from "@scure/base";
import { asciiDigits } from "../../input/digits.js";
import { decodeBase58Check, decodeVersioned } from "./base58.js";

const SHAPE = /^r.{24,34}$/;
const X_ADDRESS_SHAPE = /^[XT].{46}$/;
const ACCOUNT_VERSION = 0x00;
const MAX_TAG = 4_294_967_295;
const TAG_PARAMETERS = [
  "dt",
  "tag",
  "memo",
  "destinationtag",
  "destination_tag",
];

// XLS-5, as hex: the mainnet prefix, the account, a flag, a little-endian tag and four reserved bytes.
const X_ADDRESS_LAYOUT = /^0544(.{40})(?:0{10}|01(.{8}))0{8}$/;

function unpackXAddress(text) {
  const decoded = decodeBase58Check(text, base58xrp);
  if (decoded.problem) return decoded;
  if (text.startsWith("T")) return { problem: "testnet" };

  const [, account, tag] =
    X_ADDRESS_LAYOUT.exec(hex.encode(decoded.bytes)) ?? [];
  if (!account) return { problem: "malformed" };

  const payload = Uint8Array.of(ACCOUNT_VERSION, ...hex.decode(account));
  const checked = base58.decode(createBase58check(sha256).encode(payload));

  return {
    recipient: base58xrp.encode(checked),
    tag: tag && String(new DataView(hex.decode(tag).buffer).getUint32(0, true)),
  };
}

function decode(text) {
  // An X-address holds a tag, which a caller that reads only the address would lose.
  if (X_ADDRESS_SHAPE.test(text)) return { problem: "x_address" };
  if (!SHAPE.test(text)) return { problem: "malformed" };

  const decoded = decodeVersioned(text, base58xrp);
  if (decoded.problem || decoded.version === ACCOUNT_VERSION) return decoded;

  return { problem: "malformed" };
}

/** An exchange cannot credit a payment that lacks its tag, so "no tag" must be said, as `null`. */
function readMemo(text) {
  if (text === null) return { memo: null };
  if (!text) return { problem: "tag_required" };

  const digits = asciiDigits(text).replace(/\s/g, "");
  if (!/^\d+$/.test(digits) || Number(digits) > MAX_TAG) {
    return { problem: "bad_tag", maxTag: MAX_TAG };
  }

  return { memo: String(Number(digits)) };
}

function readRequest(path, parameters) {
  if (parameters.has("invoiceid")) return { problem: "unsupported_request" };

  const target = X_ADDRESS_SHAPE.test(path)
    ? unpackXAddress(path)
    : { recipient: path };
  if (target.problem) return target;

  const tags = [
    target.tag,
    ...TAG_PARAMETERS.map((name) => parameters.get(name)),
  ];
  const [memo, ...otherTags] = new Set(tags.filter(Boolean));
  if (otherTags.length > 0) return { problem: "malformed_request" };

  return {
    recipient: target.recipient,
    token: parameters.get("currency"),
    amount: parameters.get("amount"),
    memo,
  };
}

export const xrp = {
  name: "XRP Ledger",
  coin: "XRP",
  family: "xrp",
  schemes: ["xrp", "xrpl", "ripple"],
  burnAddresses: [
    // The genesis account, whose secret is public.
    "rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh",
    "rrrrrrrrrrrrrrrrrNAMEtxvNvQ",
    "rrrrrrrrrrrrrrrrrrrn5RM1rHd",
  ],
  knownTokens: [],
  decode,
  readMemo,
  readRequest,
};
