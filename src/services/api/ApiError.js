import { renderRefusal } from "@tare/rules";
import i18next from "i18next";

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

/** A failure that the app words itself, since the exchange gave no answer to show. */
export class RequestFailure extends ApiError {
  constructor(status, code) {
    super(status, { code, reason: code });
  }

  get reason() {
    return i18next.t(`status:request.${this.code}`);
  }
}
