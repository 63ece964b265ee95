// Work that grows with the number of positions, stops or orders is done in slices, between other commands.
//
// It runs in lanes: one for each market, and one for housekeeping. A lane that may have work is awake, and the
// awake lanes take turns. What is due follows from the stored records alone, so a reload only has to wake them all.

import { MINUTE_MS } from "@tare/rules";
import { HOUSEKEEPING_DUTIES, MARKET_DUTIES } from "./duties.js";
import { HOUSEKEEPING, STEPS_PER_SLICE, inLane } from "./lanes.js";
import { suspendMarket } from "./markets/halting.js";

/** What each duty gets in a turn. Small jobs end in the order of the duties, and a large one starves no other. */
const STEPS_PER_DUTY = 16;

const HOUSEKEEPING_PAUSE_MS = 10 * MINUTE_MS;

/** Runs whole turns until `steps` are spent or, if `alone`, until one lane has worked. Says which lanes did. */
export function work(state, { steps = STEPS_PER_SLICE, alone = false }) {
  const lanes = new Set();
  let spent = 0;

  // A lane that has worked goes to the end of the set, where this loop meets it again.
  for (const lane of state.awake) {
    state.awake.delete(lane);

    const spentInTurn = inLane(lane, () =>
      takeTurn(state, lane, Math.min(steps, STEPS_PER_DUTY)),
    );
    if (spentInTurn === 0) continue;

    state.awake.add(lane);
    lanes.add(lane);
    spent += spentInTurn;
    if (alone || spent >= steps) break;
  }

  return { steps: spent, lanes: [...lanes] };
}

/** Gives one lane turns within a command, until it has no work or the command has no steps. */
export function workOn(state, lane) {
  let { stepsLeft } = state;

  while (stepsLeft > 0 && state.awake.delete(lane)) {
    const spent = inLane(lane, () => takeTurn(state, lane, STEPS_PER_DUTY));

    if (spent > 0) state.awake.add(lane);
    stepsLeft -= spent;
  }

  state.stepsLeft = stepsLeft;
}

function dutiesOf(state, market) {
  if (market) return market.risk.isSuspended ? [] : MARKET_DUTIES;

  return state.now < state.housekeepingResumesAt ? [] : HOUSEKEEPING_DUTIES;
}

function takeTurn(state, lane, stepsPerDuty) {
  const market = state.markets.get(lane);
  let spent = 0;

  for (const duty of dutiesOf(state, market)) {
    state.stepsLeft = stepsPerDuty;
    while (state.stepsLeft > 0 && duty(state, market)) state.stepsLeft -= 1;
    spent += stepsPerDuty - state.stepsLeft;
  }

  return spent;
}

/** Sent after a reload, for a lane whose work threw or could not be stored. A market then waits for the operator. */
export function suspendLane(state, { lane, problem }) {
  if (lane === HOUSEKEEPING)
    state.housekeepingResumesAt = state.now + HOUSEKEEPING_PAUSE_MS;
  else if (state.markets.has(lane))
    suspendMarket(state, state.markets.get(lane));

  state.alertOperator("work_failed", { lane, problem });

  return null;
}
