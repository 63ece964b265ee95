import { DUST_LIMIT_USD, MAX_SUBACCOUNT_NAME_LENGTH } from "./account/index.js";
import { FAIR_ABOVE_AVERAGE, FAIR_ABOVE_INDEX } from "./recurring-buys.js";
import { REFERRAL_DAYS, REFERRAL_SHARE, UNSTAKE_COOLDOWN_MS } from "./tiers.js";

/** For each user, main included. */
export const MAX_SUBACCOUNTS = 10;

export const MAX_API_KEYS = 20;

/** For each subaccount, waiting stops included. */
export const MAX_OPEN_ORDERS = 500;

/** In cooldown at one time, for each user. */
export const MAX_UNSTAKES = 100;

/** In each user's address book. */
export const MAX_SAVED_ADDRESSES = 200;

/** Waiting, for each user. */
export const MAX_PRICE_ALERTS = 100;

/** For each user, paused ones included. */
export const MAX_RECURRING_BUYS = 20;

/** In one request. */
export const MAX_POSITIONS_CLOSED = 200;

export const MAX_BATCH_CONVERSIONS = 20;

/** How many levels of each side of a book are published. */
export const PUBLISHED_DEPTH = 200;

/** The venues that a provider names behind an index price. Users read the names. */
export const MAX_INDEX_VENUES = 10;
export const VENUE_NAME_PATTERN = /^[A-Za-z\d][\w .-]{0,23}$/;

/** What `GET /exchange` states, so that an installed app quotes the server's figures and not those it was built with. */
export const STATED_LIMITS = {
  maxSubaccounts: MAX_SUBACCOUNTS,
  maxSubaccountNameLength: MAX_SUBACCOUNT_NAME_LENGTH,
  maxApiKeys: MAX_API_KEYS,
  maxOpenOrders: MAX_OPEN_ORDERS,
  maxPositionsClosed: MAX_POSITIONS_CLOSED,
  maxSavedAddresses: MAX_SAVED_ADDRESSES,
  maxPriceAlerts: MAX_PRICE_ALERTS,
  maxRecurringBuys: MAX_RECURRING_BUYS,
  fairAboveIndex: FAIR_ABOVE_INDEX,
  fairAboveAverage: FAIR_ABOVE_AVERAGE,
  bookLevels: PUBLISHED_DEPTH,
  maxUnstakes: MAX_UNSTAKES,
  unstakeCooldownMs: UNSTAKE_COOLDOWN_MS,
  referralShare: REFERRAL_SHARE,
  referralDays: REFERRAL_DAYS,
  dustLimitUsd: DUST_LIMIT_USD,
};
