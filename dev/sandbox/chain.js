// The custody of `--chain`: the real bridge, on a local node where every asset but ETH is a token.

import { randomBytes, randomInt } from "node:crypto";
import path from "node:path";
import { SECOND_MS } from "@tare/rules";
import { startBridgeOn } from "../chain/bridge.js";
import { startChain } from "../chain/index.js";
import { addressFor } from "../custodian/addresses.js";
import { startPglite } from "./database.js";
import { ASSETS } from "./listings.js";
import { openMemory } from "./memory.js";
import { sandboxRefusal } from "./refusal.js";

const NETWORK = "ethereum";
const COIN = "ETH";
const CONFIRMATIONS = 3;
const ADDRESS_COUNT = 300;

function termsOf({ asset, networks }) {
  const terms = networks.find(({ network }) => network === NETWORK);
  const contract = terms?.contract ?? addressFor(asset, NETWORK).address;

  return {
    ...(terms ?? networks[0]),
    network: NETWORK,
    confirmations: CONFIRMATIONS,
    ...(asset !== COIN && { contract }),
  };
}

const TERMS = new Map(ASSETS.map((listed) => [listed.asset, termsOf(listed)]));

const BRIDGED_ASSETS = Object.fromEntries(
  [...TERMS].map(([asset, { contract, decimals, minWithdrawal }]) => [
    asset,
    { minSweep: minWithdrawal, ...(contract && { contract, decimals }) },
  ]),
);

/** It is saved after each round of mining and before the bridge sees that, so no kill leaves it behind the bridge. */
async function startKeptChain(directory, shutdown) {
  const { saved, save } = openMemory(directory, "chain");
  const seed = saved.seed ?? randomInt(2 ** 47);
  const chain = shutdown.add(
    await startChain({
      seed,
      addressCount: ADDRESS_COUNT,
      keptStates: 2 * CONFIRMATIONS,
      state: saved.state,
    }),
  );
  const keep = async () =>
    save({ seed, state: await chain.rpc("anvil_dumpState", true) });

  if (!saved.state) {
    await chain.addTokens([...TERMS.values()].filter((each) => each.contract));
    await keep();
  }
  return { ...chain, mine: (count) => chain.mine(count).then(keep) };
}

/** The bridge shares the exchange's database, but for PGlite, which serves one program. */
async function findDatabase({ directory, database }, shutdown) {
  if (!database.environment.DATABASE_POOL_SIZE) {
    const { DATABASE_URL } = { ...process.env, ...database.environment };
    return { databaseUrl: DATABASE_URL };
  }

  const own = shutdown.add(await startPglite(path.join(directory, "bridge")));
  return { databaseUrl: own.environment.DATABASE_URL, databasePoolSize: 1 };
}

async function deposit(chain, { asset, network, address, amount }) {
  const isOnChain =
    network === NETWORK && TERMS.has(asset) && /^0x[\da-f]{40}$/i.test(address);
  if (!isOnChain)
    throw sandboxRefusal(
      "invalid_request",
      `With --chain, a deposit is of a listed asset, to an address on ${NETWORK}.`,
    );

  return { txHash: await chain.pay(TERMS.get(asset), address, amount) };
}

function setWithdrawalMode(mode) {
  if (mode !== "complete")
    throw sandboxRefusal(
      "invalid_request",
      "With --chain, the chain decides how a withdrawal ends.",
      "withdrawals",
    );
}

export async function startCustody(services, shutdown) {
  const chain = await startKeptChain(services.directory, shutdown);
  const database = await findDatabase(services, shutdown);
  const bridge = shutdown.add(
    await startBridgeOn(chain, database, {
      confirmations: CONFIRMATIONS,
      assets: BRIDGED_ASSETS,
    }),
  );

  const miner = setInterval(
    () => bridge.settle().catch(console.error),
    SECOND_MS,
  );
  shutdown.add({ stop: () => clearInterval(miner) });

  return {
    assets: ASSETS.map((each) => ({ ...each, networks: [termsOf(each)] })),
    chain: {
      url: chain.url,
      wallet: chain.wallet,
      gasAccount: chain.gasAccount,
    },
    custodian: {
      environment: {
        CUSTODY_URL: bridge.url,
        CUSTODY_TOKEN: bridge.settings.token,
        CUSTODY_WEBHOOK_SECRET: randomBytes(32).toString("base64"),
      },
      // The exchange has no address yet when the bridge starts, so it only polls.
      sendWebhooksTo() {},
      settle: bridge.settle,
      deposit: (request) => deposit(chain, request),
      withdrawalMode: () => "complete",
      setWithdrawalMode,
    },
  };
}
