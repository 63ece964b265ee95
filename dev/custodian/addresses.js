import { createHash, randomBytes } from "node:crypto";
import { base58, base58xrp, bech32, createBase58check, hex } from "@scure/base";
import { describeNetwork } from "@tare/rules";

const TRON_VERSION = 0x41;
const XRP_VERSION = 0x00;

const sha256 = (data) => createHash("sha256").update(data).digest();
const accountOf = (id) => sha256(id).subarray(0, 20);

const versioned = (version, id) =>
  createBase58check(sha256).encode(Uint8Array.of(version, ...accountOf(id)));

// As at real custodians, all XRP goes to one account and the tag says whose it is.
const XRP_ACCOUNT = base58xrp.encode(
  base58.decode(versioned(XRP_VERSION, "omnibus")),
);

const DESTINATIONS = {
  bitcoin: (id) => ({
    address: bech32.encode("bc", [0, ...bech32.toWords(accountOf(id))]),
  }),
  evm: (id) => ({ address: `0x${hex.encode(accountOf(id))}` }),
  tron: (id) => ({ address: versioned(TRON_VERSION, id) }),
  solana: (id) => ({ address: base58.encode(sha256(id)) }),
  xrp: (id) => ({
    address: XRP_ACCOUNT,
    memo: String(sha256(id).readUInt32BE()),
  }),
};

const familyOf = (network) =>
  describeNetwork({ network }).chainId ? "evm" : network;

/** A well-formed address to which nobody has a key, the same for the same id. */
export const addressFor = (id, network) => ({
  memo: null,
  ...DESTINATIONS[familyOf(network)](id),
});

export function newTxHash(network) {
  if (network === "solana") return base58.encode(randomBytes(64));

  const digits = hex.encode(randomBytes(32));
  return familyOf(network) === "evm" ? `0x${digits}` : digits;
}
