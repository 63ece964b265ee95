import { attempt } from "@tare/rules";
import { Engine, STEPS_PER_SLICE } from "../../../engine/index.js";
import { ensureSame } from "./reload.js";

/** What an order was accepted as, or why it was refused. */
const termsOf = ({ order, error }) =>
  error?.code ?? [order.type, order.quantity, order.reduceOnly].join();

/** What a new engine makes of the commands, if it finishes its due work after each. Ids are left out. */
function outcomeOf(tables, commands, nowMs, steps) {
  const engine = new Engine(tables.snapshot());
  const placed = [];
  const fills = [];
  let isInterrupted = false;

  for (const command of commands) {
    const { result, refusal } = attempt(() =>
      engine.apply({ ...command, steps }, nowMs),
    );
    while (engine.hasDueWork) engine.apply({ type: "work", steps }, nowMs);

    if (command.place) placed.push(...result.place);
    if (command.order) placed.push({ order: result, error: refusal });

    // Where a slice ends, the fund's sales take their turn, and a stop in a reopening market looks for depth again.
    const { records } = engine.takeChanges();
    fills.push(...records.fills);
    isInterrupted ||= records.orders.some(
      ({ origin, stage }) => origin === "liquidation" || stage === "trading",
    );
  }

  const trades = fills
    .map(({ id, orderId, ...trade }) => trade)
    .sort((a, b) => a.symbol.localeCompare(b.symbol));

  return { trades, isInterrupted, terms: placed.map(termsOf).join(";") };
}

/** `before` gives both engines what is never stored: an index, and perhaps quotes. */
export function checkBatch(tables, before, batch, { nowMs, steps }) {
  const { userId, cancel, place } = batch;
  const singles = [
    ...cancel.map((orderId) => ({ type: "cancelOrder", userId, orderId })),
    ...place.map((order) => ({ type: "placeOrder", userId, order })),
  ];
  const whole = outcomeOf(tables, [...before, batch], nowMs, steps);
  const singly = outcomeOf(tables, [...before, ...singles], nowMs, steps);

  // In a batch that outlasts its slice, later orders are accepted, and get their limits, by the market as it is then.
  const areAlike =
    whole.terms === singly.terms &&
    !whole.isInterrupted &&
    !singly.isInterrupted &&
    place.slice(1).every(({ type }) => type === "limit");

  if (areAlike || steps === STEPS_PER_SLICE)
    ensureSame(
      whole.trades,
      singly.trades,
      "a batch equals its orders sent singly",
    );
  else checkBatch(tables, before, batch, { nowMs, steps: STEPS_PER_SLICE });
}
