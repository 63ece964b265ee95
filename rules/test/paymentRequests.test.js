import assert from "node:assert/strict";
import { test } from "node:test";
import { parseUnits, readPaymentRequest } from "../index.js";

const BITCOIN = "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4";
const ETHEREUM = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
const TRON = "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM";
const SOLANA = "mvines9iiHiQTysrwkJjGf2gb9Ex9jXJX8ns3qwf2kN";
const XRP = "rGWrZyQqhTp9Xu7G5Pkayo7bXjH4k4QYpf";

const USDT_ON_ETHEREUM = "0xdAC17F958D2ee523a2206206994597C13D831ec7";
const USDT_ON_TRON = "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t";
const USDC_ON_SOLANA = "EPjFWdd5AufqSSqeM2qN1xzybapC8G4wEGGkZwyTDt1v";
const TARE_ON_ETHEREUM = "0x1234567890abcdef1234567890abcdef12345678";

const USDT_REQUEST = `ethereum:${USDT_ON_ETHEREUM}@1/transfer?address=${ETHEREUM}&uint256=2.5e7`;

const tokens = [
  {
    asset: "TARE",
    network: "ethereum",
    contract: TARE_ON_ETHEREUM,
    decimals: 18,
  },
];

const scannerFor = (asset, network) => (text) =>
  readPaymentRequest(text, { asset, network, tokens });

const payment = (address, amount = null, memo = null) => ({
  address,
  amount: amount && parseUnits(amount),
  memo,
});

function assertRefused(scan, problemsByRequest) {
  for (const [request, expected] of Object.entries(problemsByRequest)) {
    const { problem, refusal, ...filledIn } = scan(request);

    assert.equal(problem, expected, request);
    assert.match(refusal.reason, /^[A-Z][^{]*\.$/);
    assert.deepEqual(filledIn, {});
  }
}

test("a QR code in capitals gives the address in lower case and its amount", () => {
  const scan = scannerFor("BTC", "bitcoin");
  const request = `BITCOIN:${BITCOIN.toUpperCase()}?amount=0.01&label=Rent`;

  assert.deepEqual(scan(request), payment(BITCOIN, "0.01"));
  assert.deepEqual(scan(request.toUpperCase()), payment(BITCOIN, "0.01"));
});

test("a request that is only an address suits any asset of its network", () => {
  const scan = scannerFor("USDT", "ethereum");

  for (const request of [
    ` ${ETHEREUM}\n`,
    `ethereum:${ETHEREUM}@0x1`,
    `ethereum:pay-${ETHEREUM}?value=0`,
  ]) {
    assert.deepEqual(scan(request), payment(ETHEREUM));
  }
});

test("a Bitcoin request that cannot be paid exactly fills in nothing", () => {
  assertRefused(scannerFor("BTC", "bitcoin"), {
    [`bitcoin:${BITCOIN}?amount=1,5`]: "bad_amount",
    [`bitcoin:${BITCOIN}?amount=-1`]: "bad_amount",
    [`bitcoin:${BITCOIN}?amount=1e3`]: "bad_amount",
    [`bitcoin:${BITCOIN}?amount=1000000000001`]: "bad_amount",
    [`bitcoin:${BITCOIN}?amount=0.000000001`]: "too_precise",
    [`bitcoin:${BITCOIN}?amount=1&amount=2`]: "malformed_request",
    [`bitcoin:${BITCOIN}?amount=%E0`]: "malformed_request",
    [`bitcoin:${BITCOIN}?req-escrow=1`]: "unsupported_request",
    "bitcoin:?lightning=lnbc1": "unsupported_request",
    [`ethereum:${ETHEREUM}`]: "wrong_network",
    "https://example.com/menu": "malformed_request",
    "": "empty",
  });
});

test("a token request pays the recipient, never the contract", () => {
  assert.deepEqual(
    scannerFor("USDT", "ethereum")(USDT_REQUEST),
    payment(ETHEREUM, "25"),
  );
});

test("a listed token's request is scaled by that token's decimals", () => {
  const request = `ethereum:${TARE_ON_ETHEREUM}/transfer?address=${ETHEREUM}&uint256=1.8e+21`;

  assert.deepEqual(
    scannerFor("TARE", "ethereum")(request),
    payment(ETHEREUM, "1800"),
  );
});

test("a token request for another chain, call or asset fills in nothing", () => {
  assertRefused(scannerFor("USDT", "ethereum"), {
    [USDT_REQUEST.replace("@1", "@56")]: "wrong_chain",
    [USDT_REQUEST.replace("/transfer", "/approve")]: "unsupported_request",
    [USDT_REQUEST.replace("/transfer", "")]: "unsupported_request",
    [`${USDT_REQUEST}&value=1`]: "unsupported_request",
    [USDT_REQUEST.replace(USDT_ON_ETHEREUM, TARE_ON_ETHEREUM)]: "wrong_asset",
    [USDT_REQUEST.replace(USDT_ON_ETHEREUM, ETHEREUM)]: "unlisted_token",
    [USDT_REQUEST.replace(ETHEREUM, USDT_ON_ETHEREUM)]: "token_contract",
    [USDT_REQUEST.replace(ETHEREUM, "")]: "malformed_request",
    [USDT_REQUEST.replace("2.5e7", "2.5")]: "too_precise",
    [`ethereum:${ETHEREUM}?value=1e18`]: "wrong_asset",
  });
});

test("a request for another asset names both assets", () => {
  assert.equal(
    scannerFor("ETH", "ethereum")(USDT_REQUEST).refusal.reason,
    "This request is for USDT, but the chosen asset is ETH.",
  );
});

test("wei below the ledger's 8 decimals are refused, not rounded", () => {
  const scan = scannerFor("ETH", "ethereum");

  assert.deepEqual(
    scan(`ethereum:${ETHEREUM}?value=2.014e18`),
    payment(ETHEREUM, "2.014"),
  );
  assertRefused(scan, {
    [`ethereum:${ETHEREUM}?value=1000000000000000001`]: "too_precise",
  });
});

test("a Solana Pay transfer gives its amount and memo", () => {
  assert.deepEqual(
    scannerFor(
      "SOL",
      "solana",
    )(`solana:${SOLANA}?amount=1&label=Shop&memo=Order%2312+A`),
    payment(SOLANA, "1", "Order#12 A"),
  );
  assert.deepEqual(
    scannerFor(
      "USDC",
      "solana",
    )(`solana:${SOLANA}?amount=0.01&spl-token=${USDC_ON_SOLANA}`),
    payment(SOLANA, "0.01"),
  );
});

test("a Solana Pay request that a withdrawal cannot honour fills in nothing", () => {
  assertRefused(scannerFor("SOL", "solana"), {
    [`solana:${SOLANA}?spl-token=${USDC_ON_SOLANA}`]: "wrong_asset",
    [`solana:${SOLANA}?amount=1&reference=${SOLANA}`]: "unsupported_request",
    "solana:https://example.com/pay": "unsupported_request",
  });
});

test("a Tron amount is in TRX unless the request names a token", () => {
  const scan = scannerFor("USDT", "tron");

  for (const token of [USDT_ON_TRON, "usdt"]) {
    assert.deepEqual(
      scan(`tron:${TRON}?token=${token}&amount=12.5`),
      payment(TRON, "12.5"),
    );
  }
  assertRefused(scan, { [`tron:${TRON}?amount=12.5`]: "wrong_asset" });
});

test("an XRP request keeps its tag, tag 0 included", () => {
  const scan = scannerFor("XRP", "xrp");

  assert.deepEqual(
    scan(`ripple:${XRP}?amount=20.5&dt=42`),
    payment(XRP, "20.5", "42"),
  );
  assert.deepEqual(scan(`${XRP}?dt=0`), payment(XRP, null, "0"));
  assert.deepEqual(scan(`xrpl://${XRP}?tag=7`), payment(XRP, null, "7"));
  assert.deepEqual(
    scan("XVLhHMPHU98es4dbozjVtdWzVrDjtV18pX8yuPT7y4xaEHi"),
    payment(XRP, null, "4294967295"),
  );
});

test("an XRP request with a doubtful tag or another currency fills in nothing", () => {
  assertRefused(scannerFor("XRP", "xrp"), {
    [`xrp:${XRP}?dt=4294967296`]: "bad_tag",
    [`xrp:${XRP}?dt=1&tag=2`]: "malformed_request",
    [`xrp:${XRP}?amount=5&currency=USD`]: "unlisted_token",
  });
});

test("a Bitcoin request may give its address as a parameter, among other ways to pay", () => {
  const scan = scannerFor("BTC", "bitcoin");

  for (const request of [
    `bitcoin:?bc=${BITCOIN}&amount=0.01`,
    `bitcoin:?bc=${BITCOIN}&bc=bc1pother&amount=0.01`.toUpperCase(),
    `bitcoin:${BITCOIN}?bc=bc1pother&lightning=a&lightning=b&amount=0.01`,
  ])
    assert.deepEqual(scan(request), payment(BITCOIN, "0.01"), request);

  assertRefused(scan, {
    "bitcoin:?tb=tb1qw508d6qejxtdg4y5r3zarvary0c5xw7kxpjzsx": "testnet",
    [`bitcoin:${BITCOIN}?amount=42&amount=42`]: "malformed_request",
    [`bitcoin:${BITCOIN}?amount=&AMOUNT=42`]: "malformed_request",
    [`bitcoin:${BITCOIN}?label=Ana&label=Ben`]: "malformed_request",
  });
});

test("each EVM network takes only the requests of its own chain", () => {
  const scan = scannerFor("ETH", "arbitrum");

  assert.deepEqual(
    scan(`ethereum:${ETHEREUM}@42161?value=1e18`),
    payment(ETHEREUM, "1"),
  );
  assertRefused(scan, { [`ethereum:${ETHEREUM}@1`]: "wrong_chain" });
});
