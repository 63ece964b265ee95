import { findAsset } from "./listings.js";

/** Resolves once the exchange has sent its waiting withdrawals and applied all that the custodian has reported. */
export async function catchUpWithCustody({ exchange }) {
  await exchange.context.jobs.runNow("withdrawals");
  await exchange.context.jobs.runNow("custody-events");
}

/** Deposits `{ asset: amount }`, each on the asset's first network, at the addresses that `requestAddress` gives. */
export async function fund(sandbox, balances, requestAddress) {
  async function deposit([asset, amount]) {
    const [{ network }] = findAsset(asset).networks;
    const { address, memo } = await requestAddress({ asset, network });

    sandbox.custodian.deposit({ asset, network, address, memo, amount });
  }

  await Promise.all(
    Object.entries(balances)
      .filter(([, amount]) => amount !== "0")
      .map(deposit),
  );
  await catchUpWithCustody(sandbox);
}
