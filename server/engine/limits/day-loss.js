// The day's loss of every subaccount, so that a limit set at noon counts the morning too. An open position keeps its
// share in its own row, and so a fill writes nothing more for it.

import {
  DAY_MS,
  max,
  netResult,
  periodStart,
  unrealizedPnl,
} from "@tare/rules";

export const startOfDay = (state) => periodStart(state.now, DAY_MS);

/** Follows each change of a position, before its `updatedAt` does. */
export function countResult(state, position) {
  if (position.updatedAt < startOfDay(state))
    position.earlierResult = position.countedResult;
  position.countedResult = netResult(position);
}

const resultToday = (state, position) =>
  position.updatedAt < startOfDay(state)
    ? 0n
    : netResult(position) - (position.earlierResult ?? 0n);

const closedToday = (state, { closedResult }) =>
  closedResult?.day === startOfDay(state) ? closedResult.result : 0n;

export function keepClosedResult(state, position) {
  const { subaccount } = position;

  subaccount.closedResult = {
    subaccountId: subaccount.id,
    day: startOfDay(state),
    result: closedToday(state, subaccount) + resultToday(state, position),
  };
  state.changes.put("closedResults", subaccount.id, subaccount.closedResult);
}

export const unrealizedLoss = (position) =>
  max(0n, -unrealizedPnl(position, position.market.markPrice));

/** Negative on a day of gains. A gain counts only once it is realized. */
export function dayLoss(state, subaccount) {
  let loss = -closedToday(state, subaccount);

  for (const position of subaccount.positions)
    loss += unrealizedLoss(position) - resultToday(state, position);

  return loss;
}
