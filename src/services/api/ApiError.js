import { renderRefusal } from "@tare/rules";

/**
 * A request that did not succeed. `reason` is a sentence that a form can show,
 * beside `field` if there is one. `status` is 0 when no answer came.
 */
export class ApiError extends Error {
  #refusal;

  constructor(status, refusal) {
    const { code, params, field, retryAt } = refusal;

    super(refusal.reason);
    this.name = "ApiError";
    this.#refusal = refusal;
    Object.assign(this, { status, code, params, field, retryAt });

    /** Not a refusal: the server may have done what was asked. */
    this.outcomeUnknown = status === 0 || status >= 500;
  }

  /** In the present language, since its amounts would be misread in a former one. */
  get reason() {
    return this.params ? renderRefusal(this.#refusal) : this.message;
  }
}
