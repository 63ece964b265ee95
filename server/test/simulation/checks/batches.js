import { attempt } from "@tare/rules";
import { Engine } from "../../../engine/index.js";
import { ensureSame } from "./reload.js";

/** The trades that a new engine makes of the commands, if it finishes its due work after each. Ids are left out. */
function tradesOf(tables, commands, { nowMs, steps }) {
  const engine = new Engine(tables.snapshot());

  for (const command of commands) {
    attempt(() => engine.apply({ ...command, steps }, nowMs));
    while (engine.hasDueWork) engine.apply({ type: "work", steps }, nowMs);
  }

  return engine
    .takeChanges()
    .records.fills.map(({ id, orderId, ...trade }) => trade)
    .sort((a, b) => a.symbol.localeCompare(b.symbol));
}

/** `before` gives both engines what is never stored: an index, and perhaps quotes. */
export function checkBatch(tables, before, batch, options) {
  const { userId, cancel, place } = batch;
  const singles = [
    ...cancel.map((orderId) => ({ type: "cancelOrder", userId, orderId })),
    ...place.map((order) => ({ type: "placeOrder", userId, order })),
  ];

  ensureSame(
    tradesOf(tables, [...before, batch], options),
    tradesOf(tables, [...before, ...singles], options),
    "a batch equals its orders sent singly",
  );
}
