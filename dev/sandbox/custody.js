import path from "node:path";
import { startCustodian } from "../custodian/index.js";
import { ASSETS } from "./listings.js";

// Each kind of custody gives the `custodian`, the `assets` with their networks, and what to show of its `chain`.

export async function startSimulatedCustody({ directory }, shutdown) {
  const custodian = shutdown.add(
    await startCustodian({ directory: path.join(directory, "custodian") }),
  );

  return { custodian, assets: ASSETS, chain: null };
}

/** Only `--chain` needs a node, a compiler and the bridge, so they are imported late. */
export async function startChainCustody(services, shutdown) {
  const chain = await import("./chain.js").catch((cause) => {
    throw new Error(
      `--chain runs in a checkout, as \`npm start -- --chain\`. ${cause.message}`,
    );
  });

  return chain.startCustody(services, shutdown);
}

export const firstNetworkOf = ({ assets }, asset) =>
  assets.find((listed) => listed.asset === asset).networks[0].network;

/** Resolves once the exchange has sent its waiting withdrawals and applied all that the custodian has reported. */
export async function catchUpWithCustody({ custodian, exchange }) {
  await exchange.context.jobs.runNow("withdrawals");
  await custodian.settle?.();
  await exchange.context.jobs.runNow("custody-events");
}

/** Deposits `{ asset: amount }`, each on the asset's first network, at the addresses that `requestAddress` gives. */
export async function fund(sandbox, balances, requestAddress) {
  async function deposit([asset, amount]) {
    const network = firstNetworkOf(sandbox, asset);
    const { address, memo } = await requestAddress({ asset, network });

    await sandbox.custodian.deposit({ asset, network, address, memo, amount });
  }

  await Promise.all(
    Object.entries(balances)
      .filter(([, amount]) => amount !== "0")
      .map(deposit),
  );
  await catchUpWithCustody(sandbox);
}
