import { tokenTransfers } from "../chain/contracts.js";
import { toRpcCall } from "../chain/signer.js";
import { traceCall } from "../chain/traces.js";

export const emptyCall = (sender) => ({
  sender,
  target: sender,
  value: 0n,
  data: "0x",
});

export const rehearse = (network, call) =>
  traceCall(network, toRpcCall({ ...call, gas: network.maxGas }));

/** Whether a payment would arrive in full, within the network's `maxGas`. */
export async function wouldArrive(network, payment) {
  const frames = await rehearse(network, payment);
  if (payment.asset === network.coin) return frames.length > 0;

  const logs = frames.flatMap((frame) => frame.logs ?? []);
  return tokenTransfers(network, logs).some(
    ({ asset, to, amount }) =>
      asset === payment.asset &&
      to === payment.recipient &&
      amount === payment.amount,
  );
}
