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
