import { ensure } from "./violation.js";

/** A slice, like the pause after each order of a batch, gives its steps to each kind of work that is due. */
const KINDS_OF_WORK = 4;

/** An order that joins a market's line first helps it along. */
const STEPS_FOR_JOINING = 4;

function mostSteps({ type, steps, place, positions = [null] }) {
  if (type === "work") return steps * KINDS_OF_WORK;

  const ofOneOrder = steps + STEPS_FOR_JOINING;
  return place
    ? place.length * (ofOneOrder + steps * KINDS_OF_WORK)
    : positions.length * ofOneOrder;
}

/** A step is one fill, liquidation, stop or payment. They are counted by their users, two at most for each. */
export const boundedWorkCheck =
  () =>
  ({ command, records: { orders, positions } }) => {
    const most = 1 + 2 * mostSteps(command);
    if (orders.length + positions.length <= most) return;

    // It has a bound of its own, far above the users of a run.
    if (orders.some(({ timeInForce }) => timeInForce === "fok")) return;

    const users = new Set(
      [...orders, ...positions].map(({ userId }) => userId),
    );
    ensure(users.size <= most, "a command does no more than a slice of work", {
      users,
      most,
    });
  };

/**
 * The next tick would wake the market too, and so hide that something forgot to. A reopening and an index that goes
 * stale are matters of time, and may be left to it.
 */
export function checkAwake({ markets, awake }) {
  for (const market of markets.values()) {
    const { symbol, takesOrders, line, risk, markPrice, indexFresh } = market;
    if (risk.reopensAt !== null || (markPrice !== null && !indexFresh))
      continue;

    ensure(
      awake.has(symbol) || !takesOrders || line.next() === null,
      "an order that can have its turn is not left to wait",
      symbol,
    );
  }
}
