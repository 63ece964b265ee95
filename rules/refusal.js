import { formatUnits } from "./decimal.js";
import { renderRefusal } from "./texts/index.js";

const toPlainValue = (value) =>
  typeof value === "bigint" ? formatUnits(value) : (value?.toJSON?.() ?? value);

/** Params as they are stored and sent: units become decimal strings, dates ISO times, and refusals plain objects. */
export const toPlainParams = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, toPlainValue(value)]),
  );

/**
 * A request that a rule turns down. It is an answer, not a fault: nothing has changed.
 * Its text is in `texts/`, under `code` or, where a code has several, under `code.case` with `case` among the params.
 */
export class Refusal extends Error {
  #sentReason;

  constructor(code, params, field) {
    super();
    this.code = code;
    this.params = toPlainParams(params ?? {});
    this.field = field;
  }

  /** One that another program sent. */
  static from({ code, params, reason, field }) {
    const refusal = new Refusal(code, params, field);
    refusal.#sentReason = reason;

    return refusal;
  }

  /** A sentence that a form can show, beside `field` if there is one. */
  get reason() {
    const { code, params } = this;

    return (
      code && renderRefusal({ code, params, reason: this.#sentReason ?? code })
    );
  }

  get message() {
    return this.reason;
  }

  toJSON() {
    const { code, params, reason, field } = this;

    return { code, params, reason, field };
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

/** Someone else's things are not found either, so that ids reveal nothing. */
export const notFound = (thing, field) =>
  new Refusal(
    "not_found",
    { case: thing.replaceAll(" ", "_").toLowerCase() },
    field,
  );

/** The refusal for a balance that does not cover `needed`, or null if it does. */
export function shortfall(needed, available, asset, field = "amount") {
  if (needed <= available) return null;

  return new Refusal("insufficient_funds", { asset, needed, available }, field);
}
