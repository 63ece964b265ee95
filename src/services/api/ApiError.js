import { renderRefusal } from "@tare/rules";

/**
 * A request that did not succeed. `reason` is a sentence that a form can show,
 * beside `field` if there is one. `status` is 0 when no answer came.
 */
export class ApiError extends Error {
  constructor(status, refusal) {
    const { code, params, field, retryAt } = refusal;
    const reason = params ? renderRefusal(refusal) : refusal.reason;

    super(reason);
    this.name = "ApiError";
    Object.assign(this, { status, code, params, reason, field, retryAt });

    /** Not a refusal: the server may have done what was asked. */
    this.outcomeUnknown = status === 0 || status >= 500;
  }
}
