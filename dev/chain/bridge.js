import { randomUUID } from "node:crypto";
import { openBridge } from "@tare/evm-bridge/bridge.js";
import PQueue from "p-queue";

/** The real bridge on a chain of `startChain`. It works only within `catchUp` and `settle`. */
export async function startBridgeOn(
  chain,
  general,
  terms,
  log = process.stderr,
) {
  const settings = {
    port: 0,
    token: randomUUID(),
    logLevel: "warn",
    ...general,
    networks: {
      [chain.network]: {
        nodeUrl: chain.url,
        signerUrl: chain.url,
        wallet: chain.wallet,
        gasAccount: chain.gasAccount,
        walletGas: "1",
        maxFeeGwei: "500",
        ...terms,
      },
      ...general.networks,
    },
  };
  const bridge = await openBridge(settings, log);
  const turns = new PQueue({ concurrency: 1 });

  async function settle() {
    await bridge.catchUp();

    while ((await chain.countWaiting()) > 0) {
      await chain.mine(terms.confirmations);
      await bridge.catchUp();
    }
  }

  return {
    ...bridge,
    settings,

    /** Mines until every transaction is final, also those that the bridge sends on the way. */
    settle: () => turns.add(settle),
    stop: () => turns.add(bridge.stop),
  };
}
