import { SECOND_MS } from "@tare/rules";
import { Obstacle } from "../chain/rpc.js";
import { readPrices } from "./fees.js";
import { payWithdrawal, selectDueWithdrawals } from "./payouts.js";
import { selectDueSweeps, sweep } from "./sweeps.js";
import { provideGas } from "./transactions.js";
import { broadcast, selectUnmined, selectUnsent, unstick } from "./unmined.js";

// A slow signer must not keep deposits waiting. What is left has its turn in the next pass.
const STAGE_MS = 5 * SECOND_MS;

async function workThrough(pass, items, step) {
  const endMs = performance.now() + STAGE_MS;

  for (const item of items) {
    try {
      await step(pass, item);
    } catch (error) {
      if (!(error instanceof Obstacle)) throw error;
      pass.problems.add(error.message);
    }
    if (performance.now() > endMs) return;
  }
}

const refillWallet = (pass, wallet) =>
  provideGas(pass, wallet, pass.network.walletGas / 2n);

async function signWhatIsDue(pass) {
  const { db, network } = pass;
  await workThrough(pass, await selectUnmined(pass), unstick);

  const { halts } = await db.row(
    "SELECT halts FROM evm_bridge.networks WHERE network = $1",
    [network.name],
  );
  if (halts.length > 0) return;

  await workThrough(pass, [network.wallet], refillWallet);
  await workThrough(pass, await selectDueWithdrawals(pass), payWithdrawal);
  await workThrough(pass, await selectDueSweeps(pass), sweep);
}

/** `head` is the node's newest block, which must have been read: only then do the tables know all that was paid. */
export async function send(context, head) {
  let prices;
  const pass = {
    ...context,
    head,
    prices: () => (prices ??= readPrices(context.network, head)),
  };

  await signWhatIsDue(pass).catch(({ message }) => pass.problems.add(message));
  await workThrough(pass, await selectUnsent(pass), broadcast);
}
