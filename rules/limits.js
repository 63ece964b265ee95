/** For each user, main included. */
export const MAX_SUBACCOUNTS = 10;

/** For each subaccount, waiting stops included. */
export const MAX_OPEN_ORDERS = 500;

/** In cooldown at one time, for each user. */
export const MAX_UNSTAKES = 100;
