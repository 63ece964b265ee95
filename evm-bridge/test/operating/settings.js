import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "../../config.js";
import { URL_SECRET } from "../support/relay.js";
import { ASSETS, LOOK_ALIKE } from "../support/scene.js";
import { begin, chain, open, OUTSIDE, relay } from "./scene.js";

test("it does not start on a node, token, signer or database that disagrees with its settings", async (t) => {
  const taken = await (await begin(t)).address();
  const unused = chain.addresses.find((each) => each !== taken.toLowerCase());
  const withUsdt = (changes) => ({
    assets: { ...ASSETS, USDT: { ...ASSETS.USDT, ...changes } },
  });
  const wrong = [
    [withUsdt({ decimals: 18 }), /ethereum: USDT has 6 decimals, not 18/],
    [withUsdt({ contract: OUTSIDE }), /No contract at 0x\w+ answers decimals/],
    [
      withUsdt({ contract: LOOK_ALIKE.contract }),
      /USDT's contract was 0x\w+, and cannot change/,
    ],
    [{ wallet: OUTSIDE }, /The signer has no key for the wallet/],
    [{ wallet: unused }, /The wallet was 0x\w+, and cannot change/],
    [{ gasAccount: taken }, /is someone's deposit address/],
    [
      { signerUrl: `${relay.url}x` },
      /The signer did not answer eth_accounts \(404\)/,
    ],
  ];

  for (const [terms, message] of wrong)
    await assert.rejects(open(t, terms), message);
  relay.on("debug_traceCall", () =>
    Promise.reject(new Error("no such method")),
  );
  await assert.rejects(
    open(t),
    /The node refused debug_traceCall: no such method/,
  );
  relay.on("eth_chainId", () => "0xaa36a7");
  await assert.rejects(open(t), /The node is on chain 11155111, not on 1/);
});

test("every wrong setting is named at once, and no value", async (t) => {
  const { settings } = await begin(t);
  const { signerUrl, ...terms } = settings.networks.ethereum;
  const read = (general, ethereum) => () =>
    readConfig({ ...settings, networks: { ethereum }, ...general });

  assert.throws(
    read(
      { token: "short", prot: 1 },
      {
        ...terms,
        nodeUrl: "http://node.example/key",
        walletGas: 1,
        wallet: "0x1",
      },
    ),
    {
      message: [
        "These settings are missing or wrong:",
        "  token: needs 32 characters or more; make one with `openssl rand -hex 32`",
        "  networks.ethereum.nodeUrl: must start with https:// unless it is on this machine",
        "  networks.ethereum.signerUrl: is not set",
        "  networks.ethereum.wallet: must be an address with a good checksum",
        '  networks.ethereum.walletGas: must be a decimal above zero, in quotes, such as "0.5"',
        '  The file: Unrecognized key: "prot"',
      ].join("\n"),
    },
  );
  assert.throws(
    read({}, { ...terms, signerUrl, maxFeeGwei: "0,5" }),
    /maxFeeGwei: must be a decimal/,
  );
  assert.throws(
    read({}, { ...terms, signerUrl, assets: { USDT: { minSweep: "1" } } }),
    /USDT: needs its contract and decimals\n.*ETH: is not set/,
  );
  assert.throws(
    read({}, { ...terms, signerUrl, maxFeeGwei: "200000000000" }),
    /maxFeeGwei: must be in gwei/,
  );
  assert.throws(
    read({ networks: { ...settings.networks, bitcoin: {} } }),
    /networks: this bridge serves only ethereum, arbitrum, base/,
  );
  assert.equal(readConfig({ ...settings, port: "8091" }).port, 8091);
  assert.throws(
    read({ networks: {} }),
    /needs one of ethereum, arbitrum, base/,
  );
});

test("the key in a node's URL is in no log or health report, even if the node quotes it", async (t) => {
  const bridge = await begin(t);
  relay.on("eth_getBlockByNumber", () =>
    Promise.reject(new Error(`${URL_SECRET} is over its quota`)),
  );

  await bridge.catchUp();
  await bridge.catchUp();
  assert.equal(
    await bridge.failing(),
    "ethereum: The node refused eth_getBlockByNumber: … is over its quota",
  );
  assert.equal(
    bridge.logged.filter((line) => line.includes("quota")).length,
    1,
  );
  assert.ok(!bridge.logged.join().includes(URL_SECRET));
});
