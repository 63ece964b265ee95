import { ExchangeError, errors } from "ccxt";

/** Tare's refusals under the names of ccxt's classes. `code.case` goes before `code`. */
const CODES = {
  AccountSuspended: ["account_closed", "account_frozen", "account_locked"],
  AuthenticationError: ["invalid_credentials", "unauthorized"],
  PermissionDenied: ["forbidden"],

  BadRequest: [
    "idempotency_conflict",
    "invalid_amount",
    "invalid_request",
    "not_found",
    "same_asset",
    "subscription_limit",
    "too_large",
    "unknown_asset",
    "unknown_network",
  ],
  BadSymbol: ["not_found.channel", "not_found.market"],

  InsufficientFunds: [
    "insufficient_funds",
    "insufficient_margin",
    "loan_unavailable",
  ],

  InvalidOrder: [
    "below_filled",
    "below_min_notional",
    "beyond_bankruptcy",
    "crossed_quote",
    "invalid_mode",
    "invalid_price",
    "invalid_trail_delta",
    "leverage_too_high",
    "no_reference_price",
    "not_editable",
    "nothing_to_reduce",
    "open_order_limit",
    "order_too_large",
    "position_too_large",
    "price_out_of_band",
    "stop_beyond_liquidation",
    "stop_on_wrong_side",
    "would_liquidate",
  ],
  DuplicateOrderId: ["duplicate_client_order_id"],
  OrderImmediatelyFillable: ["would_trade", "would_trigger"],
  OrderNotFillable: ["no_liquidity"],
  OrderNotFound: ["not_found.order", "order_not_open"],

  MarketClosed: ["market_closing", "market_delisted", "market_halted"],
  OperationRejected: [
    "index_stale",
    "key_closed",
    "liquidating",
    "loss_limit_reached",
    "position_changed",
    "position_not_open",
  ],

  ExchangeNotAvailable: ["unavailable"],
  OperationFailed: ["internal_error", "market_busy"],
  RateLimitExceeded: ["rate_limited", "too_many_at_once"],
};

export const EXCEPTIONS = Object.fromEntries(
  Object.entries(CODES).flatMap(([name, codes]) =>
    codes.map((code) => [code, errors[name]]),
  ),
);

/** ccxt's error for one of Tare's refusals, which it carries as `refusal`. */
export function errorOf({ exceptions: { exact } }, refusal) {
  const { code, params, reason } = refusal;
  const Kind = exact[`${code}.${params?.case}`] ?? exact[code] ?? ExchangeError;

  return Object.assign(new Kind(`tare ${code}: ${reason}`), { refusal });
}
