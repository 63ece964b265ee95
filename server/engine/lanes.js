// What the scheduler shares with those who give it work, and with the sequencer that drives it.

/** The lane of all that belongs to no market. A market's lane is named by its symbol. */
export const HOUSEKEEPING = "housekeeping";

/** A step is about one fill, cancel or charge. */
export const STEPS_PER_SLICE = 200;

/** What a forced close spends besides, since it writes an order, a fill, positions and their accounts. */
export const STEPS_PER_FORCED_CLOSE = 3;

/** How many subaccounts, orders or positions a step may only look at. */
export const LOOKS_PER_STEP = 256;

/** A bug that was met in one lane, and need not stop the others. */
export class LaneFault extends Error {
  constructor(lane, cause) {
    super(`The work of ${lane} failed: ${cause.message}`, { cause });
    this.lane = lane;
  }
}

export function inLane(lane, action) {
  try {
    return action();
  } catch (error) {
    throw new LaneFault(lane, error);
  }
}

/** One command serves many markets, so a fault in one must name it, and must not come again once it is suspended. */
export function inEachLane(markets, action) {
  for (const market of markets) {
    if (!market.risk.isSuspended) inLane(market.symbol, () => action(market));
  }
}

/**
 * Makes a duty of a generator that yields after each step. A reload starts it afresh while `isDue(market)`, so it
 * must pass over what it has already done.
 */
export function dutyOfSteps(isDue, stepsOf) {
  return (state, market) => {
    if (!isDue(market)) return false;

    const { jobs } = market;
    if (!jobs.has(stepsOf)) jobs.set(stepsOf, stepsOf(state, market));
    if (jobs.get(stepsOf).next().done) jobs.delete(stepsOf);

    return true;
  };
}
