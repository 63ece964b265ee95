// A trace of calls repeats each call's input, so for little gas anyone can make it larger than a node can give. So
// calls are traced only into listed tokens. All else that is asked for here grows no faster than the gas that was paid.

const BALANCE_CHANGES = {
  tracer: "prestateTracer",
  tracerConfig: { diffMode: true, disableCode: true, disableStorage: true },
};

const FALSE = /^0x0{64}$/;

const gainsIn = ({ pre, post }) =>
  new Map(
    Object.entries(post)
      .filter(([, { balance }]) => balance)
      .map(([address, { balance }]) => [
        address.toLowerCase(),
        BigInt(balance) - BigInt(pre[address]?.balance ?? 0),
      ]),
  );

/** For each transaction, the coins that it added to each address. What a contract sends has no log, and shows only here. */
export async function readGains({ node }, block) {
  const traces = await node(
    "debug_traceBlockByHash",
    block.hash,
    BALANCE_CHANGES,
  );

  return block.transactions.map(({ hash }, index) => {
    const { txHash, result } = traces[index] ?? {};
    if (txHash !== hash || !result?.post)
      throw new Error(`The node could not trace ${hash}.`);

    return gainsIn(result);
  });
}

export async function hasReturnedFalse({ node }, txHash) {
  const { output } = await node("debug_traceTransaction", txHash, {
    tracer: "callTracer",
    tracerConfig: { onlyTopCall: true },
  });
  return FALSE.test(output);
}

/** A frame that failed is undone with all that it called, although those look as if they had succeeded. */
const lastingFrames = (frame) =>
  frame.error ? [] : [frame, ...(frame.calls ?? []).flatMap(lastingFrames)];

/** The frames of a call that would last if it were made now. Unlike `eth_call`, this tells a failing call from a failing node. */
export async function traceCall({ node }, call) {
  const onlyTopCall = call.data === "0x";
  const trace = await node("debug_traceCall", call, "latest", {
    tracer: "callTracer",
    tracerConfig: { withLog: true, onlyTopCall },
  });
  return lastingFrames(trace);
}
