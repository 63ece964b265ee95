import { formatUnits } from "./decimal.js";

/**
 * A request that a rule turns down. It is an answer, not a fault: nothing has changed.
 * `reason` is a sentence that a form can show, beside `field` if there is one.
 */
export class Refusal extends Error {
  constructor(code, reason, field) {
    super(reason);
    this.code = code;
    this.reason = reason;
    this.field = field;
  }
}

/** Gives `{ result }` or `{ refusal }`. A fault is still thrown. */
export function attempt(action) {
  try {
    return { result: action() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** The refusal for a balance that does not cover `needed`, or null if it does. */
export function shortfall(needed, available, asset, field = "amount") {
  if (needed <= available) return null;

  return new Refusal(
    "insufficient_funds",
    `Not enough ${asset}: this needs ${formatUnits(needed)} and ${formatUnits(available)} is available.`,
    field,
  );
}
