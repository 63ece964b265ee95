import { randomBytes, randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { after } from "node:test";
import { parseGwei, toHex } from "viem/utils";
import { startBridgeOn } from "../../../dev/chain/bridge.js";
import { compile } from "../../../dev/chain/compile.js";
import { startChain, TOKEN_SOURCE } from "../../../dev/chain/index.js";
import { callApi } from "../../../dev/support/api-client.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { createTestDatabase } from "../../../server/test/support/database.js";
import { openDatabase } from "../../database/index.js";
import { resume } from "../../networks.js";
import { startRelay } from "./relay.js";

export const CONFIRMATIONS = 3;
export const CLI_PATH = path.join(import.meta.dirname, "../../cli.js");

export const newAddress = () => `0x${randomBytes(20).toString("hex")}`;

export const ETH = { asset: "ETH", decimals: 18 };
export const USDT = { asset: "USDT", decimals: 6, contract: newAddress() };
export const LINK = { asset: "LINK", decimals: 18, contract: newAddress() };
export const LOOK_ALIKE = { ...USDT, contract: newAddress() };
export const SMART_WALLET = newAddress();

export const ASSETS = {
  ETH: { minSweep: "0.01" },
  USDT: { contract: USDT.contract, decimals: 6, minSweep: "10" },
  LINK: { contract: LINK.contract, decimals: 18, minSweep: "1" },
};

/** A chain with the test tokens, of which USDT can be given a quirk, and a smart wallet. */
export async function startTestChain(network) {
  const [chain, contracts] = await Promise.all([
    startChain({ network }),
    compile(TOKEN_SOURCE, path.join(import.meta.dirname, "Awkward.sol")),
  ]);
  const callUsdt = await chain.install(contracts.QuirkyToken, USDT.contract);

  await callUsdt("setUp", [USDT.decimals]);
  await chain.addTokens([LINK, LOOK_ALIKE]);
  return {
    ...chain,
    contracts,
    callUsdt,
    callWallet: await chain.install(contracts.Wallet, SMART_WALLET),

    setQuirk: (name) => callUsdt("setQuirk", [name]).then(() => chain.mine()),
    reorganise: (depth) => chain.rpc("anvil_reorg", depth, []),
    rawOf: (hash) => chain.rpc("eth_getRawTransactionByHash", hash),
    sendRaw: (raw) => chain.rpc("eth_sendRawTransaction", raw),
    countSentBy: async (address) =>
      Number(await chain.rpc("eth_getTransactionCount", address, "latest")),

    async setBaseFee(gwei) {
      await chain.rpc(
        "anvil_setNextBlockBaseFeePerGas",
        toHex(parseGwei(gwei)),
      );
      await chain.mine();
    },
  };
}

/** A bridge as the exchange and its operator see it. */
function clientOf(bridge) {
  const { token } = bridge.settings;
  const call = (method, route, json) =>
    callApi(bridge.url + route, { method, token, json });
  const read = async (route) => (await call("GET", route)).body;
  const dataOf = async (type) =>
    (await read("/v1/events")).events
      .filter((event) => event.type === type)
      .map(({ data }) => data);
  const deposits = () => dataOf("deposit.updated");

  return {
    call,
    read,
    deposits,
    balances: async () => (await read("/v1/balances")).balances,
    endings: () => dataOf("withdrawal.updated"),
    statuses: async () =>
      (await dataOf("withdrawal.updated")).map(({ status }) => status),
    failing: async () =>
      (await callApi(`${bridge.metricsUrl}/ready`)).body.failing.join("\n"),

    credits: async () =>
      (await deposits())
        .filter(({ status }) => status === "confirmed")
        .map(({ amount, asset }) => `${amount} ${asset}`)
        .sort(),

    async address(network = "ethereum") {
      const route = `/v1/addresses/${randomUUID()}`;
      return (await call("PUT", route, { asset: "ETH", network })).body.address;
    },

    withdraw: (
      { asset },
      address,
      amount,
      { id = randomUUID(), ...more } = {},
    ) =>
      call("PUT", `/v1/withdrawals/${id}`, {
        asset,
        network: "ethereum",
        address,
        memo: null,
        amount,
        ...more,
      }),

    /** Gives the name of a file with the same settings. */
    saveSettings(changes) {
      const file = path.join(temporaryFolder("bridge"), "bridge.json");

      writeFileSync(file, JSON.stringify({ ...bridge.settings, ...changes }));
      return file;
    },
  };
}

/** One chain and one database for a test file. `begin` puts both back as they were, and starts a bridge. */
export async function prepareScene() {
  const [chain, database] = await Promise.all([
    startTestChain(),
    createTestDatabase(),
  ]);
  const relay = await startRelay(chain);
  const db = openDatabase({ databaseUrl: database.url });

  await chain.mine(CONFIRMATIONS);
  let snapshot = await chain.rpc("evm_snapshot");
  after(async () => {
    relay.stop();
    await Promise.all([chain.stop(), db.close().then(database.drop)]);
  });

  /** A further copy, on the data as it is. */
  async function open(t, terms, general) {
    const logged = [];
    const bridge = await startBridgeOn(
      { ...chain, url: relay.url },
      {
        databaseUrl: database.url,
        metricsPort: 0,
        logLevel: "info",
        ...general,
      },
      { confirmations: CONFIRMATIONS, assets: ASSETS, ...terms },
      { write: (line) => logged.push(line) },
    );
    const client = clientOf(bridge);
    t.after(bridge.stop);

    return {
      ...bridge,
      ...client,
      logged,
      resume: () => resume(db, chain.network),
      mine: (count) => chain.mine(count).then(bridge.catchUp),

      /** Deposits at a new address, which it gives, and lets that be swept. */
      async fund(coin, amount) {
        const address = await client.address();

        await chain.pay(coin, address, amount);
        await bridge.settle();
        return address;
      },
    };
  }

  async function begin(t, ...settings) {
    relay.reset();
    await chain.rpc("anvil_dropAllTransactions");
    await chain.rpc("evm_revert", snapshot);
    snapshot = await chain.rpc("evm_snapshot");
    await chain.setBaseFee("1");
    await db.rows("DROP SCHEMA IF EXISTS evm_bridge CASCADE");

    const bridge = await open(t, ...settings);
    await bridge.settle();
    return bridge;
  }

  /** As if the time had passed for which withdrawals and sweeps were put off. */
  const skipWaits = () =>
    db.rows(
      `WITH swept AS (UPDATE evm_bridge.holdings SET sweep_after = now())
       UPDATE evm_bridge.withdrawals SET due_at = now() WHERE due_at IS NOT NULL`,
    );

  return { chain, relay, db, begin, open, skipWaits };
}
