import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { promisify } from "node:util";
import { Webhook } from "standardwebhooks";
import { getAddress, parseEther, parseTransaction } from "viem/utils";
import { checkBridge } from "../../server/custody/check/index.js";
import { readMetrics, supervise } from "../../server/test/support/processes.js";
import { waitFor } from "../../server/test/support/wait.js";
import { readConfig } from "../config.js";
import { addEvents } from "../events.js";
import { startRelay, URL_SECRET } from "./support/relay.js";
import {
  ASSETS,
  CLI_PATH,
  CONFIRMATIONS,
  ETH,
  LINK,
  LOOK_ALIKE,
  newAddress,
  prepareScene,
  startTestChain,
  USDT,
} from "./support/scene.js";

const { chain, relay, db, begin, open } = await prepareScene();

const OUTSIDE = newAddress();

test("kill -9 at each step of a withdrawal pays it once", async (t) => {
  const bridge = await begin(t);
  await bridge.fund(USDT, "100");
  const child = await supervise(t, {
    program: process.execPath,
    options: [
      CLI_PATH,
      "serve",
      "--config",
      bridge.saveSettings({ pollMs: 50 }),
    ],
    startedLine: "Bridge started",
  });

  /** Resolves once the process was killed in its next such call, which the node has heard or not. */
  const killAt = (method, isHeard) =>
    new Promise((resolve) => {
      relay.on(method, async (params, forward) => {
        relay.reset();
        if (isHeard) await forward();
        resolve(await child.stop());
      });
    });

  await Promise.all([
    killAt("eth_signTransaction", true),
    bridge.withdraw(USDT, OUTSIDE, "10"),
  ]);
  await Promise.all([killAt("eth_sendRawTransaction", false), child.start()]);
  assert.equal(await chain.countWaiting(), 0);
  await Promise.all([killAt("eth_sendRawTransaction", true), child.start()]);
  assert.equal(await chain.countWaiting(), 1);
  await chain.mine(CONFIRMATIONS);

  // It has booked the block, and is about to add the event and commit.
  await db.transaction(async (tx) => {
    await tx.rows("SET LOCAL idle_in_transaction_session_timeout = 0");
    await tx.lock("events");
    await child.start();
    await waitFor(() =>
      db.row(
        "SELECT FROM pg_stat_activity WHERE wait_event = 'advisory' AND datname = current_database()",
      ),
    );
    await child.stop();
  });
  assert.deepEqual(await bridge.statuses(), []);

  await waitFor(() => bridge.settle().then(bridge.statuses).then(String));
  assert.deepEqual(await bridge.statuses(), ["completed"]);
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "10");
  assert.equal(await chain.countSentBy(chain.wallet), 1);
  assert.equal((await bridge.balances()).USDT, "90");
});

test("the bridge passes tare custody check, with a deposit and a withdrawal", async (t) => {
  const bridge = await begin(t);
  const miner = setInterval(bridge.settle, 100);

  const { checks } = await checkBridge(
    { CUSTODY_URL: bridge.url, CUSTODY_TOKEN: bridge.settings.token },
    {
      coin: { asset: "LINK", network: "ethereum" },
      deposit: true,
      tell: (line) => chain.pay(LINK, line.split(" ").at(-1), "5.123456789"),
      withdrawal: { address: OUTSIDE, memo: null, amount: 200_000_000n },
      waitMs: 60_000,
    },
  ).finally(() => clearInterval(miner));

  assert.deepEqual(
    checks.filter(({ ran, breaches }) => !ran || breaches.length > 0),
    [],
  );
  assert.equal(await chain.balanceOf(LINK, OUTSIDE), "2");
});

test("the feed comes in pages that join up", async (t) => {
  const bridge = await begin(t);
  const numbers = Array.from({ length: 201 }, (_, index) => index);
  await db.transaction((tx) => addEvents(tx, "number", numbers));

  const first = await bridge.read("/v1/events?after=");
  const second = await bridge.read(`/v1/events?after=${first.next}`);
  assert.deepEqual(
    [...first.events, ...second.events].map(({ data }) => data),
    numbers,
  );
  assert.equal(second.next, null);
});

test("the exchange is told of new events by a signed webhook", async (t) => {
  const secret = `whsec_${"a".repeat(32)}`;
  const exchange = createServer().listen(0, "127.0.0.1");
  await once(exchange, "listening");
  t.after(() => exchange.close());

  const url = `http://127.0.0.1:${exchange.address().port}/webhooks/custody`;
  const bridge = await begin(t, {}, { webhook: { url, secret } });
  const [[request, response]] = await Promise.all([
    once(exchange, "request"),
    bridge.fund(USDT, "1"),
  ]);

  assert.deepEqual(
    new Webhook(secret).verify(await text(request), request.headers),
    {},
  );
  response.setHeader("Connection", "close").end();
});

test("a signer that has run out of addresses gives none twice, and new ones are taken up", async (t) => {
  await begin(t);
  const accounts = [
    chain.wallet,
    chain.gasAccount,
    ...chain.addresses.slice(0, 2),
  ];
  relay.on("eth_accounts", () => accounts);
  const bridge = await open(t);
  const ask = (id) =>
    bridge.call("PUT", `/v1/addresses/${id}`, {
      asset: "USDT",
      network: "ethereum",
    });

  const answers = await Promise.all(["a", "b", "c"].map(ask));
  assert.deepEqual(
    new Set(
      answers.map(
        ({ status, body }) =>
          body.address?.toLowerCase() ?? `${status} ${body.error}`,
      ),
    ),
    new Set([
      ...accounts.slice(2),
      "503 The signer of ethereum has no unused address.",
    ]),
  );

  accounts.push(chain.addresses[2]);
  assert.equal((await ask("d")).body.address, getAddress(chain.addresses[2]));
});

test("an address that a restored backup has forgotten goes to its owner again, not to whoever asks next", async (t) => {
  const coin = { asset: "ETH", network: "ethereum" };
  const ask = async (bridge, id) =>
    (await bridge.call("PUT", `/v1/addresses/${id}`, coin)).body.address;
  const forgotten = await ask(await begin(t), "ana");

  await db.rows("DELETE FROM evm_bridge.addresses");
  const restored = await open(t);
  assert.notEqual(await ask(restored, "ben"), forgotten);
  assert.equal(await ask(restored, "ana"), forgotten);
});

/** A bridge on Ethereum and on a rollup, whose chain `prepare` may change first. */
async function beginWithRollup(t, network, prepare) {
  const rollup = await startTestChain(network);
  const link = await startRelay(rollup);
  const { wallet, gasAccount } = rollup;
  await prepare(rollup, link);

  const terms = {
    nodeUrl: link.url,
    signerUrl: link.url,
    wallet,
    gasAccount,
    confirmations: CONFIRMATIONS,
    walletGas: "1",
    maxFeeGwei: "10",
    assets: { ETH: ASSETS.ETH, USDT: ASSETS.LINK },
  };
  t.after(() => Promise.all([rollup.stop(), link.stop()]));
  const bridge = await begin(t, {}, { networks: { [network]: terms } });

  async function fund(coin, amount) {
    const address = await bridge.address(network);

    await rollup.pay(coin, address, amount);
    while (await rollup.countWaiting())
      await rollup.mine(CONFIRMATIONS).then(bridge.catchUp);
    return address;
  }
  return { bridge, rollup, fund };
}

test("on Base a sweep gets gas for the L1 fee too, and totals add up across decimals", async (t) => {
  const { bridge, rollup, fund } = await beginWithRollup(
    t,
    "base",
    ({ install, contracts }) =>
      install(
        contracts.FeeOracle,
        "0x420000000000000000000000000000000000000F",
      ),
  );

  const address = await fund(ETH, "2");
  await fund(LINK, "0.500000001");
  await bridge.fund(USDT, "3");
  assert.deepEqual(await bridge.balances(), {
    ETH: "2",
    USDT: "3.500000001",
    LINK: "0",
  });
  assert.equal(await rollup.balanceOf(ETH, rollup.wallet), "3");

  // This node does not charge the oracle's 0.003, so three times that is still there.
  assert.ok(
    parseEther(await rollup.balanceOf(ETH, address)) > parseEther("0.009"),
  );
});

test("on Arbitrum even a plain payment gets the gas that its L1 data takes", async (t) => {
  const limits = new Set();
  const { rollup, fund } = await beginWithRollup(t, "arbitrum", (_, link) => {
    link.on("eth_estimateGas", () => "0xc3500");
    link.on(
      "eth_sendRawTransaction",
      ([raw], forward) => limits.add(parseTransaction(raw).gas) && forward(),
    );
  });

  await fund(ETH, "2");
  assert.deepEqual([...limits], [1_000_000n]);
  assert.equal(await rollup.balanceOf(ETH, rollup.wallet), "3");
});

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

test("the operator sees what waits and why, and can refuse it", async (t) => {
  const bridge = await begin(t);
  const options = [CLI_PATH, "--config", bridge.saveSettings()];
  const run = (...command) =>
    promisify(execFile)(process.execPath, [...options, ...command]);
  await bridge.withdraw(USDT, OUTSIDE, "10", { id: "w1" });
  await bridge.catchUp();

  const metrics = await readMetrics(bridge.metricsUrl);
  const figure = (name) => metrics[`tare_bridge_${name}{network="ethereum"}`];
  assert.deepEqual(
    ["open_withdrawals", "spare_addresses", "halted"].map(figure),
    [1, 10, 0],
  );
  assert.equal(Math.round(figure("gas_account_coins")), 999);
  assert.equal(
    (await run("status")).stdout,
    `ethereum: block ${figure("block_number")}, spare addresses: 10, open withdrawals: 1\n` +
      `w1: 10 USDT on ethereum to ${OUTSIDE}. The wallet has too little USDT.\n`,
  );

  await run("refuse", "w1", "Try another network.");
  await bridge.fund(USDT, "100");
  assert.deepEqual(await bridge.endings(), [
    { id: "w1", status: "failed", reason: "Try another network." },
  ]);
  assert.equal(await chain.balanceOf(USDT, OUTSIDE), "0");
});
