import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { base58, base58xrp, bech32, bech32m } from "@scure/base";
import fc from "fast-check";
import { formatUnits, readAddress, readPaymentRequest } from "../index.js";

fc.configureGlobal({ seed: 173, numRuns: 300 });

const sha256 = (data) => createHash("sha256").update(data).digest();

function base58Check(coder, ...bytes) {
  const payload = Buffer.from(bytes);
  return coder.encode(
    Buffer.concat([payload, sha256(sha256(payload)).subarray(0, 4)]),
  );
}

const segwit = (coder, prefix, version, program) =>
  coder.encode(prefix, [version, ...coder.toWords(program)]);

const short = (key) => key.subarray(0, 20);

const ENCODERS = [
  ["bitcoin", (key) => base58Check(base58, 0x00, ...short(key))],
  ["bitcoin", (key) => base58Check(base58, 0x05, ...short(key))],
  ["bitcoin", (key) => segwit(bech32, "bc", 0, short(key))],
  ["bitcoin", (key) => segwit(bech32, "bc", 0, key)],
  ["bitcoin", (key) => segwit(bech32m, "bc", 1, key)],
  ["tron", (key) => base58Check(base58, 0x41, ...short(key))],
  ["xrp", (key) => base58Check(base58xrp, 0x00, ...short(key))],
  ["ethereum", (key) => `0x${short(key).toString("hex")}`],
  ["solana", (key) => base58.encode(key)],
];
const NETWORKS = [...new Set(ENCODERS.map(([network]) => network))];

const anyKey = fc.nat().map((seed) => sha256(String(seed)));
const anyNetwork = fc.constantFrom(...NETWORKS);

const anyAddressOn = (...networks) =>
  fc
    .tuple(
      fc.constantFrom(
        ...ENCODERS.filter(([network]) => networks.includes(network)),
      ),
      anyKey,
    )
    .map(([[network, encode], key]) => ({ network, address: encode(key) }));

const check = (...arbitrariesAndRule) =>
  fc.assert(fc.property(...arbitrariesAndRule));

test("every well-formed address is accepted unchanged", () => {
  check(
    anyAddressOn("bitcoin", "tron", "solana", "xrp"),
    ({ network, address }) => {
      assert.deepEqual(readAddress(address, { network }), { address });
    },
  );
});

test("an Ethereum address's canonical form differs only in case, and is itself accepted", () => {
  check(anyAddressOn("ethereum"), ({ network, address }) => {
    const canonical = readAddress(address, { network });

    assert.equal(canonical.address.toLowerCase(), address);
    assert.deepEqual(readAddress(canonical.address, { network }), canonical);
  });
});

test("every address is refused as foreign on every other network", () => {
  check(anyAddressOn(...NETWORKS), anyNetwork, (own, network) => {
    fc.pre(network !== own.network);

    assert.equal(
      readAddress(own.address, { network }).problem,
      "wrong_network",
    );
  });
});

test("a checksum catches any one changed or lost character", () => {
  const anyTypo = fc.constantFrom("", ..."023456789acdefghjkmnpqrstuvwxyzABC");

  check(
    anyAddressOn("bitcoin", "tron", "xrp"),
    fc.nat(),
    anyTypo,
    ({ network, address }, place, typo) => {
      const mistyped = [...address].with(place % address.length, typo).join("");
      fc.pre(mistyped !== address);

      assert.equal(readAddress(mistyped, { network }).address, undefined);
    },
  );
});

test("Bitcoin refuses testnets, undefined witnesses and the other version's checksum", () => {
  check(anyKey, fc.integer({ min: 2, max: 16 }), (key, laterVersion) => {
    const refused = [
      [segwit(bech32, "tb", 0, key), "testnet"],
      [segwit(bech32m, "bcrt", 1, key), "testnet"],
      [base58Check(base58, 0x6f, ...short(key)), "testnet"],
      [base58Check(base58, 0xc4, ...short(key)), "testnet"],
      [segwit(bech32m, "bc", laterVersion, key), "undefined_witness"],
      [segwit(bech32m, "bc", 1, short(key)), "undefined_witness"],
      [segwit(bech32m, "bc", 0, key), "checksum"],
      [segwit(bech32, "bc", 1, key), "checksum"],
    ];

    for (const [address, problem] of refused) {
      assert.equal(
        readAddress(address, { network: "bitcoin" }).problem,
        problem,
      );
    }
  });
});

test("an X-address is read as its address and tag, and never as an address alone", () => {
  check(
    anyKey,
    fc.option(fc.integer({ min: 0, max: 2 ** 32 - 1 })),
    (key, tag) => {
      const tagBytes = Buffer.alloc(8);
      tagBytes.writeUInt32LE(tag ?? 0);
      const packed = base58Check(
        base58xrp,
        0x05,
        0x44,
        ...short(key),
        Number(tag !== null),
        ...tagBytes,
      );

      assert.deepEqual(
        readPaymentRequest(packed, { asset: "XRP", network: "xrp" }),
        {
          address: base58Check(base58xrp, 0x00, ...short(key)),
          amount: null,
          memo: tag === null ? null : String(tag),
        },
      );
      assert.equal(
        readAddress(packed, { network: "xrp" }).problem,
        "x_address",
      );
    },
  );
});

test("a requested amount is read exactly, in coins and in wei", () => {
  check(
    anyAddressOn("ethereum"),
    fc.bigInt(1n, 10n ** 20n),
    ({ network, address }, units) => {
      for (const query of [
        `amount=${formatUnits(units)}`,
        `value=${formatUnits(units)}e18`,
        `value=${units * 10n ** 10n}`,
      ]) {
        const request = `ethereum:${address}?${query}`;

        assert.equal(
          readPaymentRequest(request, { asset: "ETH", network }).amount,
          units,
        );
      }
    },
  );
});

test("any text gets an address or a reason, never an exception", () => {
  const anyPiece = fc.oneof(
    fc.constantFrom(
      "bitcoin:",
      "ethereum:",
      "bc1",
      "0x",
      "@",
      "/transfer",
      "?",
      "&",
      "%",
      "amount=",
      "value=",
      "dt=",
      "token=",
    ),
    fc.string({ unit: "binary", maxLength: 40 }),
    anyAddressOn(...NETWORKS).map(({ address }) => address),
  );

  check(fc.array(anyPiece, { maxLength: 6 }), anyNetwork, (pieces, network) => {
    const answer = readPaymentRequest(pieces.join(""), {
      asset: "USDT",
      network,
    });

    assert.match(
      Object.keys(answer).join(),
      /^(address,amount,memo|problem,refusal)$/,
    );
  });
});
