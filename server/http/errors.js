import { Refusal, SECOND_MS } from "@tare/rules";
import { isOutage } from "../database/outages.js";

const STATUS_BY_CODE = new Map([
  ["invalid_request", 400],
  ["unauthorized", 401],
  ["invalid_credentials", 401],
  ["account_locked", 401],
  ["account_closed", 401],
  ["forbidden", 403],
  ["not_found", 404],
  ["idempotency_conflict", 409],
  ["key_closed", 409],
  ["too_large", 413],
  ["sign_in_locked", 423],
  ["two_factor_locked", 423],
  ["rate_limited", 429],
  ["too_many_at_once", 429],
  ["too_many_mails", 429],
  ["internal_error", 500],
  ["unavailable", 503],
]);
const REFUSED_BY_RULE = 422;

/** A refusal that ends by itself, at `retryAtMs`. */
export class TimedRefusal extends Refusal {
  constructor(code, params, retryAtMs) {
    super(code, params);
    this.retryAtMs = retryAtMs;
  }

  toJSON() {
    return {
      ...super.toJSON(),
      retryAt: new Date(this.retryAtMs).toISOString(),
    };
  }
}

/** What a caller is told about any error. The details of a fault go to the log alone. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;

  log.error({ err: error }, "Request failed");
  return isOutage(error)
    ? new Refusal("unavailable")
    : new Refusal("internal_error");
}

export function sendRefusal(response, refusal, nowMs) {
  const { code, retryAtMs } = refusal;

  if (retryAtMs) {
    response.set(
      "Retry-After",
      Math.max(1, Math.ceil((retryAtMs - nowMs) / SECOND_MS)),
    );
  }
  response.status(STATUS_BY_CODE.get(code) ?? REFUSED_BY_RULE).json(refusal);
}
