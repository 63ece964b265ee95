// What a `callTracer` trace says. A coin that a contract sends leaves no log, and shows only here.

// DELEGATECALL and CALLCODE also show a value, but move nothing.
const PAYING_FRAMES = ["CALL", "CREATE", "CREATE2", "SELFDESTRUCT"];

/** A frame that failed is undone with all that it called, although those look as if they had succeeded. */
export function lastingFrames(frame, found = []) {
  if (frame.error) return found;

  found.push(frame);
  for (const inner of frame.calls ?? []) lastingFrames(inner, found);
  return found;
}

export const coinTransfers = ({ coin }, trace) =>
  lastingFrames(trace)
    .filter(
      ({ type, to, value }) => PAYING_FRAMES.includes(type) && to && value,
    )
    .map(({ from, to, value }) => ({
      asset: coin,
      from: from.toLowerCase(),
      to: to.toLowerCase(),
      amount: BigInt(value),
    }));
