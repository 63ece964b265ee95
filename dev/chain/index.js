import path from "node:path";
import { callToPay, readBalance } from "@tare/evm-bridge/chain/contracts.js";
import { createRpc } from "@tare/evm-bridge/chain/rpc.js";
import { describeNetwork } from "@tare/rules";
import PQueue from "p-queue";
import { privateKeyToAccount } from "viem/accounts";
import {
  encodeFunctionData,
  formatUnits,
  keccak256,
  parseEther,
  parseGwei,
  parseUnits,
  toHex,
} from "viem/utils";
import { startAnvil } from "./anvil.js";
import { compile } from "./compile.js";

export const TOKEN_SOURCE = path.join(import.meta.dirname, "Token.sol");

const FAUCET_COINS = parseEther(String(10n ** 15n));
const GAS_COINS = parseEther("1000");

/** An outsider with more of every coin than anyone needs. */
function createFaucet(rpc, chainId, seed, queue) {
  const account = privateKeyToAccount(keccak256(toHex(seed)));

  async function send({ target, value, data }) {
    const nonce = await rpc(
      "eth_getTransactionCount",
      account.address,
      "pending",
    );
    const raw = await account.signTransaction({
      chainId,
      nonce: Number(nonce),
      to: target,
      value,
      data,
      gas: 500_000n,
      maxFeePerGas: parseGwei("1000"),
      maxPriorityFeePerGas: parseGwei("100"),
    });

    return rpc("eth_sendRawTransaction", raw);
  }

  return {
    address: account.address,
    send: (call) => queue.add(() => send(call)),
  };
}

/**
 * A node that mines only when told to, and is also the signer of a wallet, a gas account and `addressCount` more.
 * A coin is `{ decimals }`, with a `contract` if it is a token. `state` is what `anvil_dumpState` gave.
 */
export async function startChain({
  network = "ethereum",
  seed = 1,
  addressCount = 10,
  keptStates = 500,
  state,
} = {}) {
  const { chainId } = describeNetwork({ network });
  const { url, stop } = await startAnvil([
    `--chain-id=${chainId}`,
    `--mnemonic-seed-unsafe=${seed}`,
    `--accounts=${addressCount + 2}`,
    `--prune-history=${keptStates}`,
    "--balance=0",
    "--slots-in-an-epoch=1",
    "--no-mining",
    "--no-request-size-limit",
  ]);
  const rpc = createRpc("local node", url);

  // Payments go one by one for their nonces, and never amid a round of mining, which would leave them unconfirmed.
  const queue = new PQueue({ concurrency: 1 });
  const faucet = createFaucet(rpc, chainId, seed, queue);
  const [wallet, gasAccount, ...addresses] = await rpc("eth_accounts");

  if (state) {
    await rpc("anvil_loadState", state);
  } else {
    await rpc("anvil_setBalance", faucet.address, toHex(FAUCET_COINS));
    await rpc("anvil_setBalance", gasAccount, toHex(GAS_COINS));
  }

  const mine = (count = 1) => queue.add(() => rpc("anvil_mine", toHex(count)));

  /** Puts a compiled contract at an address. Gives a function that has the faucet call it. */
  async function install({ abi, code }, target) {
    await rpc("anvil_setCode", target, code);

    return (functionName, args, value) =>
      faucet.send({
        target,
        value,
        data: encodeFunctionData({ abi, functionName, args }),
      });
  }

  return {
    network,
    url,
    wallet,
    gasAccount,
    addresses,
    rpc,
    mine,
    install,
    stop,

    async addTokens(tokens) {
      const { Token } = await compile(TOKEN_SOURCE);

      for (const { contract, decimals } of tokens) {
        const call = await install(Token, contract);
        await call("setUp", [decimals]);
      }
      await mine();
    },

    /** Gives the hash of the faucet's payment, which waits to be mined. */
    pay: (coin, to, amount) =>
      faucet.send(
        callToPay(coin, to.toLowerCase(), parseUnits(amount, coin.decimals)),
      ),

    async balanceOf(coin, ...holders) {
      const balances = await Promise.all(
        holders.map((holder) => readBalance(rpc, "latest", coin, holder)),
      );
      return formatUnits(
        balances.reduce((a, b) => a + b),
        coin.decimals,
      );
    },

    countWaiting: async () => Number((await rpc("txpool_status")).pending),
  };
}
