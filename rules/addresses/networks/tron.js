import { base58 } from "@scure/base";
import { decodeVersioned } from "./base58.js";

const SHAPE = /^T.{33}$/;
const VERSION = 0x41;

function decode(text) {
  if (!SHAPE.test(text)) return { problem: "malformed" };

  const decoded = decodeVersioned(text, base58);
  if (decoded.problem || decoded.version === VERSION) return decoded;

  return { problem: "malformed" };
}

/** Tron has no standard for requests. Wallets follow BIP 21 and add the token. */
const readRequest = (path, parameters) => ({
  recipient: path,
  token: parameters.get("token") ?? parameters.get("contractaddress"),
  amount: parameters.get("amount"),
  memo: parameters.get("memo"),
});

export const tron = {
  name: "Tron",
  coin: "TRX",
  tokenStandard: "TRC-20",
  family: "tron",
  schemes: ["tron"],
  burnAddresses: ["TLsV52sRDL79HXGGm9yzwKibb6BeruhUzy"],
  knownTokens: [
    { asset: "USDT", contract: "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t" },
    { asset: "USDC", contract: "TEkxiTehnzSmSe2XqrBj4w32RUN966rdz8" },
  ],
  decode,
  readRequest,
};
