import assert from "node:assert/strict";
import { test } from "node:test";
import { doubtAbout, readAddress, readMemo } from "../index.js";

const SEGWIT = "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4";
const ETHEREUM = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";

function explained(...request) {
  const { problem, refusal } = readAddress(...request);
  return { problem, reason: refusal.reason };
}

const problemOf = (network, input) => readAddress(input, { network }).problem;

test("two swapped digits in an Ethereum address fail its checksum", () => {
  assert.deepEqual(
    explained("0x5aAeb6503F3E94C9b9A09f33669435E7Ef1BeAed", {
      network: "ethereum",
    }),
    {
      problem: "checksum",
      reason:
        "This address fails its checksum, so a character is wrong or missing. Copy it again.",
    },
  );
});

test("an Ethereum address in one letter case is accepted and gains its checksum", () => {
  for (const input of [ETHEREUM.toLowerCase(), ETHEREUM.toUpperCase()]) {
    assert.deepEqual(readAddress(input, { network: "ethereum" }), {
      address: ETHEREUM,
    });
  }
});

test("outer spaces and invisible characters from a paste are forgiven", () => {
  const pasted = `\ufeff \u202a${SEGWIT.slice(0, 20)}\u200b${SEGWIT.slice(20)}\u202c\u00a0\r\n`;

  assert.deepEqual(readAddress(pasted, { network: "bitcoin" }), {
    address: SEGWIT,
  });
});

test("each typing mistake is named", () => {
  const mistakes = [
    ["bitcoin", " \u200b", "empty"],
    ["bitcoin", SEGWIT.replace("b", "B"), "mixed_case"],
    ["bitcoin", SEGWIT.replace("0", "o"), "bad_character"],
    ["bitcoin", SEGWIT.replace("zar", " zar"), "inner_space"],
    ["bitcoin", SEGWIT.slice(0, -1), "checksum"],
    ["ethereum", ETHEREUM.slice(2), "malformed"],
    ["ethereum", ETHEREUM.slice(0, -1), "malformed"],
    ["ethereum", ETHEREUM.replace("60", "6O"), "bad_character"],
    ["solana", "2".repeat(100_000), "malformed"],
  ];

  for (const [network, input, problem] of mistakes) {
    assert.equal(problemOf(network, input), problem, input);
  }
});

test("an address of another network names both networks", () => {
  assert.deepEqual(explained(ETHEREUM, { network: "tron" }), {
    problem: "wrong_network",
    reason: "This is for Ethereum, but the chosen network is Tron.",
  });
});

test("burn and system addresses are refused", () => {
  const burnAddresses = {
    bitcoin: [
      "1111111111111111111114oLvT2",
      "1BitcoinEaterAddressDontSendf59kuE",
      "1CounterpartyXXXXXXXXXXXXXXXUWLpVr",
    ],
    ethereum: [
      "0x0000000000000000000000000000000000000000",
      "0x000000000000000000000000000000000000dEaD",
      "0xdead000000000000000000000000000000000000",
      "0xdead000000000000000042069420694206942069",
      "0xffffffffffffffffffffffffffffffffffffffff",
    ],
    tron: [
      "T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb",
      "TLsV52sRDL79HXGGm9yzwKibb6BeruhUzy",
    ],
    solana: [
      "11111111111111111111111111111111",
      "1nc1nerator11111111111111111111111111111111",
      "TokenkegQfeZyiNwAJbNbGKPFXCWuBvf9Ss623VQ5DA",
    ],
    xrp: [
      "rrrrrrrrrrrrrrrrrrrrrhoLvTp",
      "rrrrrrrrrrrrrrrrrNAMEtxvNvQ",
      "rrrrrrrrrrrrrrrrrrrn5RM1rHd",
    ],
  };

  for (const [network, addresses] of Object.entries(burnAddresses)) {
    for (const address of addresses) {
      assert.equal(problemOf(network, address), "burn_address", address);
    }
  }
});

test("the USDT and USDC contracts are refused even when they are not listed", () => {
  const contracts = [
    ["ethereum", "0xdac17f958d2ee523a2206206994597c13d831ec7"],
    ["ethereum", "0xa0b86991c6218b36c1d19d4a2e9eb0ce3606eb48"],
    ["tron", "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t"],
    ["tron", "TEkxiTehnzSmSe2XqrBj4w32RUN966rdz8"],
    ["solana", "Es9vMFrzaCERmJfrF4H2FYD4KCoNkY11McCe8BenwNYB"],
    ["solana", "EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v"],
  ];

  for (const [network, contract] of contracts) {
    assert.equal(problemOf(network, contract), "token_contract", contract);
  }
});

test("a listed token's contract is refused in whatever letter case it is listed", () => {
  const tokens = [
    { asset: "ETH", network: "ethereum", contract: null },
    { asset: "TARE", network: "ethereum", contract: ETHEREUM.toLowerCase() },
  ];

  assert.deepEqual(explained(ETHEREUM, { network: "ethereum", tokens }), {
    problem: "token_contract",
    reason:
      "This is the TARE token contract, not a wallet. Coins sent to it are lost.",
  });
});

test("an XRP tag runs from 0 to 4294967295", () => {
  const read = (input) => readMemo(input, { network: "xrp" });

  assert.deepEqual(["0", "4294967295", " 007 ", "123 456"].map(read), [
    { memo: "0" },
    { memo: "4294967295" },
    { memo: "7" },
    { memo: "123456" },
  ]);

  for (const input of ["4294967296", "-1", "1.5", "1e3", "0x10", "rent"]) {
    assert.equal(read(input).problem, "bad_tag", input);
  }
});

test("XRP goes without a tag only when that is said", () => {
  assert.deepEqual(readMemo(null, { network: "xrp" }), { memo: null });

  for (const input of [undefined, "", "  "]) {
    assert.equal(readMemo(input, { network: "xrp" }).problem, "tag_required");
  }
});

test("a memo that cannot be sent is refused, never dropped", () => {
  assert.deepEqual(readMemo(undefined, { network: "bitcoin" }), { memo: null });
  assert.equal(
    readMemo("7", { network: "bitcoin" }).problem,
    "memo_not_supported",
  );

  for (const input of ["a\0b", "a".repeat(121)]) {
    assert.equal(readMemo(input, { network: "solana" }).problem, "bad_memo");
  }
});

test("a tag may be typed in any script's digits", () => {
  for (const input of ["٤٨١٥", "۴۸۱۵", "４８１５", "४८१५"])
    assert.deepEqual(readMemo(input, { network: "xrp" }), { memo: "4815" });
});

test("an address whose typing mistakes would pass says why", () => {
  assert.deepEqual(
    [
      doubtAbout(ETHEREUM, { network: "ethereum" }),
      doubtAbout(ETHEREUM.toLowerCase(), { network: "ethereum" }),
      doubtAbout(SEGWIT, { network: "bitcoin" }),
      doubtAbout("5oNDL3swdJJF1g9DzJiZ4ynHXgszjAEpUkxVYejchzr", {
        network: "solana",
      }),
    ],
    [null, "typed_without_checksum", null, "network_without_checksum"],
  );
});

test("an EVM network that only the server knows is checked like any other", () => {
  const terms = {
    network: "newchain",
    name: "New Chain",
    chainId: 777,
    coin: "NEW",
  };

  assert.deepEqual(readAddress(ETHEREUM, terms), { address: ETHEREUM });
  assert.equal(
    readAddress(ETHEREUM.replace("60", "06"), terms).problem,
    "checksum",
  );
});

test("an address on any other unknown network is left to the server", () => {
  const terms = { network: "newchain", needsMemo: true };

  assert.deepEqual(readAddress(" new:1xyz\n", terms), { address: "new:1xyz" });
  assert.equal(readMemo("", terms).problem, "tag_required");
  assert.deepEqual(readMemo("rent", terms), { memo: "rent" });
});
