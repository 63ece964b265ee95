import { tokenTransfers } from "../chain/contracts.js";
import { toRpcCall } from "../chain/signer.js";
import { coinTransfers, lastingFrames } from "../chain/traces.js";

export const emptyCall = (sender) => ({
  sender,
  target: sender,
  value: 0n,
  data: "0x",
});

/** The transfers that a call would make now. Unlike `eth_call`, a trace tells a failing call from a failing node. */
export async function rehearse(network, call) {
  const trace = await network.node(
    "debug_traceCall",
    toRpcCall({ ...call, gas: network.maxGas }),
    "latest",
    { tracer: "callTracer", tracerConfig: { withLog: true } },
  );
  const logs = lastingFrames(trace).flatMap((frame) => frame.logs ?? []);

  return [...coinTransfers(network, trace), ...tokenTransfers(network, logs)];
}

/** Whether a payment would arrive in full, within the network's `maxGas`. */
export const wouldArrive = async (network, payment) =>
  (await rehearse(network, payment)).some(
    ({ asset, to, amount }) =>
      asset === payment.asset &&
      to === payment.recipient &&
      amount === payment.amount,
  );
